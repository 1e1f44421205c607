import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import type { Rating } from '@/domain/forecast/types';
import { useTheme } from '@/hooks/use-theme';
import type { ColorName } from '@/styles/themes';

import { formatStarCount } from './rating-text';

/** An icon glyph has the same width on every phone, unlike U+2605 in a system font. */
export const STAR_GLYPH = String.fromCodePoint(Number(Ionicons.glyphMap.star));
const EMPTY_STAR_GLYPH = String.fromCodePoint(Number(Ionicons.glyphMap['star-outline']));
const STAR_COUNT = 4;

const COLORS_BY_VARIANT = {
  surface: { filled: 'ratingStar', empty: 'outline' },
  header: { filled: 'ratingStarOnHeader', empty: 'onHeaderMuted' },
} satisfies Record<string, Record<string, ColorName>>;

interface RatingStarsProps {
  rating: Rating;
  size?: number;
  variant?: keyof typeof COLORS_BY_VARIANT;
}

/** One run of text instead of four icons, because every row of a long list has one. */
export function RatingStars({
  rating,
  size = 14,
  variant = 'surface',
}: RatingStarsProps): ReactElement {
  const { colors } = useTheme();
  const { filled, empty } = COLORS_BY_VARIANT[variant];
  const font = { fontFamily: Ionicons.getFontFamily(), fontSize: size, letterSpacing: 1 };
  return (
    <View accessible role="img" aria-label={formatStarCount(rating)}>
      <Text aria-hidden allowFontScaling={false} style={[font, { color: colors[filled] }]}>
        {STAR_GLYPH.repeat(rating)}
        <Text allowFontScaling={false} style={{ color: colors[empty] }}>
          {EMPTY_STAR_GLYPH.repeat(STAR_COUNT - rating)}
        </Text>
      </Text>
    </View>
  );
}

import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { STAR_GLYPH } from '@/components/forecast/rating-stars';
import { Text } from '@/components/ui/text';
import type { Rating } from '@/domain/forecast/types';
import { useTheme } from '@/hooks/use-theme';

export const DAY_STARS_HEIGHT = 13;

/** The stars of a day cell. They are one text node, because the pager holds about 90 cells. */
export function DayStars({ rating }: { rating: Rating }): ReactElement {
  const { colors, onRatingBackground, isDark } = useTheme();
  const color = rating === 4 && !isDark ? colors.ratingStarOnHeader : onRatingBackground[rating];
  return (
    <Text allowFontScaling={false} style={[styles.text, rating > 0 && styles.stars, { color }]}>
      {rating === 0 ? '–' : STAR_GLYPH.repeat(rating)}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { fontSize: 9, lineHeight: DAY_STARS_HEIGHT },
  stars: { fontFamily: Ionicons.getFontFamily() },
});

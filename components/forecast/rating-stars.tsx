import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import type { Rating } from '@/domain/forecast/types';
import type { ColorName } from '@/styles/themes';

import { formatStarCount } from './rating-text';

const STAR_NUMBERS = [1, 2, 3, 4];

const COLORS_BY_VARIANT = {
  surface: { filled: 'ratingStar', empty: 'outline' },
  header: { filled: 'ratingStarOnHeader', empty: 'onHeaderMuted' },
} satisfies Record<string, Record<string, ColorName>>;

interface RatingStarsProps {
  rating: Rating;
  size?: number;
  variant?: keyof typeof COLORS_BY_VARIANT;
}

export function RatingStars({
  rating,
  size = 14,
  variant = 'surface',
}: RatingStarsProps): ReactElement {
  const { filled, empty } = COLORS_BY_VARIANT[variant];
  return (
    <View accessible role="img" aria-label={formatStarCount(rating)} style={styles.row}>
      {STAR_NUMBERS.map((starNumber) => (
        <Icon
          key={starNumber}
          name={starNumber <= rating ? 'star' : 'star-outline'}
          color={starNumber <= rating ? filled : empty}
          size={size}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: 1 } });

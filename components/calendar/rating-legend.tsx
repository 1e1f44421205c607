import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RATING_LABELS } from '@/components/forecast/rating-text';
import { Text } from '@/components/ui/text';
import type { Rating } from '@/domain/forecast/types';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';
import { spacing } from '@/styles/tokens';

import { RATING_MARKS } from './rating-tile';

const RATINGS: Rating[] = [0, 1, 2, 3, 4];

export function RatingLegend(): ReactElement {
  const styles = useStyles();
  const { ratingBackground, onRatingBackground } = useTheme();
  return (
    <View aria-hidden style={styles.legend}>
      {RATINGS.map((rating) => (
        <View key={rating} style={styles.entry}>
          <View style={[styles.swatch, { backgroundColor: ratingBackground[rating] }]}>
            <Text
              variant="captionStrong"
              allowFontScaling={false}
              style={{ color: onRatingBackground[rating] }}
            >
              {RATING_MARKS[rating]}
            </Text>
          </View>
          <Text variant="caption" color="textMuted">
            {RATING_LABELS[rating]}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  swatch: {
    width: 16,
    height: 16,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 5,
    boxShadow: `inset 0 0 0 1px ${colors.divider}`,
  },
}));

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/text';
import type { Rating } from '@/domain/forecast/types';
import { useTheme } from '@/hooks/use-theme';

export const RATING_TILE_HEIGHT = 24;

/** Tells the two highest ratings apart without color. */
export const RATING_MARKS: Partial<Record<Rating, string>> = { 3: '•', 4: '••' };

interface RatingTileProps {
  /** Null draws a muted number with no background. */
  rating: Rating | null;
  dayOfMonth: number | null;
}

/** One day of a small month. It is a single text node, because a year draws 366 of them. */
export function RatingTile({ rating, dayOfMonth }: RatingTileProps): ReactElement {
  const { colors, ratingBackground, onRatingBackground } = useTheme();
  const mark = rating === null ? undefined : RATING_MARKS[rating];
  return (
    <Text
      variant={mark ? 'captionStrong' : 'caption'}
      align="center"
      allowFontScaling={false}
      style={[
        styles.tile,
        mark !== undefined && styles.markedTile,
        rating === null
          ? { color: colors.textMuted }
          : { color: onRatingBackground[rating], backgroundColor: ratingBackground[rating] },
      ]}
    >
      {mark ? `${dayOfMonth}\n${mark}` : dayOfMonth}
    </Text>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, height: RATING_TILE_HEIGHT, paddingTop: 4, borderRadius: 5, overflow: 'hidden' },
  // The two lines leave 1 dp free, because iOS drops a line that does not fit after rounding.
  markedTile: { paddingTop: 1, lineHeight: 11 },
});

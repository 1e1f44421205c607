import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { RatingStars } from '@/components/forecast/rating-stars';
import { formatStarCount } from '@/components/forecast/rating-text';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { formatCoordinates } from '@/domain/coordinates/format-coordinates';
import type { Spot } from '@/domain/spots/spot';
import { useSpotRating } from '@/hooks/use-spot-rating';
import { createThemedStyles } from '@/hooks/use-theme';
import { radii, spacing } from '@/styles/tokens';

import { SpotKindBadge } from './spot-kind-badge';
import { formatSpotLabel } from './spot-text';

/** The narrowest window, at the default text size, that fits the rating beside the name. */
const MIN_SINGLE_ROW_WIDTH = 360;
const STARS_SIZE = { width: 60, height: 16 };

interface SpotCardProps {
  spot: Spot;
  isActive: boolean;
  /** The rating is computed only while the card is on screen. */
  isOnScreen: boolean;
  onPress(): void;
  onMorePress(): void;
}

export function SpotCard({
  spot,
  isActive,
  isOnScreen,
  onPress,
  onMorePress,
}: SpotCardProps): ReactElement {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width / fontScale < MIN_SINGLE_ROW_WIDTH;
  const rating = useSpotRating(spot, isOnScreen);
  const label = [
    formatSpotLabel(spot),
    isActive && 'active',
    rating !== null && `${formatStarCount(rating)} today`,
  ];
  const coordinatesText = (
    <Text variant="footnote" color="textMuted">
      {formatCoordinates(spot)}
    </Text>
  );
  const activeTag = isActive && (
    <View style={styles.activeTag}>
      <Text variant="captionStrong" color="primary">
        Active
      </Text>
    </View>
  );

  return (
    <Card style={styles.card}>
      <Touchable
        label={label.filter(Boolean).join(', ')}
        accessibilityHint="Shows this spot on Today"
        onPress={onPress}
        style={styles.body}
      >
        <SpotKindBadge kind={spot.kind} />
        <View style={[styles.details, !isStacked && styles.singleRow]}>
          <View style={!isStacked && styles.flexibleText}>
            <Text variant="bodyStrong">{spot.name}</Text>
            {isActive && !isStacked ? (
              <View style={styles.wrappingRow}>
                {coordinatesText}
                {activeTag}
              </View>
            ) : (
              coordinatesText
            )}
          </View>
          <View aria-hidden style={isStacked ? styles.wrappingRow : styles.ratingColumn}>
            <View style={STARS_SIZE}>{rating !== null && <RatingStars rating={rating} />}</View>
            <Text variant="caption" color="textMuted">
              today
            </Text>
            {isStacked && activeTag}
          </View>
        </View>
      </Touchable>
      <IconButton
        icon="ellipsis-vertical"
        label={`Options for ${spot.name}`}
        onPress={onMorePress}
      />
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { flexDirection: 'row', alignItems: 'center', padding: 0 },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingRight: 0,
  },
  details: { flex: 1, gap: spacing.xs },
  singleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  flexibleText: { flex: 1 },
  activeTag: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 1,
    borderRadius: radii.full,
    backgroundColor: colors.primaryContainer,
  },
  ratingColumn: { alignItems: 'flex-end' },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
}));

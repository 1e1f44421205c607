import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { formatPlaceName } from '@/components/places/place-text';
import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Divider } from '@/components/ui/divider';
import { ICON_BADGE_SIZE, IconBadge } from '@/components/ui/icon-badge';
import { Text } from '@/components/ui/text';
import type { DayForecast } from '@/domain/forecast/types';
import type { ResolvedPlace } from '@/domain/location/resolve-place';
import type { TimeDisplay } from '@/domain/time/types';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { createThemedStyles } from '@/hooks/use-theme';
import { radii, spacing } from '@/styles/tokens';

import { ForecastMoon } from './forecast-moon';
import { formatOverlapExplanation, formatPhaseExplanation } from './rating-explanation-text';
import { RatingStars } from './rating-stars';
import { DISCLAIMER } from './rating-text';

interface RatingExplanationSheetProps {
  isOpen: boolean;
  place: ResolvedPlace;
  forecast: DayForecast;
  display: TimeDisplay;
  onClose(): void;
}

export function RatingExplanationSheet({
  isOpen,
  place,
  forecast,
  display,
  onClose,
}: RatingExplanationSheetProps): ReactElement {
  const formatDate = useDateFormatter();
  return (
    <BottomSheet
      isOpen={isOpen}
      title="Why this rating"
      subtitle={`${formatDate(forecast.date)} · ${formatPlaceName(place)}`}
      onClose={onClose}
    >
      <RatingBreakdown forecast={forecast} display={display} />
    </BottomSheet>
  );
}

function RatingBreakdown({
  forecast,
  display,
}: Pick<RatingExplanationSheetProps, 'forecast' | 'display'>): ReactElement {
  const styles = useStyles();
  return (
    <>
      <PointsRow
        title="Moon phase"
        points={forecast.ratingParts.phase}
        sentences={[formatPhaseExplanation(forecast.nearestSyzygy)]}
        badge={
          <View style={styles.moonBadge}>
            <ForecastMoon forecast={forecast} size={26} />
          </View>
        }
      />
      <Divider />
      <PointsRow
        title="Sunrise and sunset overlap"
        points={forecast.ratingParts.overlap}
        sentences={formatOverlapExplanation(forecast, display)}
        badge={<IconBadge icon="sunset" color="onHuntingBadge" backgroundColor="huntingBadge" />}
      />
      <View style={styles.total}>
        <Text variant="heading" color="onHeader">{`Total: ${forecast.rating} of 4`}</Text>
        <RatingStars rating={forecast.rating} size={22} variant="header" />
      </View>
      <Text variant="footnote" color="textMuted">
        {DISCLAIMER}
      </Text>
    </>
  );
}

interface PointsRowProps {
  title: string;
  points: number;
  sentences: string[];
  badge: ReactNode;
}

function PointsRow({ title, points, sentences, badge }: PointsRowProps): ReactElement {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  return (
    <View style={[styles.row, hasLargeText && styles.stackedRow]}>
      {!hasLargeText && badge}
      <View accessible style={styles.description}>
        <Text variant="bodyStrong">{title}</Text>
        {sentences.map((sentence) => (
          <Text key={sentence} variant="footnote" color="textMuted">
            {sentence}
          </Text>
        ))}
      </View>
      <View accessible role="group" aria-label={`${title}: ${points} of 2 points`}>
        <Text variant="title" color="primary">
          {points}
          <Text variant="footnoteStrong" color="textMuted">
            {' / 2'}
          </Text>
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xs },
  stackedRow: { flexDirection: 'column', alignItems: 'stretch', gap: spacing.xs },
  description: { flexShrink: 1, flexGrow: 1, gap: 2 },
  moonBadge: {
    width: ICON_BADGE_SIZE,
    height: ICON_BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.heroSurface,
  },
  total: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.heroSurface,
  },
}));

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { DayForecast } from '@/domain/forecast/types';
import { formatZoneCity } from '@/domain/time/format-zone';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useIsNarrowWindow } from '@/hooks/use-is-narrow-window';
import { MIN_TOUCH_TARGET, spacing } from '@/styles/tokens';

import { ForecastMoon } from './forecast-moon';
import { formatIllumination } from './light-text';
import { RatingStars } from './rating-stars';
import { RATING_LABELS } from './rating-text';

interface DaySummaryProps {
  forecast: DayForecast;
  onExplainPress(): void;
  onSharePress(): void;
}

/** The date, rating and moon, drawn on the header color. */
export function DaySummary({
  forecast,
  onExplainPress,
  onSharePress,
}: DaySummaryProps): ReactElement {
  const formatDate = useDateFormatter();
  const isNarrow = useIsNarrowWindow();
  const hasLargeText = useHasLargeText();
  const zoneLabel = `${formatZoneCity(forecast.zone)} time`;
  // The zone wraps as a whole, except in large text, where it can be wider than the screen.
  const space = hasLargeText ? ' ' : '\u00A0';
  const moonTextAlign = hasLargeText ? 'left' : 'center';
  return (
    <View style={hasLargeText ? styles.stackedSummary : styles.summary}>
      <View style={!hasLargeText && styles.ratingColumn}>
        <Text variant="footnoteStrong" color="onHeaderMuted">
          {`${formatDate(forecast.date)}\u00A0· ${zoneLabel.replaceAll(' ', space)}`}
        </Text>
        <View style={styles.ratingRow}>
          <Text role="heading" variant="display" color="onHeader">
            {RATING_LABELS[forecast.rating]}
          </Text>
          <RatingStars rating={forecast.rating} size={22} variant="header" />
        </View>
        <View style={[styles.links, !hasLargeText && styles.raisedLinks]}>
          <Touchable label="Why this rating" onPress={onExplainPress} style={styles.link}>
            <Text variant="label" color="headerLink" style={styles.linkText}>
              Why this rating
            </Text>
            <Icon name="chevron-forward" size={14} color="headerLink" />
          </Touchable>
          <Touchable label="Share this day" onPress={onSharePress} style={styles.link}>
            <Icon name="share-outline" size={18} color="headerLink" />
            {!isNarrow && (
              <Text variant="label" color="headerLink">
                Share
              </Text>
            )}
          </Touchable>
        </View>
      </View>
      <View accessible style={hasLargeText ? styles.moonRow : styles.moonColumn}>
        <ForecastMoon forecast={forecast} size={54} hasGlow />
        <View style={styles.moonText}>
          <Text variant="captionStrong" color="onHeaderMuted" align={moonTextAlign}>
            {forecast.phaseName}
          </Text>
          <Text variant="captionStrong" color="onHeaderMuted" align={moonTextAlign}>
            {formatIllumination(forecast)}
          </Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', gap: spacing.sm },
  stackedSummary: { gap: spacing.xs, paddingBottom: spacing.sm },
  ratingColumn: { flex: 1 },
  ratingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
  raisedLinks: { marginTop: -spacing.sm },
  link: {
    minWidth: MIN_TOUCH_TARGET,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
  },
  linkText: { flexShrink: 1 },
  moonRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  moonText: { flexShrink: 1 },
  moonColumn: { minWidth: 92, maxWidth: '40%', alignItems: 'center', gap: spacing.xs },
});

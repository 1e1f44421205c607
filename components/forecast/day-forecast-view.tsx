import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Treeline } from '@/components/artwork/treeline';
import { formatDayMessage } from '@/components/share/share-text';
import { ScrollContent } from '@/components/ui/scroll-content';
import { StorageNotice } from '@/components/ui/storage-notice';
import { getDayForecast } from '@/domain/forecast/forecast-cache';
import type { ResolvedPlace } from '@/domain/location/resolve-place';
import type { CalendarDate } from '@/domain/time/types';
import { useModal } from '@/hooks/use-modal';
import { useShareText } from '@/hooks/use-share-text';
import { createThemedStyles } from '@/hooks/use-theme';
import { useTimeDisplay } from '@/hooks/use-time-display';
import { spacing } from '@/styles/tokens';

import { DaySummary } from './day-summary';
import { PeriodDetailSheet, type PeriodSelection } from './period-detail-sheet';
import { PeriodsCard } from './periods-card';
import { RatingExplanationSheet } from './rating-explanation-sheet';
import { SunMoonCard } from './sun-moon-card';
import { UnknownZoneNotice } from './unknown-zone-notice';

/** How far the header color continues behind the first card. */
const CARD_OVERLAP = spacing.lg;
/** The header color extends above the content to cover the overscroll on iOS. */
const OVERSCROLL_HEIGHT = 1000;

interface DayForecastViewProps {
  place: ResolvedPlace;
  date: CalendarDate;
  /** Controls that change `date`, drawn on the header color. */
  dateControls: ReactNode;
  /** Content below the cards. */
  children?: ReactNode;
}

/** One day's forecast with its sheets. It continues the header of a `Screen` with no stripe. */
export function DayForecastView({
  place,
  date,
  dateControls,
  children,
}: DayForecastViewProps): ReactElement {
  const styles = useStyles();
  const display = useTimeDisplay(place.timeZone);
  const forecast = getDayForecast({ date, lat: place.lat, lon: place.lon, zone: display.zone });
  const shareText = useShareText();
  const periodSheet = useModal<PeriodSelection>();
  // `open` is stable while `periodSheet` is not, so opening the sheet does not re-render the card.
  const { open: openPeriodSheet } = periodSheet;
  const [isExplanationOpen, setIsExplanationOpen] = useState(false);

  return (
    <>
      <ScrollContent contentContainerStyle={styles.content}>
        <View style={styles.summary}>
          <View style={styles.backdrop}>
            <Treeline />
          </View>
          {dateControls}
          <DaySummary
            forecast={forecast}
            onExplainPress={() => setIsExplanationOpen(true)}
            onSharePress={() => shareText(formatDayMessage(place, forecast, display.clock))}
          />
        </View>
        <StorageNotice />
        <UnknownZoneNotice unknownZone={display.unknownZone} />
        <PeriodsCard
          forecast={forecast}
          display={display}
          onPeriodPress={(period) => openPeriodSheet({ place, forecast, period })}
        />
        <SunMoonCard
          forecast={forecast}
          display={display}
          shootingHours={place.spot?.shootingHours ?? null}
        />
        {children}
      </ScrollContent>
      <PeriodDetailSheet sheet={periodSheet} />
      <RatingExplanationSheet
        isOpen={isExplanationOpen}
        place={place}
        forecast={forecast}
        display={display}
        onClose={() => setIsExplanationOpen(false)}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { gap: spacing.sm, paddingTop: 0 },
  summary: {
    gap: spacing.md,
    marginHorizontal: -spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  backdrop: {
    position: 'absolute',
    top: -OVERSCROLL_HEIGHT,
    bottom: -(spacing.sm + CARD_OVERLAP),
    left: 0,
    right: 0,
    justifyContent: 'flex-end',
    backgroundColor: colors.header,
  },
}));

import type { ReactElement } from 'react';

import { DayStepper } from '@/components/day/day-stepper';
import { formatSkippedDate, SKIPPED_DATE_MESSAGE } from '@/components/day/skipped-date-text';
import { UnavailableDayLayout } from '@/components/day/unavailable-day-layout';
import { DayForecastView } from '@/components/forecast/day-forecast-view';
import { PlaceHeading } from '@/components/places/place-heading';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { isActionAllowed } from '@/domain/entitlement/gates';
import { isSkippedDate } from '@/domain/time/skipped-date';
import type { CalendarDate } from '@/domain/time/types';
import { useActivePlace, useResolvedPlace } from '@/hooks/use-active-place';
import { useCompareDay } from '@/hooks/use-compare-day';
import { useIsPro, useProGate } from '@/hooks/use-pro-gate';
import { useToday } from '@/hooks/use-system';
import { useTimeDisplay } from '@/hooks/use-time-display';
import type { RootScreenProps } from '@/types/navigation';

/** Enforces the free date limit itself, since a link can open it on any date for any user. */
export function DayScreen({ navigation, route }: RootScreenProps<'Day'>): ReactElement {
  const { date } = route.params;
  const activePlace = useActivePlace();
  const place = useResolvedPlace(route.params.place ?? activePlace);
  const { zone } = useTimeDisplay(place.timeZone);
  const today = useToday(zone);
  const isPro = useIsPro();
  const runGated = useProGate();
  const compareDay = useCompareDay(place, date);

  function showDate(nextDate: CalendarDate): void {
    runGated({ type: 'viewDate', date: nextDate, today }, () =>
      navigation.setParams({ date: nextDate }),
    );
  }

  function renderContent(): ReactElement {
    const dateControls = <DayStepper date={date} today={today} onChange={showDate} />;
    if (!isActionAllowed({ type: 'viewDate', date, today }, isPro)) {
      return (
        <UnavailableDayLayout dateControls={dateControls}>
          <EmptyState
            title="This day needs Pro"
            message="Today and tomorrow are free. Pro opens every date, with its periods and rating."
          >
            <Button label="Unlock with Pro" icon="lock-open" onPress={() => showDate(date)} />
            <Button label="Show today" variant="text" onPress={() => showDate(today)} />
          </EmptyState>
        </UnavailableDayLayout>
      );
    }
    if (isSkippedDate(date, zone)) {
      return (
        <UnavailableDayLayout dateControls={dateControls}>
          <EmptyState title={formatSkippedDate(date, zone)} message={SKIPPED_DATE_MESSAGE} />
        </UnavailableDayLayout>
      );
    }
    return (
      <DayForecastView place={place} date={date} dateControls={dateControls}>
        <Button label="Compare this day" icon="git-compare-outline" onPress={compareDay} />
      </DayForecastView>
    );
  }

  return (
    <Screen
      hasStripe={false}
      onBack={navigation.goBack}
      headerControls={<PlaceHeading place={place} />}
    >
      {renderContent()}
    </Screen>
  );
}

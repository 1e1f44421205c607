import { useState, type ReactElement } from 'react';

import { BannerAdLayout } from '@/components/ads/banner-ad-layout';
import { DayForecastView } from '@/components/forecast/day-forecast-view';
import { ActivePlaceSelector } from '@/components/places/active-place-selector';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { addDays } from '@/domain/time/calendar-date';
import type { CalendarDate } from '@/domain/time/types';
import { useActivePlace } from '@/hooks/use-active-place';
import { useCalendarPrefetch } from '@/hooks/use-calendar-prefetch';
import { useOpenCalendar } from '@/hooks/use-open-calendar';
import { useToday } from '@/hooks/use-system';
import { useTimeDisplay } from '@/hooks/use-time-display';

export function TodayScreen(): ReactElement {
  const place = useActivePlace();
  const today = useToday(useTimeDisplay(place.timeZone).zone);
  const tomorrow = addDays(today, 1);
  // The selection is a date, so "Tomorrow" chosen in the evening is "Today" the next morning.
  const [selectedDate, setSelectedDate] = useState<CalendarDate>();
  const date = selectedDate === tomorrow ? tomorrow : today;
  const openCalendar = useOpenCalendar();
  useCalendarPrefetch(place);

  return (
    <Screen
      hasStripe={false}
      headerControls={
        <>
          <ActivePlaceSelector />
          <IconButton
            icon="calendar-outline"
            label="Calendar"
            variant="header"
            onPress={openCalendar}
          />
        </>
      }
    >
      <BannerAdLayout>
        <DayForecastView
          place={place}
          date={date}
          dateControls={
            <SegmentedControl
              label="Day"
              variant="header"
              options={[
                { value: today, label: 'Today' },
                { value: tomorrow, label: 'Tomorrow' },
              ]}
              value={date}
              onChange={(value) => setSelectedDate(value === tomorrow ? value : undefined)}
            />
          }
        />
      </BannerAdLayout>
    </Screen>
  );
}

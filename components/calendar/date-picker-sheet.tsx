import { useState, type ReactElement } from 'react';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { getMonthIndex, type MonthIndex } from '@/domain/calendar/month';
import type { ZonedCoordinates } from '@/domain/location/place';
import { clampDate, MAX_DATE, MIN_DATE } from '@/domain/time/calendar-date';
import type { CalendarDate } from '@/domain/time/types';
import { useForecastLocation } from '@/hooks/use-forecast-location';
import { useServices } from '@/hooks/use-services';
import { useToday } from '@/hooks/use-system';
import { spacing } from '@/styles/tokens';

import { DAY_CELL_HEIGHT } from './day-cell';
import { MonthCalendar } from './month-calendar';

/** Fits six rows, so that the sheet and its arrows stay in position from month to month. */
const GRID_HEIGHT = 6 * DAY_CELL_HEIGHT + 2 * spacing.xs;

interface DatePickerProps {
  /** The place whose ratings the days show. */
  place: ZonedCoordinates;
  selectedDate: CalendarDate;
  minDate?: CalendarDate;
  maxDate?: CalendarDate;
  /** Also called for a locked date. The caller closes the sheet and gates the choice. */
  onSelect(date: CalendarDate): void;
}

interface DatePickerSheetProps extends DatePickerProps {
  isOpen: boolean;
  title: string;
  onClose(): void;
}

export function DatePickerSheet({
  isOpen,
  title,
  onClose,
  ...pickerProps
}: DatePickerSheetProps): ReactElement {
  return (
    <BottomSheet isOpen={isOpen} title={title} onClose={onClose}>
      <DatePicker {...pickerProps} />
    </BottomSheet>
  );
}

function DatePicker({
  place,
  selectedDate,
  minDate = MIN_DATE,
  maxDate = MAX_DATE,
  onSelect,
}: DatePickerProps): ReactElement {
  const { system } = useServices();
  const location = useForecastLocation(place);
  const today = useToday(location.zone);
  const [browsedMonth, setBrowsedMonth] = useState<MonthIndex>();
  return (
    <MonthCalendar
      location={location}
      month={browsedMonth ?? getMonthIndex(clampDate(selectedDate, minDate, maxDate))}
      today={today}
      selectableRange={{ start: minDate, end: maxDate }}
      selectedDate={selectedDate}
      minHeight={GRID_HEIGHT}
      parentPadding={spacing.xl}
      onMonthChange={setBrowsedMonth}
      onDatePress={(date) => {
        system.playSelectionHaptic();
        onSelect(date);
      }}
    />
  );
}

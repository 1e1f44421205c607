import type { ReactElement } from 'react';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { ChipGroup } from '@/components/ui/chip-group';
import { SelectField } from '@/components/ui/select-field';
import type { DateRange } from '@/domain/calendar/date-range';
import { MONTHS_PER_YEAR } from '@/domain/calendar/month';
import {
  createPresetRange,
  createClampedRange,
  findPresetMonthCount,
  getMaxRangeEnd,
  MAX_RANGE_MONTH_COUNT,
  moveRangeStart,
  PRESET_MONTH_COUNTS,
} from '@/domain/calendar/range-selection';
import type { ZonedCoordinates } from '@/domain/location/place';
import { formatShortDateWithYear } from '@/domain/time/format-date';
import type { CalendarDate } from '@/domain/time/types';
import { useModal } from '@/hooks/use-modal';

import { DatePickerSheet } from './date-picker-sheet';

const LIMIT_LABELS: Record<keyof DateRange, string> = { start: 'First day', end: 'Last day' };

const PRESET_OPTIONS = PRESET_MONTH_COUNTS.map((monthCount) => ({
  value: monthCount,
  label: monthCount === MONTHS_PER_YEAR ? '1 year' : `${monthCount} months`,
}));

interface DateRangeSheetProps {
  isOpen: boolean;
  place: ZonedCoordinates;
  today: CalendarDate;
  range: DateRange;
  /** Called on each edit, so closing the sheet loses nothing. */
  onChange(range: DateRange): void;
  onClose(): void;
}

export function DateRangeSheet({
  isOpen,
  place,
  today,
  range,
  onChange,
  onClose,
}: DateRangeSheetProps): ReactElement {
  const picker = useModal<keyof DateRange>();
  const editedLimit = picker.value ?? 'start';
  const isEditingStart = editedLimit === 'start';

  function selectDate(date: CalendarDate): void {
    picker.close();
    onChange(isEditingStart ? moveRangeStart(range, date) : createClampedRange(range.start, date));
  }

  return (
    <>
      <BottomSheet
        isOpen={isOpen}
        title="Season dates"
        subtitle={`Up to ${MAX_RANGE_MONTH_COUNT} months`}
        onClose={onClose}
      >
        <ChipGroup
          label="Months from today"
          options={PRESET_OPTIONS}
          value={findPresetMonthCount(range, today)}
          onChange={(monthCount) => onChange(createPresetRange(today, monthCount))}
        />
        {(['start', 'end'] as const).map((limit) => (
          <SelectField
            key={limit}
            label={LIMIT_LABELS[limit]}
            value={formatShortDateWithYear(range[limit])}
            onPress={() => picker.open(limit)}
          />
        ))}
        <Button label="Done" onPress={onClose} />
      </BottomSheet>
      <DatePickerSheet
        isOpen={picker.isOpen}
        title={LIMIT_LABELS[editedLimit]}
        place={place}
        selectedDate={range[editedLimit]}
        minDate={isEditingStart ? today : range.start}
        maxDate={isEditingStart ? undefined : getMaxRangeEnd(range.start)}
        onSelect={selectDate}
        onClose={picker.close}
      />
    </>
  );
}

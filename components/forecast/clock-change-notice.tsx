import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import { formatDuration } from '@/domain/time/format-time';
import { formatUtcOffset } from '@/domain/time/format-zone';
import type { Interval } from '@/domain/time/types';
import { getUtcOffsetMinutes } from '@/domain/time/zone';

interface ClockChangeNoticeProps {
  period: Interval;
  zone: string;
}

/** Renders only when the UTC offset changes inside `period`, where its clock times do not add up. */
export function ClockChangeNotice({ period, zone }: ClockChangeNoticeProps): ReactElement | null {
  const { start, end } = period;
  const shiftMinutes = getUtcOffsetMinutes(end, zone) - getUtcOffsetMinutes(start, zone);
  if (shiftMinutes === 0) return null;
  const direction = shiftMinutes > 0 ? 'forward' : 'back';
  return (
    <Notice
      icon="time"
      title={`Clocks go ${direction} ${formatDuration(Math.abs(shiftMinutes))} in this period`}
      message={`It starts in ${formatUtcOffset(start, zone)} and ends in ${formatUtcOffset(end, zone)}.`}
    />
  );
}

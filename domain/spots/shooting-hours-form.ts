import { z } from 'zod';

import type { ParseResult } from '@/domain/parse-result';

import { MAX_SHOOTING_OFFSET_MINUTES, type ShootingHours } from './shooting-hours';

const PRESET_NAMES = ['halfHourBeforeAndAfter', 'halfHourBefore', 'sunriseToSunset'] as const;

const SHOOTING_PRESETS: Record<(typeof PRESET_NAMES)[number], ShootingHours> = {
  halfHourBeforeAndAfter: { startOffsetMinutes: -30, endOffsetMinutes: 30 },
  halfHourBefore: { startOffsetMinutes: -30, endOffsetMinutes: 0 },
  sunriseToSunset: { startOffsetMinutes: 0, endOffsetMinutes: 0 },
};

export const SHOOTING_MODES = ['off', ...PRESET_NAMES, 'custom'] as const;
export type ShootingMode = (typeof SHOOTING_MODES)[number];

const offsetFieldSchema = z.object({ text: z.string(), direction: z.enum(['before', 'after']) });
type OffsetField = z.infer<typeof offsetFieldSchema>;

/** `start` and `end` apply only in the custom mode. */
export const shootingFieldsSchema = z.object({
  mode: z.enum(SHOOTING_MODES),
  start: offsetFieldSchema,
  end: offsetFieldSchema,
});
type ShootingFields = z.infer<typeof shootingFieldsSchema>;

export type OffsetErrorCode = 'empty' | 'notWholeMinutes' | 'outOfRange';

/** Returns signed minutes. The text may end with a unit, as in "30 min". */
export function parseOffsetField({
  text,
  direction,
}: OffsetField): ParseResult<number, OffsetErrorCode> {
  if (text.trim() === '') return { ok: false, errorCode: 'empty' };
  const match = /^(\d+)\s*(?:m|mins?|minutes?)?$/i.exec(text.trim());
  if (!match) return { ok: false, errorCode: 'notWholeMinutes' };
  const minutes = Number(match[1]);
  if (minutes > MAX_SHOOTING_OFFSET_MINUTES) return { ok: false, errorCode: 'outOfRange' };
  // Subtraction yields 0 where negation would yield -0.
  return { ok: true, value: direction === 'before' ? 0 - minutes : minutes };
}

export function parseShootingFields({
  mode,
  start,
  end,
}: ShootingFields): ParseResult<ShootingHours | null, OffsetErrorCode> {
  if (mode === 'off') return { ok: true, value: null };
  if (mode !== 'custom') return { ok: true, value: SHOOTING_PRESETS[mode] };
  const startResult = parseOffsetField(start);
  if (!startResult.ok) return startResult;
  const endResult = parseOffsetField(end);
  if (!endResult.ok) return endResult;
  return {
    ok: true,
    value: { startOffsetMinutes: startResult.value, endOffsetMinutes: endResult.value },
  };
}

function findMode(hours: ShootingHours | null): ShootingMode {
  if (hours === null) return 'off';
  const presetName = PRESET_NAMES.find(
    (name) =>
      SHOOTING_PRESETS[name].startOffsetMinutes === hours.startOffsetMinutes &&
      SHOOTING_PRESETS[name].endOffsetMinutes === hours.endOffsetMinutes,
  );
  return presetName ?? 'custom';
}

export function createShootingFields(hours: ShootingHours | null): ShootingFields {
  const { startOffsetMinutes: start, endOffsetMinutes: end } =
    hours ?? SHOOTING_PRESETS.halfHourBeforeAndAfter;
  return {
    mode: findMode(hours),
    start: { text: String(Math.abs(start)), direction: start > 0 ? 'after' : 'before' },
    end: { text: String(Math.abs(end)), direction: end < 0 ? 'before' : 'after' },
  };
}

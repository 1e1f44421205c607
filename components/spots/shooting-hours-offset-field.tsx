import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { FieldToggle } from '@/components/ui/field-toggle';
import { TextField } from '@/components/ui/text-field';
import type { SunEvent } from '@/domain/forecast/types';
import { MAX_SHOOTING_OFFSET_MINUTES } from '@/domain/spots/shooting-hours';
import { parseOffsetField, type OffsetErrorCode } from '@/domain/spots/shooting-hours-form';
import type { SpotFormValues } from '@/domain/spots/spot-form-schema';

const ERROR_MESSAGES: Record<OffsetErrorCode, string> = {
  empty: 'Enter the minutes, or 0',
  notWholeMinutes: 'Use whole minutes with no sign, like 30',
  outOfRange: `Use ${MAX_SHOOTING_OFFSET_MINUTES} minutes or fewer`,
};

interface ShootingOffsetFieldProps {
  name: 'shooting.start' | 'shooting.end';
  label: string;
  sunEvent: SunEvent;
}

export function ShootingOffsetField({
  name,
  label,
  sunEvent,
}: ShootingOffsetFieldProps): ReactElement {
  const { field } = useController<SpotFormValues, typeof name>({ name });
  const { text, direction } = field.value;
  const oppositeDirection = direction === 'before' ? 'after' : 'before';
  const result = parseOffsetField(field.value);
  return (
    <TextField
      label={label}
      value={text}
      keyboardType="number-pad"
      errorMessage={result.ok ? undefined : ERROR_MESSAGES[result.errorCode]}
      onChangeText={(nextText) => field.onChange({ text: nextText, direction })}
      trailing={
        <FieldToggle
          text={`${direction} ${sunEvent}`}
          label={`${direction} ${sunEvent}, switch to ${oppositeDirection}`}
          icon="swap-horizontal"
          onPress={() => field.onChange({ text, direction: oppositeDirection })}
        />
      }
    />
  );
}

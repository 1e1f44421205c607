import type { ReactElement } from 'react';
import { useController, useFormState } from 'react-hook-form';

import { useCoordinateFields } from '@/components/coordinates/use-coordinate-fields';
import { TextField } from '@/components/ui/text-field';
import type { SpotFormValues } from '@/domain/spots/spot-form-schema';
import {
  MAX_SPOT_NAME_LENGTH,
  parseSpotName,
  type SpotNameErrorCode,
} from '@/domain/spots/spot-name';

const ERROR_MESSAGES: Record<SpotNameErrorCode, string> = {
  empty: 'Give this spot a name',
  tooLong: `Keep the name to ${MAX_SPOT_NAME_LENGTH} characters or fewer`,
};

/** Edits the `name` of the enclosing `FormProvider`. */
export function SpotNameField({ shouldFocus }: { shouldFocus: boolean }): ReactElement {
  const { field, fieldState } = useController<SpotFormValues, 'name'>({ name: 'name' });
  const result = parseSpotName(field.value);
  const { isDirty: isFormDirty } = useFormState();
  const { coordinates } = useCoordinateFields();
  // A skipped name is reported once it is the only reason that Save is disabled.
  const isSkipped = isFormDirty && coordinates !== null;
  const shouldShowError = fieldState.isTouched || fieldState.isDirty || isSkipped;
  return (
    <TextField
      label="Name"
      placeholder="Stand, blind or lake"
      value={field.value}
      errorMessage={!result.ok && shouldShowError ? ERROR_MESSAGES[result.errorCode] : undefined}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      autoFocus={shouldFocus}
      autoCapitalize="words"
      autoComplete="off"
      returnKeyType="done"
    />
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { FormProvider, useForm, useFormState } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { FormLayout } from '@/components/ui/form-layout';
import {
  coordinateFormSchema,
  createCoordinateFormValues,
} from '@/domain/coordinates/coordinate-form-schema';
import type { ZonedCoordinates } from '@/domain/location/place';
import { useRegionalSettings } from '@/hooks/use-system';

import { CoordinateEditor } from './coordinate-editor';
import { CoordinateFormatHint } from './coordinate-format-hint';
import { HemisphereNotice } from './hemisphere-notice';
import { useCoordinateFields } from './use-coordinate-fields';

interface CoordinateFormProps {
  /** Content above the fields. */
  header?: ReactNode;
  initialValue: ZonedCoordinates | null;
  onSubmit(value: ZonedCoordinates): void;
  onDirtyChange?(isDirty: boolean): void;
}

export function CoordinateForm({
  header,
  initialValue,
  onSubmit,
  onDirtyChange,
}: CoordinateFormProps): ReactElement {
  const { timeZone: deviceZone } = useRegionalSettings();
  const form = useForm({
    resolver: zodResolver(coordinateFormSchema),
    defaultValues: createCoordinateFormValues(initialValue, deviceZone),
  });
  const { isDirty } = useFormState({ control: form.control });

  useEffect(() => {
    onDirtyChange?.(isDirty);
  }, [isDirty, onDirtyChange]);

  return (
    <FormProvider {...form}>
      <FormLayout
        footer={
          <>
            <HemisphereNotice />
            <SaveButton onPress={form.handleSubmit((value) => onSubmit(value))} />
          </>
        }
      >
        {header}
        <CoordinateEditor />
        <CoordinateFormatHint />
      </FormLayout>
    </FormProvider>
  );
}

/** Uses the parsed fields, since the form's `isValid` updates asynchronously after a keystroke. */
function SaveButton({ onPress }: { onPress(): void }): ReactElement {
  const { coordinates } = useCoordinateFields();
  return <Button label="Save" isDisabled={!coordinates} onPress={onPress} />;
}

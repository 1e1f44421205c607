import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { FormProvider, useForm, useFormState, useWatch } from 'react-hook-form';

import { CoordinateEditor } from '@/components/coordinates/coordinate-editor';
import { CoordinateFormatHint } from '@/components/coordinates/coordinate-format-hint';
import { HemisphereNotice } from '@/components/coordinates/hemisphere-notice';
import { ZoneSuggestionNotice } from '@/components/coordinates/zone-suggestion-notice';
import { MapField } from '@/components/map/map-field';
import { Button, type ButtonProps } from '@/components/ui/button';
import { FormLayout } from '@/components/ui/form-layout';
import { Notice } from '@/components/ui/notice';
import { getFieldCoordinates } from '@/domain/coordinates/coordinate-fields';
import type { Coordinates } from '@/domain/location/place';
import type { SpotDetails } from '@/domain/spots/spot';
import {
  createSpotFormValues,
  spotFormSchema,
  type SpotDraft,
} from '@/domain/spots/spot-form-schema';
import type { SpotSaveFailure } from '@/hooks/use-spot-saving';
import { useRegionalSettings } from '@/hooks/use-system';

import { ShootingHoursField } from './shooting-hours-field';
import { SpotKindField } from './spot-kind-field';
import { SpotNameField } from './spot-name-field';

const FAILURE_MESSAGES: Record<SpotSaveFailure, string> = {
  readFailed: "Your saved spots couldn't be opened. Tap Save to try again.",
  writeFailed: 'Check that your phone has free space, then tap Save again.',
};

interface SpotFormProps {
  initialValue: SpotDraft | null;
  isSaving: boolean;
  failure: SpotSaveFailure | null;
  onSubmit(details: SpotDetails): void;
  onDirtyChange(isDirty: boolean): void;
  /** Content above the fields. */
  header?: ReactNode;
  /** Content below the fields. */
  children?: ReactNode;
}

export function SpotForm({
  initialValue,
  isSaving,
  failure,
  onSubmit,
  onDirtyChange,
  header,
  children,
}: SpotFormProps): ReactElement {
  const { timeZone: deviceZone } = useRegionalSettings();
  const form = useForm({
    resolver: zodResolver(spotFormSchema),
    defaultValues: createSpotFormValues(initialValue, deviceZone),
  });
  const { isDirty } = useFormState({ control: form.control });
  const submit = form.handleSubmit((details) => onSubmit(details));
  const [pin, setPin] = useState<Coordinates | null>(null);
  const [latitude, longitude] = useWatch({
    control: form.control,
    name: ['latitude', 'longitude'],
  });
  const coordinates = getFieldCoordinates({ latitude, longitude });
  // A pin cannot lack a minus sign, and its zone suggestion must show without scrolling.
  const isAtPin = pin !== null && pin.lat === coordinates?.lat && pin.lon === coordinates.lon;

  useEffect(() => {
    onDirtyChange(isDirty);
  }, [isDirty, onDirtyChange]);

  return (
    <FormProvider {...form}>
      <FormLayout
        footer={
          <>
            {failure && (
              <Notice
                tone="error"
                title="Couldn't save this spot"
                message={FAILURE_MESSAGES[failure]}
              />
            )}
            {isAtPin ? <ZoneSuggestionNotice /> : <HemisphereNotice />}
            <SaveButton isLoading={isSaving} onPress={submit} />
          </>
        }
      >
        {header}
        <SpotNameField shouldFocus={initialValue !== null && !initialValue.name} />
        <SpotKindField />
        <MapField onPinSelect={setPin} />
        <CoordinateEditor hasZoneSuggestion={!isAtPin} />
        <ShootingHoursField />
        {initialValue === null && <CoordinateFormatHint />}
        {children}
      </FormLayout>
    </FormProvider>
  );
}

/** Parses the values, since the form's `isValid` updates asynchronously after a keystroke. */
function SaveButton(props: Pick<ButtonProps, 'isLoading' | 'onPress'>): ReactElement {
  const isValid = spotFormSchema.safeParse(useWatch()).success;
  return <Button {...props} label="Save" isDisabled={!isValid} />;
}

import { useRef, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View, type TextInput } from 'react-native';

import { ZoneField } from '@/components/zones/zone-field';
import type { CoordinateFormValues } from '@/domain/coordinates/coordinate-form-schema';
import { spacing } from '@/styles/tokens';

import { CoordinateInput } from './coordinate-input';
import { useMirroredCoordinates } from './use-mirrored-coordinates';
import { ZoneSuggestionNotice } from './zone-suggestion-notice';

interface CoordinateEditorProps {
  /** False while the form shows the `ZoneSuggestionNotice` elsewhere. */
  hasZoneSuggestion?: boolean;
}

/** Edits the `CoordinateFormValues` of the enclosing `FormProvider`. */
export function CoordinateEditor({
  hasZoneSuggestion = true,
}: CoordinateEditorProps): ReactElement {
  const { control, setValue } = useFormContext<CoordinateFormValues>();
  const zone = useWatch({ control, name: 'timeZone' });
  const longitudeRef = useRef<TextInput>(null);
  // A zone suggestion for mistyped coordinates would confirm the typo.
  const isMinusSignMissing = useMirroredCoordinates() !== null;

  function changeZone(nextZone: string): void {
    setValue('timeZone', nextZone, { shouldDirty: true });
  }

  return (
    <View style={styles.editor}>
      <View style={styles.inputs}>
        <CoordinateInput axis="latitude" onNext={() => longitudeRef.current?.focus()} />
        <CoordinateInput axis="longitude" ref={longitudeRef} />
      </View>
      <ZoneField label="Time zone" zone={zone} onChange={changeZone} />
      {hasZoneSuggestion && !isMinusSignMissing && <ZoneSuggestionNotice />}
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: spacing.md },
  inputs: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.md },
});

import { useRef, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View, type TextInput } from 'react-native';

import { ZoneField } from '@/components/zones/zone-field';
import type { CoordinateFormValues } from '@/domain/coordinates/coordinate-form-schema';
import { spacing } from '@/styles/tokens';

import { CoordinateInput } from './coordinate-input';
import { useCoordinateFields } from './use-coordinate-fields';
import { ZoneSuggestionNotice } from './zone-suggestion-notice';

/** Edits the `CoordinateFormValues` of the enclosing `FormProvider`. */
export function CoordinateEditor(): ReactElement {
  const { control, setValue } = useFormContext<CoordinateFormValues>();
  const zone = useWatch({ control, name: 'timeZone' });
  const { coordinates } = useCoordinateFields();
  const longitudeRef = useRef<TextInput>(null);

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
      {coordinates && (
        <ZoneSuggestionNotice coordinates={coordinates} zone={zone} onChangeZone={changeZone} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: spacing.md },
  inputs: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.md },
});

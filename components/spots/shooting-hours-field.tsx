import { Fragment, useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Divider } from '@/components/ui/divider';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { SelectField } from '@/components/ui/select-field';
import { Text } from '@/components/ui/text';
import { SHOOTING_MODES, type ShootingMode } from '@/domain/spots/shooting-hours-form';
import type { SpotFormValues } from '@/domain/spots/spot-form-schema';
import { spacing } from '@/styles/tokens';

import { ShootingOffsetField } from './shooting-hours-offset-field';

const MODE_LABELS: Record<ShootingMode, string> = {
  off: 'Off',
  halfHourBeforeAndAfter: '30 min before sunrise to 30 min after sunset',
  halfHourBefore: '30 min before sunrise to sunset',
  sunriseToSunset: 'Sunrise to sunset',
  custom: 'Custom minutes',
};

const REGULATIONS_NOTE = 'Rules differ by state and species. Check your local regulations.';

/** Edits the `shooting` fields of the enclosing `FormProvider`, for a hunting spot only. */
export function ShootingHoursField(): ReactElement | null {
  const kind = useWatch<SpotFormValues, 'kind'>({ name: 'kind' });
  const { field } = useController<SpotFormValues, 'shooting.mode'>({ name: 'shooting.mode' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (kind !== 'hunting') return null;

  function selectMode(mode: ShootingMode): void {
    setIsSheetOpen(false);
    field.onChange(mode);
  }

  return (
    <View style={styles.container}>
      <SelectField
        label="My shooting hours"
        value={MODE_LABELS[field.value]}
        onPress={() => setIsSheetOpen(true)}
      />
      {field.value === 'custom' && (
        <>
          <ShootingOffsetField name="shooting.start" label="Start, in minutes" sunEvent="sunrise" />
          <ShootingOffsetField name="shooting.end" label="End, in minutes" sunEvent="sunset" />
        </>
      )}
      <Text variant="footnote" color="textMuted">
        {REGULATIONS_NOTE}
      </Text>
      <BottomSheet
        isOpen={isSheetOpen}
        title="My shooting hours"
        subtitle={REGULATIONS_NOTE}
        onClose={() => setIsSheetOpen(false)}
      >
        <View role="radiogroup" aria-label="Hours">
          {SHOOTING_MODES.map((mode, index) => (
            <Fragment key={mode}>
              {index > 0 && <Divider />}
              <ListRow
                role="radio"
                title={MODE_LABELS[mode]}
                aria-checked={mode === field.value}
                trailing={
                  <Icon
                    name={mode === field.value ? 'checkmark-circle' : 'ellipse-outline'}
                    size={24}
                  />
                }
                onPress={() => selectMode(mode)}
              />
            </Fragment>
          ))}
        </View>
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing.sm } });

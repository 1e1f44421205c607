import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import {
  SegmentedControl,
  type SegmentedControlProps,
  type SegmentOption,
} from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { ZoneField } from '@/components/zones/zone-field';
import type { Settings } from '@/domain/settings/settings';
import { useSetting, useUpdateSettings } from '@/hooks/use-settings';
import { useRegionalSettings } from '@/hooks/use-system';
import { spacing } from '@/styles/tokens';

const TIME_MODE_OPTIONS: SegmentOption<Settings['timeMode']>[] = [
  { value: 'spot', label: 'Spot time', shortLabel: 'Spot' },
  { value: 'device', label: 'Phone time', shortLabel: 'Phone' },
  { value: 'named', label: 'Named zone', shortLabel: 'Named' },
];

const CLOCK_OPTIONS: SegmentOption<Settings['clock']>[] = [
  { value: '12h', label: '12-hour' },
  { value: '24h', label: '24-hour' },
];

const APPEARANCE_OPTIONS: SegmentOption<Settings['appearance']>[] = [
  { value: 'system', label: 'Automatic', shortLabel: 'Auto' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function DisplaySettingsCard(): ReactElement {
  const timeMode = useSetting('timeMode');
  const clock = useSetting('clock');
  const appearance = useSetting('appearance');
  const deviceZone = useRegionalSettings().timeZone;
  const namedZone = useSetting('namedZone') ?? deviceZone;
  const updateSettings = useUpdateSettings();

  return (
    <Card style={styles.card}>
      <SettingChoice
        label="Show times in"
        options={TIME_MODE_OPTIONS}
        value={timeMode}
        onChange={(value) =>
          updateSettings(value === 'named' ? { timeMode: value, namedZone } : { timeMode: value })
        }
      />
      {timeMode === 'named' && (
        <ZoneField
          label="Time zone"
          zone={namedZone}
          onChange={(zone) => updateSettings({ namedZone: zone })}
        />
      )}
      <SettingChoice
        label="Clock"
        options={CLOCK_OPTIONS}
        value={clock}
        onChange={(value) => updateSettings({ clock: value })}
      />
      <SettingChoice
        label="Appearance"
        options={APPEARANCE_OPTIONS}
        value={appearance}
        onChange={(value) => updateSettings({ appearance: value })}
      />
    </Card>
  );
}

function SettingChoice<Value>(props: SegmentedControlProps<Value>): ReactElement {
  return (
    <View style={styles.choice}>
      <Text variant="overline" color="textMuted">
        {props.label}
      </Text>
      <SegmentedControl {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg },
  choice: { gap: spacing.sm },
});

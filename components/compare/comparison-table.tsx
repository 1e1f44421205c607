import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatIllumination } from '@/components/forecast/light-text';
import { RowGroup } from '@/components/ui/row-group';
import { Text } from '@/components/ui/text';
import type { DayForecast } from '@/domain/forecast/types';
import { countDaylightMajorMinutes } from '@/domain/periods/daylight-majors';
import { formatTime } from '@/domain/time/format-time';
import type { IsoInstant, TimeDisplay } from '@/domain/time/types';
import type { CompareSlot } from '@/hooks/use-compare-slot';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { spacing } from '@/styles/tokens';

interface RowDefinition {
  label: string;
  formatValue(forecast: DayForecast, display: TimeDisplay): string;
}

const ROWS: RowDefinition[] = [
  {
    label: 'Major time in daylight',
    formatValue: (forecast) => `${countDaylightMajorMinutes(forecast)} min`,
  },
  {
    label: 'Sunrise',
    formatValue: (forecast, display) =>
      formatPolarSun(forecast) ?? formatTimes(forecast.events.sunrises, display),
  },
  {
    label: 'Sunset',
    formatValue: (forecast, display) =>
      formatPolarSun(forecast) ?? formatTimes(forecast.events.sunsets, display),
  },
  {
    label: 'Moonrise',
    formatValue: ({ events }, display) => formatTimes(events.moonrises, display),
  },
  { label: 'Moonset', formatValue: ({ events }, display) => formatTimes(events.moonsets, display) },
  { label: 'Moon', formatValue: formatIllumination },
];

interface ComparisonTableProps {
  slots: CompareSlot[];
  /** Text for the header's first cell. */
  caption: string;
}

export function ComparisonTable({ slots, caption }: ComparisonTableProps): ReactElement {
  const styles = useTableStyles();
  return (
    <RowGroup>
      <View accessible style={styles.row}>
        <Text variant="captionStrong" color="textMuted" style={styles.label}>
          {caption}
        </Text>
        {slots.map(({ column }) => (
          <ValueCell key={column} value={column} />
        ))}
      </View>
      {ROWS.map((row) => (
        <TableRow key={row.label} row={row} slots={slots} />
      ))}
    </RowGroup>
  );
}

function TableRow({ row, slots }: { row: RowDefinition; slots: CompareSlot[] }): ReactElement {
  const styles = useTableStyles();
  const cells = slots.map(({ column, forecast, display }) => ({
    column,
    value: forecast ? row.formatValue(forecast, display) : '–',
  }));
  const cellLabels = cells.map(({ column, value }) => `${column} ${value}`);
  return (
    <View
      accessible
      role="group"
      aria-label={[row.label, ...cellLabels].join(', ')}
      style={styles.row}
    >
      <Text variant="bodySmall" color="textMuted" style={styles.label}>
        {row.label}
      </Text>
      {cells.map(({ column, value }) => (
        <ValueCell key={column} value={value} />
      ))}
    </View>
  );
}

function ValueCell({ value }: { value: string }): ReactElement {
  const styles = useTableStyles();
  return (
    // Two columns of larger text would break a time across lines.
    <Text
      variant="labelStrong"
      align="right"
      isTabular
      maxFontSizeMultiplier={1.7}
      style={styles.value}
    >
      {value}
    </Text>
  );
}

function formatTimes(instants: IsoInstant[], display: TimeDisplay): string {
  if (instants.length === 0) return 'None';
  return instants.map((instant) => formatTime(instant, display)).join('\n');
}

/** Returns null on a day with a sunrise or a sunset. */
function formatPolarSun({ sunrise, sunset, daylightIntervals }: DayForecast): string | null {
  if (sunrise !== null || sunset !== null) return null;
  return daylightIntervals.length > 0 ? 'Up all day' : 'Down all\u00A0day';
}

function useTableStyles(): typeof inlineStyles | typeof stackedStyles {
  return useHasLargeText() ? stackedStyles : inlineStyles;
}

/** The label takes a line of its own, above the values. */
const stackedStyles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', paddingVertical: spacing.sm },
  label: { width: '100%' },
  value: { width: '50%', textAlign: 'left' },
});

const inlineStyles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.sm },
  label: { flex: 1 },
  value: { width: 88, paddingLeft: spacing.sm },
});

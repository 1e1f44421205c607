import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Divider } from '@/components/ui/divider';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { formatUtcOffset } from '@/domain/time/format-zone';
import type { ZoneOption } from '@/domain/time/search-zones';
import { isKnownZone } from '@/domain/time/zone';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useNow } from '@/hooks/use-system';

interface ZoneRowProps {
  option: ZoneOption;
  isSelected: boolean;
  isDeviceZone: boolean;
  onSelect(zone: string): void;
}

/** Renders nothing for a zone that the phone has no rules for. */
export function ZoneRow({
  option: { zone, city, region },
  isSelected,
  isDeviceZone,
  onSelect,
}: ZoneRowProps): ReactElement | null {
  const now = useNow();
  const hasLargeText = useHasLargeText();
  if (!isKnownZone(zone)) return null;

  const offset = formatUtcOffset(now, zone);
  const subtitle = [region, isDeviceZone && 'This phone'].filter(Boolean).join(' · ');
  return (
    <View>
      <ListRow
        role="radio"
        aria-checked={isSelected}
        label={[city, subtitle, offset].filter(Boolean).join(', ')}
        title={city}
        subtitle={[subtitle, hasLargeText && offset].filter(Boolean).join(' · ') || undefined}
        trailing={
          <>
            {isSelected && <Icon name="checkmark-circle" size={22} />}
            {!hasLargeText && (
              <Text variant="bodySmall" color="textMuted" isTabular>
                {offset}
              </Text>
            )}
          </>
        }
        onPress={() => onSelect(zone)}
      />
      <Divider />
    </View>
  );
}

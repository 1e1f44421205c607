import { useState, type ReactElement } from 'react';

import { SelectField } from '@/components/ui/select-field';
import { formatUtcOffset, formatZoneCity } from '@/domain/time/format-zone';
import { isKnownZone } from '@/domain/time/zone';
import { useNow } from '@/hooks/use-system';

import { ZonePickerSheet } from './zone-picker-sheet';

interface ZoneFieldProps {
  label: string;
  zone: string;
  onChange(zone: string): void;
}

export function ZoneField({ label, zone, onChange }: ZoneFieldProps): ReactElement {
  const now = useNow();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const city = formatZoneCity(zone);
  const offset = isKnownZone(zone) ? formatUtcOffset(now, zone) : 'not on this phone';
  return (
    <>
      <SelectField
        label={label}
        value={city}
        // A fixed-offset zone has its offset as its name.
        detail={offset === city ? undefined : offset}
        onPress={() => setIsPickerOpen(true)}
      />
      <ZonePickerSheet
        isOpen={isPickerOpen}
        selectedZone={zone}
        onSelect={(selectedZone) => {
          setIsPickerOpen(false);
          onChange(selectedZone);
        }}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}

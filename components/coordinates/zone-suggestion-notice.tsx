import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { Notice } from '@/components/ui/notice';
import type { CoordinateFormValues } from '@/domain/coordinates/coordinate-form-schema';
import { formatZoneCity } from '@/domain/time/format-zone';
import { suggestZone } from '@/domain/time/suggest-zone';
import { useNow } from '@/hooks/use-system';

import { useCoordinateFields } from './use-coordinate-fields';

/** Offers the zone at the enclosing form's coordinates when its offset differs from the form's. */
export function ZoneSuggestionNotice(): ReactElement | null {
  const now = useNow();
  const { control, setValue } = useFormContext<CoordinateFormValues>();
  const zone = useWatch({ control, name: 'timeZone' });
  const { coordinates } = useCoordinateFields();
  const suggestion = coordinates && suggestZone({ ...coordinates, timeZone: zone }, now);
  if (!suggestion) return null;

  const { isAtSea } = suggestion;
  const suggestedCity = formatZoneCity(suggestion.zone);
  const selectedCity = formatZoneCity(zone);
  return (
    <Notice
      icon="time-outline"
      title={
        isAtSea ? 'This place is out at sea' : `This place looks to be on ${suggestedCity} time`
      }
      message={`Its clock differs from ${selectedCity} time.`}
      action={{
        label: `Use ${suggestedCity} time`,
        onPress: () => setValue('timeZone', suggestion.zone, { shouldDirty: true }),
      }}
    />
  );
}

import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import { formatCoordinates } from '@/domain/coordinates/format-coordinates';
import type { Coordinates } from '@/domain/location/place';
import { formatZoneCity } from '@/domain/time/format-zone';
import { suggestZone } from '@/domain/time/suggest-zone';
import { useNow } from '@/hooks/use-system';

interface ZoneSuggestionNoticeProps {
  coordinates: Coordinates;
  zone: string;
  onChangeZone(zone: string): void;
  onChangeCoordinates(coordinates: Coordinates): void;
}

/** Offers the zone at `coordinates` and, where a minus sign seems to be missing, its correction. */
export function ZoneSuggestionNotice({
  coordinates,
  zone,
  onChangeZone,
  onChangeCoordinates,
}: ZoneSuggestionNoticeProps): ReactElement | null {
  const now = useNow();
  const suggestion = suggestZone({ ...coordinates, timeZone: zone }, now);
  if (!suggestion) return null;

  const { isAtSea, mirroredCoordinates } = suggestion;
  const suggestedCity = formatZoneCity(suggestion.zone);
  const selectedCity = formatZoneCity(zone);
  return (
    <>
      {mirroredCoordinates && (
        <Notice
          icon="swap-horizontal"
          title="Missing a minus sign?"
          message={`${formatCoordinates(coordinates)} is far from ${selectedCity}.`}
          action={{
            label: `Use ${formatCoordinates(mirroredCoordinates)}`,
            onPress: () => onChangeCoordinates(mirroredCoordinates),
          }}
        />
      )}
      <Notice
        icon="time-outline"
        title={
          isAtSea ? 'This place is out at sea' : `This place looks to be on ${suggestedCity} time`
        }
        message={`Its clock differs from ${selectedCity} time.`}
        action={{
          label: `Use ${suggestedCity} time`,
          onPress: () => onChangeZone(suggestion.zone),
        }}
      />
    </>
  );
}

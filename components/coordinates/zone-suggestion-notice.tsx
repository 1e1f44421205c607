import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import type { Coordinates } from '@/domain/location/place';
import { formatZoneCity } from '@/domain/time/format-zone';
import { suggestZone } from '@/domain/time/suggest-zone';
import { useNow } from '@/hooks/use-system';

interface ZoneSuggestionNoticeProps {
  coordinates: Coordinates;
  zone: string;
  onChangeZone(zone: string): void;
}

/** Offers the zone at `coordinates` when its offset differs from that of `zone`. */
export function ZoneSuggestionNotice({
  coordinates,
  zone,
  onChangeZone,
}: ZoneSuggestionNoticeProps): ReactElement | null {
  const now = useNow();
  const suggestion = suggestZone({ ...coordinates, timeZone: zone }, now);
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
        onPress: () => onChangeZone(suggestion.zone),
      }}
    />
  );
}

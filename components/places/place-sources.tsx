import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Divider } from '@/components/ui/divider';
import { Icon } from '@/components/ui/icon';
import { IconBadge } from '@/components/ui/icon-badge';
import { ListRow } from '@/components/ui/list-row';
import { formatCoordinates } from '@/domain/coordinates/format-coordinates';
import type { Place } from '@/domain/location/place';
import { useIsLastFix } from '@/hooks/use-is-last-fix';
import { useLastFixLabel } from '@/hooks/use-last-fix-label';
import type { PlaceActions } from '@/hooks/use-place-actions';
import { useTheme } from '@/hooks/use-theme';

import { FixFailureNotice } from './fix-failure-notice';

interface PlaceSourcesProps {
  selectedPlace: Place;
  actions: PlaceActions;
}

export function PlaceSources({ selectedPlace, actions }: PlaceSourcesProps): ReactElement {
  const { colors } = useTheme();
  const lastFixLabel = useLastFixLabel() ?? 'One GPS fix, no signal needed';
  const isLocating = actions.locationStatus === 'locating';
  const isManual = selectedPlace.type === 'manual';
  const isLastFix = useIsLastFix(selectedPlace);
  const selectionMark = isLastFix && <Icon name="checkmark-circle" size={24} />;
  return (
    <View>
      {actions.locationStatus === 'unavailable' && (
        <FixFailureNotice onSelect={actions.selectPlace} />
      )}
      <ListRow
        title="Use current location"
        subtitle={isLocating ? 'Finding you…' : lastFixLabel}
        leading={<IconBadge icon="navigate" />}
        trailing={
          isLocating ? <ActivityIndicator aria-hidden color={colors.primary} /> : selectionMark
        }
        accessibilityState={{ selected: isLastFix }}
        aria-busy={isLocating}
        disabled={isLocating}
        onPress={actions.requestLocation}
      />
      <Divider />
      <ListRow
        title="Enter coordinates"
        subtitle={isManual ? formatCoordinates(selectedPlace) : 'Type or paste from your GPS'}
        leading={<IconBadge icon="keypad" />}
        trailing={
          isManual ? (
            <Icon name="checkmark-circle" size={24} />
          ) : (
            <Icon name="chevron-forward" color="text" />
          )
        }
        accessibilityState={{ selected: isManual }}
        onPress={actions.openCoordinateEntry}
      />
    </View>
  );
}

import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import type { LocationRefusal } from '@/domain/location/location-failure';
import type { Place } from '@/domain/location/place';
import { useCurrentLocation } from '@/hooks/use-current-location';
import { useOpenAppSettings } from '@/hooks/use-open-app-settings';
import { spacing } from '@/styles/tokens';

import { FixFailureNotice } from './fix-failure-notice';

const MESSAGES: Record<LocationRefusal, string> = {
  denied: 'Moonwake works just as well with typed coordinates.',
  blocked: "Or allow location for Moonwake in your phone's settings.",
  servicesDisabled: "Or turn on Location in your phone's settings and try again.",
};

interface LocationRefusalNoticeProps {
  refusal: LocationRefusal;
  onLocated(place: Place): void;
}

/** Explains a refusal and retries the fix. Unmounting it discards a retry in progress. */
export function LocationRefusalNotice({
  refusal: initialRefusal,
  onLocated,
}: LocationRefusalNoticeProps): ReactElement {
  const openAppSettings = useOpenAppSettings();
  const [retryRefusal, setRetryRefusal] = useState<LocationRefusal>();
  const { status, requestLocation } = useCurrentLocation({ onLocated, onRefused: setRetryRefusal });
  const refusal = retryRefusal ?? initialRefusal;
  const settingsAction = { label: 'Open settings', onPress: openAppSettings };
  return (
    <View style={styles.container}>
      {status === 'unavailable' ? (
        <FixFailureNotice onSelect={onLocated} />
      ) : (
        <Notice
          icon="navigate-outline"
          title={`${retryRefusal ? 'Location still off' : 'Location off'} – enter coordinates`}
          message={MESSAGES[refusal]}
          action={refusal === 'blocked' ? settingsAction : undefined}
        />
      )}
      <Button
        label={status === 'locating' ? 'Finding you…' : 'Try location again'}
        icon="refresh"
        variant="outlined"
        isCompact
        isLoading={status === 'locating'}
        onPress={() => void requestLocation()}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing.sm } });

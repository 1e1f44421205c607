import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import type { LocationRefusal } from '@/domain/location/location-failure';
import { useServices } from '@/hooks/use-services';

const MESSAGES: Record<LocationRefusal, string> = {
  denied: 'Moonwake works just as well with typed coordinates.',
  blocked: "Or allow location for Moonwake in your phone's settings.",
  servicesDisabled: "Or turn on Location in your phone's settings and try again.",
};

export function LocationRefusalNotice({ refusal }: { refusal: LocationRefusal }): ReactElement {
  const { system } = useServices();
  const settingsAction = { label: 'Open settings', onPress: () => system.openAppSettings() };
  return (
    <Notice
      icon="navigate-outline"
      title="Location off – enter coordinates"
      message={MESSAGES[refusal]}
      action={refusal === 'blocked' ? settingsAction : undefined}
    />
  );
}

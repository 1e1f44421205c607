import type { ReactElement } from 'react';

import { useServices } from '@/hooks/use-services';
import { useShowToast } from '@/hooks/use-toast';

import { SettingsRow } from './settings-row';

export function ManageSubscriptionRow(): ReactElement {
  const { billing } = useServices();
  const showToast = useShowToast();

  function openStorePage(): void {
    billing.openManage().catch(() => showToast("Couldn't open the store.", 'error'));
  }

  return (
    <SettingsRow
      icon="card-outline"
      title="Manage subscription"
      trailingIcon="open-outline"
      onPress={openStorePage}
    />
  );
}

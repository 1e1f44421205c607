import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { DisplaySettingsCard } from '@/components/settings/display-settings-card';
import { ManageSubscriptionRow } from '@/components/settings/manage-subscription-row';
import { ProStatusCard } from '@/components/settings/pro-status-card';
import { RestoreRow } from '@/components/settings/restore-row';
import { SettingsRow } from '@/components/settings/settings-row';
import { RowGroup } from '@/components/ui/row-group';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { StorageNotice } from '@/components/ui/storage-notice';
import { useProStatus } from '@/hooks/use-pro-gate';

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const proStatus = useProStatus();
  return (
    <Screen title="Settings">
      <ScrollContent>
        <StorageNotice />
        <ProStatusCard />
        <DisplaySettingsCard />
        <RowGroup>
          <SettingsRow
            icon="notifications-outline"
            title="Reminders"
            onPress={() => navigation.navigate('Reminders')}
          />
          {/* A change of status discards the row's message about the previous one. */}
          <RestoreRow key={proStatus} />
          <ManageSubscriptionRow />
          <SettingsRow
            icon="information-circle-outline"
            title="About and how it works"
            onPress={() => navigation.navigate('About')}
          />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}

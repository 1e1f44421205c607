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

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen title="Settings">
      <ScrollContent>
        <ProStatusCard />
        <DisplaySettingsCard />
        <RowGroup>
          <RestoreRow />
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

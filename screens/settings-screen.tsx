import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { DisplaySettingsCard } from '@/components/settings/display-settings-card';
import { SettingsRow } from '@/components/settings/settings-row';
import { RowGroup } from '@/components/ui/row-group';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen title="Settings">
      <ScrollContent>
        <DisplaySettingsCard />
        <RowGroup>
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

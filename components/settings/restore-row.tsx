import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FAILURE_TEXT } from '@/components/paywall/billing-text';
import { Notice } from '@/components/ui/notice';
import { usePurchase } from '@/hooks/use-purchase';
import { useShowToast } from '@/hooks/use-toast';
import { spacing } from '@/styles/tokens';

import { SettingsRow } from './settings-row';

export function RestoreRow(): ReactElement {
  const showToast = useShowToast();
  const { pendingOperation, failure, restorePurchases } = usePurchase(() =>
    showToast('Moonwake Pro is restored'),
  );
  return (
    <View style={failure && styles.withNotice}>
      <SettingsRow
        icon="refresh-outline"
        title="Restore purchases"
        isBusy={pendingOperation !== null}
        onPress={restorePurchases}
      />
      {failure && <Notice {...FAILURE_TEXT[failure]} />}
    </View>
  );
}

const styles = StyleSheet.create({ withNotice: { paddingBottom: spacing.md } });

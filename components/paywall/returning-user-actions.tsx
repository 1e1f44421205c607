import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useIsPro } from '@/hooks/use-pro-gate';
import { usePurchase } from '@/hooks/use-purchase';
import { useShowToast } from '@/hooks/use-toast';
import { spacing } from '@/styles/tokens';

import { FAILURE_TEXT } from './billing-text';

/** Lets someone on a new phone restore Pro and import spots before choosing a place. */
export function ReturningUserActions(): ReactElement {
  const navigation = useNavigation();
  const showToast = useShowToast();
  const isPro = useIsPro();
  const { pendingOperation, failure, restorePurchases } = usePurchase(() =>
    showToast('Moonwake Pro is restored'),
  );
  return (
    <>
      {failure && !isPro && <Notice {...FAILURE_TEXT[failure]} />}
      <View style={styles.row}>
        {!isPro && (
          <Button
            label="Restore Pro"
            variant="text"
            isCompact
            isLoading={pendingOperation !== null}
            onPress={restorePurchases}
          />
        )}
        <Button
          label="Import spots"
          variant="text"
          isCompact
          onPress={() => navigation.navigate('SpotImport')}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', marginTop: -spacing.xs },
});

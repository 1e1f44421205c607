import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MOON_TOP_RATIO } from '@/components/artwork/lake-geometry';
import { LakeIllustration } from '@/components/artwork/lake-illustration';
import { BenefitList } from '@/components/paywall/benefit-list';
import { PurchasePanel } from '@/components/paywall/purchase-panel';
import { SubscriptionTerms } from '@/components/paywall/subscription-terms';
import { AccentStripe } from '@/components/ui/accent-stripe';
import { IconButton } from '@/components/ui/icon-button';
import { StorageNotice } from '@/components/ui/storage-notice';
import { Text } from '@/components/ui/text';
import { FREE_SPOT_LIMIT } from '@/domain/entitlement/gates';
import { useEntitlementRefresh } from '@/hooks/use-entitlement-refresh';
import { usePaywallCompletion } from '@/hooks/use-paywall-completion';
import { spacing } from '@/styles/tokens';
import type { RootScreenProps } from '@/types/navigation';

const MIN_ILLUSTRATION_HEIGHT = 64;

export function PaywallScreen({ navigation, route }: RootScreenProps<'Paywall'>): ReactElement {
  const insets = useSafeAreaInsets();
  // A short frame crops the lake, since a smaller scene would put the moon under the status bar.
  const minSceneHeight = insets.top / MOON_TOP_RATIO;
  // A subscriber whose renewal is not cached yet passes through with no purchase.
  useEntitlementRefresh();
  usePaywallCompletion();
  return (
    <View style={styles.screen}>
      <View style={[styles.illustration, { flexBasis: insets.top + MIN_ILLUSTRATION_HEIGHT }]}>
        <LakeIllustration style={[StyleSheet.absoluteFill, { minHeight: minSceneHeight }]} />
        <View style={[styles.closeButton, { top: Math.max(insets.top, spacing.sm) }]}>
          <IconButton icon="close" label="Close" variant="tonal" onPress={navigation.goBack} />
        </View>
      </View>
      <AccentStripe />
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.scroll}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }]}
      >
        <View>
          <Text role="heading" variant="headline" color="primary">
            Moonwake Pro
          </Text>
          <Text variant="bodySmall" color="textMuted">
            {route.params.blockedAction === 'addSpots'
              ? `The free plan saves ${FREE_SPOT_LIMIT} spots. Pro keeps them all.`
              : 'Plan the whole season, not just tomorrow.'}
          </Text>
        </View>
        <StorageNotice />
        <BenefitList />
        <PurchasePanel />
        <SubscriptionTerms />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  illustration: { flexGrow: 1, overflow: 'hidden' },
  closeButton: { position: 'absolute', right: spacing.lg },
  scroll: { flexGrow: 0 },
  content: { gap: spacing.md, padding: spacing.xl },
});

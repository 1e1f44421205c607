import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBannerAd } from '@/hooks/use-banner-ad';
import { useBottomInset } from '@/hooks/use-bottom-inset';
import { useServices } from '@/hooks/use-services';
import { spacing } from '@/styles/tokens';

/** Pins a loaded banner between `children` and the tab bar. Without one it adds no view. */
export function BannerAdLayout({ children }: { children: ReactNode }): ReactElement {
  const { Banner } = useServices().ads;
  const hasBanner = useBannerAd();
  const bottomInset = useBottomInset();
  return (
    <>
      {/* Content that ends above the banner needs no padding for the tab bar. */}
      <BottomTabBarHeightContext value={hasBanner ? 0 : bottomInset}>
        {children}
      </BottomTabBarHeightContext>
      {hasBanner && (
        <View testID="banner-ad-slot" style={[styles.slot, { marginBottom: bottomInset }]}>
          <Banner />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // No horizontal padding: a standard banner is as wide as the narrowest phone.
  slot: { alignItems: 'center', paddingTop: spacing.xs, paddingBottom: spacing.sm },
});

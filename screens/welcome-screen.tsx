import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { LakeIllustration } from '@/components/artwork/lake-illustration';
import { ReturningUserActions } from '@/components/paywall/returning-user-actions';
import { FixFailureNotice } from '@/components/places/fix-failure-notice';
import { AccentStripe } from '@/components/ui/accent-stripe';
import { Button } from '@/components/ui/button';
import { StorageNotice } from '@/components/ui/storage-notice';
import { Text } from '@/components/ui/text';
import { useBottomInset } from '@/hooks/use-bottom-inset';
import { usePlaceActions } from '@/hooks/use-place-actions';
import { spacing } from '@/styles/tokens';

export function WelcomeScreen(): ReactElement {
  const paddingBottom = useBottomInset();
  const { locationStatus, requestLocation, selectPlace, openCoordinateEntry } = usePlaceActions();
  const isLocating = locationStatus === 'locating';
  return (
    <View style={styles.screen}>
      <View style={styles.illustration}>
        <LakeIllustration style={StyleSheet.absoluteFill} />
      </View>
      <AccentStripe />
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.scroll}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        <Text role="heading" variant="display" color="primary">
          Moonwake
        </Text>
        <Text variant="bodyLarge" style={styles.introduction}>
          The traditional best times to hunt and fish, from the sun and moon. No signal or account
          needed.
        </Text>
        <StorageNotice />
        {locationStatus === 'unavailable' && <FixFailureNotice onSelect={selectPlace} />}
        <Button
          label={isLocating ? 'Finding you…' : 'Use current location'}
          icon="navigate"
          isLoading={isLocating}
          onPress={requestLocation}
        />
        <Button
          label="Enter coordinates"
          icon="keypad"
          variant="outlined"
          onPress={openCoordinateEntry}
        />
        <Text variant="footnote" color="textMuted" align="center">
          Your location stays on this phone.
        </Text>
        <ReturningUserActions />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  illustration: { flexGrow: 1, flexBasis: 140 },
  scroll: { flexGrow: 0 },
  content: { gap: spacing.md, padding: spacing.xxl },
  introduction: { marginBottom: spacing.md },
});

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Moon } from '@/components/artwork/moon';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useIsPro, useProStatus } from '@/hooks/use-pro-gate';
import { useStores } from '@/hooks/use-stores';
import { useRegionalSettings } from '@/hooks/use-system';
import { createThemedStyles } from '@/hooks/use-theme';
import { radii, spacing } from '@/styles/tokens';

import { formatProStatus } from './pro-status-text';

const FULL_MOON_ANGLE = 180;
const CRESCENT_ANGLE = 60;

/** Shows the subscription status, and opens the Paywall for a user without Pro. */
export function ProStatusCard(): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const isPro = useIsPro();
  const expiresAt = useStore(useStores().entitlement, (state) => state.value.expiresAt);
  const { timeZone } = useRegionalSettings();
  const { title, detail } = formatProStatus(useProStatus(), expiresAt, timeZone);

  const content = (
    <>
      <Moon phaseAngle={isPro ? FULL_MOON_ANGLE : CRESCENT_ANGLE} size={44} hasGlow />
      <View style={styles.text}>
        <Text variant="title" color="onHeader" maxFontSizeMultiplier={1.5}>
          {title}
        </Text>
        <Text variant="bodySmall" color="onHeaderMuted">
          {detail}
        </Text>
      </View>
    </>
  );

  if (isPro) {
    return (
      <View accessible style={styles.card}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      label={`${title}. ${detail}`}
      onPress={() => navigation.navigate('Paywall', {})}
      style={styles.card}
    >
      {content}
      <Icon name="chevron-forward" color="onHeader" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
    borderRadius: radii.sheet,
    backgroundColor: colors.heroSurface,
  },
  text: { flex: 1 },
}));

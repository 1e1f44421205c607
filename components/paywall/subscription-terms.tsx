import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { FREE_SPOT_LIMIT } from '@/domain/entitlement/gates';
import { MIN_TOUCH_TARGET, spacing } from '@/styles/tokens';

const LINKED_SCREENS = ['Terms', 'Privacy'] as const;

/** The disclosures that the app stores require beside a subscription's price. */
export function SubscriptionTerms(): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={styles.container}>
      <Text variant="caption" color="textMuted" align="center">
        {`Renews automatically until you cancel in your store account. Today, tomorrow and ${FREE_SPOT_LIMIT} spots stay free. Bought lifetime Pro? Tap Restore.`}
      </Text>
      <View style={styles.links}>
        {LINKED_SCREENS.map((name) => (
          <Touchable
            key={name}
            label={name}
            onPress={() => navigation.navigate(name)}
            style={styles.link}
          >
            <Text variant="footnote" color="textMuted" style={styles.linkText}>
              {name}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: -spacing.md },
  links: { flexDirection: 'row', justifyContent: 'center' },
  link: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: spacing.md },
  linkText: { textDecorationLine: 'underline' },
});

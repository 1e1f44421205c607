import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { spacing } from '@/styles/tokens';

const BENEFITS: { icon: IconName; text: string }[] = [
  { icon: 'calendar', text: 'Any date, and every day rated' },
  { icon: 'trophy', text: "Your season's best days, ranked" },
  { icon: 'location', text: 'Unlimited saved spots' },
  { icon: 'eye-off', text: 'No ads' },
];

export function BenefitList(): ReactElement {
  return (
    <View style={styles.list}>
      {BENEFITS.map(({ icon, text }) => (
        <View key={text} style={styles.row}>
          <Icon name={icon} />
          <Text style={styles.text}>{text}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});

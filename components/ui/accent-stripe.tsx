import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/hooks/use-theme';

/** The coral line under headers and illustrations. */
export function AccentStripe(): ReactElement {
  const styles = useStyles();
  return <View style={styles.stripe} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  stripe: { height: 4, backgroundColor: colors.majorPeriod },
}));

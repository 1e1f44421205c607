import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { createThemedStyles } from '@/hooks/use-theme';
import { radii } from '@/styles/tokens';

/** A dashed outline of the standard 320 × 50 dp banner, inset on the narrowest phones. */
export function TestBanner(): ReactElement {
  const styles = useStyles();
  return (
    <View testID="banner-ad" style={styles.banner}>
      <Text variant="footnote" color="textMuted" allowFontScaling={false}>
        Banner ad · free tier, online only
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    width: 320,
    maxWidth: '90%',
    height: 50,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.textMuted,
    borderRadius: radii.input,
  },
}));

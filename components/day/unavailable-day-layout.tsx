import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AccentStripe } from '@/components/ui/accent-stripe';
import { ScrollContent } from '@/components/ui/scroll-content';
import { createThemedStyles } from '@/hooks/use-theme';
import { spacing } from '@/styles/tokens';

interface UnavailableDayLayoutProps {
  dateControls: ReactNode;
  children: ReactNode;
}

/** Replaces `DayForecastView` on a date with no forecast, with `dateControls` in the same position. */
export function UnavailableDayLayout({
  dateControls,
  children,
}: UnavailableDayLayoutProps): ReactElement {
  const styles = useStyles();
  return (
    <>
      <View style={styles.controls}>{dateControls}</View>
      <AccentStripe />
      <ScrollContent>{children}</ScrollContent>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  controls: {
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
    backgroundColor: colors.header,
  },
}));

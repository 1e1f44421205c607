import type { ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';

import { Card } from '@/components/ui/card';
import { useIsNarrowWindow } from '@/hooks/use-is-narrow-window';

interface GridCardProps extends ViewProps {
  /** The parent's horizontal padding. */
  parentPadding: number;
}

/** A card that goes edge to edge in a narrow window, where its day columns need the width. */
export function GridCard({ parentPadding, style, ...viewProps }: GridCardProps): ReactElement {
  const isNarrow = useIsNarrowWindow();
  const narrowStyle = [styles.edgeToEdge, { marginHorizontal: -parentPadding }];
  return <Card {...viewProps} style={[style, isNarrow && narrowStyle]} />;
}

const styles = StyleSheet.create({
  edgeToEdge: { borderRadius: 0, borderLeftWidth: 0, borderRightWidth: 0 },
});

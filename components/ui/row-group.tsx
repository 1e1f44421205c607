import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/styles/tokens';

import { Card } from './card';
import { Divider } from './divider';

/** A card of rows with a divider between neighbors. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card style={styles.card}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs, paddingHorizontal: spacing.lg },
});

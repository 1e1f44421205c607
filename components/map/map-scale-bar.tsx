import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { Text } from '@/components/ui/text';
import type { Camera } from '@/domain/map/camera';
import { getScaleBar, type DistanceUnit } from '@/domain/map/scale-bar';
import { createThemedStyles } from '@/hooks/use-theme';
import { spacing } from '@/styles/tokens';

interface MapScaleBarProps extends Pick<ViewProps, 'onLayout'> {
  camera: Camera;
}

const UNITS: DistanceUnit[] = ['mi', 'km'];
const MAX_BAR_WIDTH = 72;

/** Sits in the top left corner of its parent. */
export function MapScaleBar({ camera, onLayout }: MapScaleBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View onLayout={onLayout} style={styles.scale}>
      {UNITS.map((unit) => {
        const { distance, width } = getScaleBar(camera, unit, MAX_BAR_WIDTH);
        return (
          <View key={unit} style={styles.row}>
            <View style={[styles.bar, { width }]} />
            <Text variant="caption" isTabular maxFontSizeMultiplier={1.3}>
              {`${distance} ${unit}`}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scale: {
    position: 'absolute',
    top: spacing.md,
    left: spacing.md,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: spacing.sm,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  bar: { height: 5, borderWidth: 1.5, borderTopWidth: 0, borderColor: colors.textMuted },
}));

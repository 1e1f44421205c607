import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import type { Rectangle } from '@/domain/map/label-layout';
import type { Point } from '@/domain/map/projection';
import { useMapColors } from '@/hooks/use-map-colors';

const WIDTH = 28;
const HEIGHT = 38;
const OUTLINE = 'M14 37C10 30 1.5 22.5 1.5 13.5a12.5 12.5 0 0 1 25 0C26.5 22.5 18 30 14 37z';

export function getPinBounds(tip: Point): Rectangle {
  return { x: tip.x - WIDTH / 2, y: tip.y - HEIGHT, width: WIDTH, height: HEIGHT };
}

/** `tip` is relative to the parent's top left corner. */
export function MapPin({ tip }: { tip: Point }): ReactElement {
  const colors = useMapColors();
  const { x, y } = getPinBounds(tip);
  return (
    <View testID="map-pin" style={[styles.pin, { left: x, top: y }]}>
      <Svg width={WIDTH} height={HEIGHT}>
        <Path d={OUTLINE} fill={colors.pin} stroke={colors.pinOutline} strokeWidth={1.5} />
        <Circle cx={14} cy={13.5} r={4.5} fill={colors.pinOutline} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ pin: { position: 'absolute', pointerEvents: 'none' } });

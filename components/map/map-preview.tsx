import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { Coordinates } from '@/domain/location/place';
import { createCamera, getScreenPoint, type Size } from '@/domain/map/camera';
import type { Rectangle } from '@/domain/map/label-layout';
import { projectCoordinates } from '@/domain/map/projection';
import { useMapFrame } from '@/hooks/use-map-frame';
import { useMapObstacles } from '@/hooks/use-map-obstacles';
import { useMapViewport } from '@/hooks/use-map-viewport';
import { createThemedStyles } from '@/hooks/use-theme';
import { MIN_TOUCH_TARGET, radii, shadows, spacing } from '@/styles/tokens';

import { MapAttribution } from './map-attribution';
import { MapCanvas } from './map-canvas';
import { MapPin } from './map-pin';

interface MapPreviewProps {
  pin: Coordinates | null;
  /** Shown without a pin. Null shows the world. */
  defaultCenter: Coordinates | null;
  onPress(): void;
  onError(): void;
}

/** Outlasts the screen's opening transition and the pause between two keystrokes. */
const DRAW_DELAY_MS = 350;

/** Returns `pin` once it has been unchanged for `DRAW_DELAY_MS`, and undefined before the first. */
function useDebouncedPin(pin: Coordinates | null): Coordinates | null | undefined {
  const [debouncedPin, setDebouncedPin] = useState<Coordinates | null>();
  const lat = pin?.lat;
  const lon = pin?.lon;
  useEffect(() => {
    const nextPin = lat === undefined || lon === undefined ? null : { lat, lon };
    const timer = setTimeout(() => setDebouncedPin(nextPin), DRAW_DELAY_MS);
    return () => clearTimeout(timer);
  }, [lat, lon]);
  return debouncedPin;
}

export function MapPreview({
  pin,
  defaultCenter,
  onPress,
  onError,
}: MapPreviewProps): ReactElement {
  const styles = useStyles();
  const [viewport, measureViewport] = useMapViewport();
  const [obstacles, measureObstacle] = useMapObstacles();
  const debouncedPin = useDebouncedPin(pin);
  const hint = pin ? 'Tap to move the pin' : 'Tap to drop a pin';

  return (
    <Touchable label={`Map. ${hint}`} onPress={onPress} style={styles.preview}>
      <View testID="preview-viewport" onLayout={measureViewport} style={styles.viewport}>
        {viewport && debouncedPin !== undefined && (
          <StaticMap
            viewport={viewport}
            center={debouncedPin ?? defaultCenter}
            pin={debouncedPin}
            obstacles={obstacles}
            onError={onError}
          />
        )}
        <View onLayout={(event) => measureObstacle('hint', event)} style={styles.hint}>
          <Text variant="captionStrong" maxFontSizeMultiplier={1.3}>
            {hint}
          </Text>
        </View>
        <View onLayout={(event) => measureObstacle('expand', event)} style={styles.expandBadge}>
          <Icon name="expand" />
        </View>
        <MapAttribution onLayout={(event) => measureObstacle('attribution', event)} />
      </View>
    </Touchable>
  );
}

interface StaticMapProps {
  viewport: Size;
  center: Coordinates | null;
  pin: Coordinates | null;
  obstacles: Rectangle[];
  onError(): void;
}

function StaticMap(props: StaticMapProps): ReactElement | null {
  const { viewport, center, pin, obstacles, onError } = props;
  const camera = createCamera(center, viewport);
  const frame = useMapFrame({ camera, viewport, canvasScale: 1, onError });
  if (!frame) return null;

  const pinPoint = pin && projectCoordinates(pin);
  return (
    <>
      <MapCanvas frame={frame} obstacles={obstacles} pinPoint={pinPoint} />
      {pinPoint && <MapPin tip={getScreenPoint(pinPoint, frame.camera, frame.viewport)} />}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  preview: {
    aspectRatio: 1.6,
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surfaceVariant,
  },
  viewport: { flex: 1 },
  hint: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  expandBadge: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
}));

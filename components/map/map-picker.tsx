import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { ModalLayer, type ModalPanelProps } from '@/components/ui/modal-layer';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { formatCoordinates } from '@/domain/coordinates/format-coordinates';
import type { Coordinates } from '@/domain/location/place';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useMapViewport } from '@/hooks/use-map-viewport';
import { useServices } from '@/hooks/use-services';
import { createThemedStyles } from '@/hooks/use-theme';
import { spacing } from '@/styles/tokens';

import { InteractiveMap } from './interactive-map';

interface MapPickerProps {
  isOpen: boolean;
  /** Null starts at the world. */
  initialCenter: Coordinates | null;
  initialPin: Coordinates | null;
  /** Called before `onClose`, and only when the user confirms a newly dropped pin. */
  onSelect(coordinates: Coordinates): void;
  onClose(): void;
  onError(): void;
}

const TITLE = 'Drop a pin';

export function MapPicker(props: MapPickerProps): ReactElement {
  return (
    <ModalLayer
      isOpen={props.isOpen}
      label={TITLE}
      onClose={props.onClose}
      renderContent={(progress, titleRef) => (
        <PickerContent {...props} progress={progress} titleRef={titleRef} />
      )}
    />
  );
}

function PickerContent(props: MapPickerProps & ModalPanelProps): ReactElement {
  const { initialCenter, initialPin, progress, titleRef, onSelect, onClose, onError } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { system } = useServices();
  const [viewport, measureViewport] = useMapViewport();
  const [droppedPin, setDroppedPin] = useState<Coordinates | null>(null);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const pin = droppedPin ?? initialPin;
  const pinText = pin ? formatCoordinates(pin) : 'No pin yet';
  useAnnouncement(pinText);

  function dropPin(coordinates: Coordinates): void {
    system.playSelectionHaptic();
    setDroppedPin(coordinates);
  }

  function confirmPin(): void {
    if (droppedPin) onSelect(droppedPin);
    onClose();
  }

  return (
    <Animated.View style={[styles.picker, fadeStyle]}>
      <Screen
        title={TITLE}
        titleRef={titleRef}
        headerControls={
          <IconButton icon="close" label="Cancel" variant="header" onPress={onClose} />
        }
      >
        <View testID="picker-viewport" onLayout={measureViewport} style={styles.viewport}>
          {viewport && (
            <InteractiveMap
              viewport={viewport}
              initialCenter={initialCenter}
              pin={pin}
              onDropPin={dropPin}
              onError={onError}
            />
          )}
        </View>
        <View style={[styles.panel, { paddingBottom: insets.bottom + spacing.sm }]}>
          <View>
            <Text variant="heading" align="center" isTabular maxFontSizeMultiplier={1.5}>
              {pinText}
            </Text>
            <Text variant="footnote" color="textMuted" align="center" maxFontSizeMultiplier={1.5}>
              {pin ? 'Tap the map to move the pin' : 'Tap the map to drop a pin'}
            </Text>
          </View>
          <Button label="Use this pin" isDisabled={!pin} onPress={confirmPin} />
        </View>
      </Screen>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  picker: { flex: 1 },
  viewport: { flex: 1, overflow: 'hidden', backgroundColor: colors.surfaceVariant },
  panel: {
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.surface,
  },
}));

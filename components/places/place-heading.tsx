import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { ResolvedPlace } from '@/domain/location/resolve-place';
import { MAX_HEADER_FONT_SCALE, MIN_TOUCH_TARGET, spacing } from '@/styles/tokens';

import { formatPlaceName, getPlaceIcon } from './place-text';

/** Names a place in a header where it cannot be changed. */
export function PlaceHeading({ place }: { place: ResolvedPlace }): ReactElement {
  return (
    <View style={styles.heading}>
      <Icon name={getPlaceIcon(place)} color="ratingStarOnHeader" />
      <Text
        role="heading"
        variant="heading"
        color="onHeader"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        style={styles.name}
      >
        {formatPlaceName(place)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flex: 1,
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  name: { flex: 1 },
});

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { ResolvedPlace } from '@/domain/location/resolve-place';
import { createThemedStyles } from '@/hooks/use-theme';
import { MIN_TOUCH_TARGET, radii, spacing } from '@/styles/tokens';

import { FixAge } from './fix-age';
import { formatPlaceName, getPlaceIcon } from './place-text';

interface PlaceChipProps {
  place: ResolvedPlace;
  onPress(): void;
}

/** The header control that names a place. */
export function PlaceChip({ place, onPress }: PlaceChipProps): ReactElement {
  const styles = useStyles();
  const name = formatPlaceName(place);
  return (
    <Touchable label={`Change place, ${name}`} onPress={onPress} style={styles.chip}>
      <Icon name={getPlaceIcon(place)} color="ratingStarOnHeader" />
      <View style={styles.text}>
        <Text variant="bodyStrong" color="onHeader" numberOfLines={1} maxFontSizeMultiplier={1.5}>
          {name}
        </Text>
        {place.type === 'current' && <FixAge place={place} />}
      </View>
      <Icon name="chevron-down" size={16} color="onHeader" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    flexShrink: 1,
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.full,
    backgroundColor: colors.headerControl,
  },
  text: { flexShrink: 1 },
}));

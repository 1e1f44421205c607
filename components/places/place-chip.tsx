import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { ResolvedPlace } from '@/domain/location/resolve-place';
import { useIsLastFix } from '@/hooks/use-is-last-fix';
import { useIsNarrowWindow } from '@/hooks/use-is-narrow-window';
import { useLastFixLabel } from '@/hooks/use-last-fix-label';
import { createThemedStyles } from '@/hooks/use-theme';
import { MAX_HEADER_FONT_SCALE, MIN_TOUCH_TARGET, radii, spacing } from '@/styles/tokens';

import { formatPlaceName, getPlaceIcon } from './place-text';

interface PlaceChipProps {
  place: ResolvedPlace;
  onPress(): void;
}

/** The header control that names a place. */
export function PlaceChip({ place, onPress }: PlaceChipProps): ReactElement {
  const styles = useStyles();
  const isNarrow = useIsNarrowWindow();
  const lastFixLabel = useLastFixLabel() ?? undefined;
  const fixLabel = useIsLastFix(place) ? lastFixLabel : 'From an earlier fix';
  const fixAge = place.type === 'current' ? fixLabel : undefined;
  const name = formatPlaceName(place);
  return (
    <Touchable
      label={`Change place, ${name}`}
      accessibilityHint={fixAge}
      onPress={onPress}
      style={[styles.chip, isNarrow && styles.narrowChip]}
    >
      <Icon name={getPlaceIcon(place)} color="ratingStarOnHeader" />
      <View style={styles.text}>
        <Text
          variant={isNarrow ? 'labelStrong' : 'bodyStrong'}
          color="onHeader"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        >
          {name}
        </Text>
        {fixAge && (
          <Text
            variant="caption"
            color="onHeaderMuted"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            {fixAge}
          </Text>
        )}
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
  narrowChip: { gap: spacing.xs, paddingHorizontal: spacing.sm + 2 },
  text: { flexShrink: 1 },
}));

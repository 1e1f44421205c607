import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';

import { useTheme } from '@/hooks/use-theme';
import type { ColorName } from '@/styles/themes';

/** The glyphs that Ionicons lacks. */
const MATERIAL_GLYPHS = {
  hunting: 'bow-arrow',
  fishing: 'fish',
  sunrise: 'weather-sunset-up',
  sunset: 'weather-sunset-down',
  moonrise: 'weather-moonset-up',
  moonset: 'weather-moonset-down',
} as const;

type MaterialIconName = keyof typeof MATERIAL_GLYPHS;
export type IconName = MaterialIconName | keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

function isMaterialIcon(name: IconName): name is MaterialIconName {
  return name in MATERIAL_GLYPHS;
}

/** A decorative glyph; the control or text beside it carries the accessibility label. */
export function Icon({ name, size = 20, color = 'primary' }: IconProps): ReactElement {
  const { colors } = useTheme();
  const glyphProps = { size, color: colors[color], 'aria-hidden': true };
  return isMaterialIcon(name) ? (
    <MaterialCommunityIcons name={MATERIAL_GLYPHS[name]} {...glyphProps} />
  ) : (
    <Ionicons name={name} {...glyphProps} />
  );
}

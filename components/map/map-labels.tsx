import type { ReactElement } from 'react';
import { Circle, G, Text, type TextProps } from 'react-native-svg';

import { LABEL_FONT_SIZES, type PlacedLabel } from '@/domain/map/label-layout';
import type { LabelKind } from '@/domain/map/tile';
import { useMapColors } from '@/hooks/use-map-colors';
import type { MapColors } from '@/styles/map-colors';

interface LabelStyle extends Pick<TextProps, 'fontWeight' | 'fontStyle'> {
  color: keyof MapColors;
}

const LABEL_STYLES: Record<LabelKind, LabelStyle> = {
  country: { color: 'areaLabel', fontWeight: '700' },
  state: { color: 'areaLabel', fontWeight: '600' },
  city: { color: 'townLabel', fontWeight: '600' },
  lake: { color: 'waterLabel', fontWeight: '500', fontStyle: 'italic' },
  town: { color: 'townLabel', fontWeight: '500' },
  county: { color: 'areaLabel', fontWeight: '500' },
};

const HALO_WIDTH = 2.5;
const DOT_RADIUS = 2.5;
/** The baseline's distance from the top of the text bounds, as a fraction of their height. */
const BASELINE_RATIO = 0.8;

export function MapLabels({ labels }: { labels: PlacedLabel[] }): ReactElement {
  return (
    <G>
      {labels.map((label) => (
        <MapLabel key={label.key} label={label} />
      ))}
    </G>
  );
}

/** `textBounds` is wider than the text, so a name beside its dot is aligned toward the dot. */
function getHorizontalAlignment({ textBounds, dot }: PlacedLabel): TextProps {
  const right = textBounds.x + textBounds.width;
  if (dot && dot.x < textBounds.x) return { x: textBounds.x + DOT_RADIUS, textAnchor: 'start' };
  if (dot && dot.x > right) return { x: right - DOT_RADIUS, textAnchor: 'end' };
  return { x: textBounds.x + textBounds.width / 2, textAnchor: 'middle' };
}

/** Draws the text twice, since react-native-svg has no `paint-order` to put the halo behind. */
function MapLabel({ label }: { label: PlacedLabel }): ReactElement {
  const colors = useMapColors();
  const { kind, text, textBounds, dot } = label;
  const { color, ...font } = LABEL_STYLES[kind];
  const textProps: TextProps = {
    ...font,
    ...getHorizontalAlignment(label),
    y: textBounds.y + textBounds.height * BASELINE_RATIO,
    fontFamily: 'System',
    fontSize: LABEL_FONT_SIZES[kind],
  };
  return (
    <>
      <Text
        {...textProps}
        fill="none"
        stroke={kind === 'lake' ? colors.water : colors.land}
        strokeWidth={HALO_WIDTH}
        strokeLinejoin="round"
      >
        {text}
      </Text>
      <Text {...textProps} fill={colors[color]}>
        {text}
      </Text>
      {dot && (
        <Circle cx={dot.x} cy={dot.y} r={DOT_RADIUS} fill={colors[color]} stroke={colors.land} />
      )}
    </>
  );
}

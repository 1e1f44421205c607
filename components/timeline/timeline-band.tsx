import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { PeriodKind } from '@/domain/forecast/types';
import { createThemedStyles } from '@/hooks/use-theme';

import { formatPercentage, type Span } from './day-position';

export type BandEmphasis = 'normal' | 'highlighted' | 'dimmed';

interface TimelineBandProps {
  kind: PeriodKind;
  span: Span;
  emphasis: BandEmphasis;
}

export function TimelineBand({ kind, span, emphasis }: TimelineBandProps): ReactElement {
  const styles = useStyles();
  const isClippedAtEnd = span.end === 1;
  // Anchoring to the clipped edge lets `minWidth` grow a band of a few minutes into view.
  const anchor = isClippedAtEnd ? { right: 0 } : { left: formatPercentage(span.start) };
  return (
    <View
      style={[
        styles.band,
        styles[kind],
        emphasis !== 'normal' && styles[emphasis],
        span.start === 0 && styles.clippedAtStart,
        isClippedAtEnd && styles.clippedAtEnd,
        anchor,
        { width: formatPercentage(span.end - span.start) },
      ]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  band: {
    position: 'absolute',
    minWidth: 4,
    borderWidth: 1,
    borderRadius: 7,
    borderColor: colors.moonShadow,
  },
  major: { top: '8%', bottom: '8%', backgroundColor: colors.majorPeriod },
  minor: { top: '27%', bottom: '27%', backgroundColor: colors.minorPeriod },
  highlighted: { borderWidth: 2, borderColor: colors.primary },
  dimmed: { opacity: 0.5 },
  clippedAtStart: { borderLeftWidth: 0, borderTopLeftRadius: 0, borderBottomLeftRadius: 0 },
  clippedAtEnd: { borderRightWidth: 0, borderTopRightRadius: 0, borderBottomRightRadius: 0 },
}));

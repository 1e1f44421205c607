import { darkTheme, lightTheme, type ColorName, type Theme } from './themes';

type Rgb = number[];
/** A token, or a translucent token and the token below it. */
type Background = ColorName | [overlay: ColorName, base: ColorName];
type Usage = [foreground: ColorName, backgrounds: Background[]];

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;
const RATINGS = [0, 1, 2, 3, 4] as const;

const SURFACES: Background[] = ['background', 'surface', 'surfaceVariant'];
const PERIOD_CONTAINERS: Background[] = ['majorPeriodContainer', 'minorPeriodContainer'];
const CONTAINERS: Background[] = ['primaryContainer', 'errorContainer', ...PERIOD_CONTAINERS];
const HEADERS: Background[] = [
  'header',
  'heroSurface',
  ['headerControl', 'header'],
  ['headerControl', 'heroSurface'],
];

const TEXT_USAGES: Usage[] = [
  ['text', [...SURFACES, ...CONTAINERS]],
  ['textMuted', [...SURFACES, ...CONTAINERS, 'segmentedTrack']],
  ['primary', [...SURFACES, ...CONTAINERS]],
  ['error', [...SURFACES, 'errorContainer']],
  ['onPrimary', ['primary']],
  ['onError', ['error']],
  ['onHeader', HEADERS],
  ['onHeaderMuted', HEADERS],
  ['headerLink', ['header', 'heroSurface']],
  ['onHeaderSelection', ['headerSelection']],
  ['onToast', ['infoToast', 'errorToast']],
];

const GRAPHIC_USAGES: Usage[] = [
  ['outline', SURFACES],
  ['ratingStar', [...SURFACES, ...PERIOD_CONTAINERS]],
  ['ratingStarOnHeader', HEADERS],
  ['onHuntingBadge', ['huntingBadge']],
  ['primary', ['segmentedTrack']],
  ['headerSelection', HEADERS],
  // A timeline band has a fill and a border; one of them stands out from each part of the sky.
  ['majorPeriod', ['timelineNight', 'moonShadow']],
  ['minorPeriod', ['timelineNight', 'moonShadow']],
  ['moonIlluminated', ['moonShadow']],
];

/** Parses `#RRGGBB` or `#RRGGBBAA` into channels from 0 to 1. */
function parseColor(hex: string): Rgb {
  return (hex.match(/\w\w/g) ?? []).map((channel) => parseInt(channel, 16) / 255);
}

function resolveBackground({ colors }: Theme, background: Background): Rgb {
  if (typeof background === 'string') return parseColor(colors[background]);
  const [overlay, base] = background.map((name) => parseColor(colors[name]));
  const alpha = overlay[3];
  return base.map((channel, index) => overlay[index] * alpha + channel * (1 - alpha));
}

/** Relative luminance, as WCAG 2 defines it. */
function computeLuminance(color: Rgb) {
  const [red, green, blue] = color.map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(first: Rgb, second: Rgb) {
  const luminances = [first, second].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listPairs(usages: Usage[]) {
  return usages.flatMap(([foreground, backgrounds]) =>
    backgrounds.map((background) => [foreground, background] as const),
  );
}

test('the contrast formula gives the published ratio for #767676 on white', () => {
  expect(computeContrast(parseColor('#767676'), parseColor('#FFFFFF'))).toBeCloseTo(4.54, 2);
});

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('the %s theme', (_name, theme) => {
  function computePairContrast(foreground: ColorName, background: Background) {
    return computeContrast(
      parseColor(theme.colors[foreground]),
      resolveBackground(theme, background),
    );
  }

  test.each(listPairs(TEXT_USAGES))('%s text on %j reaches 4.5:1', (foreground, background) => {
    expect(computePairContrast(foreground, background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(listPairs(GRAPHIC_USAGES))(
    'a %s graphic on %j reaches 3:1',
    (foreground, background) => {
      expect(computePairContrast(foreground, background)).toBeGreaterThanOrEqual(
        MIN_GRAPHIC_CONTRAST,
      );
    },
  );

  test.each(RATINGS)('text in a cell with rating %i reaches 4.5:1', (rating) => {
    const contrast = computeContrast(
      parseColor(theme.onRatingBackground[rating]),
      parseColor(theme.ratingBackground[rating]),
    );

    expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});

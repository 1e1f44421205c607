import type { Rating } from '@/domain/forecast/types';

import { palette } from './palette';

const lightColors = {
  background: palette.cream,
  surface: palette.white,
  surfaceVariant: '#F7F6F2',
  header: palette.teal700,
  headerControl: '#FFFFFF1F',
  heroSurface: palette.teal700,
  headerSelection: palette.cream,
  onHeaderSelection: palette.teal700,
  onHeader: palette.white,
  onHeaderMuted: '#CFE3E3',
  headerLink: '#F7C4BF',
  primary: palette.teal700,
  onPrimary: palette.white,
  primaryContainer: '#E8F2F2',
  text: '#2D2D2D',
  textMuted: '#615D58',
  divider: palette.sand,
  outline: '#8A8578',
  error: '#B33F37',
  onError: palette.white,
  errorContainer: '#FCEBE9',
  majorPeriod: palette.coral,
  majorPeriodContainer: '#FCEBE9',
  minorPeriod: palette.mint,
  minorPeriodContainer: '#E3F4F1',
  ratingStar: '#B9770E',
  ratingStarOnHeader: palette.gold,
  timelineNight: '#0E343B',
  timelineTwilight: '#F3B98B',
  timelineDaylight: '#E6F3F1',
  moonIlluminated: palette.moonlight,
  moonShadow: palette.teal850,
  huntingBadge: '#FDF1D6',
  onHuntingBadge: '#7A4E06',
  segmentedTrack: palette.sand,
  infoToast: '#1E7268',
  errorToast: '#B33F37',
  onToast: palette.white,
  scrim: '#06171A80',
};

export type ColorName = keyof typeof lightColors;

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
  ratingBackground: Record<Rating, string>;
  onRatingBackground: Record<Rating, string>;
}

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  ratingBackground: {
    0: palette.white,
    1: '#F1F7F5',
    2: '#D3EAE5',
    3: palette.mint,
    4: palette.teal700,
  },
  onRatingBackground: {
    0: palette.teal700,
    1: palette.teal700,
    2: palette.teal700,
    3: palette.teal700,
    4: palette.white,
  },
};

export const darkTheme: Theme = {
  isDark: true,
  colors: {
    ...lightColors,
    background: palette.teal950,
    surface: palette.teal900,
    surfaceVariant: palette.teal800,
    header: '#0D363C',
    headerSelection: palette.mintLight,
    onHeaderSelection: palette.teal950,
    primary: palette.mintLight,
    onPrimary: palette.teal950,
    primaryContainer: palette.teal750,
    text: palette.ivory,
    textMuted: '#A7B8B6',
    divider: palette.teal650,
    outline: '#6F8A8B',
    error: '#F2A3A6',
    onError: palette.teal950,
    errorContainer: '#3A3235',
    majorPeriodContainer: '#3A3235',
    minorPeriodContainer: palette.teal750,
    ratingStar: palette.gold,
    timelineNight: '#061417',
    timelineTwilight: '#B57A56',
    timelineDaylight: '#3F747A',
    huntingBadge: '#3D3418',
    onHuntingBadge: palette.gold,
    segmentedTrack: palette.teal650,
    scrim: '#00000099',
  },
  ratingBackground: {
    0: palette.teal900,
    1: palette.teal800,
    2: '#1D4F4F',
    3: '#2A6B68',
    4: palette.mintLight,
  },
  onRatingBackground: {
    0: palette.ivory,
    1: palette.ivory,
    2: palette.ivory,
    3: palette.ivory,
    4: palette.teal950,
  },
};

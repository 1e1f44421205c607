import { palette } from './palette';

/** Colors that only the drawn parts use. */
export const artworkColors = {
  moonHighlight: '#FFFDF0',
  moonLimb: '#F6E8BC',
  moonMaria: '#C4B385',
  /** A mid tone, so that the disk has an edge on both light and dark backgrounds. */
  moonRim: '#447E7E',
  star: palette.moonlight,
  skyZenith: '#092A31',
  skyUpper: '#124C53',
  skyMiddle: '#27706E',
  skyLower: '#B58A83',
  skyHorizon: '#F7A58F',
  hills: '#5B7275',
  distantTrees: '#27545A',
  shoreTrees: '#0E363D',
  foregroundTrees: '#072126',
  waterHorizon: '#7C7F7C',
  waterMiddle: '#1B5A5F',
  waterForeground: '#0C373E',
  ripple: palette.mint,
  headerTrees: '#03161A',
  timelineCurveLight: '#6F9C9B',
  timelineCurveDark: '#9FC4C1',
  timelinePressed: '#7FA9A859',
} as const;

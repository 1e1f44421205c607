export const lightMapColors = {
  water: '#CFE6E8',
  shoreline: '#86B9C0',
  land: '#FBF8E9',
  road: '#E3C48F',
  border: '#8FA9AB',
  townLabel: '#2D2D2D',
  areaLabel: '#4A6163',
  waterLabel: '#17565F',
  pin: '#B33F37',
  pinOutline: '#FFFFFF',
};

export type MapColors = typeof lightMapColors;

export const darkMapColors: MapColors = {
  water: '#0A2630',
  shoreline: '#35707E',
  land: '#1C3A38',
  road: '#6E6444',
  border: '#5A7A7C',
  townLabel: '#F2EFE2',
  areaLabel: '#A7B8B6',
  waterLabel: '#9BD3DE',
  pin: '#F08A82',
  pinOutline: '#06171A',
};

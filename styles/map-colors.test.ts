import { darkMapColors, lightMapColors } from './map-colors';

const CHANNEL_WEIGHTS = [0.2126, 0.7152, 0.0722];

function getLuminance(color: string) {
  return CHANNEL_WEIGHTS.reduce((sum, weight, index) => {
    const value = parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return sum + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
  }, 0);
}

function getContrast(first: string, second: string) {
  const ratio = (getLuminance(first) + 0.05) / (getLuminance(second) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

describe.each([
  ['light', lightMapColors],
  ['dark', darkMapColors],
])('%s theme', (_name, colors) => {
  test.each(['townLabel', 'areaLabel', 'waterLabel'] as const)('%s has a 4.5:1 contrast', (key) => {
    expect(getContrast(colors[key], colors.land)).toBeGreaterThanOrEqual(4.5);
    expect(getContrast(colors[key], colors.water)).toBeGreaterThanOrEqual(4.5);
  });
});

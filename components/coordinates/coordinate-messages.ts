import type { Axis, Hemisphere } from '@/domain/coordinates/axis';
import type { CoordinateErrorCode } from '@/domain/coordinates/coordinate-result';

export const AXIS_LABELS: Record<Axis, string> = { latitude: 'Latitude', longitude: 'Longitude' };

export const HEMISPHERE_NAMES: Record<Hemisphere, string> = {
  N: 'north',
  S: 'south',
  E: 'east',
  W: 'west',
};

export function getCoordinateErrorMessage(errorCode: CoordinateErrorCode, axis: Axis): string {
  const isLatitude = axis === 'latitude';
  const letters = isLatitude ? 'N or S' : 'E or W';
  switch (errorCode) {
    case 'empty':
      return `Enter a ${axis}`;
    case 'tooLong':
      return 'Too long. Paste only the coordinates';
    case 'unexpectedText':
      return `Remove the extra text. Use numbers and ${letters}`;
    case 'invalidFormat':
    case 'notPair':
      return `Write it like ${isLatitude ? '46.24 or 46 14.400' : '93.65 or 93 39.000'}`;
    case 'ambiguous':
      return 'This can be read two ways. Put one value in each field';
    case 'ambiguousLetterS':
      return 'The S could mean seconds or south. Use " for seconds';
    case 'spacedDecimalPoint':
      return 'Remove the space next to the decimal point';
    case 'missingDecimalPoint':
      return 'Too many digits for minutes or seconds. Is a decimal point missing?';
    case 'unsupportedLink':
      return 'This link has no coordinates. Copy the numbers instead';
    case 'latitudeOutOfRange':
      return 'Latitude must be between −90 and 90';
    case 'longitudeOutOfRange':
      return 'Longitude must be between −180 and 180';
    case 'minutesOutOfRange':
      return 'Minutes must be under 60';
    case 'secondsOutOfRange':
      return 'Seconds must be under 60';
    case 'wrongAxis':
      return `That is a ${isLatitude ? 'longitude' : 'latitude'}. ${AXIS_LABELS[axis]} uses ${letters}`;
    case 'signConflict':
      return 'The sign and the letter disagree. Keep only one';
    case 'invalidPairAxes':
      return 'Put latitude (N or S) first, then longitude (E or W)';
  }
}

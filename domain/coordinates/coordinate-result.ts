import type { ParseResult } from '@/domain/parse-result';

export type CoordinateErrorCode =
  | 'empty'
  | 'tooLong'
  | 'unexpectedText'
  | 'invalidFormat'
  | 'ambiguous'
  | 'ambiguousLetterS'
  | 'spacedDecimalPoint'
  | 'missingDecimalPoint'
  | 'unsupportedLink'
  | 'latitudeOutOfRange'
  | 'longitudeOutOfRange'
  | 'minutesOutOfRange'
  | 'secondsOutOfRange'
  | 'wrongAxis'
  | 'signConflict'
  | 'invalidPairAxes'
  | 'notPair';

export type CoordinateResult<Value> = ParseResult<Value, CoordinateErrorCode>;

export function createFailure(errorCode: CoordinateErrorCode): CoordinateResult<never> {
  return { ok: false, errorCode };
}

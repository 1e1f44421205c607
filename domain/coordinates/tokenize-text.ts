import type { Axis, Hemisphere } from './axis';
import { createFailure, type CoordinateResult } from './coordinate-result';
import { normalizeText } from './normalize-text';

export interface NumberToken {
  type: 'number';
  value: number;
  /** Includes leading zeros. */
  integerDigitCount: number;
  hasFraction: boolean;
  /** The unit symbol after the number, if any. */
  unit: string | undefined;
}

export type Token =
  | NumberToken
  | { type: 'sign'; sign: 1 | -1 }
  | { type: 'hemisphere'; hemisphere: Hemisphere }
  | { type: 'label'; axis: Axis }
  | { type: 'separator' };

interface TokenRule {
  pattern: RegExp;
  /** Returns null for text that carries no meaning. */
  createToken: (match: RegExpExecArray) => Token | null;
}

function createNumberToken([, digits = '', unit]: RegExpExecArray): NumberToken {
  return {
    type: 'number',
    value: Number(digits.replace(',', '.')),
    integerDigitCount: digits.replace(/[.,].*/, '').length,
    hasFraction: /[.,]\d/.test(digits),
    unit,
  };
}

/** The first matching rule wins. */
const TOKEN_RULES: readonly TokenRule[] = [
  // A dash or colon directly after an integer joins components, as in "46-13.4".
  { pattern: /^(\d+)[-:](?=\d)/, createToken: createNumberToken },
  // A comma between two integers is a decimal comma; any other comma is a separator.
  {
    pattern: /^(\d+[.,]\d+|\.\d+|\d+\.?)(?![\d.])(?: *([°'"]))?/,
    createToken: createNumberToken,
  },
  { pattern: /^[+-]/, createToken: ([sign]) => ({ type: 'sign', sign: sign === '-' ? -1 : 1 }) },
  {
    pattern: /^LAT(?:ITUDE)?\s*[:=]?\s*/,
    createToken: () => ({ type: 'label', axis: 'latitude' }),
  },
  {
    pattern: /^(?:LONGITUDE|LONG?|LNG)\s*[:=]?\s*/,
    createToken: () => ({ type: 'label', axis: 'longitude' }),
  },
  {
    pattern: /^[NSEW](?![A-Z])/,
    createToken: ([letter]) => ({ type: 'hemisphere', hemisphere: letter as Hemisphere }),
  },
  { pattern: /^(?:[,;|\t\n]|\/(?!\d))\s*/, createToken: () => ({ type: 'separator' }) },
  { pattern: /^\s/, createToken: () => null },
];

const AMBIGUOUS_PATTERNS = [
  // "45,5,93": either comma can be the decimal one.
  /(?:^|[^\d.])\d+,\d+,\d/,
  // "45.5 - 93.25": the dash can be a minus sign or a separator.
  /[\d°'"]\s+-\s/,
];

/** "45. 50" and "45 .5": either one decimal number or degrees and minutes. */
const SPACED_DECIMAL_POINT = /\d\.\s+\d|[\d°'"]\s+\.\s*\d/;

function readToken(text: string): { token: Token | null; length: number } | null {
  for (const { pattern, createToken } of TOKEN_RULES) {
    const match = pattern.exec(text);
    if (match) return { token: createToken(match), length: match[0].length };
  }
  return null;
}

/** Normalizes `text` and splits it into tokens. */
export function tokenizeText(text: string): CoordinateResult<Token[]> {
  const normalized = normalizeText(text);
  if (!normalized.ok) return normalized;
  if (AMBIGUOUS_PATTERNS.some((pattern) => pattern.test(normalized.value))) {
    return createFailure('ambiguous');
  }
  if (SPACED_DECIMAL_POINT.test(normalized.value)) return createFailure('spacedDecimalPoint');

  const tokens: Token[] = [];
  let remainingText = normalized.value;
  while (remainingText !== '') {
    const next = readToken(remainingText);
    if (!next) {
      return createFailure(/^[\d.]/.test(remainingText) ? 'invalidFormat' : 'unexpectedText');
    }
    if (next.token) tokens.push(next.token);
    remainingText = remainingText.slice(next.length);
  }
  return { ok: true, value: tokens };
}

import { createFailure, type CoordinateResult } from './coordinate-result';

/** Fits a map link and bounds the work of every later step. */
const MAX_TEXT_LENGTH = 1000;

const LINK_PREFIX = /^(?:https?:\/\/|geo:)/i;

/** Positions in map links, in priority order: the pin, the query, a geo URI, the viewport. */
const LINK_PATTERNS = [
  /!3d(-?[\d.]+)!4d(-?[\d.]+)/,
  /[?&](?:q|query|ll|coordinate)=(-?[\d.]+)(?:,|%2C)(?:\+|%20)?(-?[\d.]+)(?:&|$)/i,
  /^geo:(-?[\d.]+),(-?[\d.]+)(?:[,;]|\?z=|$)/i,
  /\/maps\/@(-?[\d.]+),(-?[\d.]+)/,
];

/** Zero-width and bidirectional control characters, which copied text often carries. */
const INVISIBLE_CHARACTERS = /[\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;

const REPLACEMENTS: readonly [pattern: RegExp, replacement: string][] = [
  [/[\u2010-\u2015\u2212]/g, '-'],
  [/[º˚*]|DEG(?:REES?)?/g, '°'],
  [/[‘’′´`ʹʼ]|MIN(?:UTES?)?/g, "'"],
  [/[“”„″ʺ]|''|SEC(?:ONDS?)?/g, '"'],
  [/\uFF0C/g, ','],
  [/(N)ORTH|(S)OUTH|(E)AST|(W)EST/g, '$1$2$3$4'],
  [/^\((.*)\)$|^\[(.*)\]$/s, '$1$2'],
];

function extractLinkPosition(link: string): CoordinateResult<string> {
  for (const pattern of LINK_PATTERNS) {
    const match = pattern.exec(link);
    if (match) return { ok: true, value: `${match[1]}; ${match[2]}` };
  }
  return createFailure('unsupportedLink');
}

/** Reduces `text` to upper case with one spelling for each symbol. */
export function normalizeText(text: string): CoordinateResult<string> {
  if (text.length > MAX_TEXT_LENGTH) return createFailure('tooLong');

  const visibleText = text.replace(INVISIBLE_CHARACTERS, '').trim();
  if (visibleText === '') return createFailure('empty');
  if (LINK_PREFIX.test(visibleText)) return extractLinkPosition(visibleText);

  const normalizedText = REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    visibleText.toUpperCase(),
  );
  return { ok: true, value: normalizedText.trim() };
}

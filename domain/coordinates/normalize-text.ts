import { createFailure, type CoordinateResult } from './coordinate-result';

/** Fits a map link and bounds the work of every later step. */
const MAX_TEXT_LENGTH = 1000;

const LINK_PREFIX = /^(?:https?:\/\/|geo:)/i;

/** Positions in map links, in priority order: pin, query, path, geo URI, viewport. */
const LINK_PATTERNS = [
  /!3d(-?[\d.]+)!4d(-?[\d.]+)/,
  /[?&](?:q|query|ll|coordinate)=(-?[\d.]+)(?:,|%2C)(?:\+|%20)?(-?[\d.]+)(?:&|$)/i,
  /\/maps\/(?:search|place)\/(-?[\d.]+)(?:,|%2C)(?:\+|%20)?(-?[\d.]+)(?:[/?]|$)/i,
  /^geo:(-?[\d.]+),(-?[\d.]+)(?:[,;]|\?z=|$)/i,
  /\/maps\/(?:place\/[^/]+\/)?@(-?[\d.]+),(-?[\d.]+)/,
];

/** Zero-width and bidirectional control characters, which copied text often carries. */
const INVISIBLE_CHARACTERS = /[\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;

/** A final S that can be the unit of seconds or the southern hemisphere. */
const AMBIGUOUS_LETTER_S_PATTERNS = [
  // "46d13m24S": its case differs from that of the other units.
  /\d\s*m\s*[\d.,]+S(?![A-Za-z])/,
  // "46d13m24 s": it is detached from the number.
  /\d\s*m\s*[\d.,]+\s+s(?![a-z])/i,
  // "46 deg 13 min 24s": the other units are words.
  /min(?:utes?)?\s*[\d.,]+s(?![a-z])/i,
];

/** Applied in order to upper-case text. */
const REPLACEMENTS: readonly [pattern: RegExp, replacement: string][] = [
  // No-break and typographic spaces.
  [/[\u00A0\u2000-\u200A\u202F]/g, ' '],
  [/[\u2010-\u2015\u2212]/g, '-'],
  [/[º˚*]|DEG(?:REES?)?/g, '°'],
  // Letters as units, as in "46D13M24S". M is a unit only after degrees, and S only after M.
  [/(\d *)D/g, '$1°'],
  [/(\d *M *[\d.,]+)S(?!OUTH|EC)/g, '$1"'],
  [/(° *[\d.,]+ *)M(?!IN)/g, "$1'"],
  [/[‘’′´`ʹʼ]|MIN(?:UTES?)?/g, "'"],
  [/[“”„″ʺ]|''|SEC(?:ONDS?)?/g, '"'],
  [/\uFF0C/g, ','],
  // Nautical charts put the unit before the fraction: "13'.400" is 13.400 minutes.
  [/(\d)([°'"])([.,]\d+)(?![\d.]| *[°'"])/g, '$1$3$2'],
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
  if (AMBIGUOUS_LETTER_S_PATTERNS.some((pattern) => pattern.test(visibleText))) {
    return createFailure('ambiguousLetterS');
  }

  const normalizedText = REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    visibleText.toUpperCase(),
  );
  return { ok: true, value: normalizedText.trim() };
}

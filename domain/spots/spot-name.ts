import type { ParseResult } from '@/domain/parse-result';

export const MAX_SPOT_NAME_LENGTH = 40;

export type SpotNameErrorCode = 'empty' | 'tooLong';

/** Combining marks, skin tones, flag tags, and a joiner with the emoji that it attaches. */
const CHARACTER_EXTENSIONS =
  /[\p{M}\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}]|\u200D\p{Extended_Pictographic}?/gu;
const FLAG_OR_CODE_POINT = /[\u{1F1E6}-\u{1F1FF}]{2}|./gu;

/** Counts user-perceived characters. Hermes has no `Intl.Segmenter`. */
export function countCharacters(text: string): number {
  return text.replace(CHARACTER_EXTENSIONS, '').match(FLAG_OR_CODE_POINT)?.length ?? 0;
}

/** Trims `text` and replaces each run of whitespace, line breaks included, with one space. */
export function normalizeSpotName(text: string): string {
  return text.replace(/[\s\u200B]+/g, ' ').trim();
}

export function parseSpotName(text: string): ParseResult<string, SpotNameErrorCode> {
  const name = normalizeSpotName(text);
  const characterCount = countCharacters(name);
  if (characterCount === 0) return { ok: false, errorCode: 'empty' };
  if (characterCount > MAX_SPOT_NAME_LENGTH) return { ok: false, errorCode: 'tooLong' };
  return { ok: true, value: name };
}

/** Letters whose stroke or ligature Unicode normalization does not decompose. */
const BASE_LETTERS: Record<string, string> = { ø: 'o', ł: 'l', đ: 'd', ß: 'ss', æ: 'ae', œ: 'oe' };

/** Returns lower-case words without accents or punctuation, separated by single spaces. */
export function createSearchKey(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036F.'’]/g, '')
    .toLowerCase()
    .replace(/[øłđßæœ]/g, (letter) => BASE_LETTERS[letter] ?? letter)
    .replace(/[\s_/,-]+/g, ' ')
    .trim();
}

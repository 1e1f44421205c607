import { countCharacters, parseSpotName } from './spot-name';

test.each(['a', 'e\u0301', '🦌', '👍🏽', '👨‍👩‍👧', '🇺🇸', '❤️', '1️⃣'])('%s is one character', (text) => {
  expect(countCharacters(text)).toBe(1);
});

test('a name of 40 emoji is valid', () => {
  expect(parseSpotName('🦌'.repeat(40)).ok).toBe(true);
});

test('a name of 41 characters is too long', () => {
  expect(parseSpotName('a'.repeat(41))).toEqual({ ok: false, errorCode: 'tooLong' });
});

test.each(['', ' \n', '\u200B'])('%j is empty', (text) => {
  expect(parseSpotName(text)).toEqual({ ok: false, errorCode: 'empty' });
});

test('pasted line breaks and outer spaces are removed', () => {
  expect(parseSpotName(' Oak\r\nRidge\n')).toEqual({ ok: true, value: 'Oak Ridge' });
});

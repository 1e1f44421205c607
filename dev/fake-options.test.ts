import { parseFakeOptions } from './fake-options';

test('an empty query selects the defaults', () => {
  expect(parseFakeOptions('')).toMatchObject({ purchase: 'default', ads: 'loaded', adsDelayMs: 0 });
});

test.each(['', '?', ' '])('parses a query with the prefix "%s"', (prefix) => {
  const options = parseFakeOptions(`${prefix}restore=lifetime&purchaseDelayMs=20000`);

  expect(options).toMatchObject({ restore: 'lifetime', purchaseDelayMs: 20_000 });
});

test.each([
  ['purchse=refuse', /Unrecognized key: "purchse"/],
  ['purchase=declined', /expected one of .*"refuse".*\n.*at purchase/],
  ['adsDelayMs=5s', /whole number of milliseconds\n.*at adsDelayMs/],
])('names the cause when %s is invalid', (query, expectedMessage) => {
  expect(() => parseFakeOptions(query)).toThrow(expectedMessage);
});

/**
 * Hermes on iOS mislabels the parts of a zone name such as "GMT+1" in `formatToParts`
 * (facebook/hermes#1601), so dayjs reads the 1 as the minute. dayjs checks for the method on every
 * conversion and parses `format()` when it is absent. Call this on iOS before the first conversion.
 */
export function removeFormatToParts(): void {
  Reflect.deleteProperty(Intl.DateTimeFormat.prototype, 'formatToParts');
}

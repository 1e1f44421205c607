/** Outcome of parsing user input. Components translate `errorCode` into user-facing text. */
export type ParseResult<Value, ErrorCode extends string = string> =
  { ok: true; value: Value } | { ok: false; errorCode: ErrorCode };

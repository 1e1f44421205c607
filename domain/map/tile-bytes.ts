const VARINT_BASE = 128;

/** Reads unsigned LEB128 varints and text. Reading past the end throws. */
export class ByteReader {
  offset = 0;

  constructor(private readonly bytes: Uint8Array) {}

  readVarint(): number {
    let value = 0;
    for (let scale = 1; ; scale *= VARINT_BASE) {
      const byte = this.bytes[this.offset++];
      if (byte === undefined) {
        throw new Error(`Tile data ends inside a varint at offset ${this.bytes.length}.`);
      }
      if (byte < VARINT_BASE) return value + byte * scale;
      value += (byte - VARINT_BASE) * scale;
    }
  }

  readText(): string {
    let text = '';
    for (let remaining = this.readVarint(); remaining > 0; remaining--) {
      text += String.fromCharCode(this.readVarint());
    }
    return text;
  }
}

export class ByteWriter {
  private readonly bytes: number[] = [];

  writeVarint(value: number): void {
    if (!Number.isSafeInteger(value) || value < 0) {
      throw new RangeError(`A varint must be a non-negative integer, but value is ${value}.`);
    }
    let remainder = value;
    while (remainder >= VARINT_BASE) {
      this.bytes.push((remainder % VARINT_BASE) + VARINT_BASE);
      remainder = Math.floor(remainder / VARINT_BASE);
    }
    this.bytes.push(remainder);
  }

  /** Writes the length, then one varint per UTF-16 code unit. */
  writeText(text: string): void {
    this.writeVarint(text.length);
    for (let index = 0; index < text.length; index++) this.writeVarint(text.charCodeAt(index));
  }

  writeBytes(bytes: Uint8Array): void {
    for (const byte of bytes) this.bytes.push(byte);
  }

  toBytes(): Uint8Array {
    return Uint8Array.from(this.bytes);
  }
}

function encodeZigzag(value: number): number {
  return value < 0 ? -2 * value - 1 : 2 * value;
}

function decodeZigzag(code: number): number {
  return code % 2 === 0 ? code / 2 : -(code + 1) / 2;
}

/** Szudzik's pairing function: a delta within 5 units on both axes fits a one-byte varint. */
export function encodeDelta(deltaX: number, deltaY: number): number {
  const x = encodeZigzag(deltaX);
  const y = encodeZigzag(deltaY);
  return x < y ? y * y + x : x * x + x + y;
}

/** Returns the delta of `code` as the SVG coordinate pair " x y". */
export function formatDelta(code: number): string {
  const root = Math.floor(Math.sqrt(code));
  const remainder = code - root * root;
  return remainder < root
    ? ` ${decodeZigzag(remainder)} ${decodeZigzag(root)}`
    : ` ${decodeZigzag(root)} ${decodeZigzag(remainder - root)}`;
}

import { DAY_MS } from '@haulnote/contract/core/company-time.util';

/** Bytes that grow as they are written. */
interface Output {
  bytes: Buffer;
  end: number;
}

/** Writes a value at the output's end, where there is room for any of a fixed size. */
type Encode = (output: Output, value: never) => void;

const HEADER = Buffer.from('PGCOPY\n\xff\r\n\0\0\0\0\0\0\0\0\0', 'latin1');
const NONE = -1;
const FIXED_BYTES = 32;
const EPOCH_MS = Date.UTC(2000, 0);

const makeRoom = (output: Output, size: number): void => {
  if (output.end + size <= output.bytes.length) return;
  const larger = Buffer.allocUnsafe(2 * (output.end + size));
  output.bytes.copy(larger, 0, 0, output.end);
  output.bytes = larger;
};

const refuse = (value: unknown, type: string): never => {
  throw new Error(`${String(value)} is no ${type}.`);
};

const text = (output: Output, value: string): void => {
  makeRoom(output, 3 * value.length);
  output.end += output.bytes.write(value, output.end);
};

const int4 = (output: Output, value: number): void => {
  if (!Number.isInteger(value)) refuse(value, 'integer');
  output.end = output.bytes.writeInt32BE(value, output.end);
};

const sinceEpoch = (value: string): number => {
  const time = Date.parse(value);
  return Number.isNaN(time) ? refuse(value, 'time') : time - EPOCH_MS;
};

// So low that it makes any byte negative.
const NO_DIGIT = -256;
const HEX_DIGITS = Int16Array.from({ length: 128 }, (_, code) => {
  const digit = parseInt(String.fromCharCode(code), 16);
  return Number.isNaN(digit) ? NO_DIGIT : digit;
});
const UUID_PAIRS = [0, 2, 4, 6, 9, 11, 14, 16, 19, 21, 24, 26, 28, 30, 32, 34];

const uuid = (output: Output, value: string): void => {
  for (const at of UUID_PAIRS) {
    const high = HEX_DIGITS[value.charCodeAt(at)] ?? NO_DIGIT;
    const byte = 16 * high + (HEX_DIGITS[value.charCodeAt(at + 1)] ?? NO_DIGIT);
    output.bytes[output.end++] = byte < 0 ? refuse(value, 'uuid') : byte;
  }
};

/** Four numbers that describe it, and then its digits in fours, counted from the decimal point. */
const numeric = (output: Output, value: string): void => {
  const [, sign, whole = '', fraction = ''] =
    /^(-?)(\d+)(?:\.(\d+))?$/.exec(value) ?? refuse(value, 'decimal');
  const wholeGroups = Math.ceil(whole.length / 4);
  const groups = wholeGroups + Math.ceil(fraction.length / 4);
  const digits = (whole.padStart(4 * wholeGroups, '0') + fraction).padEnd(4 * groups, '0');
  const numbers = [groups, wholeGroups - 1, sign ? 0x4000 : 0, fraction.length];
  for (let at = 0; at < digits.length; at += 4) numbers.push(Number(digits.slice(at, at + 4)));
  makeRoom(output, 2 * numbers.length);
  for (const number of numbers) output.end = output.bytes.writeInt16BE(number, output.end);
};

const ENCODERS: Record<string, Encode> = {
  uuid,
  text,
  int4,
  numeric,
  bool: (output, value: boolean) => (output.bytes[output.end++] = Number(value)),
  float8: (output, value: number) => (output.end = output.bytes.writeDoubleBE(value, output.end)),
  date: (output, value: string) => int4(output, sinceEpoch(value) / DAY_MS),
  timestamptz: (output, value: string) =>
    (output.end = output.bytes.writeBigInt64BE(BigInt(sinceEpoch(value)) * 1000n, output.end)),
  json: (output, value) => text(output, JSON.stringify(value)),
  jsonb: (output, value) => {
    const formatVersion = 1;
    output.bytes[output.end++] = formatVersion;
    text(output, JSON.stringify(value));
  },
};

export interface CopyWriter<Row> {
  add(row: Row): void;
  finish(): Buffer;
}

/** Writes rows in the binary format of `COPY`, which spares PostgreSQL the parsing of ids and escapes. */
export const createCopyWriter = <Row>(
  columns: readonly { field: keyof Row; type: string }[],
): CopyWriter<Row> => {
  const encoded = columns.map(({ field, type }) => ({
    field,
    encode: ENCODERS[type] ?? refuse(type, 'type that can be copied'),
  }));
  const output = { bytes: Buffer.from(HEADER), end: HEADER.length };
  const writeCount = (count: number): void => {
    makeRoom(output, FIXED_BYTES);
    output.end = output.bytes.writeInt16BE(count, output.end);
  };

  const add = (row: Row): void => {
    writeCount(encoded.length);
    for (const { field, encode } of encoded) {
      makeRoom(output, FIXED_BYTES);
      const value = row[field];
      const isNull = value === null || value === undefined;
      const start = (output.end += 4);
      if (!isNull) encode(output, value as never);
      output.bytes.writeInt32BE(isNull ? NONE : output.end - start, start - 4);
    }
  };
  const finish = (): Buffer => {
    writeCount(NONE);
    return output.bytes.subarray(0, output.end);
  };
  return { add, finish };
};

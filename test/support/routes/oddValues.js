const encodeCursor = (keys) =>
  Buffer.from(JSON.stringify(keys)).toString("base64url");

const WRONG_TYPES = [
  undefined,
  null,
  true,
  [],
  [null],
  [["a"]],
  ["a", "b"],
  Array(300).fill(1),
  {},
  { length: 1e9 },
  { toString: null, valueOf: null },
  JSON.parse('{"__proto__":{"role":"admin"}}'),
];

const NUMBERS = [
  0,
  -1,
  0.1 + 0.2,
  1e-7,
  90,
  999,
  10_000_000,
  1e12,
  2 ** 53,
  1e308,
  -1e308,
];
const NUMERIC_TEXTS = [
  "1e999",
  "NaN",
  "Infinity",
  "0x10",
  "1,5",
  "-",
  "٣",
  "9".repeat(400),
];

const TEXTS = [
  "",
  " \t\n",
  "a\u0000b",
  "\u0000\u0000\u0000",
  "ab\ud800",
  "\u202eabc",
  "\u0301\u0301\u0301",
  "🚧".repeat(60),
  "x".repeat(10_001),
  "__proto__",
  "constructor",
  "O'Brien; --",
  '" OR * NEAR(',
  "%_\\",
  "<b>]]>&",
  "=1+1",
  "a/../b",
  "a\r\nb: c",
  ",,,",
  "a b ".repeat(49),
];

const DATES = [
  "2026-02-30",
  "0000-01-01",
  "1900-01-01",
  "2200-12-31",
  "2026-01-12T13:00",
  "2026-01-12T13:00:00+99:99",
  "1900-01-01T00:00:00+23:59",
  "2200-12-31T23:59:59-23:59",
];

const IDS_BOXES_AND_CURSORS = [
  "00000000-0000-0000-0000-000000000000",
  "180,-90,-180,90",
  "0,0,0,0",
  encodeCursor([1]),
  encodeCursor(["a"]),
  encodeCursor(["a", "b"]),
  encodeCursor([-1, 1e15]),
];

export const ODD_VALUES = [
  ...WRONG_TYPES,
  ...NUMBERS,
  ...NUMERIC_TEXTS,
  ...TEXTS,
  ...DATES,
  ...IDS_BOXES_AND_CURSORS,
];

/** The spellings that people use for one word of an address. The first of each line is canonical. */

const STREET_TYPES = [
  "st street str",
  "ave avenue av",
  "rd road",
  "dr drive",
  "ln lane",
  "ct court crt",
  "pl place",
  "blvd boulevard",
  "cir circle",
  "ter terrace terr tce",
  "pkwy parkway pky",
  "hwy highway",
  "expy expressway",
  "fwy freeway",
  "tpke turnpike",
  "sq square",
  "trl trail",
  "cres crescent",
  "cl close",
  "aly alley",
  "plz plaza",
  "way wy",
];

const DIRECTIONS = [
  "n north",
  "s south",
  "e east",
  "w west",
  "ne northeast",
  "nw northwest",
  "se southeast",
  "sw southwest",
];

const NAME_WORDS = [
  "st saint",
  "mt mount",
  "ft fort",
  "hts heights",
  "ctr center centre",
  "jr junior",
  "1 first",
  "2 second",
  "3 third",
  "4 fourth",
  "5 fifth",
  "6 sixth",
  "7 seventh",
  "8 eighth",
  "9 ninth",
  "10 tenth",
  "11 eleventh",
  "12 twelfth",
];

const getCanonicalWord = (spellings) => spellings.split(" ")[0];

const CANONICAL_WORD_BY_SPELLING = new Map(
  [...STREET_TYPES, ...DIRECTIONS, ...NAME_WORDS].flatMap((spellings) =>
    spellings.split(" ").map((word) => [word, getCanonicalWord(spellings)]),
  ),
);

export const STREET_TYPE_WORDS = new Set(STREET_TYPES.map(getCanonicalWord));
export const DIRECTION_WORDS = new Set(DIRECTIONS.map(getCanonicalWord));

/** `word` is in lower case. "Street" becomes "st", and both "fifth" and "5th" become "5". */
export function normalizeAddressWord(word) {
  return (
    CANONICAL_WORD_BY_SPELLING.get(word) ??
    word.replace(/^(\d+)(?:st|nd|rd|th)$/, "$1")
  );
}

/** Spellings under which a name, an e-mail address, a phone number or a reference is found. */

const LINE_DIGIT_COUNT = 4;
const LOCAL_DIGIT_COUNT = 7;
// Long enough to tell area codes apart, and short enough to leave out a country or trunk prefix.
const SIGNIFICANT_DIGIT_COUNT = 9;
const NATIONAL_DIGIT_COUNT = 10;
const MAX_DIGIT_COUNT = 15;

const DIGIT_SEQUENCE = /\d(?:[\s.()/‐‑–-]*\d)+/g;
const PHONE_SEARCH = /^[\d\s.()/+‐‑–-]+$/;

/** "O'Neil SR-12" becomes "ONeil SR12". */
export function removePunctuation(text) {
  return text.replace(/[^\p{Letter}\p{Number}\p{Mark}\s]/gu, "");
}

// Two numbers may have only a space or a slash between them, so one can end with any group of digits.
function listPhoneNumbers(text) {
  const phoneNumbers = [];
  for (const sequence of text.match(DIGIT_SEQUENCE) ?? []) {
    let digits = "";
    for (const group of sequence.match(/\d+/g)) {
      digits = (digits + group).slice(-MAX_DIGIT_COUNT);
      if (digits.length >= LOCAL_DIGIT_COUNT) phoneNumbers.push(digits);
    }
  }
  return phoneNumbers;
}

/** Further words to index for `text`, by which its parts are found whatever their punctuation. */
export function listContactSpellings(text) {
  const spellings = [removePunctuation(text)];
  for (const digits of listPhoneNumbers(text)) {
    for (const digitCount of [
      LINE_DIGIT_COUNT,
      LOCAL_DIGIT_COUNT,
      NATIONAL_DIGIT_COUNT,
    ])
      spellings.push(digits.slice(-digitCount));
  }
  return spellings;
}

/** The keys under which to index the phone numbers in `text`. */
export function listPhoneKeys(text) {
  return listPhoneNumbers(text).map((digits) =>
    digits.slice(-SIGNIFICANT_DIGIT_COUNT),
  );
}

/** The keys of a typed phone number, with and without its area code. Empty for any other text. */
export function listPhoneSearchKeys(searchText) {
  const digits = searchText.replace(/\D/g, "");
  if (!PHONE_SEARCH.test(searchText) || digits.length < LOCAL_DIGIT_COUNT)
    return [];
  return [SIGNIFICANT_DIGIT_COUNT, LOCAL_DIGIT_COUNT].map((digitCount) =>
    digits.slice(-digitCount),
  );
}

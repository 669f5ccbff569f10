const CURRENCY_SIGNS_AND_SPACING = /[$£¥\u20a0-\u20bf\s'’]/g;

const NUMBER_STYLES = [
  {
    decimalMark: ".",
    groupSeparator: ",",
    pattern: /^[-+]?(\d+(\.\d*)?|\.\d+|[1-9]\d{0,2}(,\d{3})+(\.\d+)?)$/,
  },
  {
    decimalMark: ",",
    groupSeparator: ".",
    pattern: /^[-+]?(\d+|\d*,\d+|[1-9]\d{0,2}(\.\d{3})+(,\d+)?)$/,
  },
];

// "1,250" is 1250 with a thousands separator and 1.25 with a decimal comma.
const AMBIGUOUS_COMMA = /^[-+]?[1-9]\d{0,2},\d{3}$/;

function toCompactText(text) {
  return text.replace(CURRENCY_SIGNS_AND_SPACING, "").replace("\u2212", "-");
}

function listMatchingStyles(compactText) {
  return NUMBER_STYLES.filter(({ pattern }) => pattern.test(compactText));
}

/** The decimal mark on which every unambiguous number in `texts` agrees, or undefined. */
export function inferDecimalMark(texts) {
  const marks = new Set();
  for (const text of texts) {
    const styles = listMatchingStyles(toCompactText(text));
    if (styles.length === 1) marks.add(styles[0].decimalMark);
  }
  return marks.size === 1 ? [...marks][0] : undefined;
}

/**
 * Parses a number as people type it: "12,50", "$1,200.50", "1.200,50 €". The optional
 * `decimalMark` decides the forms that can be read in two ways, "1,250" and "1.250".
 * Returns `{ value }`, or `{ error }` with a message for the user.
 */
export function parseDecimal(text, { decimalMark } = {}) {
  const compactText = toCompactText(text);
  if (!decimalMark && AMBIGUOUS_COMMA.test(compactText)) {
    const asInteger = compactText.replace(",", "");
    const asDecimal = compactText.replace(",", ".");
    return {
      error: `“${compactText}” could mean ${asInteger} or ${asDecimal}. Write it as one of those.`,
    };
  }
  const styles = listMatchingStyles(compactText);
  if (styles.length === 0) return { error: "Enter a number, such as 12.50." };
  const { groupSeparator } =
    styles.find((style) => style.decimalMark === decimalMark) ?? styles[0];
  return {
    value: Number(compactText.replaceAll(groupSeparator, "").replace(",", ".")),
  };
}

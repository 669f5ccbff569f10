const CURRENCY_SIGNS_AND_SPACING = /[$£¥\u20a0-\u20bf\s'’]/g;

const NUMBER_STYLES = [
  { pattern: /^[-+]?(\d+(\.\d*)?|\.\d+)$/, groupSeparator: "," },
  { pattern: /^[-+]?\d*,\d+$/, groupSeparator: "." },
  { pattern: /^[-+]?\d{1,3}(,\d{3})+(\.\d+)?$/, groupSeparator: "," },
  { pattern: /^[-+]?\d{1,3}(\.\d{3})+(,\d+)?$/, groupSeparator: "." },
];

// "1,250" is 1250 with a thousands separator and 1.25 with a decimal comma.
const AMBIGUOUS_COMMA = /^[-+]?[1-9]\d{0,2},\d{3}$/;

/**
 * Parses a number as people type it: "12,50", "$1,200.50", "1.200,50 €".
 * Returns `{ value }`, or `{ error }` with a message for the user.
 */
export function parseDecimal(text) {
  const compactText = text
    .replace(CURRENCY_SIGNS_AND_SPACING, "")
    .replace("\u2212", "-");
  if (AMBIGUOUS_COMMA.test(compactText)) {
    const asInteger = compactText.replace(",", "");
    const asDecimal = compactText.replace(",", ".");
    return {
      error: `“${compactText}” could mean ${asInteger} or ${asDecimal}. Write it as one of those.`,
    };
  }
  const style = NUMBER_STYLES.find(({ pattern }) => pattern.test(compactText));
  if (!style) return { error: "Enter a number, such as 12.50." };
  return {
    value: Number(
      compactText.replaceAll(style.groupSeparator, "").replace(",", "."),
    ),
  };
}

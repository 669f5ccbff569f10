/** Recognizes the rows below the headings that are no records: totals, notes and section headings. */
import { cleanCell, parseNumberCell } from "../values/cells.js";

const FOOTNOTE =
  /^(# |[-=_*`.]{3}|(source|notes?|total):|(exported|generated|printed|last updated)\b|page \d|\(?\d+ (rows|records))/i;
const TOTAL_LABEL = /^(grand |sub)?totals?:?$/i;
const GROUP_TOTAL_LABEL = /^(grand |sub-?)?totals?\b|\b(sub-?)?totals?:?$/i;
const COORDINATE = /^-?\d{1,3}[.,]\d{4,}$/;
const CAPITALS = /^\p{Uppercase_Letter}[\p{Uppercase_Letter} &/'-]{3,}$/u;

export function isFilled(cell) {
  return cleanCell(cell) !== undefined;
}

export function isNumeric(cell) {
  return !parseNumberCell(String(cell), ".").error;
}

/** Returns `isSectionHeading(text, index)`, for text that stands alone in its row, in the column at `index`. */
function createSectionTest(sampleRows) {
  const widths = sampleRows.map((cells) => cells.filter(isFilled).length);
  const recordRows = sampleRows.filter((cells, index) => widths[index] > 1);
  const areRecordsWide = !widths.includes(2);
  return (text, index) => {
    if (recordRows.length === 0) return false;
    if (text.endsWith(":")) return true;
    return (
      CAPITALS.test(text) &&
      (areRecordsWide || !CAPITALS.test(recordRows[0][index]))
    );
  };
}

/** "Streets Total" could also be a name, so it needs the empty cells that a total leaves before its sums. */
function isTotalRow(cells, labelIndex) {
  const label = cleanCell(cells[labelIndex]);
  if (!GROUP_TOTAL_LABEL.test(label)) return false;
  const laterCells = cells.slice(
    labelIndex + 1,
    cells.findLastIndex(isFilled) + 1,
  );
  const sums = laterCells.filter(isFilled);
  if (!sums.every(isNumeric)) return false;
  return (
    TOTAL_LABEL.test(label) ||
    (sums.length < laterCells.length &&
      !sums.some((cell) => COORDINATE.test(cell)))
  );
}

/** Returns a function from a row's cells to the reason that it is not a record, or undefined. */
export function createLayoutCheck(headingCells, sampleRows) {
  const isSectionHeading = createSectionTest(sampleRows);

  return (cells) => {
    if (cells.slice(headingCells.length).some(isFilled))
      return "This row has more cells than there are headings. A value that contains the separator needs quotation marks.";
    if (headingCells.every((heading, index) => heading === cells[index]))
      return "This row repeats the headings.";

    const firstIndex = cells.findIndex(isFilled);
    const firstCell = cleanCell(cells[firstIndex]);
    if (typeof firstCell !== "string") return undefined;
    if (isTotalRow(cells, firstIndex))
      return "This row is a total, not a record.";
    if (cells.findLastIndex(isFilled) > firstIndex) return undefined;
    if (FOOTNOTE.test(firstCell)) return "This row is a note, not a record.";
    return isSectionHeading(firstCell, firstIndex)
      ? "This row is a heading, not a record."
      : undefined;
  };
}

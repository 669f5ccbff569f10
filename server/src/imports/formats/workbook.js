import { read, SSF, utils } from "@e965/xlsx";
import { ApiError, createFieldError } from "@townkeep/domain/errors.js";
import identity from "lodash/identity.js";
import memoize from "lodash/memoize.js";
import range from "lodash/range.js";

import { createSheet } from "./sheet.js";
import { assertWorkbookWithinLimits } from "./workbookLimits.js";

// Excel shows 15 significant digits. The rest is binary noise, as in 28.150000000000002.
const EXCEL_PRECISION = 15;
// Such as 00000, 000-0000 or "T-"0000.
const CODE_FORMAT = /^[^.,#%?]*00[^.,#%?]*$/;

/** The format in which numbers of `numberFormat` are read as text, or undefined if they are plain numbers. */
function findTextFormat(numberFormat = "General") {
  if (!SSF.is_date(numberFormat))
    return CODE_FORMAT.test(numberFormat) ? numberFormat : undefined;
  const hasDate = /[dy]/i.test(numberFormat.replace(/\[.*?\]|".*?"/g, ""));
  return hasDate ? "yyyy-mm-dd hh:mm:ss" : "[h]:mm:ss";
}

function createCellReader({ Workbook }) {
  const getTextFormat = memoize(findTextFormat);
  return (cell) => {
    if (cell?.t === "e") return utils.format_cell(cell) || "#VALUE!";
    if (cell?.t !== "n") return cell?.v ?? null;
    const textFormat = getTextFormat(cell.z);
    if (textFormat)
      return SSF.format(textFormat, cell.v, {
        date1904: Workbook.WBProps?.date1904,
      });
    return Number.isInteger(cell.v)
      ? cell.v
      : Number(cell.v.toPrecision(EXCEL_PRECISION));
  };
}

/** The library leaves out empty rows and cells. A heading row must be as wide as the widest row. */
function readRows(worksheet, readCell) {
  const rows = worksheet?.["!data"] ?? [];
  const length = rows.reduce(
    (width, cells) => Math.max(width, cells.length),
    0,
  );
  const columnIndexes = range(length);
  return Array.from(rows, (cells) =>
    cells ? columnIndexes.map((index) => readCell(cells[index])) : [],
  );
}

/** One Sheet for each visible sheet of cells in an XLSX file. */
export async function readWorkbook(buffer) {
  try {
    await assertWorkbookWithinLimits(buffer);
    const workbook = read(buffer, {
      dense: true,
      cellNF: true,
      cellText: false,
      cellHTML: false,
      cellFormula: false,
    });
    const readCell = createCellReader(workbook);
    return workbook.Workbook.Sheets.filter(
      ({ name, Hidden }) => !Hidden && !workbook.Sheets[name]?.["!type"],
    ).map(({ name }) => ({
      ...createSheet(readRows(workbook.Sheets[name], readCell), identity),
      name,
    }));
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw createFieldError(
      "file",
      "This file is damaged, or is not an Excel workbook. Save it again as XLSX or CSV.",
    );
  }
}

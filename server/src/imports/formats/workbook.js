import { ApiError, createFieldError } from "@townkeep/domain/errors.js";
// Unlike the Node build, this one unzips by the central directory, which is what the limits check.
import readExcelFile from "read-excel-file/universal";

import { createSheet } from "./sheet.js";
import { assertWorkbookWithinLimits } from "./workbookLimits.js";

// Excel shows 15 significant digits. The rest is binary noise, as in 28.150000000000002.
const EXCEL_PRECISION = 15;

function toCell(value) {
  if (typeof value === "number" && !Number.isInteger(value))
    return Number(value.toPrecision(EXCEL_PRECISION));
  if (!(value instanceof Date)) return value;
  // A workbook's dates have no time zone, and the library returns them as if they were UTC.
  const nearestSecond = new Date(Math.round(value.getTime() / 1000) * 1000);
  return nearestSecond.toJSON()?.slice(0, 19).replace("T", " ");
}

/** One Sheet for each sheet of an XLSX file. */
export async function readWorkbook(buffer) {
  try {
    await assertWorkbookWithinLimits(buffer);
    const worksheets = await readExcelFile(buffer);
    return worksheets.map(({ sheet, data }) => ({
      ...createSheet(data, (values) => values.map(toCell)),
      name: sheet,
    }));
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw createFieldError(
      "file",
      "This file is damaged, or is not an Excel workbook. Save it again as XLSX or CSV.",
    );
  }
}

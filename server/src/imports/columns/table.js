/** Finds the table in a file's sheets: its heading row, its columns and its data rows. */
import { createFieldError } from "@townkeep/domain/errors.js";
import { MAX_IMPORT_ROWS } from "@townkeep/domain/limits.js";
import maxBy from "lodash/maxBy.js";
import orderBy from "lodash/orderBy.js";
import sortBy from "lodash/sortBy.js";

import { cleanCell } from "../values/cells.js";
import { createRowLimitError, quoteCell } from "../errors.js";
import { assertColumnCount, MAX_COLUMN_COUNT } from "../formats/sheet.js";
import { RECORD_KINDS } from "../kinds/recordKinds.js";
import { countKnownHeadings } from "./headings.js";
import { createLayoutCheck, isFilled, isNumeric } from "./layoutRows.js";

const HEADING_SEARCH_ROW_COUNT = 50;

/** Returns `{ rowNumber, cells, width, knownCount }`, or undefined for an empty sheet. */
function findHeadingRow(sheet, kind) {
  if (sheet.headings) return { rowNumber: 0, cells: sheet.headings };

  const rows = sheet.leadingRows
    .map((cells, index) => ({ rowNumber: index + 1, cells }))
    .filter(({ cells }) => cells.some(isFilled))
    .slice(0, HEADING_SEARCH_ROW_COUNT)
    .map((row) => {
      const values = row.cells.slice(0, MAX_COLUMN_COUNT).filter(isFilled);
      return {
        ...row,
        width: values.length,
        knownCount: countKnownHeadings(
          RECORD_KINDS[kind].headingPatterns,
          values,
        ),
        hasNumber: values.some(isNumeric),
      };
    });

  // A title is narrower than the table, and a data row usually holds a number.
  const medianWidth = sortBy(rows, "width")[Math.floor((rows.length - 1) / 2)]
    ?.width;
  const wideRows = rows.filter(
    ({ width, knownCount }) => width >= medianWidth || knownCount > 1,
  );
  const candidates = wideRows.filter(
    ({ hasNumber, knownCount }) => !hasNumber || knownCount > 1,
  );
  const best = maxBy(candidates, "knownCount");
  return best?.knownCount > 0 ? best : maxBy(wideRows, "width");
}

function chooseSheet(sheets, { kind, sheet: sheetName }) {
  const namedSheets = sheets.filter(
    ({ name }) => !sheetName || name === sheetName,
  );
  if (namedSheets.length === 0 && sheetName)
    throw createFieldError(
      "sheet",
      `The file has no sheet named ${quoteCell(sheetName)}.`,
    );

  const candidates = namedSheets
    .map((sheet) => ({ sheet, headingRow: findHeadingRow(sheet, kind) }))
    .filter(({ headingRow }) => headingRow);
  if (candidates.length === 0)
    throw createFieldError("file", "This file is empty.");
  return orderBy(
    candidates,
    ["headingRow.knownCount", "headingRow.width"],
    ["desc", "desc"],
  )[0];
}

/** Names blank headings by their position and numbers repeated ones, so that each is unique. */
function toUniqueHeadings(cells) {
  const headings = new Set();
  cells.forEach((cell, index) => {
    const text = String(cleanCell(cell) ?? `Column ${index + 1}`).replace(
      /\s+/g,
      " ",
    );
    let heading = text;
    for (let count = 2; headings.has(heading); count += 1)
      heading = `${text} (${count})`;
    headings.add(heading);
  });
  return [...headings];
}

/**
 * Returns the table that suits `options.kind` best. Each of its `columns` is
 * `{ index, heading, samples, getCell(cells) }`, where `samples` are the first cleaned values.
 */
export function findTable(sheets, options) {
  const { sheet, headingRow } = chooseSheet(sheets, options);
  assertColumnCount(headingRow.cells.length);

  const sampleRows = sheet.leadingRows.slice(headingRow.rowNumber);
  return {
    sheetName: sheet.name,
    sheetNames: sheets
      .filter(({ name, leadingRows }) => name && leadingRows.length > 0)
      .map(({ name }) => name),
    epsg: sheet.epsg,
    columns: toUniqueHeadings(headingRow.cells).map((heading, index) => ({
      index,
      heading,
      getCell: (cells) => cells[index],
      samples: sampleRows
        .map((cells) => cleanCell(cells[index]))
        .filter((cell) => cell !== undefined),
    })),
    findLayoutProblem: createLayoutCheck(headingRow.cells, sampleRows),

    /** Visits each row below the headings that is not empty. */
    forEachRow(visit) {
      let rowCount = 0;
      sheet.forEachRow((cells, rowNumber) => {
        if (rowNumber <= headingRow.rowNumber || !cells.some(isFilled)) return;
        rowCount += 1;
        if (rowCount > MAX_IMPORT_ROWS) throw createRowLimitError();
        visit(cells, rowNumber);
      });
    },
  };
}

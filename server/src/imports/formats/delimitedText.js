import { createFieldError } from "@townkeep/domain/errors.js";
import Papa from "papaparse";

import { createRowLimitError } from "../errors.js";
import {
  assertColumnCount,
  LEADING_ROW_COUNT,
  MAX_ROW_NUMBER,
} from "./sheet.js";

const DELIMITERS = [",", ";", "\t", "|"];
const LEADING_TEXT_LENGTH = 1024 * 1024;

function createDelimitedSheet(text, delimiter) {
  // Fast mode would split the whole text into lines before the first step.
  const config = { delimiter, newline: "\n", fastMode: false };
  return {
    leadingRows: Papa.parse(text.slice(0, LEADING_TEXT_LENGTH), {
      ...config,
      preview: LEADING_ROW_COUNT,
    }).data,

    forEachRow(visit) {
      let rowNumber = 0;
      Papa.parse(text, {
        ...config,
        step({ data, errors }) {
          rowNumber += 1;
          if (rowNumber > MAX_ROW_NUMBER + 1) throw createRowLimitError();
          // After an unbalanced quote, the boundaries of all later rows are unknown.
          if (errors.length > 0) {
            throw createFieldError(
              "file",
              `Row ${rowNumber} has a quotation mark that is not closed properly. Correct it and try again.`,
            );
          }
          assertColumnCount(data.length);
          visit(data, rowNumber);
        },
      });
    },
  };
}

/**
 * One Sheet for each possible delimiter, of which the caller keeps the one with the best heading
 * row. Papa Parse's own guess counts fields, which title rows and decimal commas mislead.
 */
export function readDelimitedText(text) {
  const normalizedText = text.replace(/\r\n?/g, "\n");
  return DELIMITERS.map((delimiter) =>
    createDelimitedSheet(normalizedText, delimiter),
  );
}

/** The answers about one file carry over to the next file of its kind that has the same headings. */
import { hash } from "node:crypto";

import { IMPORT_KEY_FIELDS } from "@townkeep/domain/importFields.js";
import { mergeImportOptions } from "@townkeep/domain/imports.js";
import isEmpty from "lodash/isEmpty.js";
import isNil from "lodash/isNil.js";
import isPlainObject from "lodash/isPlainObject.js";
import omitBy from "lodash/omitBy.js";
import pick from "lodash/pick.js";

import {
  findImportAnswers,
  listImportEncodings,
} from "../queries/imports/imports.js";
import { findTable } from "./columns/table.js";
import { readSheets } from "./formats/readSheets.js";

// Defaults and matches are about one file's rows: benches and trash cans can share their headings.
const REMEMBERED_OPTIONS = [
  "columns",
  "values",
  "keepColumns",
  "fieldKinds",
  "encoding",
  "epsg",
  "dateOrder",
];

export function getHeadingsHash({ columns }) {
  return hash(
    "sha256",
    JSON.stringify(columns.map(({ heading }) => heading).sort()),
  );
}

export function pickAnswers({ rememberedDateOrder, ...options }) {
  return omitBy(
    {
      ...pick(options, REMEMBERED_OPTIONS),
      dateOrder: options.dateOrder ?? rememberedDateOrder,
    },
    (answer) => isNil(answer) || (isPlainObject(answer) && isEmpty(answer)),
  );
}

/** What the file itself declares or proves outranks a remembered answer. */
function applyAnswers(table, { epsg, dateOrder, ...answers }, options) {
  const namesKey = IMPORT_KEY_FIELDS[options.kind].some(
    (keyField) => options.columns[keyField],
  );
  return mergeImportOptions(
    {
      ...answers,
      encoding: undefined,
      epsg: table.epsg ? undefined : epsg,
      rememberedDateOrder: dateOrder,
    },
    options,
    { keyMatches: options.keyMatches ?? (namesKey ? "update" : "ask") },
  );
}

/** Reads `file`, and returns its `table`, the `rememberedAnswers` if any, and the `options` with them. */
export async function readTableWithAnswers(db, orgId, file, options) {
  const { kind, forgetAnswers } = options;
  async function readTable(encoding) {
    const table = findTable(await readSheets(file, encoding), options);
    const answers = forgetAnswers
      ? {}
      : findImportAnswers(db, orgId, {
          kind,
          headingsHash: getHeadingsHash(table),
        });
    return {
      table,
      rememberedAnswers: isEmpty(answers) ? null : answers,
      options: applyAnswers(table, answers, { ...options, encoding }),
    };
  }

  try {
    return await readTable(options.encoding);
  } catch (error) {
    if (error.question?.option !== "encoding" || options.encoding) throw error;
    // The headings cannot be read without an encoding, so each remembered one is tried.
    for (const encoding of listImportEncodings(db, orgId, kind)) {
      const result = await readTable(encoding).catch(() => undefined);
      if (result?.rememberedAnswers?.encoding === encoding) return result;
    }
    throw error;
  }
}

/** Compares rows with the stored records, and decides what each row does. It writes nothing. */
import { hash } from "node:crypto";

import {
  IMPORT_FIELDS,
  IMPORT_KEY_FIELDS,
} from "@townkeep/domain/importFields.js";
import isEmpty from "lodash/isEmpty.js";
import pickBy from "lodash/pickBy.js";
import toLower from "lodash/toLower.js";

import { listKeylessNames } from "../../queries/imports.js";
import { cleanCell } from "../values/cells.js";
import { createRowError, describeRowError, quoteCell } from "../errors.js";
import { RECORD_KINDS } from "../kinds/recordKinds.js";

const FIRST_RATE_WARNING =
  "this sets a first rate. Any earlier work stays unpriced until you price it in the record's editor.";
const SCAN_PAGE_SIZE = 1000;
// A spreadsheet keeps only so many digits of a coordinate. This is about a millimeter.
const COMPARED_DECIMAL_PLACES = 8;

/** `value` without the differences that a round trip through a file introduces. */
function toComparable(fieldName, value) {
  if (typeof value === "number") return value.toFixed(COMPARED_DECIMAL_PLACES);
  if (fieldName === "submittedAt") return value.replace(/\.\d+Z$/, "");
  return cleanCell(Array.isArray(value) ? value.join(" ") : value);
}

function getFingerprint(record, fieldNames) {
  const entries = fieldNames.map((fieldName) => [
    fieldName,
    toComparable(fieldName, record[fieldName]),
  ]);
  return hash("sha256", JSON.stringify(entries), "base64");
}

/** Maps the fingerprint of each row without a key to the number of stored records with its values. */
function countStoredMatches(rowReader, keyField, listPage) {
  const matchCounts = new Map();
  if (!rowReader.hasKeylessRows || listPage({ limit: 1 }).items.length === 0)
    return matchCounts;

  const fieldSets = new Map();
  rowReader.forEachRow(({ values }) => {
    if (!values || values[keyField]) return;
    const fieldNames = Object.keys(values);
    fieldSets.set(fieldNames.join(), fieldNames);
    matchCounts.set(getFingerprint(values, fieldNames), 0);
  });

  let cursor;
  do {
    const page = listPage({ limit: SCAN_PAGE_SIZE, cursor });
    for (const record of page.items) {
      for (const fieldNames of fieldSets.values()) {
        const fingerprint = getFingerprint(record, fieldNames);
        if (matchCounts.has(fingerprint))
          matchCounts.set(fingerprint, matchCounts.get(fingerprint) + 1);
      }
    }
    cursor = page.nextCursor;
  } while (cursor);
  return matchCounts;
}

/**
 * Returns `planRow(row)`, which must be called once for each row, in order. A plan has an
 * `outcome` and with it: "created" `input`; "updated" `stored` and `changes`; "unchanged" `stored`
 * if the row has a key; "skipped" `problem`. It may also have `warnings`.
 */
export function createRowPlanner(context, actor, { kind, rowReader }) {
  const { db } = context;
  const { defaults } = rowReader;
  const recordKind = RECORD_KINDS[kind];
  const fields = IMPORT_FIELDS[kind];
  const keyField = IMPORT_KEY_FIELDS[kind];
  const firstRowByKey = new Map();
  const firstRowByFingerprint = new Map();
  const matchCounts = countStoredMatches(rowReader, keyField, (page) =>
    recordKind.listPage(db, actor.orgId, page),
  );

  const keylessNames = new Set(
    fields.name
      ? listKeylessNames(db, actor.orgId, {
          tableName: kind,
          keyColumn: keyField,
        }).map(toLower)
      : [],
  );
  const sameNameWarning = `this adds a second record with a name that you already have. To update the first one instead, fill in its ${fields[keyField].label} in the app and in the file.`;

  function planCreate(input) {
    recordKind.assertAllowed?.(context, actor, input);
    const warnings = keylessNames.has(toLower(input.name))
      ? [sameNameWarning]
      : [];
    return { outcome: "created", input, warnings };
  }

  function findChanges(values, stored) {
    return pickBy(
      values,
      (value, fieldName) =>
        fieldName !== keyField &&
        value !== stored[fieldName] &&
        toComparable(fieldName, value) !==
          toComparable(fieldName, stored[fieldName]),
    );
  }

  function planKeyedRow({ rowNumber, values }) {
    const key = values[keyField];
    const describeKey = () => `${fields[keyField].label} ${quoteCell(key)}`;
    // Only another system's ids are case-sensitive.
    const normalizedKey = keyField === "externalId" ? key : key.toLowerCase();
    if (firstRowByKey.has(normalizedKey))
      throw createRowError(
        `${describeKey()} is already in row ${firstRowByKey.get(normalizedKey)}.`,
      );
    firstRowByKey.set(normalizedKey, rowNumber);

    const records = recordKind.listByKey(db, actor.orgId, key);
    if (records.length === 0)
      return planCreate(recordKind.buildInput({ ...defaults, ...values }));
    const identical = records.find((record) =>
      isEmpty(findChanges(values, record)),
    );
    if (identical) return { outcome: "unchanged", stored: identical };
    if (records.length > 1)
      throw createRowError(
        `${describeKey()} belongs to ${records.length} of your records, so it is unclear which to update.`,
      );

    const [stored] = records;
    const changes = findChanges(values, stored);
    recordKind.assertAllowed?.(context, actor, changes, stored);
    const warnings =
      changes.hourlyRate && stored.hourlyRate === 0 ? [FIRST_RATE_WARNING] : [];
    return { outcome: "updated", stored, changes, warnings };
  }

  function planKeylessRow({ rowNumber, values }) {
    // First, so that a row with too few values to be a record matches none.
    const input = recordKind.buildInput({ ...defaults, ...values });
    const fingerprint = getFingerprint(values, Object.keys(values));
    const firstRowNumber = firstRowByFingerprint.get(fingerprint);
    if (!firstRowNumber) firstRowByFingerprint.set(fingerprint, rowNumber);

    if (matchCounts.get(fingerprint) > 0) {
      matchCounts.set(fingerprint, matchCounts.get(fingerprint) - 1);
      return { outcome: "unchanged" };
    }
    if (firstRowNumber)
      throw createRowError(
        `This row has the same values as row ${firstRowNumber}.`,
      );
    return planCreate(input);
  }

  return function planRow(row) {
    if (row.problem) return { outcome: "skipped", problem: row.problem };
    try {
      return row.values[keyField] ? planKeyedRow(row) : planKeylessRow(row);
    } catch (error) {
      return { outcome: "skipped", problem: describeRowError(error, fields) };
    }
  };
}

/**
 * Compares rows with the stored records, and decides what each row does. It writes nothing.
 * A plan has its `row`, an `outcome`, and with it: "created" `input`; "updated" `stored` and
 * `changes`; "unchanged" `stored`; "skipped" `problem`. A match by key also has that `keyField`.
 */
import { getLocalDate } from "@townkeep/domain/calendar.js";
import { IMPORT_KEY_FIELDS } from "@townkeep/domain/importFields.js";
import chunk from "lodash/chunk.js";
import isEmpty from "lodash/isEmpty.js";
import isEqual from "lodash/isEqual.js";
import orderBy from "lodash/orderBy.js";
import pickBy from "lodash/pickBy.js";

import { groupIntoMap } from "../../utils/groupIntoMap.js";
import { getKeptLabel } from "../columns/keptColumns.js";
import { compactObject } from "../compactObject.js";
import { createRowError, describeRowError, quoteCell } from "../errors.js";
import { RECORD_KINDS } from "../kinds/recordKinds.js";
import { addRowWarning } from "../warnings.js";
import { findChanges, getFingerprint, measureMove } from "./compareValues.js";
import { findLikelyMatches } from "./likelyMatches.js";
import {
  assertKeyMatchesRelated,
  createLikelyMatchQuestion,
  FAR_MOVE_METERS,
} from "./matchQuestions.js";
import { createKeyLookup, generateUnmatchedRecords } from "./storedRecords.js";

const ROWS_PER_LOOKUP = 250;
const FIRST_RATE_WARNING =
  "this sets a first rate. Any earlier work stays unpriced until you price it in the record's editor.";
const FAR_MOVE_WARNING = `an existing record moves by more than ${FAR_MOVE_METERS} m. Check that this file does not use the same numbers for different things.`;

function planSkip(row, error, { fields }) {
  return {
    row,
    outcome: "skipped",
    problem: describeRowError(error, fields),
    missingField: error.missingField,
  };
}

function omitIgnoredKeys(values, { ignoredKeyFields }) {
  return ignoredKeyFields.length > 0
    ? pickBy(
        values,
        (value, fieldName) => !ignoredKeyFields.includes(fieldName),
      )
    : values;
}

function fitValues(row, base, { recordKind }) {
  return (
    recordKind.fitValues?.(row.values, base, (message) =>
      addRowWarning(row, message),
    ) ?? row.values
  );
}

function planCreate(row, scope) {
  const { recordKind, defaults, hasDefaults } = scope;
  const values = fitValues(row, defaults, scope);
  // An ignored key can still give the record its name.
  const input = recordKind.buildInput(
    values === row.values && !hasDefaults
      ? values
      : compactObject(Object.assign({}, defaults, values)),
  );
  return { row, outcome: "created", input: omitIgnoredKeys(input, scope) };
}

function planUpdate(row, stored, scope, keyField) {
  const values = omitIgnoredKeys(fitValues(row, stored, scope), scope);
  // Every plan stays in memory, so it holds one copy of each equal value.
  for (const fieldName of Object.keys(values)) {
    if (isEqual(stored[fieldName], values[fieldName]))
      stored[fieldName] = values[fieldName];
  }
  const changes = findChanges(values, stored, keyField);
  return {
    row,
    outcome: isEmpty(changes) ? "unchanged" : "updated",
    stored,
    changes,
    keyField,
  };
}

// Only another system's ids are case-sensitive.
function getComparableKey({ values }, keyField) {
  const key = values?.[keyField];
  return keyField === "externalId" ? key : key?.toLowerCase();
}

function findRepeatedKeys(rows, keyFields) {
  const keys = new Set();
  const repeatedKeys = new Set();
  for (const keyField of keyFields) {
    for (const row of rows) {
      const key = getComparableKey(row, keyField);
      if (keys.has(key)) repeatedKeys.add(key);
      else keys.add(key);
    }
  }
  return repeatedKeys;
}

/** One plan for each of `rows`: an update of the record that has its key, or else a new record. */
function planByKeys(rows, scope) {
  const { recordKind, keyFields, fields, timeZone } = scope;
  const repeatedKeys = findRepeatedKeys(rows, keyFields);
  const firstRowNumbers = new Map();
  const describeKey = (row, keyField) =>
    `${fields[keyField].label} ${quoteCell(row.values[keyField])}`;
  const getKeyDate = (record) =>
    recordKind.isKeyDated &&
    record[recordKind.dateField] &&
    getLocalDate(record[recordKind.dateField], timeZone);

  function isSameDay(values, stored) {
    const { isKeyDated, dateField } = recordKind;
    return (
      !(isKeyDated && values[dateField] && stored[dateField]) ||
      values[dateField] === stored[dateField] ||
      getKeyDate(values) === getKeyDate(stored)
    );
  }

  function assertFirstUse(identity, row, keyField) {
    if (firstRowNumbers.has(identity))
      throw createRowError(
        `${describeKey(row, keyField)} is already in row ${firstRowNumbers.get(identity)}.`,
      );
    firstRowNumbers.set(identity, row.rowNumber);
  }

  function planRow(row, keyLookups) {
    const { values } = row;
    const rowKeyFields = keyFields.filter((keyField) => values[keyField]);
    for (const keyField of rowKeyFields) {
      const key = getComparableKey(row, keyField);
      if (repeatedKeys.has(key))
        assertFirstUse(
          [keyField, getKeyDate(values), key].join(" "),
          row,
          keyField,
        );
    }

    for (const keyField of rowKeyFields) {
      const plans = keyLookups[keyField](values[keyField])
        .filter((stored) => isSameDay(values, stored))
        .map((stored) => planUpdate(row, stored, scope, keyField));
      if (plans.length === 0) continue;
      const plan =
        plans.length === 1
          ? plans[0]
          : plans.find(({ outcome }) => outcome === "unchanged");
      if (!plan)
        throw createRowError(
          `${describeKey(row, keyField)} belongs to ${plans.length} of your records, so it is unclear which to update.`,
        );
      assertFirstUse(plan.stored.id, row, keyField);
      return plan;
    }
    return planCreate(row, scope);
  }

  return chunk(rows, ROWS_PER_LOOKUP).flatMap((batch) => {
    const keyLookups = {};
    for (const keyField of keyFields)
      keyLookups[keyField] = createKeyLookup(
        scope,
        keyField,
        batch.map(({ values }) => values?.[keyField]),
      );
    return batch.map((row) => {
      if (row.problem) return { row, outcome: "skipped", problem: row.problem };
      try {
        return planRow(row, keyLookups);
      } catch (error) {
        return planSkip(row, error, scope);
      }
    });
  });
}

/** In place: a row without a key is unchanged if a stored record has all its values. */
function matchKeylessRows(plans, scope) {
  const { db, orgId, recordKind, keyFields, defaults } = scope;
  const keylessPlans = plans.filter(
    ({ input }) => input && !keyFields.some((keyField) => input[keyField]),
  );
  if (keylessPlans.length === 0) return;
  const getValues = ({ row }) =>
    omitIgnoredKeys(fitValues(row, defaults, scope), scope);

  const fieldSets = new Map();
  const plansByFingerprint = groupIntoMap(keylessPlans, (plan) => {
    const values = getValues(plan);
    // Kept columns are often empty, so with them there would be a set for almost every row.
    const fieldNames = Object.keys(values).filter(
      (fieldName) => !getKeptLabel(fieldName),
    );
    fieldSets.set(fieldNames.join(), fieldNames);
    return getFingerprint(values, fieldNames);
  });
  // Largest first, or a row with a subset of another row's values would match that row's record.
  const sortedFieldSets = orderBy([...fieldSets.values()], "length", "desc");
  for (const stored of generateUnmatchedRecords(db, orgId, recordKind, plans)) {
    const plan = sortedFieldSets
      .flatMap(
        (fieldNames) =>
          plansByFingerprint.get(getFingerprint(stored, fieldNames)) ?? [],
      )
      .find(
        (candidate) =>
          !candidate.stored &&
          planUpdate(candidate.row, stored, scope).outcome === "unchanged",
      );
    if (plan)
      Object.assign(plan, { outcome: "unchanged", stored, input: undefined });
  }

  if (recordKind.allowsIdenticalRows) return;
  const similarPlans = [...plansByFingerprint.values()]
    .filter((group) => group.length > 1)
    .flat();
  for (const [first, ...repeats] of groupIntoMap(similarPlans, ({ row }) =>
    JSON.stringify(row.values),
  ).values()) {
    const problem = `This row has the same values as row ${first.row.rowNumber}.`;
    for (const plan of repeats.filter(({ input }) => input))
      Object.assign(plan, { outcome: "skipped", problem, input: undefined });
  }
}

/** In place: updates the likely matches that the option `likelyMatches` accepts. Asks without it. */
function applyLikelyMatches(plans, scope) {
  const { db, orgId, recordKind, keyFields, options } = scope;
  const { kind, likelyMatches } = options;
  // An event with a number of its own is new.
  const newPlans = plans.filter(
    ({ input }) =>
      input &&
      !(recordKind.dateField && keyFields.some((keyField) => input[keyField])),
  );
  if (
    likelyMatches === "add" ||
    newPlans.length === 0 ||
    recordKind.listPage(db, orgId, { limit: 1 }).items.length === 0
  )
    return;

  const matches = findLikelyMatches(
    newPlans,
    generateUnmatchedRecords(db, orgId, recordKind, plans),
    {
      kind,
      isFileKnown: plans.some(({ stored }) => stored),
    },
  );
  const matchedPlans = newPlans.filter((plan) => matches.has(plan));
  const toUpdate = (plan) => planUpdate(plan.row, matches.get(plan), scope);
  if (!likelyMatches && matchedPlans.length > 0)
    throw createLikelyMatchQuestion(matchedPlans.map(toUpdate), scope);

  const acceptedRows = Array.isArray(likelyMatches) && new Set(likelyMatches);
  for (const plan of matchedPlans) {
    if (!acceptedRows || acceptedRows.has(plan.row.rowNumber))
      Object.assign(plan, toUpdate(plan), { input: undefined });
  }
}

function checkPlan(plan, checkWrite, scope) {
  const { row, outcome, stored, changes } = plan;
  if (outcome !== "created" && outcome !== "updated") return plan;
  if (stored && measureMove(stored, row.values) > FAR_MOVE_METERS)
    addRowWarning(row, FAR_MOVE_WARNING);
  if (changes?.hourlyRate && stored.hourlyRate === 0)
    addRowWarning(row, FIRST_RATE_WARNING);
  try {
    checkWrite?.(plan, (message) => addRowWarning(row, message));
    return plan;
  } catch (error) {
    return planSkip(row, error, scope);
  }
}

/** One plan for each of `rows`. `settings` is `{ options, mapping, fields, defaults, timeZone }`. */
export function planRows(context, actor, rows, settings) {
  const { kind, keyMatches } = settings.options;
  const recordKind = RECORD_KINDS[kind];
  const isIgnored = (keyField) =>
    keyMatches === "ignore" && settings.fields[keyField].type === "identifier";
  const scope = {
    ...settings,
    db: context.db,
    orgId: actor.orgId,
    recordKind,
    hasDefaults: !isEmpty(settings.defaults),
    keyFields: IMPORT_KEY_FIELDS[kind].filter(
      (keyField) => !isIgnored(keyField),
    ),
    ignoredKeyFields: IMPORT_KEY_FIELDS[kind].filter(isIgnored),
  };

  const plans = planByKeys(rows, scope);
  assertKeyMatchesRelated(plans, scope);
  matchKeylessRows(plans, scope);
  applyLikelyMatches(plans, scope);
  const checkWrite = recordKind.createPlanCheck?.(context, actor);
  return plans.map((plan) => checkPlan(plan, checkWrite, scope));
}

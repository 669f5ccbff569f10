/**
 * Compares rows with the stored records, and decides what each row does. It writes nothing.
 * A plan has its `row`, an `outcome`, and with it: "created" `input`; "updated" `stored` and
 * `changes`; "unchanged" `stored`; "skipped" `problem`. A match by key also has that `keyField`.
 */
import { IMPORT_KEY_FIELDS } from "@townkeep/domain/importFields.js";
import isEmpty from "lodash/isEmpty.js";

import { RECORD_KINDS } from "../kinds/recordKinds.js";
import { addRowWarning } from "../warnings.js";
import { measureMove } from "./compareValues.js";
import { matchKeylessRows } from "./keylessMatches.js";
import { planByKeys } from "./keyMatches.js";
import { findLikelyMatches } from "./likelyMatches.js";
import {
  assertKeyMatchesRelated,
  createLikelyMatchQuestion,
  FAR_MOVE_METERS,
} from "./matchQuestions.js";
import { planSkip, planUpdate } from "./rowPlans.js";
import { generateUnmatchedRecords } from "./storedRecords.js";

const FIRST_RATE_WARNING =
  "this sets a first rate. Any earlier work stays unpriced until you price it in the record's editor.";
const FAR_MOVE_WARNING = `an existing record moves by more than ${FAR_MOVE_METERS} m. Check that this file does not use the same numbers for different things.`;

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

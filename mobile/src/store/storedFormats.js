/** The versions of what the device stores beside the outbox: offline copies, drafts and the timer. */
import isPlainObject from "lodash/isPlainObject";

/** What the screens rely on in every order. A stored order that lacks one of these gains it. */
export const WORK_ORDER_DEFAULTS = {
  assignees: [],
  assigneeIds: [],
  logEntries: [],
  equipmentUses: [],
  outsideCosts: [],
  statusChanges: [],
  checklist: [],
  conditionRatings: [],
  issues: [],
  comments: [],
};

/** The empty log form. A stored draft that lacks one of these fields gains it. */
export const LOG_DRAFT_DEFAULTS = {
  // Where the times came from: "default", "duration", "typed" or "timer".
  spanSource: "default",
  // Timers' spans that wait to become the following drafts.
  nextSpans: [],
  overtime: false,
  splitShift: false,
  notes: "",
  materials: [],
  photoKeys: [],
};

/**
 * By query name or member value name. `migrations[0]` converts version 1 to version 2, and so on.
 * `fillDefaults` runs on every read, so a field that only needs a default needs no migration.
 */
const FORMATS = {
  getWorkOrder: {
    migrations: [],
    fillDefaults(workOrder) {
      const isComplete = Object.keys(WORK_ORDER_DEFAULTS).every(
        (fieldName) => fieldName in workOrder,
      );
      // A null updatedAt makes the next sync fetch the real values.
      return isComplete
        ? workOrder
        : { ...WORK_ORDER_DEFAULTS, ...workOrder, updatedAt: null };
    },
  },
  logDraft: {
    migrations: [
      // Version 1 did not record whether times were typed, so they are kept as if they were.
      ({ isTimed, ...draft }) => ({
        ...draft,
        spanSource: isTimed ? "timer" : "typed",
      }),
    ],
    fillDefaults: (draft) => ({ ...LOG_DRAFT_DEFAULTS, ...draft }),
  },
};

function getCurrentVersion(formatName) {
  return (FORMATS[formatName]?.migrations.length ?? 0) + 1;
}

function migrateValue(formatName, value, formatVersion) {
  const format = FORMATS[formatName];
  if (!format) return value;
  return format.fillDefaults(
    format.migrations
      .slice(formatVersion - 1)
      .reduce((migratedValue, migrate) => migrate(migratedValue), value),
  );
}

export function encodeQuery(queryKey, data) {
  return { queryKey, data, formatVersion: getCurrentVersion(queryKey[0]) };
}

/** `{ queryKey, data }` in the current format, or null for a copy that a later release stored. */
export function decodeQuery({ queryKey, data, formatVersion = 1 }) {
  const [formatName] = queryKey;
  if (formatVersion > getCurrentVersion(formatName)) return null;
  return { queryKey, data: migrateValue(formatName, data, formatVersion) };
}

// A name such as "logDraft:<id>" has the format "logDraft".
function getFormatName(valueName) {
  return valueName.split(":")[0];
}

/** The version sits beside an object's fields, so that a tab of the former release still reads it. */
export function encodeMemberValue(valueName, value) {
  if (!isPlainObject(value)) return value;
  return {
    ...value,
    formatVersion: getCurrentVersion(getFormatName(valueName)),
  };
}

export function decodeMemberValue(valueName, storedValue) {
  if (!isPlainObject(storedValue)) return storedValue;
  const { formatVersion = 1, ...value } = storedValue;
  return migrateValue(getFormatName(valueName), value, formatVersion);
}

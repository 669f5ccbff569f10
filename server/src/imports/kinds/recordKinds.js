/**
 * Connects each kind of import to the schemas, queries and operations of its records. A "stored"
 * record has `id` and its values under the names of the kind's fields.
 *
 * @typedef {object} RecordKind
 * @property {string} tableName Where its records are stored. Undo clears derived data in queries/imports/importedRecords.js.
 * @property {object} headingPatterns By field: `exact` and `loose` patterns, and `byValues`, which
 *   matches the headings under which the values alone may identify the column.
 * @property {{ fieldNames: string[], message: string }[]} requiredColumns One field of each group must be mapped.
 * @property {object} valuesSchema Validates any subset of the fields.
 * @property {string} nameField
 * @property {string} [dateField] Set for events, which unlike things are told apart by their date.
 * @property {string} [endDateField] Set with `dateField`.
 * @property {boolean} [storesEndDate] Without it, `endDateField` only marks a record as closed.
 * @property {boolean} [isKeyDated] A key with another `dateField` day is another record.
 * @property {boolean} [allowsIdenticalRows]
 * @property {boolean} [hasShape] Keeps the `shape` that a position has.
 * @property {Function} [refineMapping] `(mapping, options)` corrects guessed columns in place.
 * @property {Function} [loadReferences] `(db, orgId, { mapping, options })` → `{ storedNames, classFields }`.
 * @property {Function} [createCellRefiner] `(options)` → a function that corrects a row's cells in place.
 * @property {Function} [refineValues] `(values)` → a row's values, before they are validated.
 * @property {Function} [fitValues] `(values, base, warn)` → the values that apply over a stored record or the defaults.
 * @property {Function} buildInput `(values)` → the values of a new record, which may be `values` itself.
 * @property {object} [fallbackValues] What `createRecords` stores for the fields that an input lacks, if not null.
 * @property {Function} listByIds `(db, orgId, ids)` → stored records, in any order.
 * @property {Function} listPage `(db, orgId, page)` → a page of all stored records.
 * @property {Function} [createPlanCheck] `(context, actor)` → `check(plan, warn)`, which throws what the write would throw.
 * @property {Function} [sumValues] `(records)` → the result's `totals`.
 * @property {boolean} [indexesKeptValues] Each kept value enters an index, with its record's name.
 * @property {string} [referenceType] The audit log's record type of what the records refer to. An edit of one cancels a running import.
 * @property {Function} [createReferences] `(context, actor, plans, keptFields)` creates what the records refer to.
 *   It gives each of them to `context.noteCreated(tableName, id)`.
 * @property {Function} [restoreReferences] `(context, actor, formerReferences)` undoes the changes to stored
 *   references, which `createReferences` returns as a list of records with their `id`.
 * @property {Function} createRecords `(context, actor, inputs)` stores a batch. It takes each id from
 *   `context.allocateId(tableName)`, where `tableName` defaults to the kind's own.
 * @property {Function} patchRecord `(context, actor, id, changes)`
 * @property {Function} [patchRecords] `(context, actor, updates)` is patchRecord for a batch of `{ id, changes }`.
 * @property {Function} [getExtraUndoValues] `(plan, db)` → what an undo passes to patchRecord, besides the changed fields' former values.
 *
 * A kind whose file replaces all of its records has these in place of `tableName` and of all from `fitValues` on.
 * @property {Function} [planReplacement] `(context, actor, rows, settings)` → `{ plans, removed }`, where `removed` is a count.
 * @property {Function} [writeReplacement] `(context, actor, plans)` → the journal.
 * @property {Function} [undoReplacement] `(context, actor, journal)` → the counts of an undo.
 */
import { assets } from "./assets.js";
import { districts } from "./districts.js";
import { equipment } from "./equipment.js";
import { issues } from "./issues.js";
import { members } from "./members.js";
import { stockItems } from "./stockItems.js";
import { workOrders } from "./workOrders.js";

/** @type {Record<string, RecordKind>} */
export const RECORD_KINDS = {
  assets,
  equipment,
  members,
  issues,
  workOrders,
  districts,
  stockItems,
};

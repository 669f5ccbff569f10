/**
 * Everything that the outbox knows about each type of record that can be saved offline.
 * The keys are stored in outbox items, so a released one is never renamed.
 *
 * @typedef {object} RecordType
 * @property {string} label
 * @property {string} icon
 * @property {object} requests The API method of each action. A photo is attached with `patch`.
 * @property {(item, format) => object} describe The `title` and `subtitle` of an item's card.
 * @property {string[]} [parentFields] Payload fields, besides the item's `workOrderId`, that may
 *   name an unsent record. The item waits for that record's creation and is discarded with it.
 * @property {string} [mediaFieldName] The API's list of its uploads, if that is not "photoKeys".
 * @property {string} [orderListName] The list in a work order's detail that holds these records.
 * @property {(record) => object} [deriveFields] What the server would calculate for the record.
 * @property {(workOrder, item) => object} [changeOrder] The fields of its order that a new record changes.
 * @property {(queryClient, record, item) => void} [cacheRecord] Stores an accepted record in the cached
 *   queries other than its order's detail.
 * @property {(feedback, record) => void} [announceCreation] Tells the member of an accepted new record.
 * @property {string} [editScreenName] Takes the route parameters `id` and `workOrderId`.
 * @property {boolean} [isMovable] Whether it can be moved to another work order.
 * @property {boolean} [isFinalOnceAccepted] Whether the server refuses edits to its fields.
 */
import { CONDITION_LABELS } from "@townkeep/domain/assetClasses.js";
import { resolveResult } from "@townkeep/domain/checklists.js";
import {
  calculateEquipmentCents,
  calculateLaborCents,
  calculateMaterialsCents,
} from "@townkeep/domain/costing.js";
import { WORK_ORDER_STATUS_LABELS } from "@townkeep/domain/enums.js";
import {
  findSupersedingChange,
  isNoOpTransition,
} from "@townkeep/domain/lifecycle.js";
import { toAmount } from "@townkeep/domain/money.js";
import { formatDay } from "@townkeep/domain/timesheets/payPeriods.js";

import { describeChecklistChange } from "../../utils/edits/describeChecklistChange";
import { joinFacts } from "../../utils/text";
import { formatHours, getCodeLabel } from "../../utils/timesheets";
import { cacheAcceptedAsset, cacheAcceptedRating } from "../assetQueries";
import { createHoursCacher } from "../ownHoursQueries";
import { cacheAcceptedOrder } from "./unsentOrders";
import { cacheComment } from "../threadQueries";

function describeWork({ action, payload, preview }, format) {
  return {
    subtitle: joinFacts(
      preview.memberName ?? preview.equipmentName,
      action === "create" && format.formatSpan(payload),
    ),
  };
}

function predictStatus(workOrder, { ownerId, payload }) {
  const { status, invoiceId, statusChanges = [] } = workOrder;
  const changesNothing =
    status === "cancelled" ||
    invoiceId ||
    isNoOpTransition(workOrder, payload) ||
    findSupersedingChange(
      { status, statusChanges },
      { by: ownerId, at: payload.at },
    );
  return changesNothing ? {} : { status: payload.to };
}

/** @type {Object<string, RecordType>} */
export const RECORD_TYPES = {
  workOrder: {
    label: "New job",
    icon: "construct-outline",
    requests: { create: "createWorkOrder" },
    describe: ({ payload }) => ({ subtitle: payload.address }),
    parentFields: ["assetId"],
    cacheRecord: cacheAcceptedOrder,
  },

  logEntry: {
    label: "Log entry",
    icon: "time-outline",
    requests: {
      create: "createLogEntry",
      patch: "patchLogEntry",
      delete: "deleteLogEntry",
    },
    describe: describeWork,
    orderListName: "logEntries",
    deriveFields: (entry) => ({
      // A field worker's device does not know a colleague's rate, and the entries that My hours
      // stores have no `overtimeMultiplier` or `materials`.
      laborCost:
        typeof entry.hourlyRate === "number" && entry.overtimeMultiplier
          ? toAmount(calculateLaborCents(entry))
          : undefined,
      materialsCost: toAmount(calculateMaterialsCents(entry.materials ?? [])),
    }),
    changeOrder: ({ status }) =>
      status === "open" ? { status: "in_progress" } : {},
    cacheRecord: createHoursCacher("logEntries"),
    editScreenName: "EditLogEntry",
    isMovable: true,
  },

  equipmentUse: {
    label: "Equipment use",
    icon: "bus-outline",
    requests: {
      create: "createEquipmentUse",
      patch: "patchEquipmentUse",
      delete: "deleteEquipmentUse",
    },
    describe: describeWork,
    orderListName: "equipmentUses",
    deriveFields: (use) => ({ cost: toAmount(calculateEquipmentCents(use)) }),
    editScreenName: "EditEquipmentUse",
    isMovable: true,
  },

  otherHours: {
    label: "Timesheet entry",
    icon: "calendar-clear-outline",
    requests: {
      create: "createOtherHours",
      patch: "patchOtherHours",
      delete: "deleteOtherHours",
    },
    describe: ({ preview: { summary } }) => ({
      subtitle: joinFacts(
        summary.memberName,
        `${getCodeLabel(summary)} ${formatHours(summary.hours)} h`,
        formatDay(summary.date),
      ),
    }),
    cacheRecord: createHoursCacher("otherHours"),
    editScreenName: "EditOtherHours",
  },

  statusChange: {
    label: "Status change",
    icon: "flag-outline",
    requests: { create: "changeStatus" },
    describe: ({ payload }) => ({
      title: `Status: ${WORK_ORDER_STATUS_LABELS[payload.to]}`,
      subtitle: payload.note,
    }),
    orderListName: "statusChanges",
    changeOrder: predictStatus,
  },

  checklistItem: {
    label: "Checklist item",
    icon: "checkbox-outline",
    requests: { patch: "patchChecklistItem" },
    describe: ({ payload, preview }) => ({
      title: describeChecklistChange(payload),
      subtitle: joinFacts(preview.text, payload.note),
    }),
    orderListName: "checklist",
    deriveFields: (item) => ({
      result: resolveResult(item),
      ...(!item.done && { doneAt: null, doneByName: null }),
    }),
  },

  comment: {
    label: "Comment",
    icon: "chatbubble-outline",
    requests: {
      create: "createComment",
      patch: "patchComment",
      delete: "deleteComment",
    },
    describe: ({ payload }) => ({ subtitle: payload.text }),
    parentFields: ["issueId", "assetId"],
    mediaFieldName: "mediaKeys",
    orderListName: "comments",
    cacheRecord: cacheComment,
    editScreenName: "EditComment",
  },

  asset: {
    label: "New asset",
    icon: "cube-outline",
    requests: { create: "createAsset" },
    describe: ({ payload }) => ({
      subtitle: joinFacts(payload.name, payload.tag),
    }),
    deriveFields: () => ({ conditionRatings: [], pastWork: [] }),
    cacheRecord: cacheAcceptedAsset,
    announceCreation(feedback, { name, tag, wasTagTaken }) {
      if (wasTagTaken)
        feedback.showToast(
          `Another asset has that tag, so ${name} was saved as “${tag}”. Tell the office if they are the same.`,
          { isPersistent: true },
        );
    },
  },

  conditionRating: {
    label: "Condition rating",
    icon: "speedometer-outline",
    requests: { create: "createConditionRating" },
    describe: ({ payload, preview }) => ({
      title: `Condition: ${CONDITION_LABELS[payload.condition]}`,
      subtitle: preview.assetName,
    }),
    parentFields: ["assetId"],
    orderListName: "conditionRatings",
    cacheRecord: cacheAcceptedRating,
  },

  issue: {
    label: "Problem report",
    icon: "megaphone-outline",
    requests: { create: "createIssue", patch: "patchIssue" },
    describe: ({ payload }) => ({ subtitle: payload.text }),
    // A clerk must have time to read the number to the caller.
    announceCreation: (feedback, { number, address, channel }) =>
      feedback.showToast(joinFacts(`Saved as report #${number}`, address), {
        isPersistent: channel !== "crew",
      }),
    parentFields: ["assetId"],
    editScreenName: "EditProblem",
    isFinalOnceAccepted: true,
  },
};

/** The type of an outbox item or target. */
export function getRecordType({ recordType }) {
  return RECORD_TYPES[recordType];
}

/** The ids of the records that must be on the server before `item` can be sent. */
export function getParentIds(item) {
  const { parentFields = [] } = getRecordType(item);
  return [
    item.workOrderId,
    ...parentFields.map((fieldName) => item.payload[fieldName]),
  ].filter((id) => id && id !== item.recordId);
}

import { splitImportedCost } from "@townkeep/domain/importedWork.js";
import { isUnfinished } from "@townkeep/domain/lifecycle.js";
import {
  MAX_DECIMAL_VALUE,
  MAX_TITLE_LENGTH,
  MIN_TITLE_LENGTH,
} from "@townkeep/domain/limits.js";
import { toAmount } from "@townkeep/domain/money.js";
import { COST_KINDS } from "@townkeep/domain/orderCost.js";
import {
  buildPatchSchema,
  createTextSchema,
  timestampSchema,
} from "@townkeep/domain/schemas/fields.js";
import { workOrderFields } from "@townkeep/domain/schemas/workOrders.js";
import { formatNumber } from "@townkeep/domain/format.js";
import compact from "lodash/compact.js";
import memoize from "lodash/memoize.js";
import round from "lodash/round.js";
import sum from "lodash/sum.js";
import sumBy from "lodash/sumBy.js";
import truncate from "lodash/truncate.js";
import { z } from "zod/v3";

import { findAssetByTag } from "../../queries/assets/assets.js";
import {
  hasOwnOrder,
  isOrderWorkedOn,
  listImportedOrders,
  listImportedOrdersByIds,
} from "../../queries/imports/importedOrders.js";
import { listAllWorkTypes } from "../../queries/planning/workTypes.js";
import { getKeptLabel } from "../columns/keptColumns.js";
import { createMissingFieldError, createRowError } from "../errors.js";
import { headingPatterns } from "./workOrderHeadings.js";
import {
  createImportedOrders,
  createWorkTypes,
  getFormerLinks,
  patchImportedOrders,
} from "./workOrderWrites.js";

const MAX_ORDER_COST = 100_000_000;

function createTotalSchema(min, max) {
  const message = `Enter a number from ${formatNumber(min)} to ${formatNumber(max)}.`;
  return z.number().min(min, message).max(max, message);
}

const costSchema = createTotalSchema(-MAX_ORDER_COST, MAX_ORDER_COST);

const valuesSchema = buildPatchSchema({
  ...workOrderFields,
  externalId: createTextSchema(),
  title: createTextSchema(MAX_TITLE_LENGTH),
  workType: createTextSchema(MAX_TITLE_LENGTH),
  createdAt: timestampSchema,
  finishedAt: timestampSchema,
  assetTag: createTextSchema(),
  assignees: createTextSchema(1000),
  quantity: createTotalSchema(0, MAX_DECIMAL_VALUE),
  laborHours: createTotalSchema(0, MAX_DECIMAL_VALUE),
  laborCost: costSchema,
  equipmentCost: costSchema,
  materialsCost: costSchema,
  outsideCost: costSchema,
  totalCost: costSchema,
});

function toTitle(text) {
  const title = truncate(text.split("\n")[0], {
    length: MAX_TITLE_LENGTH,
    omission: "…",
  });
  return title.length < MIN_TITLE_LENGTH ? `Work order ${title}` : title;
}

/** Moves the kept columns, and the whole of a title that is too long, into the description. */
function refineValues(rowValues) {
  const values = {};
  const keptLines = [];
  for (const [fieldName, value] of Object.entries(rowValues)) {
    const label = getKeptLabel(fieldName);
    if (label) keptLines.push(`${label}: ${value}`);
    else values[fieldName] = value;
  }
  if (values.title) values.title = toTitle(values.title);
  const isTitleCut = values.title && !values.title.endsWith(rowValues.title);
  const description = compact([
    isTitleCut && rowValues.title,
    values.description,
    ...keptLines,
  ]).join("\n");
  if (description) values.description = description;
  if (values.finishedAt) values.status ??= "completed";
  return values;
}

function hasCostOrHours(values) {
  return Boolean(
    values.totalCost ||
    values.laborHours ||
    COST_KINDS.some(({ field }) => values[field]),
  );
}

function isUndatedPastWork(values) {
  return (
    !values.createdAt &&
    !values.finishedAt &&
    (!isUnfinished(values) || hasCostOrHours(values))
  );
}

function createPlanCheck({ db }, { orgId }) {
  const hasAsset = memoize((tag) => Boolean(findAssetByTag(db, orgId, tag)));
  return ({ row, stored, input, changes }, warn) => {
    const values = stored ? Object.assign({}, stored, changes) : input;
    if (stored && isOrderWorkedOn(db, stored.id))
      throw createRowError(
        "This order has been worked on or edited here since it was imported, so a file no longer changes it.",
      );
    if (
      !stored &&
      hasOwnOrder(db, orgId, {
        number: Number(values.externalId),
        createdAt: values.createdAt,
      })
    )
      throw createRowError(
        "This order was made in Townkeep, so a file does not change it.",
      );
    if (values.assetTag && !hasAsset(values.assetTag))
      warn(
        "no asset has this tag, so the order keeps it as text. To link the two, import the assets first.",
      );
    if (input?.status === "open" && !row.values.status && hasCostOrHours(input))
      warn(
        "the order has hours or costs but no status or finishing date, so it arrives as open.",
      );
    if (input && isUndatedPastWork(input))
      warn(
        "the order has no creation or finishing date, so reports and budgets will count it as today’s work.",
      );
    if (values.totalCost && splitImportedCost(values).remainderCents !== 0)
      warn(
        COST_KINDS.some(({ field }) => values[field])
          ? "the total cost is not the sum of its parts. The difference counts as outside costs."
          : "the total cost is not split into labor, equipment and materials, so it counts as outside costs.",
      );
  };
}

export const workOrders = {
  tableName: "work_orders",
  headingPatterns,
  requiredColumns: [
    {
      fieldNames: ["title", "workType", "description", "externalId"],
      message: "Which column says what each job was, or holds its number?",
    },
  ],
  valuesSchema,
  nameField: "title",
  dateField: "createdAt",
  endDateField: "finishedAt",
  storesEndDate: true,
  isKeyDated: true,
  allowsIdenticalRows: true,
  loadReferences: (db, orgId) => ({
    storedNames: {
      workType: listAllWorkTypes(db, orgId).map(({ name }) => name),
    },
  }),
  refineValues,

  buildInput(values) {
    const subject =
      values.title ??
      values.workType ??
      values.description ??
      (values.externalId && `Work order ${values.externalId}`);
    if (!subject)
      throw createMissingFieldError(
        "title",
        "An order needs a title, work type, description or number, and this row has none.",
      );
    return {
      title: toTitle(subject),
      status: "open",
      priority: "normal",
      ...values,
    };
  },

  listByIds: listImportedOrdersByIds,
  listPage: listImportedOrders,
  createPlanCheck,

  sumValues: (records) => ({
    totalCost: toAmount(
      sumBy(records, (values) =>
        sum(Object.values(splitImportedCost(values).cents)),
      ),
    ),
    laborHours: round(
      sumBy(records, ({ laborHours = 0 }) => laborHours),
      2,
    ),
  }),

  referenceType: "workType",
  createReferences: createWorkTypes,
  createRecords: createImportedOrders,
  patchRecord: (context, actor, id, changes) =>
    patchImportedOrders(context, actor, [{ id, changes }]),
  patchRecords: patchImportedOrders,
  getExtraUndoValues: getFormerLinks,
};

/**
 * The lists that export as CSV. `listPage(context, viewer, query)` reads a page as its screen does, and
 * `columns` maps each heading to a function from `(record, timeZone)` to the cell. A list whose
 * columns depend on stored data has `extendColumns(columns, db, { viewer, query })`.
 */
import {
  INVOICE_STATUS_LABELS,
  ISSUE_CHANNEL_LABELS,
  ISSUE_STATE_LABELS,
  PRIORITY_LABELS,
} from "@townkeep/domain/enums.js";
import { IMPORT_FIELDS } from "@townkeep/domain/importFields.js";
import { listOrderFields } from "@townkeep/domain/orderFields.js";
import { assetListQuerySchema } from "@townkeep/domain/schemas/assets.js";
import { equipmentListQuerySchema } from "@townkeep/domain/schemas/equipment.js";
import { invoiceListQuerySchema } from "@townkeep/domain/schemas/invoices.js";
import { issueListQuerySchema } from "@townkeep/domain/schemas/issues.js";
import { memberListQuerySchema } from "@townkeep/domain/schemas/members.js";
import { workOrderListQuerySchema } from "@townkeep/domain/schemas/workOrders.js";
import moment from "moment-timezone";

import { getToday } from "../operations/shared/getToday.js";
import { presentAssets } from "../presenters/assets.js";
import { listWorkOrderPage } from "../presenters/workOrderPage.js";
import { listAssets } from "../queries/assets/assets.js";
import { listEquipment } from "../queries/equipment.js";
import { listInvoices } from "../queries/invoices/invoices.js";
import { listIssues } from "../queries/issues/issueLists.js";
import { listMembers } from "../queries/accounts/members.js";
import { isStoredField } from "../queries/workOrders/orderFieldSql.js";
import { extendAssetColumns } from "./assetColumns.js";

// Spreadsheets recognize this form as a date in every locale, and none accepts a UTC offset.
function formatLocalTime(timestamp, timeZone) {
  return (
    timestamp &&
    moment.tz(new Date(timestamp), timeZone).format("YYYY-MM-DD HH:mm:ss")
  );
}

function formatField(value, { type, labels }, timeZone) {
  if (type === "enum") return labels[value];
  if (type === "boolean") return value ? "Yes" : "No";
  if (type === "urls") return value.join(" ");
  if (type === "timestamp") return formatLocalTime(value, timeZone);
  return value;
}

/** The columns that an import of `kind` reads back. */
function buildImportableColumns(kind) {
  return Object.fromEntries(
    Object.entries(IMPORT_FIELDS[kind])
      .filter(([, field]) => !field.isAlternative && field.type !== "closure")
      .map(([fieldName, field]) => [
        field.label,
        (record, timeZone) => formatField(record[fieldName], field, timeZone),
      ]),
  );
}

function listAssetPage({ db }, viewer, query) {
  const { items, nextCursor } = listAssets(db, viewer.orgId, query);
  return { items: presentAssets(db, viewer, items), nextCursor };
}

function formatOrderField(order, { name, kind, labels, nameField }) {
  if (kind === "choice") return labels[order[name]];
  if (kind === "flag") return order[name] ? "Yes" : "No";
  return order[nameField];
}

function isExportedOrderField({ kind, nameField }, name) {
  return kind === "record" ? Boolean(nameField) : isStoredField(name);
}

// The other fields come last, so that a new one moves no column that a spreadsheet refers to.
const { Status, Category, Asset, ...otherOrderFieldColumns } =
  Object.fromEntries(
    listOrderFields(isExportedOrderField).map((field) => [
      field.label,
      (order) => formatOrderField(order, field),
    ]),
  );

export const EXPORTED_LISTS = {
  assets: {
    permission: "manageAssets",
    querySchema: assetListQuerySchema,
    listPage: listAssetPage,
    columns: buildImportableColumns("assets"),
    extendColumns: extendAssetColumns,
  },
  equipment: {
    permission: "manageEquipment",
    querySchema: equipmentListQuerySchema,
    listPage: ({ db }, { orgId }, query) => listEquipment(db, orgId, query),
    columns: buildImportableColumns("equipment"),
  },
  members: {
    permission: "manageFieldStaff",
    querySchema: memberListQuerySchema,
    listPage: ({ db }, { orgId }, query) => listMembers(db, orgId, query),
    columns: buildImportableColumns("members"),
  },
  issues: {
    permission: "triageIssues",
    querySchema: issueListQuerySchema,
    listPage: ({ db }, { orgId }, query) => listIssues(db, orgId, query),
    columns: {
      ...buildImportableColumns("issues"),
      Status: ({ state }) => ISSUE_STATE_LABELS[state],
      "Work order": ({ workOrderNumber }) => workOrderNumber,
      "Reason for rejection": ({ rejectReason }) => rejectReason,
      "Townkeep number": ({ number }) => number,
      Channel: ({ channel }) => ISSUE_CHANNEL_LABELS[channel],
      Urgent: ({ urgent }) => (urgent ? "Yes" : "No"),
      "Decided by": ({ decidedByName }) => decidedByName,
    },
  },
  "work-orders": {
    permission: "manageWorkOrders",
    querySchema: workOrderListQuerySchema,
    listPage: listWorkOrderPage,
    columns: {
      Number: ({ number }) => number,
      Title: ({ title }) => title,
      Status,
      Priority: ({ priority }) => PRIORITY_LABELS[priority],
      Category,
      Assignees: ({ assignees }) =>
        assignees.map(({ name }) => name).join("; "),
      "Due date": ({ dueDate }) => dueDate,
      Cost: ({ costTotal }) => costTotal,
      Asset,
      "Asset tag": ({ assetTag }) => assetTag,
      Address: ({ address }) => address,
      Latitude: ({ lat }) => lat,
      Longitude: ({ lng }) => lng,
      Created: ({ createdAt }, timeZone) =>
        formatLocalTime(createdAt, timeZone),
      Finished: ({ finishedAt }, timeZone) =>
        formatLocalTime(finishedAt, timeZone),
      Description: ({ description }) => description,
      "Account code": ({ accountCode }) => accountCode,
      "Target date": ({ targetDate }) => targetDate,
      Quantity: ({ quantity }) => quantity,
      Unit: ({ unit }) => unit,
      "Failed items": ({ failedCount }) => failedCount,
      ...otherOrderFieldColumns,
    },
  },
  invoices: {
    permission: "manageInvoices",
    querySchema: invoiceListQuerySchema,
    listPage: (context, { orgId }, query) =>
      listInvoices(context.db, orgId, {
        ...query,
        today: getToday(context, orgId),
      }),
    columns: {
      Number: ({ number }) => number,
      Status: ({ status }) => INVOICE_STATUS_LABELS[status],
      "Bill to": ({ billTo }) => billTo,
      "Billing address": ({ billToAddress }) => billToAddress,
      Reference: ({ reference }) => reference,
      Subtotal: ({ subtotal }) => subtotal,
      "Tax rate (%)": ({ taxRatePct }) => taxRatePct,
      Tax: ({ tax }) => tax,
      Total: ({ total }) => total,
      Issued: ({ issuedAt }, timeZone) => formatLocalTime(issuedAt, timeZone),
      "Due date": ({ dueDate }) => dueDate,
      Paid: ({ paidAt }, timeZone) => formatLocalTime(paidAt, timeZone),
      Note: ({ note }) => note,
      Balance: ({ balance }) => balance,
      "Days late": ({ daysOverdue }) => daysOverdue,
    },
  },
};

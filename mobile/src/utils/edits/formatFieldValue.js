import { FIELD_KIND_LABELS } from "@townkeep/domain/assetClasses.js";
import {
  ASSET_TYPE_LABELS,
  CATEGORY_LABELS,
  EQUIPMENT_STATUS_LABELS,
  getLabel,
  ISSUE_CHANNEL_LABELS,
  PRIORITY_LABELS,
  RECURRENCE_UNIT_LABELS,
  ROLE_LABELS,
} from "@townkeep/domain/enums.js";
import { formatCalendarDate, formatNumber } from "@townkeep/domain/format.js";
import { OTHER_HOURS_LABELS } from "@townkeep/domain/timesheets/hourLines.js";
import isPlainObject from "lodash/isPlainObject";
import moment from "moment";

const ENUM_LABELS = {
  category: CATEGORY_LABELS,
  channel: ISSUE_CHANNEL_LABELS,
  code: OTHER_HOURS_LABELS,
  priority: PRIORITY_LABELS,
  role: ROLE_LABELS,
  status: EQUIPMENT_STATUS_LABELS,
  type: ASSET_TYPE_LABELS,
  unit: RECURRENCE_UNIT_LABELS,
};

const FORMATTERS = {
  start: (start, format) => format.formatDateTime(start),
  end: (end, format) => format.formatDateTime(end),
  submittedAt: (time, format) => format.formatDateTime(time),
  amount: (amount, format) => format.formatMoney(amount),
  hourlyRate: (rate, format) => format.formatRate(rate),
  unitPrice: (price, format) => format.formatUnitPrice(price),
  unitCost: (cost, format) => format.formatUnitPrice(cost),
  replacementCost: (cost, format) => format.formatMoney(cost),
  months: (months) =>
    months.map((month) => moment.monthsShort(month - 1)).join(", ") ||
    "All year",
  budgets: (budgets, format) =>
    budgets
      .map(
        ({ fiscalYear, amount }) =>
          `${fiscalYear}: ${format.formatMoney(amount)}`,
      )
      .join(", "),
  fields: (fields) =>
    fields
      .map(
        ({ label, kind, choices }) =>
          `${label}: ${kind === "choice" ? choices.join(", ") : getLabel(FIELD_KIND_LABELS, kind)}`,
      )
      .join("\n"),
  mediaKeys: (keys) => String(keys.length),
  backingPhotoKeys: (keys) => String(keys.length),
  photoKeys: (keys) => String(keys.length),
  materials: (materials, format) =>
    materials
      .map(
        ({ desc, qty, unitCost }) =>
          `${desc} ${formatNumber(qty)} × ${format.formatUnitPrice(unitCost)}`,
      )
      .join(", "),
};

/** Any field's stored value as text, or "" when it is empty. `format` is from useFormat. */
export function formatFieldValue(fieldName, value, { format, namesById }) {
  const formatPart = (name, part) =>
    formatFieldValue(name, part, { format, namesById });

  if (value === null || value === undefined) return "";
  if (Object.hasOwn(FORMATTERS, fieldName))
    return FORMATTERS[fieldName](value, format);
  if (Array.isArray(value))
    return value.map((item) => formatPart(fieldName, item)).join(", ");
  if (isPlainObject(value))
    return Object.entries(value)
      .map(([name, part]) => formatPart(name, part))
      .join(" ");
  if (typeof value === "boolean") return value ? "yes" : "no";
  if (/Ids?$/.test(fieldName)) return namesById.get(value) ?? "another";
  if (/^date$|Date$/.test(fieldName)) return formatCalendarDate(value);
  const labels = ENUM_LABELS[fieldName] ?? {};
  return Object.hasOwn(labels, value) ? labels[value] : String(value);
}

import { listSubtotalParts } from "@townkeep/domain/backingSheet.js";
import {
  formatCalendarDate,
  formatDate,
  formatDuration,
  formatMoney,
  formatNumber,
  formatOrderLocation,
  formatUnitPrice,
} from "@townkeep/domain/format.js";
import { formatPosition, hasPosition } from "@townkeep/domain/geo.js";
import { sumAmounts } from "@townkeep/domain/money.js";
import { formatBillName } from "@townkeep/domain/outsideCosts.js";
import { formatQuantity } from "@townkeep/domain/quantities.js";

import { getWorkOrderName } from "../utils/text";
import { markup } from "./markup";
import { renderFacts, renderSection, renderTable, renderTotals } from "./parts";
import { renderPhotos } from "./photos";

function getLaborName({ jobTitle, overtimeMultiplier }) {
  return (jobTitle ?? "Staff") + (overtimeMultiplier ? ", overtime" : "");
}

function formatHourlyRate({ hourlyRate, overtimeMultiplier }, currency) {
  const rate = `${formatUnitPrice(hourlyRate, currency)}/h`;
  return overtimeMultiplier
    ? `${formatNumber(overtimeMultiplier)} × ${rate}`
    : rate;
}

const TIME_COLUMNS = {
  Hours: ({ durationMs }) => formatDuration(durationMs),
  Rate: formatHourlyRate,
};

/** Each table has a date, a name, its `detailColumns` and a cost. */
const COST_TABLES = [
  {
    listName: "labor",
    heading: "Labor",
    getName: getLaborName,
    detailColumns: TIME_COLUMNS,
  },
  {
    listName: "equipment",
    heading: "Equipment",
    getName: ({ name }) => name,
    detailColumns: TIME_COLUMNS,
  },
  {
    listName: "materials",
    heading: "Material",
    getName: ({ desc }) => desc,
    detailColumns: {
      Quantity: ({ qty, unit }) => formatQuantity({ quantity: qty, unit }),
      "Unit price": ({ unitCost }, currency) =>
        formatUnitPrice(unitCost, currency),
    },
  },
  {
    listName: "bills",
    heading: "Outside bill",
    getName: (bill) => formatBillName({ ...bill, amount: bill.cost }),
    detailColumns: {},
  },
];

function renderCostTable({ heading, getName, detailColumns }, rows, currency) {
  const numericColumns = {
    ...detailColumns,
    Cost: ({ cost }) => formatMoney(cost, currency),
  };
  const totals = {
    Cost: formatMoney(sumAmounts(rows.map(({ cost }) => cost)), currency),
  };
  const columns = [
    {
      heading: "Date",
      width: 14,
      isUnwrapped: true,
      getValue: ({ date }) => formatCalendarDate(date),
    },
    { heading, getValue: getName },
    ...Object.entries(numericColumns).map(([columnHeading, getValue]) => ({
      heading: columnHeading,
      width: 17,
      isNumeric: true,
      getValue: (row) => getValue(row, currency),
      total: rows.length > 1 ? totals[columnHeading] : undefined,
    })),
  ];
  return (
    rows.length > 0 && markup`<section>${renderTable(columns, rows)}</section>`
  );
}

function renderOrder(workOrder, { currency, timeZone }, photoUris) {
  const { reportedAt, finishedAt, costTotal, photoKeys } = workOrder;
  const facts = [
    { label: "Place", value: formatOrderLocation(workOrder) },
    {
      label: "Position",
      value: hasPosition(workOrder) && formatPosition(workOrder),
    },
    { label: "Reported", value: formatDate(reportedAt, timeZone) },
    {
      label: "Completed",
      value: finishedAt && formatDate(finishedAt, timeZone),
    },
  ];
  return [
    markup`<section><h3>${getWorkOrderName(workOrder)}</h3>${renderFacts(facts)}</section>`,
    COST_TABLES.map((table) =>
      renderCostTable(table, workOrder[table.listName], currency),
    ),
    renderTotals([
      { label: "Cost of the work", value: formatMoney(costTotal, currency) },
    ]),
    photoKeys.length > 0 &&
      renderSection("Photos", renderPhotos(workOrder, photoUris)),
  ];
}

function renderSubtotalParts(invoice, sheet) {
  const { currency } = invoice.issuer;
  const parts = listSubtotalParts(invoice, sheet);
  const columns = [
    { heading: "The invoice, before tax", getValue: ({ label }) => label },
    {
      heading: "Amount",
      width: 17,
      isNumeric: true,
      getValue: ({ amount }) => formatMoney(amount, currency),
      total: formatMoney(invoice.subtotal, currency),
    },
  ];
  return (
    parts.length > 1 &&
    markup`<section>${renderTable(columns, parts)}</section>`
  );
}

/** `sheet` is from GET /invoices/:id/backing-sheet, and `photoUris` from loadPhotoUris. */
export function renderBackingSheet(invoice, { sheet, photoUris }) {
  const { number, reference, issuer } = invoice;
  return markup`<header class="columns new-page">
    <div><h1>Backing sheet</h1><p class="lead">Invoice #${number}</p></div>
    <div class="origin"><p><strong>${issuer.name}</strong></p><p>${reference}</p></div>
  </header>
  ${renderSubtotalParts(invoice, sheet)}
  ${sheet.workOrders.map((workOrder) => renderOrder(workOrder, issuer, photoUris))}`;
}

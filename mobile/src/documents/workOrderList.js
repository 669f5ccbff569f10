import {
  CATEGORY_LABELS,
  getLabel,
  PRIORITY_LABELS,
} from "@townkeep/domain/enums.js";
import { formatCalendarDate, formatCount } from "@townkeep/domain/format.js";
import { sumAmounts } from "@townkeep/domain/money.js";
import { hasPermission } from "@townkeep/domain/permissions.js";

import { describeOrderStatus } from "../utils/workOrders/orderStatus";
import { fetchAllPages } from "../api/fetchAllPages";
import { getAssigneeNames, joinFacts } from "../utils/text";
import {
  describeFilter,
  FILTER_FIELDS,
  FILTER_NAMES,
} from "../utils/workOrders/workOrderFilters";
import { createDocument, renderHeader } from "./frame";
import { getOrderLocation, renderTitledText } from "./orderParts";
import { renderParagraph, renderTable } from "./parts";

const COLUMNS = [
  { heading: "No.", isUnwrapped: true, getValue: ({ number }) => `#${number}` },
  {
    heading: "Work and place",
    width: 36,
    getValue: (workOrder) =>
      renderTitledText(workOrder.title, getOrderLocation(workOrder)),
  },
  {
    heading: "Kind",
    width: 13,
    getValue: ({ workTypeName, category }) =>
      workTypeName ?? getLabel(CATEGORY_LABELS, category),
  },
  { heading: "Assignees", width: 18, getValue: getAssigneeNames },
  {
    heading: "Status",
    isUnwrapped: true,
    getValue: describeOrderStatus,
  },
  {
    heading: "Priority",
    isUnwrapped: true,
    getValue: ({ priority }) => getLabel(PRIORITY_LABELS, priority),
  },
  {
    heading: "Due",
    isUnwrapped: true,
    getValue: ({ dueDate }) => dueDate && formatCalendarDate(dueDate),
  },
];

function createCostColumn(workOrders, { formatMoney }) {
  const total = sumAmounts(workOrders.map(({ costTotal }) => costTotal));
  return {
    heading: "Cost",
    isNumeric: true,
    getValue: ({ costTotal }) => formatMoney(costTotal),
    total: `Total ${formatMoney(total)}`,
  };
}

async function loadFilterLabel(api, field, value) {
  if (field.kind !== "record") return describeFilter(field, value);
  const record = await api.getRecord({ resource: field.resource, id: value });
  return `${field.label}: ${record.name ?? record.title}`;
}

export async function loadFilterSummary(api, query) {
  const labels = await Promise.all(
    FILTER_NAMES.filter((name) => query[name]).map((name) =>
      loadFilterLabel(api, FILTER_FIELDS[name], query[name]),
    ),
  );
  return joinFacts(
    ...labels,
    query.q && `Search: “${query.q}”`,
    query.bbox && "One area of the map",
  );
}

/** `query` holds the filters and the sort order of GET /work-orders. */
export async function loadWorkOrderListDocument({ api }, query, context) {
  const { format, member } = context;
  const { items, nextCursor } = await fetchAllPages(api.listWorkOrders, query);
  const subtitle = await loadFilterSummary(api, query);
  const title = formatCount(items.length, "work order");
  const columns = hasPermission(member, "viewAllLaborCosts")
    ? [...COLUMNS, createCostColumn(items, format)]
    : COLUMNS;
  const limitNotice =
    nextCursor &&
    renderParagraph(
      `Only the first ${title} are listed and totalled. Narrow the filters to print the rest.`,
      "alert",
    );

  return createDocument({
    title: "Work orders",
    fileName: `work-orders-${format.getToday()}.pdf`,
    isLandscape: true,
    stylesheet: ".rows { font-size: 9pt; }",
    body: [
      renderHeader({ title, subtitle }, context),
      limitNotice,
      renderTable(columns, items),
      limitNotice,
    ],
  });
}

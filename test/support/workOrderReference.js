/** What the work order list must answer, worked out in plain JavaScript over all the orders. */
import { getLocalDate } from "@townkeep/domain/calendar.js";
import { isOverdue, isUnfinished } from "@townkeep/domain/lifecycle.js";
import orderBy from "lodash/orderBy.js";

const PRIORITY_RANKS = { urgent: 0, high: 1, normal: 2, low: 3 };

const getPriorityRank = (order) => PRIORITY_RANKS[order.priority];
const getDueDateKey = (order) => order.dueDate ?? "9999-12-31";
const SORT_KEYS = {
  priority: [getPriorityRank, getDueDateKey],
  dueDate: [getDueDateKey, getPriorityRank],
};

function isWithinBox({ lat, lng }, bbox) {
  const [west, south, east, north] = bbox.split(",").map(Number);
  return lat >= south && lat <= north && lng >= west && lng <= east;
}

// Only for texts in ASCII; accents and other scripts have tests of their own.
function hasWordPrefixes(order, text) {
  const { number, title, description, address, assetName, assetTag } = order;
  const words = [number, title, description, address, assetName, assetTag]
    .join(" ")
    .toLowerCase()
    .split(/\W+/);
  return text
    .split(" ")
    .every((prefix) => words.some((word) => word.startsWith(prefix)));
}

const PREDICATES = {
  status: (order, statuses) => statuses.split(",").includes(order.status),
  category: (order, category) => order.category === category,
  assigneeId: (order, id) => order.assigneeIds.includes(id),
  assetId: (order, id) => order.assetId === id,
  scheduleId: (order, id) => order.scheduleId === id,
  projectId: (order, id) => order.projectId === id,
  workTypeId: (order, id) => order.workTypeId === id,
  from: (order, date, { timeZone }) =>
    getLocalDate(order.createdAt, timeZone) >= date,
  to: (order, date, { timeZone }) =>
    getLocalDate(order.createdAt, timeZone) <= date,
  dueFrom: (order, date) => order.dueDate !== null && order.dueDate >= date,
  dueTo: (order, date) => order.dueDate !== null && order.dueDate <= date,
  overdue: (order, value, { today }) => isOverdue(order, today),
  unassigned: (order) => isUnfinished(order) && order.assigneeIds.length === 0,
  undated: (order) => isUnfinished(order) && order.dueDate === null,
  uninvoiced: (order) => order.invoiceId === null,
  bbox: isWithinBox,
  q: hasWordPrefixes,
};

/** `calendar` is `{ today, timeZone }`. */
export function selectExpectedOrders(orders, { sort, ...filters }, calendar) {
  const matches = orders.filter((order) =>
    Object.entries(filters).every(([name, value]) =>
      PREDICATES[name](order, value, calendar),
    ),
  );
  const isOtherNumber = (order) => String(order.number) !== filters.q;
  if (!SORT_KEYS[sort])
    return orderBy(matches, [isOtherNumber, "number"], ["asc", "desc"]);
  return orderBy(matches, [
    isOtherNumber,
    (order) => !isUnfinished(order),
    ...SORT_KEYS[sort],
    "number",
  ]);
}

/** Follows `nextCursor` to the last page. */
export async function fetchAllItems(client, path, query) {
  const { items, nextCursor } = await client.get(path, query);
  if (nextCursor === null) return items;
  return [
    ...items,
    ...(await fetchAllItems(client, path, { ...query, cursor: nextCursor })),
  ];
}

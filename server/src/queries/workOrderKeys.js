/** Which work orders a page of a list holds, and in what order. */
import { DEFAULT_PAGE_SIZE } from "@townkeep/domain/limits.js";
import { parseOrderNumber } from "@townkeep/domain/searchText.js";

import { selectPage } from "../db/pagination.js";
import { buildWorkOrderFilter } from "./workOrderFilter.js";

// Follows a first page that held only the order with the searched number.
const AFTER_NUMBER_MATCH_CURSOR = "rest";

function selectKeyPage(db, orgId, query) {
  const filter = buildWorkOrderFilter(db, orgId, query);
  const keyColumns = Object.entries(filter.sortKeys).map(
    ([field, expression]) => `${expression} AS ${field}`,
  );
  const select = `SELECT ${keyColumns.join(", ")} FROM ${filter.from}`;
  return selectPage(db, { ...filter, select }, query);
}

function selectKeyPageByNumber(db, orgId, query, number) {
  const selectOtherMatches = (paging) =>
    selectKeyPage(db, orgId, { ...query, ...paging, excludedNumber: number });
  if (query.cursor === AFTER_NUMBER_MATCH_CURSOR)
    return selectOtherMatches({ cursor: null });
  if (query.cursor) return selectOtherMatches();

  const { items } = selectKeyPage(db, orgId, { ...query, number });
  const limit = (query.limit ?? DEFAULT_PAGE_SIZE) - items.length;
  if (limit === 0) return { items, nextCursor: AFTER_NUMBER_MATCH_CURSOR };
  const page = selectOtherMatches({ limit });
  return { ...page, items: [...items, ...page.items] };
}

/** A page of `{ seq }`. When `query.q` is an order's number, that order leads the first page. */
export function selectWorkOrderKeys(db, orgId, query) {
  const number = parseOrderNumber(query.q ?? "");
  return number
    ? selectKeyPageByNumber(db, orgId, query, number)
    : selectKeyPage(db, orgId, query);
}

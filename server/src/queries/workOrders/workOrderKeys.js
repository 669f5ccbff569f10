/** Which work orders a page of a list holds, and in what order. */
import { selectNumberFirstPage } from "../../db/numberFirstPage.js";
import { buildPage, selectPage } from "../../db/pagination.js";
import { selectSortedKeys } from "./sortedOrderKeys.js";
import { chooseAccessPath, usesSortIndex } from "./workOrderAccessPaths.js";
import { buildKeyQuery, describeFilter } from "./workOrderFilter.js";

function selectKeyPage(db, orgId, query) {
  const filter = describeFilter(db, orgId, query);
  if (!usesSortIndex(query))
    return selectPage(
      db,
      buildKeyQuery(filter, chooseAccessPath(db, filter)),
      query,
    );
  return buildPage(
    (range) => selectSortedKeys(db, filter, range),
    ["sortKey", "seq"],
    query,
  );
}

/** A page of `{ seq }`. When `query.q` is an order's number, that order leads the first page. */
export function selectWorkOrderKeys(db, orgId, query) {
  return selectNumberFirstPage(query, (pageQuery) =>
    selectKeyPage(db, orgId, pageQuery),
  );
}

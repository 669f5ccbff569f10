/** Which work orders a page of a list holds, and in what order. */
import { selectNumberFirstPage } from "../../db/numberFirstPage.js";
import { selectPage } from "../../db/pagination.js";
import { buildWorkOrderFilter } from "./workOrderFilter.js";

function selectKeyPage(db, orgId, query) {
  const filter = buildWorkOrderFilter(db, orgId, query);
  const keyColumns = Object.entries(filter.sortKeys).map(
    ([field, expression]) => `${expression} AS ${field}`,
  );
  const select = `SELECT ${keyColumns.join(", ")} FROM ${filter.from}`;
  return selectPage(db, { ...filter, select }, query);
}

/** A page of `{ seq }`. When `query.q` is an order's number, that order leads the first page. */
export function selectWorkOrderKeys(db, orgId, query) {
  return selectNumberFirstPage(query, (pageQuery) =>
    selectKeyPage(db, orgId, pageQuery),
  );
}

import { DEFAULT_PAGE_SIZE } from "@townkeep/domain/limits.js";
import { parseOrderNumber } from "@townkeep/domain/searchText.js";

// Follows a first page that held only the record with the searched number.
const AFTER_NUMBER_MATCH_CURSOR = "rest";

/**
 * Returns `selectMatches(query)`, but when `query.q` is a record's number, that record leads the
 * first page. `selectMatches` must apply the filters `number` and `excludedNumber`.
 */
export function selectNumberFirstPage(query, selectMatches) {
  const number = parseOrderNumber(query.q ?? "");
  if (!number) return selectMatches(query);

  const selectOtherMatches = (paging) =>
    selectMatches({ ...query, ...paging, excludedNumber: number });
  if (query.cursor === AFTER_NUMBER_MATCH_CURSOR)
    return selectOtherMatches({ cursor: null });
  if (query.cursor) return selectOtherMatches();

  const { items } = selectMatches({ ...query, number });
  const limit = (query.limit ?? DEFAULT_PAGE_SIZE) - items.length;
  if (limit === 0) return { items, nextCursor: AFTER_NUMBER_MATCH_CURSOR };
  const page = selectOtherMatches({ limit });
  return { ...page, items: [...items, ...page.items] };
}

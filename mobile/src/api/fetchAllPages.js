import { MAX_PAGE_SIZE } from "@townkeep/domain/limits.js";

const MAX_PAGE_COUNT = 5;

/**
 * Follows the cursors of `listRecords` for at most 1,000 records, so that no caller can load a
 * whole large table. `nextCursor` in the result is not null when records were left out.
 */
export async function fetchAllPages(listRecords, query) {
  const items = [];
  let cursor;
  for (
    let pageIndex = 0;
    pageIndex < MAX_PAGE_COUNT && cursor !== null;
    pageIndex += 1
  ) {
    const page = await listRecords({ ...query, limit: MAX_PAGE_SIZE, cursor });
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  return { items, nextCursor: cursor };
}

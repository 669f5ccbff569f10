const SCAN_PAGE_SIZE = 1000;

/** Yields the organization's records of `recordKind` that no plan among `plans` has matched. */
export function* generateUnmatchedRecords(db, orgId, recordKind, plans) {
  const matchedIds = new Set(plans.map(({ stored }) => stored?.id));
  let cursor;
  do {
    const page = recordKind.listPage(db, orgId, {
      limit: SCAN_PAGE_SIZE,
      cursor,
    });
    yield* page.items.filter(({ id }) => !matchedIds.has(id));
    cursor = page.nextCursor;
  } while (cursor);
}

import { listKeyMatches } from "../../queries/imports/imports.js";
import { groupIntoMap } from "../../utils/groupIntoMap.js";

const SCAN_PAGE_SIZE = 1000;

/** Returns a function from one of `keys` to the stored records that have it as their `keyField`. */
export function createKeyLookup({ db, orgId, recordKind }, keyField, keys) {
  const distinctKeys = [...new Set(keys)];
  const matches = listKeyMatches(db, orgId, {
    tableName: recordKind.tableName,
    keyField,
    keys: distinctKeys,
  });
  const matchesByKey = groupIntoMap(
    matches,
    ({ keyIndex }) => distinctKeys[keyIndex],
  );
  const recordsById = new Map(
    recordKind
      .listByIds(
        db,
        orgId,
        matches.map(({ id }) => id),
      )
      .map((stored) => [stored.id, stored]),
  );
  return (key) =>
    matchesByKey.get(key)?.map(({ id }) => recordsById.get(id)) ?? [];
}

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

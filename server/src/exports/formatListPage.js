import { findOrganization } from "../queries/organizations.js";
import { formatCsv } from "../utils/csv.js";
import { EXPORTED_LISTS } from "./lists.js";

export const FORMAT_LIST_PAGE_TASK = import.meta.url;

/** One page of a list as `{ csv, nextCursor }`. The first page starts with the headings. */
export default function formatListPage(
  db,
  { listName, viewer, query, now, limit, cursor },
) {
  const { listPage, columns } = EXPORTED_LISTS[listName];
  const { timeZone } = findOrganization(db, viewer.orgId);
  const context = { db, clock: { now: () => now } };
  const { items, nextCursor } = listPage(context, viewer, {
    ...query,
    limit,
    cursor,
  });

  const rows = items.map((record) =>
    Object.values(columns).map((getCell) => getCell(record, timeZone)),
  );
  if (!cursor) rows.unshift(Object.keys(columns));
  return { csv: formatCsv(rows, { isFirstChunk: !cursor }), nextCursor };
}

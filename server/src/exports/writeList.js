import { findOrganization } from "../queries/organizations.js";
import { EXPORTED_LISTS } from "./lists.js";
import { writeCsvFile } from "./writeCsvFile.js";

const RECORDS_PER_QUERY = 500;

export const WRITE_LIST_TASK = import.meta.url;

function* iterateRows(db, { listName, viewer, query, now }, columns) {
  const { listPage } = EXPORTED_LISTS[listName];
  const { timeZone } = findOrganization(db, viewer.orgId);
  const context = { db, clock: { now: () => now } };
  const cellGetters = Object.values(columns);
  let cursor;
  do {
    const page = listPage(context, viewer, {
      ...query,
      limit: RECORDS_PER_QUERY,
      cursor,
    });
    for (const record of page.items)
      yield cellGetters.map((getCell) => getCell(record, timeZone));
    cursor = page.nextCursor;
  } while (cursor);
}

/** Writes a list to `input.filePath`, from one snapshot. */
export default function writeList(db, input, controls) {
  const list = EXPORTED_LISTS[input.listName];
  db.transaction(() => {
    const columns =
      list.extendColumns?.(list.columns, db, input) ?? list.columns;
    writeCsvFile(
      input.filePath,
      { headings: Object.keys(columns), rows: iterateRows(db, input, columns) },
      controls,
    );
  })();
}

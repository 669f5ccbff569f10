import { findOrganization } from "../queries/organizations.js";
import { EXPORTED_LISTS } from "./lists.js";
import { writeCsvFile } from "./writeCsvFile.js";

const RECORDS_PER_QUERY = 500;

export const WRITE_LIST_TASK = import.meta.url;

function* iterateRows(db, { listName, viewer, query, now }) {
  const { listPage, columns } = EXPORTED_LISTS[listName];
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
  const headings = Object.keys(EXPORTED_LISTS[input.listName].columns);
  db.transaction(() =>
    writeCsvFile(
      input.filePath,
      { headings, rows: iterateRows(db, input) },
      controls,
    ),
  )();
}

import { findOrganization } from "../queries/accounts/organizations.js";
import { EXPORTED_LISTS } from "./lists.js";
import { writeCsvFile } from "./writeCsvFile.js";

const RECORDS_PER_QUERY = 500;

export const WRITE_LIST_TASK = import.meta.url;

export function* iterateRecords(db, { listName, viewer, query, now }) {
  const { listPage } = EXPORTED_LISTS[listName];
  const context = { db, clock: { now: () => now } };
  let cursor;
  do {
    const page = listPage(context, viewer, {
      ...query,
      limit: RECORDS_PER_QUERY,
      cursor,
    });
    yield* page.items;
    cursor = page.nextCursor;
  } while (cursor);
}

function* iterateRows(db, input, columns) {
  const { timeZone } = findOrganization(db, input.viewer.orgId);
  const cellGetters = Object.values(columns);
  for (const record of iterateRecords(db, input))
    yield cellGetters.map((getCell) => getCell(record, timeZone));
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

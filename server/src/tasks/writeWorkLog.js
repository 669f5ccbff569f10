import { appendFileSync, writeFileSync } from "node:fs";

import {
  getWorkLogHeadings,
  presentWorkLogRows,
} from "../presenters/workLog.js";
import { findOrganization } from "../queries/organizations.js";
import { iterateWorkRecords } from "../queries/workLog.js";
import { formatCsv } from "../utils/csv.js";

const ROWS_PER_WRITE = 200;

export const WRITE_WORK_LOG_TASK = import.meta.url;

/**
 * Writes the work log of `range` to `filePath` as CSV. Going through a file gives the export one
 * snapshot and constant memory, and frees the worker before a slow client has read it.
 */
export default function writeWorkLog(db, { orgId, range, filePath }) {
  const organization = findOrganization(db, orgId);
  const headings = getWorkLogHeadings(organization.currency);
  const fields = Object.keys(headings);
  let bufferedRows = [];

  function flushRows() {
    const cells = bufferedRows.map((row) => fields.map((field) => row[field]));
    appendFileSync(filePath, formatCsv(cells, { isFirstChunk: false }));
    bufferedRows = [];
  }

  writeFileSync(filePath, formatCsv([Object.values(headings)]));
  for (const record of iterateWorkRecords(db, organization, range)) {
    bufferedRows.push(...presentWorkLogRows(record, organization.timeZone));
    if (bufferedRows.length >= ROWS_PER_WRITE) flushRows();
  }
  flushRows();
}

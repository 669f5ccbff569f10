import { writeCsvFile } from "../exports/writeCsvFile.js";
import {
  getWorkLogHeadings,
  presentWorkLogRows,
} from "../presenters/workLog.js";
import { getAssetLabels, getMemberLabels } from "../queries/namesakes.js";
import { findOrganization } from "../queries/accounts/organizations.js";
import { iterateWorkRecords } from "../queries/workLog/workLog.js";

export const WRITE_WORK_LOG_TASK = import.meta.url;

/** Writes the work log of `range` to `filePath` as CSV. */
export default function writeWorkLog(db, { orgId, range, filePath }, controls) {
  const organization = findOrganization(db, orgId);
  const headingsByField = getWorkLogHeadings(organization.currency);
  const fields = Object.keys(headingsByField);
  const labels = new Map([
    ...getMemberLabels(db, orgId),
    ...getAssetLabels(db, orgId),
  ]);

  function* iterateRows() {
    for (const record of iterateWorkRecords(db, organization, range)) {
      record.memberName = labels.get(record.memberId) ?? record.memberName;
      record.assetName = labels.get(record.assetId) ?? record.assetName;
      for (const row of presentWorkLogRows(record, organization.timeZone))
        yield fields.map((field) => row[field]);
    }
  }

  writeCsvFile(
    filePath,
    { headings: Object.values(headingsByField), rows: iterateRows() },
    controls,
  );
}

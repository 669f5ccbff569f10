import { findPairedIssueByClientId } from "../queries/pairedIssues.js";
import { createIssue } from "./issues.js";
import { uploadPhoto } from "./media.js";

/**
 * Stores a paired app's report with the photos at `photoPaths`, and returns the issue's id.
 * A `report.clientReportId` that the pairing has sent before returns the first report's id.
 */
export async function receivePairedIssue(context, pairing, report, photoPaths) {
  const { db, runTransaction } = context;
  const resident = { id: null, orgId: pairing.orgId };
  const findExisting = () =>
    findPairedIssueByClientId(db, pairing, report.clientReportId);

  const existing = findExisting();
  if (existing) return existing.id;

  const photoKeys = [];
  for (const source of photoPaths) {
    const { record } = await uploadPhoto(context, resident, { source });
    photoKeys.push(record.key);
  }

  const input = { ...report, photoKeys, pairingId: pairing.id };
  // A concurrent retry may have stored the report while the photos were processed.
  const issue = await runTransaction(
    () => findExisting() ?? createIssue(context, resident, input).record,
  );
  return issue.id;
}

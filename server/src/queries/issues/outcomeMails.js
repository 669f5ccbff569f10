import { getStatement, insertRow } from "../../db/statements.js";

export function hasOutcomeMail(db, orgId, { recordId, recipient }) {
  const sql =
    "SELECT 1 FROM outcome_mails WHERE org_id = ? AND record_id = ? AND recipient = ?";
  return Boolean(getStatement(db, sql).get(orgId, recordId, recipient));
}

export function insertOutcomeMail(db, orgId, outcomeMail) {
  insertRow(db, "outcome_mails", { ...outcomeMail, orgId });
}

/** Unscoped: deletes the record of the queued mail `mailSeq`, if it is an outcome mail. */
export function deleteOutcomeMail(db, mailSeq) {
  getStatement(db, "DELETE FROM outcome_mails WHERE mail_seq = ?").run(mailSeq);
}

/** Deletes the report's unsent mails about any record but `keptRecordId`; returns `[{ recordId, mailSeq }]`. */
export function deleteUnsentOutcomeMails(db, orgId, issueId, keptRecordId) {
  return getStatement(
    db,
    `DELETE FROM outcome_mails
     WHERE org_id = ? AND issue_id = ? AND record_id IS NOT ?
       AND EXISTS (SELECT 1 FROM mail_queue WHERE seq = mail_seq)
     RETURNING record_id AS recordId, mail_seq AS mailSeq`,
  ).all(orgId, issueId, keptRecordId);
}

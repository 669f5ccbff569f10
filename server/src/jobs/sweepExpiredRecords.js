import { addMilliseconds } from "@townkeep/domain/timeSpans.js";

import { SESSION_IDLE_TIMEOUT_MS } from "../middleware/session.js";
import { deleteExpiredUpload } from "../operations/media.js";
import { listExpiredMediaIds } from "../queries/media.js";
import { deleteExpiredCodes } from "../queries/accounts/oneTimeCodes.js";
import { deleteSessionsUnusedSince } from "../queries/accounts/sessions.js";

/** Deletes expired codes and sessions, and expired uploads that no record has attached. */
export async function sweepExpiredRecords(context, abortSignal) {
  const { db, clock, runTransaction } = context;
  const now = clock.now();
  await runTransaction(() => {
    deleteExpiredCodes(db, now);
    deleteSessionsUnusedSince(
      db,
      addMilliseconds(now, -SESSION_IDLE_TIMEOUT_MS),
    );
  });
  for (const id of listExpiredMediaIds(db, now)) {
    if (abortSignal?.aborted) return;
    await deleteExpiredUpload(context, id);
  }
}

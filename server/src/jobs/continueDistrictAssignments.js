import {
  listDistrictBacklogs,
  reassignOrderDistricts,
} from "../queries/reports/orderDistricts.js";

const BATCH_SIZE = 100;

/** Gives older orders their district under new boundaries, in transactions short enough for saves to pass. */
export async function continueDistrictAssignments(context, signal) {
  const { db, clock, runTransaction } = context;
  while (listDistrictBacklogs(db).length > 0 && !signal?.aborted) {
    await runTransaction(() => {
      for (const { orgId, maxSeq } of listDistrictBacklogs(db)) {
        reassignOrderDistricts(db, orgId, {
          maxSeq,
          limit: BATCH_SIZE,
          now: clock.now(),
        });
      }
    });
  }
}

import {
  acceptsEarlierWork,
  acceptsWork,
} from "@townkeep/domain/workWrites.js";

import { useRuntime } from "../../services/RuntimeContext";
import { useSession } from "../useSession";

// Later than any cutoff, whatever the device's clock says.
const LATEST_START = "9999-12-31T00:00:00.000Z";

/** A cancelled or invoiced order accepts no new work, but may accept work that began earlier. */
export function useWorkAcceptance(workOrder) {
  const { member } = useSession();
  const now = useRuntime().clock.now();
  return {
    acceptsAnyWork: acceptsEarlierWork({ workOrder }, { member, now }),
    acceptsNewWork: acceptsWork(workOrder, {
      member,
      now,
      start: LATEST_START,
    }),
  };
}

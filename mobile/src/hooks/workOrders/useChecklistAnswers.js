import { listFailedItems } from "@townkeep/domain/checklists.js";
import difference from "lodash/difference";

import { useRuntime } from "../../services/RuntimeContext";
import { buildTarget } from "../../utils/workLog/workRecords";
import { useSession } from "../useSession";

// An unanswered item passes by `done` alone, which never replaces a failure that this device has not seen.
function buildAnswer(item, result) {
  if (!result) return { done: false };
  return result === "pass" && !item.done
    ? { done: true }
    : { done: true, result };
}

/** Saves answers to the checklist of `workOrder` through the outbox. */
export function useChecklistAnswers(workOrder) {
  const { outbox, clock, feedback } = useRuntime();
  const { member } = useSession();

  function updateItem(item, changes, photoKeys = item.photoKeys) {
    const otherFailures = listFailedItems(workOrder.checklist).filter(
      ({ id }) => id !== item.id,
    );
    const preview = {
      // For the order's row in a list, which has no checklist to count.
      failedCount: otherFailures.length + Number(changes.result === "fail"),
      text: item.text,
      doneByName: member.name,
      doneAt: clock.now(),
    };
    return outbox.updateRecord(
      buildTarget(workOrder, "checklistItem", item.id, preview),
      {
        changes,
        addedPhotoKeys: difference(photoKeys, item.photoKeys),
        removedPhotoKeys: difference(item.photoKeys, photoKeys),
      },
    );
  }

  async function replaceFailure(item, answer) {
    const isConfirmed = await feedback.confirm({
      title: "Remove this failure?",
      message: `The note and photos of “${item.text}” are removed with it.`,
      confirmLabel: "Remove failure",
    });
    if (isConfirmed) await updateItem(item, { ...answer, note: null }, []);
  }

  // Not useAction, which would drop a quick tap on the next item.
  function saveResult(item, result) {
    const saveAnswer = item.result === "fail" ? replaceFailure : updateItem;
    saveAnswer(item, buildAnswer(item, result)).catch((error) =>
      feedback.showToast(error.message, { isPersistent: true }),
    );
  }

  return {
    saveResult,
    saveFailure: (item, { note, photoKeys }) =>
      updateItem(item, { ...buildAnswer(item, "fail"), note }, photoKeys),
    passRemaining() {
      for (const item of workOrder.checklist)
        if (!item.done) saveResult(item, "pass");
    },
  };
}

import { useNavigation } from "@react-navigation/native";
import { formatCount } from "@townkeep/domain/format.js";

import { useRuntime } from "../services/RuntimeContext";
import { useAction } from "./useAction";

/** The decisions on `issues`. `onDecided(nextIssueId)` follows each one. */
export function useTriage(issues, onDecided) {
  const { api, feedback } = useRuntime();
  const [id, ...otherIssueIds] = issues.map((issue) => issue.id);
  const countText = formatCount(issues.length, "report");
  const restore = useAction(async () => {
    const { state, workOrderNumber } = await api.restoreIssue(id, {
      otherIssueIds,
    });
    feedback.showToast(
      state === "new"
        ? `${countText} returned to the inbox.`
        : `Report returned to its own work order, #${workOrderNumber}.`,
    );
  });

  function finishDecision(issue, outcome) {
    feedback.showToast(`${countText} ${outcome}.`, {
      action: { label: "Undo", onPress: restore.run },
    });
    onDecided(issue.nextIssueId);
  }

  const markDuplicate = useAction(async (workOrder) => {
    const issue = await api.markIssueDuplicate(id, {
      workOrderId: workOrder.id,
      otherIssueIds,
    });
    finishDecision(issue, `marked as duplicate of #${workOrder.number}`);
  });

  async function rejectIssues(reason) {
    finishDecision(
      await api.rejectIssue(id, { reason, otherIssueIds }),
      "rejected",
    );
  }

  return { issues, markDuplicate, rejectIssues, restore };
}

/** Returns a function that opens the report `nextIssueId`, or the inbox when none is left. */
export function useOpenNextIssue() {
  const navigation = useNavigation();
  return (nextIssueId) =>
    nextIssueId
      ? navigation.popTo("IssueDetail", { id: nextIssueId })
      : navigation.popTo("Tabs", { screen: "Inbox" });
}

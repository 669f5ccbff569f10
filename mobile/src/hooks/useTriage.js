import { useNavigation } from "@react-navigation/native";
import { formatCount } from "@townkeep/domain/format.js";

import { useRuntime } from "../services/RuntimeContext";
import { useAction } from "./useAction";

/** The decisions on the reports `issueIds`. `onDecided(nextIssueId)` follows each one. */
export function useTriage(issueIds, onDecided) {
  const { api, feedback } = useRuntime();
  const [id, ...otherIssueIds] = issueIds;
  const restore = useAction(async () => {
    await api.restoreIssue(id, { otherIssueIds });
    feedback.showToast(
      `${formatCount(issueIds.length, "report")} returned to the inbox.`,
    );
  });

  function finishDecision(issue, outcome) {
    feedback.showToast(
      `${formatCount(issueIds.length, "report")} ${outcome}.`,
      {
        action: { label: "Undo", onPress: restore.run },
      },
    );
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

  return { issueIds, markDuplicate, rejectIssues, restore };
}

/** Returns a function that opens the report `nextIssueId`, or the inbox when none is left. */
export function useOpenNextIssue() {
  const navigation = useNavigation();
  return (nextIssueId) =>
    nextIssueId
      ? navigation.popTo("IssueDetail", { id: nextIssueId })
      : navigation.popTo("Tabs", { screen: "Inbox" });
}

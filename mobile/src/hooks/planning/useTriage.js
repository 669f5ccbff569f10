import { useNavigation } from "@react-navigation/native";
import { formatCount } from "@townkeep/domain/format.js";

import { useRuntime } from "../../services/RuntimeContext";
import { useAction } from "../useAction";
import { useFormat } from "../useFormat";

/** The question before a report is linked to an order that was finished before it arrived. */
export function buildEarlierFinishQuestion({ number, finishedAt }, format) {
  return {
    title: `#${number} was finished before the report arrived`,
    message: `It was completed on ${format.formatDateTime(finishedAt)}, so the problem may be back. Linking closes the report as fixed, and nobody is sent.`,
    confirmLabel: "Link anyway",
  };
}

/** The decisions on `issues`. `onDecided(nextIssueId)` follows each one. */
export function useTriage(issues, onDecided) {
  const { api, feedback } = useRuntime();
  const format = useFormat();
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

  async function linkIssues(workOrder, { isConfirmed = false } = {}) {
    const { number } = workOrder;
    try {
      const issue = await api.markIssueDuplicate(id, {
        workOrderId: workOrder.id,
        otherIssueIds,
        refuseEarlierFinish: !isConfirmed,
      });
      finishDecision(issue, `marked as duplicate of #${number}`);
    } catch (error) {
      const finishedAt = error.details?.finishedAt;
      if (!finishedAt) throw error;
      const question = buildEarlierFinishQuestion(
        { number, finishedAt },
        format,
      );
      if (await feedback.confirm(question))
        await linkIssues(workOrder, { isConfirmed: true });
    }
  }
  const markDuplicate = useAction(linkIssues);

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

import noop from "lodash/noop";

import { useAction } from "../../hooks/useAction";
import { useFormat } from "../../hooks/useFormat";
import { usePermission } from "../../hooks/useSession";
import { useTriage } from "../../hooks/planning/useTriage";
import { useRuntime } from "../../services/RuntimeContext";
import IssueRow from "../issues/IssueRow";
import Button from "../ui/Button";
import InsetPanel from "../ui/InsetPanel";
import Panel from "../ui/Panel";
import Typography from "../ui/Typography";

function NearbyIssue({ issue, workOrder }) {
  const { markDuplicate } = useTriage([issue], noop);
  return (
    <InsetPanel>
      <IssueRow issue={issue} />
      <Button
        label={`Mark report #${issue.number} as duplicate`}
        icon="copy-outline"
        variant="tinted"
        isBusy={markDuplicate.isRunning}
        onPress={() => markDuplicate.run(workOrder)}
      />
    </InsetPanel>
  );
}

/** Shown to the office while a job that a crew started awaits review. */
export default function JobReviewPanel({ workOrder }) {
  const { api, feedback } = useRuntime();
  const { formatDateTime } = useFormat();
  const isOffice = usePermission("manageWorkOrders");
  const markReviewed = useAction(async () => {
    await api.patchWorkOrder(workOrder.id, { needsReview: false });
    feedback.showToast(`#${workOrder.number} is reviewed.`);
  });
  if (!isOffice || !workOrder.needsReview) return null;

  const { createdByName, createdAt, nearbyIssues = [], status } = workOrder;
  const linkableIssues = status === "cancelled" ? [] : nearbyIssues;
  return (
    <Panel
      title="Started in the field"
      icon="flash-outline"
      action={
        <Button
          label="Mark reviewed"
          icon="checkmark-done"
          isBusy={markReviewed.isRunning}
          onPress={markReviewed.run}
        />
      }
    >
      <Typography variant="secondary">
        {`${createdByName} started this job on ${formatDateTime(createdAt)}. Check its type, place and hours.`}
        {linkableIssues.length > 0 &&
          " These open reports nearby may be about the same problem."}
      </Typography>
      {linkableIssues.map((issue) => (
        <NearbyIssue key={issue.id} issue={issue} workOrder={workOrder} />
      ))}
    </Panel>
  );
}

import { useState } from "react";
import { listFailedItems } from "@townkeep/domain/checklists.js";

import { useChecklistAnswers } from "../../hooks/workOrders/useChecklistAnswers";
import { useOpenRecord } from "../../hooks/useOpenRecord";
import { useRuntime } from "../../services/RuntimeContext";
import SyncTag from "../outbox/SyncTag";
import Button from "../ui/Button";
import Panel from "../ui/Panel";
import Row from "../ui/Row";
import Stack from "../ui/Stack";
import Tag from "../ui/Tag";
import ChecklistRow from "./ChecklistRow";
import FailureSheet, { getFailureDraftName } from "./FailureSheet";

export default function ChecklistPanel({ workOrder }) {
  const { checklist, failureReportId } = workOrder;
  const { memberState } = useRuntime();
  const { saveResult, saveFailure, passRemaining } =
    useChecklistAnswers(workOrder);
  const openReport = useOpenRecord("IssueDetail");
  const [failingItem, setFailingItem] = useState(() =>
    checklist.find((item) => memberState.getValue(getFailureDraftName(item))),
  );
  const doneCount = checklist.filter((item) => item.done).length;
  const isAnswered = doneCount === checklist.length;
  const hasFailure = listFailedItems(checklist).length > 0;
  const isCancelled = workOrder.status === "cancelled";
  const unsentItem = checklist.find((item) => item.syncState);

  return (
    <Panel
      title="Checklist"
      action={
        <Row gap="xs">
          <SyncTag syncState={unsentItem?.syncState} />
          <Tag
            label={`${doneCount} of ${checklist.length} done`}
            tone={isAnswered && !hasFailure ? "green" : "grey"}
          />
        </Row>
      }
    >
      <Stack gap="xs">
        {checklist.map((item) => (
          <ChecklistRow
            key={item.id}
            item={item}
            disabled={isCancelled}
            onAnswer={(result) =>
              result === "fail"
                ? setFailingItem(item)
                : saveResult(item, result)
            }
          />
        ))}
      </Stack>
      {!isCancelled && (
        // Disabled instead of removed, so that a second tap meets nothing that moved up.
        <Button
          label={hasFailure ? "The rest pass" : "All pass"}
          icon="checkmark-done"
          variant="tinted"
          disabled={isAnswered}
          onPress={passRemaining}
        />
      )}
      {failureReportId && (
        <Button
          label="Open its report"
          icon="megaphone-outline"
          variant="tinted"
          onPress={() => openReport({ id: failureReportId })}
        />
      )}
      {failingItem && (
        <FailureSheet
          item={failingItem}
          onSave={(failure) => saveFailure(failingItem, failure)}
          onClose={() => setFailingItem(null)}
        />
      )}
    </Panel>
  );
}

import { useState } from "react";
import { wasReportedAfterFinish } from "@townkeep/domain/triage.js";

import { useFormat } from "../../hooks/useFormat";
import { buildEarlierFinishQuestion } from "../../hooks/planning/useTriage";
import { ConfirmationDialog } from "../layout/FeedbackHost";
import Button from "../ui/Button";
import WorkOrderPickerSheet from "../workOrders/WorkOrderPickerSheet";

/** Marks the reports of `triage` as duplicates of an order. Asks first if it was finished before one arrived. */
export default function LinkIssuesButton({ triage, ...buttonProps }) {
  const format = useFormat();
  const [isPicking, setIsPicking] = useState(false);
  const [finishedOrder, setFinishedOrder] = useState(null);
  const { issues, markDuplicate } = triage;

  function handleSelect(workOrder) {
    if (issues.some((issue) => wasReportedAfterFinish(issue, workOrder))) {
      setFinishedOrder(workOrder);
    } else {
      markDuplicate.run(workOrder);
    }
  }

  function handleConfirmation(isConfirmed) {
    setFinishedOrder(null);
    setIsPicking(!isConfirmed);
    if (isConfirmed) markDuplicate.run(finishedOrder, { isConfirmed });
  }

  // The dialog is inside the picker, because iOS cannot present it while the picker is closing.
  return (
    <>
      <Button
        variant="tinted"
        {...buttonProps}
        isBusy={markDuplicate.isRunning}
        onPress={() => setIsPicking(true)}
      />
      {(isPicking || finishedOrder) && (
        <WorkOrderPickerSheet
          title="Duplicate of"
          onSelect={handleSelect}
          onClose={() => setIsPicking(false)}
        >
          {finishedOrder && (
            <ConfirmationDialog
              {...buildEarlierFinishQuestion(finishedOrder, format)}
              resolveConfirmation={handleConfirmation}
            />
          )}
        </WorkOrderPickerSheet>
      )}
    </>
  );
}

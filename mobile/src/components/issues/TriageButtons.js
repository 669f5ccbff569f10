import { useState } from "react";
import { useNavigation } from "@react-navigation/native";

import { useIsWide } from "../../hooks/useIsWide";
import Button from "../ui/Button";
import WorkOrderPickerSheet from "../workOrders/WorkOrderPickerSheet";
import RejectIssueSheet from "./RejectIssueSheet";

/** Reject, Duplicate and Convert for a `triage` from useTriage. */
export default function TriageButtons({ triage }) {
  const navigation = useNavigation();
  const isWide = useIsWide();
  const [openSheet, setOpenSheet] = useState(null);
  const [id, ...otherIssueIds] = triage.issueIds;
  const handleClose = () => setOpenSheet(null);

  return (
    <>
      <Button
        label="Reject"
        variant="dangerTinted"
        grow={!isWide}
        onPress={() => setOpenSheet("reject")}
      />
      <Button
        label="Duplicate"
        variant="tinted"
        grow={!isWide}
        isBusy={triage.markDuplicate.isRunning}
        onPress={() => setOpenSheet("duplicate")}
      />
      <Button
        label="Convert"
        icon="construct"
        grow={!isWide}
        onPress={() =>
          navigation.navigate("ConvertIssue", {
            id,
            with: otherIssueIds.join() || undefined,
          })
        }
      />
      {openSheet === "reject" && (
        <RejectIssueSheet
          issueCount={triage.issueIds.length}
          onReject={triage.rejectIssues}
          onClose={handleClose}
        />
      )}
      {openSheet === "duplicate" && (
        <WorkOrderPickerSheet
          title="Duplicate of"
          onSelect={triage.markDuplicate.run}
          onClose={handleClose}
        />
      )}
    </>
  );
}

import { useState } from "react";
import { useNavigation } from "@react-navigation/native";
import min from "lodash/min";

import { useIsWide } from "../../hooks/useIsWide";
import Button from "../ui/Button";
import ConvertEachSheet from "./ConvertEachSheet";
import LinkIssuesButton from "./LinkIssuesButton";
import MergeIssuesSheet from "./MergeIssuesSheet";
import RejectIssueSheet from "./RejectIssueSheet";

/**
 * Reject, Duplicate and Convert for a `triage` from useTriage. Its reports count as one problem,
 * unless `batch` is given as `{ onConverted, onOpenForm }`: then Convert makes one order each.
 */
export default function TriageButtons({ triage, batch }) {
  const navigation = useNavigation();
  const isWide = useIsWide();
  const [openSheet, setOpenSheet] = useState(null);
  const { issues } = triage;
  const isBatch = Boolean(batch) && issues.length > 1;
  const handleClose = () => setOpenSheet(null);

  function openConversionForm(id, otherIds) {
    batch?.onOpenForm();
    navigation.navigate("ConvertIssue", {
      id,
      with: otherIds.join() || undefined,
      reportedAt: min(issues.map((issue) => issue.submittedAt)),
    });
  }

  function handleConvert() {
    const [id, ...otherIds] = issues.map((issue) => issue.id);
    if (isBatch) setOpenSheet("convert");
    else openConversionForm(id, otherIds);
  }

  return (
    <>
      <Button
        label="Reject"
        variant="dangerTinted"
        grow={!isWide}
        onPress={() => setOpenSheet("reject")}
      />
      <LinkIssuesButton triage={triage} label="Duplicate" grow={!isWide} />
      {isBatch && (
        <Button
          label="Merge"
          variant="tinted"
          grow={!isWide}
          onPress={() => setOpenSheet("merge")}
        />
      )}
      <Button
        label="Convert"
        icon="construct"
        grow={!isWide}
        onPress={handleConvert}
      />
      {openSheet === "reject" && (
        <RejectIssueSheet
          issueIds={issues.map(({ id }) => id)}
          onReject={triage.rejectIssues}
          onClose={handleClose}
        />
      )}
      {openSheet === "merge" && (
        <MergeIssuesSheet
          issues={issues}
          onMerge={openConversionForm}
          onClose={handleClose}
        />
      )}
      {openSheet === "convert" && (
        <ConvertEachSheet
          issues={issues}
          onConverted={batch.onConverted}
          onClose={handleClose}
        />
      )}
    </>
  );
}

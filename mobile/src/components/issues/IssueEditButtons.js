import { canCorrectIssue } from "@townkeep/domain/triage.js";

import { useAction } from "../../hooks/useAction";
import { useOpenRecord } from "../../hooks/useOpenRecord";
import { useRuntime } from "../../services/RuntimeContext";
import Button from "../ui/Button";
import Row from "../ui/Row";

export default function IssueEditButtons({ issue }) {
  const { api } = useRuntime();
  const openCorrection = useOpenRecord("CorrectIssue");
  const toggleUrgent = useAction(() =>
    api.patchIssue(issue.id, { urgent: !issue.urgent }),
  );
  const isNew = issue.state === "new";
  if (!isNew && !canCorrectIssue(issue)) return null;
  return (
    <Row wrap>
      {canCorrectIssue(issue) && (
        <Button
          label="Correct"
          icon="pencil"
          variant="outlined"
          onPress={() => openCorrection(issue)}
        />
      )}
      {isNew && (
        <Button
          label={issue.urgent ? "Mark not urgent" : "Mark urgent"}
          icon="flame-outline"
          variant="outlined"
          isBusy={toggleUrgent.isRunning}
          onPress={toggleUrgent.run}
        />
      )}
    </Row>
  );
}

import { WORK_ORDER_STATUS_LABELS } from "@townkeep/domain/enums.js";
import { getIssueCategoryLabel } from "@townkeep/domain/issueConversion.js";

import { useFormat } from "../../hooks/useFormat";
import { useOpenRecord } from "../../hooks/useOpenRecord";
import { listPhotos } from "../../utils/photos";
import PhotoGrid from "../photos/PhotoGrid";
import Card from "../ui/Card";
import FactRow from "../ui/FactRow";
import Row from "../ui/Row";
import Typography from "../ui/Typography";
import { getIssueText, IssueAge, IssueStateTag, UrgentTag } from "./IssueCard";
import IssueEditButtons from "./IssueEditButtons";

const DECISION_LABELS = {
  converted: "Converted by",
  duplicate: "Linked by",
  rejected: "Rejected by",
};

export default function IssueSummary({ issue }) {
  const openWorkOrder = useOpenRecord("WorkOrderDetail");
  const { formatDateTime } = useFormat();
  return (
    <Card role="region" aria-label="Summary">
      <Row spread wrap>
        <Row gap="xs" wrap>
          <IssueStateTag state={issue.state} />
          <UrgentTag issue={issue} />
        </Row>
        <IssueAge issue={issue} />
      </Row>
      <Typography variant="heading" level={2}>
        {getIssueCategoryLabel(issue)}
      </Typography>
      <Typography selectable>{getIssueText(issue)}</Typography>
      <PhotoGrid photos={listPhotos(issue)} size={140} />
      {issue.workOrderId ? (
        <FactRow
          icon="construct-outline"
          label={issue.state === "converted" ? "Became" : "Same as"}
          value={`Work order #${issue.workOrderNumber}`}
          subtitle={WORK_ORDER_STATUS_LABELS[issue.workOrderStatus]}
          onPress={() => openWorkOrder({ id: issue.workOrderId })}
        />
      ) : null}
      {issue.rejectReason ? (
        <FactRow
          icon="close-circle-outline"
          tone="grey"
          label="Reason"
          value={issue.rejectReason}
        />
      ) : null}
      {issue.decidedByName ? (
        <FactRow
          icon="person-outline"
          tone="grey"
          label={DECISION_LABELS[issue.state]}
          value={issue.decidedByName}
          subtitle={formatDateTime(issue.decidedAt)}
        />
      ) : null}
      <IssueEditButtons issue={issue} />
    </Card>
  );
}

import { formatCount } from "@townkeep/domain/format.js";

import SyncTag from "../outbox/SyncTag";
import Card from "../ui/Card";
import IconCaption from "../ui/IconCaption";
import Row from "../ui/Row";
import Tag from "../ui/Tag";
import Typography from "../ui/Typography";
import {
  DueDateLabel,
  NoPinTag,
  PriorityTag,
  StatusTag,
} from "./WorkOrderTags";

/** `children` are the status buttons. */
export default function WorkOrderSummary({ workOrder, children }) {
  const { title, description, address, issues } = workOrder;
  return (
    <Card role="region" aria-label="Summary">
      <Row gap="xs" wrap>
        <StatusTag status={workOrder.status} />
        <PriorityTag priority={workOrder.priority} />
        <NoPinTag workOrder={workOrder} />
        {issues.length > 0 && (
          <Tag label={formatCount(issues.length, "report")} icon="chatbubble" />
        )}
        {workOrder.invoiceId ? (
          <Tag label="Invoiced" icon="receipt" tone="brand" />
        ) : null}
        <SyncTag syncState={workOrder.syncState} />
      </Row>
      <Typography variant="figure" level={2} selectable>
        {title}
      </Typography>
      {description ? (
        <Typography color="textSecondary" selectable>
          {description}
        </Typography>
      ) : null}
      {address ? <IconCaption icon="location-outline" text={address} /> : null}
      <DueDateLabel workOrder={workOrder} />
      {children}
    </Card>
  );
}

import { formatCount } from "@townkeep/domain/format.js";
import { formatPosition, hasPosition } from "@townkeep/domain/geo.js";

import { listPhotos } from "../../utils/photos";
import { joinFacts } from "../../utils/text";
import SyncTag from "../outbox/SyncTag";
import PhotoGrid from "../photos/PhotoGrid";
import Card from "../ui/Card";
import Icon from "../ui/Icon";
import Row from "../ui/Row";
import Tag from "../ui/Tag";
import Typography from "../ui/Typography";
import {
  DueDateLabel,
  FailedTag,
  NoPinTag,
  PriorityTag,
  StatusTag,
} from "./WorkOrderTags";

// One row on a phone. The reports further down hold the rest.
const MAX_PHOTOS = 3;

function describePlace(workOrder) {
  const { address, asset } = workOrder;
  // A road segment is usually named after the street in the address.
  const showsAsset = asset && !address?.includes(asset.name);
  return (
    joinFacts(address, showsAsset && asset.name) ||
    (hasPosition(workOrder) ? formatPosition(workOrder) : "")
  );
}

/** The job: what, where, and what the resident saw. `children` are the status buttons. */
export default function WorkOrderSummary({ workOrder, children }) {
  const { title, description, issues } = workOrder;
  const place = describePlace(workOrder);
  return (
    <Card role="region" aria-label="Summary">
      <Row gap="xs" wrap>
        <StatusTag status={workOrder.status} />
        <FailedTag workOrder={workOrder} />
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
      {place ? (
        <Row gap="xs">
          <Icon name="location" size={18} />
          <Typography variant="strong" selectable>
            {place}
          </Typography>
        </Row>
      ) : null}
      <PhotoGrid
        photos={issues.flatMap(listPhotos).slice(0, MAX_PHOTOS)}
        size={80}
      />
      {description ? (
        <Typography color="textSecondary" selectable>
          {description}
        </Typography>
      ) : null}
      <DueDateLabel workOrder={workOrder} />
      {children}
    </Card>
  );
}

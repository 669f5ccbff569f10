import { formatOrderLocation } from "@townkeep/domain/format.js";

import { formatDistance } from "../../utils/workOrders/sortByDistance";
import {
  getAssigneeNames,
  getWorkKindLabel,
  getOrderNumberLabel,
} from "../../utils/text";
import SyncTag from "../outbox/SyncTag";
import Card from "../ui/Card";
import IconCaption from "../ui/IconCaption";
import Row from "../ui/Row";
import Stack from "../ui/Stack";
import Tag from "../ui/Tag";
import Typography from "../ui/Typography";
import {
  DueDateLabel,
  FailedTag,
  NoPinTag,
  PriorityTag,
  StatusTag,
} from "./WorkOrderTags";

export default function WorkOrderCard({ item: workOrder, onPress }) {
  const place = formatOrderLocation(workOrder);
  return (
    <Card onPress={onPress}>
      <Row spread wrap>
        <Row gap="xs" wrap>
          <Tag label={getOrderNumberLabel(workOrder)} />
          <PriorityTag priority={workOrder.priority} />
          {workOrder.distanceMeters !== undefined && (
            <Tag
              label={formatDistance(workOrder.distanceMeters)}
              icon="navigate"
              tone="brand"
            />
          )}
          <NoPinTag workOrder={workOrder} />
          <FailedTag workOrder={workOrder} />
        </Row>
        <StatusTag status={workOrder.status} />
      </Row>
      <Stack gap="xs">
        <Typography variant="title" numberOfLines={2}>
          {workOrder.title}
        </Typography>
        {place ? <IconCaption icon="location-outline" text={place} /> : null}
        <IconCaption icon="people-outline" text={getAssigneeNames(workOrder)} />
      </Stack>
      <Row spread wrap>
        <DueDateLabel workOrder={workOrder} />
        <SyncTag syncState={workOrder.syncState} />
        <Typography variant="tag" color="link">
          {getWorkKindLabel(workOrder)}
        </Typography>
      </Row>
    </Card>
  );
}

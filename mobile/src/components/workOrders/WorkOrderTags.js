import {
  getLabel,
  PRIORITY_LABELS,
  WORK_ORDER_STATUS_LABELS,
} from "@townkeep/domain/enums.js";
import { formatCalendarDate } from "@townkeep/domain/format.js";
import { isOverdue } from "@townkeep/domain/lifecycle.js";

import {
  PRIORITY_APPEARANCE,
  STATUS_APPEARANCE,
} from "../../constants/appearance";
import { useFormat } from "../../hooks/useFormat";
import { describeFailedCount } from "../../utils/workOrders/orderStatus";
import Tag from "../ui/Tag";
import Typography from "../ui/Typography";

export function StatusTag({ status }) {
  return (
    <Tag
      label={getLabel(WORK_ORDER_STATUS_LABELS, status)}
      {...STATUS_APPEARANCE[status]}
    />
  );
}

export function FailedTag({ workOrder }) {
  const label = describeFailedCount(workOrder);
  return label ? <Tag label={label} tone="red" icon="alert-circle" /> : null;
}

/** For a table cell, which has room for one tag. Failures take the place of the status. */
export function OutcomeTag({ workOrder }) {
  return workOrder.failedCount > 0 ? (
    <FailedTag workOrder={workOrder} />
  ) : (
    <StatusTag status={workOrder.status} />
  );
}

export function PriorityTag({ priority }) {
  return (
    <Tag
      label={getLabel(PRIORITY_LABELS, priority)}
      tone={PRIORITY_APPEARANCE[priority]?.tone}
    />
  );
}

export function NoPinTag({ workOrder }) {
  // The list rows that release 1 stored on a device have no `lat` at all.
  return workOrder.lat === null ? <Tag label="No pin" tone="amber" /> : null;
}

export function DueDateLabel({ workOrder }) {
  const { getToday } = useFormat();
  if (!workOrder.dueDate)
    return <Typography variant="caption">No due date</Typography>;
  const dueDate = formatCalendarDate(workOrder.dueDate);
  if (!isOverdue(workOrder, getToday()))
    return <Typography variant="caption">Due {dueDate}</Typography>;
  return (
    <Typography variant="tag" tone="red">
      Overdue · {dueDate}
    </Typography>
  );
}

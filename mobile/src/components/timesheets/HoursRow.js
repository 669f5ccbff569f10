import {
  buildLine,
  convertToHours,
  LEAVE_CODES,
} from "@townkeep/domain/timesheets/hourLines.js";

import { useFormat } from "../../hooks/useFormat";
import { getWorkOrderName, joinFacts } from "../../utils/text";
import { formatHours, getCodeLabel } from "../../utils/timesheets";
import SyncTag from "../outbox/SyncTag";
import ListRow from "../ui/ListRow";
import Row from "../ui/Row";
import Tag from "../ui/Tag";
import Typography from "../ui/Typography";

function describeLogEntry(entry, { formatTime }) {
  const { workOrderId, workOrderNumber: number, workOrderTitle: title } = entry;
  return {
    icon: "construct-outline",
    title: getWorkOrderName({ number, title }),
    subtitle: joinFacts(
      `${formatTime(entry.start)} – ${formatTime(entry.end)}`,
      entry.overtime && "Overtime",
    ),
    // The title is empty for an order that the member can no longer open.
    route: title && ["WorkOrderDetail", { id: workOrderId }],
  };
}

function describeOtherHours(record) {
  return {
    icon: LEAVE_CODES.includes(record.code)
      ? "calendar-clear-outline"
      : "business-outline",
    tone: "violet",
    title: getCodeLabel(record),
    subtitle: record.note,
    route: ["EditOtherHours", { id: record.id }],
  };
}

/** A log entry or other hours. `onOpen` receives the screen name and parameters that show it. */
export default function HoursRow({ record, onOpen }) {
  const format = useFormat();
  const { route, ...rowProps } = record.start
    ? describeLogEntry(record, format)
    : describeOtherHours(record);
  const hours = convertToHours(buildLine(record).durationMs);
  return (
    <ListRow
      {...rowProps}
      onPress={route ? () => onOpen(...route) : undefined}
      trailing={
        <Typography variant="strong">{formatHours(hours)} h</Typography>
      }
      tags={
        Boolean(record.overlaps || record.syncState) && (
          <Row gap="xs" wrap>
            {record.overlaps ? <Tag label="Overlap" tone="red" /> : null}
            <SyncTag syncState={record.syncState} />
          </Row>
        )
      }
    />
  );
}

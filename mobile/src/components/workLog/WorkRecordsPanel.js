import { useCallback } from "react";
import { useNavigation } from "@react-navigation/native";
import { formatDuration } from "@townkeep/domain/format.js";
import { canCorrectWorkRecord } from "@townkeep/domain/permissions.js";
import { getDurationMs } from "@townkeep/domain/timeSpans.js";
import sortBy from "lodash/sortBy";
import sumBy from "lodash/sumBy";

import { useSession } from "../../hooks/useSession";
import Panel from "../ui/Panel";
import Stack from "../ui/Stack";
import Tag from "../ui/Tag";
import Typography from "../ui/Typography";
import WorkRecordRow from "./WorkRecordRow";

/** The order's log entries or its equipment uses. `children` is the button that adds one. */
export default function WorkRecordsPanel({
  title,
  emptyMessage,
  workOrder,
  records,
  editScreenName,
  children,
}) {
  const navigation = useNavigation();
  const { member } = useSession();

  const openEditor = useCallback(
    ({ id }) =>
      navigation.navigate(editScreenName, { workOrderId: workOrder.id, id }),
    [navigation, editScreenName, workOrder.id],
  );

  function canEdit(record) {
    const isLocked = workOrder.invoiceId && !record.syncState;
    return !isLocked && canCorrectWorkRecord(member, record);
  }

  return (
    <Panel
      title={title}
      action={
        records.length > 0 && (
          <Tag
            label={formatDuration(sumBy(records, getDurationMs))}
            icon="time"
            tone="brand"
          />
        )
      }
    >
      {records.length === 0 ? (
        <Typography variant="secondary">{emptyMessage}</Typography>
      ) : (
        <Stack gap="sm" role="list" aria-label={title}>
          {sortBy(records, "start").map((record) => (
            <WorkRecordRow
              key={record.id}
              record={record}
              name={record.memberName ?? record.equipmentName}
              cost={record.laborCost ?? record.cost}
              onEdit={canEdit(record) ? openEditor : undefined}
            />
          ))}
        </Stack>
      )}
      {children}
    </Panel>
  );
}

import { useCallback } from "react";
import { useNavigation } from "@react-navigation/native";
import { formatDuration } from "@townkeep/domain/format.js";
import { canCorrectWorkRecord } from "@townkeep/domain/permissions.js";
import { getDurationMs } from "@townkeep/domain/timeSpans.js";
import { isBilled } from "@townkeep/domain/workWrites.js";
import sortBy from "lodash/sortBy";
import sumBy from "lodash/sumBy";
import unionBy from "lodash/unionBy";

import { useSession } from "../../hooks/useSession";
import { RECORD_TYPES } from "../../store/outbox/recordTypes";
import { getTimeRecordName } from "../../utils/text";
import Incremental from "../ui/Incremental";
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
  recordType,
  children,
}) {
  const { orderListName, editScreenName } = RECORD_TYPES[recordType];
  const records = workOrder[orderListName];
  // A rejected new record is listed so that it can be corrected, but it is in no total.
  const listedRecords = unionBy(
    records,
    workOrder.rejectedRecords?.[orderListName],
    "id",
  );
  const navigation = useNavigation();
  const { member } = useSession();

  const openEditor = useCallback(
    ({ id }) =>
      navigation.navigate(editScreenName, { workOrderId: workOrder.id, id }),
    [navigation, editScreenName, workOrder.id],
  );

  function canEdit(record) {
    const isLocked = isBilled(record, workOrder) && !record.syncState;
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
      {listedRecords.length === 0 ? (
        <Typography variant="secondary">{emptyMessage}</Typography>
      ) : (
        <Stack gap="sm" role="list" aria-label={title}>
          <Incremental>
            {sortBy(listedRecords, "start").map((record) => (
              <WorkRecordRow
                key={record.id}
                record={record}
                name={getTimeRecordName(record)}
                cost={record.laborCost ?? record.cost}
                isCounted={records.includes(record)}
                onEdit={canEdit(record) ? openEditor : undefined}
              />
            ))}
          </Incremental>
        </Stack>
      )}
      {children}
    </Panel>
  );
}

import { useState } from "react";
import { useNavigation } from "@react-navigation/native";

import { useLocalAction } from "../../hooks/useAction";
import { useFormat } from "../../hooks/useFormat";
import { useRuntime } from "../../services/RuntimeContext";
import { needsAttention } from "../../store/outbox/sendOrder";
import { describeOutboxItem } from "../../utils/describeOutboxItem";
import { getWorkOrderName } from "../../utils/text";
import { moveRecord } from "../../utils/workRecords";
import PhotoGrid from "../photos/PhotoGrid";
import Banner from "../ui/Banner";
import Button from "../ui/Button";
import Card from "../ui/Card";
import IconCaption from "../ui/IconCaption";
import ListRow from "../ui/ListRow";
import Row from "../ui/Row";
import Typography from "../ui/Typography";
import WorkOrderPickerSheet from "../workOrders/WorkOrderPickerSheet";
import SyncTag from "./SyncTag";

const EDIT_SCREEN_NAMES = {
  logEntry: "EditLogEntry",
  equipmentUse: "EditEquipmentUse",
  issue: "EditProblem",
};

/** `item`, and the rest of the crew and equipment that were saved and rejected with it. */
function listRejectedShiftItems(items, item) {
  if (item.action !== "create") return [item];
  return items.filter(
    (other) =>
      needsAttention(other) &&
      other.action === "create" &&
      other.workOrderId === item.workOrderId &&
      other.payload.start === item.payload.start,
  );
}

function RejectedItemActions({ item, title }) {
  const { outbox, feedback } = useRuntime();
  const navigation = useNavigation();
  const [isMoving, setIsMoving] = useState(false);
  const editScreenName =
    ["create", "patch"].includes(item.action) &&
    EDIT_SCREEN_NAMES[item.recordType];

  const retry = useLocalAction(() => outbox.retryItem(item.id));
  const move = useLocalAction(async (workOrder) => {
    for (const shiftItem of listRejectedShiftItems(
      outbox.store.getState().items,
      item,
    ))
      await moveRecord(outbox, shiftItem, workOrder);
  });
  const discard = useLocalAction(async () => {
    const isConfirmed = await feedback.confirm({
      title: "Discard this unsent work?",
      message: `“${title}” exists only on this device, and cannot be brought back.`,
      confirmLabel: "Discard",
      isDestructive: true,
    });
    if (isConfirmed) await outbox.discardItem(item.id);
  });

  return (
    <Row wrap>
      {editScreenName && (
        <Button
          label="Edit"
          variant="tinted"
          grow
          onPress={() =>
            navigation.navigate(editScreenName, {
              id: item.recordId,
              workOrderId: item.workOrderId ?? undefined,
            })
          }
        />
      )}
      {editScreenName && item.workOrderId ? (
        <Button
          label="Move"
          variant="tinted"
          grow
          onPress={() => setIsMoving(true)}
        />
      ) : null}
      <Button label="Retry" variant="tinted" grow onPress={retry.run} />
      <Button
        label="Discard"
        variant="dangerTinted"
        grow
        onPress={discard.run}
      />
      {isMoving && (
        <WorkOrderPickerSheet
          title="Move to"
          onSelect={move.run}
          onClose={() => setIsMoving(false)}
        />
      )}
    </Row>
  );
}

export default function OutboxItemCard({ item }) {
  const format = useFormat();
  const description = describeOutboxItem(item, format);
  const { workOrderNumber, workOrderTitle } = item.preview;
  return (
    <Card>
      <Row spread wrap>
        <SyncTag syncState={item.state} />
        <Typography variant="caption">
          Saved {format.formatRecentTime(item.savedAt)}
        </Typography>
      </Row>
      <ListRow {...description} />
      {item.payload.photoKey ? (
        <PhotoGrid photos={[{ key: item.payload.photoKey }]} size={72} />
      ) : null}
      {item.workOrderId ? (
        <IconCaption
          icon="construct-outline"
          text={getWorkOrderName({
            number: workOrderNumber,
            title: workOrderTitle,
          })}
        />
      ) : null}
      {needsAttention(item) && (
        <>
          <Banner tone="red" message={item.lastError} />
          <RejectedItemActions item={item} title={description.title} />
        </>
      )}
    </Card>
  );
}

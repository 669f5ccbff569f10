import { useState } from "react";
import { useNavigation } from "@react-navigation/native";

import { useLocalAction } from "../../hooks/useAction";
import { useFormat } from "../../hooks/useFormat";
import { useRuntime } from "../../services/RuntimeContext";
import { planDiscard } from "../../store/outbox/plans";
import { getRecordType } from "../../store/outbox/recordTypes";
import { canEditItem, canMoveItem } from "../../store/outbox/rejections";
import { isCreateItem, needsAttention } from "../../store/outbox/sendOrder";
import { describeDiscard } from "../../utils/describeOutboxItem";
import { moveRecord } from "../../utils/workLog/workRecords";
import Button from "../ui/Button";
import Row from "../ui/Row";
import MoveToSheet from "../workLog/MoveToSheet";

/** `item`, and the rest of the crew and equipment that were saved and rejected with it. */
function listRejectedShiftItems(outboxItems, item) {
  if (!isCreateItem(item)) return [item];
  return outboxItems.filter(
    (other) =>
      needsAttention(other) &&
      isCreateItem(other) &&
      other.workOrderId === item.workOrderId &&
      other.payload.start === item.payload.start,
  );
}

/** What can be done with one rejected item, or with several of one work order together. */
export default function RejectedItemActions({ items }) {
  const { outbox, feedback } = useRuntime();
  const navigation = useNavigation();
  const format = useFormat();
  const [movingItems, setMovingItems] = useState(null);
  const onlyItem = items.length === 1 ? items[0] : null;
  const itemIds = items.map(({ id }) => id);
  const getLabel = (verb) => (onlyItem ? verb : `${verb} all`);
  const getOutboxItems = () => outbox.store.getState().items;

  function handleEdit() {
    navigation.navigate(getRecordType(onlyItem).editScreenName, {
      id: onlyItem.recordId,
      workOrderId: onlyItem.workOrderId ?? undefined,
    });
  }

  function handleMove() {
    const chosenItems = onlyItem
      ? listRejectedShiftItems(getOutboxItems(), onlyItem)
      : items;
    setMovingItems(chosenItems.filter(canMoveItem));
  }

  const retry = useLocalAction(() => outbox.retryItems(itemIds));
  const move = useLocalAction(async (workOrder) => {
    for (const item of movingItems) await moveRecord(outbox, item, workOrder);
  });
  const discard = useLocalAction(async () => {
    const { remove } = planDiscard(getOutboxItems(), itemIds);
    const isConfirmed = await feedback.confirm({
      title: "Discard this unsent work?",
      message: describeDiscard(items, remove, format),
      confirmLabel: "Discard",
      isDestructive: true,
    });
    if (isConfirmed) await outbox.discardItems(itemIds);
  });

  return (
    <Row wrap>
      {onlyItem && canEditItem(onlyItem) && (
        <Button label="Edit" variant="tinted" grow onPress={handleEdit} />
      )}
      {items.some(canMoveItem) && (
        <Button
          label={onlyItem ? "Move" : "Move all hours"}
          variant="tinted"
          grow
          onPress={handleMove}
        />
      )}
      <Button
        label={getLabel("Retry")}
        variant="tinted"
        grow
        onPress={retry.run}
      />
      <Button
        label={getLabel("Discard")}
        variant="dangerTinted"
        grow
        onPress={discard.run}
      />
      {movingItems && (
        <MoveToSheet
          records={movingItems.map(({ preview, payload }) => ({
            ...preview.movedRecord,
            ...payload,
          }))}
          onSelect={move.run}
          onClose={() => setMovingItems(null)}
        />
      )}
    </Row>
  );
}

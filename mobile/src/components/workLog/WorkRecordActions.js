import { useState } from "react";
import { useNavigation } from "@react-navigation/native";
import { useFormState } from "react-hook-form";

import { useLocalAction } from "../../hooks/useAction";
import { useRuntime } from "../../services/RuntimeContext";
import { describeLostContents } from "../../utils/describeOutboxItem";
import { moveRecord } from "../../utils/workLog/workRecords";
import Button from "../ui/Button";
import Row from "../ui/Row";
import MoveToSheet from "./MoveToSheet";

/** Move and Delete for the record `target` that `form` edits. Both leave the screen. */
export default function WorkRecordActions({ form, target, record, noun }) {
  const { outbox, feedback } = useRuntime();
  const navigation = useNavigation();
  const [isMoving, setIsMoving] = useState(false);

  const { isDirty } = useFormState({ control: form.control });

  function handleMove() {
    if (isDirty) {
      feedback.showToast("Save your changes first, then move it.");
    } else {
      setIsMoving(true);
    }
  }

  function leaveScreen() {
    form.markSaved();
    navigation.goBack();
  }

  const move = useLocalAction(async (workOrder) => {
    await moveRecord(outbox, target, workOrder, record);
    leaveScreen();
  });

  const remove = useLocalAction(async () => {
    const consequence =
      record.syncError && !record.createdAt
        ? "It exists only on this device, and cannot be brought back."
        : "Its cost is taken off the work order. The office can still see it in the edit history.";
    const isConfirmed = await feedback.confirm({
      title: `Delete this ${noun}?`,
      message: `${consequence} ${describeLostContents(record)}`.trim(),
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await outbox.deleteRecord(target);
    leaveScreen();
  });

  return (
    <Row wrap>
      <Button
        label="Move to another work order"
        icon="swap-horizontal"
        variant="outlined"
        grow
        onPress={handleMove}
      />
      <Button
        label={`Delete ${noun}`}
        icon="trash-outline"
        variant="dangerTinted"
        grow
        onPress={remove.run}
      />
      {isMoving && (
        <MoveToSheet
          records={[record]}
          onSelect={move.run}
          onClose={() => setIsMoving(false)}
        />
      )}
    </Row>
  );
}

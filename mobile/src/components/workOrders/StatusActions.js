import { useState } from "react";
import { useNavigation } from "@react-navigation/native";
import {
  assertTransition,
  getStatusActions,
} from "@townkeep/domain/lifecycle.js";

import { useLocalAction } from "../../hooks/useAction";
import { useMemberValue, useSession } from "../../hooks/useSession";
import { useRuntime } from "../../services/RuntimeContext";
import { confirmCompletion } from "../../utils/workOrders/confirmCompletion";
import { buildStatusChange } from "../../utils/workLog/workRecords";
import Banner from "../ui/Banner";
import Button from "../ui/Button";
import Row from "../ui/Row";
import StatusNoteSheet from "./StatusNoteSheet";

const BUTTON_PROPS_BY_ACTION = {
  start: { icon: "play", variant: "primary" },
  resume: { icon: "play", variant: "primary" },
  pause: { icon: "pause", variant: "tinted" },
  complete: { icon: "checkmark-circle", variant: "success" },
  reopen: { icon: "arrow-undo", variant: "tinted" },
  cancel: { variant: "dangerTinted" },
};

const ACTIONS_WITH_NOTE = ["pause", "cancel"];

/** The buttons that the order's status and the member's role allow. */
export default function StatusActions({ workOrder }) {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const { member } = useSession();
  const isTimerRunning = useMemberValue("timer")?.workOrderId === workOrder.id;
  const [transitionError, setTransitionError] = useState(null);
  const [actionAwaitingNote, setActionAwaitingNote] = useState(null);
  const hasLogEntry = workOrder.logEntries.length > 0;
  const actions = getStatusActions(workOrder, member);

  function queueStatusChange(to, note) {
    return runtime.outbox.createRecords([
      buildStatusChange(runtime, workOrder, { to, note }),
    ]);
  }

  async function handleNoteConfirm({ note, stopsTimer }) {
    if (stopsTimer && isTimerRunning) await runtime.timer.stop();
    await queueStatusChange(actionAwaitingNote.to, note);
    if (stopsTimer)
      navigation.navigate("LogWork", { workOrderId: workOrder.id });
  }

  const performAction = useLocalAction(async (action) => {
    try {
      assertTransition(workOrder, { to: action.to, hasLogEntry });
    } catch (error) {
      setTransitionError(error.message);
      return;
    }
    if (ACTIONS_WITH_NOTE.includes(action.name)) {
      setActionAwaitingNote(action);
    } else if (
      action.name !== "complete" ||
      (await confirmCompletion(runtime, workOrder))
    ) {
      runtime.feedback.blockRepeatTap();
      await queueStatusChange(action.to);
    }
  });

  if (actions.length === 0) return null;
  return (
    <>
      {transitionError && !hasLogEntry ? (
        <Banner tone="red" message={transitionError} />
      ) : null}
      <Row wrap>
        {actions.map((action, index) => (
          // Keyed by position, so that keyboard focus stays when Start turns into Pause.
          <Button
            key={index}
            label={action.label}
            {...BUTTON_PROPS_BY_ACTION[action.name]}
            grow
            onPress={() => performAction.run(action)}
          />
        ))}
      </Row>
      {actionAwaitingNote && (
        <StatusNoteSheet
          actionName={actionAwaitingNote.name}
          isTimerRunning={isTimerRunning}
          onConfirm={handleNoteConfirm}
          onClose={() => setActionAwaitingNote(null)}
        />
      )}
    </>
  );
}

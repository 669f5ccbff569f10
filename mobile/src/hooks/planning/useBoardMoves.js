import { useRuntime } from "../../services/RuntimeContext";
import { formatDay, getDropValues } from "../../utils/planning/board";
import { buildPatch } from "../../utils/edits/buildPatch";
import { getChangedFields } from "../../utils/edits/getChangedFields";

/** Returns `patch(workOrder, body)`, which refuses an order that has been finished since it was loaded. */
export function usePatchUnfinishedOrder() {
  const { api, queryClient } = useRuntime();
  return async ({ id, number }, body) => {
    try {
      const expected = { ...body.expected, finishedAt: null };
      return await api.patchWorkOrder(id, { ...body, expected });
    } catch (error) {
      if (!error.details?.current?.finishedAt) throw error;
      queryClient.invalidateQueries();
      throw new Error(
        `#${number} has been completed or cancelled, so it was left as it is.`,
        { cause: error },
      );
    }
  };
}

/** Returns the board's drop handler. Unlike useAction, it accepts a drop while another is being saved. */
export function useBoardDrop() {
  const { feedback, queryClient } = useRuntime();
  const patchUnfinishedOrder = usePatchUnfinishedOrder();

  function confirmDueDate({ number }, currentDate, date) {
    const describeDate = (day) =>
      day ? formatDay(day, "dddd, MMM D") : "no date";
    return feedback.confirm({
      title: "Someone else changed this",
      message: `They set #${number} to ${describeDate(currentDate)}. You chose ${describeDate(date)}.`,
      cancelLabel: "Keep theirs",
      confirmLabel: "Keep mine",
    });
  }

  /** Resolves to the order as it was before `values` were saved, or null if they were not. */
  async function saveMove(workOrder, values) {
    try {
      await patchUnfinishedOrder(workOrder, buildPatch(workOrder, values));
      return workOrder;
    } catch (error) {
      const current = error.details?.current;
      if (!current) {
        feedback.showToast(error.message, { isError: true });
        return null;
      }
      const isConfirmed = await confirmDueDate(
        workOrder,
        current.dueDate,
        values.dueDate,
      );
      return isConfirmed
        ? await saveMove({ ...workOrder, ...current }, values)
        : null;
    } finally {
      queryClient.invalidateQueries();
    }
  }

  return async ({ workOrder, fromMemberIds }, cell) => {
    const values = getDropValues(workOrder, fromMemberIds, cell);
    if (Object.keys(getChangedFields(workOrder, values)).length === 0) return;
    const formerOrder = await saveMove(workOrder, values);
    if (!formerOrder) return;

    const { number, dueDate, assigneeIds } = formerOrder;
    const undoMove = () =>
      saveMove({ ...workOrder, ...values }, { dueDate, assigneeIds });
    feedback.showToast(
      `#${number} moved to ${cell.rowName}, ${formatDay(cell.date, "dddd")}.`,
      { action: { label: "Undo", onPress: undoMove } },
    );
  };
}

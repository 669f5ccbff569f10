import { createWorkOrderSchema } from "@townkeep/domain/schemas/workOrders.js";
import pick from "lodash/pick";
import { useController } from "react-hook-form";

import { usePatchUnfinishedOrder } from "../../hooks/planning/useBoardMoves";
import { useOpenRecord } from "../../hooks/useOpenRecord";
import { useRecordForm } from "../../hooks/forms/useRecordForm";
import { formatDay } from "../../utils/planning/board";
import AssigneesField from "../form/AssigneesField";
import DateField from "../form/DateField";
import FormSheet from "../form/FormSheet";
import ChipChoice from "../ui/ChipChoice";
import WorkOrderCaption from "../workLog/WorkOrderCaption";

const planSchema = createWorkOrderSchema.pick({
  dueDate: true,
  assigneeIds: true,
});

/** Reschedules and reassigns one order without leaving the board. */
export default function PlanSheet({ workOrder, dates, onClose }) {
  const patchUnfinishedOrder = usePatchUnfinishedOrder();
  const openWorkOrder = useOpenRecord("WorkOrderDetail");
  const form = useRecordForm({
    schema: planSchema,
    record: workOrder,
    defaultValues: pick(workOrder, ["dueDate", "assigneeIds"]),
    patch: (id, body) => patchUnfinishedOrder(workOrder, body),
    onSaved: onClose,
  });
  const dueDate = useController({
    control: form.control,
    name: "dueDate",
  }).field;

  function handleOpen() {
    onClose();
    openWorkOrder(workOrder);
  }

  return (
    <FormSheet
      form={form}
      subjectId={workOrder.id}
      title="Plan work order"
      icon="calendar"
      submitLabel="Save"
      onClose={onClose}
    >
      <WorkOrderCaption workOrder={workOrder} onPress={handleOpen} />
      <DateField
        control={form.control}
        name="dueDate"
        label="Due date"
        isClearable
      />
      <ChipChoice
        label="Day of this week"
        options={dates.map((date) => ({ value: date, label: formatDay(date) }))}
        value={dueDate.value}
        onChange={dueDate.onChange}
      />
      <AssigneesField control={form.control} />
    </FormSheet>
  );
}

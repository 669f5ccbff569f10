import { formatCount } from "@townkeep/domain/format.js";
import { assignWorkOrdersSchema } from "@townkeep/domain/schemas/workOrders.js";
import { useFormState } from "react-hook-form";

import { useSchemaForm } from "../../hooks/forms/useSchemaForm";
import { useRuntime } from "../../services/RuntimeContext";
import { describeSkippedRecords } from "../../utils/edits/describeSkippedRecords";
import AssigneesField from "../form/AssigneesField";
import Field from "../form/Field";
import FormSheet from "../form/FormSheet";

export default function AssignSheet({ workOrders, onAssigned, onClose }) {
  const { api, feedback } = useRuntime();
  const countText = formatCount(workOrders.length, "work order");
  const form = useSchemaForm({
    schema: assignWorkOrdersSchema,
    defaultValues: {
      workOrderIds: workOrders.map(({ id }) => id),
      assigneeIds: [],
      expected: Object.fromEntries(
        workOrders.map(({ id, assigneeIds }) => [id, { assigneeIds }]),
      ),
    },
    save: api.assignWorkOrders,
    onSaved({ items, skipped }) {
      const message = `Assignees set on ${formatCount(items.length, "work order")}. ${describeSkippedRecords(skipped)}`;
      feedback.showToast(message.trim(), { isPersistent: skipped.length > 0 });
      onClose();
      onAssigned();
    },
  });
  const { errors } = useFormState({ control: form.control });
  return (
    <FormSheet
      form={form}
      title={`Assign ${countText}`}
      icon="people"
      submitLabel="Set assignees"
      onClose={onClose}
    >
      <AssigneesField control={form.control} isRequired />
      <Field
        hint="This replaces their current assignees. Completed and cancelled orders are skipped."
        error={errors.workOrderIds?.message}
      />
    </FormSheet>
  );
}

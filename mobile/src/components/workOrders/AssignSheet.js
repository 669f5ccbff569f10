import { formatCount } from "@townkeep/domain/format.js";
import { assignWorkOrdersSchema } from "@townkeep/domain/schemas/workOrders.js";
import { useFormState } from "react-hook-form";

import { useSchemaForm } from "../../hooks/useSchemaForm";
import { useRuntime } from "../../services/RuntimeContext";
import AssigneesField from "../form/AssigneesField";
import Field from "../form/Field";
import FormSheet from "../form/FormSheet";

export default function AssignSheet({ workOrderIds, onAssigned, onClose }) {
  const { api, feedback } = useRuntime();
  const countText = formatCount(workOrderIds.length, "work order");
  const form = useSchemaForm({
    schema: assignWorkOrdersSchema,
    defaultValues: { workOrderIds, assigneeIds: [] },
    save: api.assignWorkOrders,
    onSaved() {
      feedback.showToast(`Assignees set on ${countText}.`);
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
        hint="This replaces their current assignees."
        error={errors.workOrderIds?.message}
      />
    </FormSheet>
  );
}

import { useState } from "react";
import { PRIORITY_LABELS } from "@townkeep/domain/enums.js";
import { formatCount } from "@townkeep/domain/format.js";
import { bulkEditWorkOrdersSchema } from "@townkeep/domain/schemas/workOrders.js";
import isEmpty from "lodash/isEmpty";
import pick from "lodash/pick";
import pickBy from "lodash/pickBy";
import { useController, useFormState } from "react-hook-form";

import { useSchemaForm } from "../../hooks/forms/useSchemaForm";
import { useRuntime } from "../../services/RuntimeContext";
import { describeSkippedRecords } from "../../utils/edits/describeSkippedRecords";
import { toOptions } from "../../utils/text";
import DueDateField from "../form/DueDateField";
import Field from "../form/Field";
import FormSheet from "../form/FormSheet";
import ProjectField from "../projects/ProjectField";
import ChipChoice from "../ui/ChipChoice";
import WorkTypeSelect from "../workTypes/WorkTypeSelect";

const PRIORITY_OPTIONS = [
  { value: undefined, label: "Keep" },
  ...toOptions(PRIORITY_LABELS),
];

/** Sets the fields that are filled in on every one of `workOrders`. */
export default function BulkEditSheet({ workOrders, onEdited, onClose }) {
  const { api, feedback } = useRuntime();
  // The list refreshes behind the sheet, where nobody sees what changed.
  const [loadedOrders] = useState(workOrders);

  function saveChanges({ workOrderIds, ...values }) {
    const changes = pickBy(values);
    if (isEmpty(changes)) throw new Error("Choose something to change.");
    const expected = Object.fromEntries(
      loadedOrders.map((workOrder) => [
        workOrder.id,
        pick(workOrder, Object.keys(changes)),
      ]),
    );
    return api.bulkEditWorkOrders({ workOrderIds, ...changes, expected });
  }

  const form = useSchemaForm({
    schema: bulkEditWorkOrdersSchema,
    defaultValues: {
      workOrderIds: workOrders.map(({ id }) => id),
      dueDate: "",
      workTypeId: null,
      projectId: null,
    },
    save: saveChanges,
    onSaved({ items, skipped }) {
      const message = `${formatCount(items.length, "work order")} changed. ${describeSkippedRecords(skipped)}`;
      feedback.showToast(message.trim(), { isPersistent: skipped.length > 0 });
      onClose();
      onEdited();
    },
  });
  const { control } = form;
  const priority = useController({ control, name: "priority" }).field;
  const { errors } = useFormState({ control });

  return (
    <FormSheet
      form={form}
      title={`Edit ${formatCount(workOrders.length, "work order")}`}
      icon="pencil"
      submitLabel="Apply to all"
      onClose={onClose}
    >
      <DueDateField control={control} />
      <Field label="Priority">
        <ChipChoice
          label="Priority"
          options={PRIORITY_OPTIONS}
          value={priority.value}
          onChange={priority.onChange}
        />
      </Field>
      <WorkTypeSelect
        control={control}
        placeholder="Keep"
        hint="A type also sets the category and the target date, and fills in a missing checklist or due date."
      />
      <ProjectField control={control} placeholder="Keep" />
      <Field
        hint="What you leave empty stays as it is. A new date or priority skips completed and cancelled orders."
        error={errors.workOrderIds?.message}
      />
    </FormSheet>
  );
}

import { createSavedReportSchema } from "@townkeep/domain/schemas/reports.js";

import { useRecordForm } from "../../hooks/forms/useRecordForm";
import { useRuntime } from "../../services/RuntimeContext";
import { getRangeLabel } from "../../utils/finance/reportFigures";
import ChoiceField from "../form/ChoiceField";
import FormSheet from "../form/FormSheet";
import TextField from "../form/TextField";

/** Saves `report` under a name, or renames it when it has an `id` already. */
export default function SavedReportSheet({ report, onSaved, onClose }) {
  const { api } = useRuntime();
  const isRenaming = Boolean(report.id);
  const form = useRecordForm({
    schema: createSavedReportSchema,
    record: isRenaming ? report : undefined,
    defaultValues: { name: "", ...report },
    create: api.createSavedReport,
    patch: api.patchSavedReport,
    onSaved(savedReport) {
      onClose();
      onSaved?.(savedReport);
    },
  });

  return (
    <FormSheet
      title={isRenaming ? "Rename report" : "Save this report"}
      icon="bookmark"
      form={form}
      subjectId={report.id}
      submitLabel="Save"
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="name"
        label="Name"
        hint="Everyone in the office can open it."
        onSubmitEditing={form.submit}
      />
      {!isRenaming && report.rollingRange ? (
        <ChoiceField
          control={form.control}
          name="rollingRange"
          label="When it is opened later, show"
          options={[
            {
              value: report.rollingRange,
              label: getRangeLabel(report),
              icon: "refresh",
            },
            { value: "", label: "The same dates", icon: "calendar-outline" },
          ]}
        />
      ) : null}
    </FormSheet>
  );
}

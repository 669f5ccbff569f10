import { ORDER_FIELDS } from "@townkeep/domain/orderFields.js";
import { useController } from "react-hook-form";

import { useFeatureUsage } from "../../hooks/useFeatureUsage";
import { useRecordName } from "../../hooks/useRecordName";
import SelectControl from "../form/SelectControl";
import RecordPickerSheet from "../records/RecordPickerSheet";

const PICKER_PROPS = {
  resource: "projects",
  filters: { archived: false },
  describeItem: ({ name, reference }) => ({
    icon: "folder-outline",
    title: name,
    subtitle: reference,
  }),
};

/** Edits `projectId`. Hidden from an organization that has no project. */
export default function ProjectField({
  control,
  placeholder = "No project",
  hint,
}) {
  const { field, fieldState } = useController({ control, name: "projectId" });
  const selectedName = useRecordName(ORDER_FIELDS.projectId, field.value);
  const hasProjects = useFeatureUsage().projects;
  if (!hasProjects && !field.value) return null;

  return (
    <SelectControl
      label="Project"
      icon="folder-outline"
      placeholder={placeholder}
      selectedName={selectedName}
      hint={hint}
      error={fieldState.error?.message}
      PickerSheet={RecordPickerSheet}
      pickerProps={PICKER_PROPS}
      onChange={(project) => field.onChange(project?.id ?? null)}
    />
  );
}

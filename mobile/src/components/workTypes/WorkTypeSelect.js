import { useController } from "react-hook-form";

import { usePickList } from "../../hooks/usePickList";
import SelectControl from "../form/SelectControl";
import WorkTypePickerSheet from "./WorkTypePickerSheet";

/** Edits `workTypeId` alone, then passes the type or null to `onChange`. Hidden while there is no type to choose. */
export default function WorkTypeSelect({
  control,
  placeholder = "No type",
  hint,
  onChange,
}) {
  const { field, fieldState } = useController({ control, name: "workTypeId" });
  const workTypes = usePickList("workTypes").items;
  if (!field.value && workTypes.every((workType) => workType.archived))
    return null;

  function handleChange(workType) {
    field.onChange(workType?.id ?? null);
    onChange?.(workType);
  }

  const selectedType = workTypes.find(({ id }) => id === field.value);
  return (
    <SelectControl
      label="Work type"
      icon="pricetag-outline"
      placeholder={placeholder}
      selectedName={
        field.value ? (selectedType?.name ?? "Chosen type") : undefined
      }
      hint={hint}
      error={fieldState.error?.message}
      PickerSheet={WorkTypePickerSheet}
      onChange={handleChange}
    />
  );
}

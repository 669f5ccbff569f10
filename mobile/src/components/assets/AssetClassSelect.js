import { useController } from "react-hook-form";

import { useAssetClass } from "../../hooks/useAssets";
import SelectControl from "../form/SelectControl";
import AssetClassPickerSheet from "./AssetClassPickerSheet";

/** Edits `classId`, then passes the class or null to `onChange`. */
export default function AssetClassSelect({
  control,
  placeholder = "No class",
  onChange,
  ...selectProps
}) {
  const { field, fieldState } = useController({ control, name: "classId" });
  const selectedClass = useAssetClass(field.value);

  function handleChange(assetClass) {
    field.onChange(assetClass?.id ?? null);
    onChange?.(assetClass);
  }

  return (
    <SelectControl
      {...selectProps}
      label="Class"
      icon="shapes-outline"
      placeholder={placeholder}
      selectedName={
        field.value ? (selectedClass?.name ?? "Chosen class") : undefined
      }
      error={fieldState.error?.message}
      PickerSheet={AssetClassPickerSheet}
      onChange={handleChange}
    />
  );
}

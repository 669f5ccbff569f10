import { hasPosition } from "@townkeep/domain/geo.js";
import { useController } from "react-hook-form";

import { useRecordName } from "../../hooks/useFilterNames";
import ChecklistField from "../form/ChecklistField";
import DateField from "../form/DateField";
import FieldRow from "../form/FieldRow";
import LocationField from "../form/LocationField";
import SelectControl from "../form/SelectControl";
import TextField from "../form/TextField";
import AssetPickerSheet from "../records/AssetPickerSheet";
import Chip from "../ui/Chip";
import ChipRow from "../ui/ChipRow";
import WorkDescriptionFields, {
  EMPTY_WORK_VALUES,
} from "./WorkDescriptionFields";

export const EMPTY_WORK_ORDER = {
  ...EMPTY_WORK_VALUES,
  assetId: null,
  dueDate: "",
};

function AssetField({ form, suggestedAsset }) {
  const { field, fieldState } = useController({
    control: form.control,
    name: "assetId",
  });
  const assetName = useRecordName("getAsset", field.value, "Chosen asset");
  const isSuggestion =
    Boolean(suggestedAsset) && suggestedAsset.id === field.value;

  function handleChange(asset) {
    field.onChange(asset?.id ?? null);
    if (!asset || hasPosition(form.getValues())) return;
    const options = { shouldDirty: true, shouldValidate: true };
    form.setValue("lat", asset.lat, options);
    form.setValue("lng", asset.lng, options);
    form.setValue(
      "address",
      form.getValues("address") || asset.address,
      options,
    );
  }

  return (
    <>
      <SelectControl
        label="Asset"
        icon="cube-outline"
        placeholder="No asset"
        selectedName={assetName}
        hint={
          isSuggestion &&
          `Suggested: ${suggestedAsset.distanceMeters} m from the report.`
        }
        error={fieldState.error?.message}
        PickerSheet={AssetPickerSheet}
        onChange={handleChange}
      />
      {suggestedAsset && !field.value && (
        <ChipRow>
          <Chip
            label={`${suggestedAsset.name}, ${suggestedAsset.distanceMeters} m away`}
            icon="add"
            onPress={() => handleChange(suggestedAsset)}
          />
        </ChipRow>
      )}
    </>
  );
}

export default function WorkOrderFields({ form, suggestedAsset }) {
  const { control } = form;
  return (
    <>
      <WorkDescriptionFields control={control} />
      <FieldRow>
        <DateField
          control={control}
          name="dueDate"
          label="Due date"
          isClearable
        />
        <AssetField form={form} suggestedAsset={suggestedAsset} />
      </FieldRow>
      <LocationField control={control} />
      <TextField
        control={control}
        name="address"
        label="Address"
        icon="location-outline"
        placeholder="Street and number, or a landmark"
      />
      <ChecklistField control={control} />
    </>
  );
}

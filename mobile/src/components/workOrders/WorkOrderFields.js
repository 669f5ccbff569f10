import ChecklistField from "../form/ChecklistField";
import DateField from "../form/DateField";
import FieldRow from "../form/FieldRow";
import LocationField from "../form/LocationField";
import TextField from "../form/TextField";
import AddressSuggestions from "../issues/AddressSuggestions";
import ProjectField from "../projects/ProjectField";
import AssetField from "./AssetField";
import WorkDescriptionFields, {
  EMPTY_WORK_VALUES,
} from "./WorkDescriptionFields";

export const EMPTY_WORK_ORDER = {
  ...EMPTY_WORK_VALUES,
  assetId: null,
  projectId: null,
  dueDate: "",
};

export default function WorkOrderFields({
  form,
  pinRule,
  suggestedAsset,
  workTypeProps,
}) {
  const { control } = form;
  return (
    <>
      <WorkDescriptionFields form={form} workTypeProps={workTypeProps} />
      <FieldRow>
        <DateField
          control={control}
          name="dueDate"
          label="Due date"
          isClearable
        />
        <AssetField form={form} suggestedAsset={suggestedAsset} />
      </FieldRow>
      <ProjectField control={control} />
      <LocationField control={control} pinRule={pinRule} />
      <TextField
        control={control}
        name="address"
        label="Address"
        icon="location-outline"
        placeholder="Street and number, or a landmark"
      />
      <AddressSuggestions control={control} />
      <ChecklistField control={control} />
    </>
  );
}

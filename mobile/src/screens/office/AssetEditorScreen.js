import { ASSET_TYPE_LABELS } from "@townkeep/domain/enums.js";
import { MAX_LONG_TEXT_LENGTH } from "@townkeep/domain/limits.js";
import { createAssetSchema } from "@townkeep/domain/schemas/assets.js";
import pick from "lodash/pick";

import FieldRow from "../../components/form/FieldRow";
import LocationField from "../../components/form/LocationField";
import PickerField from "../../components/form/PickerField";
import TextField from "../../components/form/TextField";
import FormScreen from "../../components/layout/FormScreen";
import RecordLoader from "../../components/layout/RecordLoader";
import { useRecordForm } from "../../hooks/useRecordForm";
import { useRuntime } from "../../services/RuntimeContext";
import { toOptions } from "../../utils/text";

const TYPE_OPTIONS = toOptions(ASSET_TYPE_LABELS);
const EMPTY_ASSET = {
  name: "",
  type: "road_segment",
  tag: "",
  lat: null,
  lng: null,
  address: "",
  notes: "",
  archived: false,
};

function AssetForm({ title, asset, navigation }) {
  const { api } = useRuntime();
  const form = useRecordForm({
    schema: createAssetSchema,
    record: asset,
    defaultValues: { ...EMPTY_ASSET, ...pick(asset, Object.keys(EMPTY_ASSET)) },
    create: api.createAsset,
    patch: api.patchAsset,
    onSaved: ({ id }) =>
      asset
        ? navigation.popTo("AssetDetail", { id })
        : navigation.replace("AssetDetail", { id }),
  });
  const { control } = form;
  return (
    <FormScreen title={title} form={form}>
      <TextField
        control={control}
        name="name"
        label="Name"
        icon="cube-outline"
      />
      <FieldRow>
        <PickerField
          control={control}
          name="type"
          label="Type"
          options={TYPE_OPTIONS}
        />
        <TextField
          control={control}
          name="tag"
          label="Tag"
          kind="code"
          icon="pricetag-outline"
          hint="Optional and unique, such as a pole number."
        />
      </FieldRow>
      <LocationField control={control} />
      <TextField
        control={control}
        name="address"
        label="Address"
        icon="location-outline"
      />
      <TextField
        control={control}
        name="notes"
        label="Notes"
        kind="multiline"
        characterLimit={MAX_LONG_TEXT_LENGTH}
      />
    </FormScreen>
  );
}

export default function AssetEditorScreen({ navigation, route }) {
  const id = route.params?.id;
  const title = id ? "Edit asset" : "Add an asset";
  return (
    <RecordLoader methodName="getAsset" id={id} title={title}>
      {(asset) => (
        <AssetForm title={title} asset={asset} navigation={navigation} />
      )}
    </RecordLoader>
  );
}

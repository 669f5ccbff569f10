import { buildAssetFormSchema } from "@townkeep/domain/schemas/assets.js";

import AssetFields, {
  EMPTY_ASSET,
} from "../../../components/assets/AssetFields";
import FormScreen from "../../../components/layout/FormScreen";
import RecordLoader from "../../../components/layout/RecordLoader";
import { usePickList } from "../../../hooks/usePickList";
import { useRecordForm } from "../../../hooks/forms/useRecordForm";
import { useRuntime } from "../../../services/RuntimeContext";

function AssetForm({ title, asset, navigation }) {
  const { api } = useRuntime();
  const assetClasses = usePickList("assetClasses").items;
  const form = useRecordForm({
    schema: buildAssetFormSchema(assetClasses, asset?.attributes),
    record: asset,
    emptyValues: EMPTY_ASSET,
    create: api.createAsset,
    patch: api.patchAsset,
    onSaved: ({ id }) =>
      asset
        ? navigation.popTo("AssetDetail", { id })
        : navigation.replace("AssetDetail", { id }),
  });
  return (
    <FormScreen title={title} form={form}>
      <AssetFields form={form} asset={asset} />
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

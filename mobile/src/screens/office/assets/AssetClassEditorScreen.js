import { getFieldEdits } from "@townkeep/domain/assetClasses.js";
import { ASSET_TYPE_LABELS } from "@townkeep/domain/enums.js";
import { formatCount } from "@townkeep/domain/format.js";
import { createAssetClassSchema } from "@townkeep/domain/schemas/assetClasses.js";
import omit from "lodash/omit";

import ClassFieldsField from "../../../components/assets/ClassFieldsField";
import CheckboxField from "../../../components/form/CheckboxField";
import FieldRow from "../../../components/form/FieldRow";
import PickerField from "../../../components/form/PickerField";
import TextField from "../../../components/form/TextField";
import FormScreen from "../../../components/layout/FormScreen";
import RecordLoader from "../../../components/layout/RecordLoader";
import DeleteRecordButton from "../../../components/records/DeleteRecordButton";
import Banner from "../../../components/ui/Banner";
import { useRecordForm } from "../../../hooks/forms/useRecordForm";
import { useSession } from "../../../hooks/useSession";
import { useRuntime } from "../../../services/RuntimeContext";
import { toOptions } from "../../../utils/text";

const TYPE_OPTIONS = toOptions(ASSET_TYPE_LABELS);
const EMPTY_CLASS = {
  name: "",
  type: "other",
  lifeYears: "",
  replacementCost: "",
  fields: [],
  archived: false,
};

/** Sends changed fields one by one, so that someone else's edit of another field stands. */
function toFieldEditsPatch(patch) {
  if (!patch.expected?.fields) return patch;
  return {
    ...omit(patch, "fields"),
    fieldEdits: getFieldEdits(patch.expected.fields, patch.fields),
  };
}

function AssetClassForm({ title, assetClass, navigation }) {
  const { api } = useRuntime();
  const { currency } = useSession().organization;
  const handleDone = () => navigation.popTo("AssetClasses");
  const form = useRecordForm({
    schema: createAssetClassSchema,
    record: assetClass,
    emptyValues: EMPTY_CLASS,
    create: api.createAssetClass,
    patch: (id, patch) => api.patchAssetClass(id, toFieldEditsPatch(patch)),
    onSaved: handleDone,
  });
  const { control } = form;
  return (
    <FormScreen title={title} form={form}>
      {assetClass?.assetCount > 0 && (
        <Banner
          message={`Changes apply to ${formatCount(assetClass.assetCount, "asset")}.`}
          action={{
            label: "Schedule inspections",
            onPress: () =>
              navigation.navigate("NewSchedule", {
                assetClassId: assetClass.id,
              }),
          }}
        />
      )}
      <FieldRow>
        <TextField
          control={control}
          name="name"
          label="Name"
          icon="shapes-outline"
          placeholder="Hydrant"
        />
        <PickerField
          control={control}
          name="type"
          label="Type"
          options={TYPE_OPTIONS}
        />
      </FieldRow>
      <FieldRow>
        <TextField
          control={control}
          name="lifeYears"
          label="Life in years"
          kind="integer"
          hint="Added to an asset's install year."
        />
        <TextField
          control={control}
          name="replacementCost"
          label={`Replacement cost (${currency})`}
          kind="decimal"
          hint="For one asset. Field workers never see it."
        />
      </FieldRow>
      <ClassFieldsField control={control} assetClass={assetClass} />
      {assetClass && (
        <CheckboxField
          control={control}
          name="archived"
          label="Archived"
          hint="No longer offered. Its assets keep it."
        />
      )}
      {assetClass?.assetCount === 0 && (
        <DeleteRecordButton
          form={form}
          noun="class"
          message="No asset has it."
          onDelete={() => api.deleteAssetClass(assetClass.id)}
          onDeleted={handleDone}
        />
      )}
    </FormScreen>
  );
}

export default function AssetClassEditorScreen({ navigation, route }) {
  const id = route.params?.id;
  const title = id ? "Edit asset class" : "Add asset class";
  return (
    <RecordLoader methodName="getAssetClass" id={id} title={title}>
      {(assetClass) => (
        <AssetClassForm
          title={title}
          assetClass={assetClass}
          navigation={navigation}
        />
      )}
    </RecordLoader>
  );
}

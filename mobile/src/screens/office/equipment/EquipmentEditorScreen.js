import { EQUIPMENT_STATUS_LABELS } from "@townkeep/domain/enums.js";
import { patchEquipmentSchema } from "@townkeep/domain/schemas/equipment.js";
import pick from "lodash/pick";

import FieldRow from "../../../components/form/FieldRow";
import PickerField from "../../../components/form/PickerField";
import TextField from "../../../components/form/TextField";
import FormScreen from "../../../components/layout/FormScreen";
import RecordLoader from "../../../components/layout/RecordLoader";
import {
  EMPTY_EQUIPMENT_DETAILS,
  EquipmentDetailFields,
} from "../../../components/projects/ClaimDetailFields";
import RateField from "../../../components/records/RateField";
import { useRecordForm } from "../../../hooks/forms/useRecordForm";
import { useRuntime } from "../../../services/RuntimeContext";
import { toOptions } from "../../../utils/text";

const STATUS_OPTIONS = toOptions(EQUIPMENT_STATUS_LABELS);
const EMPTY_EQUIPMENT = {
  name: "",
  type: "",
  identifier: "",
  hourlyRate: 0,
  status: "available",
  ...EMPTY_EQUIPMENT_DETAILS,
};

function EquipmentForm({ title, equipment, onSaved }) {
  const { api } = useRuntime();
  const form = useRecordForm({
    schema: patchEquipmentSchema,
    record: equipment,
    defaultValues: {
      ...EMPTY_EQUIPMENT,
      ...pick(equipment, Object.keys(EMPTY_EQUIPMENT)),
      priceEarlierWork: equipment?.hourlyRate === 0,
    },
    create: api.createEquipment,
    patch: api.patchEquipment,
    onSaved,
  });
  const { control } = form;
  return (
    <FormScreen title={title} form={form}>
      <TextField
        control={control}
        name="name"
        label="Name"
        icon="bus-outline"
      />
      <FieldRow>
        <TextField
          control={control}
          name="type"
          label="Type"
          placeholder="Truck, mower, excavator…"
        />
        <TextField
          control={control}
          name="identifier"
          label="Identifier"
          kind="code"
          placeholder="Fleet number or plate"
        />
      </FieldRow>
      <RateField control={control} record={equipment} />
      <PickerField
        control={control}
        name="status"
        label="Status"
        options={STATUS_OPTIONS}
        hint="Equipment that is out of service cannot be allocated."
      />
      <EquipmentDetailFields control={control} equipment={equipment} />
    </FormScreen>
  );
}

export default function EquipmentEditorScreen({ navigation, route }) {
  const id = route.params?.id;
  const title = id ? "Edit equipment" : "Add equipment";

  function handleSaved() {
    if (route.params?.origin === "claim") navigation.goBack();
    else if (id) navigation.popTo("EquipmentDetail", { id });
    else navigation.popTo("Equipment");
  }

  return (
    <RecordLoader methodName="getEquipment" id={id} title={title}>
      {(equipment) => (
        <EquipmentForm
          title={title}
          equipment={equipment}
          onSaved={handleSaved}
        />
      )}
    </RecordLoader>
  );
}

import { createCrewSchema } from "@townkeep/domain/schemas/crews.js";

import ChipsField from "../../../components/form/ChipsField";
import MembersField from "../../../components/form/MembersField";
import TextField from "../../../components/form/TextField";
import FormScreen from "../../../components/layout/FormScreen";
import RecordLoader from "../../../components/layout/RecordLoader";
import DeleteRecordButton from "../../../components/records/DeleteRecordButton";
import EquipmentPickerSheet from "../../../components/records/EquipmentPickerSheet";
import { useRecordForm } from "../../../hooks/forms/useRecordForm";
import { useEquipmentChoices } from "../../../hooks/workLog/useWorkChoices";
import { useRuntime } from "../../../services/RuntimeContext";

const EMPTY_CREW = { name: "", memberIds: [], equipmentIds: [] };

function CrewForm({ title, crew, onDone }) {
  const { api } = useRuntime();
  const equipmentChoices = useEquipmentChoices();
  const form = useRecordForm({
    schema: createCrewSchema,
    record: crew,
    emptyValues: EMPTY_CREW,
    create: api.createCrew,
    patch: api.patchCrew,
    onSaved: onDone,
  });
  const { control } = form;
  return (
    <FormScreen title={title} form={form}>
      <TextField
        control={control}
        name="name"
        label="Name"
        icon="people-outline"
        placeholder="Road crew"
      />
      <MembersField
        control={control}
        name="memberIds"
        label="Members"
        hint={
          crew && "Work orders that are already assigned keep their people."
        }
      />
      {equipmentChoices.records.length > 0 && (
        <ChipsField
          control={control}
          name="equipmentIds"
          label="Usual machines"
          hint="Ticked with the crew when work is logged."
          {...equipmentChoices}
          PickerSheet={EquipmentPickerSheet}
        />
      )}
      {crew && (
        <DeleteRecordButton
          form={form}
          noun="crew"
          message="Its people stay on their work orders."
          onDelete={() => api.deleteCrew(crew.id)}
          onDeleted={onDone}
        />
      )}
    </FormScreen>
  );
}

export default function CrewEditorScreen({ navigation, route }) {
  const id = route.params?.id;
  const title = id ? "Edit crew" : "Add crew";
  return (
    <RecordLoader methodName="getCrew" id={id} title={title}>
      {(crew) => (
        <CrewForm
          title={title}
          crew={crew}
          onDone={() => navigation.popTo("Crews")}
        />
      )}
    </RecordLoader>
  );
}

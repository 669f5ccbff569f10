import { patchWorkTypeSchema } from "@townkeep/domain/schemas/workTypes.js";

import CheckboxField from "../../../components/form/CheckboxField";
import ChecklistField from "../../../components/form/ChecklistField";
import ChoiceField from "../../../components/form/ChoiceField";
import FieldRow from "../../../components/form/FieldRow";
import TextField from "../../../components/form/TextField";
import FormScreen from "../../../components/layout/FormScreen";
import RecordLoader from "../../../components/layout/RecordLoader";
import DeleteRecordButton from "../../../components/records/DeleteRecordButton";
import BudgetsField from "../../../components/reports/BudgetsField";
import Banner from "../../../components/ui/Banner";
import { CATEGORY_OPTIONS } from "../../../components/workOrders/WorkDescriptionFields";
import { useRecordForm } from "../../../hooks/forms/useRecordForm";
import { useRuntime } from "../../../services/RuntimeContext";

const EMPTY_WORK_TYPE = {
  name: "",
  category: null,
  unit: "",
  targetDays: "",
  accountCode: "",
  checklist: [],
  budgets: [],
  archived: false,
};

function WorkTypeForm({ title, workType, onDone }) {
  const { api } = useRuntime();
  const form = useRecordForm({
    schema: patchWorkTypeSchema,
    record: workType,
    emptyValues: EMPTY_WORK_TYPE,
    create: api.createWorkType,
    patch: api.patchWorkType,
    onSaved: onDone,
  });
  const { control } = form;
  return (
    <FormScreen title={title} form={form}>
      {workType?.inUse && (
        <Banner message="Existing work orders keep their category, target and checklist. They show the new name and unit, and their quantities are not converted." />
      )}
      <TextField
        control={control}
        name="name"
        label="Name"
        icon="pricetag-outline"
        placeholder="Pothole patching"
      />
      <ChoiceField
        control={control}
        name="category"
        label="Category"
        options={CATEGORY_OPTIONS}
      />
      <FieldRow>
        <TextField
          control={control}
          name="unit"
          label="Unit"
          kind="code"
          placeholder="each, ft, acre…"
          hint="With a unit, crews are asked how many."
        />
        <TextField
          control={control}
          name="targetDays"
          label="Target days"
          kind="integer"
          hint="Calendar days from the first report."
        />
      </FieldRow>
      <TextField
        control={control}
        name="accountCode"
        label="Account code"
        kind="code"
        hint="Shown in exports, for your accounting system."
      />
      <ChecklistField control={control} />
      <BudgetsField control={control} />
      {workType && (
        <CheckboxField
          control={control}
          name="archived"
          label="Archived"
          hint="No longer offered. Its work orders and schedules keep it."
        />
      )}
      {workType && !workType.inUse && (
        <DeleteRecordButton
          form={form}
          noun="work type"
          message="No work order or schedule uses it."
          onDelete={() => api.deleteWorkType(workType.id)}
          onDeleted={onDone}
        />
      )}
    </FormScreen>
  );
}

export default function WorkTypeEditorScreen({ navigation, route }) {
  const id = route.params?.id;
  const title = id ? "Edit work type" : "Add work type";
  return (
    <RecordLoader methodName="getWorkType" id={id} title={title}>
      {(workType) => (
        <WorkTypeForm
          title={title}
          workType={workType}
          onDone={() => navigation.popTo("WorkTypes")}
        />
      )}
    </RecordLoader>
  );
}

import { OUTSIDE_COST_KIND_LABELS } from "@townkeep/domain/outsideCosts.js";
import { outsideCostFormSchema } from "@townkeep/domain/schemas/outsideCosts.js";
import { useWatch } from "react-hook-form";

import FilesField from "../../components/files/FilesField";
import ChoiceField from "../../components/form/ChoiceField";
import DateField from "../../components/form/DateField";
import FieldRow from "../../components/form/FieldRow";
import TextField from "../../components/form/TextField";
import FormScreen from "../../components/layout/FormScreen";
import RecordLoader from "../../components/layout/RecordLoader";
import PhotosField from "../../components/photos/PhotosField";
import DeleteRecordButton from "../../components/records/DeleteRecordButton";
import Button from "../../components/ui/Button";
import WorkOrderCaption from "../../components/workLog/WorkOrderCaption";
import { useFormat } from "../../hooks/useFormat";
import { useRecordForm } from "../../hooks/forms/useRecordForm";
import { useRuntime } from "../../services/RuntimeContext";
import { toOptions } from "../../utils/text";

const KIND_OPTIONS = toOptions(OUTSIDE_COST_KIND_LABELS);
const EMPTY_COST = {
  kind: "contract",
  vendor: "",
  reference: "",
  description: "",
  amount: "",
  photoKeys: [],
  files: [],
};

/** Uploads those of the form's photos and PDFs that are still on the device. */
async function uploadAttachments(
  { api, services: { photoStore } },
  { photoKeys, files },
) {
  for (const { key, name } of [
    ...photoKeys.map((key) => ({ key })),
    ...files,
  ]) {
    if (!(await photoStore.getUri(key))) continue;
    const filePart = await photoStore.getFilePart(key);
    if (name) await api.uploadPdf(key, filePart, name);
    else await api.uploadPhoto(key, filePart);
    await photoStore.remove(key);
  }
}

// A phone's decimal keypad has no minus sign, so a button changes the sign.
function AmountField({ form }) {
  const { control } = form;
  const text = String(useWatch({ control, name: "amount" })).trim();
  const isCredit = text.startsWith("-");
  const signButton = (
    <Button
      label={isCredit ? "Make it a bill" : "Make it a credit"}
      variant="link"
      onPress={() =>
        form.setValue("amount", isCredit ? text.slice(1) : `-${text}`, {
          shouldDirty: true,
        })
      }
    />
  );
  return (
    <TextField
      control={control}
      name="amount"
      label="Amount"
      kind="decimal"
      hint="A credit is negative. Field workers do not see the amount."
      selectTextOnFocus={false}
      trailing={signButton}
    />
  );
}

function OutsideCostForm({ title, workOrder, cost, onDone }) {
  const runtime = useRuntime();
  const { api } = runtime;
  const { getToday } = useFormat();
  const form = useRecordForm({
    schema: outsideCostFormSchema,
    record: cost,
    defaultValues: {
      ...EMPTY_COST,
      workOrderId: workOrder.id,
      date: getToday(),
      ...cost,
    },
    async create(values) {
      await uploadAttachments(runtime, form.getValues());
      return api.createOutsideCost(values);
    },
    async patch(id, changes) {
      await uploadAttachments(runtime, form.getValues());
      return api.patchOutsideCost(id, changes);
    },
    onSaved: onDone,
  });
  const { control } = form;
  return (
    <FormScreen title={title} form={form}>
      <WorkOrderCaption workOrder={workOrder} />
      <ChoiceField
        control={control}
        name="kind"
        label="Kind"
        options={KIND_OPTIONS}
      />
      <TextField
        control={control}
        name="vendor"
        label="Vendor"
        kind="name"
        icon="business-outline"
      />
      <FieldRow>
        <TextField
          control={control}
          name="reference"
          label="Bill number"
          kind="code"
        />
        <DateField
          control={control}
          name="date"
          label="Date"
          hint="Reports and claims count it on this day."
        />
      </FieldRow>
      <AmountField form={form} />
      <TextField control={control} name="description" label="What it was for" />
      <FilesField form={form} />
      <PhotosField form={form} />
      {cost && (
        <DeleteRecordButton
          form={form}
          noun="outside cost"
          message="It leaves the work order's cost, and stays in its history."
          onDelete={() => api.deleteOutsideCost(cost.id)}
          onDeleted={onDone}
        />
      )}
    </FormScreen>
  );
}

/** Records a bill on an order or, with an `id`, corrects it. */
export default function OutsideCostScreen({ navigation, route }) {
  const { workOrderId, id } = route.params;
  const title = id ? "Edit outside cost" : "Add outside cost";
  return (
    <RecordLoader methodName="getWorkOrder" id={workOrderId} title={title}>
      {(workOrder) => (
        <RecordLoader methodName="getOutsideCost" id={id} title={title}>
          {(cost) => (
            <OutsideCostForm
              title={title}
              workOrder={workOrder}
              cost={cost}
              onDone={() =>
                navigation.popTo("WorkOrderDetail", { id: workOrderId })
              }
            />
          )}
        </RecordLoader>
      )}
    </RecordLoader>
  );
}

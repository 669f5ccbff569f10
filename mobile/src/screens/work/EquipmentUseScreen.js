import { createEquipmentUseSchema } from "@townkeep/domain/schemas/equipmentUses.js";
import { HOUR_MS } from "@townkeep/domain/timeSpans.js";
import pick from "lodash/pick";
import unionBy from "lodash/unionBy";
import { useWatch } from "react-hook-form";

import ChipsField from "../../components/form/ChipsField";
import FormScreen from "../../components/layout/FormScreen";
import EquipmentPickerSheet from "../../components/records/EquipmentPickerSheet";
import MemberPickerSheet from "../../components/records/MemberPickerSheet";
import Banner from "../../components/ui/Banner";
import SpanField from "../../components/workLog/SpanField";
import SpanWarnings from "../../components/workLog/SpanWarnings";
import WorkOrderCaption from "../../components/workLog/WorkOrderCaption";
import WorkOrderLoader from "../../components/workLog/WorkOrderLoader";
import WorkRecordActions from "../../components/workLog/WorkRecordActions";
import WorkRecordLoader from "../../components/workLog/WorkRecordLoader";
import { useAssertUnchanged } from "../../hooks/forms/useAssertUnchanged";
import { useConflictForm } from "../../hooks/forms/useConflictForm";
import { useSession } from "../../hooks/useSession";
import {
  useCrewChoices,
  useEquipmentChoices,
} from "../../hooks/workLog/useWorkChoices";
import { useRuntime } from "../../services/RuntimeContext";
import { getSpanEndingAt } from "../../utils/workLog/spanEditing";
import {
  buildEquipmentUse,
  buildTarget,
  getEquipmentPreview,
  getRecordUpdate,
} from "../../utils/workLog/workRecords";

function getDefaultOperatorId({ assigneeIds }, member) {
  return assigneeIds.includes(member.id) ? member.id : (assigneeIds[0] ?? null);
}

function EquipmentUseForm({ title, workOrder, equipmentUse, onSaved }) {
  const runtime = useRuntime();
  const { outbox, clock } = runtime;
  const assertUnchanged = useAssertUnchanged("equipmentUses");
  const choices = useEquipmentChoices();
  const crewChoices = useCrewChoices(workOrder);
  const { member } = useSession();
  // The allocated item keeps the rate that it was logged at.
  const allocatedItem = equipmentUse && {
    id: equipmentUse.equipmentId,
    name: equipmentUse.equipmentName,
    ...choices.records.find(({ id }) => id === equipmentUse.equipmentId),
    hourlyRate: equipmentUse.hourlyRate,
  };
  const items = unionBy(
    allocatedItem ? [allocatedItem] : [],
    choices.records,
    "id",
  );
  const getTarget = (item) =>
    buildTarget(
      workOrder,
      "equipmentUse",
      equipmentUse.id,
      getEquipmentPreview(item),
    );

  async function queueUse(values, original) {
    const item = items.find(({ id }) => id === values.equipmentId);
    if (original) {
      const update = getRecordUpdate(original, values);
      await assertUnchanged(original, update.changes);
      return outbox.updateRecord(getTarget(item), update);
    }
    return outbox.createRecords([
      buildEquipmentUse(runtime, workOrder, item, values),
    ]);
  }

  const form = useConflictForm({
    record: equipmentUse,
    schema: createEquipmentUseSchema,
    defaultValues: {
      workOrderId: workOrder.id,
      equipmentId: null,
      operatorId: equipmentUse
        ? equipmentUse.operatorId
        : getDefaultOperatorId(workOrder, member),
      ...getSpanEndingAt(clock.now(), HOUR_MS),
      ...pick(equipmentUse, ["equipmentId", "start", "end"]),
    },
    save: queueUse,
    onSaved,
  });
  const { control } = form;
  const equipmentId = useWatch({ control, name: "equipmentId" });

  return (
    <FormScreen title={title} form={form}>
      <WorkOrderCaption workOrder={workOrder} />
      {equipmentUse?.syncError ? (
        <Banner tone="red" message={equipmentUse.syncError} />
      ) : null}
      <ChipsField
        control={control}
        name="equipmentId"
        label="Equipment"
        hint={
          items.length === 0 &&
          "There is no equipment to choose yet. The office can add it."
        }
        isSingle
        {...choices}
        records={items}
        PickerSheet={EquipmentPickerSheet}
      />
      {workOrder.projectId ? (
        <ChipsField
          control={control}
          name="operatorId"
          label="Operator"
          isSingle
          {...crewChoices}
          PickerSheet={MemberPickerSheet}
        />
      ) : null}
      <SpanField
        control={control}
        initialSource={equipmentUse ? "typed" : "default"}
      />
      <SpanWarnings
        control={control}
        workOrder={workOrder}
        equipment={items.filter(({ id }) => id === equipmentId)}
        excludeId={equipmentUse?.id}
      />
      {equipmentUse && (
        <WorkRecordActions
          form={form}
          target={getTarget(allocatedItem)}
          record={equipmentUse}
          noun="equipment use"
        />
      )}
    </FormScreen>
  );
}

/** Allocates equipment to an order or, with an `id`, corrects that use. */
export default function EquipmentUseScreen({ navigation, route }) {
  const { workOrderId, id } = route.params;
  const title = id ? "Edit equipment use" : "Allocate equipment";
  if (!id) {
    return (
      <WorkOrderLoader id={workOrderId} title={title}>
        {(workOrder) => (
          <EquipmentUseForm
            title={title}
            workOrder={workOrder}
            onSaved={() =>
              navigation.popTo("WorkOrderDetail", { id: workOrderId })
            }
          />
        )}
      </WorkOrderLoader>
    );
  }
  return (
    <WorkRecordLoader
      workOrderId={workOrderId}
      id={id}
      listName="equipmentUses"
      title={title}
    >
      {(workOrder, equipmentUse) => (
        <EquipmentUseForm
          title={title}
          workOrder={workOrder}
          equipmentUse={equipmentUse}
          onSaved={() => navigation.goBack()}
        />
      )}
    </WorkRecordLoader>
  );
}

import { createLogEntrySchema } from "@townkeep/domain/schemas/logEntries.js";
import pick from "lodash/pick";
import unionBy from "lodash/unionBy";
import { useWatch } from "react-hook-form";

import ChipsField from "../../components/form/ChipsField";
import FormScreen from "../../components/layout/FormScreen";
import PhotosField from "../../components/photos/PhotosField";
import MemberPickerSheet from "../../components/records/MemberPickerSheet";
import ApprovedHoursBanner from "../../components/timesheets/ApprovedHoursBanner";
import Banner from "../../components/ui/Banner";
import EntryDetailFields from "../../components/workLog/EntryDetailFields";
import QuantityField from "../../components/workLog/QuantityField";
import SpanField from "../../components/workLog/SpanField";
import SpanWarnings from "../../components/workLog/SpanWarnings";
import WorkOrderCaption from "../../components/workLog/WorkOrderCaption";
import WorkRecordActions from "../../components/workLog/WorkRecordActions";
import WorkRecordLoader from "../../components/workLog/WorkRecordLoader";
import { useAssertUnchanged } from "../../hooks/forms/useAssertUnchanged";
import { useConflictForm } from "../../hooks/forms/useConflictForm";
import { useIsApproved } from "../../hooks/timesheets/useOwnHours";
import { useCrewChoices } from "../../hooks/workLog/useWorkChoices";
import { useRuntime } from "../../services/RuntimeContext";
import {
  buildTarget,
  getMemberPreview,
  getMovePreview,
  getRecordUpdate,
} from "../../utils/workLog/workRecords";

const TITLE = "Edit log entry";
const FIELD_NAMES = [
  "workOrderId",
  "memberId",
  "start",
  "end",
  "overtime",
  "notes",
  "quantity",
  "materials",
  "photoKeys",
];

function CorrectionForm({ workOrder, entry, onSaved }) {
  const { outbox } = useRuntime();
  const assertUnchanged = useAssertUnchanged("logEntries");
  const crewChoices = useCrewChoices(workOrder);
  const members = unionBy(
    crewChoices.records,
    [{ id: entry.memberId, name: entry.memberName }],
    "id",
  );
  const target = buildTarget(workOrder, "logEntry", entry.id, {
    memberName: entry.memberName,
  });
  const isApproved = useIsApproved(entry.id);
  const isLastEntry =
    workOrder.status === "completed" && workOrder.logEntries.length === 1;

  async function queueCorrection(values, original) {
    const update = getRecordUpdate(original, values);
    await assertUnchanged(original, update.changes);
    const newMember = members.find(({ id }) => id === update.changes.memberId);
    return outbox.updateRecord(
      newMember
        ? buildTarget(workOrder, "logEntry", entry.id, {
            ...getMovePreview(original),
            ...getMemberPreview(newMember),
          })
        : target,
      update,
    );
  }

  const form = useConflictForm({
    record: entry,
    schema: createLogEntrySchema,
    defaultValues: pick(entry, FIELD_NAMES),
    save: queueCorrection,
    onSaved,
  });
  const { control } = form;
  const memberId = useWatch({ control, name: "memberId" });

  return (
    <FormScreen title={TITLE} form={form}>
      <WorkOrderCaption workOrder={workOrder} />
      {entry.syncError ? (
        <Banner tone="red" message={entry.syncError} />
      ) : (
        <ApprovedHoursBanner id={entry.id} />
      )}
      <SpanField control={control} />
      <SpanWarnings
        control={control}
        workOrder={workOrder}
        members={members.filter(({ id }) => id === memberId)}
        excludeId={entry.id}
      />
      <ChipsField
        control={control}
        name="memberId"
        label="Who worked"
        isSingle
        {...crewChoices}
        records={members}
        PickerSheet={MemberPickerSheet}
      />
      {workOrder.unit || entry.quantity ? (
        <QuantityField
          control={control}
          unit={workOrder.unit}
          loggedQuantity={workOrder.quantity}
        />
      ) : null}
      <PhotosField form={form} />
      <EntryDetailFields
        form={form}
        overtimeMultiplier={entry.overtimeMultiplier}
      />
      {isLastEntry && !isApproved && (
        <Banner message="This is the completed work order's only entry. Reopen the work order to move or delete it." />
      )}
      {!isLastEntry && !isApproved && (
        <WorkRecordActions
          form={form}
          target={target}
          record={entry}
          noun="entry"
        />
      )}
    </FormScreen>
  );
}

export default function EditLogEntryScreen({ navigation, route }) {
  const { workOrderId, id } = route.params;
  return (
    <WorkRecordLoader
      workOrderId={workOrderId}
      id={id}
      listName="logEntries"
      title={TITLE}
    >
      {(workOrder, entry) => (
        <CorrectionForm
          workOrder={workOrder}
          entry={entry}
          onSaved={() => navigation.goBack()}
        />
      )}
    </WorkRecordLoader>
  );
}

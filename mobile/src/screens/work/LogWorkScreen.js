import { useState } from "react";
import { MAX_SPAN_HOURS } from "@townkeep/domain/limits.js";
import { canSplitSpan, splitSpan } from "@townkeep/domain/timeSpans.js";
import { useWatch } from "react-hook-form";

import CheckboxField from "../../components/form/CheckboxField";
import ChipsField from "../../components/form/ChipsField";
import DraftBanner from "../../components/form/DraftBanner";
import FormScreen from "../../components/layout/FormScreen";
import EquipmentPickerSheet from "../../components/records/EquipmentPickerSheet";
import MemberPickerSheet from "../../components/records/MemberPickerSheet";
import Banner from "../../components/ui/Banner";
import IconCaption from "../../components/ui/IconCaption";
import EntryDetailFields from "../../components/workLog/EntryDetailFields";
import SpanField from "../../components/workLog/SpanField";
import SpanWarnings from "../../components/workLog/SpanWarnings";
import TimerCard from "../../components/workLog/TimerCard";
import WorkOrderCaption from "../../components/workLog/WorkOrderCaption";
import WorkOrderLoader from "../../components/workLog/WorkOrderLoader";
import { useCrewLogForm } from "../../hooks/useCrewLogForm";
import { useMemberValue, useSession } from "../../hooks/useSession";
import { useStartTimer } from "../../hooks/useStartTimer";
import {
  useCrewChoices,
  useEquipmentChoices,
} from "../../hooks/useWorkChoices";

const TITLE = "Log work";

function CrewLogWarnings({ control, workOrder, equipment }) {
  const [start, end, memberIds, equipmentIds] = useWatch({
    control,
    name: ["start", "end", "memberIds", "equipmentIds"],
  });
  if (!canSplitSpan({ start, end })) {
    return (
      <SpanWarnings
        control={control}
        workOrder={workOrder}
        memberIds={memberIds}
        equipment={equipment.filter(({ id }) => equipmentIds.includes(id))}
      />
    );
  }
  return (
    <>
      <Banner
        tone="amber"
        message={`That is over ${MAX_SPAN_HOURS} hours. If a timer was left running, correct the end time. If it was one long shift, split it.`}
      />
      <CheckboxField
        control={control}
        name="splitShift"
        label={`Split into ${splitSpan({ start, end }).length} entries`}
      />
    </>
  );
}

function CrewLogForm({ workOrder, onSaved, onDraftDiscarded }) {
  const { organization } = useSession();
  const timer = useMemberValue("timer");
  const startTimer = useStartTimer();
  const crewChoices = useCrewChoices(workOrder);
  const equipmentChoices = useEquipmentChoices();
  const equipment = equipmentChoices.records;
  const { form, draft, draftName, setTimedSpan, spanVersion, hasFix } =
    useCrewLogForm({
      workOrder,
      members: crewChoices.records,
      equipment,
      onSaved,
    });
  const { control } = form;
  const isTiming = timer?.workOrderId === workOrder.id;

  return (
    <FormScreen
      title={TITLE}
      form={form}
      keepsDraft
      actions={[
        !timer && {
          label: "Start timer",
          icon: "stopwatch-outline",
          onPress: () => startTimer.run(workOrder),
        },
      ]}
    >
      <WorkOrderCaption workOrder={workOrder} />
      {draft?.id ? (
        <DraftBanner draftName={draftName} onDiscarded={onDraftDiscarded} />
      ) : null}
      {isTiming ? (
        <TimerCard
          timer={timer}
          stopLabel="Stop timer"
          onStopped={setTimedSpan}
        />
      ) : (
        <>
          <SpanField
            key={spanVersion}
            control={control}
            keepsEnd={!draft && spanVersion === 0}
          />
          <CrewLogWarnings
            control={control}
            workOrder={workOrder}
            equipment={equipment}
          />
        </>
      )}
      <ChipsField
        control={control}
        name="memberIds"
        label="Who worked"
        {...crewChoices}
        PickerSheet={MemberPickerSheet}
      />
      {equipment.length > 0 && (
        <ChipsField
          control={control}
          name="equipmentIds"
          label="Equipment"
          {...equipmentChoices}
          PickerSheet={EquipmentPickerSheet}
        />
      )}
      <EntryDetailFields
        form={form}
        overtimeMultiplier={organization.overtimeMultiplier}
      />
      {hasFix && (
        <IconCaption
          icon="locate"
          text="Your location is saved with this entry."
        />
      )}
    </FormScreen>
  );
}

export default function LogWorkScreen({ navigation, route }) {
  const { workOrderId } = route.params;
  const [formVersion, setFormVersion] = useState(0);
  return (
    <WorkOrderLoader id={workOrderId} title={TITLE}>
      {(workOrder) => (
        <CrewLogForm
          key={formVersion}
          workOrder={workOrder}
          onSaved={() =>
            navigation.popTo("WorkOrderDetail", { id: workOrderId })
          }
          onDraftDiscarded={() => setFormVersion(formVersion + 1)}
        />
      )}
    </WorkOrderLoader>
  );
}

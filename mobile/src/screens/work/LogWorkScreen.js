import { useCallback, useState } from "react";
import { getStatusActions } from "@townkeep/domain/lifecycle.js";

import LogCrewChips from "../../components/crews/LogCrewChips";
import ChipsField from "../../components/form/ChipsField";
import DraftBanner from "../../components/form/DraftBanner";
import FormScreen from "../../components/layout/FormScreen";
import PhotosField from "../../components/photos/PhotosField";
import EquipmentPickerSheet from "../../components/records/EquipmentPickerSheet";
import MemberPickerSheet from "../../components/records/MemberPickerSheet";
import Button from "../../components/ui/Button";
import IconCaption from "../../components/ui/IconCaption";
import ChargeLine from "../../components/workLog/ChargeLine";
import CrewLogWarnings from "../../components/workLog/CrewLogWarnings";
import EntryDetailFields from "../../components/workLog/EntryDetailFields";
import QuantityField from "../../components/workLog/QuantityField";
import SpanField from "../../components/workLog/SpanField";
import TimerCard from "../../components/workLog/TimerCard";
import WorkOrderCaption from "../../components/workLog/WorkOrderCaption";
import WorkOrderLoader from "../../components/workLog/WorkOrderLoader";
import { useCrewLogForm } from "../../hooks/workLog/useCrewLogForm";
import { useIsWide } from "../../hooks/useIsWide";
import { useMemberValue, useSession } from "../../hooks/useSession";
import { useStartTimer } from "../../hooks/workLog/useStartTimer";
import { useWorkAcceptance } from "../../hooks/workLog/useWorkAcceptance";
import {
  useCrewChoices,
  useEquipmentChoices,
} from "../../hooks/workLog/useWorkChoices";
import { useRuntime } from "../../services/RuntimeContext";
import { findNextOrder } from "../../store/findNextOrder";
import { getShortOrderName } from "../../utils/text";

const TITLE = "Log work";

function CrewLogForm({ workOrder, isCheckingTime, onSaved, onDraftDiscarded }) {
  const { member, organization } = useSession();
  const isWide = useIsWide();
  const timer = useMemberValue("timer");
  const startTimer = useStartTimer();
  const { acceptsNewWork } = useWorkAcceptance(workOrder);
  const crewChoices = useCrewChoices(workOrder);
  const equipmentChoices = useEquipmentChoices();
  const {
    form,
    draft,
    draftName,
    applyStoppedTimer,
    spanVersion,
    resolveCharges,
    usedEquipmentIds,
    hasFix,
  } = useCrewLogForm({
    workOrder,
    members: crewChoices.records,
    equipment: equipmentChoices.records,
    isCheckingTime,
    onSaved,
  });
  const { control, setValue } = form;
  const handleSourceChange = useCallback(
    (source) => setValue("spanSource", source),
    [setValue],
  );
  const isTiming = timer?.workOrderId === workOrder.id;
  const canComplete =
    acceptsNewWork &&
    getStatusActions(workOrder, member).some(({ to }) => to === "completed");

  return (
    <FormScreen
      title={TITLE}
      form={form}
      keepsDraft
      actions={[
        !timer &&
          acceptsNewWork && {
            label: "Start timer",
            icon: "stopwatch-outline",
            onPress: () => startTimer.run(workOrder),
          },
      ]}
      summary={
        <ChargeLine
          form={form}
          resolveCharges={resolveCharges}
          isTiming={isTiming}
        />
      }
      secondaryButton={
        canComplete && (
          <Button
            label="Save and complete"
            variant="success"
            grow={!isWide}
            onPress={() => form.submit({ completesOrder: true })}
          />
        )
      }
    >
      <WorkOrderCaption workOrder={workOrder} />
      {draft && (
        <DraftBanner
          draftName={draftName}
          message={draft.id ? undefined : "The timer's time is filled in."}
          onDiscarded={onDraftDiscarded}
        />
      )}
      {isTiming ? (
        <TimerCard
          timer={timer}
          stopLabel="Stop timer"
          onStopped={applyStoppedTimer}
        />
      ) : (
        <>
          <SpanField
            key={spanVersion}
            control={control}
            initialSource={form.getValues("spanSource")}
            onSourceChange={handleSourceChange}
            isFolded={!isWide}
          />
          <CrewLogWarnings
            control={control}
            workOrder={workOrder}
            resolveCharges={resolveCharges}
          />
        </>
      )}
      <ChipsField
        control={control}
        name="memberIds"
        label="Who worked"
        {...crewChoices}
        leadingChips={
          <LogCrewChips
            form={form}
            workOrder={workOrder}
            members={crewChoices.records}
            equipment={equipmentChoices.records}
          />
        }
        PickerSheet={MemberPickerSheet}
      />
      {workOrder.unit || draft?.quantity ? (
        <QuantityField
          control={control}
          unit={workOrder.unit}
          loggedQuantity={workOrder.quantity}
        />
      ) : null}
      <PhotosField form={form} />
      {equipmentChoices.records.length > 0 && (
        <ChipsField
          control={control}
          name="equipmentIds"
          label="Equipment"
          {...equipmentChoices}
          foldedToIds={isWide ? undefined : usedEquipmentIds}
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
  const runtime = useRuntime();
  const [formVersion, setFormVersion] = useState(0);

  function handleSaved(workOrder, query, { completesOrder }) {
    // A member who was taken off the order cannot see the saved entry on its page.
    if (query.error?.isRejection) {
      navigation.popTo("Tabs");
      runtime.feedback.showToast(
        `Your work on ${getShortOrderName(workOrder)} is saved.`,
      );
      return;
    }
    const nextOrder = completesOrder && findNextOrder(runtime, workOrder);
    navigation.popTo("WorkOrderDetail", { id: (nextOrder || workOrder).id });
    if (nextOrder)
      runtime.feedback.showToast(
        `${getShortOrderName(workOrder)} is completed. Next is #${nextOrder.number}.`,
      );
  }

  return (
    <WorkOrderLoader id={route.params.workOrderId} title={TITLE}>
      {(workOrder, query) => (
        <CrewLogForm
          key={formVersion}
          workOrder={workOrder}
          isCheckingTime={route.params.origin === "outsideCost"}
          onSaved={(result) => handleSaved(workOrder, query, result)}
          onDraftDiscarded={() => setFormVersion(formVersion + 1)}
        />
      )}
    </WorkOrderLoader>
  );
}

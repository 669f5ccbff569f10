import { useState } from "react";
import {
  createScheduleSchema,
  pinnedScheduleSchema,
} from "@townkeep/domain/schemas/schedules.js";
import pick from "lodash/pick";

import CheckboxField from "../../../components/form/CheckboxField";
import ChecklistField from "../../../components/form/ChecklistField";
import FormScreen from "../../../components/layout/FormScreen";
import RecordLoader from "../../../components/layout/RecordLoader";
import RecurrenceFields from "../../../components/planning/RecurrenceFields";
import ScheduleLocationFields from "../../../components/planning/ScheduleLocationFields";
import Banner from "../../../components/ui/Banner";
import WorkDescriptionFields, {
  EMPTY_WORK_VALUES,
} from "../../../components/workOrders/WorkDescriptionFields";
import { useFormat } from "../../../hooks/useFormat";
import { usePinRule } from "../../../hooks/location/usePinRule";
import { useRecordForm } from "../../../hooks/forms/useRecordForm";
import { useRuntime } from "../../../services/RuntimeContext";
import { buildPatch } from "../../../utils/edits/buildPatch";
import { describeScheduleChange } from "../../../utils/planning/describeScheduleChange";

function getEmptySchedule(today) {
  return {
    ...EMPTY_WORK_VALUES,
    every: { count: 1, unit: "month" },
    months: [],
    firstDueDate: today,
    leadDays: 7,
    assetIds: [],
    assetClassId: null,
    paused: false,
    onDemand: false,
  };
}

function ScheduleForm({ title, schedule, assetClassId, navigation }) {
  const { api, feedback } = useRuntime();
  const emptySchedule = getEmptySchedule(useFormat().getToday());
  const [loadedSchedule] = useState(schedule);

  async function confirmEffects(values) {
    const message = describeScheduleChange(
      await api.previewSchedulePatch(
        schedule.id,
        buildPatch(loadedSchedule, values),
      ),
    );
    return (
      !message ||
      feedback.confirm({
        title: "Save this schedule?",
        message,
        confirmLabel: "Save",
      })
    );
  }

  const pinRule = usePinRule(schedule);
  const form = useRecordForm({
    schema: pinRule.isPinRequired ? pinnedScheduleSchema : createScheduleSchema,
    record: schedule,
    defaultValues: schedule
      ? pick(schedule, Object.keys(emptySchedule))
      : { ...emptySchedule, assetClassId },
    confirmSave: schedule && confirmEffects,
    create: api.createSchedule,
    patch: api.patchSchedule,
    onSaved: ({ id }) => navigation.popTo("ScheduleDetail", { id }),
  });
  const { control } = form;

  return (
    <FormScreen title={title} form={form}>
      {schedule && (
        <Banner message="New dates move its work orders. Other changes apply to later ones." />
      )}
      {schedule && (
        <CheckboxField
          control={control}
          name="paused"
          label="Paused"
          hint="No work orders are created. Dates that pass meanwhile are skipped."
        />
      )}
      <WorkDescriptionFields form={form} />
      <RecurrenceFields control={control} lastDueDate={schedule?.lastDueDate} />
      <ScheduleLocationFields
        form={form}
        savedAssets={schedule?.assets}
        pinRule={pinRule}
      />
      <ChecklistField control={control} />
    </FormScreen>
  );
}

export default function ScheduleEditorScreen({ navigation, route }) {
  const id = route.params?.id;
  const title = id ? "Edit schedule" : "New schedule";
  return (
    <RecordLoader methodName="getSchedule" id={id} title={title}>
      {(schedule) => (
        <ScheduleForm
          title={title}
          schedule={schedule}
          assetClassId={route.params?.assetClassId ?? null}
          navigation={navigation}
        />
      )}
    </RecordLoader>
  );
}

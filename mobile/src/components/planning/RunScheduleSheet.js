import { useState } from "react";
import { formatCount } from "@townkeep/domain/format.js";
import { runScheduleSchema } from "@townkeep/domain/schemas/schedules.js";

import { useFormat } from "../../hooks/useFormat";
import { useSchemaForm } from "../../hooks/forms/useSchemaForm";
import { useRuntime } from "../../services/RuntimeContext";
import DateField from "../form/DateField";
import FormSheet from "../form/FormSheet";
import ProjectField from "../projects/ProjectField";
import Banner from "../ui/Banner";

export default function RunScheduleSheet({ schedule, onClose }) {
  const { api, services } = useRuntime();
  const today = useFormat().getToday();
  // One id for the sheet, so that a retry after a lost reply makes no second set of orders.
  const [runId] = useState(() => services.createId());
  const form = useSchemaForm({
    schema: runScheduleSchema,
    defaultValues: { id: runId, dueDate: today, projectId: null },
    save: (run) => api.runSchedule(schedule.id, run),
    onSaved: onClose,
  });
  const { round, ordersPerRound } = schedule;
  const unfinishedCount = round ? round.orderCount - round.doneCount : 0;

  return (
    <FormSheet
      title="Run this schedule now"
      form={form}
      submitLabel={`Create ${formatCount(ordersPerRound, "work order")}`}
      onClose={onClose}
    >
      {unfinishedCount > 0 && (
        <Banner
          tone="amber"
          message={`It already has ${formatCount(unfinishedCount, "unfinished work order")}. This adds to them.`}
        />
      )}
      <DateField control={form.control} name="dueDate" label="Due date" />
      <ProjectField control={form.control} />
    </FormSheet>
  );
}

import { formatCount } from "@townkeep/domain/format.js";
import { runScheduleSchema } from "@townkeep/domain/schemas/schedules.js";

import { useFormat } from "../../hooks/useFormat";
import { useCreateOnceForm } from "../../hooks/forms/useCreateOnceForm";
import { useRuntime } from "../../services/RuntimeContext";
import DateField from "../form/DateField";
import FormSheet from "../form/FormSheet";
import ProjectField from "../projects/ProjectField";
import Banner from "../ui/Banner";

export default function RunScheduleSheet({ schedule, onClose }) {
  const { api } = useRuntime();
  const today = useFormat().getToday();

  // Each order of a run has its due date and project. A class's orders may all still be queued.
  async function createRun(run) {
    const { items } = await api.runSchedule(schedule.id, run);
    return items[0] ?? run;
  }

  const form = useCreateOnceForm({
    schema: runScheduleSchema,
    defaultValues: { dueDate: today, projectId: null },
    create: createRun,
    correctionHint:
      "Close this, tick its work orders in the list and edit them.",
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

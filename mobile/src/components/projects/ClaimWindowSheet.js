import { addDays } from "@townkeep/domain/calendar.js";
import { formatDuration } from "@townkeep/domain/format.js";
import { claimWindowFormSchema } from "@townkeep/domain/schemas/projects.js";
import {
  addMilliseconds,
  getDurationMs,
  HOUR_MS,
} from "@townkeep/domain/timeSpans.js";
import moment from "moment";
import { useWatch } from "react-hook-form";

import { useFormat } from "../../hooks/useFormat";
import { useSchemaForm } from "../../hooks/forms/useSchemaForm";
import { toWallTimes } from "../../utils/workLog/spanEditing";
import DateField from "../form/DateField";
import Field from "../form/Field";
import FieldRow from "../form/FieldRow";
import FormSheet from "../form/FormSheet";
import ChipChoice from "../ui/ChipChoice";

const LENGTH_OPTIONS = [24, 48, 72].map((hours) => ({
  value: hours * HOUR_MS,
  label: formatDuration(hours * HOUR_MS),
}));

/** A bound is null while its date or time is incomplete. */
function toSpan({ date, startTime, endDate, endTime }, timeZone) {
  const toTimestamp = (text) =>
    moment.tz(text, moment.ISO_8601, timeZone).toISOString();
  return {
    start: toTimestamp(`${date}T${startTime}`),
    end: toTimestamp(`${endDate}T${endTime}`),
  };
}

function getInitialValues({ from, to, days, timeZone }, today) {
  if (from && to) return toWallTimes({ start: from, end: to }, timeZone);
  const date = days[0]?.date ?? today;
  return {
    date,
    startTime: "00:00",
    endDate: addDays(date, 2),
    endTime: "00:00",
  };
}

/** Calls `onApply` with the timestamps `from` and `to`. */
export default function ClaimWindowSheet({ claim, onApply, onClose }) {
  const { timeZone } = claim;
  const { getToday } = useFormat();
  const form = useSchemaForm({
    schema: claimWindowFormSchema,
    defaultValues: getInitialValues(claim, getToday()),
    save(values) {
      const { start, end } = toSpan(values, timeZone);
      onClose();
      onApply({ from: start, to: end });
    },
  });
  const { control } = form;
  const span = toSpan(useWatch({ control }), timeZone);

  function handleLengthChange(durationMs) {
    if (!span.start) return;
    const end = addMilliseconds(span.start, durationMs);
    const { endDate, endTime } = toWallTimes({ ...span, end }, timeZone);
    form.setValue("endTime", endTime);
    form.setValue("endDate", endDate, { shouldValidate: true });
  }

  return (
    <FormSheet
      title="Window of time"
      icon="time"
      form={form}
      submitLabel="Apply window"
      onClose={onClose}
    >
      <FieldRow minWidth={140}>
        <DateField control={control} name="date" label="Start date" />
        <DateField
          control={control}
          name="startTime"
          label="Start time"
          mode="time"
        />
      </FieldRow>
      <Field label="Length">
        <ChipChoice
          label="Length"
          options={LENGTH_OPTIONS}
          value={getDurationMs(span)}
          onChange={handleLengthChange}
        />
      </Field>
      <FieldRow minWidth={140}>
        <DateField control={control} name="endDate" label="End date" />
        <DateField
          control={control}
          name="endTime"
          label="End time"
          mode="time"
        />
      </FieldRow>
      <Field hint="A shift counts for the part that lies inside. Materials and bills go by their date." />
    </FormSheet>
  );
}

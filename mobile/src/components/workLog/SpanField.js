import { memo, useState } from "react";
import { addDays } from "@townkeep/domain/calendar.js";
import { parseDecimal } from "@townkeep/domain/decimals.js";
import { formatCalendarDate, formatDuration } from "@townkeep/domain/format.js";
import { dateSchema } from "@townkeep/domain/schemas/fields.js";
import {
  addMilliseconds,
  getDurationMs,
  HOUR_MS,
} from "@townkeep/domain/timeSpans.js";
import round from "lodash/round";
import { useController } from "react-hook-form";

import { useSession } from "../../hooks/useSession";
import {
  fromWallTimes,
  getSpanEndingAt,
  toWallTimes,
} from "../../utils/spanEditing";
import { DateTimeControl } from "../form/DateField";
import Field from "../form/Field";
import FieldRow from "../form/FieldRow";
import ChipChoice from "../ui/ChipChoice";
import Input from "../ui/Input";

const QUICK_DURATIONS = [0.5, 1, 2, 3, 4, 8].map((hours) => ({
  value: hours * HOUR_MS,
  label: formatDuration(hours * HOUR_MS),
}));
const MAX_TYPED_HOURS = 1000;

function toInputs(span, timeZone) {
  return {
    ...toWallTimes(span, timeZone),
    hours: String(round(getDurationMs(span) / HOUR_MS, 2)),
  };
}

function describeEndDate({ date, endDate }) {
  if (!endDate || endDate === date) return null;
  return endDate === addDays(date, 1)
    ? "Ends the next day"
    : `Ends ${formatCalendarDate(endDate)}`;
}

/**
 * Edits `start` and `end` as a date, two times and hours, in the organization's zone. While an
 * input is incomplete, `end` is null, so that the form cannot save a span other than the one
 * shown. With `keepsEnd`, a duration moves the start until a time is typed. The inputs are read
 * from the form once: remount the field after setting the span from outside.
 */
export default memo(function SpanField({ control, keepsEnd = false }) {
  const { timeZone } = useSession().organization;
  const start = useController({ control, name: "start" });
  const end = useController({ control, name: "end" });
  const span = { start: start.field.value, end: end.field.value };
  const [inputs, setInputs] = useState(() => toInputs(span, timeZone));
  const [fixedEnd, setFixedEnd] = useState(keepsEnd ? span.end : null);

  function setSpan(newSpan, typedInputs) {
    setInputs({ ...toInputs(newSpan, timeZone), ...typedInputs });
    start.field.onChange(newSpan.start);
    end.field.onChange(newSpan.end);
  }

  function setIncomplete(typedInputs) {
    setInputs({ ...inputs, ...typedInputs, endDate: null });
    end.field.onChange(null);
  }

  function getSpanOfDuration(durationMs) {
    return fixedEnd
      ? getSpanEndingAt(fixedEnd, durationMs)
      : { start: span.start, end: addMilliseconds(span.start, durationMs) };
  }

  function handleWallTimeChange(typedInputs) {
    const wallTimes = { ...inputs, ...typedInputs };
    setFixedEnd(null);
    if (
      dateSchema.safeParse(wallTimes.date).success &&
      wallTimes.startTime &&
      wallTimes.endTime
    ) {
      setSpan(fromWallTimes(wallTimes, timeZone), typedInputs);
    } else {
      setIncomplete(typedInputs);
    }
  }

  function handleHoursChange(hours) {
    const { value } = parseDecimal(hours);
    if (value > 0 && value <= MAX_TYPED_HOURS) {
      setSpan(getSpanOfDuration(Math.round(value * HOUR_MS)), { hours });
    } else {
      setIncomplete({ hours });
    }
  }

  return (
    <>
      <ChipChoice
        label="Duration"
        scrolls
        options={QUICK_DURATIONS}
        value={getDurationMs(span)}
        onChange={(durationMs) => setSpan(getSpanOfDuration(durationMs))}
      />
      <Field error={end.fieldState.error?.message}>
        <FieldRow minWidth={140}>
          <DateTimeControl
            label="Date"
            value={inputs.date}
            onChange={(date) => handleWallTimeChange({ date })}
          />
          <Field label="Hours">
            <Input
              aria-label="Hours"
              inputMode="decimal"
              selectTextOnFocus
              value={inputs.hours}
              hasError={end.fieldState.invalid}
              onChangeText={handleHoursChange}
            />
          </Field>
          <DateTimeControl
            label="Start time"
            mode="time"
            value={inputs.startTime}
            onChange={(startTime) => handleWallTimeChange({ startTime })}
          />
          <DateTimeControl
            label="End time"
            mode="time"
            value={inputs.endTime}
            hint={describeEndDate(inputs)}
            onChange={(endTime) => handleWallTimeChange({ endTime })}
          />
        </FieldRow>
      </Field>
    </>
  );
});

import { useState } from "react";
import { useController } from "react-hook-form";

import { useSession } from "../../hooks/useSession";
import { useRuntime } from "../../services/RuntimeContext";
import { fromWallTimes, toWallTimes } from "../../utils/workLog/spanEditing";
import ChipChoice from "../ui/ChipChoice";
import { DateTimeControl } from "./DateField";
import Field from "./Field";
import FieldRow from "./FieldRow";

const TIME_OPTIONS = [
  { value: false, label: "Just now" },
  { value: true, label: "Earlier" },
];

// Stands for a half-typed time, so that the schema refuses it.
const INCOMPLETE_TIMESTAMP = "incomplete";

function TimestampInputs({ participle, value, error, onChange }) {
  const { timeZone } = useSession().organization;
  const [wallTime, setWallTime] = useState(() =>
    value === INCOMPLETE_TIMESTAMP
      ? {}
      : toWallTimes({ start: value, end: value }, timeZone),
  );

  function handleChange(changes) {
    const { date, startTime } = { ...wallTime, ...changes };
    setWallTime({ date, startTime });
    const timestamp =
      date &&
      startTime &&
      fromWallTimes({ date, startTime, endTime: startTime }, timeZone).start;
    onChange(timestamp || INCOMPLETE_TIMESTAMP);
  }

  return (
    <FieldRow minWidth={150}>
      <DateTimeControl
        label={`Date ${participle}`}
        value={wallTime.date}
        error={
          error && value === INCOMPLETE_TIMESTAMP
            ? "Enter the date and the time."
            : error?.message
        }
        onChange={(date) => handleChange({ date })}
      />
      <DateTimeControl
        label={`Time ${participle}`}
        mode="time"
        value={wallTime.startTime}
        onChange={(startTime) => handleChange({ startTime })}
      />
    </FieldRow>
  );
}

/** When something happened. `participle`, such as "received", ends the labels. With `offersNow`, null means the time of saving. */
export default function TimestampField({
  control,
  name,
  participle,
  offersNow,
}) {
  const { clock } = useRuntime();
  const { field: time, fieldState } = useController({ control, name });
  return (
    <>
      {offersNow && (
        <Field label="When">
          <ChipChoice
            label="When"
            options={TIME_OPTIONS}
            value={Boolean(time.value)}
            onChange={(isEarlier) =>
              time.onChange(isEarlier ? (time.value ?? clock.now()) : null)
            }
          />
        </Field>
      )}
      {time.value ? (
        <TimestampInputs
          participle={participle}
          value={time.value}
          error={fieldState.error}
          onChange={time.onChange}
        />
      ) : null}
    </>
  );
}

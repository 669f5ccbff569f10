import { useState } from "react";
import { ISSUE_CHANNEL_LABELS } from "@townkeep/domain/enums.js";
import pick from "lodash/pick";
import { useController } from "react-hook-form";

import { useSession } from "../../hooks/useSession";
import { useRuntime } from "../../services/RuntimeContext";
import { fromWallTimes, toWallTimes } from "../../utils/spanEditing";
import { toOptions } from "../../utils/text";
import { DateTimeControl } from "../form/DateField";
import Field from "../form/Field";
import FieldRow from "../form/FieldRow";
import ChipChoice from "../ui/ChipChoice";

const OFFICE_CHANNELS = ["phone", "email", "letter", "in_person", "crew"];

const TIME_OPTIONS = [
  { value: false, label: "Just now" },
  { value: true, label: "Earlier" },
];

// Stands for a half-typed time, so that the schema refuses it.
const INCOMPLETE_TIMESTAMP = "incomplete";

function TimestampInputs({ value, error, onChange }) {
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
        label="Date received"
        value={wallTime.date}
        error={error && "Enter the date and the time."}
        onChange={(date) => handleChange({ date })}
      />
      <DateTimeControl
        label="Time received"
        mode="time"
        value={wallTime.startTime}
        onChange={(startTime) => handleChange({ startTime })}
      />
    </FieldRow>
  );
}

/** Edits `channel` and `submittedAt`. A report that `isNew` may leave the time null, for when it is saved. */
export default function ReceiptFields({ control, isNew }) {
  const { clock } = useRuntime();
  const channel = useController({ control, name: "channel" }).field;
  const { field: time, fieldState } = useController({
    control,
    name: "submittedAt",
  });
  const [initialChannel] = useState(channel.value);
  return (
    <>
      <Field label="Received by">
        <ChipChoice
          label="Received by"
          options={toOptions(
            pick(ISSUE_CHANNEL_LABELS, [...OFFICE_CHANNELS, initialChannel]),
          )}
          value={channel.value}
          onChange={channel.onChange}
        />
      </Field>
      {isNew && (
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
          value={time.value}
          error={fieldState.error}
          onChange={time.onChange}
        />
      ) : null}
    </>
  );
}

import { memo, useState } from "react";
import { StyleSheet } from "react-native";
import { addDays } from "@townkeep/domain/calendar.js";
import { formatCalendarDate, formatDuration } from "@townkeep/domain/format.js";
import { getDurationMs, HOUR_MS } from "@townkeep/domain/timeSpans.js";

import { space } from "../../constants/spacing";
import { useFormat } from "../../hooks/useFormat";
import { useSpanInputs } from "../../hooks/workLog/useSpanInputs";
import { joinFacts } from "../../utils/text";
import { DateTimeControl } from "../form/DateField";
import Field from "../form/Field";
import FieldRow from "../form/FieldRow";
import ChipChoice from "../ui/ChipChoice";
import Input from "../ui/Input";
import ListRow from "../ui/ListRow";
import Row from "../ui/Row";
import Stack from "../ui/Stack";
import Typography from "../ui/Typography";

const QUICK_DURATIONS = [0.5, 1, 2, 3, 4, 8].map((hours) => ({
  value: hours * HOUR_MS,
  label: formatDuration(hours * HOUR_MS),
}));

function describeEndDate({ date, endDate }) {
  if (!endDate || endDate === date) return null;
  return endDate === addDays(date, 1)
    ? "Ends the next day"
    : `Ends ${formatCalendarDate(endDate)}`;
}

function FoldedTimes({ span, date, onPress }) {
  const { formatTime, getToday } = useFormat();
  return (
    <Stack grow>
      <ListRow
        title={`${formatTime(span.start)} – ${span.end ? formatTime(span.end) : "…"}`}
        subtitle={joinFacts(
          date === getToday() ? "Today" : formatCalendarDate(date),
          "Exact times",
        )}
        aria-expanded={false}
        onPress={onPress}
      />
    </Stack>
  );
}

/**
 * Edits `start` and `end`: see useSpanInputs. With `isFolded`, the date and times open on a tap. The
 * inputs are read from the form once: remount the field after setting the span from outside.
 */
export default memo(function SpanField({
  control,
  initialSource = "typed",
  onSourceChange,
  isFolded = false,
}) {
  const { span, inputs, errorMessage, setDuration, setHours, setWallTime } =
    useSpanInputs({ control, initialSource, onSourceChange });
  const [showsTimes, setShowsTimes] = useState(!isFolded);
  const hoursProps = {
    "aria-label": "Hours",
    inputMode: "decimal",
    selectTextOnFocus: true,
    value: inputs.hours,
    hasError: Boolean(errorMessage),
    onChangeText: setHours,
  };

  return (
    <Field label="Duration" error={errorMessage}>
      <ChipChoice
        label="Duration"
        scrolls
        options={QUICK_DURATIONS}
        value={getDurationMs(span)}
        onChange={setDuration}
      />
      {showsTimes ? (
        <FieldRow minWidth={140}>
          <Field label="Hours">
            <Input {...hoursProps} />
          </Field>
          <DateTimeControl
            label="Date"
            value={inputs.date}
            onChange={(date) => setWallTime({ date })}
          />
          <DateTimeControl
            label="Start time"
            mode="time"
            value={inputs.startTime}
            onChange={(startTime) => setWallTime({ startTime })}
          />
          <DateTimeControl
            label="End time"
            mode="time"
            value={inputs.endTime}
            hint={describeEndDate(inputs)}
            onChange={(endTime) => setWallTime({ endTime })}
          />
        </FieldRow>
      ) : (
        <Row gap="md">
          <Input
            {...hoursProps}
            frameStyle={styles.hours}
            trailing={
              <Typography variant="secondary" style={styles.unit}>
                hours
              </Typography>
            }
          />
          <FoldedTimes
            span={span}
            date={inputs.date}
            onPress={() => setShowsTimes(true)}
          />
        </Row>
      )}
    </Field>
  );
});

const styles = StyleSheet.create({
  hours: { width: "38%" },
  unit: { paddingRight: space.md },
});

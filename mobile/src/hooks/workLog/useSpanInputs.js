import { useState } from "react";
import { HOURS_FORMAT_MESSAGE } from "@townkeep/domain/parseHours.js";
import { dateSchema } from "@townkeep/domain/schemas/fields.js";
import {
  addMilliseconds,
  getDurationMs,
  HOUR_MS,
} from "@townkeep/domain/timeSpans.js";
import round from "lodash/round";
import { useController } from "react-hook-form";

import { useRuntime } from "../../services/RuntimeContext";
import {
  fromWallTimes,
  getLatestEnd,
  getSpanEndingAt,
  inferStartDate,
  moveToInferredDate,
  parseDurationMs,
  toWallTimes,
} from "../../utils/workLog/spanEditing";
import { useSession } from "../useSession";

const SOURCES_ENDING_NOW = ["default", "duration"];

function toInputs(span, timeZone) {
  return {
    ...toWallTimes(span, timeZone),
    hours: String(round(getDurationMs(span) / HOUR_MS, 2)),
  };
}

/**
 * The form's `start` and `end` as a date, two times and hours, in the organization's zone. While an
 * input is incomplete, `end` is null, so that the form cannot save a span other than the one shown.
 * The source is "default", "duration", "typed" or "timer". With the first two, a duration ends now.
 */
export function useSpanInputs({ control, initialSource, onSourceChange }) {
  const { clock } = useRuntime();
  const { timeZone } = useSession().organization;
  const start = useController({ control, name: "start" });
  const end = useController({ control, name: "end" });
  const span = { start: start.field.value, end: end.field.value };
  const endsNow = SOURCES_ENDING_NOW.includes(initialSource);
  const [inputs, setInputs] = useState(() => toInputs(span, timeZone));
  // Null once the user has typed a time.
  const [assumedEnd, setAssumedEnd] = useState(endsNow ? span.end : null);
  // The span from which the date of typed times is inferred. Null once the user has typed a date.
  const [assumedSpan, setAssumedSpan] = useState(endsNow ? span : null);

  function setSpan(newSpan, typedInputs) {
    setInputs({ ...toInputs(newSpan, timeZone), ...typedInputs });
    start.field.onChange(newSpan.start);
    end.field.onChange(newSpan.end);
  }

  function setIncomplete(typedInputs) {
    setInputs({ ...inputs, ...typedInputs, endDate: null });
    end.field.onChange(null);
  }

  function setDuration(durationMs, typedInputs) {
    onSourceChange?.(assumedEnd ? "duration" : "typed");
    if (!assumedEnd) {
      const typedSpan = {
        start: span.start,
        end: addMilliseconds(span.start, durationMs),
      };
      const now = clock.now();
      // The typed start was dated with the former end.
      setSpan(
        assumedSpan
          ? moveToInferredDate(typedSpan, { assumedSpan, timeZone, now })
          : typedSpan,
        typedInputs,
      );
      return;
    }
    const newSpan = getSpanEndingAt(
      getLatestEnd(assumedEnd, clock.now()),
      durationMs,
    );
    setAssumedEnd(newSpan.end);
    setAssumedSpan(newSpan);
    setSpan(newSpan, typedInputs);
  }

  function setHours(hours) {
    const durationMs = parseDurationMs(hours);
    if (durationMs) {
      setDuration(durationMs, { hours });
    } else {
      setIncomplete({ hours });
    }
  }

  /** `typedInputs` holds one of `date`, `startTime` and `endTime`. */
  function setWallTime(typedInputs) {
    const wallTimes = { ...inputs, ...typedInputs };
    onSourceChange?.("typed");
    setAssumedEnd(null);
    if ("date" in typedInputs) setAssumedSpan(null);
    if (
      !dateSchema.safeParse(wallTimes.date).success ||
      !wallTimes.startTime ||
      !wallTimes.endTime
    ) {
      setIncomplete(typedInputs);
      return;
    }
    const date =
      assumedSpan && !typedInputs.date
        ? inferStartDate(wallTimes, { assumedSpan, timeZone, now: clock.now() })
        : wallTimes.date;
    setSpan(fromWallTimes({ ...wallTimes, date }, timeZone), typedInputs);
  }

  function getErrorMessage() {
    if (!end.fieldState.error) return undefined;
    return span.end || parseDurationMs(inputs.hours)
      ? end.fieldState.error.message
      : HOURS_FORMAT_MESSAGE;
  }

  return {
    span,
    inputs,
    errorMessage: getErrorMessage(),
    setDuration,
    setHours,
    setWallTime,
  };
}

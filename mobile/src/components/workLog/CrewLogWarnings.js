import { formatDuration } from "@townkeep/domain/format.js";
import { MAX_SPAN_HOURS } from "@townkeep/domain/limits.js";
import {
  canSplitSpan,
  getDurationMs,
  splitSpan,
} from "@townkeep/domain/timeSpans.js";
import without from "lodash/without";
import { useController, useWatch } from "react-hook-form";

import { useFormat } from "../../hooks/useFormat";
import CheckboxField from "../form/CheckboxField";
import Banner from "../ui/Banner";
import SpanWarnings from "./SpanWarnings";

function NextSpanBanners({ control }) {
  const { formatRecentTime } = useFormat();
  const { field } = useController({ control, name: "nextSpans" });
  return field.value.map((span, index) => (
    <Banner
      key={index}
      icon="stopwatch"
      message={`The timer's ${formatDuration(getDurationMs(span))} from ${formatRecentTime(span.start)} is kept for your next entry.`}
      action={{
        label: "Discard it",
        onPress: () => field.onChange(without(field.value, span)),
      }}
    />
  ));
}

function LongShiftWarning({ control, span }) {
  return (
    <>
      <Banner
        tone="amber"
        message={`That is over ${MAX_SPAN_HOURS} hours. If a timer was left running, correct the end time. If it was one long shift, split it.`}
      />
      <CheckboxField
        control={control}
        name="splitShift"
        label={`Split into ${splitSpan(span).length} entries`}
      />
    </>
  );
}

/** What the log form has to say about its times. `resolveCharges` is from useCrewLogForm. */
export default function CrewLogWarnings({
  control,
  workOrder,
  resolveCharges,
}) {
  const [start, end, memberIds, equipmentIds] = useWatch({
    control,
    name: ["start", "end", "memberIds", "equipmentIds"],
  });
  const span = { start, end };
  return (
    <>
      {canSplitSpan(span) ? (
        <LongShiftWarning control={control} span={span} />
      ) : (
        <SpanWarnings
          control={control}
          workOrder={workOrder}
          {...resolveCharges({ memberIds, equipmentIds })}
        />
      )}
      <NextSpanBanners control={control} />
    </>
  );
}

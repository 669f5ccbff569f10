import {
  addMilliseconds,
  getSpanError,
  MINUTE_MS,
} from "@townkeep/domain/timeSpans.js";
import groupBy from "lodash/groupBy";
import { useWatch } from "react-hook-form";

import { useFormat } from "../../hooks/useFormat";
import { useOverlaps } from "../../hooks/workLog/useOverlaps";
import { useRuntime } from "../../services/RuntimeContext";
import Banner from "../ui/Banner";
import CutoffWarning from "./CutoffWarning";

const FUTURE_TOLERANCE_MS = 5 * MINUTE_MS;
const MAX_NAMED_SPANS = 3;

function OverlapWarning({ members, equipment, ...overlapOptions }) {
  const { formatSpan } = useFormat();
  const memberOverlaps = useOverlaps("logEntries", members, overlapOptions);
  const equipmentOverlaps = useOverlaps(
    "equipmentUses",
    equipment,
    overlapOptions,
  );

  // A crew usually shares its other hours, and then shares one sentence.
  function describeOverlaps(overlaps, singularVerb, pluralVerb) {
    const overlapsByTimes = groupBy(overlaps, ({ spans }) =>
      spans.slice(0, MAX_NAMED_SPANS).map(formatSpan).join(" and "),
    );
    return Object.entries(overlapsByTimes).map(([times, subjects]) => {
      const names = subjects.map(({ name }) => name).join(", ");
      return `${names} ${subjects.length === 1 ? singularVerb : pluralVerb} ${times}.`;
    });
  }

  const sentences = [
    ...describeOverlaps(
      memberOverlaps,
      "already has time logged",
      "already have time logged",
    ),
    ...describeOverlaps(
      equipmentOverlaps,
      "is already allocated",
      "are already allocated",
    ),
  ];
  if (sentences.length === 0) return null;
  return (
    <Banner
      tone="amber"
      message={`${sentences.join(" ")} You can still save.`}
    />
  );
}

/** Warnings about the form's span, none of which blocks saving. `excludeId` is the record being edited. */
export default function SpanWarnings({
  control,
  workOrder,
  members = [],
  equipment = [],
  excludeId,
}) {
  const { clock } = useRuntime();
  const [start, end] = useWatch({ control, name: ["start", "end"] });
  const span = { start, end };
  if (!end || getSpanError(span)) return null;

  return (
    <>
      <CutoffWarning
        workOrder={workOrder}
        equipment={equipment}
        span={span}
        storedRecordId={excludeId}
      />
      {end > addMilliseconds(clock.now(), FUTURE_TOLERANCE_MS) && (
        <Banner
          tone="amber"
          message="This ends in the future. Check the date and times."
        />
      )}
      <OverlapWarning
        members={members}
        equipment={equipment}
        workOrder={workOrder}
        span={span}
        excludeId={excludeId}
      />
    </>
  );
}

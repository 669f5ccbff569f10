import {
  addMilliseconds,
  doSpansOverlap,
  getSpanError,
  MINUTE_MS,
} from "@townkeep/domain/timeSpans.js";
import { useWatch } from "react-hook-form";

import { useEquipmentOverlaps } from "../../hooks/useEquipmentOverlaps";
import { useFormat } from "../../hooks/useFormat";
import { useRuntime } from "../../services/RuntimeContext";
import Banner from "../ui/Banner";

const FUTURE_TOLERANCE_MS = 5 * MINUTE_MS;

function EquipmentOverlapWarning({ equipment, span, excludeId }) {
  const { formatSpan } = useFormat();
  const overlaps = useEquipmentOverlaps({
    equipmentId: equipment.id,
    ...span,
    excludeId,
  });
  if (overlaps.length === 0) return null;
  return (
    <Banner
      tone="amber"
      message={`${equipment.name} is already allocated ${overlaps.map(formatSpan).join(" and ")}. You can still save.`}
    />
  );
}

/** Warnings about the form's span, none of which blocks saving. `excludeId` is the record being edited. */
export default function SpanWarnings({
  control,
  workOrder,
  memberIds = [],
  equipment = [],
  excludeId,
}) {
  const { clock } = useRuntime();
  const { formatSpan } = useFormat();
  const [start, end] = useWatch({ control, name: ["start", "end"] });
  const span = { start, end };
  if (!end || getSpanError(span)) return null;

  const overlappingEntries = workOrder.logEntries.filter(
    (entry) =>
      entry.id !== excludeId &&
      memberIds.includes(entry.memberId) &&
      doSpansOverlap(entry, span),
  );
  return (
    <>
      {end > addMilliseconds(clock.now(), FUTURE_TOLERANCE_MS) && (
        <Banner
          tone="amber"
          message="This ends in the future. Check the date and times."
        />
      )}
      {overlappingEntries.map((entry) => (
        <Banner
          key={entry.id}
          tone="amber"
          message={`${entry.memberName} already has time here: ${formatSpan(entry)}.`}
        />
      ))}
      {equipment.map((item) => (
        <EquipmentOverlapWarning
          key={item.id}
          equipment={item}
          span={span}
          excludeId={excludeId}
        />
      ))}
    </>
  );
}

import { useState } from "react";
import { GROUPING_LABELS, MEASURE_LABELS } from "@townkeep/domain/reporting.js";
import intersection from "lodash/intersection";
import omit from "lodash/omit";
import xor from "lodash/xor";

import { useHasProjects } from "../../hooks/useHasProjects";
import { useIsWide } from "../../hooks/useIsWide";
import { getRangeLabel } from "../../utils/reportFigures";
import { toOptions } from "../../utils/text";
import Button from "../ui/Button";
import Chip from "../ui/Chip";
import ChipChoice from "../ui/ChipChoice";
import ChipRow from "../ui/ChipRow";
import Row from "../ui/Row";
import SegmentTabs from "../ui/SegmentTabs";
import Sheet from "../ui/Sheet";
import DateRangeSheet from "./DateRangeSheet";

// Five segments do not fit across a phone, so there the choice opens in a sheet.
function GroupingControl({ value, onChange }) {
  const isWide = useIsWide();
  const [isOpen, setIsOpen] = useState(false);
  const labels = omit(GROUPING_LABELS, useHasProjects() ? [] : ["project"]);
  const choiceProps = { label: "Group by", options: toOptions(labels), value };
  if (isWide) return <SegmentTabs {...choiceProps} onChange={onChange} />;

  function handleChange(groupBy) {
    setIsOpen(false);
    onChange(groupBy);
  }

  return (
    <>
      <Button
        label={`By ${GROUPING_LABELS[value].toLowerCase()}`}
        icon="layers-outline"
        variant="outlined"
        grow
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title="Group by" icon="layers" onClose={() => setIsOpen(false)}>
          <ChipChoice {...choiceProps} onChange={handleChange} />
        </Sheet>
      )}
    </>
  );
}

/** Edits a `definition` from parseReportParams, by calling `onChange` with route params. */
export default function ReportControls({ definition, onChange }) {
  const { measures } = definition;
  const isWide = useIsWide();
  const [isChoosingDates, setIsChoosingDates] = useState(false);
  const rangeLabel = getRangeLabel(definition);

  // The measures keep their standard order, and the last one cannot be turned off.
  function toggleMeasure(measure) {
    const nextMeasures = intersection(
      Object.keys(MEASURE_LABELS),
      xor(measures, [measure]),
    );
    if (nextMeasures.length > 0) onChange({ measures: nextMeasures.join() });
  }

  return (
    <Row gap={isWide ? "lg" : "sm"} wrap>
      <Button
        label={rangeLabel}
        aria-label={`Dates: ${rangeLabel}`}
        icon="calendar-outline"
        variant="outlined"
        grow={!isWide}
        onPress={() => setIsChoosingDates(true)}
      />
      <GroupingControl
        value={definition.groupBy}
        onChange={(groupBy) => onChange({ groupBy })}
      />
      <ChipRow role="group" aria-label="Measures">
        {toOptions(MEASURE_LABELS).map(({ value, label }) => (
          <Chip
            key={value}
            role="checkbox"
            label={label}
            icon={measures.includes(value) ? "checkbox" : "square-outline"}
            isSelected={measures.includes(value)}
            onPress={() => toggleMeasure(value)}
          />
        ))}
      </ChipRow>
      {isChoosingDates && (
        <DateRangeSheet
          range={definition}
          onApply={onChange}
          onClose={() => setIsChoosingDates(false)}
        />
      )}
    </Row>
  );
}

import { useState } from "react";
import { GROUPING_LABELS, MEASURE_LABELS } from "@townkeep/domain/reporting.js";
import intersection from "lodash/intersection";
import pickBy from "lodash/pickBy";
import xor from "lodash/xor";

import { useFeatureUsage } from "../../hooks/useFeatureUsage";
import { useIsWide } from "../../hooks/useIsWide";
import { getRangeLabel } from "../../utils/finance/reportFigures";
import { getReportFilters } from "../../utils/finance/reportParams";
import { toOptions } from "../../utils/text";
import Button from "../ui/Button";
import Chip from "../ui/Chip";
import ChipChoice from "../ui/ChipChoice";
import ChipRow from "../ui/ChipRow";
import Row from "../ui/Row";
import SegmentTabs from "../ui/SegmentTabs";
import Sheet from "../ui/Sheet";
import Stack from "../ui/Stack";
import OrderFilterChip from "../workOrders/OrderFilterChip";
import DateRangeSheet from "./DateRangeSheet";
import ReportFilterSheet from "./ReportFilterSheet";

const FEATURES_BY_OPTION = {
  quantity: "workTypes",
  response: "workTypes",
  workType: "workTypes",
  assetClass: "assetClasses",
  project: "projects",
  district: "districts",
};

/** The options of `labels`, without those for records that the organization does not have. */
function useOfferedOptions(labels, selectedValues) {
  const usage = useFeatureUsage();
  function isOffered(label, value) {
    const feature = FEATURES_BY_OPTION[value];
    return !feature || usage[feature] || selectedValues.includes(value);
  }
  return toOptions(pickBy(labels, isOffered));
}

function CheckChip({ label, isSelected, onPress }) {
  return (
    <Chip
      role="checkbox"
      label={label}
      icon={isSelected ? "checkbox" : "square-outline"}
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}

// The segments do not fit across a phone, so there the choice opens in a sheet.
function GroupingControl({ value, onChange }) {
  const isWide = useIsWide();
  const [isOpen, setIsOpen] = useState(false);
  const options = useOfferedOptions(GROUPING_LABELS, [value]);
  const choiceProps = { label: "Group by", options, value };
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
  const [openSheet, setOpenSheet] = useState(null);
  const measureOptions = useOfferedOptions(MEASURE_LABELS, measures);
  const offersComparison = useFeatureUsage().workTypes || definition.compare;
  const filters = getReportFilters(definition);
  const handleClose = () => setOpenSheet(null);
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
    <Stack gap="sm">
      <Row gap="sm" wrap>
        <Button
          label={rangeLabel}
          aria-label={`Dates: ${rangeLabel}`}
          icon="calendar-outline"
          variant="outlined"
          grow={!isWide}
          onPress={() => setOpenSheet("dates")}
        />
        <GroupingControl
          value={definition.groupBy}
          onChange={(groupBy) => onChange({ groupBy })}
        />
      </Row>
      <ChipRow role="group" aria-label="Report options">
        {measureOptions.map(({ value, label }) => (
          <CheckChip
            key={value}
            label={label}
            isSelected={measures.includes(value)}
            onPress={() => toggleMeasure(value)}
          />
        ))}
        {offersComparison && (
          <CheckChip
            label="Year before"
            isSelected={definition.compare}
            onPress={() =>
              onChange({ compare: definition.compare ? undefined : "true" })
            }
          />
        )}
        <Chip
          label="Filter"
          icon="funnel-outline"
          onPress={() => setOpenSheet("filters")}
        />
        {Object.entries(filters).map(([name, value]) => (
          <OrderFilterChip
            key={name}
            name={name}
            value={value}
            onRemove={() => onChange({ [name]: undefined })}
          />
        ))}
      </ChipRow>
      {openSheet === "dates" && (
        <DateRangeSheet
          range={definition}
          onApply={onChange}
          onClose={handleClose}
        />
      )}
      {openSheet === "filters" && (
        <ReportFilterSheet
          filters={filters}
          onChange={onChange}
          onClose={handleClose}
        />
      )}
    </Stack>
  );
}

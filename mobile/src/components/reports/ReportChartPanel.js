import { useState } from "react";
import { GROUPING_LABELS, MEASURE_LABELS } from "@townkeep/domain/reporting.js";
import pick from "lodash/pick";

import { toOptions } from "../../utils/text";
import Panel from "../ui/Panel";
import SegmentTabs from "../ui/SegmentTabs";
import ReportChart from "./ReportChart";

/** Charts one of the report's `measures` at a time. */
export default function ReportChartPanel({ rows, groupBy, measures }) {
  const [selectedMeasure, setSelectedMeasure] = useState();
  const measure = measures.includes(selectedMeasure)
    ? selectedMeasure
    : measures[0];
  const title = `${MEASURE_LABELS[measure]} by ${GROUPING_LABELS[groupBy].toLowerCase()}`;

  const measureTabs = measures.length > 1 && (
    <SegmentTabs
      label="Charted measure"
      options={toOptions(pick(MEASURE_LABELS, measures))}
      value={measure}
      onChange={setSelectedMeasure}
    />
  );
  return (
    <Panel title={title} action={measureTabs}>
      <ReportChart
        rows={rows}
        groupBy={groupBy}
        measure={measure}
        label={`Chart of ${title.toLowerCase()}`}
        emptyMessage={`No ${measure} recorded in these dates.`}
      />
    </Panel>
  );
}

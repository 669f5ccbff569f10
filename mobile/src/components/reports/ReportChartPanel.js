import { REPORT_FIGURES } from "@townkeep/domain/reporting.js";

import { describeChart } from "../../utils/finance/chartData";
import Panel from "../ui/Panel";
import SegmentTabs from "../ui/SegmentTabs";
import ReportChart from "./ReportChart";

/** Charts one of the report's figures at a time. */
export default function ReportChartPanel({
  report,
  definition,
  selectedField,
  onSelectField,
}) {
  const { fields, field, title } = describeChart(
    report,
    definition,
    selectedField,
  );
  const fieldTabs = fields.length > 1 && (
    <SegmentTabs
      label="Charted measure"
      options={fields.map((value) => ({
        value,
        label: REPORT_FIGURES[value].label,
      }))}
      value={field}
      onChange={onSelectField}
    />
  );
  return (
    <Panel title={title} action={fieldTabs}>
      <ReportChart
        rows={report.rows}
        groupBy={definition.groupBy}
        field={field}
        label={`Chart of ${title.toLowerCase()}`}
        emptyMessage="There is nothing to chart for these dates."
      />
    </Panel>
  );
}

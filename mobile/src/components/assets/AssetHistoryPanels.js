import { useState } from "react";
import { CONDITION_LABELS } from "@townkeep/domain/assetClasses.js";
import {
  getLabel,
  ISSUE_STATE_LABELS,
  WORK_ORDER_STATUS_LABELS,
} from "@townkeep/domain/enums.js";
import filter from "lodash/filter";
import truncate from "lodash/truncate";

import { useApiQuery } from "../../hooks/useApiQuery";
import { useFormat } from "../../hooks/useFormat";
import { useOpenRecord } from "../../hooks/useOpenRecord";
import { getWorkOrderName, joinFacts } from "../../utils/text";
import Button from "../ui/Button";
import InsetPanel from "../ui/InsetPanel";
import ListRow from "../ui/ListRow";
import Panel from "../ui/Panel";
import QueryStatus from "../ui/QueryStatus";
import Typography from "../ui/Typography";

const FOLDED_ROW_COUNT = 3;
const EXCERPT_LENGTH = 120;

function describeResult({ checklist }) {
  const countItems = (result) => filter(checklist, { result }).length;
  if (countItems("fail") > 0)
    return {
      icon: "close-circle",
      tone: "red",
      title: `${countItems("fail")} failed`,
    };
  if (countItems(null) > 0)
    return {
      icon: "ellipsis-horizontal-circle",
      tone: "grey",
      title: `${checklist.length - countItems(null)} of ${checklist.length} answered`,
    };
  return countItems("pass") > 0
    ? { icon: "checkmark-circle", tone: "green", title: "Passed" }
    : { icon: "remove-circle", tone: "grey", title: "Not applicable" };
}

/** A report, and the order that repairs it. */
function ReportRows({ report }) {
  const { formatDate } = useFormat();
  const openReport = useOpenRecord("IssueDetail");
  const openWorkOrder = useOpenRecord("WorkOrderDetail");
  const { workOrderId, workOrderNumber, workOrderFinishedAt } = report;
  return (
    <>
      <ListRow
        icon="megaphone-outline"
        tone="violet"
        title={`Report #${report.number}`}
        subtitle={joinFacts(
          getLabel(ISSUE_STATE_LABELS, report.state),
          formatDate(report.submittedAt),
          !report.inspectionOrderId &&
            truncate(report.text, { length: EXCERPT_LENGTH }),
        )}
        onPress={() => openReport(report)}
      />
      {workOrderId ? (
        <ListRow
          icon="construct-outline"
          title={`Repair #${workOrderNumber}`}
          subtitle={joinFacts(
            getLabel(WORK_ORDER_STATUS_LABELS, report.workOrderStatus),
            workOrderFinishedAt && formatDate(workOrderFinishedAt),
            report.workOrderTitle,
          )}
          onPress={() => openWorkOrder({ id: workOrderId })}
        />
      ) : null}
    </>
  );
}

function InspectionRows({ inspection, report }) {
  const { formatDate } = useFormat();
  const openWorkOrder = useOpenRecord("WorkOrderDetail");
  const { at, inspectorName, condition, checklist } = inspection;
  return (
    <>
      <ListRow
        {...describeResult(inspection)}
        overline={formatDate(at)}
        subtitle={joinFacts(
          getWorkOrderName(inspection),
          inspectorName,
          condition &&
            `Rated ${getLabel(CONDITION_LABELS, condition).toLowerCase()}`,
        )}
        onPress={() => openWorkOrder(inspection)}
      />
      {filter(checklist, { result: "fail" }).map(({ id, text, note }) => (
        <Typography key={id} variant="label" tone="red">
          {note ? `${text}: ${note}` : text}
        </Typography>
      ))}
      {report && <ReportRows report={report} />}
    </>
  );
}

function FoldedPanel({ records, renderRecord, ...panelProps }) {
  const [isUnfolded, setIsUnfolded] = useState(false);
  if (records.length === 0) return null;
  const shownRecords = isUnfolded
    ? records
    : records.slice(0, FOLDED_ROW_COUNT);
  return (
    <Panel {...panelProps}>
      {shownRecords.map((record) => (
        <InsetPanel key={record.id}>{renderRecord(record)}</InsetPanel>
      ))}
      {shownRecords.length < records.length && (
        <Button
          label={`Show earlier ${panelProps.title.toLowerCase()}`}
          variant="link"
          onPress={() => setIsUnfolded(true)}
        />
      )}
    </Panel>
  );
}

/** An asset's inspections, each with the report and repair that followed, then its other reports. */
export default function AssetHistoryPanels({ assetId }) {
  const query = useApiQuery("getAssetHistory", assetId);
  if (!query.data) return query.error && <QueryStatus query={query} />;

  const { inspections, reports } = query.data;
  const findReport = ({ id }) =>
    reports.find(({ inspectionOrderId }) => inspectionOrderId === id);
  const inspectionReports = inspections.map(findReport);
  return (
    <>
      <FoldedPanel
        title="Inspections"
        icon="clipboard-outline"
        records={inspections}
        renderRecord={(inspection) => (
          <InspectionRows
            inspection={inspection}
            report={findReport(inspection)}
          />
        )}
      />
      <FoldedPanel
        title="Reports"
        icon="megaphone-outline"
        records={reports.filter(
          (report) => !inspectionReports.includes(report),
        )}
        renderRecord={(report) => <ReportRows report={report} />}
      />
    </>
  );
}

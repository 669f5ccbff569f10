import { useState } from "react";
import {
  getReportFileName,
  getWorkLogFileName,
} from "@townkeep/domain/reporting.js";

import UnpricedWorkBanner from "../../components/invoices/UnpricedWorkBanner";
import ScrollScreen from "../../components/layout/ScrollScreen";
import CsvButton from "../../components/reports/CsvButton";
import ReportChartPanel from "../../components/reports/ReportChartPanel";
import ReportControls from "../../components/reports/ReportControls";
import ReportTable from "../../components/reports/ReportTable";
import ReportTotalsCard from "../../components/reports/ReportTotalsCard";
import SavedReportSheet from "../../components/reports/SavedReportSheet";
import EmptyCard from "../../components/ui/EmptyCard";
import Panel from "../../components/ui/Panel";
import QueryStatus from "../../components/ui/QueryStatus";
import Typography from "../../components/ui/Typography";
import { useApiQuery } from "../../hooks/useApiQuery";
import { useFormat } from "../../hooks/useFormat";
import { useRuntime } from "../../services/RuntimeContext";
import { formatDateRange } from "../../utils/reportFigures";
import { parseReportParams, toReportQuery } from "../../utils/reportParams";
import { joinFacts } from "../../utils/text";

function ReportResults({ report, definition, name, onOpenRow }) {
  const { api } = useRuntime();
  const { measures, groupBy, from, to } = definition;
  if (report.total.count === 0) {
    return (
      <EmptyCard
        icon="bar-chart-outline"
        title="No work in these dates"
        message={`Nothing was created or logged in ${formatDateRange(definition)}. Try a longer range.`}
      />
    );
  }

  const reportButton = (
    <CsvButton
      label="Export CSV"
      download={api.describeReportDownload(toReportQuery(definition))}
      fileName={getReportFileName(definition)}
    />
  );
  const workLogButton = (
    <CsvButton
      label="Export work log"
      download={api.describeWorkLogDownload({ from, to })}
      fileName={getWorkLogFileName(definition)}
    />
  );
  return (
    <>
      <UnpricedWorkBanner unpricedWork={report.unpricedWork} />
      <ReportTotalsCard
        caption={joinFacts(name, formatDateRange(definition))}
        figures={report.total}
        measures={measures}
      />
      <ReportChartPanel
        rows={report.rows}
        groupBy={groupBy}
        measures={measures}
      />
      <Panel title="Figures" action={reportButton}>
        <ReportTable
          report={report}
          groupBy={groupBy}
          measures={measures}
          onOpenRow={onOpenRow}
        />
        <Typography variant="caption">
          Cost and hours fall on the day the work started. Count is the orders
          created or worked on in these dates; the total counts each once.
        </Typography>
      </Panel>
      <Panel title="Work log" action={workLogButton}>
        <Typography variant="secondary">
          Every labor entry, equipment use and material in these dates, with
          regular and overtime hours apart. For payroll and claims.
        </Typography>
      </Panel>
    </>
  );
}

export default function ReportsScreen({ navigation, route }) {
  const params = route.params ?? {};
  const { feedback } = useRuntime();
  const definition = parseReportParams(params, useFormat().getToday());
  const reportQuery = toReportQuery(definition);
  const query = useApiQuery("getReport", reportQuery);
  const [isSaving, setIsSaving] = useState(false);

  function handleSaved({ name }) {
    navigation.setParams({ name });
    feedback.showToast(`Saved as “${name}”.`);
  }

  const actions = [
    {
      label: "History of a place",
      icon: "time-outline",
      onPress: () => navigation.navigate("PlaceHistory"),
    },
    {
      label: "Saved reports",
      icon: "bookmarks-outline",
      onPress: () => navigation.navigate("SavedReports"),
    },
    {
      label: "Save this report",
      icon: "bookmark-outline",
      onPress: () => setIsSaving(true),
    },
  ];
  return (
    <ScrollScreen title="Reports" isTopLevel actions={actions}>
      <ReportControls
        definition={definition}
        onChange={(changes) =>
          navigation.setParams({ ...changes, name: undefined })
        }
      />
      {query.data ? (
        <ReportResults
          report={query.data}
          definition={definition}
          name={params.name}
          onOpenRow={({ key }) =>
            navigation.navigate("ReportOrders", { ...reportQuery, rowKey: key })
          }
        />
      ) : (
        <QueryStatus query={query} />
      )}
      {isSaving && (
        <SavedReportSheet
          report={definition}
          onSaved={handleSaved}
          onClose={() => setIsSaving(false)}
        />
      )}
    </ScrollScreen>
  );
}

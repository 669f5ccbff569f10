import { useState } from "react";
import {
  getReportFileName,
  getWorkLogFileName,
} from "@townkeep/domain/reporting.js";

import UnpricedWorkBanner from "../../../components/invoices/UnpricedWorkBanner";
import ScrollScreen from "../../../components/layout/ScrollScreen";
import CsvButton from "../../../components/reports/CsvButton";
import KeyFigures from "../../../components/reports/KeyFigures";
import ReassigningBanner from "../../../components/reports/ReassigningBanner";
import ReportChartPanel from "../../../components/reports/ReportChartPanel";
import ReportControls from "../../../components/reports/ReportControls";
import ReportTable from "../../../components/reports/ReportTable";
import ReportTotalsCard from "../../../components/reports/ReportTotalsCard";
import SavedReportSheet from "../../../components/reports/SavedReportSheet";
import Deferred from "../../../components/ui/Deferred";
import EmptyCard from "../../../components/ui/EmptyCard";
import Panel from "../../../components/ui/Panel";
import QueryStatus from "../../../components/ui/QueryStatus";
import Typography from "../../../components/ui/Typography";
import { loadReportDocument } from "../../../documents/report";
import { useApiQuery } from "../../../hooks/useApiQuery";
import { useFeatureUsage } from "../../../hooks/useFeatureUsage";
import { usePlaceHistoryAction } from "../../../hooks/usePlaceHistoryAction";
import { usePrintAction } from "../../../hooks/usePrintAction";
import { useRememberedParams } from "../../../hooks/useRememberedParams";
import { useReportDefinition } from "../../../hooks/useReportDefinition";
import { useRuntime } from "../../../services/RuntimeContext";
import {
  formatDateRange,
  listReportNotes,
} from "../../../utils/finance/reportFigures";
import {
  getReportFilters,
  toReportQuery,
} from "../../../utils/finance/reportParams";
import { joinFacts } from "../../../utils/text";

function hasFigures({ count, dueCount, medianDays, budget, previous }) {
  return (
    count > 0 ||
    dueCount > 0 ||
    [medianDays, budget].some(Number.isFinite) ||
    previous?.count > 0
  );
}

function ReportResults({
  report,
  definition,
  name,
  chartField,
  onSelectChart,
  onOpenRow,
}) {
  const { api } = useRuntime();
  const { measures, groupBy, from, to } = definition;
  const isFiltered = Object.keys(getReportFilters(definition)).length > 0;
  if (!hasFigures(report.total)) {
    return (
      <EmptyCard
        icon="bar-chart-outline"
        title="No work in these dates"
        message={`Nothing was created or logged in ${formatDateRange(definition)}. Try a longer range${isFiltered ? ", or fewer filters" : ""}.`}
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
      <KeyFigures figures={report.total} />
      <ReportChartPanel
        report={report}
        definition={definition}
        selectedField={chartField}
        onSelectField={onSelectChart}
      />
      <Panel title="Figures" action={reportButton}>
        <ReportTable
          report={report}
          groupBy={groupBy}
          measures={measures}
          onOpenRow={onOpenRow}
        />
        <Typography variant="caption">
          {listReportNotes(report, definition).join(" ")}
        </Typography>
      </Panel>
      <Panel title="Work log" action={workLogButton}>
        <Typography variant="secondary">
          Every labor entry, equipment use and material in these dates, with
          regular and overtime hours apart. For payroll and claims.
          {isFiltered && " The filters do not apply to it."}
        </Typography>
      </Panel>
    </>
  );
}

/** The menu entries that turn on what ReportControls offers only with work types. */
function useOptionActions({ measures, compare }, onChange) {
  if (useFeatureUsage().workTypes) return [];
  return [
    !compare && {
      label: "Compare with the year before",
      icon: "git-compare-outline",
      onPress: () => onChange({ compare: "true" }),
    },
    !measures.includes("response") && {
      label: "Show response times",
      hint: "The days from first report to completion",
      icon: "stopwatch-outline",
      onPress: () => onChange({ measures: [...measures, "response"].join() }),
    },
  ];
}

export default function ReportsScreen({ navigation, route }) {
  const params = useRememberedParams("reportParams", route.params);
  const runtime = useRuntime();
  const definition = useReportDefinition(params);
  const reportQuery = toReportQuery(definition);
  const query = useApiQuery("getReport", reportQuery);
  const [isSaving, setIsSaving] = useState(false);
  const printAction = usePrintAction((context) =>
    loadReportDocument(
      runtime,
      { definition, name: params.name, chartField: params.chart },
      context,
    ),
  );
  const changeParams = (changes) =>
    navigation.setParams({ ...params, ...changes });
  const changeDefinition = (changes) =>
    changeParams({ ...changes, name: undefined });
  const optionActions = useOptionActions(definition, changeDefinition);
  const placeHistoryAction = usePlaceHistoryAction();

  function handleSaved({ name }) {
    changeParams({ name });
    runtime.feedback.showToast(`Saved as “${name}”.`);
  }

  const actions = [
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
  const moreActions = [...optionActions, placeHistoryAction, printAction];
  return (
    <ScrollScreen
      title="Reports"
      isTopLevel
      actions={actions}
      moreActions={moreActions}
    >
      <ReportControls definition={definition} onChange={changeDefinition} />
      <ReassigningBanner report={query.data} />
      <Deferred>
        {query.data ? (
          <ReportResults
            report={query.data}
            definition={definition}
            name={params.name}
            chartField={params.chart}
            onSelectChart={(chart) => changeParams({ chart })}
            onOpenRow={({ key }) =>
              navigation.navigate("ReportOrders", {
                ...reportQuery,
                rowKey: key,
              })
            }
          />
        ) : (
          <QueryStatus query={query} />
        )}
      </Deferred>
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

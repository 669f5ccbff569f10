import { GROUPING_LABELS, REPORT_FIGURES } from "@townkeep/domain/reporting.js";
import sumBy from "lodash/sumBy";

import { palette } from "../constants/colors";
import { buildChart, describeChart } from "../utils/finance/chartData";
import {
  describeReport,
  formatDateRange,
  formatFigure,
  listCellNotes,
  listKeyFigures,
  listReportNotes,
  listTableFields,
  listTotals,
  REASSIGNING_MESSAGE,
} from "../utils/finance/reportFigures";
import { getReportFilters, toReportQuery } from "../utils/finance/reportParams";
import { joinFacts } from "../utils/text";
import { createDocument, renderHeader } from "./frame";
import { markup } from "./markup";
import { renderParagraph, renderSection, renderTable } from "./parts";
import { loadFilterSummary } from "./workOrderList";

const MAX_PORTRAIT_COLUMN_COUNT = 7;

// Bars are borders, because browsers leave backgrounds off paper.
const STYLESHEET = `
  h1 { font-size: 18pt; }
  .headlines { display: flex; flex-wrap: wrap; gap: 10pt; }
  .headlines div { flex: 1 1 66pt; }
  .headlines strong { display: block; font-size: 15pt; white-space: nowrap; color: ${palette.deepNavy}; }
  .chart { width: 100%; margin: 6pt 0; }
  .chart td { padding: 2.5pt 0; vertical-align: middle; white-space: normal; }
  .chart .label { width: 26%; padding-right: 8pt; border-right: 0.5pt solid ${palette.textSecondary}; }
  .bar { display: flex; align-items: center; margin-right: 70pt; line-height: 1.3; }
  .bar i { flex: none; border-top: 10pt solid; }
  .bar span { padding-left: 4pt; font-size: 8pt; white-space: nowrap; }
  .legend i { display: inline-block; margin: 0 3pt 0 10pt; border: 3pt solid; }
  .rows { font-size: 9pt; }
  .rows > * > tr > * { padding: 3pt 0 3pt 7pt; }
  .note { font-size: 8pt; font-weight: 400; color: ${palette.textSecondary}; }`;

function renderHeadlines({ total }, { measures }, format) {
  const headlines = [
    ...listTotals(total, measures, format),
    ...listKeyFigures(total, format),
  ].map(
    ({ label, value, notes }) =>
      markup`<div><h2>${label}</h2><strong>${value}</strong>${renderParagraph(joinFacts(...notes), "note")}</div>`,
  );
  return markup`<div class="headlines">${headlines}</div>`;
}

function renderChart({ rows }, { groupBy }, field, format) {
  const { bars, series, isStacked, note } = buildChart(rows, groupBy, field);
  const seriesGroups = isStacked ? [series] : series.map((one) => [one]);
  const getLength = (bar, { yKey }) => Math.max(bar[yKey], 0);
  const maxLength = Math.max(
    ...bars.flatMap((bar) =>
      seriesGroups.map((group) => sumBy(group, (one) => getLength(bar, one))),
    ),
  );
  if (maxLength <= 0) return null;

  function renderBar(bar, group) {
    const segments = group.map(
      (one) =>
        markup`<i style="width: ${(100 * getLength(bar, one)) / maxLength}%; color: ${one.color}"></i>`,
    );
    const value = bar[isStacked ? field : group[0].yKey];
    return markup`<div class="bar">${segments}<span>${formatFigure({ [field]: value }, field, format)}</span></div>`;
  }

  const chartRows = bars.map(
    (bar) =>
      markup`<tr><td class="label">${bar.label}</td><td>${seriesGroups.map((group) => renderBar(bar, group))}</td></tr>`,
  );
  const legend =
    series.length > 1 &&
    series.map(
      ({ label, color }) => markup`<i style="color: ${color}"></i>${label}`,
    );
  return markup`<div class="unbroken">
    <table class="chart">${chartRows}</table>
    <p class="legend note number">${note}${legend}</p>
  </div>`;
}

function renderFigureTable({ rows, total }, { groupBy }, fields, format) {
  const renderCell = (figures, field) => [
    formatFigure(figures, field, format),
    listCellNotes(figures, field, format).map(
      (note) => markup`<div class="note">${note}</div>`,
    ),
  ];
  const nameColumn = {
    heading: GROUPING_LABELS[groupBy],
    getValue: ({ label }) => label,
    total: "Total",
  };
  const figureColumns = fields.map((field) => ({
    heading: REPORT_FIGURES[field].label,
    isNumeric: true,
    getValue: (row) => renderCell(row, field),
    total: renderCell(total, field),
  }));
  return renderTable([nameColumn, ...figureColumns], rows);
}

/** `name` is a saved report's, if any, and `chartField` is the figure that the screen charts. */
export async function loadReportDocument(
  { api },
  { definition, name, chartField },
  context,
) {
  const { format } = context;
  const { measures, groupBy, from, to } = definition;
  const report = await api.getReport(toReportQuery(definition));
  const title = name ?? describeReport(definition);
  const subtitle = joinFacts(
    await loadFilterSummary(api, getReportFilters(definition)),
    formatDateRange(definition),
  );
  const chart = describeChart(report, definition, chartField);
  const fields = listTableFields(report, measures, MAX_PORTRAIT_COLUMN_COUNT);

  return createDocument({
    title,
    fileName: `report-by-${groupBy}-${from}-to-${to}.pdf`,
    isLandscape: fields.length > MAX_PORTRAIT_COLUMN_COUNT,
    stylesheet: STYLESHEET,
    body: [
      renderHeader({ title, subtitle }, context),
      report.unpricedWork.length > 0 &&
        renderParagraph(
          "Some work in these dates has no hourly rate, so the cost is understated.",
          "alert",
        ),
      report.reassigning && renderParagraph(REASSIGNING_MESSAGE, "alert"),
      renderHeadlines(report, definition, format),
      renderSection(
        chart.title,
        renderChart(report, definition, chart.field, format),
      ),
      renderSection(
        "Figures",
        renderFigureTable(report, definition, fields, format),
      ),
      renderSection(
        "How to read this",
        renderParagraph(listReportNotes(report, definition).join(" "), "note"),
      ),
    ],
  });
}

import { getIssueCategoryLabel } from "@townkeep/domain/issueConversion.js";

import { describeOrderStatus } from "../utils/workOrders/orderStatus";
import { describeLocation } from "../utils/placeHistory/describeLocation";
import { listPlaceEvents, listPlaceIssues } from "../utils/placeHistory/events";
import { describeDecision } from "../utils/placeHistory/issueEvents";
import {
  listSearchFacts,
  listSearchLimits,
} from "../utils/placeHistory/search";
import { createDocument, renderHeader } from "./frame";
import { markup } from "./markup";
import { renderTitledText } from "./orderParts";
import {
  renderFacts,
  renderParagraph,
  renderSection,
  renderSignatureLines,
  renderTable,
} from "./parts";

const TITLE = "History of a place";
const METHOD =
  "This lists every report received, rejected ones included, every work order or inspection created, worked on or changed in status, and every condition rating made, at this place within these dates. A report and the work order that it led to are listed together. A record's events are listed even where they fall outside the dates. Staff comments are not listed.";

function renderSearch({ search, history }, { organization }) {
  const facts = [
    ...listSearchFacts(search, history),
    { label: "Times", value: organization.timeZone },
  ];
  return renderSection("The search", [
    renderFacts(facts),
    renderParagraph(
      [METHOD, ...listSearchLimits(search, history)].join(" "),
      "method muted",
    ),
  ]);
}

function renderEvents({ search, history }, { format }) {
  const columns = [
    {
      heading: "When",
      isUnwrapped: true,
      width: 13,
      getValue: ({ at }) =>
        markup`${format.formatDate(at)}<br>${format.formatTime(at)}`,
    },
    { heading: "Record", width: 20, getValue: ({ record }) => record.label },
    {
      heading: "What happened",
      getValue: ({ title, details }) => renderTitledText(title, ...details),
    },
    { heading: "By", width: 20, getValue: ({ byName }) => byName },
  ];
  return renderSection(
    "In time order",
    renderTable(columns, listPlaceEvents(history, search, format)),
  );
}

function renderOutcomes({ search, history }) {
  const rows = [
    ...listPlaceIssues(history).map((issue) => ({
      record: issue,
      label: `Report #${issue.number}`,
      subject: getIssueCategoryLabel(issue),
      outcome: describeDecision(issue),
    })),
    ...history.workOrders.map((workOrder) => ({
      record: workOrder,
      label: `Work order #${workOrder.number}`,
      subject: workOrder.title,
      outcome: describeOrderStatus(workOrder),
    })),
  ];
  const columns = [
    { heading: "Record", width: 20, getValue: ({ label }) => label },
    {
      heading: "Subject and place",
      getValue: ({ subject, record }) =>
        renderTitledText(subject, describeLocation(record, search)),
    },
    { heading: "State", width: 28, getValue: ({ outcome }) => outcome },
  ];
  return renderSection("Where each record stands", renderTable(columns, rows));
}

/** `result` is `{ search, history }`. The document leaves the office, so it has no costs or contacts. */
export function createPlaceHistoryDocument(result, context) {
  return createDocument({
    title: TITLE,
    fileName: `place-history-${context.format.getToday()}.pdf`,
    stylesheet: ".method { margin-top: 6pt; font-size: 9pt; }",
    body: [
      renderHeader({ title: TITLE, subtitle: result.search.address }, context),
      renderSearch(result, context),
      renderEvents(result, context),
      renderOutcomes(result),
      renderSignatureLines(["Searched by"]),
    ],
  });
}

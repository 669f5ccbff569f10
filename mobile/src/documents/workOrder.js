import { CONDITION_LABELS } from "@townkeep/domain/assetClasses.js";
import {
  CHECKLIST_RESULT_LABELS,
  resolveResult,
} from "@townkeep/domain/checklists.js";
import {
  CATEGORY_LABELS,
  getLabel,
  PRIORITY_LABELS,
} from "@townkeep/domain/enums.js";
import {
  formatCalendarDate,
  formatOrderLocation,
} from "@townkeep/domain/format.js";
import { formatPosition, hasPosition } from "@townkeep/domain/geo.js";
import { formatQuantity } from "@townkeep/domain/quantities.js";

import { describeOrderStatus } from "../utils/workOrders/orderStatus";
import { getAssigneeNames } from "../utils/text";
import { createDocument, renderHeader } from "./frame";
import { markup } from "./markup";
import { renderHoldReasons } from "./orderParts";
import {
  renderFacts,
  renderParagraph,
  renderSection,
  renderTable,
} from "./parts";
import { loadPhotoUris, renderPhotos } from "./photos";
import {
  renderComments,
  renderCosts,
  renderHistory,
  renderReports,
  renderWorkNotes,
} from "./workOrderRecords";

const STYLESHEET = `
  .summary > div { flex: 2; }
  .summary > div + div { flex: 1; }
  .note { margin: 2pt 0 8pt; }
  .note > :first-child { break-after: avoid; }`;

function renderSummary(workOrder) {
  const { priority, category, dueDate, targetDate, quantity } = workOrder;
  const jobFacts = renderFacts([
    { label: "Place", value: formatOrderLocation(workOrder) },
    {
      label: "Pin",
      value: hasPosition(workOrder) && formatPosition(workOrder),
    },
    { label: "Category", value: getLabel(CATEGORY_LABELS, category) },
    { label: "Work type", value: workOrder.workTypeName },
    { label: "Project", value: workOrder.projectName },
    { label: "Assignees", value: getAssigneeNames(workOrder) },
  ]);
  const rating = workOrder.conditionRatings?.at(-1);
  const progressFacts = renderFacts([
    { label: "Status", value: describeOrderStatus(workOrder) },
    {
      label: "Condition",
      value: rating && getLabel(CONDITION_LABELS, rating.condition),
    },
    { label: "Priority", value: getLabel(PRIORITY_LABELS, priority) },
    { label: "Due date", value: dueDate && formatCalendarDate(dueDate) },
    {
      label: "Target date",
      value: targetDate && formatCalendarDate(targetDate),
    },
    { label: "Quantity", value: quantity > 0 && formatQuantity(workOrder) },
  ]);
  return markup`<div class="summary columns"><div>${jobFacts}</div><div>${progressFacts}</div></div>`;
}

function renderAnswer(item) {
  const result = resolveResult(item);
  return (
    result &&
    renderParagraph(
      getLabel(CHECKLIST_RESULT_LABELS, result),
      result === "fail" && "alert",
    )
  );
}

function renderChecklist({ checklist }, { format, photoUris }) {
  const columns = [
    {
      heading: "Checklist",
      getValue: (item) => [
        item.text,
        renderParagraph(item.note, "muted"),
        renderPhotos(item, photoUris),
      ],
    },
    {
      heading: "Answer",
      isUnwrapped: true,
      getValue: renderAnswer,
    },
    {
      heading: "When",
      isUnwrapped: true,
      width: 24,
      getValue: ({ doneAt }) => doneAt && format.formatDateTime(doneAt),
    },
    { heading: "By", width: 22, getValue: ({ doneByName }) => doneByName },
  ];
  return (
    checklist.length > 0 &&
    markup`<section>${renderTable(columns, checklist)}</section>`
  );
}

/**
 * `workOrder` is the detail that the member sees, from which the server has removed what their role
 * may not. `printContext` also has the `namesById` of describeAuditEntry.
 */
export async function loadWorkOrderDocument(runtime, workOrder, printContext) {
  const { number, issues, checklist, logEntries, comments = [] } = workOrder;
  const photoUris = await loadPhotoUris(runtime, [
    ...issues,
    ...checklist,
    ...logEntries,
    ...comments,
  ]);
  const context = { ...printContext, photoUris };
  // A job that was started offline has no number until it is sent.
  const title = number ? `Work order #${number}` : "Work order";

  return createDocument({
    title,
    fileName: `work-order-${number ?? "unsent"}.pdf`,
    stylesheet: STYLESHEET,
    body: [
      renderHeader({ title, subtitle: workOrder.title }, context),
      renderSummary(workOrder),
      renderHoldReasons(workOrder),
      renderSection("Description", renderParagraph(workOrder.description)),
      renderReports(workOrder, context),
      renderChecklist(workOrder, context),
      renderCosts(workOrder, context),
      renderWorkNotes(workOrder, context),
      renderComments(workOrder, context),
      renderHistory(workOrder, context),
    ],
  });
}

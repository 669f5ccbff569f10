import { getLabel, PRIORITY_LABELS } from "@townkeep/domain/enums.js";
import { formatCalendarDate, formatCount } from "@townkeep/domain/format.js";
import truncate from "lodash/truncate";

import { palette } from "../constants/colors";
import { formatDay } from "../utils/planning/board";
import { getAssigneeNames, getWorkOrderName, joinFacts } from "../utils/text";
import { createDocument, renderHeader } from "./frame";
import { markup, quoteCssString } from "./markup";
import { getOrderLocation, renderHoldReasons } from "./orderParts";
import { renderBlanks, renderParagraph, renderSignatureLines } from "./parts";

const STYLESHEET = `
  .job { margin-top: 10pt; padding: 8pt 10pt 6pt; border: 0.75pt solid ${palette.textSecondary}; border-radius: 4pt; }
  .job .blanks div { margin-top: 22pt; }
  .description { margin-top: 4pt; }
  .checklist { margin-top: 4pt; padding: 0; columns: 2; }
  .checklist li { display: flex; gap: 6pt; padding: 1.5pt 0; break-inside: avoid; }
  .checkbox { flex: none; width: 11pt; height: 11pt; margin-top: 1.5pt; border: 0.75pt solid; font-size: 8pt; line-height: 10pt; text-align: center; }`;

function renderChecklist(checklist) {
  const items = checklist.map(
    ({ text, done }) =>
      markup`<li><span class="checkbox">${done && "X"}</span>${text}</li>`,
  );
  return items.length > 0 && markup`<ul class="checklist">${items}</ul>`;
}

function renderJob(workOrder, date) {
  const { priority, dueDate, workTypeName, unit } = workOrder;
  const facts = joinFacts(
    priority !== "normal" && `${getLabel(PRIORITY_LABELS, priority)} priority`,
    dueDate &&
      `${dueDate < date ? "Was due" : "Due"} ${formatCalendarDate(dueDate)}`,
    workTypeName,
    getAssigneeNames(workOrder),
  );
  const blanks = renderBlanks([
    { label: "Hours" },
    { label: "Machines", weight: 2 },
    { label: "Materials", weight: 2.5 },
    { label: unit ? `Quantity (${unit})` : "Quantity", weight: 1.5 },
  ]);
  return markup`<div class="job unbroken">
    <h3>${getWorkOrderName(workOrder)}</h3>
    <p><strong>${getOrderLocation(workOrder)}</strong></p>
    ${renderParagraph(facts, "muted")}
    ${renderHoldReasons(workOrder)}
    ${renderParagraph(workOrder.description, "description")}
    ${renderChecklist(workOrder.checklist)}
    ${blanks}
  </div>`;
}

// The pages are handed out separately, so each names its owner.
function renderOwnerPageRule({ name }, index) {
  const content = quoteCssString(truncate(name, { length: 50 }));
  return `@page sheet${index} { @bottom-left { content: ${content}; font: bold 8pt Helvetica, Arial, sans-serif; } }`;
}

/** `sheets` are `{ name, items, omittedCount }`. Each starts a new page. */
export function createDaySheetsDocument({ date, sheets }, context) {
  const title = `Day sheet for ${formatDay(date, "dddd")}, ${formatCalendarDate(date)}`;
  const renderSheet = (
    { name, items, omittedCount },
    index,
  ) => markup`<article class="${index > 0 && "new-page"}" style="page: sheet${index}">
    ${renderHeader({ title: name, subtitle: title }, context)}
    ${omittedCount > 0 && renderParagraph(`This sheet leaves out ${formatCount(omittedCount, "less pressing work order")}.`, "alert")}
    ${items.length === 0 && renderParagraph("No work orders for this day.")}
    ${items.map((workOrder) => renderJob(workOrder, date))}
    ${renderSignatureLines(["Signed"])}
  </article>`;

  return createDocument({
    title,
    fileName: `day-sheets-${date}.pdf`,
    stylesheet: STYLESHEET + sheets.map(renderOwnerPageRule).join(""),
    body: sheets.map(renderSheet),
  });
}

/** The sections of a printed work order that list its records. */
import {
  formatCalendarDate,
  formatDuration,
  formatNumber,
} from "@townkeep/domain/format.js";
import { calculateLineCents, toAmount } from "@townkeep/domain/money.js";
import { formatBillName } from "@townkeep/domain/outsideCosts.js";
import { getDurationMs } from "@townkeep/domain/timeSpans.js";
import sortBy from "lodash/sortBy";

import { describeAuditEntry } from "../utils/edits/describeAuditEntry";
import { describeOrderCost } from "../utils/workOrders/describeOrderCost";
import { listPhotos } from "../utils/photos";
import { getStatusChangeTitle } from "../utils/workOrders/statusHistory";
import { getTimeRecordName, joinFacts } from "../utils/text";
import { markup } from "./markup";
import { renderTitledText } from "./orderParts";
import {
  renderParagraph,
  renderSection,
  renderTable,
  renderTotals,
} from "./parts";
import { renderPhotos } from "./photos";

const describeSyncState = ({ syncState }) => syncState && "Not sent yet";

function describeTimeRecord(record) {
  return joinFacts(
    getTimeRecordName(record),
    record.overtime && `Overtime × ${formatNumber(record.overtimeMultiplier)}`,
    describeSyncState(record),
  );
}

// A rate or a cost that the member may not see is absent from the record.
function formatIfVisible(amount, formatAmount) {
  return typeof amount === "number" && formatAmount(amount);
}

function renderTimeTable(nameHeading, records, format) {
  const columns = [
    { heading: nameHeading, getValue: describeTimeRecord },
    { heading: "When", width: 35, getValue: format.formatSpan },
    {
      heading: "Time",
      isNumeric: true,
      width: 12,
      getValue: (record) => formatDuration(getDurationMs(record)),
    },
    {
      heading: "Rate",
      isNumeric: true,
      width: 12,
      getValue: ({ hourlyRate }) =>
        formatIfVisible(hourlyRate, format.formatRate),
    },
    {
      heading: "Cost",
      isNumeric: true,
      width: 12,
      getValue: ({ laborCost, cost }) =>
        formatIfVisible(laborCost ?? cost, format.formatMoney),
    },
  ];
  return renderTable(columns, sortBy(records, "start"));
}

function renderMaterialsTable(logEntries, format) {
  const columns = [
    { heading: "Material", getValue: ({ desc }) => desc },
    {
      heading: "Quantity",
      isNumeric: true,
      width: 12,
      getValue: ({ qty }) => formatNumber(qty),
    },
    {
      heading: "Price",
      isNumeric: true,
      width: 12,
      getValue: ({ unitCost }) => format.formatUnitPrice(unitCost),
    },
    {
      heading: "Cost",
      isNumeric: true,
      width: 12,
      getValue: ({ qty, unitCost }) =>
        format.formatMoney(toAmount(calculateLineCents(qty, unitCost))),
    },
  ];
  return renderTable(
    columns,
    logEntries.flatMap(({ materials }) => materials),
  );
}

function renderOutsideCostsTable(outsideCosts, format) {
  const columns = [
    {
      heading: "Outside cost",
      getValue: (cost) => joinFacts(formatBillName(cost), cost.description),
    },
    {
      heading: "Date",
      isUnwrapped: true,
      width: 24,
      getValue: ({ date }) => formatCalendarDate(date),
    },
    {
      heading: "Cost",
      isNumeric: true,
      width: 12,
      getValue: ({ amount }) => format.formatMoney(amount),
    },
  ];
  return renderTable(columns, outsideCosts);
}

export function renderCosts(workOrder, { format }) {
  const { logEntries, equipmentUses, outsideCosts = [] } = workOrder;
  const tables = [
    renderTimeTable("Labor", logEntries, format),
    renderTimeTable("Equipment", equipmentUses, format),
    renderMaterialsTable(logEntries, format),
    renderOutsideCostsTable(outsideCosts, format),
  ].map((table) => table && markup`<section>${table}</section>`);
  const { parts, ...total } = describeOrderCost(workOrder, format);
  return [tables, renderTotals([...parts, total])];
}

/** `notes` are `{ record, at, source, text }`. Each is printed with the photos of its `record`. */
function renderNotes(heading, notes, { format, photoUris }) {
  const blocks = notes
    .filter(({ record, text }) => text || listPhotos(record).length > 0)
    .map(
      ({ record, at, source, text }) =>
        markup`<div class="note"><p class="muted">${joinFacts(format.formatDateTime(at), source)}</p>${renderParagraph(text)}${renderPhotos(record, photoUris)}</div>`,
    );
  return blocks.length > 0 && renderSection(heading, blocks);
}

export function renderReports({ issues }, context) {
  const notes = issues.map((issue) => ({
    record: issue,
    at: issue.submittedAt,
    source: joinFacts(
      issue.number && `Report #${issue.number}`,
      issue.reporterContact,
    ),
    text: issue.text || "No description",
  }));
  return renderNotes("Resident reports", notes, context);
}

export function renderWorkNotes({ logEntries }, context) {
  const notes = logEntries.map((entry) => ({
    record: entry,
    at: entry.start,
    source: entry.memberName,
    text: entry.notes,
  }));
  return renderNotes("Notes and photos", sortBy(notes, "at"), context);
}

export function renderComments({ comments = [] }, context) {
  const notes = comments.map(({ files = [], ...comment }) => ({
    record: comment,
    at: comment.savedAt,
    source: joinFacts(comment.createdByName, describeSyncState(comment)),
    text: [comment.text, ...files.map(({ name }) => `File: ${name}`)]
      .filter(Boolean)
      .join("\n"),
  }));
  return renderNotes("Comments", notes, context);
}

// An imported order's `createdByName` is whoever imported it.
function listImportedEvents({ createdAt, externalId, importedWork }) {
  return [
    {
      at: createdAt,
      title: "Created in another system",
      note: externalId && `Old number ${externalId}`,
    },
    {
      at: importedWork.finishedAt,
      title: "Finished",
      byName: importedWork.assignees,
    },
  ].filter(({ at }) => at);
}

function listHistoryEvents(workOrder, { format, namesById }) {
  const {
    createdAt,
    createdByName,
    scheduleId,
    statusChanges,
    audit = [],
  } = workOrder;
  const creation = {
    at: createdAt,
    title: scheduleId ? "Created by a schedule" : "Created",
    byName: createdByName,
  };
  const firstEvents = workOrder.importedWork
    ? listImportedEvents(workOrder)
    : [creation];
  const changes = statusChanges.map((change) => ({
    ...change,
    title: joinFacts(getStatusChangeTitle(change), describeSyncState(change)),
  }));
  const edits = audit.map((entry) => ({
    ...entry,
    ...describeAuditEntry(entry, format, namesById),
  }));
  return [...firstEvents, ...sortBy([...changes, ...edits], "at")];
}

export function renderHistory(workOrder, context) {
  const describeChange = ({ label, before, after }) =>
    `${label}: ${before || "none"} → ${after || "none"}`;
  const columns = [
    {
      heading: "History",
      isUnwrapped: true,
      width: 22,
      getValue: ({ at }) => context.format.formatDateTime(at),
    },
    {
      heading: "What happened",
      getValue: ({ title, note, changes = [] }) =>
        renderTitledText(title, note, ...changes.map(describeChange)),
    },
    { heading: "By", width: 22, getValue: ({ byName }) => byName },
  ];
  return markup`<section>${renderTable(columns, listHistoryEvents(workOrder, context))}</section>`;
}

/**
 * Turns the answer of GET /place-history into one timeline, for the screen and the document. An
 * event is `{ key, at, title, icon, tone, byName, details, record }`, where `details` are lines of
 * text and `record` is `{ id, label, screenName }`.
 */
import { getLabel, ISSUE_CHANNEL_LABELS } from "@townkeep/domain/enums.js";
import {
  formatCalendarDate,
  formatDuration,
  formatNumber,
  formatOrderLocation,
} from "@townkeep/domain/format.js";
import { getDistanceMeters, hasPosition } from "@townkeep/domain/geo.js";
import { getIssueCategoryLabel } from "@townkeep/domain/issueConversion.js";
import { formatQuantity } from "@townkeep/domain/quantities.js";
import { getDurationMs } from "@townkeep/domain/timeSpans.js";
import groupBy from "lodash/groupBy";
import map from "lodash/map";
import max from "lodash/max";
import sortBy from "lodash/sortBy";
import unionBy from "lodash/unionBy";
import uniq from "lodash/uniq";

import {
  ISSUE_STATE_APPEARANCE,
  STATUS_APPEARANCE,
} from "../constants/appearance";
import { getStatusChangeTitle } from "./statusHistory";
import { joinFacts } from "./text";

const joinNames = (records, fieldName) =>
  uniq(map(records, fieldName)).join(", ");

export function describeLocation(record, search) {
  const distance =
    hasPosition(record) &&
    hasPosition(search) &&
    `${formatNumber(Math.round(getDistanceMeters(search, record)))} m from the pin`;
  return joinFacts(formatOrderLocation(record), distance);
}

export function describeDecision({ state, workOrderNumber }) {
  return {
    new: "Not decided yet",
    converted: `Became work order #${workOrderNumber}`,
    duplicate: `Linked to work order #${workOrderNumber}`,
    rejected: "Rejected",
  }[state];
}

function listIssueEvents(issue, search) {
  const { id, channel, pairingName, decidedAt, rejectReason } = issue;
  const receipt = {
    key: id,
    ...ISSUE_STATE_APPEARANCE.new,
    at: issue.submittedAt,
    title: joinFacts(
      issue.urgent ? "Urgent report received" : "Report received",
      channel && getLabel(ISSUE_CHANNEL_LABELS, channel),
    ),
    byName: pairingName ?? issue.createdByName,
    details: [
      joinFacts(getIssueCategoryLabel(issue), describeLocation(issue, search)),
      issue.text,
      // An imported report can have an outcome without a time.
      !decidedAt && joinFacts(describeDecision(issue), rejectReason),
    ],
  };
  const decision = decidedAt && {
    key: `${id}-decision`,
    ...ISSUE_STATE_APPEARANCE[issue.state],
    at: decidedAt,
    title: describeDecision(issue),
    byName: issue.decidedByName,
    details: [rejectReason],
  };
  const record = {
    id,
    label: `Report #${issue.number}`,
    screenName: "IssueDetail",
  };
  return [receipt, decision]
    .filter(Boolean)
    .map((event) => ({ ...event, record }));
}

// The members of a crew have an entry each, with the same times.
function listWorkEvents({ logEntries, unit }) {
  const shifts = groupBy(logEntries, ({ start, end }) => `${start}/${end}`);
  return Object.values(shifts).map((entries) => ({
    key: entries[0].id,
    icon: "time",
    tone: "brand",
    at: entries[0].start,
    title: `Worked ${formatDuration(getDurationMs(entries[0]))}`,
    byName: joinNames(entries, "memberName"),
    details: entries.flatMap(({ notes, quantity, materials }) => [
      notes,
      quantity > 0 && `Quantity: ${formatQuantity({ quantity, unit })}`,
      ...materials.map(
        ({ desc, qty }) => `Used ${formatNumber(qty)} × ${desc}`,
      ),
    ]),
  }));
}

function listChecklistEvents({ id, checklist }) {
  const answeredItems = checklist.filter(({ doneAt }) => doneAt);
  if (answeredItems.length === 0) return [];
  return [
    {
      key: `${id}-checklist`,
      icon: "checkbox",
      tone: "green",
      at: max(map(answeredItems, "doneAt")),
      title: `Checklist: ${answeredItems.length} of ${checklist.length} done`,
      byName: joinNames(answeredItems, "doneByName"),
      details: map(answeredItems, "text"),
    },
  ];
}

function listStatusEvents({ id, status, finishedAt, statusChanges }) {
  // An order can be finished without a recorded change, as an imported one is.
  const changes =
    finishedAt && statusChanges.length === 0
      ? [{ id: `${id}-finished`, to: status, at: finishedAt }]
      : statusChanges;
  return changes.map((change) => ({
    key: change.id,
    ...STATUS_APPEARANCE[change.to],
    at: change.at,
    title: getStatusChangeTitle(change),
    byName: change.byName,
    details: [change.note],
  }));
}

function listOrderEvents(workOrder, search) {
  const { id, number, title, dueDate, scheduleId } = workOrder;
  const creation = {
    key: id,
    icon: "add",
    tone: "blue",
    at: workOrder.createdAt,
    title: "Work order created",
    byName: scheduleId ? "A schedule" : workOrder.createdByName,
    details: [
      title,
      joinFacts(
        describeLocation(workOrder, search),
        dueDate && `Due ${formatCalendarDate(dueDate)}`,
      ),
    ],
  };
  const record = {
    id,
    label: `Work order #${number}`,
    screenName: "WorkOrderDetail",
  };
  return [
    creation,
    ...listWorkEvents(workOrder),
    ...listChecklistEvents(workOrder),
    ...listStatusEvents(workOrder),
  ].map((event) => ({ ...event, record }));
}

/** Also the reports from outside the dates that led to a listed order. Oldest first. */
export function listPlaceIssues({ issues, workOrders }) {
  const linkedIssues = workOrders.flatMap((workOrder) => workOrder.issues);
  return sortBy(unionBy(issues, linkedIssues, "id"), "submittedAt");
}

/** Oldest first. */
export function listPlaceEvents(history, search) {
  const events = [
    ...listPlaceIssues(history).flatMap((issue) =>
      listIssueEvents(issue, search),
    ),
    ...history.workOrders.flatMap((workOrder) =>
      listOrderEvents(workOrder, search),
    ),
  ];
  return sortBy(events, "at").map((event) => ({
    ...event,
    details: event.details.filter(Boolean),
  }));
}

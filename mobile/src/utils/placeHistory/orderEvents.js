import {
  CHECKLIST_RESULT_LABELS,
  listFailedItems,
} from "@townkeep/domain/checklists.js";
import { getLabel } from "@townkeep/domain/enums.js";
import {
  formatCalendarDate,
  formatDuration,
  formatNumber,
} from "@townkeep/domain/format.js";
import { formatQuantity } from "@townkeep/domain/quantities.js";
import { getDurationMs } from "@townkeep/domain/timeSpans.js";
import groupBy from "lodash/groupBy";
import map from "lodash/map";
import max from "lodash/max";
import min from "lodash/min";
import uniq from "lodash/uniq";

import { STATUS_APPEARANCE } from "../../constants/appearance";
import { getStatusChangeTitle } from "../workOrders/statusHistory";
import { joinFacts } from "../text";
import { describeLocation } from "./describeLocation";

// The members of a crew have an entry each, with the same times.
function listWorkEvents({ logEntries, unit }) {
  const shifts = groupBy(logEntries, ({ start, end }) => `${start}/${end}`);
  return Object.values(shifts).map((entries) => ({
    key: entries[0].id,
    icon: "time",
    tone: "brand",
    at: entries[0].start,
    title: `Worked ${formatDuration(getDurationMs(entries[0]))}`,
    byName: uniq(map(entries, "memberName")).join(", "),
    details: entries.flatMap(({ notes, quantity, materials }) => [
      notes,
      quantity > 0 && `Quantity: ${formatQuantity({ quantity, unit })}`,
      ...materials.map(
        ({ desc, qty }) => `Used ${formatNumber(qty)} × ${desc}`,
      ),
    ]),
  }));
}

function describeAnswer({ result, text, note }) {
  return joinFacts(
    `${getLabel(CHECKLIST_RESULT_LABELS, result)}: ${text}`,
    note,
  );
}

// One event for each day and person. One with failures has the time of the first, like their report.
function listChecklistEvents({ checklist }, format) {
  const visits = groupBy(
    checklist.filter(({ doneAt }) => doneAt),
    ({ doneAt, doneBy }) => `${format.formatDate(doneAt)} ${doneBy}`,
  );
  return Object.values(visits).map((items) => {
    const failedItems = listFailedItems(items);
    const failedCount = failedItems.length;
    return {
      key: items[0].id,
      icon: failedCount > 0 ? "alert-circle" : "checkbox",
      tone: failedCount > 0 ? "red" : "green",
      at: min(map(failedItems, "doneAt")) ?? max(map(items, "doneAt")),
      title: joinFacts(
        `Checked ${items.length} of ${checklist.length}`,
        failedCount > 0 && `${failedCount} failed`,
      ),
      byName: items[0].doneByName,
      details: items.map(describeAnswer),
    };
  });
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

export function listOrderEvents(workOrder, search, format) {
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
    ...listChecklistEvents(workOrder, format),
    ...listStatusEvents(workOrder),
  ].map((event) => ({ ...event, record }));
}

import { addDays, DATE_FORMAT } from "@townkeep/domain/calendar.js";
import difference from "lodash/difference";
import isEqual from "lodash/isEqual";
import times from "lodash/times";
import union from "lodash/union";
import moment from "moment";

import { listOrderCrews } from "./crews";
import { getDisplayName } from "../text";

/** The dates from Monday to Sunday of the week that holds `date`. */
export function getWeekDates(date) {
  const monday = moment.utc(date).startOf("isoWeek").format(DATE_FORMAT);
  return times(7, (index) => addDays(monday, index));
}

export function formatDay(date, pattern = "ddd D") {
  return moment.utc(date).format(pattern);
}

/**
 * The grid's rows as `{ id, name, memberIds, workOrders }`: Unassigned, each of `crews`, and each
 * of `members` who is in none of them.
 */
export function buildBoardRows(workOrders, members, crews) {
  const buildRow = (id, name, memberIds, isInRow) => ({
    id,
    name,
    memberIds,
    workOrders: workOrders.filter(isInRow),
  });
  const crewsByOrder = new Map(
    workOrders.map((workOrder) => [
      workOrder,
      listOrderCrews(workOrder, crews),
    ]),
  );
  const crewMemberIds = crews.flatMap((crew) => crew.activeMemberIds);
  return [
    buildRow(
      null,
      "Unassigned",
      [],
      ({ assigneeIds }) => assigneeIds.length === 0,
    ),
    ...crews.map((crew) =>
      buildRow(crew.id, crew.name, crew.activeMemberIds, (workOrder) =>
        crewsByOrder.get(workOrder).includes(crew),
      ),
    ),
    ...members
      .filter(({ id }) => !crewMemberIds.includes(id))
      .map((member) =>
        buildRow(
          member.id,
          getDisplayName(member),
          [member.id],
          ({ assigneeIds }) => assigneeIds.includes(member.id),
        ),
      ),
  ];
}

function getDropAssigneeIds(assigneeIds, fromMemberIds, memberIds) {
  if (memberIds.length === 0) return [];
  if (isEqual(memberIds, fromMemberIds)) return assigneeIds;
  if (fromMemberIds)
    return union(difference(assigneeIds, fromMemberIds), memberIds);
  return difference(memberIds, assigneeIds).length === 0
    ? assigneeIds
    : memberIds;
}

/**
 * The values of `workOrder` after a drop into a cell of the row with `memberIds`. Out of the row
 * with `fromMemberIds`, co-assignees stay. Out of the tray, the whole order changes hands.
 */
export function getDropValues(
  { assigneeIds },
  fromMemberIds,
  { memberIds, date },
) {
  return {
    dueDate: date,
    assigneeIds: getDropAssigneeIds(assigneeIds, fromMemberIds, memberIds),
  };
}

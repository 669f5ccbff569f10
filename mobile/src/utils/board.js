import { addDays, DATE_FORMAT } from "@townkeep/domain/calendar.js";
import times from "lodash/times";
import union from "lodash/union";
import without from "lodash/without";
import moment from "moment";

/** The dates from Monday to Sunday of the week that holds `date`. */
export function getWeekDates(date) {
  const monday = moment.utc(date).startOf("isoWeek").format(DATE_FORMAT);
  return times(7, (index) => addDays(monday, index));
}

export function formatDay(date, pattern = "ddd D") {
  return moment.utc(date).format(pattern);
}

function getDropAssigneeIds(assigneeIds, fromMemberId, memberId) {
  if (!memberId) return [];
  if (memberId === fromMemberId) return assigneeIds;
  if (fromMemberId)
    return union(without(assigneeIds, fromMemberId), [memberId]);
  return assigneeIds.includes(memberId) ? assigneeIds : [memberId];
}

/**
 * The values of `workOrder` after a drop into a cell; the Unassigned row has no `memberId`. Out of
 * the row `fromMemberId`, co-assignees stay. Out of the tray, the whole order changes hands.
 */
export function getDropValues(
  { assigneeIds },
  fromMemberId,
  { memberId, date },
) {
  return {
    dueDate: date,
    assigneeIds: getDropAssigneeIds(assigneeIds, fromMemberId, memberId),
  };
}

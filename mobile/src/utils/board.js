import { addDays, DATE_FORMAT } from "@townkeep/domain/calendar.js";
import times from "lodash/times";
import union from "lodash/union";
import without from "lodash/without";
import moment from "moment";

import { getChangedFields } from "./getChangedFields";

/** The dates from Monday to Sunday of the week that holds `date`. */
export function getWeekDates(date) {
  const monday = moment.utc(date).startOf("isoWeek").format(DATE_FORMAT);
  return times(7, (index) => addDays(monday, index));
}

export function formatDay(date, pattern = "ddd D") {
  return moment.utc(date).format(pattern);
}

/** The changes that move `workOrder` out of the row `fromMemberId` into a cell. Co-assignees stay. */
export function getDropChanges(workOrder, fromMemberId, { memberId, date }) {
  const { assigneeIds } = workOrder;
  return getChangedFields(workOrder, {
    dueDate: date,
    assigneeIds:
      memberId === fromMemberId
        ? assigneeIds
        : union(without(assigneeIds, fromMemberId), [memberId]),
  });
}

import {
  listDueDatesAfter,
  UPCOMING_DATE_COUNT,
} from "@townkeep/domain/recurrence.js";
import pick from "lodash/pick.js";

import { findAsset } from "../queries/assets.js";
import { getAssigneesById } from "../queries/members.js";

export function presentSchedule({ keptDueDates, ...schedule }) {
  const dueDates = listDueDatesAfter(
    schedule,
    schedule.lastDueDate,
    UPCOMING_DATE_COUNT + keptDueDates.length,
  );
  const upcoming = dueDates.filter((date) => !keptDueDates.includes(date));
  return { ...schedule, upcoming: upcoming.slice(0, UPCOMING_DATE_COUNT) };
}

export function presentScheduleDetail(db, schedule) {
  const { orgId, assetIds, assigneeIds } = schedule;
  const assigneesById = getAssigneesById(db, orgId, assigneeIds);
  return {
    ...presentSchedule(schedule),
    assets: assetIds.map((id) =>
      pick(findAsset(db, orgId, id), ["id", "name", "archived"]),
    ),
    assignees: assigneeIds.map((id) => assigneesById.get(id)),
  };
}

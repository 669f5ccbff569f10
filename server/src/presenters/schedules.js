import { listUpcomingDueDates } from "@townkeep/domain/recurrence.js";
import omit from "lodash/omit.js";
import pick from "lodash/pick.js";

import { findAsset } from "../queries/assets.js";
import { getAssigneesById } from "../queries/members.js";

export function presentSchedule(schedule) {
  return {
    ...omit(schedule, "filledDueDates"),
    upcoming: listUpcomingDueDates(schedule),
  };
}

export function presentScheduleDetail(db, schedule) {
  const { orgId, assetIds, assigneeIds } = schedule;
  const assigneesById = getAssigneesById(db, orgId, assigneeIds);
  return {
    ...presentSchedule(schedule),
    assets: assetIds.map((id) =>
      pick(findAsset(db, orgId, id), [
        "id",
        "name",
        "tag",
        "address",
        "lat",
        "lng",
        "archived",
      ]),
    ),
    assignees: assigneeIds.map((id) => assigneesById.get(id)),
  };
}

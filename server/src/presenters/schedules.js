import { MAX_ASSETS_PER_SCHEDULE } from "@townkeep/domain/limits.js";
import {
  isRecurring,
  listUpcomingDueDates,
} from "@townkeep/domain/recurrence.js";
import { chooseCurrentRound } from "@townkeep/domain/scheduleRounds.js";
import omit from "lodash/omit.js";
import pick from "lodash/pick.js";

import { findAsset } from "../queries/assets/assets.js";
import { getAssigneesById } from "../queries/accounts/members.js";
import {
  countCoveredAssets,
  findAdjacentPeriods,
  listRunOrderIds,
  summarizeRound,
} from "../queries/planning/scheduleOrders.js";
import { countScheduleTasks } from "../queries/planning/scheduleTasks.js";
import { findWorkOrder } from "../queries/workOrders/workOrders.js";
import { presentWorkOrders } from "./workOrders.js";

function presentSchedule(db, schedule, today) {
  const rounds = findAdjacentPeriods(db, schedule, today).map(
    (period) => period && summarizeRound(db, schedule, period),
  );
  return {
    ...omit(schedule, "filledDueDates"),
    upcoming: isRecurring(schedule) ? listUpcomingDueDates(schedule) : [],
    round: chooseCurrentRound(...rounds),
    pendingOrderCount: countScheduleTasks(db, schedule),
  };
}

export function presentSchedules({ db }, schedules, today) {
  return schedules.map((schedule) => presentSchedule(db, schedule, today));
}

export function presentScheduleDetail({ db }, schedule, today) {
  const { orgId, assetIds, assigneeIds } = schedule;
  const assigneesById = getAssigneesById(db, orgId, assigneeIds);
  return {
    ...presentSchedule(db, schedule, today),
    ordersPerRound: countCoveredAssets(db, schedule),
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

/** The orders that the run `runId` has made so far. A class can have more than are listed. */
export function presentScheduleRun(db, viewer, schedule, runId) {
  const { orgId } = viewer;
  const workOrders = listRunOrderIds(
    db,
    orgId,
    runId,
    MAX_ASSETS_PER_SCHEDULE,
  ).map((id) => findWorkOrder(db, orgId, id));
  return {
    items: presentWorkOrders(db, viewer, workOrders),
    pendingOrderCount: countScheduleTasks(db, schedule),
  };
}

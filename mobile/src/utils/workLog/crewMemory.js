/** Today's crew, which one stop hands to the next: `{ date, memberIds, equipmentIds, usedEquipmentIds, lastStopEnd }`. */
import { isOfficeMember } from "@townkeep/domain/permissions.js";
import { getDurationMs, HOUR_MS } from "@townkeep/domain/timeSpans.js";
import difference from "lodash/difference";
import intersection from "lodash/intersection";
import union from "lodash/union";

const EMPTY_CREW = { memberIds: [], equipmentIds: [], usedEquipmentIds: [] };
const MAX_STOP_INTERVAL_MS = 6 * HOUR_MS;

/** A crew lasts for its day, and past midnight if `stopStart` is soon after its last stop. */
export function getTodaysCrew(storedCrew, today, stopStart) {
  const { date, lastStopEnd } = storedCrew ?? {};
  const isCurrent =
    date === today ||
    (lastStopEnd &&
      getDurationMs({ start: lastStopEnd, end: stopStart }) <=
        MAX_STOP_INTERVAL_MS);
  return { ...EMPTY_CREW, ...(isCurrent && storedCrew), date: today };
}

function isLoggingForOthers(member, { assigneeIds }) {
  return (
    isOfficeMember(member) &&
    assigneeIds.length > 0 &&
    !assigneeIds.includes(member.id)
  );
}

/**
 * The `{ memberIds, equipmentIds }` that the log form opens with. `members` and `equipment` are its
 * choices. A machine that went out of service after `timerStart` stays in the crew. The time spent
 * checking a contractor's work is `member`'s own.
 */
export function getInitialCrew(
  todaysCrew,
  { member, workOrder, members, equipment, timerStart, isCheckingTime },
) {
  if (isCheckingTime) return { memberIds: [member.id], equipmentIds: [] };
  if (isLoggingForOthers(member, workOrder)) {
    const inactiveIds = members
      .filter(({ active }) => active === false)
      .map(({ id }) => id);
    return {
      memberIds: difference(workOrder.assigneeIds, inactiveIds),
      equipmentIds: [],
    };
  }
  const memberIds = intersection(todaysCrew.memberIds, [
    member.id,
    ...workOrder.assigneeIds,
  ]);
  const unavailableIds = equipment
    .filter((item) => item.isUnavailable)
    .filter((item) => !timerStart || item.outOfServiceAt <= timerStart)
    .map(({ id }) => id);
  return {
    memberIds: memberIds.length > 0 ? memberIds : [member.id],
    equipmentIds: difference(todaysCrew.equipmentIds, unavailableIds),
  };
}

/** Today's crew after a stop. Whoever was not on that order stays in it, because nobody unticked them. */
export function updateTodaysCrew(
  todaysCrew,
  { memberIds, equipmentIds, end },
  { member, workOrder },
) {
  if (isLoggingForOthers(member, workOrder)) return todaysCrew;
  const absentIds = difference(todaysCrew.memberIds, [
    member.id,
    ...workOrder.assigneeIds,
  ]);
  return {
    date: todaysCrew.date,
    memberIds: union(memberIds, absentIds),
    equipmentIds,
    usedEquipmentIds: union(todaysCrew.usedEquipmentIds, equipmentIds),
    lastStopEnd: end,
  };
}

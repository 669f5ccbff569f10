import { addDays, getDayStart } from "@townkeep/domain/calendar.js";
import { createOtherHoursSchema } from "@townkeep/domain/schemas/timesheets.js";
import { FULL_DAY_HOURS } from "@townkeep/domain/timesheets/flags.js";
import {
  buildLines,
  sumFigures,
} from "@townkeep/domain/timesheets/hourLines.js";
import {
  getPayPeriodAt,
  isWeekday,
  listDates,
} from "@townkeep/domain/timesheets/payPeriods.js";
import { addMilliseconds, HOUR_MS } from "@townkeep/domain/timeSpans.js";
import { createOtherHours } from "@townkeep/server/src/operations/timesheets/otherHours.js";
import { approvePeriod } from "@townkeep/server/src/operations/timesheets/timesheetApprovals.js";
import { updateMember } from "@townkeep/server/src/queries/accounts/members.js";
import { findOrganization } from "@townkeep/server/src/queries/accounts/organizations.js";
import { listHourRecords } from "@townkeep/server/src/queries/timesheets/loggedHours.js";

import { logStandingWork, seedStandingOrders } from "./standingOrders.js";

const MIN_YARD_HOURS = 1;
const YARD_NOTES = [
  "Washed and greased the trucks",
  "Loaded salt",
  "Built signs in the shop",
  "Sharpened chains and blades",
  null,
];

/** `days` count from the Monday three weeks back. Without a `crewIndex`, it is for everyone. */
// prettier-ignore
const PLANNED_HOURS = [
  { days: [4], code: "holiday" },
  { days: [7, 8, 9, 10, 11], crewIndex: 1, code: "vacation" },
  { days: [15], code: "training", hours: 2, note: "Work zone safety" },
  { days: [16], crewIndex: 2, code: "sick" },
  { days: [19, 20], crewIndex: 0, code: "standby", hours: 4, note: "On call for the weekend" },
  { days: [21, 22], crewIndex: 3, code: "vacation" },
];
const FORGOTTEN_DAY = { day: 11, crewIndex: 0 };

function setLocalTime(town, date, hour) {
  town.setTime(
    addMilliseconds(getDayStart(date, town.timeZone), hour * HOUR_MS),
  );
}

function enterHours({ context }, member, fields) {
  createOtherHours(context, member, createOtherHoursSchema.parse(fields));
}

/** Enters the `planned` hours unless they clash with logged work, and fills a weekday with standing work and yard time. */
function fillDay(town, member, date, planned) {
  const { db } = town.context;
  const getRecords = () =>
    listHourRecords(
      db,
      findOrganization(db, member.orgId),
      { from: date, to: date },
      member.id,
    );
  function getUnfilledHours() {
    const { regularHours, otherHours } = sumFigures(buildLines(getRecords()));
    return Math.ceil((FULL_DAY_HOURS - regularHours - otherHours) * 4) / 4;
  }

  if (planned && (planned.hours || buildLines(getRecords()).length === 0))
    enterHours(town, member, { date, hours: FULL_DAY_HOURS, ...planned });
  if (!isWeekday(date)) return;

  const standingHours = getUnfilledHours() - MIN_YARD_HOURS;
  if (standingHours >= 1)
    logStandingWork(town, member, {
      date,
      hours: standingHours,
      logEntries: getRecords().logEntries,
    });
  const hours = getUnfilledHours();
  if (hours > 0)
    enterHours(town, member, {
      date,
      hours,
      code: "yard",
      note: town.choose(YARD_NOTES),
    });
}

/** Full days from three weeks back. Two weeks are approved, and last week waits with one adjustment. */
export function seedTimesheets(town) {
  const { context, supervisor, crew, today } = town;
  const organization = findOrganization(context.db, supervisor.orgId);
  const getPeriod = (weeksAgo) =>
    getPayPeriodAt(addDays(today, -7 * weeksAgo), organization, []);
  const dates = listDates({ from: getPeriod(3).from, to: addDays(today, -1) });

  setLocalTime(town, dates[0], 7);
  town.standingOrderIds = seedStandingOrders(town);
  for (const [day, date] of dates.entries()) {
    setLocalTime(town, date, 16);
    for (const [crewIndex, member] of crew.entries()) {
      if (day === FORGOTTEN_DAY.day && crewIndex === FORGOTTEN_DAY.crewIndex)
        continue;
      const planned = PLANNED_HOURS.find(
        (plan) =>
          plan.days.includes(day) &&
          (plan.crewIndex ?? crewIndex) === crewIndex,
      );
      fillDay(town, member, date, planned);
    }
  }
  for (const period of [getPeriod(3), getPeriod(2)]) {
    setLocalTime(town, addDays(period.to, 2), 10);
    approvePeriod(context, supervisor, period);
  }

  town.setDaysAgo(1);
  const lateWorker = crew[FORGOTTEN_DAY.crewIndex];
  fillDay(town, lateWorker, dates[FORGOTTEN_DAY.day], {
    code: "training",
    hours: 2,
    note: "Chainsaw refresher",
  });
  updateMember(context.db, lateWorker.orgId, lateWorker.id, {
    lastSeenAt: context.clock.now(),
  });
}

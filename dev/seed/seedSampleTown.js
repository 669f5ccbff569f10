import {
  addDays,
  getDayStart,
  getLocalDate,
} from "@townkeep/domain/calendar.js";
import { addMilliseconds, HOUR_MS } from "@townkeep/domain/timeSpans.js";
import { openDatabase } from "@townkeep/server/src/db/openDatabase.js";
import { createWriteQueue } from "@townkeep/server/src/db/writeQueue.js";
import { hashPassword } from "@townkeep/server/src/utils/passwords.js";
import seedrandom from "seedrandom";

import { seedAssetRegister } from "./assetRegister.js";
import { seedComments } from "./comments.js";
import { seedCouncilReports } from "./council.js";
import { seedFieldJob } from "./fieldJobs.js";
import { seedFinance } from "./finance.js";
import { seedFormerStaff } from "./formerStaff.js";
import { seedImportedOrders } from "./importedOrders.js";
import { seedInspections } from "./inspections.js";
import { seedIssues } from "./issues.js";
import { seedLateWork } from "./lateWork.js";
import { SAMPLE_PASSWORD } from "./logins.js";
import { SAMPLE_TIME_ZONE, seedOrganization } from "./organization.js";
import { seedPairings } from "./pairings.js";
import { seedSchedules } from "./schedules.js";
import { seedStorm } from "./storm.js";
import { seedTimesheets } from "./timesheets.js";
import { seedWorkOrders } from "./workOrders.js";
import { seedWorkTypesAndCrews } from "./workTypes.js";

function createSeedTools(serverContext) {
  const now = serverContext.clock.now();
  const today = getLocalDate(now, SAMPLE_TIME_ZONE);
  const random = seedrandom("Alder Falls");
  let simulatedTime = now;

  return {
    // History is written through the real operations, with a clock that is set back and no mail.
    context: {
      ...serverContext,
      mailer: null,
      clock: { now: () => simulatedTime },
    },
    now,
    today,
    timeZone: SAMPLE_TIME_ZONE,
    random,
    choose: (values) => values[Math.floor(random() * values.length)],

    setTime(timestamp) {
      simulatedTime = timestamp;
    },

    /** Sets the clock to the morning of an earlier day, and returns that date. */
    setDaysAgo(dayCount) {
      const date = addDays(today, -dayCount);
      simulatedTime = addMilliseconds(
        getDayStart(date, SAMPLE_TIME_ZONE),
        9.25 * HOUR_MS,
      );
      return date;
    },
  };
}

function markOldNotificationsRead(db, { admin, today }) {
  db.prepare(
    "UPDATE notifications SET read_at = created_at WHERE org_id = ? AND created_at < ?",
  ).run(admin.orgId, addDays(today, -3));
}

/** Notifications are listed by `seq`, and the seed writes by subject rather than by date. */
function sortNotifications(db) {
  db.exec(`
    UPDATE notifications SET seq = sorted.new_seq
    FROM (
      SELECT seq, max(seq) OVER () + row_number() OVER (ORDER BY created_at, seq) AS new_seq
      FROM notifications
    ) AS sorted
    WHERE sorted.seq = notifications.seq`);
}

async function writeSampleTown(serverContext) {
  const { db } = serverContext;
  const passwordHash = await hashPassword(SAMPLE_PASSWORD);
  const tools = createSeedTools(serverContext);

  db.exec("BEGIN IMMEDIATE");
  tools.setDaysAgo(370);
  const town = { ...tools, ...seedOrganization(tools.context, passwordHash) };
  Object.assign(town, seedWorkTypesAndCrews(town));
  town.assetClasses = seedAssetRegister(town);
  await seedPairings(town);
  seedImportedOrders(town);
  seedWorkOrders(town);
  seedStorm(town);
  await seedFinance(town);
  // Before the other recent orders, so that the list does not open on one round alone.
  seedInspections(town);
  await seedIssues(town);
  seedLateWork(town);
  seedFieldJob(town);
  await seedComments(town);
  seedFormerStaff(town);
  seedSchedules(town);
  seedCouncilReports(town);
  seedTimesheets(town);
  markOldNotificationsRead(db, town);
  sortNotifications(db);
  db.exec("COMMIT");
}

/**
 * Fills a running server with Alder Falls, dated from today, in one transaction. That has its own
 * connection, because the server's jobs would read its uncommitted rows through `serverContext.db`.
 */
export function seedSampleTown(serverContext) {
  return serverContext.runExclusive(async () => {
    const db = openDatabase(serverContext.db.name);
    try {
      await writeSampleTown({ ...serverContext, db, ...createWriteQueue(db) });
    } finally {
      db.close();
    }
  });
}

/**
 * Run once at each release: `node test/upgrade/recordFixture.js`. Writes a full town and this
 * release's answers about it to `fixtures/version-<schema version>/`, which is never edited.
 */
import assert from "node:assert/strict";
import { cpSync, mkdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { gzipSync } from "node:zlib";

import { GROUPING_LABELS } from "@townkeep/domain/reporting.js";
import {
  DATABASE_FILE_NAME,
  PHOTOS_DIRECTORY_NAME,
} from "@townkeep/server/src/dataDirectory.js";
import { continueOrderRefreshes } from "@townkeep/server/src/jobs/continueOrderRefreshes.js";
import { sumPastMonths } from "@townkeep/server/src/jobs/sumPastMonths.js";

import { createTemporaryDirectory } from "../support/temporaryDirectory.js";
import { createTestClock } from "../support/testClock.js";
import { startTestServer } from "../support/testServer.js";
import { fetchAnswer } from "./answers.js";
import { createFullTown, FOUNDED_AT } from "./createFullTown.js";

const RESOURCES = [
  "members",
  "equipment",
  "assets",
  "work-orders",
  "issues",
  "schedules",
  "invoices",
  "saved-reports",
  "work-types",
  "crews",
  "asset-classes",
  "districts",
  "projects",
  "stock-items",
];
const EXPORTED_LISTS = [
  "assets",
  "equipment",
  "members",
  "issues",
  "work-orders",
  "invoices",
];
const RANGES = [
  "from=2026-01-01&to=2026-02-28",
  "from=2026-01-13&to=2026-01-31",
];
const BBOX = "bbox=-73,42.5,-72.8,42.7";
const ORDER_QUERIES = [
  "status=open,on_hold",
  "category=lighting",
  "overdue=true",
  "unassigned=true",
  "undated=true",
  "status=completed&uninvoiced=true",
  "from=2026-02-01&to=2026-02-05",
  "dueFrom=2026-02-01",
  "q=eclairage+elm",
  "sort=priority",
  BBOX,
];
// These hold rows only while a round is being made or orders are refreshed, or after the clock was set back.
const TRANSIENT_TABLES = [
  "backdated_times",
  "order_refreshes",
  "schedule_tasks",
];
const COMMON_PATHS = [
  "/me",
  "/dashboard",
  "/notifications",
  "/materials",
  "/work-orders",
];

async function listOfficePaths(admin) {
  const listIds = async (resource) =>
    (await admin.get(`/${resource}`)).items.map(({ id }) => id);
  const paths = [
    "/me/map",
    "/dashboard/setup",
    "/pairings",
    "/invoices/summary",
    "/invoices/billing-parties",
    "/assets?archived=true",
    "/assets?q=lokken",
    "/issues?q=graffiti",
    "/issues?state=new",
    ...ORDER_QUERIES.map((query) => `/work-orders?${query}`),
    ...["work-orders", "assets", "issues"].map(
      (resource) => `/${resource}/map?${BBOX}&zoom=14`,
    ),
    ...EXPORTED_LISTS.map((name) => `/export/${name}.csv`),
  ];
  for (const resource of RESOURCES)
    paths.push(
      `/${resource}`,
      ...(await listIds(resource)).map((id) => `/${resource}/${id}`),
    );
  for (const [filter, resource] of [
    ["assigneeId", "members"],
    ["assetId", "assets"],
    ["scheduleId", "schedules"],
  ])
    paths.push(
      ...(await listIds(resource)).map((id) => `/work-orders?${filter}=${id}`),
    );
  for (const range of RANGES) {
    paths.push(`/reports/work-log.csv?${range}`);
    for (const groupBy of Object.keys(GROUPING_LABELS)) {
      const query = `groupBy=${groupBy}&${range}`;
      const { rows } = await admin.get(`/reports?${query}`);
      paths.push(
        `/reports?${query}`,
        `/reports.csv?${query}`,
        `/reports/orders?${query}&key=${rows[0].key}`,
      );
    }
  }
  return paths;
}

async function recordAnswers(server, town) {
  const { db } = server.context;
  const selectPaths = (sql) => db.prepare(sql).pluck().all();
  const recordPaths = [
    ...selectPaths("SELECT '/work-orders/' || id FROM work_orders"),
    ...selectPaths("SELECT '/media/' || id FROM media"),
    ...selectPaths("SELECT '/media/' || id || '?size=thumb' FROM media"),
  ];
  const extraPaths = {
    admin: [
      ...recordPaths,
      `${town.endpointPath}requests.json`,
      `${town.endpointPath}servicerequestupdates.json?api_key=${town.apiKey}&start_date=${FOUNDED_AT}`,
      ...(await listOfficePaths(server.createClient(town.tokens.admin))),
    ],
    extendedAdmin: [
      ...recordPaths,
      ...town.extendedPaths,
      ...(await listOfficePaths(
        server.createClient(town.tokens.extendedAdmin),
      )),
    ],
    worker: recordPaths,
  };
  const answers = [];
  for (const [caller, token] of Object.entries(town.tokens)) {
    for (const requestPath of new Set([
      ...COMMON_PATHS,
      ...(extraPaths[caller] ?? []),
    ]))
      answers.push({
        caller,
        path: requestPath,
        ...(await fetchAnswer(server, token, requestPath)),
      });
  }
  return answers;
}

function listEmptyTables(db) {
  return db
    .prepare(
      "SELECT name FROM pragma_table_list WHERE type = 'table' AND name NOT LIKE 'sqlite%' ORDER BY name",
    )
    .pluck()
    .all()
    .filter((name) => !db.prepare(`SELECT 1 FROM ${name}`).get());
}

const dataDirectory = createTemporaryDirectory();
const clock = createTestClock(FOUNDED_AT);
const server = await startTestServer({
  clock,
  environment: { DATA_DIR: dataDirectory },
});
const town = await createFullTown(server, clock);
await continueOrderRefreshes(server.context);
await sumPastMonths(server.context);
const answers = await recordAnswers(server, town);
assert.deepEqual(
  listEmptyTables(server.context.db),
  TRANSIENT_TABLES,
  "createFullTown must fill every table that is not in TRANSIENT_TABLES",
);
const version = server.context.db.pragma("user_version", { simple: true });
await server.stop();

const outputDirectory = path.join(
  import.meta.dirname,
  "fixtures",
  `version-${version}`,
);
const writeOutput = (fileName, content) =>
  writeFileSync(path.join(outputDirectory, fileName), content);
// Fails when the directory exists, so that a released fixture is never replaced.
mkdirSync(outputDirectory);
cpSync(
  path.join(dataDirectory, PHOTOS_DIRECTORY_NAME),
  path.join(outputDirectory, PHOTOS_DIRECTORY_NAME),
  { recursive: true },
);
writeOutput(
  "database.sqlite.gz",
  gzipSync(readFileSync(path.join(dataDirectory, DATABASE_FILE_NAME))),
);
writeOutput(
  "answers.json.gz",
  gzipSync(JSON.stringify({ recordedAt: clock.now(), town, answers })),
);

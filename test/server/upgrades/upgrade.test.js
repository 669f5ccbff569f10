/** Opens the town that each release left in test/upgrade/fixtures/ with the current server. */
import assert from "node:assert/strict";
import { cpSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { after, before, describe, test } from "node:test";
import { gunzipSync } from "node:zlib";

import { sumAmounts } from "@townkeep/domain/money.js";
import { HOUR_MS } from "@townkeep/domain/timeSpans.js";
import { DATABASE_FILE_NAME } from "@townkeep/server/src/dataDirectory.js";
import { DERIVED_DATA_BUILDERS } from "@townkeep/server/src/db/derivedData.js";
import { migrateDatabase } from "@townkeep/server/src/db/migrate.js";
import { openDatabase } from "@townkeep/server/src/db/openDatabase.js";
import groupBy from "lodash/groupBy.js";
import noop from "lodash/noop.js";

import { SAMPLE_PASSWORD } from "../../../dev/seed/logins.js";
import { createWorkType } from "../../support/dispatchFactories.js";
import { buildArea, setDistricts } from "../../support/districtFactories.js";
import {
  createIssue,
  createWorkOrder,
  logWork,
  TEST_PASSWORD,
} from "../../support/factories.js";
import {
  createCompletedOrder,
  createInvoice,
} from "../../support/financeFactories.js";
import { createStockItem } from "../../support/stockFactories.js";
import { createTemporaryDirectory } from "../../support/temporaryDirectory.js";
import { createTestClock } from "../../support/testClock.js";
import { startTestServer } from "../../support/testServer.js";
import {
  fetchAnswer,
  omitAddedFields,
  omitIgnoredField,
} from "../../upgrade/answers.js";

const FIXTURES_DIRECTORY = path.join(
  import.meta.dirname,
  "../../upgrade/fixtures",
);

const LIFETIME_RANGE = { from: "2015-01-01", to: "2030-12-31" };

for (const fixtureName of readdirSync(FIXTURES_DIRECTORY)) {
  describe(`a ${fixtureName} town, after its upgrade,`, () => {
    const fixtureDirectory = path.join(FIXTURES_DIRECTORY, fixtureName);
    const readFixtureFile = (fileName) =>
      gunzipSync(readFileSync(path.join(fixtureDirectory, fileName)));
    const { recordedAt, town, answers } = JSON.parse(
      readFixtureFile("answers.json.gz"),
      omitIgnoredField,
    );
    const workOrder = { id: town.workOrderId };
    const clock = createTestClock(recordedAt);
    let server;
    const getClient = (caller) => server.createClient(town.tokens[caller]);

    before(async () => {
      const dataDirectory = createTemporaryDirectory();
      cpSync(fixtureDirectory, dataDirectory, { recursive: true });
      writeFileSync(
        path.join(dataDirectory, DATABASE_FILE_NAME),
        readFixtureFile("database.sqlite.gz"),
      );
      server = await startTestServer({
        clock,
        environment: { DATA_DIR: dataDirectory },
      });
    });

    after(() => server.stop());

    // These come first, because the tests after them change the town.
    for (const [route, routeAnswers] of Object.entries(
      groupBy(answers, (answer) => answer.path.match(/^\/[\w-]+/)[0]),
    )) {
      test(`answers ${route} as its release did`, async () => {
        const actual = {};
        const expected = {};
        for (const {
          caller,
          path: requestPath,
          ...recordedAnswer
        } of routeAnswers) {
          const key = `${caller} GET ${requestPath}`;
          expected[key] = recordedAnswer;
          actual[key] = await fetchAnswer(
            server,
            town.tokens[caller],
            requestPath,
          );
        }
        assert.deepEqual(omitAddedFields(actual, expected), expected);
      });
    }

    test("links a stored draft's lines to their orders", async () => {
      const { items } = await getClient("admin").get("/invoices", {
        status: "draft",
      });
      const [{ lines, workOrderIds }] = items;
      const laborLine = lines.find(({ desc }) => desc.includes(": Labor, "));
      assert.equal(laborLine.costKind, "laborCost");
      assert.ok(workOrderIds.includes(laborLine.workOrderId));
    });

    test("has the schema of a new database", () => {
      const listSchema = (db) =>
        db
          .prepare(
            "SELECT name, sql FROM sqlite_schema WHERE name NOT LIKE 'sqlite_stat%' ORDER BY name",
          )
          .all();
      const newDb = openDatabase(":memory:");
      migrateDatabase(newDb);
      assert.deepEqual(listSchema(server.context.db), listSchema(newDb));
    });

    test("passes SQLite's integrity check", () => {
      assert.equal(
        server.context.db.pragma("integrity_check", { simple: true }),
        "ok",
      );
    });

    for (const indexName of Object.keys(DERIVED_DATA_BUILDERS).filter((name) =>
      name.endsWith("_search"),
    )) {
      test(`has the terms in ${indexName} that the current code builds`, () => {
        const { db } = server.context;
        const listTerms = () =>
          db
            .prepare(`SELECT doc, term FROM ${indexName}_terms ORDER BY 1, 2`)
            .all();
        db.exec(
          `CREATE VIRTUAL TABLE temp.${indexName}_terms USING fts5vocab (main, ${indexName}, instance)`,
        );
        const upgradedTerms = listTerms();
        DERIVED_DATA_BUILDERS[indexName](db, noop);
        assert.deepEqual(upgradedTerms, listTerms());
      });
    }

    test("dates each completed order by its Complete", async () => {
      const admin = getClient("admin");
      const { items } = await admin.get("/work-orders", {
        status: "completed",
      });
      for (const { id, finishedAt } of items) {
        const { statusChanges } = await admin.get(`/work-orders/${id}`);
        assert.equal(finishedAt, statusChanges.at(-1).at);
      }
    });

    test("sums the stored orders as its list does", async () => {
      const query = { status: "completed,in_progress" };
      const { items } = await getClient("admin").get("/work-orders", query);
      assert.deepEqual(
        await getClient("admin").get("/work-orders/summary", query),
        {
          count: items.length,
          costTotal: sumAmounts(items.map(({ costTotal }) => costTotal)),
        },
      );
    });

    test("knows the period of each order that a schedule has made", () => {
      const periods = server.context.db
        .prepare(
          `SELECT s.period FROM work_orders w LEFT JOIN schedule_orders s ON s.work_order_id = w.id
           WHERE w.schedule_id IS NOT NULL AND w.status <> 'cancelled'`,
        )
        .pluck()
        .all();
      assert.ok(periods.length > 0 && periods.every(Boolean));
    });

    test("accepts a stored password", async () => {
      const { member } = await server.createClient().post("/auth/login", {
        email: town.adminEmail,
        password: SAMPLE_PASSWORD,
      });
      assert.equal(member.role, "admin");
    });

    test("accepts an invite that was mailed before", async () => {
      const { member } = await server.createClient().post("/invites/accept", {
        code: town.inviteCode,
        password: TEST_PASSWORD,
      });
      assert.equal(member.hasLogin, true);
    });

    test("accepts a reset code that was mailed before", async () => {
      const { status } = await server
        .createClient()
        .request("POST", "/auth/reset", {
          code: town.resetCode,
          password: TEST_PASSWORD,
        });
      assert.equal(status, 204);
    });

    test("does not restore a deleted entry that is sent again", async () => {
      const id = town.deletedEntryId;
      assert.deepEqual(await logWork(getClient("worker"), workOrder, { id }), {
        id,
        deleted: true,
      });
    });

    test("keeps a stored edit over an older one", async () => {
      const { superseded } = await getClient("admin").patch(
        `/work-orders/${workOrder.id}`,
        { priority: "low", updatedAt: town.beforeEditsAt },
      );
      assert.deepEqual(superseded, ["priority"]);
    });

    test("prices a former assignee's late work at their former rate", async () => {
      const entry = await logWork(getClient("colleague"), workOrder, {
        savedAt: town.beforeEditsAt,
      });
      assert.equal(entry.hourlyRate, 28);
    });

    test("accepts late work on an order that was invoiced before", async () => {
      const admin = getClient("admin");
      const [invoice] = (await admin.get("/invoices", { status: "issued" }))
        .items;
      const entry = await logWork(
        admin,
        { id: invoice.workOrderIds[0] },
        { start: "2020-01-13T13:00:00.000Z" },
      );
      assert.equal(entry.unbilled, true);
    });

    test("attaches a photo that was uploaded before", async () => {
      const photoKeys = [town.unattachedPhotoKey];
      const entry = await logWork(getClient("worker"), workOrder, {
        photoKeys,
      });
      assert.deepEqual(entry.photoKeys, photoKeys);
    });

    test("continues the work order numbers", async () => {
      const admin = getClient("admin");
      const { items } = await admin.get("/work-orders");
      assert.equal((await createWorkOrder(admin)).number, items[0].number + 1);
    });

    test("has one payment on a paid invoice, which can be removed", async () => {
      const admin = getClient("admin");
      const [{ id, total, balance, payments }] = (
        await admin.get("/invoices", { status: "paid" })
      ).items;
      assert.deepEqual(
        [balance, payments.map(({ amount }) => amount)],
        [0, [total]],
      );

      const reopened = await admin.delete(
        `/invoices/${id}/payments/${payments[0].id}`,
      );
      assert.deepEqual([reopened.status, reopened.balance], ["issued", total]);
    });

    test("counts a material that was logged before, once it is matched", async () => {
      const admin = getClient("admin");
      const [{ desc }] = (await admin.get("/materials")).items;
      const { id } = await createStockItem(admin);
      await admin.post(`/stock-items/${id}/matches`, { desc });

      assert.ok((await admin.get(`/stock-items/${id}`)).onHand < 0);
    });

    test("numbers the stored reports by age, and continues from them", async () => {
      const admin = getClient("admin");
      await createIssue(admin);
      const { items } = await admin.get("/issues");
      assert.deepEqual(
        items.map(({ number }) => number),
        items.map((issue, index) => items.length - index),
      );
    });

    test("reports stored orders under a work type that they are given", async () => {
      const admin = getClient("admin");
      const { id: workTypeId } = await createWorkType(admin, { targetDays: 3 });
      const { items } = await admin.get("/work-orders", {
        status: "completed",
      });
      await admin.post("/work-orders/bulk-edit", {
        workOrderIds: items.map(({ id }) => id),
        workTypeId,
      });

      const { total } = await admin.get("/reports", {
        ...LIFETIME_RANGE,
        groupBy: "category",
        workTypeId,
      });
      assert.deepEqual(
        [total.cost, total.dueCount],
        [sumAmounts(items.map(({ costTotal }) => costTotal)), items.length],
      );
    });

    test("reports a stored order under a new district", async () => {
      const admin = getClient("admin");
      const storedOrder = await admin.get(`/work-orders/${workOrder.id}`);
      const [ward] = await setDistricts(
        server.context,
        await admin.get("/me"),
        [buildArea("Ward 1", storedOrder)],
      );

      const { items } = await admin.get("/reports/orders", {
        ...LIFETIME_RANGE,
        groupBy: "district",
        key: ward.id,
        limit: 200,
      });
      assert.ok(items.some(({ id }) => id === workOrder.id));
    });

    test("continues the invoice numbers", async () => {
      const admin = getClient("admin");
      const { items } = await admin.get("/invoices");
      const invoice = await createInvoice(admin, [
        await createCompletedOrder(admin),
      ]);
      assert.equal(invoice.number, items[0].number + 1);
    });

    test("delivers the mail that was queued", async () => {
      clock.advance(HOUR_MS);
      const { text } = await server.mail.takeMail(town.queuedRecipient);
      assert.match(text, /Clear the drain/);
    });
  });
}

import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, describe, test } from "node:test";

import { findNextDueMail } from "@townkeep/server/src/queries/mailQueue.js";

import {
  buildUploadForm,
  changeStatus,
  createAdmin,
  createIssue,
  createTown,
  createUniqueEmail,
  createWorkOrder,
  getWorkOrder,
} from "../../support/factories.js";
import { createPairedApp } from "../../support/open311Client.js";
import { startTestServer } from "../../support/testServer.js";
import { waitUntil } from "../../support/waitUntil.js";

const NO_POSITION = { lat: null, lng: null };

const server = await startTestServer();
after(server.stop);

const getIds = (records) => records.map(({ id }) => id);

async function listIssueIds(client, query) {
  return getIds((await client.get("/issues", query)).items);
}

function importIssues(client, csv) {
  const options = JSON.stringify({ kind: "issues" });
  return client.post(
    "/imports",
    buildUploadForm(csv, { options }, "calls.csv"),
  );
}

describe("a new report", () => {
  test("is numbered from 1 in each organization", async () => {
    await createIssue(await createAdmin(server));
    const admin = await createAdmin(server);

    const issues = [await createIssue(admin), await createIssue(admin)];

    assert.deepEqual(
      issues.map(({ number }) => number),
      [1, 2],
    );
  });

  test("keeps its number when it is resent", async () => {
    const admin = await createAdmin(server);
    const { id } = await createIssue(admin, { id: randomUUID() });

    assert.equal((await createIssue(admin, { id })).number, 1);
  });

  test("has the channel of its source", async () => {
    const { admin, worker } = await createTown(server);
    await createIssue(admin);
    await createIssue(admin, { channel: "letter" });
    await createIssue(worker);
    await (await createPairedApp(admin)).submitReport();
    await importIssues(admin, "Description,Address\nHole,1 Elm St");

    const { items } = await admin.get("/issues");

    assert.deepEqual(items.map(({ channel }) => channel).reverse(), [
      "phone",
      "letter",
      "crew",
      "app",
      "import",
    ]);
  });
});

describe("inbox search", async () => {
  const admin = await createAdmin(server);
  const [helen, sean, local] = [
    await createIssue(admin, {
      reporterContact:
        "Helen O’Neil, +1 (845) 555-0123, helen.oneil@mail.example",
    }),
    await createIssue(admin, { reporterContact: "Sean OBrien 4135550188" }),
    await createIssue(admin, {
      reporterContact: "555-0177",
      address: "2 Elm St",
    }),
  ];
  await createIssue(admin, { reporterContact: "617 555 0123" });

  for (const [q, issue] of [
    ["8455550123", helen],
    ["845.555.0123", helen],
    ["1-845-555-0123", helen],
    ["+1 (413) 555-0188", sean],
    ["555-0188", sean],
    ["0188", sean],
    ["sean 413-555-0188", sean],
    ["(413) 555-0177", local],
    ["helen oneil", helen],
    ["O'Neil", helen],
    ["O'Brien", sean],
    ["Helen.ONeil@mail.example", helen],
    ["#3", local],
  ]) {
    test(`finds one report by "${q}"`, async () => {
      assert.deepEqual(await listIssueIds(admin, { q }), [issue.id]);
    });
  }

  test("puts the report with a number before those that mention it", async () => {
    assert.deepEqual(
      await listIssueIds(admin, { q: "2" }),
      getIds([sean, local]),
    );
  });

  test("finds an imported reference without its punctuation", async () => {
    const client = await createAdmin(server);
    await importIssues(
      client,
      "Reference,Description,Address\nSR-24-0917,Hole,1 Elm St",
    );

    const { items } = await client.get("/issues", { q: "sr240917" });

    assert.deepEqual(
      items.map(({ externalId }) => externalId),
      ["SR-24-0917"],
    );
  });

  test("finds a paired app's own id", async () => {
    const app = await createPairedApp(admin);
    const id = await app.submitReport({
      "attribute[fixmystreet_id]": "990417",
    });

    assert.deepEqual(await listIssueIds(admin, { q: "990417" }), [id]);
  });
});

describe("a correction", async () => {
  const { admin, supervisor, worker } = await createTown(server);
  const correct = (client, { id }, patch) =>
    client.patch(`/issues/${id}`, patch);

  test("replaces the contact in the search index", async () => {
    const issue = await createIssue(admin, { reporterContact: "555-0101" });

    await correct(supervisor, issue, { reporterContact: "555-0110" });

    assert.deepEqual(await listIssueIds(admin, { q: "5550110" }), [issue.id]);
    assert.deepEqual(await listIssueIds(admin, { q: "5550101" }), []);
  });

  test("keeps who decided on the report", async () => {
    const issue = await createIssue(admin);
    await supervisor.post(`/issues/${issue.id}/reject`, { reason: "Private" });

    const { decidedByName } = await correct(admin, issue, {
      text: "Two holes",
    });

    assert.equal(decidedByName, "Sam Supervisor");
  });

  test("of the time received moves its order's reportedAt", async () => {
    const issue = await createIssue(admin);
    const workOrder = await admin.post(`/issues/${issue.id}/convert`, {});
    const submittedAt = "2026-01-05T14:00:00.000Z";

    await correct(admin, issue, { submittedAt });

    assert.equal(
      (await getWorkOrder(admin, workOrder)).reportedAt,
      submittedAt,
    );
  });

  test("is refused when a colleague has changed the field", async () => {
    const issue = await createIssue(admin);
    await correct(supervisor, issue, { text: "Theirs" });

    await assert.rejects(
      correct(admin, issue, { text: "Mine", expected: { text: issue.text } }),
      { code: "stale" },
    );
  });

  test("cannot remove the only location", async () => {
    await assert.rejects(
      correct(admin, await createIssue(admin), NO_POSITION),
      { status: 400 },
    );
  });

  test("cannot reword a report from a paired app", async () => {
    const id = await (await createPairedApp(admin)).submitReport();

    await assert.rejects(correct(admin, { id }, { text: "Reworded" }), {
      status: 403,
    });
  });

  for (const patch of [
    { text: "Reworded" },
    { expected: { reporterContact: "x" } },
  ]) {
    test(`by a crew is refused for ${JSON.stringify(patch)}`, async () => {
      await assert.rejects(correct(worker, await createIssue(worker), patch), {
        status: 403,
      });
    });
  }
});

describe("suggestions by address", async () => {
  const admin = await createAdmin(server);
  const createOrderAt = (address, fields) =>
    createWorkOrder(admin, { ...NO_POSITION, address, ...fields });
  const roadOrder = await createOrderAt("14 Elm Street");
  const lampOrder = await createOrderAt("14 Elm St.", { category: "lighting" });
  await createOrderAt("147 Elm Avenue");
  await changeStatus(admin, await createOrderAt("14 Elm Street"), "cancelled");
  const issue = await createIssue(admin, {
    ...NO_POSITION,
    address: "14 elm st",
  });
  const suggest = (category) =>
    admin.get("/issues/at-address", { address: "14 Elm St", category });

  test("list the unfinished orders there, the same category first", async () => {
    assert.deepEqual(
      getIds((await suggest("road")).workOrders),
      getIds([roadOrder, lampOrder]),
    );
    assert.deepEqual(
      getIds((await suggest("lighting")).workOrders),
      getIds([lampOrder, roadOrder]),
    );
  });

  test("list only the reports that await a decision", async () => {
    const { id } = await createIssue(admin, { address: "14 Elm Street" });
    await admin.post(`/issues/${id}/reject`, { reason: "Private" });

    assert.deepEqual(getIds((await suggest("road")).issues), [issue.id]);
  });

  test("are on the page of a report without a pin", async () => {
    const { nearbyWorkOrders } = await admin.get(`/issues/${issue.id}`);

    assert.deepEqual(getIds(nearbyWorkOrders), getIds([roadOrder, lampOrder]));
  });

  test("do not cover the whole street of a pinned report", async () => {
    const { id } = await createIssue(admin, { address: "Elm Street" });

    assert.deepEqual((await admin.get(`/issues/${id}`)).nearbyWorkOrders, []);
  });
});

describe("urgency and the on-call address", async () => {
  const { admin, supervisor, worker, organization } = await createTown(server);

  /** Sets a new on-call address, and returns a function that lists the mail delivered to it. */
  async function setOnCallAddress(mailEveryReport = false) {
    const onCallEmail = createUniqueEmail();
    await admin.patch(`/organizations/${organization.id}`, {
      onCallEmail,
      mailEveryReport,
    });
    return async function listMail() {
      const { db, clock } = server.context;
      await waitUntil(() => !findNextDueMail(db, clock.now()));
      return server.mail.messages.filter(({ to }) => to === onCallEmail);
    };
  }

  test("an urgent report leads the inbox until it is decided", async () => {
    const client = await createAdmin(server);
    const urgent = await createIssue(client, {
      urgent: true,
      submittedAt: "2026-01-05T14:00:00Z",
    });
    const newer = await createIssue(client);
    assert.deepEqual(
      await listIssueIds(client, { state: "new" }),
      getIds([urgent, newer]),
    );

    await client.post(`/issues/${urgent.id}/convert`, {});

    assert.deepEqual(await listIssueIds(client), getIds([newer, urgent]));
  });

  test("an urgent report converts to an urgent order", async () => {
    const { id } = await createIssue(admin, { urgent: true });

    assert.equal(
      (await admin.post(`/issues/${id}/convert`, {})).priority,
      "urgent",
    );
  });

  test("a crew's urgent report notifies the office", async () => {
    const { id } = await createIssue(worker, { urgent: true });

    for (const client of [admin, supervisor]) {
      const [{ kind, recordId }] = (await client.get("/notifications")).items;
      assert.deepEqual([kind, recordId], ["urgent_report", id]);
    }
  });

  test("an urgent report notifies the office whatever its channel", async () => {
    const { id } = await createIssue(worker, {
      urgent: true,
      channel: "import",
    });

    const [{ recordId }] = (await admin.get("/notifications")).items;
    assert.equal(recordId, id);
  });

  test("an urgent report is mailed once, without the caller's contact", async () => {
    const listMail = await setOnCallAddress();
    const fields = {
      id: randomUUID(),
      urgent: true,
      text: "Tree down",
      address: "9 Oak Lane",
      reporterContact: "555-0123",
    };
    const { number } = await createIssue(admin, fields);
    await createIssue(admin, fields);

    const messages = await listMail();

    assert.deepEqual(
      messages.map(({ subject }) => subject),
      [`Urgent report #${number}: Tree down`],
    );
    assert.match(messages[0].text, /9 Oak Lane/);
    assert.doesNotMatch(messages[0].text, /555-0123/);
  });

  test("an ordinary report is mailed when it is marked urgent", async () => {
    const listMail = await setOnCallAddress();
    const { id } = await createIssue(worker);
    assert.deepEqual(await listMail(), []);

    await admin.patch(`/issues/${id}`, { urgent: true });
    await supervisor.patch(`/issues/${id}`, { urgent: true });

    assert.equal((await listMail()).length, 1);
  });

  test("mailEveryReport covers a paired app's report, and no imported one", async () => {
    const listMail = await setOnCallAddress(true);
    await importIssues(admin, "Description,Address\nOld hole,1 Elm St");
    await (
      await createPairedApp(admin)
    ).submitReport({ description: "Lamp out" });

    assert.match(
      (await listMail()).map(({ subject }) => subject).join(),
      /^New report #\d+: Lamp out$/,
    );
  });
});

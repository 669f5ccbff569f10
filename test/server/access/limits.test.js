/** The limits on input and rates, against a server process with a capped heap. */
import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, describe, test } from "node:test";

import times from "lodash/times.js";

import {
  buildUploadForm,
  createAdmin,
  createAsset,
  createEquipment,
  createImage,
  createIssue,
  createUniqueEmail,
  createWorkOrder,
  logWork,
  registerAccount,
  TEST_PASSWORD,
  uploadPhoto,
} from "../../support/factories.js";
import {
  createCompletedOrder,
  createInvoice,
} from "../../support/financeFactories.js";
import { importFile } from "../../support/imports.js";
import { startMailCatcher } from "../../support/mailCatcher.js";
import { startServerProcess } from "../../support/serverProcess.js";

const MEGABYTE = 1024 * 1024;
const SUITE_OPTIONS = { timeout: 120_000 };

const mail = await startMailCatcher();
const server = await startServerProcess({
  environment: { SMTP_URL: mail.url, NODE_OPTIONS: "--max-old-space-size=192" },
});
after(async () => {
  await server.stop();
  await mail.close();
});
const admin = await createAdmin(server);
const workOrder = await createWorkOrder(admin);
const invoice = await createInvoice(admin, [await createCompletedOrder(admin)]);
const jpeg = await createImage().jpeg().toBuffer();

const buildJsonBody = (byteCount) => ({
  padding: "x".repeat(byteCount - '{"padding":""}'.length),
});
const buildMaterial = (fields) => ({
  desc: "Gravel",
  qty: 1,
  unitCost: 1,
  ...fields,
});
const postPhoto = (buffer) => admin.post("/media", buildUploadForm(buffer));
const logMaterial = (fields) =>
  logWork(admin, workOrder, { materials: [buildMaterial(fields)] });

async function repeatSequentially(count, action) {
  for (let index = 0; index < count; index += 1) await action();
}

function signIn(client, email, password = TEST_PASSWORD) {
  return client.post("/auth/login", { email, password });
}

function failSignIn(client, email) {
  return assert.rejects(signIn(client, email, "wrong"), { status: 401 });
}

describe(
  "the limit is accepted, and one more is refused by name",
  SUITE_OPTIONS,
  () => {
    for (const { subject, limit, send, status = 400, message } of [
      {
        subject: "bytes of JSON",
        limit: MEGABYTE,
        send: (size) =>
          admin.patch(`/work-orders/${workOrder.id}`, buildJsonBody(size)),
        status: 413,
        message: /1 MB/,
      },
      {
        subject: "bytes of an invoice",
        limit: 10 * MEGABYTE,
        send: (size) =>
          admin.patch(`/invoices/${invoice.id}`, buildJsonBody(size)),
        status: 413,
        message: /10 MB/,
      },
      {
        subject: "characters of a description",
        limit: 10_000,
        send: (length) =>
          createWorkOrder(admin, { description: "é".repeat(length) }),
      },
      {
        subject: "characters of notes",
        limit: 10_000,
        send: (length) =>
          logWork(admin, workOrder, { notes: "é".repeat(length) }),
      },
      {
        subject: "characters of a report",
        limit: 10_000,
        send: (length) => createIssue(admin, { text: "é".repeat(length) }),
      },
      {
        subject: "bytes of a photo",
        limit: 10 * MEGABYTE,
        send: (size) => postPhoto(Buffer.concat([jpeg], size)),
        status: 413,
        message: /10 MB/,
      },
      {
        subject: "rows of a photo that is 10,000 pixels wide",
        limit: 5000,
        send: async (height) =>
          postPhoto(
            await createImage({ width: 10_000, height })
              .jpeg({ optimizeCoding: false })
              .toBuffer(),
          ),
        status: 413,
        message: /50 megapixels/,
      },
      {
        subject: "photos of an entry",
        limit: 10,
        send: async (count) =>
          logWork(admin, workOrder, {
            photoKeys: await Promise.all(
              times(count, () => uploadPhoto(admin)),
            ),
          }),
      },
      {
        subject: "materials of an entry",
        limit: 100,
        send: (count) =>
          logWork(admin, workOrder, {
            materials: times(count, () => buildMaterial()),
          }),
      },
      {
        subject: "a rate",
        limit: 10_000_000,
        send: (hourlyRate) => createEquipment(admin, { hourlyRate }),
      },
      {
        subject: "a quantity",
        limit: 10_000_000,
        send: (qty) => logMaterial({ qty }),
      },
      {
        subject: "a unit cost",
        limit: 10_000_000,
        send: (unitCost) => logMaterial({ unitCost }),
      },
      {
        subject: "millions in an order's total",
        limit: 1_000_000,
        send: async (qty) => {
          const unpaidMember = await admin.post("/members", {
            name: "Volunteer",
          });
          return logWork(admin, await createWorkOrder(admin), {
            memberId: unpaidMember.id,
            materials: [buildMaterial({ qty, unitCost: 1_000_000 })],
          });
        },
        message: /1,000,000,000,000/,
      },
      {
        subject: "rows of a page",
        limit: 200,
        send: (limit) => admin.get("/work-orders", { limit }),
      },
    ]) {
      test(subject, async () => {
        await send(limit);

        await assert.rejects(send(limit + 1), {
          status,
          message:
            message ?? new RegExp(` ${limit.toLocaleString("en-US")}\\b`),
        });
      });
    }
  },
);

describe("other size limits", SUITE_OPTIONS, () => {
  test("an invoice takes at most 500 orders", async () => {
    const workOrders = times(501, () => ({ id: randomUUID() }));

    await assert.rejects(createInvoice(admin, workOrders), {
      status: 400,
      message: /500 work orders/,
    });
  });

  test("an invoice of five million lines is refused within the heap", async () => {
    const lines = Array(5_000_000).fill(0);

    await assert.rejects(admin.patch(`/invoices/${invoice.id}`, { lines }), {
      status: 400,
      message: /at most [\d,]+ lines/,
    });
  });

  test("an upload has at most one file", async () => {
    const form = buildUploadForm(jpeg);
    form.append("file", new Blob([jpeg]), "second.jpg");

    await assert.rejects(admin.post("/media", form), {
      status: 400,
      message: /at most 1 file/,
    });
  });

  test("an import has at most 25 MB", async () => {
    const file = Buffer.alloc(25 * MEGABYTE + 1, "x");

    await assert.rejects(importFile(admin, "equipment", file), {
      status: 413,
      message: /25 MB/,
    });
  });

  for (const rowCount of [100_001, 12_000_000]) {
    test(`an import of ${rowCount} rows is refused within the heap`, async () => {
      const file = `Name\n${"x\n".repeat(rowCount)}`;

      await assert.rejects(
        importFile(admin, "equipment", file),
        /100,000 rows/,
      );
    });
  }

  test("a page has 50 rows by default", async () => {
    await repeatSequentially(51, () => createAsset(admin));

    assert.equal((await admin.get("/assets")).items.length, 50);
  });
});

describe("rate limits", SUITE_OPTIONS, () => {
  test("10 failed sign-ins block an account from that address only", async () => {
    const { email } = await registerAccount(server);
    const client = server.createClient();

    await repeatSequentially(10, () => failSignIn(client, email.toUpperCase()));

    await assert.rejects(signIn(client, email), {
      status: 429,
      message: /10 failed attempts in 15 minutes/,
    });
    await assert.doesNotReject(signIn(server.createClient(), email));
  });

  test("100 failed sign-ins block an address for every account", async () => {
    const client = server.createClient();

    await repeatSequentially(100, () =>
      failSignIn(client, createUniqueEmail()),
    );

    await assert.rejects(signIn(client, admin.email), {
      status: 429,
      message: /100 failed attempts/,
    });
  });

  test("successful sign-ins are not counted", async () => {
    const client = server.createClient();

    await assert.doesNotReject(
      repeatSequentially(11, () => signIn(client, admin.email)),
    );
  });

  test("an address can sign up 20 times an hour", async () => {
    const client = server.createClient();
    const register = () =>
      client.post("/auth/register", {
        name: "Ana",
        email: createUniqueEmail(),
        password: TEST_PASSWORD,
      });

    await repeatSequentially(20, register);

    await assert.rejects(register(), { status: 429, message: /20 sign-ups/ });
  });

  test("a sixth reset request in an hour answers 202 and sends nothing", async () => {
    const { email } = await registerAccount(server);
    const requestReset = (address) =>
      server.createClient().request("POST", "/auth/forgot", { email: address });
    await repeatSequentially(5, async () => {
      await requestReset(email);
      await mail.takeMail(email);
    });

    assert.equal((await requestReset(email)).status, 202);

    // The queue is first in, first out, so a sixth mail would arrive before this one.
    await requestReset(admin.email);
    await mail.takeMail(admin.email);
    assert.deepEqual(mail.messages, []);
  });

  test("an organization can send 200 invites an hour", async () => {
    const { id: memberId } = await admin.post("/members", {
      name: "Ana",
      email: createUniqueEmail(),
    });
    const invite = () => admin.post("/invites", { memberId });

    await repeatSequentially(200, invite);

    await assert.rejects(invite(), { status: 429, message: /200 invites/ });
  });
});

import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, describe, test } from "node:test";

import mapValues from "lodash/mapValues.js";
import omitBy from "lodash/omitBy.js";

import {
  createAdmin,
  createStaffClient,
  registerAccount,
  TEST_PASSWORD,
} from "../../support/factories.js";
import { createLogRecorder } from "../../support/logRecorder.js";
import {
  buildAdminRequests,
  buildSampleRequests,
  listApiRoutes,
  sendAndRollBack,
} from "../../support/routes/sampleRequests.js";
import {
  CONTACT_EMAIL,
  CONTACT_PHONE,
} from "../../support/routes/sampleValues.js";
import { createTownWithRecords } from "../../support/routes/townRecords.js";
import { startTestServer } from "../../support/testServer.js";

const SESSION_REFUSALS = {
  noSession: "401 unauthenticated",
  deactivatedAdmin: "401 inactive",
};
const MEMBER_REFUSALS = {
  ...SESSION_REFUSALS,
  noMembership: "403 no_membership",
};
const OFFICE_REFUSALS = {
  ...MEMBER_REFUSALS,
  assignedWorker: "403 forbidden",
  otherWorker: "403 forbidden",
};

/** The callers that each `access` level refuses. Every other caller must succeed. */
const REFUSALS_BY_ACCESS = {
  public: {},
  session: SESSION_REFUSALS,
  nonMember: {
    ...SESSION_REFUSALS,
    admin: "409 already_member",
    supervisor: "409 already_member",
    assignedWorker: "409 already_member",
    otherWorker: "409 already_member",
  },
  member: MEMBER_REFUSALS,
  assigned: { ...MEMBER_REFUSALS, otherWorker: "404 not_found" },
  author: { ...MEMBER_REFUSALS, otherWorker: "403 forbidden" },
  adminAsAuthor: {
    ...OFFICE_REFUSALS,
    supervisor: "403 forbidden",
    otherWorker: "404 not_found",
  },
  office: OFFICE_REFUSALS,
  admin: { ...OFFICE_REFUSALS, supervisor: "403 forbidden" },
};

const { log, entries: logEntries } = createLogRecorder();
const server = await startTestServer({ log });
const [town, foreignTown] = await Promise.all([
  createTownWithRecords(server),
  createTownWithRecords(server),
]);
const callers = {
  admin: town.admin,
  supervisor: town.supervisor,
  assignedWorker: town.worker,
  otherWorker: town.colleague,
  deactivatedAdmin: await createStaffClient(server, town.admin, {
    role: "admin",
  }),
  noMembership: await registerAccount(server),
  noSession: server.createClient(),
};
await town.admin.patch(`/members/${callers.deactivatedAdmin.member.id}`, {
  active: false,
});
after(server.stop);

const adminRequests = buildAdminRequests(town);
const hasTownId = (value) =>
  Object.values(town.ids).some((id) => JSON.stringify([value]).includes(id));
const isOpen311Request = ({ route }) => route.includes("/open311/");

test("every route has a sample request", () => {
  assert.deepEqual(
    adminRequests.map(({ route }) => route).sort(),
    listApiRoutes(server.context).sort(),
  );
});

test("every request with the town's ids succeeds for its administrator", async () => {
  for (const request of adminRequests.filter(hasTownId)) {
    const { status, text } = await sendAndRollBack(server, town.admin, request);
    assert.ok(
      status < 300,
      `${request.route} returned status ${status}: ${text}`,
    );
  }
});

describe("each kind of caller", () => {
  for (const request of buildSampleRequests(town)) {
    test(`${request.route} has ${request.access} access`, async () => {
      const outcomes = {};
      for (const [name, client] of Object.entries(callers)) {
        const { status, json } = await sendAndRollBack(server, client, request);
        outcomes[name] = status < 300 ? "success" : `${status} ${json?.code}`;
      }

      assert.deepEqual(outcomes, {
        ...mapValues(callers, () => "success"),
        ...REFUSALS_BY_ACCESS[request.access],
      });
    });
  }
});

test("fieldCanCreateOrders opens only POST /work-orders to a field worker", async (t) => {
  const setSwitch = (fieldCanCreateOrders) =>
    town.admin.patch(`/organizations/${town.ids.organizationId}`, {
      fieldCanCreateOrders,
    });
  await setSwitch(true);
  t.after(() => setSwitch(false));

  const openedRoutes = [];
  for (const request of buildSampleRequests(town)) {
    if (!REFUSALS_BY_ACCESS[request.access].otherWorker) continue;
    // A job on an asset depends on fieldCanUseAssets instead.
    if (request.route === "POST /work-orders") delete request.body.assetId;
    const { status } = await sendAndRollBack(server, town.colleague, request);
    if (status < 300) openedRoutes.push(request.route);
  }

  assert.deepEqual(openedRoutes, ["POST /work-orders"]);
});

describe("another organization's administrator", () => {
  const requestsWithIds = adminRequests.filter(
    (request) =>
      hasTownId([request.params, request.body]) && !isOpen311Request(request),
  );
  for (const request of requestsWithIds) {
    test(`gets 404 from ${request.route}`, async () => {
      const { status } = await sendAndRollBack(
        server,
        foreignTown.admin,
        request,
      );

      assert.equal(status, 404);
    });
  }

  test("reads the same lists and totals before and after a town is added", async () => {
    const otherOrgClient = await createAdmin(server);
    // A ZIP holds the time of its creation, so the full export has a test of its own.
    const readRequests = adminRequests.filter(
      ({ route }) => route.startsWith("GET") && route !== "GET /export",
    );
    async function readAllRoutes() {
      const textByRoute = {};
      for (const request of readRequests) {
        const query = omitBy(request.query, hasTownId);
        textByRoute[request.route] = (
          await sendAndRollBack(server, otherOrgClient, { ...request, query })
        ).text;
      }
      return textByRoute;
    }
    const expected = await readAllRoutes();

    await createTownWithRecords(server);

    assert.deepEqual(await readAllRoutes(), expected);
  });
});

describe("one foreign id in an otherwise valid request", () => {
  const foreignRequests = buildAdminRequests(foreignTown);

  /** Each input in `section` that holds ids, with the other town's value for it. */
  function listForeignInputs(section) {
    return adminRequests.flatMap((request, index) =>
      Object.keys(request[section] ?? {})
        .filter((name) => hasTownId(request[section][name]))
        .map((name) => ({
          request,
          section,
          name,
          value: foreignRequests[index][section][name],
        })),
    );
  }

  for (const { request, section, name, value } of ["params", "body"].flatMap(
    listForeignInputs,
  )) {
    test(`${request.route} answers 404 for ${section}.${name}`, async () => {
      const { status } = await sendAndRollBack(server, town.admin, {
        ...request,
        [section]: { ...request[section], [name]: value },
      });

      assert.equal(status, 404);
    });
  }

  for (const { request, name, value } of listForeignInputs("query")) {
    test(`${request.route} treats the filter ${name} like an unknown id`, async () => {
      const sendWithFilter = (id) =>
        sendAndRollBack(server, town.admin, {
          ...request,
          query: { ...omitBy(request.query, hasTownId), [name]: id },
        });

      assert.deepEqual(
        await sendWithFilter(value),
        await sendWithFilter(randomUUID()),
      );
    });
  }
});

describe("the request log", () => {
  test("names the route, the status and the member", async () => {
    await town.colleague.request("GET", `/work-orders/${town.ids.workOrderId}`);

    const { method, route, status, memberId } = logEntries.at(-1);
    assert.deepEqual(
      { method, route, status, memberId },
      {
        method: "GET",
        route: "/work-orders/:id",
        status: 404,
        memberId: town.colleague.member.id,
      },
    );
  });

  test("holds no token, code, key or contact detail from any route", async () => {
    const { endpointId, resetCode } = town.secrets;
    for (const request of adminRequests)
      await sendAndRollBack(server, town.admin, request);
    for (const path of [
      `/app/reset?code=${resetCode}`,
      `/open311/${endpointId}/unknown`,
      `//open311/${endpointId}/services.json`,
      `/members?q=${CONTACT_EMAIL}`,
    ])
      await town.admin.request("GET", path);

    const logText = JSON.stringify(logEntries);
    const secrets = [
      ...Object.values(town.secrets),
      town.admin.token,
      TEST_PASSWORD,
      CONTACT_EMAIL,
      CONTACT_PHONE,
    ];
    assert.deepEqual(
      secrets.filter(
        (secret) =>
          logText.includes(secret) ||
          logText.includes(encodeURIComponent(secret)),
      ),
      [],
    );
  });
});

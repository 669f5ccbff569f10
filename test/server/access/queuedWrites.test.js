import assert from "node:assert/strict";
import { after, describe, test } from "node:test";

import {
  buildAdminRequests,
  sendAndRollBack,
} from "../../support/routes/sampleRequests.js";
import { createTownWithRecords } from "../../support/routes/townRecords.js";
import { startTestServer } from "../../support/testServer.js";

const server = await startTestServer();
const town = await createTownWithRecords(server);
after(server.stop);

const { db } = server.context;
const requests = buildAdminRequests(town);
const findRequest = (route) =>
  requests.find((request) => request.route === route);
const countChangedRows = () =>
  db.prepare("SELECT total_changes()").pluck().get();

function updateAdmin(assignment) {
  db.prepare(`UPDATE members SET ${assignment} WHERE id = ?`).run(
    town.admin.member.id,
  );
}

/**
 * Calls `changeRights` after the request is authenticated and before it can write. Express
 * authenticates synchronously, in the "request" listener that precedes this one.
 */
async function sendWhileRightsChange(request, changeRights) {
  let initialRowCount;
  server.httpServer.once("request", () => {
    changeRights();
    initialRowCount = countChangedRows();
  });
  const response = await sendAndRollBack(server, town.admin, request);
  return { ...response, changedRowCount: countChangedRows() - initialRowCount };
}

describe("a request whose author is deactivated while it waits", () => {
  const deactivateAdmin = () => updateAdmin("active = 0");
  const writeRequests = requests.filter(
    ({ route, access }) => !route.startsWith("GET") && access !== "public",
  );

  for (const request of writeRequests) {
    test(`writes nothing through ${request.route}`, async () => {
      const response = await sendWhileRightsChange(request, deactivateAdmin);

      assert.equal(response.changedRowCount, 0);
    });
  }

  test("is answered with inactive", async () => {
    const { json } = await sendWhileRightsChange(
      findRequest("POST /media"),
      deactivateAdmin,
    );

    assert.equal(json.code, "inactive");
  });

  test("starts no import", async () => {
    const request = findRequest("POST /imports");
    const options = { ...request.body.options, dryRun: false };

    const { json } = await sendWhileRightsChange(
      { ...request, body: { options } },
      deactivateAdmin,
    );

    assert.equal(json.code, "inactive");
  });
});

test("a write is refused when its author is demoted while it waits", async () => {
  const { status, json } = await sendWhileRightsChange(
    findRequest("POST /pairings"),
    () => updateAdmin("role = 'supervisor'"),
  );

  assert.equal(status, 403);
  assert.match(json.message, /Your role changed/);
});

test("a report is refused when its pairing is revoked while it waits", async () => {
  const { status, changedRowCount } = await sendWhileRightsChange(
    findRequest("POST /open311/:parentId/requests.json"),
    () => db.exec("UPDATE pairings SET revoked_at = created_at"),
  );

  assert.deepEqual([status, changedRowCount], [403, 0]);
});

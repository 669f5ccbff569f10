import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, before, describe, test } from "node:test";

import { DAY_MS } from "@townkeep/domain/timeSpans.js";
import { createIssue as storeIssue } from "@townkeep/server/src/operations/issues/issues.js";
import { convert } from "xmlbuilder2";

import {
  createAdmin,
  createIssue,
  TEST_POSITION,
} from "../../support/factories.js";
import { createPairedApp } from "../../support/open311Client.js";
import { signIn } from "../../support/signIn.js";
import { createTestClock } from "../../support/testClock.js";
import { startTestServer } from "../../support/testServer.js";

const clock = createTestClock();
const server = await startTestServer({ clock });
after(server.stop);
const admin = await createAdmin(server);
const app = await createPairedApp(admin);

async function getXml(path) {
  return convert((await app.request(path)).body, { format: "object" });
}

describe("discovery and services", () => {
  test("discovery names the endpoint and its formats", async () => {
    const { body } = await app.request("discovery.json");
    assert.deepEqual(Object.keys(body), [
      "changeset",
      "contact",
      "key_service",
      "endpoints",
    ]);
    assert.deepEqual(body.endpoints, [
      {
        specification: "http://wiki.open311.org/GeoReport_v2",
        url: app.endpoint,
        changeset: body.changeset,
        type: "production",
        formats: ["application/json", "text/xml"],
      },
    ]);
  });

  test("the services are the four categories, realtime and grouped", async () => {
    const { body } = await app.request("services.json");
    assert.deepEqual(
      body.map((service) => service.service_code),
      ["road", "common_space", "lighting", "other"],
    );
    for (const { type, metadata, group } of body) {
      assert.deepEqual([type, metadata], ["realtime", true]);
      assert.match(group, /\w/);
    }
  });

  test("a definition asks FixMyStreet for its report id, and residents for nothing", async () => {
    const { body } = await app.request("services/road.json");
    const [{ code, automated, required, variable }] = body.attributes;
    assert.deepEqual(
      [code, automated, required, variable],
      ["fixmystreet_id", "server_set", false, false],
    );
  });

  test("a read may add a slash and any jurisdiction", async () => {
    const { body } = await app.request(
      "/services.json?jurisdiction_id=elsewhere",
    );
    assert.equal(body.length, 4);
  });

  for (const path of [
    "services/unknown.json",
    `requests/unknown.json`,
    "services.csv",
    "../unknown/services.json",
  ]) {
    test(`${path} is a 404 in Open311's error format`, async () => {
      const { status, body } = await app.request(path);
      assert.deepEqual([status, body[0].code], [404, 404]);
    });
  }
});

describe("XML", () => {
  test("has a UTF-8 declaration and no namespace", async () => {
    const { contentType, body } = await app.request("services.xml");
    assert.equal(contentType, "text/xml; charset=utf-8");
    assert.match(body, /^<\?xml version="1.0" encoding="UTF-8"\?>\n<services>/);
  });

  test("nests discovery's formats", async () => {
    const { discovery } = await getXml("discovery.xml");
    assert.deepEqual(discovery.endpoints.endpoint.formats.format, [
      "application/json",
      "text/xml",
    ]);
  });

  test("nests services", async () => {
    const { services } = await getXml("services.xml");
    assert.deepEqual(
      services.service.map(({ metadata }) => metadata),
      Array(4).fill("true"),
    );
  });

  test("nests a definition's attributes", async () => {
    const document = await getXml("services/road.xml");
    assert.equal(
      document.service_definition.attributes.attribute.code,
      "fixmystreet_id",
    );
  });

  test("nests a request", async () => {
    const id = await app.submitReport();
    const document = await getXml(`requests/${id}.xml`);
    assert.equal(document.service_requests.request.service_request_id, id);
  });

  test("nests updates", async () => {
    const start = clock.now();
    await admin.post(`/issues/${await app.submitReport()}/convert`);
    const document = await getXml(
      `servicerequestupdates.xml?api_key=${app.apiKey}&start_date=${start}`,
    );
    assert.equal(
      document.service_request_updates.request_update.status,
      "ACTION_SCHEDULED",
    );
  });

  test("nests a failure", async () => {
    const { errors } = await getXml("servicerequestupdates.xml");
    assert.equal(errors.error.code, "403");
  });

  test("escapes markup and drops the characters that XML forbids", async () => {
    const id = await app.submitReport({
      address_string: "<b>A&nbsp;B</b> \u0000\u000b\uffffé🚧",
    });
    const { body } = await app.request(`requests/${id}.xml`);
    assert.equal(
      body.match(/<address>(.*)<\/address>/)[1],
      "&lt;b&gt;A&amp;nbsp;B&lt;/b&gt; é🚧",
    );
  });
});

describe("a request", () => {
  test("shows its status, service, times and position, and nothing private", async () => {
    const id = await app.submitReport({
      description: "Private text",
      email: "helen@mail.example",
      media_url: `${server.url}/1.jpg`,
      address_string: "12 Main Street",
    });
    const { submittedAt, updatedAt } = await admin.get(`/issues/${id}`);
    assert.deepEqual(await app.getRequest(id), {
      service_request_id: id,
      status: "open",
      status_notes: "",
      service_name: "Road",
      service_code: "road",
      requested_datetime: submittedAt,
      updated_datetime: updatedAt,
      address: "12 Main Street",
      lat: TEST_POSITION.lat,
      long: TEST_POSITION.lng,
    });
  });

  test("is hidden from every pairing but its own", async () => {
    const ids = [await app.submitReport(), (await createIssue(admin)).id];
    const otherApp = await createPairedApp(admin);
    assert.deepEqual(await otherApp.listRequests(), []);
    assert.deepEqual(
      await otherApp.listRequests({ service_request_id: ids }),
      [],
    );
    assert.equal(
      (await otherApp.request(`requests/${ids[0]}.json`)).status,
      404,
    );
  });
});

describe("the list of requests", () => {
  const getTimeDaysAgo = (dayCount) =>
    new Date(Date.now() - dayCount * DAY_MS).toISOString();
  let listedApp, oldId, rejectedId, lightingId;

  async function submitDaysAgo(dayCount, fields) {
    clock.advance(-dayCount * DAY_MS);
    const id = await listedApp.submitReport(fields);
    clock.advance(dayCount * DAY_MS);
    return id;
  }

  async function listIds(query) {
    const requests = await listedApp.listRequests(query);
    return requests.map((request) => request.service_request_id);
  }

  before(async () => {
    listedApp = await createPairedApp(admin);
    oldId = await submitDaysAgo(91);
    rejectedId = await submitDaysAgo(10);
    lightingId = await submitDaysAgo(2, { service_code: "lighting" });
    // The first request after a jump of the clock can find its session expired.
    const office = await signIn(server, admin);
    await office.post(`/issues/${rejectedId}/reject`, {
      reason: "Private",
      otherIssueIds: [oldId],
    });
  });

  test("defaults to the last 90 days, newest first", async () => {
    assert.deepEqual(await listIds(), [lightingId, rejectedId]);
  });

  test("ignores empty filters", async () => {
    const query = {
      service_request_id: "",
      status: "",
      start_date: "",
      page: "",
    };
    assert.deepEqual(await listIds(query), [lightingId, rejectedId]);
  });

  test("by id overrides every other filter and limit", async () => {
    const query = {
      service_request_id: [oldId, randomUUID(), lightingId],
      status: "closed",
      page_size: 1,
    };
    assert.deepEqual(await listIds(query), [oldId, lightingId]);
  });

  test("filters by service", async () => {
    assert.deepEqual(await listIds({ service_code: "lighting,other" }), [
      lightingId,
    ]);
  });

  test("filters by status", async () => {
    assert.deepEqual(await listIds({ status: "open" }), [lightingId]);
    assert.deepEqual(await listIds({ status: "closed" }), [rejectedId]);
  });

  test("filters by date range", async () => {
    const query = {
      start_date: getTimeDaysAgo(100),
      end_date: getTimeDaysAgo(5),
    };
    assert.deepEqual(await listIds(query), [rejectedId, oldId]);
  });

  test("with updated_after includes an old report that changed", async () => {
    assert.deepEqual(await listIds({ updated_after: getTimeDaysAgo(1) }), [
      rejectedId,
      oldId,
    ]);
  });

  test("counts pages from 1", async () => {
    assert.deepEqual(await listIds({ page: 1, page_size: 1 }), [lightingId]);
    assert.deepEqual(await listIds({ page: 2, page_size: 1 }), [rejectedId]);
  });

  for (const [name, value] of Object.entries({
    status: "fixed",
    start_date: "yesterday",
    page: "0",
  })) {
    test(`refuses ${name}=${value}, naming the parameter`, async () => {
      const [{ code, description }] = await listedApp.listRequests({
        [name]: value,
      });
      assert.deepEqual([code, description.split(":")[0]], [400, name]);
    });
  }

  test("holds at most 1,000 rows", async () => {
    const { context } = server;
    const busyApp = await createPairedApp(admin);
    const resident = { id: null, orgId: admin.organization.id };
    const report = {
      category: "road",
      text: "",
      photoUrls: [],
      photoKeys: [],
      address: "Mill Road",
      pairingId: busyApp.id,
    };
    await context.runTransaction(() => {
      for (let count = 0; count < 1001; count += 1)
        storeIssue(context, resident, report);
    });
    assert.equal(
      (await busyApp.listRequests({ page_size: 5000 })).length,
      1000,
    );
    assert.equal((await busyApp.listRequests({ page: 2 })).length, 1);
  });
});

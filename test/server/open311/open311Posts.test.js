import assert from "node:assert/strict";
import { after, describe, test } from "node:test";

import {
  MAX_ADDRESS_LENGTH,
  MAX_JSON_BYTES,
  MAX_PHOTO_BYTES,
  MAX_UPLOAD_BYTES,
} from "@townkeep/domain/limits.js";
import pick from "lodash/pick.js";
import times from "lodash/times.js";
import sharp from "sharp";

import {
  createAdmin,
  createImage,
  TEST_POSITION,
} from "../../support/factories.js";
import { createPairedApp } from "../../support/open311Client.js";
import { startTestServer } from "../../support/testServer.js";

const server = await startTestServer();
after(server.stop);
const admin = await createAdmin(server);
const app = await createPairedApp(admin);
const jpeg = new File([await createImage().jpeg().toBuffer()], "photo.jpg", {
  type: "image/jpeg",
});

const ENCODINGS = { "form-encoded": URLSearchParams, multipart: FormData };

async function submitAndGetIssue(fields, form) {
  return admin.get(`/issues/${await app.submitReport(fields, form)}`);
}

function assertFailure({ status, body }, expectedStatus, descriptionPattern) {
  assert.deepEqual(
    [status, body.length, body[0].code],
    [expectedStatus, 1, expectedStatus],
  );
  assert.match(body[0].description, descriptionPattern);
}

for (const [encoding, Form] of Object.entries(ENCODINGS)) {
  describe(`a ${encoding} post`, () => {
    test("arrives in the inbox with every field", async () => {
      const fields = {
        service_code: "lighting",
        description: "Lámpara rota 💡",
        address_string: "12 Main Street",
        first_name: "Helen",
        last_name: "Park",
        email: "helen@mail.example",
        phone: "413-555-0188",
      };
      const expected = {
        ...TEST_POSITION,
        state: "new",
        category: "lighting",
        text: "Lámpara rota 💡",
        address: "12 Main Street",
        reporterContact: "Helen Park, helen@mail.example, 413-555-0188",
      };
      const issue = await submitAndGetIssue(fields, new Form());
      assert.deepEqual(pick(issue, Object.keys(expected)), expected);
    });

    test("may split its parameters between query and body", async () => {
      const form = app.buildForm({ api_key: [], service_code: [] }, new Form());
      const { body } = await app.request(
        `requests.json?api_key=${app.apiKey}&service_code=lighting`,
        form,
      );
      const { service_code, lat } = await app.getRequest(
        body[0].service_request_id,
      );
      assert.deepEqual([service_code, lat], ["lighting", TEST_POSITION.lat]);
    });

    test("treats empty values as absent", async () => {
      const fields = {
        lat: "",
        long: "",
        email: "",
        media_url: "",
        address_string: "Mill Road",
      };
      const issue = await submitAndGetIssue(fields, new Form());
      assert.deepEqual(
        [issue.lat, issue.lng, issue.reporterContact, issue.photoUrls],
        [null, null, null, []],
      );
    });

    test("may carry unknown fields, list attributes and any jurisdiction", async () => {
      const fields = {
        description: "Pothole",
        jurisdiction_id: "elsewhere.example",
        device_id: "42",
        state: "rejected",
        "attribute[size][]": ["deep", "wide"],
        "attribute[lane]": ["east", "west"],
      };
      const { text, state } = await submitAndGetIssue(fields, new Form());
      assert.deepEqual([text, state], ["Pothole", "new"]);
    });

    test("may repeat media_url", async () => {
      const urls = [`${server.url}/1.jpg`, `${server.url}/2.jpg`];
      const issue = await submitAndGetIssue({ media_url: urls }, new Form());
      assert.deepEqual(issue.photoUrls, urls);
    });

    test("with a known fixmystreet_id is the same report, with or without []", async () => {
      const firstId = await app.submitReport(
        { "attribute[fixmystreet_id]": encoding },
        new Form(),
      );
      const secondId = await app.submitReport(
        { "attribute[fixmystreet_id][]": encoding },
        new Form(),
      );
      assert.equal(secondId, firstId);
    });
  });
}

describe("a post", () => {
  test("answers 200 with one string id", async () => {
    const { status, body } = await app.post();
    assert.deepEqual(
      [status, body.length, typeof body[0].service_request_id],
      [200, 1, "string"],
    );
  });

  test("is answered in XML when asked", async () => {
    const { body } = await app.request("requests.xml", app.buildForm());
    assert.match(
      body,
      /<service_requests><request><service_request_id>[\w-]{36}</,
    );
  });

  test("may add a slash after the endpoint's", async () => {
    assert.equal(
      (await app.request("/requests.json", app.buildForm())).status,
      200,
    );
  });

  test("keeps a position on the equator or the prime meridian", async () => {
    for (const [lat, long] of [
      [0, 32.5],
      [51.5, 0],
    ]) {
      const issue = await submitAndGetIssue({ lat, long });
      assert.deepEqual([issue.lat, issue.lng], [lat, long]);
    }
  });

  test("without a description can be converted", async () => {
    const workOrder = await admin.post(
      `/issues/${await app.submitReport()}/convert`,
    );
    assert.equal(workOrder.title, "Road report");
  });

  test("with another pairing's fixmystreet_id is another report", async () => {
    const otherApp = await createPairedApp(admin);
    const fields = { "attribute[fixmystreet_id]": "77" };
    assert.notEqual(
      await otherApp.submitReport(fields),
      await app.submitReport(fields),
    );
  });

  test("that is retried while its photo is processed makes one report", async () => {
    const fields = { "attribute[fixmystreet_id]": "78", media: jpeg };
    const [firstId, secondId] = await Promise.all([
      app.submitReport(fields, new FormData()),
      app.submitReport(fields, new FormData()),
    ]);
    assert.equal(secondId, firstId);
  });
});

describe("uploads", () => {
  test("are read from parts named media, photo1 and photo2", async () => {
    const issue = await submitAndGetIssue(
      { media: jpeg, photo1: jpeg, photo2: jpeg },
      new FormData(),
    );
    assert.equal(issue.photoKeys.length, 3);
  });

  test("may be a PNG with no type or extension, stored as a resized JPEG", async () => {
    const png = await createImage({ width: 2000, height: 1000 })
      .png()
      .toBuffer();
    const issue = await submitAndGetIssue(
      { media: new File([png], "upload") },
      new FormData(),
    );
    const stored = await admin.get(`/media/${issue.photoKeys[0]}`);
    const { format, width, height } = await sharp(stored).metadata();
    assert.deepEqual([format, width, height], ["jpeg", 1600, 800]);
  });

  test("that are empty count as absent", async () => {
    const issue = await submitAndGetIssue(
      { media: new File([], "empty") },
      new FormData(),
    );
    assert.deepEqual(issue.photoKeys, []);
  });
});

describe("a report is kept, and names what was left out,", async () => {
  const UNUSABLE_PHOTOS = [
    ["is not a photo", "text", /JPEG or PNG/],
    ["exceeds 10 MB", Buffer.alloc(MAX_PHOTO_BYTES + 1), /10 MB/],
    ["exceeds 25 MB", Buffer.alloc(MAX_UPLOAD_BYTES + 1), /10 MB/],
    [
      "has 50.1 megapixels",
      await createImage({ width: 8160, height: 6144 }).jpeg().toBuffer(),
      /50 megapixels/,
    ],
  ];
  for (const [description, content, reasonPattern] of UNUSABLE_PHOTOS) {
    test(`when an upload ${description}`, async () => {
      const fields = { photo1: jpeg, photo2: new File([content], "photo.jpg") };
      const { body } = await app.post(fields, new FormData());
      const [{ service_request_id: id, service_notice: notice }] = body;
      const { text, photoKeys } = await admin.get(`/issues/${id}`);

      assert.match(notice, /^Photo 2 was left out/);
      assert.match(notice, reasonPattern);
      assert.deepEqual([text, photoKeys.length], [`[${notice}]`, 1]);
    });
  }

  test("when it has more than 10 photos", async () => {
    const { text, photoKeys } = await submitAndGetIssue(
      { media: Array(12).fill(jpeg) },
      new FormData(),
    );

    assert.deepEqual(
      [text, photoKeys.length],
      ["[Of 12 photos, all after the first 10 were left out.]", 10],
    );
  });

  test("when it has more than 10 photo links", async () => {
    const urls = times(11, (index) => `${server.url}/${index}.jpg`);
    const { text, photoUrls } = await submitAndGetIssue({ media_url: urls });

    assert.match(text, /Of 11 photo links/);
    assert.deepEqual(photoUrls, urls.slice(0, 10));
  });

  test("when its description is too long", async () => {
    const { text } = await submitAndGetIssue({
      description: "x".repeat(10_001),
    });

    assert.equal(text.length, 10_000);
    assert.match(
      text,
      /x\n\n\[The end of the description was left out.*10,000/,
    );
  });

  test("when its address is too long", async () => {
    const { address, text } = await submitAndGetIssue({
      address_string: "x".repeat(MAX_ADDRESS_LENGTH + 1),
    });

    assert.equal(address, "x".repeat(MAX_ADDRESS_LENGTH));
    assert.match(text, /\[The end of the address was left out/);
  });

  test("when the resident's name is too long", async () => {
    const { text } = await submitAndGetIssue({ last_name: "x".repeat(201) });

    assert.match(text, /\[The end of the last name was left out.*200/);
  });
});

test("a description of 10,000 characters is stored unchanged", async () => {
  const description = "x".repeat(10_000);
  assert.equal((await submitAndGetIssue({ description })).text, description);
});

describe("a post is refused", () => {
  const REFUSALS = [
    ["with a wrong key", { api_key: "wrong" }, 403, /api_key/],
    ["without a key", { api_key: [] }, 403, /api_key/],
    [
      "with an unknown service",
      { service_code: "constructor" },
      404,
      /service_code/,
    ],
    ["without a service", { service_code: [] }, 400, /service_code/],
    ["without a location", { lat: [], long: [] }, 400, /address_string/],
    ["with lat and no long", { long: [] }, 400, /lat and long/],
    ["with a latitude out of range", { lat: "91" }, 400, /^lat: .*90/],
    ["with a longitude that is no number", { long: "west" }, 400, /^long:/],
    [
      "with a media_url that is not http(s)",
      { media_url: "javascript:void(0)" },
      400,
      /media_url/,
    ],
    [
      "with too large a form",
      { padding: "x".repeat(MAX_JSON_BYTES) },
      413,
      /1 MB/,
    ],
  ];
  for (const [title, fields, status, descriptionPattern] of REFUSALS) {
    test(title, async () => {
      assertFailure(await app.post(fields), status, descriptionPattern);
    });
  }

  test("with a multipart field over 128 KB", async () => {
    const fields = { padding: "x".repeat(128 * 1024 + 1) };
    assertFailure(await app.post(fields, new FormData()), 413, /128 KB/);
  });

  test("with another pairing's key", async () => {
    const { apiKey } = await createPairedApp(admin);
    assertFailure(await app.post({ api_key: apiKey }), 403, /api_key/);
  });

  test("after 3,000 in a minute from that pairing, and only that one", async (context) => {
    const busyApp = await createPairedApp(admin);
    // Date is frozen, so that the window cannot end on a slow machine.
    context.mock.timers.enable({ apis: ["Date"], now: Date.now() });
    // Invalid posts count too, and write nothing to disk.
    for (let count = 0; count < 3000; count += 1)
      assert.equal((await busyApp.post({ service_code: "none" })).status, 404);

    assertFailure(await busyApp.post(), 429, /3,000/);
    assert.equal((await app.post()).status, 200);
  });
});

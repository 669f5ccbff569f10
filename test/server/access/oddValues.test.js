/** ODD_VALUE_SEED chooses other values, and ODD_VALUE_COUNT sends more of them to each input. */
import assert from "node:assert/strict";
import { after, describe, test } from "node:test";
import { inspect } from "node:util";

import { IMPORT_FIELDS } from "@townkeep/domain/importFields.js";
import { array, nat, sample, shuffledSubarray, tuple } from "fast-check";
import cloneDeep from "lodash/cloneDeep.js";
import isObject from "lodash/isObject.js";
import kebabCase from "lodash/kebabCase.js";
import mapValues from "lodash/mapValues.js";
import omit from "lodash/omit.js";
import pick from "lodash/pick.js";
import set from "lodash/set.js";
import Papa from "papaparse";
import writeExcelFile from "write-excel-file/node";

import { createImage, registerAccount } from "../../support/factories.js";
import { ODD_VALUES } from "../../support/routes/oddValues.js";
import {
  buildAdminRequests,
  formatValue,
  sendAndRollBack,
  sendRequest,
} from "../../support/routes/sampleRequests.js";
import { createTownWithRecords } from "../../support/routes/townRecords.js";
import { startTestServer } from "../../support/testServer.js";

const SEED = Number(process.env.ODD_VALUE_SEED ?? 1);
const VALUE_COUNT = Math.min(
  Number(process.env.ODD_VALUE_COUNT ?? 3),
  ODD_VALUES.length,
);

const ASSET_ROWS = [
  ["Name", "Latitude", "Longitude"],
  ["Pole 1", 42.61, -72.93],
];
const GEO_JSON = {
  type: "FeatureCollection",
  crs: { type: "name", properties: { name: "EPSG:4326" } },
  features: [
    {
      type: "Feature",
      id: 1,
      properties: { name: "Pole 1" },
      geometry: {
        type: "LineString",
        coordinates: [
          [-72.93, 42.61],
          [-72.94, 42.62],
        ],
      },
    },
  ],
};
const UNEXPORTED_ROWS = {
  stockItems: { Name: "Sand", Unit: "ton", "Unit cost": "20" },
  districts: { Name: "North", Shape: "POLYGON((-73 42,-72 42,-72 43,-73 42))" },
};

const IMPORT_FILES = {
  CSV: Buffer.from(Papa.unparse(ASSET_ROWS)),
  GeoJSON: Buffer.from(JSON.stringify(GEO_JSON)),
  XLSX: await writeExcelFile(ASSET_ROWS).toBuffer(),
};
const PHOTO_FILES = {
  JPEG: await createImage().jpeg().toBuffer(),
  PNG: await createImage().png().toBuffer(),
};

const server = await startTestServer();
const town = await createTownWithRecords(server);
const nonMember = await registerAccount(server);
after(server.stop);

/** The path of every value nested in `value`, each as an array of keys. */
function listPaths(value) {
  if (!isObject(value)) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    [key],
    ...listPaths(child).map((path) => [key, ...path]),
  ]);
}

/** Copies of `original` with one odd value at one of `paths`, each with a `description`. */
function listVariants(original, paths, seed) {
  const valueSets = sample(
    shuffledSubarray(ODD_VALUES, {
      minLength: VALUE_COUNT,
      maxLength: VALUE_COUNT,
    }),
    { seed, numRuns: paths.length, unbiased: true },
  );
  return paths.flatMap((path, index) =>
    valueSets[index].map((value) => ({
      variant: set(cloneDeep(original), path, value),
      description: `${path.join(".")} = ${inspect(value, { maxStringLength: 40, maxArrayLength: 3 })}`,
    })),
  );
}

/** Copies of `buffer` that are truncated, or have a few bytes overwritten. */
function listCorruptedCopies(buffer) {
  const editSets = sample(
    array(tuple(nat(buffer.length - 1), nat(255)), {
      minLength: 1,
      maxLength: 4,
    }),
    { seed: SEED, numRuns: VALUE_COUNT, unbiased: true },
  );
  return editSets.flatMap((edits) => {
    const copy = Buffer.from(buffer);
    for (const [offset, byte] of edits) copy[offset] = byte;
    return [copy, buffer.subarray(0, edits[0][0])];
  });
}

function assertSuccessOrClearRefusal({ status, text }, description) {
  const message = `${description} returned status ${status}: ${text.slice(0, 200)}`;
  assert.ok(status < 500, message);
  // The API's errors have a message, and Open311's a description.
  if (status >= 400)
    assert.match(
      text,
      /"(message|description)":"[^"]|<description>[^<]/,
      message,
    );
}

async function exportFirstRow(kind) {
  const csv = await town.admin.get(`/export/${kebabCase(kind)}.csv`);
  return Papa.parse(String(csv), { header: true }).data[0];
}

function postImport(kind, file) {
  return sendRequest(server, town.admin, {
    route: "POST /imports",
    body: { options: { kind } },
    file,
  });
}

describe("odd values in each input", () => {
  for (const [index, sampleRequest] of buildAdminRequests(town).entries()) {
    const paths = listPaths(
      pick(sampleRequest, ["params", "query", "body", "form"]),
    ).filter((path) => path.length > 1 || path[0] === "body");
    if (paths.length === 0) continue;
    // That filter makes the route ignore all others.
    const request = omit(sampleRequest, "query.service_request_id");
    const client = request.access === "nonMember" ? nonMember : town.admin;

    test(request.route, async () => {
      for (const { variant, description } of listVariants(
        request,
        paths,
        SEED * 1000 + index,
      ))
        assertSuccessOrClearRefusal(
          await sendAndRollBack(server, client, variant),
          description,
        );
    });
  }
});

describe("malformed requests", () => {
  const open311Path = `/open311/${town.secrets.endpointId}/requests.json`;
  const buildPart = (name) =>
    `--x\r\nContent-Disposition: form-data; name="${name}"\r\n\r\n1\r\n--x--`;

  for (const [description, contentType, body] of [
    ["truncated JSON", "application/json", '{"title":'],
    [
      "deeply nested JSON",
      "application/json",
      `{"title":${"[".repeat(50_000)}${"]".repeat(50_000)}}`,
    ],
    ["an unknown charset", "application/json; charset=unknown", "{}"],
    ["plain text", "text/plain", "title"],
    [
      "a bad percent escape",
      "application/x-www-form-urlencoded",
      "api_key=%E0%A4%A",
    ],
    ["multipart without a boundary", "multipart/form-data", "x"],
    [
      "truncated multipart",
      "multipart/form-data; boundary=x",
      buildPart("id").slice(0, -9),
    ],
    [
      "a huge array index",
      "multipart/form-data; boundary=x",
      buildPart("options[4000000000]"),
    ],
    [
      "a nested field name",
      "multipart/form-data; boundary=x",
      buildPart("options[kind]"),
    ],
  ]) {
    test(`${description} is refused`, async () => {
      const headers = {
        authorization: `Bearer ${town.admin.token}`,
        "content-type": contentType,
      };
      for (const path of ["/work-orders", "/media", "/imports", open311Path]) {
        const response = await fetch(`${server.url}${path}`, {
          method: "POST",
          headers,
          body,
        });
        assert.equal(response.ok, false, path);
        assertSuccessOrClearRefusal(
          { status: response.status, text: await response.text() },
          path,
        );
      }
    });
  }

  test("a path that cannot be percent-decoded is refused", async () => {
    await assert.rejects(town.admin.get("/work-orders/%E0%A4%A"), {
      status: 400,
    });
  });
});

describe("file readers", () => {
  for (const [format, buffer] of Object.entries(PHOTO_FILES)) {
    test(`a corrupted ${format} photo`, async () => {
      for (const file of listCorruptedCopies(buffer)) {
        const response = await sendRequest(server, town.admin, {
          route: "POST /media",
          file,
        });
        assertSuccessOrClearRefusal(response, file.toString("base64"));
      }
    });
  }

  for (const [format, buffer] of Object.entries(IMPORT_FILES)) {
    test(`a corrupted ${format} import`, async () => {
      for (const file of listCorruptedCopies(buffer))
        assertSuccessOrClearRefusal(
          await postImport("assets", file),
          file.toString("base64"),
        );
    });
  }

  test("odd values in each member of a GeoJSON import", async () => {
    for (const { variant, description } of listVariants(
      GEO_JSON,
      listPaths(GEO_JSON),
      SEED,
    ))
      assertSuccessOrClearRefusal(
        await postImport("assets", JSON.stringify(variant)),
        description,
      );
  });

  for (const kind of Object.keys(IMPORT_FIELDS)) {
    test(`odd values in each column of an import of ${kind}`, async () => {
      const row = UNEXPORTED_ROWS[kind] ?? (await exportFirstRow(kind));
      for (const { variant, description } of listVariants(
        row,
        listPaths(row),
        SEED,
      ))
        assertSuccessOrClearRefusal(
          await postImport(
            kind,
            Papa.unparse([mapValues(variant, formatValue)]),
          ),
          description,
        );
    });
  }
});

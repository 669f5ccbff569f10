/** `npm run dev:resident`: stands in for a residents' app, using only the Open311 endpoint. */
import { parseArgs } from "node:util";

import sample from "lodash/sample.js";

import { REPORT_TEXTS } from "./seed/catalog.js";
import { getStreetLocation, STREETS } from "./seed/geography.js";
import { SAMPLE_PAIRING } from "./seed/pairings.js";
import { drawSamplePhoto } from "./seed/photos.js";

const RESIDENTS = [
  { first_name: "Helen", last_name: "Park", email: "helen.park@mail.example" },
  {
    first_name: "Jorge",
    last_name: "Alvarez",
    email: "j.alvarez@mail.example",
  },
  { first_name: "Sam", last_name: "Whitcomb", phone: "413-555-0126" },
];
const LISTED_REPORT_COUNT = 15;

function readOptions() {
  const { values } = parseArgs({
    options: {
      count: { type: "string", default: "3" },
      port: { type: "string", default: "4000" },
      endpoint: { type: "string" },
      key: { type: "string", default: SAMPLE_PAIRING.apiKey },
    },
  });
  if (!/^\d+$/.test(values.count))
    throw new Error(`--count must be a whole number, not "${values.count}".`);
  return {
    reportCount: Number(values.count),
    apiKey: values.key,
    endpoint:
      values.endpoint ??
      `http://localhost:${values.port}/open311/${SAMPLE_PAIRING.endpointId}/`,
  };
}

async function fetchJson(url, requestOptions) {
  const response = await fetch(url, requestOptions).catch((cause) => {
    throw new Error(`No response from ${url}. Is "npm run dev" running?`, {
      cause,
    });
  });
  if (!response.ok)
    throw new Error(
      `${url} returned status ${response.status}: ${await response.text()}`,
    );
  return response.json();
}

async function postSampleReport({ endpoint, apiKey }) {
  const serviceCode = sample(["road", "common_space", "lighting"]);
  const { lat, lng, address } = getStreetLocation(
    sample(STREETS),
    Math.random(),
  );
  const fields = {
    api_key: apiKey,
    service_code: serviceCode,
    description: sample(REPORT_TEXTS[serviceCode]),
    address_string: address,
    lat,
    long: lng,
    ...sample(RESIDENTS),
  };

  const body = new FormData();
  for (const [name, value] of Object.entries(fields)) body.append(name, value);
  const photo = await drawSamplePhoto(serviceCode, Math.random);
  body.append("media", new Blob([photo], { type: "image/jpeg" }), "photo.jpg");
  await fetchJson(`${endpoint}requests.json`, { method: "POST", body });
  console.log(`Sent from ${address}: ${fields.description}`);
}

async function printReportStatuses({ endpoint }) {
  const requests = await fetchJson(
    `${endpoint}requests.json?page_size=${LISTED_REPORT_COUNT}`,
  );
  console.log("\nThe newest reports, as residents see them:");
  console.table(requests, [
    "service_name",
    "address",
    "status",
    "status_notes",
  ]);
}

try {
  const options = readOptions();
  for (let index = 0; index < options.reportCount; index += 1)
    await postSampleReport(options);
  await printReportStatuses(options);
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}

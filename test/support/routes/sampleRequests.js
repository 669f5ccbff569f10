/** One valid request for every route, which the access and odd-value tests vary. */
import { createApiRouters } from "@townkeep/server/src/routes/index.js";
import mapValues from "lodash/mapValues.js";

import { buildUploadForm } from "../factories.js";
import { sendHttpRequest } from "../sendHttpRequest.js";
import { buildAccountRequests } from "./accountRequests.js";
import { buildAssetRegisterRequests } from "./assetRequests.js";
import { buildCommentRequests } from "./commentRequests.js";
import {
  buildCrewRequests,
  buildWorkTypeRequests,
} from "./dispatchRequests.js";
import { buildDistrictRequests } from "./districtRequests.js";
import {
  buildInvoiceRequests,
  buildReportRequests,
} from "./financeRequests.js";
import {
  buildOpen311Requests,
  buildTransferRequests,
} from "./integrationRequests.js";
import {
  buildOutsideCostRequests,
  buildProjectRequests,
} from "./projectRequests.js";
import {
  buildAssetRequests,
  buildEquipmentRequests,
  buildIssueRequests,
} from "./recordRequests.js";
import { buildStockRequests } from "./stockRequests.js";
import { buildTimesheetRequests } from "./timesheetRequests.js";
import {
  buildPlanningRequests,
  buildWorkLogRequests,
  buildWorkOrderRequests,
} from "./workRequests.js";

const REQUEST_BUILDERS = [
  buildAccountRequests,
  buildCommentRequests,
  buildWorkOrderRequests,
  buildWorkLogRequests,
  buildPlanningRequests,
  buildAssetRequests,
  buildAssetRegisterRequests,
  buildWorkTypeRequests,
  buildCrewRequests,
  buildDistrictRequests,
  buildEquipmentRequests,
  buildIssueRequests,
  buildProjectRequests,
  buildOutsideCostRequests,
  buildInvoiceRequests,
  buildReportRequests,
  buildStockRequests,
  buildTimesheetRequests,
  buildTransferRequests,
  buildOpen311Requests,
];

let requestCount = 0;

function listRouterRoutes(prefix, router) {
  return router.stack.flatMap(({ route, handle }) => {
    // Express does not expose the path of a nested router.
    if (!route)
      return handle.stack
        ? listRouterRoutes(`${prefix}/:parentId`, handle)
        : [];
    const paths = [route.path]
      .flat()
      .map((path) => `${prefix}${path}`.replace(/\/$/, ""));
    return Object.keys(route.methods).flatMap((method) =>
      paths.map((path) => `${method.toUpperCase()} ${path}`),
    );
  });
}

/** Every route of the API, such as "GET /work-orders/:id". */
export function listApiRoutes(context) {
  return createApiRouters(context).flatMap(([path, , router]) =>
    listRouterRoutes(path, router),
  );
}

/**
 * Takes the result of createTownWithRecords. Each request has `route` and `access`, and lists
 * every input of its route in `params`, `query`, `body` (JSON, or multipart with `file`) or `form`.
 * `adminFields` are further body fields that are valid only from the town's administrator.
 */
export function buildSampleRequests({ ids, secrets }) {
  return REQUEST_BUILDERS.flatMap((buildRequests) =>
    Object.entries(buildRequests(ids, secrets)),
  ).map(([route, request]) => ({ route, ...request }));
}

/** The sample requests with their `adminFields` in the body. */
export function buildAdminRequests(town) {
  return buildSampleRequests(town).map(({ adminFields, ...request }) =>
    adminFields
      ? { ...request, body: { ...request.body, ...adminFields } }
      : request,
  );
}

/** The text of `value` in a URL, a form or a cell. */
export function formatValue(value) {
  return typeof value === "string" ? value : JSON.stringify(value);
}

/** An array repeats its parameter, and undefined omits it. */
function encodeParameters(parameters) {
  return new URLSearchParams(
    Object.entries(parameters)
      .filter(([, value]) => value !== undefined)
      .flatMap(([name, value]) =>
        [value].flat().map((item) => [name, formatValue(item)]),
      ),
  );
}

function encodeBody({ body, file, form }) {
  if (form) return encodeParameters(form);
  if (file !== undefined)
    return buildUploadForm(file, mapValues(body, formatValue), "upload");
  return JSON.stringify(body);
}

function buildUrl(pathPattern, { params, query = {} }) {
  const path = pathPattern.replace(/:(\w+)/g, (match, name) =>
    encodeURIComponent(String(formatValue(params[name])).toWellFormed()),
  );
  return `${path}?${encodeParameters(query)}`;
}

/** Sends a request in the form of buildSampleRequests, and resolves to `{ status, text, json }`. */
export async function sendRequest(server, { token }, request) {
  const [method, pathPattern] = request.route.split(" ");
  requestCount += 1;
  const body = encodeBody(request);
  const response = await sendHttpRequest(
    `${server.url}${buildUrl(pathPattern, request)}`,
    {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        // A different client address each time, so that no rate limit answers in the route's place.
        "x-forwarded-for": `127.2.0.${requestCount % 256}`,
        ...(typeof body === "string" && { "content-type": "application/json" }),
      },
      body,
    },
  );
  const text = String(response.bytes);
  const isJson = response.headers.get("content-type")?.includes("json");
  return {
    status: response.status,
    text,
    json: isJson ? JSON.parse(text) : undefined,
  };
}

/** Like sendRequest, but undoes the request's writes, whose transactions nest as savepoints. */
export async function sendAndRollBack(server, client, request) {
  const { db } = server.context;
  db.exec("BEGIN IMMEDIATE");
  try {
    return await sendRequest(server, client, request);
  } finally {
    db.exec("ROLLBACK");
  }
}

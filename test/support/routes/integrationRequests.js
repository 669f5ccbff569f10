import { TEST_POSITION } from "../factories.js";
import {
  CONTACT_EMAIL,
  CONTACT_PHONE,
  CREATE_FIELDS,
  PAGE_QUERY,
  TIMESTAMP,
} from "./sampleValues.js";

export function buildTransferRequests(ids) {
  const importRequest = {
    access: "office",
    file: "Name,Latitude,Longitude\nPole 1,42.61,-72.93",
    body: {
      options: {
        kind: "assets",
        // A real import writes through a worker's connection, which the test cannot roll back.
        dryRun: true,
        columns: { name: "Name" },
        defaults: { type: "lighting" },
        values: { type: { Lamp: "lighting" } },
        keepColumns: [],
        fieldKinds: {},
        keyMatches: "ask",
        likelyMatches: "add",
        forgetAnswers: false,
        sheet: null,
        encoding: null,
        epsg: null,
        dateOrder: null,
        swapCoordinates: false,
        includeSkippedRows: false,
      },
    },
  };

  return {
    "POST /imports": importRequest,
    "POST /imports/preview": importRequest,
    "GET /imports/latest": { access: "office" },
    "POST /imports/:id/undo": {
      access: "office",
      params: { id: ids.importId },
    },
    "GET /imports/progress": { access: "office" },
    "GET /imports/templates/:kind.csv": {
      access: "office",
      params: { kind: "assets" },
    },
    "GET /export": { access: "admin" },
  };
}

export function buildOpen311Requests(ids, { endpointId, apiKey }) {
  const rangeQuery = { start_date: "", end_date: "", page: 1, page_size: 10 };
  const postFields = {
    api_key: apiKey,
    description: "Deep pothole",
    first_name: "Helen",
    last_name: "Park",
    email: CONTACT_EMAIL,
    phone: CONTACT_PHONE,
    media_url: "https://photos.example/1.jpg",
  };

  function buildFormatRequests(method, path, { params, ...request } = {}) {
    const sample = {
      access: "public",
      params: { parentId: endpointId, ...params },
      ...request,
    };
    return {
      [`${method} /open311/:parentId/${path}.json`]: sample,
      [`${method} /open311/:parentId/${path}.xml`]: sample,
    };
  }

  return {
    "GET /pairings": { access: "admin", query: PAGE_QUERY },
    "POST /pairings": {
      access: "admin",
      body: { ...CREATE_FIELDS, name: "Fix It" },
    },
    "POST /pairings/:id/key": {
      access: "admin",
      params: { id: ids.pairingId },
    },
    "DELETE /pairings/:id": { access: "admin", params: { id: ids.pairingId } },

    ...buildFormatRequests("GET", "discovery"),
    ...buildFormatRequests("GET", "services"),
    ...buildFormatRequests("GET", "services/:code", {
      params: { code: "road" },
    }),
    ...buildFormatRequests("GET", "requests/:id", {
      params: { id: ids.pairedIssueId },
    }),
    ...buildFormatRequests("GET", "requests", {
      query: {
        ...rangeQuery,
        service_request_id: ids.pairedIssueId,
        service_code: "",
        status: "",
        updated_after: "",
      },
    }),
    ...buildFormatRequests("GET", "servicerequestupdates", {
      query: { ...rangeQuery, api_key: apiKey },
    }),
    ...buildFormatRequests("POST", "servicerequestupdates", {
      form: {
        ...postFields,
        service_request_id: ids.pairedIssueId,
        update_id: "12",
        updated_datetime: TIMESTAMP,
        status: "OPEN",
      },
    }),
    ...buildFormatRequests("POST", "requests", {
      form: {
        ...postFields,
        service_code: "road",
        lat: TEST_POSITION.lat,
        long: TEST_POSITION.lng,
        address_string: "4 Main Street",
        "attribute[fixmystreet_id]": "77",
      },
    }),
  };
}

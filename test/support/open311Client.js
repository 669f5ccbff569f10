import { TEST_POSITION } from "./factories.js";
import { sendHttpRequest } from "./sendHttpRequest.js";

/**
 * Pairs a public app with the organization of `admin`, and returns its Open311 client.
 * `request` resolves to `{ status, contentType, body }`; `body` is text unless it is JSON.
 */
export async function createPairedApp(admin, name = "Fix It") {
  const pairing = await admin.post("/pairings", { name });
  return { ...pairing, ...createOpen311Client(pairing) };
}

export function createOpen311Client({ endpoint, apiKey }) {
  const requiredFields = {
    api_key: apiKey,
    service_code: "road",
    lat: TEST_POSITION.lat,
    long: TEST_POSITION.lng,
  };

  async function request(path, body) {
    const method = body ? "POST" : "GET";
    const response = await sendHttpRequest(`${endpoint}${path}`, {
      method,
      body,
    });
    const contentType = response.headers.get("content-type");
    return {
      status: response.status,
      contentType,
      body: contentType.includes("json")
        ? JSON.parse(response.bytes)
        : String(response.bytes),
    };
  }

  /** Adds the required fields to `fields`. An array repeats its field, and `form` may be a FormData. */
  function buildForm(fields, form = new URLSearchParams()) {
    for (const [name, values] of Object.entries({
      ...requiredFields,
      ...fields,
    }))
      for (const value of [values].flat()) form.append(name, value);
    return form;
  }

  const post = (fields, form) =>
    request("requests.json", buildForm(fields, form));
  const getBody = async (path, query) =>
    (await request(`${path}?${new URLSearchParams(query)}`)).body;

  return {
    request,
    buildForm,
    post,

    /** Posts a report that must be accepted, and returns its id. */
    async submitReport(fields, form) {
      const { status, body } = await post(fields, form);
      if (status !== 200)
        throw new Error(
          `POST requests.json answered ${status}: ${body[0].description}`,
        );
      return body[0].service_request_id;
    },
    getRequest: async (id) => (await getBody(`requests/${id}.json`))[0],
    listRequests: (query) => getBody("requests.json", query),
    listUpdates: (query) =>
      getBody("servicerequestupdates.json", { api_key: apiKey, ...query }),
  };
}

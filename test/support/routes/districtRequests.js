import { SEARCH_QUERY } from "./sampleValues.js";

const access = "office";

export function buildDistrictRequests(ids) {
  return {
    "GET /districts": { access, query: SEARCH_QUERY },
    "GET /districts/summary": { access },
    "GET /districts/:id": { access, params: { id: ids.districtId } },
  };
}

/** Our records in the shapes of GeoReport v2. */
import { CATEGORY_LABELS } from "@townkeep/domain/enums.js";
import { ApiError } from "@townkeep/domain/errors.js";

export const CLIENT_ID_ATTRIBUTE = "fixmystreet_id";

const SERVICE_DETAILS = {
  road: {
    description: "Potholes, sidewalks, drains, signs and road markings.",
    keywords: "pothole,sidewalk,curb,drain,sign",
    group: "Streets",
  },
  common_space: {
    description: "Parks, playgrounds, trees, benches and litter.",
    keywords: "park,playground,tree,bench,litter,graffiti",
    group: "Parks and public spaces",
  },
  lighting: {
    description: "Street and park lights that are out, flickering or damaged.",
    keywords: "streetlight,lamp,light",
    group: "Streets",
  },
  other: {
    description: "Anything else that needs upkeep.",
    keywords: "other",
    group: "General",
  },
};

export function assertServiceExists(serviceCode) {
  if (Object.hasOwn(CATEGORY_LABELS, serviceCode)) return;
  throw new ApiError("not_found", {
    message: `service_code must be one of ${Object.keys(CATEGORY_LABELS).join(", ")}.`,
  });
}

export function buildDiscovery({ organization, pairing, endpointUrl }) {
  const changeset = pairing.createdAt;
  return {
    changeset,
    contact: `Contact ${organization.name}.`,
    key_service: `An administrator of ${organization.name} issues the key.`,
    endpoints: [
      {
        specification: "http://wiki.open311.org/GeoReport_v2",
        url: endpointUrl,
        changeset,
        type: "production",
        formats: ["application/json", "text/xml"],
      },
    ],
  };
}

export function buildServices() {
  return Object.entries(CATEGORY_LABELS).map(([code, label]) => ({
    service_code: code,
    service_name: label,
    // Clients fetch the definition, and so learn of CLIENT_ID_ATTRIBUTE, only when this is true.
    metadata: true,
    type: "realtime",
    ...SERVICE_DETAILS[code],
  }));
}

export function buildServiceDefinition(serviceCode) {
  return {
    service_code: serviceCode,
    attributes: [
      {
        code: CLIENT_ID_ATTRIBUTE,
        automated: "server_set",
        variable: false,
        required: false,
        datatype: "string",
        datatype_description: "The sending app's own id for the report.",
        order: 1,
        // Other clients would show this text to residents.
        description: "",
      },
    ],
  };
}

export function buildServiceRequest(issue) {
  return {
    service_request_id: issue.id,
    status: issue.status,
    status_notes: issue.statusNotes ?? "",
    service_name: CATEGORY_LABELS[issue.category],
    service_code: issue.category,
    requested_datetime: issue.submittedAt,
    updated_datetime: issue.updatedAt,
    address: issue.address,
    lat: issue.lat,
    long: issue.lng,
  };
}

export function buildRequestUpdate(update) {
  return {
    update_id: update.id,
    service_request_id: update.issueId,
    status: update.status,
    updated_datetime: update.createdAt,
    description: update.description,
  };
}

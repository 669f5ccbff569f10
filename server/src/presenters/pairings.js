import { findLastReportTime } from "../queries/issues/pairedIssues.js";

export function getEndpointUrl({ publicUrl }, pairing) {
  return `${publicUrl}/open311/${pairing.endpointId}/`;
}

export function presentPairing({ db, settings }, pairing) {
  const { id, name, apiKey, createdAt } = pairing;
  return {
    id,
    name,
    endpoint: getEndpointUrl(settings, pairing),
    apiKey,
    createdAt,
    lastReportAt: findLastReportTime(db, pairing),
  };
}

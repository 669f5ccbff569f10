import { insertPairing } from "@townkeep/server/src/queries/issues/pairings.js";
import { hashSecret } from "@townkeep/server/src/utils/secrets.js";

/** A test login like the others in this directory, so that residentApp.js needs no arguments. */
export const SAMPLE_PAIRING = {
  id: "5b0f6c1e-8a57-4d0b-9c3e-311311311311",
  endpointId: "7c41e09ab35d48f2a6d1c58e90b7f324",
  apiKey: "alder-falls-sample-key",
};

export function seedPairings({ context, admin }) {
  const { id, endpointId, apiKey } = SAMPLE_PAIRING;
  insertPairing(context.db, admin.orgId, {
    id,
    name: "Alder Falls 311",
    endpointId,
    keyHash: hashSecret(apiKey),
    createdAt: context.clock.now(),
  });
}

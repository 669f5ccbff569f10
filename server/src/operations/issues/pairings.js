import { ApiError, requireRecord } from "@townkeep/domain/errors.js";

import {
  findPairing,
  insertPairing,
  updatePairing,
} from "../../queries/issues/pairings.js";
import { generateSecret, hashSecret } from "../../utils/secrets.js";
import { createOnce } from "../shared/createOnce.js";
import { recordAudit } from "../shared/recordAudit.js";

const ENDPOINT_ID_BYTES = 16;

/** Only the key's hash is stored, so the record has `apiKey` the first time and not on a replay. */
export function createPairing(context, actor, { id, name }) {
  const { db, clock } = context;
  const apiKey = generateSecret();
  const { record, created } = createOnce(context, actor, {
    recordType: "pairing",
    id,
    create: (pairingId) =>
      insertPairing(db, actor.orgId, {
        id: pairingId,
        name,
        endpointId: generateSecret(ENDPOINT_ID_BYTES),
        keyHash: hashSecret(apiKey),
        createdAt: clock.now(),
      }),
    find: (pairingId) => findPairing(db, actor.orgId, pairingId),
  });
  return { record: created ? { ...record, apiKey } : record, created };
}

/** For a key that never reached the administrator. The previous key stops working. */
export function replacePairingKey(context, actor, id) {
  const pairing = requireRecord(findPairing(context.db, actor.orgId, id));
  if (pairing.revokedAt)
    throw new ApiError("read_only", { message: "This pairing was revoked." });

  const apiKey = generateSecret();
  updatePairing(context.db, actor.orgId, id, { keyHash: hashSecret(apiKey) });
  recordAudit(context, actor, {
    recordType: "pairing",
    recordId: id,
    action: "replace_key",
  });
  return { ...pairing, apiKey };
}

/** The row stays, because the pairing's reports still name it. */
export function revokePairing(context, actor, id) {
  const { db, clock } = context;
  const { name, revokedAt } = requireRecord(findPairing(db, actor.orgId, id));
  if (revokedAt) return;

  updatePairing(db, actor.orgId, id, { revokedAt: clock.now() });
  recordAudit(context, actor, {
    recordType: "pairing",
    recordId: id,
    action: "delete",
    before: { name },
  });
}

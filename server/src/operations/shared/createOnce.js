import { randomUUID } from "node:crypto";

import { createFieldError } from "@townkeep/domain/errors.js";

import { findRecordId, insertRecordId } from "../../queries/recordIds.js";

/**
 * Makes a create idempotent by its id. `create(id)` holds every check and write, and runs only
 * the first time; `find(id)` reads the record back. Returns `{ record, created }`.
 */
export function createOnce(
  { db },
  actor,
  { recordType, id = randomUUID(), create, find },
) {
  const existing = findRecordId(db, id);
  if (!existing) {
    create(id);
    insertRecordId(db, actor.orgId, { id, recordType, createdBy: actor.id });
    return { record: find(id), created: true };
  }

  const isReplay =
    existing.orgId === actor.orgId &&
    existing.createdBy === actor.id &&
    existing.recordType === recordType;
  if (!isReplay)
    throw createFieldError("id", "That id is already in use.", "taken");
  return { record: find(id) ?? { id, deleted: true }, created: false };
}

/**
 * createOnce for a record that is `input` with its timestamps. `validate` runs only the first time.
 * `insertRow` and `findRow` are queries that take `db` and `orgId` first.
 */
export function insertOnce(
  context,
  actor,
  { recordType, input, validate, insertRow, findRow },
) {
  const { db, clock } = context;
  const { orgId } = actor;
  return createOnce(context, actor, {
    recordType,
    id: input.id,
    create(id) {
      validate?.();
      const now = clock.now();
      insertRow(db, orgId, { ...input, id, createdAt: now, updatedAt: now });
    },
    find: (id) => findRow(db, orgId, id),
  });
}

import { requireRecord } from "@townkeep/domain/errors.js";

import {
  findProject,
  findProjectName,
  insertProject,
  updateProject,
} from "../../queries/costs/projects.js";
import { reindexReferringOrders } from "../../queries/workOrders/workOrderSearch.js";
import { createOnce } from "../shared/createOnce.js";
import { mergePatch } from "../shared/mergePatch.js";

const recordType = "project";

/** Accepts an absent `projectId`. */
export function assertProjectExists({ db }, orgId, projectId) {
  if (projectId) requireRecord(findProjectName(db, orgId, projectId));
}

export function createProject(context, actor, input) {
  const { db, clock } = context;
  const { orgId } = actor;
  const now = clock.now();
  return createOnce(context, actor, {
    recordType,
    id: input.id,
    create: (id) =>
      insertProject(db, orgId, {
        ...input,
        id,
        createdAt: now,
        updatedAt: now,
      }),
    find: (id) => findProject(db, orgId, id),
  });
}

export function patchProject(context, actor, id, patch) {
  const { db } = context;
  const { orgId } = actor;
  const { changes, superseded } = mergePatch(context, actor, {
    recordType,
    record: requireRecord(findProject(db, orgId, id)),
    patch,
  });
  updateProject(db, orgId, id, changes);
  if (changes.name) reindexReferringOrders(db, orgId, "projectId", id);
  return { ...findProject(db, orgId, id), superseded };
}

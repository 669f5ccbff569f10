import { requireRecord } from "@townkeep/domain/errors.js";

import {
  findProject,
  findProjectName,
  insertProject,
  updateProject,
} from "../../queries/costs/projects.js";
import { listOrderSeqsShowing } from "../../queries/workOrders/orderPages.js";
import { createOnce } from "../shared/createOnce.js";
import { mergePatch } from "../shared/mergePatch.js";
import { refreshOrders } from "../workOrders/orderRefreshes.js";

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
  if (changes.name)
    refreshOrders(
      context,
      "search",
      listOrderSeqsShowing(db, orgId, { recordType, id }),
    );
  return { ...findProject(db, orgId, id), superseded };
}

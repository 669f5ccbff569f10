import { requireRecord } from "@townkeep/domain/errors.js";

import {
  findProject,
  findProjectName,
  insertProject,
  updateProject,
} from "../../queries/costs/projects.js";
import { listOrderSeqsShowing } from "../../queries/workOrders/orderPages.js";
import { insertOnce } from "../shared/createOnce.js";
import { mergePatch } from "../shared/mergePatch.js";
import { refreshOrders } from "../workOrders/orderRefreshes.js";

const recordType = "project";

/** Accepts an absent `projectId`. */
export function assertProjectExists({ db }, orgId, projectId) {
  if (projectId) requireRecord(findProjectName(db, orgId, projectId));
}

export function createProject(context, actor, input) {
  return insertOnce(context, actor, {
    recordType,
    input,
    insertRow: insertProject,
    findRow: findProject,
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

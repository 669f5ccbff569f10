import { requireRecord } from "@townkeep/domain/errors.js";
import { createCrewSchema } from "@townkeep/domain/schemas/crews.js";
import { parseInput } from "@townkeep/domain/schemas/parseInput.js";
import difference from "lodash/difference.js";

import {
  deleteCrewRow,
  findCrew,
  findCrewByName,
  insertCrew,
  updateCrew,
} from "../../queries/planning/crews.js";
import { findEquipment } from "../../queries/equipment.js";
import { assertNameAvailable } from "../shared/assertNameAvailable.js";
import { insertOnce } from "../shared/createOnce.js";
import { deleteOnce } from "../shared/deleteOnce.js";
import { mergePatch } from "../shared/mergePatch.js";
import { assertAssignable } from "../workOrders/workOrders.js";

const recordType = "crew";

/** A deactivated member may stay in a crew, as one of `currentMemberIds`, but cannot join it. */
function assertValidCrew(context, orgId, crew, currentMemberIds = []) {
  const { db } = context;
  assertAssignable(
    context,
    orgId,
    difference(crew.memberIds, currentMemberIds),
    "memberIds",
  );
  for (const equipmentId of crew.equipmentIds)
    requireRecord(findEquipment(db, orgId, equipmentId));
  const namesake = findCrewByName(db, orgId, crew.name);
  assertNameAvailable({ id: crew.id, namesake, noun: "crew" });
}

export function createCrew(context, actor, input) {
  return insertOnce(context, actor, {
    recordType,
    input,
    validate: () => assertValidCrew(context, actor.orgId, input),
    insertRow: insertCrew,
    findRow: findCrew,
  });
}

export function patchCrew(context, actor, id, patch) {
  const { db } = context;
  const { orgId } = actor;
  const record = requireRecord(findCrew(db, orgId, id));
  const { changes, superseded } = mergePatch(context, actor, {
    recordType,
    record,
    patch,
  });

  const crew = parseInput(createCrewSchema, { ...record, ...changes });
  assertValidCrew(context, orgId, crew, record.memberIds);
  updateCrew(db, orgId, id, changes);
  return { ...findCrew(db, orgId, id), superseded };
}

export function deleteCrew(context, actor, id) {
  const { db } = context;
  deleteOnce(context, actor, {
    recordType,
    id,
    find: () => findCrew(db, actor.orgId, id),
    remove: () => deleteCrewRow(db, actor.orgId, id),
  });
}

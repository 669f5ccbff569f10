/**
 * The effects of a new hourly rate. Normally the former rate is kept for work that was saved
 * under it. With `priceEarlierWork`, a first rate instead applies to the unpriced work as well,
 * including work that has yet to arrive from a phone.
 */
import {
  calculateEquipmentCents,
  calculateLaborCents,
} from "@townkeep/domain/costing.js";

import {
  listUnpricedEquipmentUses,
  updateEquipmentUse,
} from "../queries/equipmentUses.js";
import {
  listUnpricedLogEntries,
  updateLogEntry,
} from "../queries/logEntries.js";
import { insertFormerRate } from "../queries/rateHistory.js";
import { mergePatch } from "./shared/mergePatch.js";
import { refreshCostTotal } from "./workRecords.js";

function mergeRate(context, actor, recordType, record, hourlyRate) {
  const { workOrderId } = record;
  return mergePatch(context, actor, {
    recordType,
    record,
    workOrderId,
    patch: { hourlyRate },
  }).changes;
}

export function changeMemberRate(
  context,
  actor,
  member,
  { hourlyRate, priceEarlierWork },
) {
  const { db, clock } = context;
  if (!priceEarlierWork || member.hourlyRate !== 0) {
    insertFormerRate(db, actor.orgId, member, clock.now());
    return;
  }
  for (const entry of listUnpricedLogEntries(db, actor.orgId, member.id)) {
    const changes = mergeRate(context, actor, "logEntry", entry, hourlyRate);
    updateLogEntry(db, actor.orgId, entry.id, {
      ...changes,
      laborCents: calculateLaborCents({ ...entry, hourlyRate }),
    });
    refreshCostTotal(context, actor.orgId, entry.workOrderId);
  }
}

export function changeEquipmentRate(
  context,
  actor,
  equipment,
  { hourlyRate, priceEarlierWork },
) {
  const { db, clock } = context;
  if (!priceEarlierWork || equipment.hourlyRate !== 0) {
    insertFormerRate(db, actor.orgId, equipment, clock.now());
    return;
  }
  for (const use of listUnpricedEquipmentUses(db, actor.orgId, equipment.id)) {
    const changes = mergeRate(context, actor, "equipmentUse", use, hourlyRate);
    updateEquipmentUse(db, actor.orgId, use.id, {
      ...changes,
      costCents: calculateEquipmentCents({ ...use, hourlyRate }),
    });
    refreshCostTotal(context, actor.orgId, use.workOrderId);
  }
}

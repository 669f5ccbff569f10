/**
 * The effects of a patch on rates. A former rate is kept for work that was saved under it. With
 * `priceEarlierWork`, the rate also applies to work that has none, including work that has yet to
 * arrive from a phone.
 */
import {
  calculateEquipmentCents,
  calculateLaborCents,
} from "@townkeep/domain/costing.js";
import { assertPermission } from "@townkeep/domain/permissions.js";

import {
  listUnpricedEquipmentUses,
  updateEquipmentUse,
} from "../queries/equipmentUses.js";
import {
  listUnpricedLogEntries,
  updateLogEntry,
} from "../queries/logEntries.js";
import {
  deleteZeroFormerRates,
  insertFormerRate,
} from "../queries/rateHistory.js";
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

/** Updates the rate history, and returns whether the record's unpriced work must be priced. */
function updateRateHistory(
  { db, clock },
  record,
  { hourlyRate, priceEarlierWork },
) {
  if (hourlyRate !== record.hourlyRate)
    insertFormerRate(db, record.orgId, record, clock.now());
  if (!priceEarlierWork || hourlyRate === 0) return false;
  deleteZeroFormerRates(db, record.orgId, record.id);
  return true;
}

export function applyMemberRate(context, actor, member, rateChange) {
  if (!updateRateHistory(context, member, rateChange)) return;
  assertPermission(actor, "administerStaff");
  const { db } = context;
  const { hourlyRate } = rateChange;
  for (const entry of listUnpricedLogEntries(db, actor.orgId, member.id)) {
    const changes = mergeRate(context, actor, "logEntry", entry, hourlyRate);
    updateLogEntry(db, actor.orgId, entry.id, {
      ...changes,
      laborCents: calculateLaborCents({ ...entry, hourlyRate }),
    });
    refreshCostTotal(context, actor.orgId, entry.workOrderId);
  }
}

export function applyEquipmentRate(context, actor, equipment, rateChange) {
  if (!updateRateHistory(context, equipment, rateChange)) return;
  const { db } = context;
  const { hourlyRate } = rateChange;
  for (const use of listUnpricedEquipmentUses(db, actor.orgId, equipment.id)) {
    const changes = mergeRate(context, actor, "equipmentUse", use, hourlyRate);
    updateEquipmentUse(db, actor.orgId, use.id, {
      ...changes,
      costCents: calculateEquipmentCents({ ...use, hourlyRate }),
    });
    refreshCostTotal(context, actor.orgId, use.workOrderId);
  }
}

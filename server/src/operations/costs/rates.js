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

import { insertAuditEntry } from "../../queries/auditLog.js";
import {
  listUnpricedEquipmentUses,
  updateEquipmentUse,
} from "../../queries/workLog/equipmentUses.js";
import {
  listUnpricedLogEntries,
  updateLogEntry,
} from "../../queries/workLog/logEntries.js";
import {
  deleteZeroFormerRates,
  insertFormerRate,
} from "../../queries/costs/rateHistory.js";
import { repriceDrafts } from "../invoices/invoiceOrders.js";
import { filterRepriceable } from "../workLog/workGuard.js";
import { refreshCostTotal } from "../workLog/workRecords.js";

const LABOR = {
  recordType: "logEntry",
  costKind: "laborCost",
  listUnpriced: listUnpricedLogEntries,
  updateRecord: updateLogEntry,
  calculateCost: (entry) => ({ laborCents: calculateLaborCents(entry) }),
};

const EQUIPMENT = {
  recordType: "equipmentUse",
  costKind: "equipmentCost",
  listUnpriced: listUnpricedEquipmentUses,
  updateRecord: updateEquipmentUse,
  calculateCost: (use) => ({ costCents: calculateEquipmentCents(use) }),
};

/** `ownerId` is the id of the member or equipment item that the rate belongs to. */
function listRepriceable(context, actor, kind, ownerId) {
  const records = kind.listUnpriced(context.db, actor.orgId, ownerId);
  return filterRepriceable(context, actor, records);
}

function repriceWork(context, actor, kind, ownerId, hourlyRate) {
  const records = listRepriceable(context, actor, kind, ownerId);
  const updatedAt = context.clock.now();
  for (const record of records) {
    // Not recordAudit, which would touch the order for every record. refreshCostTotal does that once.
    insertAuditEntry(context.db, actor.orgId, {
      actorId: actor.id,
      at: updatedAt,
      recordType: kind.recordType,
      recordId: record.id,
      workOrderId: record.workOrderId,
      action: "update",
      before: { hourlyRate: record.hourlyRate },
      after: { hourlyRate },
    });
    kind.updateRecord(context.db, actor.orgId, record.id, {
      hourlyRate,
      updatedAt,
      ...kind.calculateCost({ ...record, hourlyRate }),
    });
  }
  const workOrderIds = new Set(records.map((record) => record.workOrderId));
  for (const workOrderId of workOrderIds)
    refreshCostTotal(context, actor, workOrderId);
  repriceDrafts(context, actor, kind.costKind, records);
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
  repriceWork(context, actor, LABOR, member.id, rateChange.hourlyRate);
}

export function applyEquipmentRate(context, actor, equipment, rateChange) {
  if (!updateRateHistory(context, equipment, rateChange)) return;
  repriceWork(context, actor, EQUIPMENT, equipment.id, rateChange.hourlyRate);
}

export function countRepriceableEntries(context, actor, memberId) {
  return listRepriceable(context, actor, LABOR, memberId).length;
}

export function countRepriceableUses(context, actor, equipmentId) {
  return listRepriceable(context, actor, EQUIPMENT, equipmentId).length;
}

import { listAllEquipmentUses } from "../workLog/equipmentUses.js";
import { listAllLogEntries } from "../workLog/logEntries.js";
import { listAllOutsideCosts } from "./outsideCosts.js";

/** The order's records that have a cost, under each `listName` of COST_KINDS. */
export function listCostRecords(db, orgId, workOrderId) {
  return {
    logEntries: listAllLogEntries(db, orgId, workOrderId),
    equipmentUses: listAllEquipmentUses(db, orgId, workOrderId),
    outsideCosts: listAllOutsideCosts(db, orgId, workOrderId),
  };
}

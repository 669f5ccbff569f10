import { formatAssetName } from "@townkeep/domain/format.js";

import { findAsset } from "../queries/assets/assets.js";
import { listWorkOrderAuditEntries } from "../queries/auditLog.js";
import { findProjectName } from "../queries/costs/projects.js";
import { findWorkOrder } from "../queries/workOrders/workOrders.js";
import { findWorkType } from "../queries/planning/workTypes.js";

/** By id field: the name of a record that the app has no stored list of. */
const NAME_LOOKUPS = {
  assetId: (db, orgId, id) => formatAssetName(findAsset(db, orgId, id) ?? {}),
  projectId: findProjectName,
  workTypeId: (db, orgId, id) => findWorkType(db, orgId, id)?.name,
  workOrderId: (db, orgId, id) => `#${findWorkOrder(db, orgId, id).number}`,
};

function getReferencedNames(db, orgId, { before, after }) {
  const names = {};
  for (const [fieldName, findName] of Object.entries(NAME_LOOKUPS)) {
    for (const id of [before?.[fieldName], after?.[fieldName]].filter(Boolean))
      names[id] = findName(db, orgId, id);
  }
  return names;
}

/** An order's audit entries, oldest first, each with the `names` of the records it refers to. */
export function presentWorkOrderAudit(db, orgId, workOrderId) {
  return listWorkOrderAuditEntries(db, orgId, workOrderId).map((entry) => ({
    ...entry,
    names: getReferencedNames(db, orgId, entry),
  }));
}

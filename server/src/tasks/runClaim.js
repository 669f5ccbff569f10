import { buildClaim } from "@townkeep/domain/claims/buildClaim.js";

import { createClaimWorkbook } from "../exports/claimWorkbook.js";
import { listClaimRecords } from "../queries/costs/claimRecords.js";
import { findOrganization } from "../queries/accounts/organizations.js";
import {
  findProject,
  sumProjectImportedCost,
} from "../queries/costs/projects.js";

const SERIALIZERS = { json: JSON.stringify, xlsx: createClaimWorkbook };

function loadClaim(db, { orgId, projectId, claimWindow }) {
  const organization = findOrganization(db, orgId);
  const records = listClaimRecords(db, orgId, projectId);
  return {
    applicant: organization.name,
    currency: organization.currency,
    timeZone: organization.timeZone,
    project: findProject(db, orgId, projectId),
    from: claimWindow.from ?? null,
    to: claimWindow.to ?? null,
    importedCost: sumProjectImportedCost(db, orgId, projectId),
    ...buildClaim(records, organization, claimWindow),
  };
}

export const RUN_CLAIM_TASK = import.meta.url;

/** One read transaction gives every statement the same snapshot. `output` is "json" or "xlsx". */
export default function runClaim(db, { output, ...input }) {
  return SERIALIZERS[output](db.transaction(() => loadClaim(db, input))());
}

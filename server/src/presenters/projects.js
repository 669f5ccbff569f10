import { toAmount } from "@townkeep/domain/money.js";
import { COST_KINDS } from "@townkeep/domain/orderCost.js";

import { getCentsColumn } from "../queries/costs/costLineSql.js";
import { sumProjectLedger } from "../queries/costs/projects.js";

/** Adds the sum of each of COST_KINDS under its `field`. */
export function presentProjectDetail(db, project) {
  const sums = sumProjectLedger(db, project.orgId, project.id);
  const costs = COST_KINDS.map((kind) => [
    kind.field,
    toAmount(sums[getCentsColumn(kind)]),
  ]);
  return { ...project, ...Object.fromEntries(costs) };
}

import { findBudgetYear } from "@townkeep/domain/fiscalYears.js";
import { sumAmounts } from "@townkeep/domain/money.js";

import { selectRows } from "../../db/statements.js";
import { listFilteredFields } from "../workOrders/orderFieldSql.js";

// Under any other filter, a report has only part of a work type's cost.
const WHOLE_TYPE_FILTER_NAMES = ["workTypeId", "category"];

function listBudgets(db, organization, query) {
  const { groupBy, workTypeId = null, category = null } = query;
  const hasWholeTypes =
    (groupBy === "workType" || workTypeId) &&
    listFilteredFields(query).every(({ name }) =>
      WHOLE_TYPE_FILTER_NAMES.includes(name),
    );
  if (!hasWholeTypes) return [];
  return selectRows(
    db,
    `SELECT t.id, budget.value ->> 'amount' AS budget FROM work_types t, json_each(t.budgets_json) budget
     WHERE t.org_id = @orgId AND budget.value ->> 'fiscalYear' = @fiscalYear
       AND t.id = coalesce(@workTypeId, t.id) AND t.category = coalesce(@category, t.category)`,
    {
      orgId: organization.id,
      fiscalYear: findBudgetYear(query, organization.fiscalYearStartMonth),
      workTypeId,
      category,
    },
  );
}

/** `{ total, byKey }`, with an amount wherever the report has a work type's cost so far in a fiscal year. */
export function getReportBudgets(db, organization, query) {
  const budgets = listBudgets(db, organization, query);
  if (budgets.length === 0) return { total: null, byKey: new Map() };
  const rowBudgets = query.groupBy === "workType" ? budgets : [];
  return {
    total: sumAmounts(budgets.map(({ budget }) => budget)),
    byKey: new Map(rowBudgets.map(({ id, budget }) => [id, budget])),
  };
}

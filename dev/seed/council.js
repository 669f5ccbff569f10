import { addDays } from "@townkeep/domain/calendar.js";
import { getFiscalYear } from "@townkeep/domain/fiscalYears.js";
import { resolveDateRange } from "@townkeep/domain/reporting.js";
import { replaceDistricts } from "@townkeep/server/src/operations/reports/districts.js";
import { patchOrganization } from "@townkeep/server/src/operations/accounts/organizations.js";
import { createSavedReport } from "@townkeep/server/src/operations/reports/savedReports.js";
import { patchWorkType } from "@townkeep/server/src/operations/planning/workTypes.js";
import runReport from "@townkeep/server/src/tasks/runReport.js";
import ceil from "lodash/ceil.js";

import { toPosition } from "./geography.js";

// Main Street and Mill Road divide the town. Each ward lies between the town hall and its corner.
const WARD_CORNERS = [
  [-1800, 1400],
  [1800, 1400],
  [1800, -1400],
  [-1800, -1400],
];
// On any day, the town's year of history then reaches well into the last fiscal year.
const MIN_DAYS_INTO_FISCAL_YEAR = 90;
const BUDGET_FACTORS = [1.1, 0.9, 1.25];

function buildWard([east, north], index) {
  const ring = [
    [0, 0],
    [east, 0],
    [east, north],
    [0, north],
    [0, 0],
  ]
    .map(toPosition)
    .map(({ lat, lng }) => [lng, lat]);
  return {
    name: `Ward ${index + 1}`,
    geometry: { type: "Polygon", coordinates: [ring] },
  };
}

/** Budgets near each type's cost over the last twelve months. */
function seedBudgets({ context, supervisor, today }, organization) {
  const fiscalYear = getFiscalYear(today, organization.fiscalYearStartMonth);
  const query = {
    groupBy: "workType",
    measures: ["cost"],
    today,
    ...resolveDateRange({ rollingRange: "last_12_months" }, today),
  };
  const { rows } = JSON.parse(
    runReport(context.db, { output: "json", orgId: organization.id, query }),
  );
  const typeRows = rows.filter(({ key }) => key !== "none");
  for (const [index, { key, cost }] of typeRows.entries()) {
    const amount = ceil(
      cost * BUDGET_FACTORS[index % BUDGET_FACTORS.length],
      -3,
    );
    patchWorkType(context, supervisor, key, {
      budgets: [
        { fiscalYear: fiscalYear - 1, amount },
        { fiscalYear, amount },
      ],
    });
  }
}

/** Wards, a fiscal year, budgets, and the report that the select board asks for. */
export function seedCouncilReports(town) {
  const { context, admin, supervisor, today, workTypesByName } = town;
  town.setTime(town.now);
  replaceDistricts(context, admin, WARD_CORNERS.map(buildWard));
  const firstMonthDate = new Date(addDays(today, -MIN_DAYS_INTO_FISCAL_YEAR));
  const organization = patchOrganization(context, admin, {
    fiscalYearStartMonth: firstMonthDate.getUTCMonth() + 1,
  });
  seedBudgets(town, organization);
  createSavedReport(context, supervisor, {
    name: "Potholes by ward",
    measures: ["cost", "quantity", "response"],
    groupBy: "district",
    rollingRange: "last_fiscal_year",
    workTypeId: workTypesByName["Pothole patching"].id,
  });
}

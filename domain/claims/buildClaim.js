/** Sums claim lines into the rows, days and totals of a claim. */
import groupBy from "lodash/groupBy.js";
import mapValues from "lodash/mapValues.js";
import pick from "lodash/pick.js";
import round from "lodash/round.js";
import sortBy from "lodash/sortBy.js";
import sum from "lodash/sum.js";
import sumBy from "lodash/sumBy.js";

import { MAX_DECIMAL_PLACES } from "../limits.js";
import { toAmount } from "../money.js";
import { HOUR_MS } from "../timeSpans.js";
import { buildClaimLines } from "./claimLines.js";
import { listMissingDetails } from "./missingDetails.js";

/** The parts of a claim's total. */
export const CLAIM_PART_LABELS = {
  regularLabor: "Regular pay",
  overtimeLabor: "Overtime pay",
  fringe: "Benefits",
  equipment: "Equipment",
  materials: "Materials",
  outside: "Outside costs",
};

function sumPart(lines, partName) {
  return toAmount(sumBy(lines, ({ cents }) => cents[partName] ?? 0));
}

function sumCost(lines) {
  return toAmount(sumBy(lines, ({ cents }) => sum(Object.values(cents))));
}

function sumHours(lines) {
  return round(sumBy(lines, "durationMs") / HOUR_MS, MAX_DECIMAL_PLACES);
}

function buildTotals(lines) {
  return {
    ...mapValues(CLAIM_PART_LABELS, (label, name) => sumPart(lines, name)),
    total: sumCost(lines),
  };
}

function buildTimeFigures(lines) {
  return {
    hoursByDate: mapValues(groupBy(lines, "date"), sumHours),
    hours: sumHours(lines),
    hourlyRate: lines[0].hourlyRate,
    cost: sumCost(lines),
  };
}

function buildLaborRow(lines) {
  const { record, fringePct, fringeRate } = lines[0];
  const { member, overtime } = record;
  return {
    memberId: member.id,
    ...pick(member, ["name", "employeeId", "jobTitle"]),
    overtime,
    fringePct,
    fringeRate,
    pay: sumPart(lines, overtime ? "overtimeLabor" : "regularLabor"),
    fringe: sumPart(lines, "fringe"),
    ...buildTimeFigures(lines),
  };
}

function buildEquipmentRow(lines) {
  const { equipment, operator } = lines[0].record;
  return {
    equipmentId: equipment.id,
    ...pick(equipment, ["name", "identifier", "costCode"]),
    operatorId: operator?.id ?? null,
    operatorName: operator?.name ?? null,
    usesClaimRate: equipment.claimRate !== null,
    ...buildTimeFigures(lines),
  };
}

/** The groups of `lines` that share both a rate and their record's key. */
function groupByRate(lines, getRecordKey) {
  return Object.values(
    groupBy(lines, (line) => `${getRecordKey(line.record)} ${line.hourlyRate}`),
  );
}

function buildDatedRows(lines, fieldNames) {
  return sortBy(lines, "date").map((line) => ({
    date: line.date,
    ...pick(line.record, ["workOrderNumber", ...fieldNames]),
    cost: sumCost([line]),
  }));
}

/**
 * `records` has the project's `logEntries`, each with its `member`; its `equipmentUses`, each with
 * its `equipment` and any `operator`; and its `outsideCosts`.
 */
export function buildClaim(records, organization, claimWindow) {
  const lines = buildClaimLines(records, organization, claimWindow);
  const allLines = Object.values(lines).flat();
  const days = Object.entries(groupBy(allLines, "date")).map(
    ([date, dayLines]) => ({ date, ...buildTotals(dayLines) }),
  );
  const laborRows = groupByRate(
    lines.labor,
    (entry) => `${entry.member.id} ${entry.overtime}`,
  ).map(buildLaborRow);
  const equipmentRows = groupByRate(
    lines.equipment,
    (use) => `${use.equipment.id} ${use.operator?.id}`,
  ).map(buildEquipmentRow);

  return {
    totals: buildTotals(allLines),
    days: sortBy(days, "date"),
    labor: sortBy(laborRows, ["name", "memberId", "overtime"]),
    equipment: sortBy(equipmentRows, ["name", "equipmentId", "operatorName"]),
    materials: buildDatedRows(lines.materials, [
      "desc",
      "qty",
      "unit",
      "unitCost",
    ]),
    outsideCosts: buildDatedRows(lines.outside, [
      "kind",
      "vendor",
      "reference",
      "description",
      "workOrderTitle",
    ]),
    missing: listMissingDetails(lines),
  };
}

/** A claim line is what one record contributes on one `date`, with `cents` by the name of a total. */
import { getLocalDate } from "../calendar.js";
import { getPayRate } from "../costing.js";
import { calculateLineCents, toCents } from "../money.js";
import { getDurationMs } from "../timeSpans.js";
import {
  createDateFilter,
  createSpanSplitter,
  priceParts,
} from "./claimWindow.js";

function getFringePct({ overtime, member }, organization) {
  const fieldName = overtime ? "overtimeFringePct" : "fringePct";
  return member[fieldName] ?? organization[fieldName] ?? 0;
}

function buildLaborLines(entry, parts, organization) {
  const payRate = getPayRate(entry);
  const fringePct = getFringePct(entry, organization);
  const fringeRate = payRate.times(fringePct).div(100);
  const payCents = priceParts(parts, payRate);
  const fringeCents = priceParts(parts, fringeRate);
  return parts.map((part, index) => ({
    record: entry,
    date: part.date,
    durationMs: getDurationMs(part),
    hourlyRate: payRate.toNumber(),
    fringePct,
    fringeRate: fringeRate.toNumber(),
    cents: {
      [entry.overtime ? "overtimeLabor" : "regularLabor"]: payCents[index],
      fringe: fringeCents[index],
    },
  }));
}

function buildEquipmentLines(use, parts) {
  const hourlyRate = use.equipment.claimRate ?? use.hourlyRate;
  const partCents = priceParts(parts, hourlyRate);
  return parts.map((part, index) => ({
    record: use,
    date: part.date,
    durationMs: getDurationMs(part),
    hourlyRate,
    cents: { equipment: partCents[index] },
  }));
}

function buildMaterialLines({ materials, start, workOrderNumber }, timeZone) {
  return materials.map((material) => ({
    record: { ...material, workOrderNumber },
    date: getLocalDate(start, timeZone),
    cents: { materials: calculateLineCents(material.qty, material.unitCost) },
  }));
}

function buildOutsideLine(cost) {
  return {
    record: cost,
    date: cost.date,
    cents: { outside: toCents(cost.amount) },
  };
}

/** The lines within `claimWindow`, as `{ labor, equipment, materials, outside }`. */
export function buildClaimLines(records, organization, claimWindow) {
  const { timeZone } = organization;
  const splitSpan = createSpanSplitter(claimWindow, timeZone);
  const isClaimedDate = createDateFilter(claimWindow, timeZone);
  return {
    labor: records.logEntries.flatMap((entry) =>
      buildLaborLines(entry, splitSpan(entry), organization),
    ),
    equipment: records.equipmentUses.flatMap((use) =>
      buildEquipmentLines(use, splitSpan(use)),
    ),
    materials: records.logEntries
      .flatMap((entry) => buildMaterialLines(entry, timeZone))
      .filter(({ date }) => isClaimedDate(date)),
    outside: records.outsideCosts
      .map(buildOutsideLine)
      .filter(({ date }) => isClaimedDate(date)),
  };
}

/** The cells of the work log export: a row per labor entry, equipment use, material and outside cost. */
import { DATE_FORMAT } from "@townkeep/domain/calendar.js";
import { CATEGORY_LABELS } from "@townkeep/domain/enums.js";
import { MAX_DECIMAL_PLACES } from "@townkeep/domain/limits.js";
import { calculateLineCents, toAmount } from "@townkeep/domain/money.js";
import { formatBillName } from "@townkeep/domain/outsideCosts.js";
import pick from "lodash/pick.js";
import round from "lodash/round.js";
import moment from "moment-timezone";

// Spreadsheets read this as a date and time in every locale.
const DATE_TIME_FORMAT = `${DATE_FORMAT} HH:mm`;

export function getWorkLogHeadings(currency) {
  return {
    date: "Date",
    type: "Type",
    number: "Work order",
    title: "Title",
    category: "Category",
    memberName: "Staff member",
    item: "Equipment or material",
    equipmentIdentifier: "Equipment ID",
    start: "Start",
    end: "End",
    regularHours: "Regular hours",
    overtimeHours: "Overtime hours",
    equipmentHours: "Equipment hours",
    quantity: "Quantity",
    rate: `Rate (${currency})`,
    overtimeMultiplier: "Overtime multiplier",
    cost: `Cost (${currency})`,
    assetName: "Asset",
    address: "Address",
    lat: "Latitude",
    lng: "Longitude",
    notes: "Notes",
    workTypeName: "Work type",
    accountCode: "Account code",
    workQuantity: "Work done",
    workUnit: "Work unit",
  };
}

function buildLaborCells(entry, hours) {
  const { overtime, overtimeMultiplier, notes } = entry;
  return overtime
    ? { type: "Labor", notes, overtimeHours: hours, overtimeMultiplier }
    : { type: "Labor", notes, regularHours: hours };
}

function buildEquipmentCells({ equipmentName, equipmentIdentifier }, hours) {
  return {
    type: "Equipment",
    item: equipmentName,
    equipmentIdentifier,
    equipmentHours: hours,
  };
}

function buildMaterialCells({ desc, qty, unitCost }) {
  return {
    type: "Material",
    item: desc,
    quantity: qty,
    rate: unitCost,
    cost: toAmount(calculateLineCents(qty, unitCost)),
  };
}

function buildOutsideCells({ vendor, reference, description, cost }) {
  return {
    type: "Outside cost",
    item: formatBillName({ vendor, reference, amount: cost }),
    notes: description,
    cost,
  };
}

/** The rows of one record from iterateWorkRecords, keyed like getWorkLogHeadings. */
export function presentWorkLogRows(record, timeZone) {
  const { number, title, memberName, assetName, address, lat, lng } = record;
  const sharedCells = {
    date: record.date,
    category: CATEGORY_LABELS[record.category],
    workTypeName: record.workTypeName,
    accountCode: record.accountCode,
    number,
    title,
    memberName,
    assetName,
    address,
    lat,
    lng,
  };
  if (record.recordType === "outside")
    return [{ ...sharedCells, ...buildOutsideCells(record) }];

  const start = moment.tz(Date.parse(record.start), timeZone);
  const end = moment.tz(Date.parse(record.end), timeZone);
  const hours = round(end.diff(start, "hours", true), MAX_DECIMAL_PLACES);
  const timeCells = {
    ...sharedCells,
    start: start.format(DATE_TIME_FORMAT),
    end: end.format(DATE_TIME_FORMAT),
    rate: record.hourlyRate,
    cost: record.cost,
    ...(record.workQuantity !== null &&
      pick(record, ["workQuantity", "workUnit"])),
  };

  if (record.recordType === "use")
    return [{ ...timeCells, ...buildEquipmentCells(record, hours) }];
  return [
    { ...timeCells, ...buildLaborCells(record, hours) },
    ...JSON.parse(record.materialsJson).map((material) => ({
      ...sharedCells,
      ...buildMaterialCells(material),
    })),
  ];
}

import { createLogEntrySchema } from "@townkeep/domain/schemas/logEntries.js";
import { createOutsideCostSchema } from "@townkeep/domain/schemas/outsideCosts.js";
import { createWorkOrderSchema } from "@townkeep/domain/schemas/workOrders.js";
import { addMilliseconds, HOUR_MS } from "@townkeep/domain/timeSpans.js";
import { createEquipmentUse } from "@townkeep/server/src/operations/workLog/equipmentUses.js";
import { createInvoiceLine } from "@townkeep/server/src/operations/invoices/invoiceLines.js";
import {
  applyInvoiceAction,
  createInvoice,
  patchInvoice,
} from "@townkeep/server/src/operations/invoices/invoices.js";
import { createLogEntry } from "@townkeep/server/src/operations/workLog/logEntries.js";
import { uploadPhoto } from "@townkeep/server/src/operations/media.js";
import { createOutsideCost } from "@townkeep/server/src/operations/costs/outsideCosts.js";
import { createPayment } from "@townkeep/server/src/operations/invoices/payments.js";
import { changeStatus } from "@townkeep/server/src/operations/workOrders/statusChanges.js";
import { createWorkOrder } from "@townkeep/server/src/operations/workOrders/workOrders.js";
import { findStockItemByName } from "@townkeep/server/src/queries/stock/stockItems.js";

import { drawSamplePhoto } from "./photos.js";

// prettier-ignore
const SHIFTS = [
  { daysAgo: 17, hours: 1.5, overtime: true, identifier: "T-12", itemNames: [], notes: "Cut the power, capped the cable and cleared the sidewalk." },
  { daysAgo: 14, hours: 4.5, overtime: false, identifier: "T-09", itemNames: ["Lamp post, 25 ft aluminum", "LED head, 60 W"], notes: "New post set on the new base, wired and tested." },
];

const PERCENTAGE_LINES = [
  { desc: "Employee benefits", percent: 32.5, percentOf: "labor" },
  { desc: "Overhead", percent: 10, percentOf: "subtotal" },
];

const PAYMENTS = [
  { daysAgo: 8, amount: 500, reference: "Driver's deductible" },
  { daysAgo: 3, amount: 2400, reference: "Check 204417" },
];

/** Resolves to the key of the shift's photo. */
async function logShift(town, workOrderId, [leader, helper], shift) {
  const { context, equipment, random } = town;
  const { hours, overtime, notes } = shift;
  town.setDaysAgo(shift.daysAgo);
  const start = context.clock.now();
  const span = {
    workOrderId,
    start,
    end: addMilliseconds(start, hours * HOUR_MS),
  };
  town.setTime(span.end);

  const source = await drawSamplePhoto("lighting", random);
  const { key } = (await uploadPhoto(context, leader, { source })).record;
  const materials = shift.itemNames.map((name) => ({
    stockItemId: findStockItemByName(context.db, leader.orgId, name).id,
    qty: 1,
  }));
  for (const fields of [
    { notes, materials, photoKeys: [key] },
    { memberId: helper.id },
  ])
    createLogEntry(
      context,
      leader,
      createLogEntrySchema.parse({ ...span, overtime, ...fields }),
    );
  createEquipmentUse(context, leader, {
    ...span,
    equipmentId: equipment.find(
      ({ identifier }) => identifier === shift.identifier,
    ).id,
    operatorId: leader.id,
  });
  return key;
}

async function seedRepair(town) {
  const { context, supervisor, crew, assets } = town;
  const workers = [crew[3], crew[1]];
  const {
    id: assetId,
    lat,
    lng,
    address,
  } = assets.find(({ tag }) => tag === "SL-1004");
  town.setDaysAgo(17);
  const workOrderId = createWorkOrder(
    context,
    supervisor,
    createWorkOrderSchema.parse({
      title: "Replace lamp post hit by a car",
      description: "Sheared off at the base. The police report is on file.",
      category: "lighting",
      priority: "urgent",
      assigneeIds: workers.map(({ id }) => id),
      assetId,
      lat,
      lng,
      address,
    }),
  ).record.id;

  const photoKeys = [];
  for (const shift of SHIFTS)
    photoKeys.push(await logShift(town, workOrderId, workers, shift));
  changeStatus(context, workers[0], { workOrderId, to: "completed" });
  createOutsideCost(
    context,
    supervisor,
    createOutsideCostSchema.parse({
      workOrderId,
      kind: "contract",
      vendor: "Ridgeline Concrete",
      reference: "4471",
      date: town.setDaysAgo(13),
      amount: 965,
    }),
  );
  return { workOrderId, photoKeys };
}

/** A lamp post billed to a driver's insurer, with a backing sheet. Part of it is still owed. */
export async function seedDamageBill(town, { billTo, billToAddress, note }) {
  const { context, admin } = town;
  const { workOrderId, photoKeys } = await seedRepair(town);
  const { id } = createInvoice(context, admin, {
    billTo,
    billToAddress,
    note,
    reference: "Claim GR-51562",
    taxRatePct: 0,
    workOrderIds: [workOrderId],
  }).record;
  for (const line of PERCENTAGE_LINES)
    createInvoiceLine(context, admin, id, line);
  patchInvoice(context, admin, id, {
    hasBackingSheet: true,
    backingPhotoKeys: photoKeys,
  });
  applyInvoiceAction(context, admin, id, "issue");
  for (const { daysAgo, ...payment } of PAYMENTS) {
    town.setDaysAgo(daysAgo);
    createPayment(context, admin, id, payment);
  }
}

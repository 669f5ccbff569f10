/** A few weeks of a town's life, through the API, which leave a row in every table. */
import { DAY_MS, HOUR_MS } from "@townkeep/domain/timeSpans.js";

import { SAMPLE_PASSWORD } from "../../dev/seed/logins.js";
import {
  allocateEquipment,
  buildUploadForm,
  changeStatus,
  createAdmin,
  createAsset,
  createEquipment,
  createImage,
  createIssue,
  createStaffClient,
  createTown,
  createWorkOrder,
  logWork,
  TEST_PASSWORD,
  TEST_POSITION,
} from "../support/factories.js";
import {
  createCompletedOrder,
  createInvoice,
} from "../support/financeFactories.js";
import { importFile } from "../support/imports.js";
import { createPairedApp } from "../support/open311Client.js";
import { createExtendedTown } from "./createExtendedTown.js";

export const FOUNDED_AT = "2026-01-20T14:00:00.000Z";

/** Each photo has its own `width`, and so its own checksum. */
async function uploadPhoto(client, width) {
  const buffer = await createImage({ width }).jpeg().toBuffer();
  return (await client.post("/media", buildUploadForm(buffer))).key;
}

async function createRegisters({ admin }) {
  await createAsset(admin, {
    name: "Old bandstand",
    type: "common_space",
    archived: true,
  });
  await createEquipment(admin, {
    name: "Broken mower",
    status: "out_of_service",
  });
  return {
    lamp: await createAsset(admin, {
      name: "Lamp",
      tag: "LP-7",
      address: "7 Quay Lane",
      notes: "LED",
    }),
    bridge: await createAsset(admin, {
      name: "Løkken bridge",
      type: "road_segment",
      lat: 42.62,
    }),
    truck: await createEquipment(admin, { hourlyRate: 65.4321 }),
  };
}

async function createWork(
  { admin, supervisor, worker, colleague },
  { lamp, truck },
  clock,
) {
  const workOrder = await createWorkOrder(supervisor, {
    title: "Éclairage du Café",
    description: '=Two lines,\nwith "quotes" and <markup>',
    category: "lighting",
    priority: "urgent",
    assetId: lamp.id,
    address: "48 Elm Street",
    dueDate: "2026-01-25",
    assignees: [worker, colleague, supervisor],
    checklist: ["Set out cones", "Test the circuit"],
  });
  await worker.patch(`/checklist-items/${workOrder.checklist[0].id}`, {
    done: true,
  });
  const entry = await logWork(worker, workOrder, {
    ...TEST_POSITION,
    hours: 1.35,
    photoKeys: [await uploadPhoto(worker, 200)],
    materials: [{ desc: "Cable", qty: 2.5, unitCost: 1.005 }],
  });
  await worker.patch(`/log-entries/${entry.id}`, { notes: "Corroded joint" });
  // Starts in January in the town's zone, and in February in UTC.
  await logWork(colleague, workOrder, {
    start: "2026-02-01T03:00:00.000Z",
    overtime: true,
  });
  const deletedEntry = await logWork(worker, workOrder, {
    start: "2026-01-13T13:00:00.000Z",
  });
  await worker.delete(`/log-entries/${deletedEntry.id}`);
  await allocateEquipment(worker, workOrder, truck, { hours: 1.1 });

  const beforeEditsAt = clock.now();
  clock.advance(HOUR_MS);
  await supervisor.patch(`/work-orders/${workOrder.id}`, {
    priority: "high",
    assigneeIds: [worker.member.id, supervisor.member.id],
  });
  await admin.patch(`/members/${colleague.member.id}`, { hourlyRate: 35 });
  await worker.post("/notifications/read");

  const heldOrder = await createWorkOrder(admin, {
    title: "Dig trench",
    assignees: [worker],
  });
  await changeStatus(worker, heldOrder, "in_progress");
  await changeStatus(worker, heldOrder, "on_hold", { note: "Gas line" });
  const cancelledOrder = await createWorkOrder(admin, {
    title: "Paint fence",
    category: "other",
  });
  await changeStatus(admin, cancelledOrder, "cancelled", { note: "Not ours" });
  await createWorkOrder(admin, {
    title: "Mow the common",
    category: "common_space",
    priority: "low",
  });
  return {
    workOrderId: workOrder.id,
    deletedEntryId: deletedEntry.id,
    beforeEditsAt,
  };
}

async function createResidentReports({ admin, worker }) {
  const pairedApp = await createPairedApp(admin);
  const photo = new File([await createImage().png().toBuffer()], "hole.png");
  const convertedId = await pairedApp.submitReport(
    { description: "Deep hole", email: "resident@town.example", media: photo },
    new FormData(),
  );
  const workOrder = await admin.post(`/issues/${convertedId}/convert`, {
    assigneeIds: [worker.member.id],
  });
  const duplicateId = await pairedApp.submitReport({
    description: "Same hole",
  });
  await admin.post(`/issues/${duplicateId}/duplicate`, {
    workOrderId: workOrder.id,
  });
  await logWork(worker, workOrder, { start: "2026-01-19T13:00:00.000Z" });
  await changeStatus(worker, workOrder, "completed");

  const rejected = await createIssue(admin, { reporterContact: "555-0100" });
  await admin.post(`/issues/${rejected.id}/reject`, { reason: "Private road" });
  await createIssue(worker, { photoKeys: [await uploadPhoto(worker, 240)] });
  await importFile(admin, "issues", [
    "ID,Category,Description,Address",
    "R-1,Graffiti,On the wall,9 Mill Road",
  ]);
  return {
    endpointPath: new URL(pairedApp.endpoint).pathname,
    apiKey: pairedApp.apiKey,
  };
}

async function createInvoices({ admin }, { bridge }) {
  const materials = [{ desc: "Cold patch", qty: 3, unitCost: 14.995 }];
  for (const actions of [[], ["issue"], ["issue", "pay"], ["issue", "void"]]) {
    const workOrder = await createCompletedOrder(admin, {
      orderFields: { assetId: bridge.id },
      hours: 1.25 + actions.length,
      materials,
    });
    const { id } = await createInvoice(admin, [workOrder], {
      dueDate: "2026-02-05",
      reference: "PO 17",
    });
    for (const action of actions) await admin.post(`/invoices/${id}/${action}`);
  }
}

async function createPlans({ admin, worker }, { lamp, bridge }) {
  const schedule = {
    title: "Monthly inspection",
    category: "other",
    priority: "low",
    every: { count: 1, unit: "month" },
    firstDueDate: "2026-02-06",
    leadDays: 7,
  };
  await admin.post("/schedules", {
    ...schedule,
    assetIds: [lamp.id, bridge.id],
    assigneeIds: [worker.member.id],
    checklist: ["Look for rust"],
  });
  await admin.post("/schedules", {
    ...schedule,
    ...TEST_POSITION,
    title: "Summer mowing",
    months: [6, 7],
    paused: true,
  });
  await admin.post("/saved-reports", {
    name: "January",
    measures: ["cost"],
    groupBy: "asset",
    from: "2026-01-01",
    to: "2026-01-31",
  });
  await admin.post("/saved-reports", {
    name: "This year",
    measures: ["hours", "count"],
    groupBy: "assignee",
    rollingRange: "this_year",
  });
}

async function createPendingMail(server, { admin, supervisor }) {
  const invitee = await admin.post("/members", {
    name: "Pat O’Neil",
    email: "pat@town.example",
    phone: "555-0123",
  });
  await admin.post("/invites", { memberId: invitee.id });
  const inviteCode = (await server.mail.takeMail(invitee.email)).code;
  const clerk = await createStaffClient(server, admin, { name: "Cleo Clerk" });
  await server.createClient().post("/auth/forgot", { email: clerk.email });
  const resetCode = (await server.mail.takeMail(clerk.email)).code;

  // The mail about this assignment stays in the queue.
  await server.mail.close();
  await createWorkOrder(admin, {
    title: "Clear the drain",
    priority: "urgent",
    assignees: [supervisor],
  });
  return { inviteCode, resetCode, queuedRecipient: supervisor.email };
}

/** `clock` starts at FOUNDED_AT. Resolves to the session `tokens` by name, and the values that tests need. */
export async function createFullTown(server, clock) {
  const neighbor = await createAdmin(server, {
    name: "Nextdoor",
    currency: "EUR",
    timeZone: "Europe/Oslo",
  });
  await createCompletedOrder(neighbor);
  const town = await createTown(server, { taxRatePct: 6.25 });
  const { admin, supervisor, worker, colleague, organization } = town;
  await admin.patch(`/organizations/${organization.id}`, {
    address: "1 Town Square",
    paymentInstructions: "Pay by check",
    nextInvoiceNo: 40,
    notifyReporters: true,
  });
  await admin.post("/auth/password", {
    currentPassword: TEST_PASSWORD,
    password: SAMPLE_PASSWORD,
  });
  const deactivated = await createStaffClient(server, admin, {
    name: "Lee Leaver",
  });
  await admin.patch(`/members/${deactivated.member.id}`, { active: false });

  const registers = await createRegisters(town);
  const pairing = await createResidentReports(town);
  clock.advance(14 * DAY_MS);
  const work = await createWork(town, registers, clock);
  await createInvoices(town, registers);
  await createPlans(town, registers);
  const extendedAdmin = await createExtendedTown(server, clock);
  clock.advance(7 * DAY_MS);

  const clients = {
    admin,
    supervisor,
    worker,
    colleague,
    neighbor,
    deactivated,
    extendedAdmin,
  };
  return {
    tokens: Object.fromEntries(
      Object.entries(clients).map(([name, { token }]) => [name, token]),
    ),
    adminEmail: admin.email,
    extendedPaths: extendedAdmin.paths,
    unattachedPhotoKey: await uploadPhoto(worker, 280),
    ...pairing,
    ...work,
    ...(await createPendingMail(server, town)),
  };
}

import { createAssetClass } from "../assetFactories.js";
import { createCrew, createWorkType } from "../dispatchFactories.js";
import { createWards } from "../districtFactories.js";
import {
  allocateEquipment,
  createAsset,
  createEquipment,
  createIssue,
  createTown,
  createUniqueEmail,
  createWorkOrder,
  logWork,
  registerAccount,
  TEST_PASSWORD,
  TEST_POSITION,
  uploadPhoto,
} from "../factories.js";
import { importFile } from "../imports.js";
import { createCompletedOrder, createInvoice } from "../financeFactories.js";
import { createPairedApp } from "../open311Client.js";
import { createOutsideCost, createProject } from "../projectFactories.js";
import { createStockRecords } from "./stockRequests.js";
import { createTimesheetRecords } from "./timesheetRequests.js";

async function createWorkRecords({ admin, worker }) {
  const asset = await createAsset(admin);
  const equipment = await createEquipment(admin);
  const workOrder = await createWorkOrder(admin, {
    assignees: [worker],
    assetId: asset.id,
    checklist: ["Set out cones"],
  });
  const photoKey = await uploadPhoto(worker);
  const logEntry = await logWork(worker, workOrder, {
    photoKeys: [photoKey],
    materials: [{ desc: "Cold patch", qty: 2, unitCost: 15 }],
  });
  const schedule = await admin.post("/schedules", {
    title: "Inspect lights",
    category: "lighting",
    priority: "low",
    ...TEST_POSITION,
    every: { count: 1, unit: "year" },
    firstDueDate: new Date().toISOString().slice(0, 10),
    leadDays: 7,
  });
  const adminComment = await admin.post("/comments", {
    workOrderId: workOrder.id,
    text: "Use the north gate",
  });
  const rejectedIssue = await createIssue(admin);
  await admin.post(`/issues/${rejectedIssue.id}/reject`, {
    reason: "Private road",
  });

  return {
    assetId: asset.id,
    assetClassId: (await createAssetClass(admin)).id,
    equipmentId: equipment.id,
    workOrderId: workOrder.id,
    checklistItemId: workOrder.checklist[0].id,
    photoKey,
    adminUploadKey: await uploadPhoto(admin),
    adminCommentId: adminComment.id,
    logEntryId: logEntry.id,
    equipmentUseId: (await allocateEquipment(worker, workOrder, equipment)).id,
    scheduleId: schedule.id,
    projectId: (await createProject(admin)).id,
    outsideCostId: (await createOutsideCost(admin, workOrder)).id,
    workTypeId: (await createWorkType(admin)).id,
    crewId: (await createCrew(admin, [worker])).id,
    issueId: (await createIssue(worker)).id,
    otherIssueId: (await createIssue(admin)).id,
    rejectedIssueId: rejectedIssue.id,
  };
}

async function createFinanceRecords({ admin }) {
  const draft = await createInvoice(admin, [
    await createCompletedOrder(admin),
    await createCompletedOrder(admin),
  ]);
  const issued = await createInvoice(admin, [
    await createCompletedOrder(admin),
  ]);
  await admin.post(`/invoices/${issued.id}/issue`);
  const { payments } = await admin.post(`/invoices/${issued.id}/payments`, {
    amount: 10,
  });
  await admin.patch(`/invoices/${draft.id}`, { hasBackingSheet: true });
  const savedReport = await admin.post("/saved-reports", {
    name: "January",
    measures: ["cost"],
    groupBy: "category",
    from: "2026-01-01",
    to: "2026-01-31",
  });

  return {
    draftInvoiceId: draft.id,
    invoiceLineId: draft.lines[0].id,
    draftOrderId: draft.workOrderIds[0],
    issuedInvoiceId: issued.id,
    paymentId: payments[0].id,
    completedOrderId: (await createCompletedOrder(admin)).id,
    savedReportId: savedReport.id,
  };
}

/** Undone already, because a test cannot roll back what a worker's connection writes. */
async function createUndoneImport({ supervisor }) {
  const { importId } = await importFile(supervisor, "equipment", "Name\nRake");
  await supervisor.post(`/imports/${importId}/undo`);
  return importId;
}

/** A town with one record of every kind. Resolves to its clients, `ids` and `secrets`. */
export async function createTownWithRecords(server) {
  const town = await createTown(server);
  const { admin, worker, organization } = town;
  const pairedApp = await createPairedApp(admin);
  const invitee = await admin.post("/members", {
    name: "Ivy Invitee",
    email: createUniqueEmail(),
  });
  await admin.post("/invites", { memberId: invitee.id });
  const { email: resetEmail } = await registerAccount(server);
  await admin.post("/auth/forgot", { email: resetEmail });
  const newEmail = createUniqueEmail();
  await town.colleague.post("/auth/email", {
    email: newEmail,
    currentPassword: TEST_PASSWORD,
  });

  return {
    ...town,
    ids: {
      ...(await createWorkRecords(town)),
      ...(await createFinanceRecords(town)),
      ...(await createStockRecords(town)),
      ...(await createTimesheetRecords(town)),
      organizationId: organization.id,
      importId: await createUndoneImport(town),
      districtId: (await createWards(server.context, admin))[0].id,
      workerId: worker.member.id,
      inviteeId: invitee.id,
      pairingId: pairedApp.id,
      pairedIssueId: await pairedApp.submitReport(),
    },
    secrets: {
      adminEmail: admin.email,
      inviteCode: (await server.mail.takeMail(invitee.email)).code,
      resetCode: (await server.mail.takeMail(resetEmail)).code,
      emailCode: (await server.mail.takeMail(newEmail)).code,
      endpointId: pairedApp.endpoint.split("/").at(-2),
      apiKey: pairedApp.apiKey,
    },
  };
}

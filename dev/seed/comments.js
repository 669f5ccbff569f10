import { fileURLToPath } from "node:url";
import { statSync } from "node:fs";

import { createCommentSchema } from "@townkeep/domain/schemas/comments.js";
import { createIssueSchema } from "@townkeep/domain/schemas/issues.js";
import { addMilliseconds, MINUTE_MS } from "@townkeep/domain/timeSpans.js";
import { createComment } from "@townkeep/server/src/operations/comments/comments.js";
import { createIssue } from "@townkeep/server/src/operations/issues/issues.js";
import {
  uploadPdf,
  uploadPhoto,
} from "@townkeep/server/src/operations/media.js";
import { receivePairedComment } from "@townkeep/server/src/operations/issues/pairedIssues.js";
import { markIssueDuplicate } from "@townkeep/server/src/operations/issues/triage.js";
import { listWorkOrders } from "@townkeep/server/src/queries/workOrders/workOrders.js";
import pick from "lodash/pick.js";

import { SAMPLE_LOGINS } from "./logins.js";
import { SAMPLE_PAIRING } from "./pairings.js";
import { drawSamplePhoto } from "./photos.js";

const PERMIT_PATH = fileURLToPath(
  new URL("../samples/permit.pdf", import.meta.url),
);

function listOrders({ context, admin, now }, filters) {
  return listWorkOrders(context.db, admin.orgId, {
    ...filters,
    limit: 200,
    now,
  }).items;
}

function postComment(town, author, minutesAgo, fields) {
  town.setTime(addMilliseconds(town.now, -minutesAgo * MINUTE_MS));
  createComment(town.context, author, createCommentSchema.parse(fields));
}

async function seedCrewQuestion(town) {
  const { context, crew, supervisor, random } = town;
  const worker = crew.find(({ name }) => name === SAMPLE_LOGINS.field.name);
  const [{ id: workOrderId, category }] = listOrders(town, {
    assigneeId: worker.id,
    status: ["open", "in_progress"],
  });
  const photo = await uploadPhoto(context, worker, {
    source: await drawSamplePhoto(category, random),
  });
  const permit = await uploadPdf(context, supervisor, {
    source: PERMIT_PATH,
    fileName: "Lane closure permit.pdf",
    byteCount: statSync(PERMIT_PATH).size,
  });
  postComment(town, worker, 95, {
    workOrderId,
    text: "There is no room for the truck on the shoulder. Can we close a lane?",
    mediaKeys: [photo.record.key],
  });
  postComment(town, supervisor, 70, {
    workOrderId,
    text: "Yes, from 9 to 3. Keep the permit in the cab.",
    mediaKeys: [permit.record.key],
  });
}

function seedOfficeNotes(town) {
  const workOrders = listOrders(town, { q: "streetlight" });
  postComment(town, town.supervisor, 1500, {
    assetId: workOrders.find(({ assetId }) => assetId).assetId,
    text: "The fixture is under warranty. Call the supplier before replacing it.",
  });
  postComment(town, town.admin, 1400, {
    invoiceId: workOrders.find(({ invoiceId }) => invoiceId).invoiceId,
    text: "Their accounts office asked for a copy by post. Sent today.",
  });
}

async function seedNotFixedReport(town) {
  const { context, supervisor } = town;
  const pairing = { id: SAMPLE_PAIRING.id, orgId: supervisor.orgId };
  const [workOrder] = listOrders(town, { q: "pothole", status: ["completed"] });
  town.setTime(workOrder.finishedAt);
  const report = createIssueSchema.parse({
    ...pick(workOrder, ["category", "address", "lat", "lng"]),
    text: "Pothole in the bike lane",
    submittedAt: workOrder.createdAt,
  });
  const resident = { id: null, orgId: pairing.orgId };
  const issueId = createIssue(context, resident, {
    ...report,
    pairingId: pairing.id,
  }).record.id;
  markIssueDuplicate(context, supervisor, issueId, {
    workOrderId: workOrder.id,
    otherIssueIds: [],
  });

  town.setTime(town.now);
  const comment = {
    issueId,
    claimsOpen: true,
    text: "The patch has already sunk, and it fills with water.",
    residentName: "Helen Park",
    residentContact: "helen.park@mail.example",
  };
  await receivePairedComment(context, pairing, comment, []);
}

export async function seedComments(town) {
  const previousTime = town.context.clock.now();
  seedOfficeNotes(town);
  await seedCrewQuestion(town);
  await seedNotFixedReport(town);
  town.setTime(previousTime);
}

/** Every comment written while its author was assigned must arrive once, whatever became of the order. */
import { randomUUID } from "node:crypto";

import {
  buildOrderThread,
  queueComment,
  queueCommentDeletion,
  queueCommentEdit,
} from "@townkeep/mobile/src/utils/threads";
import pick from "lodash/pick";
import pull from "lodash/pull";
import sortBy from "lodash/sortBy";

const { PDF_BYTES } = globalThis.serverSide;

function storePdf(device) {
  const key = randomUUID();
  device.photos.set(key, new Blob([PDF_BYTES]));
  return { key, name: '桥 "north".pdf', size: PDF_BYTES.length };
}

async function generateContent({ device, choose }) {
  const photoKeys = choose([false, true]) ? [await device.storePhoto()] : [];
  return {
    text: photoKeys.length > 0 ? choose(["", "See the photo"]) : randomUUID(),
    photoKeys,
    files: choose([false, true]) ? [storePdf(device)] : [],
  };
}

async function writeComment(day, order) {
  const comment = { id: randomUUID(), ...(await generateContent(day)) };
  await queueComment(day.device.runtime, buildOrderThread(order), comment);
  if (order.expected.isReassigned) day.expected.refusableIds.add(comment.id);
  else order.expected.comments.push(comment);
}

function chooseEditableComment({ choose }, { expected }) {
  return expected.isReassigned ? undefined : choose(expected.comments);
}

async function correctComment(day, order) {
  const comment = chooseEditableComment(day, order);
  if (!comment) return;
  const content = await generateContent(day);
  await queueCommentEdit(
    day.device.runtime,
    buildOrderThread(order),
    comment,
    content,
  );
  Object.assign(comment, content);
}

async function deleteComment(day, order) {
  const comment = chooseEditableComment(day, order);
  if (!comment) return;
  await queueCommentDeletion(
    day.device.runtime,
    buildOrderThread(order),
    comment,
  );
  pull(order.expected.comments, comment);
}

export const comments = {
  setUp({ orders }) {
    for (const order of orders) order.expected.comments = [];
  },
  actions: [
    [3, writeComment],
    [2, correctComment],
    [1, deleteComment],
  ],
  verify({ orders }) {
    for (const { stored, expected } of orders) {
      const storedComments = stored.comments.map((comment) =>
        pick(comment, ["id", "text", "photoKeys", "files"]),
      );
      expect(sortBy(storedComments, "id")).toEqual(
        sortBy(expected.comments, "id"),
      );
    }
  },
};

import {
  commentListQuerySchema,
  createCommentSchema,
  patchCommentSchema,
} from "@townkeep/domain/schemas/comments.js";
import { parseInput } from "@townkeep/domain/schemas/parseInput.js";
import { deleteQuerySchema } from "@townkeep/domain/schemas/queryParameters.js";
import { Router } from "express";

import {
  createComment,
  deleteComment,
  patchComment,
} from "../operations/comments/comments.js";
import { requireThreadRecord } from "../operations/comments/threads.js";
import { presentComment } from "../presenters/comments.js";
import { presentWriteResult } from "../presenters/writeResults.js";
import { listComments } from "../queries/comments.js";
import { sendCreateResult } from "../utils/responses.js";

export function createCommentsRouter(context) {
  const { db, runTransaction } = context;
  const router = Router();

  function presentResult(viewer, result) {
    const comment = result.record.workOrderId
      ? presentWriteResult(db, viewer, result)
      : result.record;
    return presentComment(db, viewer.orgId, comment);
  }

  router.get("/", (req, res) => {
    const { orgId } = req.member;
    const query = parseInput(commentListQuerySchema, req.query);
    requireThreadRecord(context, req.member, query);
    const { items, nextCursor } = listComments(db, orgId, query);
    res.json({
      items: items.map((comment) => presentComment(db, orgId, comment)),
      nextCursor,
    });
  });

  router.post("/", async (req, res) => {
    const input = parseInput(createCommentSchema, req.body);
    const result = await runTransaction(() =>
      createComment(context, req.member, input),
    );
    sendCreateResult(res, result, () => presentResult(req.member, result));
  });

  router.patch("/:id", async (req, res) => {
    const patch = parseInput(patchCommentSchema, req.body);
    const record = await runTransaction(() =>
      patchComment(context, req.member, req.params.id, patch),
    );
    res.json(presentResult(req.member, { record, patch }));
  });

  router.delete("/:id", async (req, res) => {
    const { deletedAt } = parseInput(deleteQuerySchema, req.query);
    await runTransaction(() =>
      deleteComment(context, req.member, req.params.id, deletedAt),
    );
    res.status(204).end();
  });

  return router;
}

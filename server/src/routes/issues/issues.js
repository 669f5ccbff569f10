import { requireRecord } from "@townkeep/domain/errors.js";
import {
  clearNotFixedQuerySchema,
  addressSuggestionQuerySchema,
  convertEachIssueSchema,
  convertIssueSchema,
  createIssueSchema,
  duplicateIssueSchema,
  issueListQuerySchema,
  issueMapQuerySchema,
  patchIssueSchema,
  rejectIssueSchema,
  restoreIssueSchema,
} from "@townkeep/domain/schemas/issues.js";
import { parseInput } from "@townkeep/domain/schemas/parseInput.js";
import { Router } from "express";

import { requirePermission } from "../../middleware/requirePermission.js";
import { clearNotFixedFlag } from "../../operations/comments/notFixedFlag.js";
import { convertEachIssue } from "../../operations/issues/issueBatches.js";
import { createIssue, patchIssue } from "../../operations/issues/issues.js";
import {
  convertIssue,
  markIssueDuplicate,
  rejectIssue,
  restoreIssue,
} from "../../operations/issues/triage.js";
import {
  listIssuePage,
  presentIssue,
  presentIssueDetail,
} from "../../presenters/issues.js";
import {
  listRelatedIssues,
  listRelatedOrders,
} from "../../presenters/relatedWork.js";
import {
  presentWorkOrderDetail,
  presentWorkOrders,
} from "../../presenters/workOrders.js";
import { findIssue } from "../../queries/issues/issues.js";
import { LIST_CLUSTERS_TASK } from "../../tasks/listClusters.js";
import { hasManyIssues, runSizedRead } from "../../tasks/runOperation.js";
import { sendCreateResult } from "../../utils/responses.js";

export function createIssuesRouter(context) {
  const { db, runTransaction, taskRunner } = context;
  const router = Router();
  const requireOffice = requirePermission("triageIssues");

  router.post("/", async (req, res) => {
    const input = parseInput(createIssueSchema, req.body);
    const result = await runTransaction(() =>
      createIssue(context, req.member, input),
    );
    sendCreateResult(res, result, (issue) => presentIssue(req.member, issue));
  });

  router.patch("/:id", async (req, res) => {
    const patch = parseInput(patchIssueSchema, req.body);
    const issue = await runTransaction(() =>
      patchIssue(context, req.member, req.params.id, patch),
    );
    res.json(presentIssue(req.member, issue));
  });

  router.get("/", requireOffice, async (req, res) => {
    const query = parseInput(issueListQuerySchema, req.query);
    res.json(
      await runSizedRead(context, {
        operation: listIssuePage,
        args: [req.member, query],
        // Every report in the `bbox` is read before the page is sorted.
        isLarge: query.bbox && hasManyIssues(db, req.member.orgId),
      }),
    );
  });

  router.get("/map", requireOffice, async (req, res) => {
    const query = parseInput(issueMapQuerySchema, req.query);
    res.json(
      await taskRunner.runTask(LIST_CLUSTERS_TASK, {
        layer: "issues",
        orgId: req.member.orgId,
        query,
      }),
    );
  });

  router.get("/at-address", requireOffice, (req, res) => {
    const { orgId } = req.member;
    const { address, category } = parseInput(
      addressSuggestionQuerySchema,
      req.query,
    );
    res.json({
      workOrders: listRelatedOrders(db, orgId, { address }, category),
      issues: listRelatedIssues(db, orgId, { address }, category),
    });
  });

  router.get("/:id", requireOffice, (req, res) => {
    res.json(
      presentIssueDetail(
        context,
        requireRecord(findIssue(db, req.member.orgId, req.params.id)),
      ),
    );
  });

  router.post("/convert-each", requireOffice, async (req, res) => {
    const input = parseInput(convertEachIssueSchema, req.body);
    const { items, skipped } = await convertEachIssue(
      context,
      req.member,
      input,
    );
    res
      .status(items.length > 0 ? 201 : 200)
      .json({ items: presentWorkOrders(db, req.member, items), skipped });
  });

  router.post("/:id/convert", requireOffice, async (req, res) => {
    const input = parseInput(convertIssueSchema, req.body);
    const result = await runTransaction(() =>
      convertIssue(context, req.member, req.params.id, input),
    );
    sendCreateResult(res, result, (workOrder) =>
      presentWorkOrderDetail(db, req.member, workOrder),
    );
  });

  router.post("/:id/duplicate", requireOffice, async (req, res) => {
    const input = parseInput(duplicateIssueSchema, req.body);
    res.json(
      await runTransaction(() =>
        markIssueDuplicate(context, req.member, req.params.id, input),
      ),
    );
  });

  router.post("/:id/reject", requireOffice, async (req, res) => {
    const input = parseInput(rejectIssueSchema, req.body);
    res.json(
      await runTransaction(() =>
        rejectIssue(context, req.member, req.params.id, input),
      ),
    );
  });

  router.post("/:id/restore", requireOffice, async (req, res) => {
    const input = parseInput(restoreIssueSchema, req.body);
    res.json(
      await runTransaction(() =>
        restoreIssue(context, req.member, req.params.id, input),
      ),
    );
  });

  router.delete("/:id/not-fixed", requireOffice, async (req, res) => {
    const { notFixedAt } = parseInput(clearNotFixedQuerySchema, req.query);
    await runTransaction(() =>
      clearNotFixedFlag(context, req.member, req.params.id, notFixedAt),
    );
    res.status(204).end();
  });

  return router;
}

import { getClaimFileName } from "@townkeep/domain/claims/claimSheets.js";
import { requireRecord } from "@townkeep/domain/errors.js";
import { parseInput } from "@townkeep/domain/schemas/parseInput.js";
import {
  claimWindowSchema,
  createProjectSchema,
  patchProjectSchema,
  projectListQuerySchema,
} from "@townkeep/domain/schemas/projects.js";
import { Router } from "express";

import { requirePermission } from "../../middleware/requirePermission.js";
import {
  createProject,
  patchProject,
} from "../../operations/costs/projects.js";
import { presentProjectDetail } from "../../presenters/projects.js";
import { findProject, listProjects } from "../../queries/costs/projects.js";
import { RUN_CLAIM_TASK } from "../../tasks/runClaim.js";
import { sendCreateResult } from "../../utils/responses.js";

export function createProjectsRouter(context) {
  const { db, runTransaction } = context;
  const router = Router();
  const requireOffice = requirePermission("manageWorkOrders");

  const requireProject = (req) =>
    requireRecord(findProject(db, req.member.orgId, req.params.id));

  function runClaim(req, project, output) {
    return context.taskRunner.runTask(RUN_CLAIM_TASK, {
      output,
      orgId: project.orgId,
      projectId: project.id,
      claimWindow: parseInput(claimWindowSchema, req.query),
    });
  }

  router.get("/", requireOffice, (req, res) => {
    const query = parseInput(projectListQuerySchema, req.query);
    res.json(listProjects(db, req.member.orgId, query));
  });

  router.get("/:id", requireOffice, (req, res) => {
    res.json(presentProjectDetail(db, requireProject(req)));
  });

  router.get("/:id/claim", requireOffice, async (req, res) => {
    const json = await runClaim(req, requireProject(req), "json");
    res.type("json").send(json);
  });

  router.get("/:id/claim.xlsx", requireOffice, async (req, res) => {
    const project = requireProject(req);
    const bytes = await runClaim(req, project, "xlsx");
    res.attachment(getClaimFileName(project, "xlsx")).send(Buffer.from(bytes));
  });

  router.post("/", requireOffice, async (req, res) => {
    const input = parseInput(createProjectSchema, req.body);
    sendCreateResult(
      res,
      await runTransaction(() => createProject(context, req.member, input)),
    );
  });

  router.patch("/:id", requireOffice, async (req, res) => {
    const patch = parseInput(patchProjectSchema, req.body);
    res.json(
      await runTransaction(() =>
        patchProject(context, req.member, req.params.id, patch),
      ),
    );
  });

  return router;
}

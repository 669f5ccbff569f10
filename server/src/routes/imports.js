import { join } from "node:path";
import { promisify } from "node:util";

import { createFieldError } from "@townkeep/domain/errors.js";
import { IMPORT_FIELDS } from "@townkeep/domain/importFields.js";
import { MAX_IMPORT_BYTES } from "@townkeep/domain/limits.js";
import {
  importKindSchema,
  importOptionsSchema,
} from "@townkeep/domain/schemas/imports.js";
import { parseInput } from "@townkeep/domain/schemas/parseInput.js";
import { Router } from "express";
import attempt from "lodash/attempt.js";
import isPlainObject from "lodash/isPlainObject.js";

import { createImportRunner } from "../imports/importRunner.js";
import {
  parseMultipartBody,
  requireUploadedFile,
} from "../middleware/requestBody.js";
import { requirePermission } from "../middleware/requirePermission.js";
import { listUndoableImports } from "../queries/imports/imports.js";
import { formatCsv } from "../utils/csv.js";
import { withTemporaryDirectory } from "../utils/spool.js";

const RESULT_FILE_NAME = "result.json";

function parseImportRequest(req, optionOverrides) {
  const { originalname, path } = requireUploadedFile(req);
  const options = attempt(JSON.parse, req.body.options ?? "{}");
  if (!isPlainObject(options))
    throw createFieldError(
      "options",
      'Send the options as JSON text, such as {"kind":"assets"}.',
    );
  return {
    actor: req.member,
    file: { name: originalname, path },
    options: parseInput(importOptionsSchema, {
      ...options,
      ...optionOverrides,
    }),
  };
}

async function sendResultFile(res, directory) {
  try {
    await promisify(res.sendFile.bind(res))(RESULT_FILE_NAME, {
      root: directory,
      acceptRanges: false,
      cacheControl: false,
    });
  } catch (error) {
    // The client may have left.
    if (!res.destroyed) throw error;
  }
}

export function createImportsRouter(context) {
  const { runImport, undoImport, getProgress } = createImportRunner(context);
  const parseUpload = parseMultipartBody(context, {
    maxFileBytes: MAX_IMPORT_BYTES,
  });
  const router = Router();
  router.use(requirePermission("importRecords"));

  /** A preview is a dry run that answers a question as data, together with the columns found so far. */
  function sendImportResult(req, res, { isPreview }) {
    const request = parseImportRequest(req, isPreview ? { dryRun: true } : {});
    return withTemporaryDirectory(context, async (directory) => {
      const resultPath = join(directory, RESULT_FILE_NAME);
      const question = await runImport({ ...request, resultPath });
      if (question && !isPreview)
        throw createFieldError(question.option, question.message);
      await sendResultFile(res, directory);
    });
  }

  router.post("/", parseUpload, (req, res) =>
    sendImportResult(req, res, { isPreview: false }),
  );

  router.post("/preview", parseUpload, (req, res) =>
    sendImportResult(req, res, { isPreview: true }),
  );

  router.get("/latest", (req, res) => {
    res.json({ items: listUndoableImports(context.db, req.member.orgId) });
  });

  router.post("/:id/undo", async (req, res) => {
    res.json(await undoImport({ actor: req.member, importId: req.params.id }));
  });

  router.get("/progress", (req, res) => {
    res.json(getProgress(req.member.id));
  });

  router.get("/templates/:kind.csv", (req, res) => {
    const { kind } = parseInput(importKindSchema, req.params);
    const headings = Object.values(IMPORT_FIELDS[kind])
      .filter(({ isAlternative }) => !isAlternative)
      .map(({ label }) => label);
    res.attachment(`${kind}-template.csv`).send(formatCsv([headings]));
  });

  return router;
}

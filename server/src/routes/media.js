import { MAX_PHOTO_BYTES } from "@townkeep/domain/limits.js";
import { buildCreateSchema } from "@townkeep/domain/schemas/fields.js";
import { parseInput } from "@townkeep/domain/schemas/parseInput.js";
import { Router } from "express";

import {
  parseMultipartBody,
  requireUploadedFile,
} from "../middleware/requestBody.js";
import {
  assertCanReadPhoto,
  readPhoto,
  uploadPhoto,
} from "../operations/media.js";
import { sendCreateResult } from "../utils/responses.js";

const uploadSchema = buildCreateSchema({});

export function createMediaRouter(context) {
  const router = Router();

  router.post(
    "/",
    parseMultipartBody(context, { maxFileBytes: MAX_PHOTO_BYTES }),
    async (req, res) => {
      const { id } = parseInput(uploadSchema, { ...req.body });
      sendCreateResult(
        res,
        await uploadPhoto(context, req.member, {
          id,
          source: requireUploadedFile(req).path,
        }),
      );
    },
  );

  router.get("/:key", async (req, res) => {
    assertCanReadPhoto(context, req.member, req.params.key);
    const photo = await readPhoto(
      context,
      req.params.key,
      req.query.size === "thumb" ? "thumb" : "full",
    );
    res.type("image/jpeg").send(photo);
  });

  return router;
}

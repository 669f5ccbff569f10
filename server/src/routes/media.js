import { createFieldError } from "@townkeep/domain/errors.js";
import { MAX_UPLOAD_BYTES } from "@townkeep/domain/limits.js";
import { uploadSchema } from "@townkeep/domain/schemas/media.js";
import { parseInput } from "@townkeep/domain/schemas/parseInput.js";
import { Router } from "express";

import {
  parseMultipartBody,
  requireUploadedFile,
} from "../middleware/requestBody.js";
import {
  openPdf,
  readPhoto,
  uploadPdf,
  uploadPhoto,
} from "../operations/media.js";
import { requireReadableMedia } from "../operations/mediaAccess.js";
import { isPdfFile } from "../utils/isPdfFile.js";
import { sendCreateResult } from "../utils/responses.js";
import { sendDownload } from "../utils/sendDownload.js";

/** Other content is read as a photo, whose error would not help someone who chose a PDF. */
function rethrowUploadError(error, fileName) {
  if (error.code === "invalid" && /\.pdf$/i.test(fileName))
    throw createFieldError("file", "That file is not a readable PDF.");
  throw error;
}

export function createMediaRouter(context) {
  const router = Router();

  router.post(
    "/",
    parseMultipartBody(context, { maxFileBytes: MAX_UPLOAD_BYTES }),
    async (req, res) => {
      const { path, size, originalname } = requireUploadedFile(req);
      const input = parseInput(uploadSchema, {
        id: req.body.id,
        fileName: req.body.fileName ?? originalname,
      });
      const upload = (await isPdfFile(path)) ? uploadPdf : uploadPhoto;
      sendCreateResult(
        res,
        await upload(context, req.member, {
          ...input,
          source: path,
          byteCount: size,
        }).catch((error) => rethrowUploadError(error, input.fileName)),
      );
    },
  );

  router.get("/:key", async (req, res) => {
    const { key } = req.params;
    const { fileName } = requireReadableMedia(context, req.member, key);
    if (fileName) {
      const stream = await openPdf(context, key);
      await sendDownload(res, fileName, stream, "application/pdf");
      return;
    }
    const size = req.query.size === "thumb" ? "thumb" : "full";
    const photo = await readPhoto(context, key, size);
    res.type("image/jpeg").send(photo);
  });

  return router;
}

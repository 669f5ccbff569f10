import { ApiError, createFieldError } from "@townkeep/domain/errors.js";
import { formatCount } from "@townkeep/domain/format.js";
import express from "express";
import multer from "multer";

// multer's defaults leave all of these unlimited but fieldSize, which allows 1 MB a field.
const MULTIPART_FIELD_LIMITS = {
  fields: 100,
  fieldSize: 128 * 1024,
  fieldNameSize: 200,
  fieldNestingDepth: 3,
  fieldArrayIndexLimit: 1000,
};

function createTooLargeError(subject, maxBytes) {
  return new ApiError("too_large", {
    message: `${subject} can be at most ${maxBytes / 1024 / 1024} MB.`,
  });
}

/** Parses a JSON body of at most `maxBytes`. A body that was parsed already is left alone. */
export function parseJsonBody(maxBytes) {
  const parse = express.json({ limit: maxBytes });
  return (req, res, next) =>
    parse(req, res, (error) => {
      if (!error) return next();
      if (error.type === "entity.too.large")
        return next(createTooLargeError("A request", maxBytes));
      return next(createFieldError("body", "The request is not valid JSON."));
    });
}

/** Parses a multipart body into `req.body` and `req.files`, an array of in-memory files. */
export function parseMultipartBody({ maxFileBytes, maxFileCount = 1 }) {
  const parse = multer({
    defParamCharset: "utf8",
    limits: {
      fileSize: maxFileBytes,
      files: maxFileCount,
      ...MULTIPART_FIELD_LIMITS,
    },
  }).any();
  return (req, res, next) =>
    parse(req, res, (error) => {
      if (!error) return next();
      if (error.code === "LIMIT_FILE_SIZE")
        return next(createTooLargeError("A file", maxFileBytes));
      if (error.code === "LIMIT_FILE_COUNT") {
        const message = `Attach at most ${formatCount(maxFileCount, "file")}.`;
        return next(createFieldError("file", message));
      }
      return next(
        createFieldError(
          "file",
          `The upload could not be read: ${error.message}.`,
        ),
      );
    });
}

/** The part named `file` of a parsed multipart request. */
export function requireUploadedFile(req) {
  const file = req.files?.find(({ fieldname }) => fieldname === "file");
  if (!file) throw createFieldError("file", "Attach a file.");
  return file;
}

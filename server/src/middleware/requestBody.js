import { rm } from "node:fs/promises";
import { finished } from "node:stream";

import { ApiError, createFieldError } from "@townkeep/domain/errors.js";
import { formatCount, formatNumber } from "@townkeep/domain/format.js";
import express from "express";
import attempt from "lodash/attempt.js";
import noop from "lodash/noop.js";
import multer from "multer";

import { createTruncatingStorage } from "./truncatingStorage.js";

// multer's defaults leave all of these unlimited but fieldSize, which allows 1 MB a field.
const MULTIPART_FIELD_LIMITS = {
  fields: 100,
  fieldSize: 128 * 1024,
  fieldNameSize: 200,
  fieldNestingDepth: 3,
  fieldArrayIndexLimit: 1000,
};

const MAX_TRUNCATED_FILE_COUNT = 100;

// Parsing takes about 100 bytes for each object or array, which 3 bytes of JSON can describe.
const MAX_JSON_CONTAINERS = 200_000;
const CONTAINER_START_BYTES = Buffer.from("{[");

function assertContainerCount(req, res, body) {
  let count = 0;
  for (const startByte of CONTAINER_START_BYTES) {
    let index = body.indexOf(startByte);
    while (index >= 0 && count <= MAX_JSON_CONTAINERS) {
      count += 1;
      index = body.indexOf(startByte, index + 1);
    }
  }
  if (count > MAX_JSON_CONTAINERS) {
    throw new ApiError("too_large", {
      message: `A request can hold at most ${formatNumber(MAX_JSON_CONTAINERS)} objects and lists.`,
    });
  }
}

function createTooLargeError(subject, maxBytes) {
  return new ApiError("too_large", {
    message: `${subject} can be at most ${maxBytes / 1024 / 1024} MB.`,
  });
}

/** Parses a JSON body of at most `maxBytes`. A body that was parsed already is left alone. */
export function parseJsonBody(maxBytes) {
  const parse = express.json({ limit: maxBytes, verify: assertContainerCount });
  return (req, res, next) =>
    parse(req, res, (error) => {
      if (!error || error instanceof ApiError) return next(error);
      if (error.type === "entity.too.large")
        return next(createTooLargeError("A request", maxBytes));
      return next(createFieldError("body", "The request is not valid JSON."));
    });
}

function deleteSpooledFiles({ files = [] }, log) {
  for (const { path } of files) {
    rm(path, { force: true }).catch((error) =>
      log.error({ err: error }, "Deleting a spooled upload failed"),
    );
  }
}

/**
 * Parses a multipart body into `req.body` and `req.files`. Each file is spooled to its `path`, and
 * deleted when the response ends. `assertCanUpload(req)` runs before each file, and sees the
 * fields that preceded it. Files past the limits refuse the request, unless `truncatesFiles` is
 * set: see createTruncatingStorage.
 */
export function parseMultipartBody(
  { log, spoolDirectory },
  {
    maxFileBytes,
    maxFileCount = 1,
    truncatesFiles = false,
    assertCanUpload = noop,
  },
) {
  const fileLimits = truncatesFiles
    ? { files: MAX_TRUNCATED_FILE_COUNT }
    : { files: maxFileCount, fileSize: maxFileBytes };
  const parse = multer({
    storage: truncatesFiles
      ? createTruncatingStorage(spoolDirectory, { maxFileBytes, maxFileCount })
      : multer.diskStorage({ destination: spoolDirectory }),
    fileFilter: (req, file, callback) =>
      callback(attempt(assertCanUpload, req), true),
    defParamCharset: "utf8",
    limits: { ...fileLimits, ...MULTIPART_FIELD_LIMITS },
  }).any();
  return (req, res, next) =>
    parse(req, res, (error) => {
      if (!error) {
        finished(res, () => deleteSpooledFiles(req, log));
        return next();
      }
      // A failed system call, such as a write to a full disk, is not the client's fault.
      if (error instanceof ApiError || error.syscall) return next(error);
      if (error.code === "LIMIT_FILE_SIZE")
        return next(createTooLargeError("A file", maxFileBytes));
      if (error.code === "LIMIT_FIELD_VALUE") {
        const message = `A form field can be at most ${MULTIPART_FIELD_LIMITS.fieldSize / 1024} KB.`;
        return next(new ApiError("too_large", { message }));
      }
      if (error.code === "LIMIT_FILE_COUNT") {
        const message = `Attach at most ${formatCount(fileLimits.files, "file")}.`;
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

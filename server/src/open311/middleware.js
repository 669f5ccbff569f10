import { finished } from "node:stream";

import { ApiError } from "@townkeep/domain/errors.js";
import { formatNumber } from "@townkeep/domain/format.js";
import {
  MAX_JSON_BYTES,
  MAX_PHOTO_BYTES,
  MAX_PHOTOS_PER_RECORD,
} from "@townkeep/domain/limits.js";
import { MINUTE_MS } from "@townkeep/domain/timeSpans.js";
import express from "express";

import { runWithWriteCheck } from "../db/writeQueue.js";
import { toApiError } from "../middleware/errors.js";
import { createRateLimit } from "../middleware/rateLimits.js";
import { parseMultipartBody } from "../middleware/requestBody.js";
import { findPairingByEndpoint } from "../queries/issues/pairings.js";
import { hashSecret } from "../utils/secrets.js";
import { collectParameters } from "./parameters.js";
import { serializeXml } from "./xml.js";

const MAX_POSTS_PER_MINUTE = 3000;
const MAX_UNVERIFIED_UPLOADS = 16;

/** Sends `body` in the format that the path's extension names. `rootName` is its XML root element. */
export function sendDocument(res, rootName, body) {
  if (res.req.path.endsWith(".xml"))
    res.type("text/xml").send(serializeXml(rootName, body));
  else res.json(body);
}

/** Some clients add a slash of their own after the endpoint's. */
export function collapseSlashes(req, res, next) {
  req.url = req.url.replace(/^(\/[^/?]+)\/+/, "$1/");
  next();
}

function requireActivePairing(db, endpointId) {
  const pairing = findPairingByEndpoint(db, endpointId);
  if (!pairing)
    throw new ApiError("not_found", { message: "There is no such endpoint." });
  if (pairing.revokedAt)
    throw new ApiError("forbidden", { message: "This pairing was revoked." });
  return pairing;
}

/** Sets `req.pairing` from the path's `endpointId`. Each write of the request checks it again. */
export function requirePairing({ db }) {
  return (req, res, next) => {
    const { endpointId } = req.params;
    req.pairing = requireActivePairing(db, endpointId);
    runWithWriteCheck(() => requireActivePairing(db, endpointId), next);
  };
}

const getApiKey = (req) => collectParameters(req).get("api_key");

function assertApiKey(req) {
  const apiKey = getApiKey(req);
  if (!apiKey || hashSecret(apiKey.trim()) !== req.pairing.keyHash)
    throw new ApiError("forbidden", {
      message: "api_key is missing or wrong.",
    });
}

export function requireApiKey(req, res, next) {
  assertApiKey(req);
  next();
}

/** The key is a form field, which may follow the photos. Few such posts may fill the disk at once. */
function createFileCheck() {
  const unverifiedRequests = new Set();
  return (req) => {
    if (getApiKey(req)) return assertApiKey(req);
    if (unverifiedRequests.has(req)) return;
    if (unverifiedRequests.size >= MAX_UNVERIFIED_UPLOADS) {
      throw new ApiError("rate_limited", {
        message:
          "Too many uploads are in progress. Send api_key before the photos, or try again later.",
      });
    }
    unverifiedRequests.add(req);
    finished(req.res, () => unverifiedRequests.delete(req));
  };
}

function parseUrlEncodedBody() {
  const parse = express.urlencoded({ limit: MAX_JSON_BYTES });
  return (req, res, next) =>
    parse(req, res, (error) => {
      if (!error) return next();
      if (error.type === "entity.too.large") {
        const message = `A form can be at most ${MAX_JSON_BYTES / 1024 / 1024} MB.`;
        return next(new ApiError("too_large", { message }));
      }
      const message = `The form could not be read: ${error.message}.`;
      return next(new ApiError("invalid", { message }));
    });
}

/** Parses a form-encoded or multipart body. */
export function parseFormBody(context) {
  return [
    parseUrlEncodedBody(),
    parseMultipartBody(context, {
      maxFileBytes: MAX_PHOTO_BYTES,
      maxFileCount: MAX_PHOTOS_PER_RECORD,
      truncatesFiles: true,
      assertCanUpload: createFileCheck(),
    }),
  ];
}

/** Goes after requireApiKey, so that posts without the key cannot use up a pairing's quota. */
export function limitPosts() {
  return createRateLimit({
    windowMs: MINUTE_MS,
    limit: MAX_POSTS_PER_MINUTE,
    keyGenerator: (req) => req.pairing.id,
    message: `The limit of ${formatNumber(MAX_POSTS_PER_MINUTE)} posts a minute was reached. Try again later.`,
  });
}

export function handleOpen311Errors({ log }) {
  return (error, req, res, next) => {
    const { status, message } = toApiError(error, log);
    if (res.headersSent) return next(error);
    return sendDocument(res.status(status), "errors", [
      { code: status, description: message },
    ]);
  };
}

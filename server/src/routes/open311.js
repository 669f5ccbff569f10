/** Open311 GeoReport v2, under one endpoint per pairing. */
import { Router } from "express";
import compact from "lodash/compact.js";

import { handleUnknownRoute } from "../middleware/errors.js";
import {
  assertServiceExists,
  buildDiscovery,
  buildRequestUpdate,
  buildServiceDefinition,
  buildServiceRequest,
  buildServices,
} from "../open311/documents.js";
import {
  parseRequestFilter,
  parseRequestIds,
  parseUpdateFilter,
} from "../open311/filters.js";
import {
  collapseSlashes,
  handleOpen311Errors,
  limitPosts,
  parseFormBody,
  requireApiKey,
  requirePairing,
  sendDocument,
} from "../open311/middleware.js";
import { collectParameters } from "../open311/parameters.js";
import {
  listPhotoParts,
  parseSubmission,
  parseUpdate,
} from "../open311/submission.js";
import {
  receivePairedComment,
  receivePairedIssue,
  requirePairedIssue,
} from "../operations/issues/pairedIssues.js";
import { getEndpointUrl } from "../presenters/pairings.js";
import { findOrganization } from "../queries/accounts/organizations.js";
import {
  findPairedIssue,
  listIssueUpdates,
  listPairedIssues,
} from "../queries/issues/pairedIssues.js";

const addFormats = (path) => [`${path}.json`, `${path}.xml`];

function createEndpointRouter(context) {
  const { db, clock, settings } = context;
  const router = Router();
  const acceptPost = [parseFormBody(context), requireApiKey, limitPosts()];

  router.get(addFormats("/discovery"), ({ pairing }, res) => {
    const discovery = buildDiscovery({
      pairing,
      organization: findOrganization(db, pairing.orgId),
      endpointUrl: getEndpointUrl(settings, pairing),
    });
    sendDocument(res, "discovery", discovery);
  });

  router.get(addFormats("/services"), (req, res) => {
    sendDocument(res, "services", buildServices());
  });

  router.get(addFormats("/services/:code"), (req, res) => {
    const { code } = req.params;
    assertServiceExists(code);
    sendDocument(res, "service_definition", buildServiceDefinition(code));
  });

  router.post(addFormats("/requests"), acceptPost, async (req, res) => {
    const { id, notice } = await receivePairedIssue(
      context,
      req.pairing,
      parseSubmission(collectParameters(req)),
      listPhotoParts(req.files),
    );
    sendDocument(res, "service_requests", [
      { service_request_id: id, ...(notice && { service_notice: notice }) },
    ]);
  });

  router.post(
    addFormats("/servicerequestupdates"),
    acceptPost,
    async (req, res) => {
      const { id, notice } = await receivePairedComment(
        context,
        req.pairing,
        parseUpdate(collectParameters(req)),
        listPhotoParts(req.files),
      );
      sendDocument(res, "service_request_updates", [
        { update_id: id, ...(notice && { service_notice: notice }) },
      ]);
    },
  );

  router.get(addFormats("/requests"), (req, res) => {
    const { pairing } = req;
    const parameters = collectParameters(req);
    const ids = parseRequestIds(parameters);
    const issues = ids
      ? compact(ids.map((id) => findPairedIssue(db, pairing, id)))
      : listPairedIssues(
          db,
          pairing,
          parseRequestFilter(parameters, clock.now()),
        );
    sendDocument(res, "service_requests", issues.map(buildServiceRequest));
  });

  router.get(addFormats("/requests/:id"), (req, res) => {
    const issue = requirePairedIssue(db, req.pairing, req.params.id);
    sendDocument(res, "service_requests", [buildServiceRequest(issue)]);
  });

  router.get(
    addFormats("/servicerequestupdates"),
    requireApiKey,
    (req, res) => {
      const filter = parseUpdateFilter(collectParameters(req), clock.now());
      const updates = listIssueUpdates(db, req.pairing, filter);
      sendDocument(
        res,
        "service_request_updates",
        updates.map(buildRequestUpdate),
      );
    },
  );

  return router;
}

export function createOpen311Router(context) {
  const router = Router();
  router.use(collapseSlashes);
  router.use(
    "/:endpointId",
    requirePairing(context),
    createEndpointRouter(context),
  );
  router.use(handleUnknownRoute, handleOpen311Errors(context));
  return router;
}

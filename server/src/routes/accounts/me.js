import { isOfficeMember } from "@townkeep/domain/permissions.js";
import { coworkerListQuerySchema } from "@townkeep/domain/schemas/fieldJobs.js";
import { parseInput } from "@townkeep/domain/schemas/parseInput.js";
import { Router } from "express";
import pick from "lodash/pick.js";

import { packTimeZone } from "../../presenters/timeZones.js";
import { listCoworkers } from "../../queries/workOrders/fieldJobs.js";
import { getFeatureUsage } from "../../queries/featureUsage.js";
import { findMapArea } from "../../queries/mapArea.js";
import { getMemberLabels } from "../../queries/namesakes.js";
import { findOrganization } from "../../queries/accounts/organizations.js";
import { listRestores } from "../../queries/restores.js";

const FIELD_FEATURE_NAMES = ["comments", "conditionRatings", "timesheets"];

export function createMeRouter({ db, settings }) {
  const router = Router();

  router.get("/", (req, res) => {
    const { orgId } = req.member;
    const organization = findOrganization(db, orgId);
    res.json({
      member: req.member,
      organization: {
        ...organization,
        packedTimeZone: packTimeZone(organization.timeZone),
        restores: listRestores(db, orgId),
      },
    });
  });

  router.get("/map", (req, res) => {
    res.json({
      area: findMapArea(db, req.member.orgId),
      browserKey: settings.googleMapsBrowserKey ?? null,
      mapId: settings.googleMapsMapId ?? null,
    });
  });

  router.get("/features", (req, res) => {
    const usage = getFeatureUsage(db, req.member.orgId);
    res.json(
      isOfficeMember(req.member) ? usage : pick(usage, FIELD_FEATURE_NAMES),
    );
  });

  // Empty unless crews may start jobs, because a field worker otherwise has no need of the staff list.
  router.get("/coworkers", (req, res) => {
    const { orgId } = req.member;
    const query = parseInput(coworkerListQuerySchema, req.query);
    const { items, nextCursor } = findOrganization(db, orgId)
      .fieldCanCreateOrders
      ? listCoworkers(db, orgId, query)
      : { items: [], nextCursor: null };
    const labels = getMemberLabels(db, orgId, { showsContacts: false });
    res.json({
      items: items.map((member) => ({
        ...member,
        label: labels.get(member.id),
      })),
      nextCursor,
    });
  });

  return router;
}

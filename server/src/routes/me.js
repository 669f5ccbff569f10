import { Router } from "express";

import { findMapArea } from "../queries/mapArea.js";
import { findOrganization } from "../queries/organizations.js";

export function createMeRouter({ db, settings }) {
  const router = Router();

  router.get("/", (req, res) => {
    res.json({
      member: req.member,
      organization: findOrganization(db, req.member.orgId),
    });
  });

  router.get("/map", (req, res) => {
    res.json({
      area: findMapArea(db, req.member.orgId),
      browserKey: settings.googleMapsBrowserKey ?? null,
      mapId: settings.googleMapsMapId ?? null,
    });
  });

  return router;
}

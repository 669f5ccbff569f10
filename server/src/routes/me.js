import { Router } from "express";

import { findMapArea } from "../queries/mapArea.js";
import { findOrganization } from "../queries/organizations.js";
import { listRestores } from "../queries/restores.js";

export function createMeRouter({ db, settings }) {
  const router = Router();

  router.get("/", (req, res) => {
    const { orgId } = req.member;
    res.json({
      member: req.member,
      organization: {
        ...findOrganization(db, orgId),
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

  return router;
}

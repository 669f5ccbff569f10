import { materialListQuerySchema } from "@townkeep/domain/schemas/logEntries.js";
import { parseInput } from "@townkeep/domain/schemas/parseInput.js";
import { Router } from "express";

import { listMaterials } from "../../queries/stock/materials.js";

export function createMaterialsRouter({ db }) {
  const router = Router();

  router.get("/", (req, res) => {
    res.json(
      listMaterials(
        db,
        req.member.orgId,
        parseInput(materialListQuerySchema, req.query),
      ),
    );
  });

  return router;
}

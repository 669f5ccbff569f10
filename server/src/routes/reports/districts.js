import { requireRecord } from "@townkeep/domain/errors.js";
import { parseInput } from "@townkeep/domain/schemas/parseInput.js";
import {
  buildListQuerySchema,
  searchTextSchema,
} from "@townkeep/domain/schemas/queryParameters.js";
import { Router } from "express";

import { requirePermission } from "../../middleware/requirePermission.js";
import {
  countOrdersByDistrict,
  findDistrict,
  listDistricts,
} from "../../queries/reports/districts.js";

const listQuerySchema = buildListQuerySchema({ q: searchTextSchema });

export function createDistrictsRouter({ db }) {
  const router = Router();
  router.use(requirePermission("manageWorkOrders"));

  router.get("/", (req, res) => {
    const query = parseInput(listQuerySchema, req.query);
    res.json(listDistricts(db, req.member.orgId, query));
  });

  router.get("/summary", (req, res) => {
    res.json(countOrdersByDistrict(db, req.member.orgId));
  });

  router.get("/:id", (req, res) => {
    res.json(requireRecord(findDistrict(db, req.member.orgId, req.params.id)));
  });

  return router;
}

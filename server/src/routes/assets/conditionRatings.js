import {
  conditionRatingListQuerySchema,
  createConditionRatingSchema,
} from "@townkeep/domain/schemas/conditionRatings.js";
import { parseInput } from "@townkeep/domain/schemas/parseInput.js";
import { Router } from "express";

import { requireAssetAccess } from "../../middleware/requireAssetAccess.js";
import { createConditionRating } from "../../operations/assets/conditionRatings.js";
import { presentConditionRating } from "../../presenters/assets.js";
import { listConditionRatings } from "../../queries/assets/conditionRatings.js";
import { sendCreateResult } from "../../utils/responses.js";

export function createConditionRatingsRouter(context) {
  const { db, runTransaction } = context;
  const router = Router();

  router.get("/", requireAssetAccess(context), (req, res) => {
    const query = parseInput(conditionRatingListQuerySchema, req.query);
    const page = listConditionRatings(db, req.member.orgId, query);
    res.json({
      ...page,
      items: page.items.map((item) => presentConditionRating(req.member, item)),
    });
  });

  router.post("/", async (req, res) => {
    const input = parseInput(createConditionRatingSchema, req.body);
    sendCreateResult(
      res,
      await runTransaction(() =>
        createConditionRating(context, req.member, input),
      ),
    );
  });

  return router;
}

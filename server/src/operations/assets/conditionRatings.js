import { createFieldError, requireRecord } from "@townkeep/domain/errors.js";
import moment from "moment-timezone";

import { findAsset } from "../../queries/assets/assets.js";
import {
  findConditionRating,
  insertConditionRating,
} from "../../queries/assets/conditionRatings.js";
import { findOrganization } from "../../queries/accounts/organizations.js";
import { clampSavedAt, clampTimestampToNow } from "../../utils/timestamps.js";
import { assertCanUseAssets } from "./assetAccess.js";
import { createOnce } from "../shared/createOnce.js";
import { recordAudit } from "../shared/recordAudit.js";
import { requireWorkOrder } from "../workOrders/workOrderAccess.js";

// Whoever works on an order may rate its asset, whatever `fieldCanUseAssets` says.
function assertCanRate(context, actor, { assetId, workOrderId, savedAt }) {
  if (!workOrderId) assertCanUseAssets(context, actor, savedAt);
  requireRecord(findAsset(context.db, actor.orgId, assetId));
  if (!workOrderId) return;
  const asOf = clampSavedAt(savedAt, context.clock);
  if (requireWorkOrder(context, actor, workOrderId, asOf).assetId !== assetId)
    throw createFieldError(
      "workOrderId",
      "That work order is not on this asset.",
    );
}

// A date stands for the end of that day, so a rating dated today follows this morning's.
function getRatingTime({ db, clock }, orgId, { at, savedAt }) {
  if (!at || at.includes("T")) return clampTimestampToNow(at ?? savedAt, clock);
  const { timeZone } = findOrganization(db, orgId);
  const endOfDay = moment.tz(at, timeZone).endOf("day").toISOString();
  return clampTimestampToNow(endOfDay, clock);
}

export function createConditionRating(context, actor, input) {
  const { db, clock } = context;
  const { orgId } = actor;
  const { assetId, condition, workOrderId } = input;
  const getCondition = () => findAsset(db, orgId, assetId).condition;

  return createOnce(context, actor, {
    recordType: "conditionRating",
    id: input.id,
    create(id) {
      assertCanRate(context, actor, input);
      const previousCondition = getCondition();
      insertConditionRating(db, orgId, {
        id,
        assetId,
        condition,
        workOrderId,
        at: getRatingTime(context, orgId, input),
        createdBy: actor.id,
        createdAt: clock.now(),
      });
      recordAudit(context, actor, {
        recordType: "asset",
        recordId: assetId,
        action: "update",
        before: { condition: previousCondition },
        after: { condition: getCondition(), conditionRatingId: id },
      });
    },
    find: (id) => findConditionRating(db, orgId, id),
  });
}

/** Many records in one transaction, through the server's own operations. */
import { createAssetSchema } from "@townkeep/domain/schemas/assets.js";
import { createWorkOrderSchema } from "@townkeep/domain/schemas/workOrders.js";
import { createAsset } from "@townkeep/server/src/operations/assets/assets.js";
import { createWorkOrder } from "@townkeep/server/src/operations/workOrders/workOrders.js";
import times from "lodash/times.js";

import { TEST_POSITION } from "./factories.js";

export function insertManyAssets({ context }, { member }, count) {
  const input = createAssetSchema.parse({
    name: "Streetlight",
    type: "lighting",
    ...TEST_POSITION,
  });
  return context.runTransaction(() =>
    times(count, () => createAsset(context, member, input)),
  );
}

export function insertManyWorkOrders({ context }, { member }, count, fields) {
  const input = createWorkOrderSchema.parse({
    title: "Patch pothole",
    category: "road",
    priority: "normal",
    ...TEST_POSITION,
    ...fields,
  });
  return context.runTransaction(() =>
    times(count, () => createWorkOrder(context, member, input)),
  );
}

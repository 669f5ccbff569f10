import { z } from "zod/v3";

import { MAX_BATCH_SIZE } from "../limits.js";
import { createIdSetSchema } from "./fields.js";

/** Without `ids`, all of the caller's notifications are marked. */
export const markNotificationsReadSchema = z.object({
  ids: createIdSetSchema(MAX_BATCH_SIZE, "notifications").optional(),
});

import { z } from "zod/v3";

import { MAX_ASSIGNEES } from "../limits.js";
import {
  allowBlank,
  createIdSetSchema,
  dateSchema,
  idSchema,
} from "./fields.js";
import { createCommaListSchema } from "./queryParameters.js";

export const daySheetQuerySchema = z.object({
  memberIds: createCommaListSchema(idSchema).pipe(
    createIdSetSchema(MAX_ASSIGNEES, "people"),
  ),
  dueFrom: allowBlank(dateSchema),
  dueTo: allowBlank(dateSchema),
});

import { z } from "zod/v3";

import { MAX_INVOICE_NUMBER } from "../limits.js";
import { createIntegerSchema } from "./fields.js";

const nextNumberSchema = createIntegerSchema({
  min: 1,
  max: MAX_INVOICE_NUMBER,
});

export const confirmRestoreSchema = z.object({
  nextInvoiceNo: nextNumberSchema,
  nextWorkOrderNo: nextNumberSchema,
  nextIssueNo: nextNumberSchema.default(1),
});

import { z } from "zod/v3";

import { MAX_AMOUNT } from "../limits.js";
import { toAmount, toCents } from "../money.js";
import {
  allowBlank,
  buildCreateSchema,
  buildExpectedSchema,
  createDecimalSchema,
  createTextSchema,
  dateSchema,
} from "./fields.js";

const paymentFields = {
  amount: createDecimalSchema({ max: MAX_AMOUNT }).pipe(
    z
      .number()
      .positive("Enter an amount above 0.")
      .refine(
        (amount) => toAmount(toCents(amount)) === amount,
        "Use at most 2 decimals.",
      ),
  ),
  date: allowBlank(dateSchema),
  reference: allowBlank(createTextSchema()),
};

export const createPaymentSchema = buildCreateSchema({
  ...paymentFields,
  expected: buildExpectedSchema(["balance"]).optional(),
});

export function createPaymentFormSchema(today) {
  return z.object({
    ...paymentFields,
    date: dateSchema.refine(
      (date) => date <= today,
      "Choose today or an earlier day.",
    ),
  });
}

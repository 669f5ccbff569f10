import { buildCreateSchema, createRequiredTextSchema } from "./fields.js";

export const createPairingSchema = buildCreateSchema({
  name: createRequiredTextSchema("Enter the app's name."),
});

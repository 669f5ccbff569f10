import { buildCreateSchema, createRequiredTextSchema } from "./fields.js";
import { buildListQuerySchema } from "./queryParameters.js";

export const createPairingSchema = buildCreateSchema({
  name: createRequiredTextSchema("Enter the app's name."),
});

export const pairingListQuerySchema = buildListQuerySchema();

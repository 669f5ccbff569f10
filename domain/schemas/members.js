import { ROLE_LABELS } from "../enums.js";
import {
  allowBlank,
  booleanSchema,
  buildCreateSchema,
  buildPatchSchema,
  createEnumSchema,
  createRequiredTextSchema,
  createTextSchema,
  emailSchema,
  hourlyRateSchema,
  percentSchema,
} from "./fields.js";
import {
  booleanParameterSchema,
  buildListQuerySchema,
  searchTextSchema,
} from "./queryParameters.js";

const roleSchema = createEnumSchema(ROLE_LABELS, "Choose a role.");

const memberFields = {
  name: createRequiredTextSchema("Enter a name."),
  email: allowBlank(emailSchema),
  phone: allowBlank(createTextSchema(50)),
  role: roleSchema.default("field"),
  hourlyRate: hourlyRateSchema,
  employeeId: allowBlank(createTextSchema(50)),
  jobTitle: allowBlank(createTextSchema()),
  fringePct: allowBlank(percentSchema),
  overtimeFringePct: allowBlank(percentSchema),
  active: booleanSchema.default(true),
};

export const createMemberSchema = buildCreateSchema(memberFields);

/** `priceEarlierWork` applies the rate to the member's unpriced, uninvoiced entries. */
export const patchMemberSchema = buildPatchSchema({
  ...memberFields,
  priceEarlierWork: booleanSchema,
});

export const memberListQuerySchema = buildListQuerySchema({
  q: searchTextSchema,
  role: allowBlank(roleSchema),
  active: booleanParameterSchema,
});

import { MAX_ASSIGNEES } from "../limits.js";
import {
  buildCreateSchema,
  buildPatchSchema,
  createIdSetSchema,
  createRequiredTextSchema,
} from "./fields.js";
import { buildListQuerySchema, searchTextSchema } from "./queryParameters.js";

const crewFields = {
  name: createRequiredTextSchema("Enter a name."),
  memberIds: createIdSetSchema(MAX_ASSIGNEES, "people"),
  equipmentIds: createIdSetSchema(MAX_ASSIGNEES, "equipment items").default([]),
};

export const createCrewSchema = buildCreateSchema({
  ...crewFields,
  memberIds: crewFields.memberIds.refine(
    (ids) => ids.length > 0,
    "Choose at least one person.",
  ),
});

export const patchCrewSchema = buildPatchSchema(crewFields);

export const crewListQuerySchema = buildListQuerySchema({
  q: searchTextSchema,
});

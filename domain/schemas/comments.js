import { z } from "zod/v3";

import {
  EMPTY_COMMENT_MESSAGE,
  hasCommentContent,
  THREAD_FIELD_NAMES,
} from "../comments.js";
import {
  allowBlank,
  booleanSchema,
  buildCreateSchema,
  buildPatchSchema,
  idSchema,
  longTextSchema,
  photoKeysSchema,
  timestampSchema,
} from "./fields.js";
import { mediaKeysSchema } from "./media.js";
import { buildListQuerySchema } from "./queryParameters.js";

const EMPTY_COMMENT_ISSUE = { path: ["text"], message: EMPTY_COMMENT_MESSAGE };

const threadFields = Object.fromEntries(
  THREAD_FIELD_NAMES.map((fieldName) => [fieldName, allowBlank(idSchema)]),
);

function validateThread(values, context) {
  if (THREAD_FIELD_NAMES.filter((name) => values[name]).length === 1) return;
  context.addIssue({
    code: "custom",
    path: ["workOrderId"],
    message: `Send exactly one of ${THREAD_FIELD_NAMES.join(", ")}.`,
  });
}

const contentFields = {
  text: longTextSchema,
  mediaKeys: mediaKeysSchema.default([]),
  mediaFollows: booleanSchema.optional(),
};

export const createCommentSchema = buildCreateSchema({
  ...threadFields,
  ...contentFields,
  savedAt: timestampSchema.optional(),
})
  .superRefine(validateThread)
  .refine(hasCommentContent, EMPTY_COMMENT_ISSUE);

export const patchCommentSchema = buildPatchSchema(contentFields);

export const commentListQuerySchema =
  buildListQuerySchema(threadFields).superRefine(validateThread);

/** The app's form, which holds photos and PDFs apart. */
export const commentFormSchema = buildCreateSchema({
  text: contentFields.text,
  photoKeys: photoKeysSchema,
  files: z.array(
    z.object({ key: idSchema, name: z.string(), size: z.number() }),
  ),
}).refine(
  ({ text, photoKeys, files }) =>
    hasCommentContent({ text, mediaKeys: [...photoKeys, ...files] }),
  EMPTY_COMMENT_ISSUE,
);

import { z } from "zod/v3";

import { CHECKLIST_RESULT_LABELS } from "../checklists.js";
import {
  allowBlank,
  booleanSchema,
  buildPatchSchema,
  createEnumSchema,
  createTextSchema,
  photoKeysSchema,
} from "./fields.js";

const MAX_NOTE_LENGTH = 1000;

const noteSchema = createTextSchema(MAX_NOTE_LENGTH);

export const patchChecklistItemSchema = buildPatchSchema({
  done: booleanSchema,
  result: createEnumSchema(
    CHECKLIST_RESULT_LABELS,
    "Choose pass, fail or not_applicable.",
  ).nullable(),
  note: allowBlank(noteSchema),
  addPhotoKeys: photoKeysSchema,
  removePhotoKeys: photoKeysSchema,
});

/** The form that fails an item. */
export const failureSchema = z.object({
  note: noteSchema.min(1, "Say what is wrong."),
  photoKeys: photoKeysSchema,
});

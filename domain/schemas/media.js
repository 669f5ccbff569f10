import { MAX_PDFS_PER_RECORD, MAX_PHOTOS_PER_RECORD } from "../limits.js";
import {
  buildCreateSchema,
  createIdSetSchema,
  createTextSchema,
} from "./fields.js";

const MAX_FILE_NAME_LENGTH = 255;

export const uploadSchema = buildCreateSchema({
  fileName: createTextSchema(MAX_FILE_NAME_LENGTH),
});

/** The keys of a record's photos and PDFs. */
export const mediaKeysSchema = createIdSetSchema(
  MAX_PHOTOS_PER_RECORD + MAX_PDFS_PER_RECORD,
  "photos and PDFs",
);

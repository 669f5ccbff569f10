import Database from "better-sqlite3";

import { copyDatabase } from "../db/copyDatabase.js";
import { listAllMedia } from "../queries/media.js";

/** Copies the database to `outputPath`, and returns the `{ id, fileName }` of each upload in that copy. */
export default function snapshotDatabase(db, { outputPath }) {
  copyDatabase(db, outputPath);
  const copy = new Database(outputPath, { readonly: true });
  try {
    return listAllMedia(copy);
  } finally {
    copy.close();
  }
}

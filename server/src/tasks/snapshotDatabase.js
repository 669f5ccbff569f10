import Database from "better-sqlite3";

import { copyDatabase } from "../db/copyDatabase.js";
import { listAllMediaIds } from "../queries/media.js";

/** Copies the database to `outputPath`, and returns the keys of the photos in that copy. */
export default function snapshotDatabase(db, { outputPath }) {
  copyDatabase(db, outputPath);
  const copy = new Database(outputPath, { readonly: true });
  try {
    return listAllMediaIds(copy);
  } finally {
    copy.close();
  }
}

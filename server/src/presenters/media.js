import partition from "lodash/partition.js";

import { findMedia } from "../queries/media.js";

/** Splits `mediaKeys` into `photoKeys` and `files`, the `{ key, name, size }` of each PDF. */
export function presentMedia(db, orgId, mediaKeys) {
  const [pdfs, photos] = partition(
    mediaKeys.map((key) => findMedia(db, orgId, key)),
    "fileName",
  );
  return {
    photoKeys: photos.map(({ id }) => id),
    files: pdfs.map(({ id, fileName, byteCount }) => ({
      key: id,
      name: fileName,
      size: byteCount,
    })),
  };
}

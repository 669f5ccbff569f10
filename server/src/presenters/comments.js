import { presentMedia } from "./media.js";

/** Adds `photoKeys` and `files`. A deleted or partial record has no `mediaKeys`, and stays as it is. */
export function presentComment(db, orgId, comment) {
  return comment.mediaKeys
    ? { ...comment, ...presentMedia(db, orgId, comment.mediaKeys) }
    : comment;
}

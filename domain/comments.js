/** A comment has exactly one of these fields, which names the record whose thread it is in. */
export const THREAD_FIELD_NAMES = [
  "workOrderId",
  "issueId",
  "assetId",
  "invoiceId",
];

export const EMPTY_COMMENT_MESSAGE =
  "Write something, or attach a photo or a PDF.";

export function getThreadFieldName(comment) {
  return THREAD_FIELD_NAMES.find((fieldName) => comment[fieldName]);
}

/** The filter that lists the thread of `comment`, such as `{ assetId }`. */
export function getThreadFilter(comment) {
  const fieldName = getThreadFieldName(comment);
  return fieldName ? { [fieldName]: comment[fieldName] } : {};
}

/** `mediaFollows` is set by a client that attaches its uploads in later requests. */
export function hasCommentContent({ text, mediaKeys, mediaFollows }) {
  return Boolean(text || mediaKeys.length > 0 || mediaFollows);
}

/** A record's uploads and linked photos, in the form that Photo takes. `copyId` names the offline copy. */
export function listPhotos({ id, photoKeys = [], photoUrls = [] }) {
  return [
    ...photoKeys.map((key) => ({ key, copyId: key })),
    ...photoUrls.map((url, index) => ({ url, copyId: `${id}-${index}` })),
  ];
}

/** The keys of a record's or a form's photos and PDFs. */
export function listMediaKeys({ photoKeys = [], files = [] }) {
  return [...photoKeys, ...files.map(({ key }) => key)];
}

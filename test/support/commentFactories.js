import { buildUploadForm } from "./factories.js";

/** Starts like a PDF, and holds bytes that a text conversion would damage. */
export const PDF_BYTES = Buffer.from(
  "%PDF-1.7\r\n\xe2\xe3\0\xff\n%%EOF",
  "latin1",
);

/** Returns the new PDF's key. */
export async function uploadPdf(client, fileName = "permit.pdf") {
  const form = buildUploadForm(PDF_BYTES, {}, fileName);
  return (await client.post("/media", form)).key;
}

/** `fields` must name the thread. */
export function postComment(client, fields) {
  return client.post("/comments", { text: "Which gate?", ...fields });
}

export async function listComments(client, thread) {
  return (await client.get("/comments", thread)).items;
}

/** The client's notifications of `kind` about the record `recordId`. */
export async function listNotices(client, { kind, recordId }) {
  const { items } = await client.get("/notifications");
  return items.filter(
    (item) => item.kind === kind && item.recordId === recordId,
  );
}

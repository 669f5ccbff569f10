import { buildUploadForm } from "./factories.js";

/** `content` is text, a Buffer, or an array of lines. */
export function buildImportForm(content, options, fileName = "records.csv") {
  return buildUploadForm(
    Array.isArray(content) ? content.join("\n") : content,
    { options: JSON.stringify(options) },
    fileName,
  );
}

export function importFile(client, kind, content, options) {
  return client.post(
    "/imports",
    buildImportForm(content, { kind, ...options }),
  );
}

/** The records that a dry run would create from a small file. */
export async function previewRecords(client, kind, content, options) {
  const { firstRows } = await importFile(client, kind, content, {
    ...options,
    dryRun: true,
  });
  return firstRows.map(({ record }) => record);
}

export function getCounts({ created, updated, unchanged, skipped }) {
  return { created, updated, unchanged, skipped };
}

/** The four counts, of which those not in `counts` are 0. */
export function buildCounts(counts) {
  return { created: 0, updated: 0, unchanged: 0, skipped: 0, ...counts };
}

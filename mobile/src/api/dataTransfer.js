import kebabCase from "lodash/kebabCase";

import { UPLOAD_OPTIONS } from "./httpClient";

// The largest file, on a slow connection and behind another import.
const IMPORT_OPTIONS = { ...UPLOAD_OPTIONS, timeout: 600_000 };

function buildImportForm({ file, options }) {
  const form = new FormData();
  form.append("options", JSON.stringify(options));
  form.append("file", file.filePart);
  return form;
}

export function createDataTransferApi(http) {
  return {
    previewImport: (request) =>
      http.post("/imports/preview", buildImportForm(request), IMPORT_OPTIONS),
    importFile: (request) =>
      http.post("/imports", buildImportForm(request), IMPORT_OPTIONS),
    listLatestImports: () => http.get("/imports/latest"),
    undoImport: (id) =>
      http.post(`/imports/${id}/undo`, {}, { timeout: IMPORT_OPTIONS.timeout }),
    getImportProgress: () => http.get("/imports/progress"),
    describeTemplateDownload: (kind) =>
      http.describeDownload(`/imports/templates/${kind}.csv`),
    describeListDownload: (kind, filters, extension = "csv") =>
      http.describeDownload(`/export/${kebabCase(kind)}.${extension}`, filters),
    describeFullExportDownload: () => http.describeDownload("/export"),
  };
}

import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

import { createNetworkError, RequestError } from "../../api/RequestError";

// In points. iOS ignores the HTML's @page margins, and Android ignores this option.
const PDF_MARGINS = { top: 48, right: 48, bottom: 48, left: 48 };

const RESERVED_FILE_NAME_CHARACTERS = /[\\/:*?"<>|#%[\]{}^`]/g;

// A report's name is typed by a user, and a slash in it would name a directory.
function getCacheFile(fileName) {
  return new File(
    Paths.cache,
    fileName.replace(RESERVED_FILE_NAME_CHARACTERS, "-"),
  );
}

// expo-file-system discards the response body, and reports the status only in its message.
function toRequestError(downloadError) {
  const status = downloadError.message.match(/has status:? (\d{3})/)?.[1];
  if (!status) return createNetworkError();
  return new RequestError({
    status: Number(status),
    code: "download_failed",
    message:
      "The server could not send that file. Try again, or tell your administrator.",
  });
}

function shareFile(file, mimeType) {
  return shareAsync(file.uri, { mimeType, dialogTitle: file.name });
}

export const documents = {
  async sharePdf({ html, fileName }) {
    const { uri } = await printToFileAsync({ html, margins: PDF_MARGINS });
    const file = getCacheFile(fileName);
    await new File(uri).move(file, { overwrite: true });
    await shareFile(file, "application/pdf");
  },

  async shareText({ text, fileName, mimeType }) {
    const file = getCacheFile(fileName);
    file.create({ overwrite: true });
    file.write(text);
    await shareFile(file, mimeType);
  },

  async shareDownload({ uri, headers, fileName, mimeType }) {
    const file = await File.downloadFileAsync(uri, getCacheFile(fileName), {
      headers,
      idempotent: true,
    }).catch((error) => {
      throw toRequestError(error);
    });
    await shareFile(file, mimeType);
  },

  async pickFile() {
    const { canceled, assets } = await getDocumentAsync();
    if (canceled) return null;
    const { uri, name, size, mimeType } = assets[0];
    return {
      name,
      size,
      filePart: { uri, name, type: mimeType ?? "application/octet-stream" },
    };
  },
};

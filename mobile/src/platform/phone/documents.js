import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import {
  createDownloadResumable,
  FileSystemSessionType,
} from "expo-file-system/legacy";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import mapKeys from "lodash/mapKeys";
import noop from "lodash/noop";

import { toRequestError } from "../../api/RequestError";

// In points. iOS ignores the HTML's @page margins, and Android ignores this option.
const PDF_MARGINS = { top: 48, right: 48, bottom: 48, left: 48 };
const LANDSCAPE_PAGE_SIZE = { width: 792, height: 612 };

const RESERVED_FILE_NAME_CHARACTERS = /[\\/:*?"<>|#%[\]{}^`]/g;

// A report's name is typed by a user, and a slash in it would name a directory.
function getCacheFile(fileName) {
  return new File(
    Paths.cache,
    fileName.replace(RESERVED_FILE_NAME_CHARACTERS, "-"),
  );
}

// File.downloadFileAsync reports no headers, and on Android the plain downloadAsync never settles
// if the connection drops during the body.
async function downloadToFile({ uri, headers }, file) {
  const response = await createDownloadResumable(uri, file.uri, {
    headers,
    // A background session on iOS waits for a connection instead of failing.
    sessionType: FileSystemSessionType.FOREGROUND,
  }).downloadAsync();
  return {
    status: response.status,
    headers: mapKeys(response.headers, (value, name) => name.toLowerCase()),
    data: response.status < 400 ? null : JSON.parse(await file.text()),
  };
}

function shareFile(file, mimeType) {
  return shareAsync(file.uri, { mimeType, dialogTitle: file.name });
}

export const documents = {
  async sharePdf({ html, fileName, isLandscape }) {
    const { uri } = await printToFileAsync({
      html,
      margins: PDF_MARGINS,
      ...(isLandscape && LANDSCAPE_PAGE_SIZE),
    });
    const file = getCacheFile(fileName);
    await new File(uri).move(file, { overwrite: true });
    await shareFile(file, "application/pdf");
  },

  addPrintHandler: () => noop,

  async shareText({ text, fileName, mimeType }) {
    const file = getCacheFile(fileName);
    file.create({ overwrite: true });
    file.write(text);
    await shareFile(file, mimeType);
  },

  async shareDownload({ fileName, mimeType, ...download }) {
    const file = getCacheFile(fileName);
    const response = await downloadToFile(download, file).catch(() => null);
    const error = toRequestError(response);
    if (error) throw error;
    await shareFile(file, mimeType);
  },

  async pickFile(type = "*/*") {
    const { canceled, assets } = await getDocumentAsync({ type });
    if (canceled) return null;
    const { uri, name, size, mimeType } = assets[0];
    return {
      uri,
      name,
      size,
      filePart: { uri, name, type: mimeType ?? "application/octet-stream" },
    };
  },
};

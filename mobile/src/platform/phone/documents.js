import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

import { createNetworkError } from "../../api/RequestError";

// In points. iOS ignores the HTML's @page margins, and Android ignores this option.
const PDF_MARGINS = { top: 48, right: 48, bottom: 48, left: 48 };

function shareFile(file, mimeType) {
  return shareAsync(file.uri, { mimeType, dialogTitle: file.name });
}

export const documents = {
  async sharePdf({ html, fileName }) {
    const { uri } = await printToFileAsync({ html, margins: PDF_MARGINS });
    const file = new File(Paths.cache, fileName);
    await new File(uri).move(file, { overwrite: true });
    await shareFile(file, "application/pdf");
  },

  async shareText({ text, fileName, mimeType }) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(text);
    await shareFile(file, mimeType);
  },

  async shareDownload({ uri, headers, fileName, mimeType }) {
    const file = await File.downloadFileAsync(
      uri,
      new File(Paths.cache, fileName),
      { headers, idempotent: true },
    ).catch(() => {
      throw createNetworkError();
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

import { getDocumentAsync } from "expo-document-picker";

import { fetchBlob } from "./blobs";

const PRINT_FRAME_ID = "print-frame";
const OBJECT_URL_LIFETIME_MS = 60_000;
const IMAGE_TIMEOUT_MS = 8000;

function saveBlob(blob, fileName) {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
}

/** Browsers name a saved PDF after a title: some the frame's, and some the top page's. */
function printFrame({ contentWindow, contentDocument }, fileName) {
  const pageTitle = document.title;
  const baseName = fileName.replace(/\.pdf$/, "");
  document.title = baseName;
  contentDocument.title = baseName;
  contentWindow.addEventListener("afterprint", () => {
    document.title = pageTitle;
  });
  contentWindow.print();
}

const printHandlers = new Set();

function handlePrintShortcut(event) {
  const { ctrlKey, metaKey, altKey, shiftKey, key } = event;
  const hasOnlyCommandKey = (ctrlKey || metaKey) && !altKey && !shiftKey;
  if (!hasOnlyCommandKey || key.toLowerCase() !== "p") return;
  const handler = [...printHandlers].findLast(({ isActive }) => isActive());
  if (!handler) return;
  event.preventDefault();
  handler.print();
}

export const documents = {
  /** expo-print would print the app's own page, so the HTML is printed from a frame. */
  async sharePdf({ html, fileName }) {
    document.getElementById(PRINT_FRAME_ID)?.remove();
    const frame = Object.assign(document.createElement("iframe"), {
      id: PRINT_FRAME_ID,
      srcdoc: html,
      sandbox: "allow-same-origin allow-modals",
      style: "position: fixed; width: 0; height: 0; visibility: hidden",
    });
    await new Promise((resolve) => {
      frame.onload = resolve;
      setTimeout(resolve, IMAGE_TIMEOUT_MS);
      document.body.append(frame);
    });
    // print() waits for every image, and the host of a resident's photo may never answer.
    if (frame.contentDocument.readyState === "interactive")
      frame.contentWindow.stop();
    printFrame(frame, fileName);
  },

  addPrintHandler(handler) {
    printHandlers.add(handler);
    // react-native-web's TextInput stops key events from bubbling.
    window.addEventListener("keydown", handlePrintShortcut, { capture: true });
    return () => printHandlers.delete(handler);
  },

  async shareText({ text, fileName, mimeType }) {
    saveBlob(new Blob([text], { type: mimeType }), fileName);
  },

  async shareDownload({ uri, headers, fileName }) {
    saveBlob(await fetchBlob({ uri, headers }), fileName);
  },

  async pickFile(type = "*/*") {
    const { canceled, assets } = await getDocumentAsync({
      type,
      base64: false,
    });
    if (canceled) return null;
    const { uri, name, size, file } = assets[0];
    return { uri, name, size, filePart: file };
  },
};

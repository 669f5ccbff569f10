import { createThumbnail } from "../shared/resizeImage";
import { sharedServices } from "../shared/sharedServices";
import { addPrintStylesheet } from "./addPrintStylesheet";
import { appLifecycle } from "./appLifecycle";
import { fetchBlob, toDataUri } from "./blobs";
import BrowserDateTimeInput from "./BrowserDateTimeInput";
import BrowserMapView from "./BrowserMapView";
import BrowserPhotoView from "./BrowserPhotoView";
import BrowserPicker from "./BrowserPicker";
import { cacheStorage } from "./cacheStorage";
import { documents } from "./documents";
import { loadTextFonts } from "./loadTextFonts";
import { photoPicker } from "./photoPicker";
import { photoStore } from "./photoStore";

async function downloadThumbnail(download, edgePixels) {
  // The page may load another host's photo only as an image, and read it only if that host allows.
  if (!download.headers) return createThumbnail(download.uri, edgePixels);
  const uri = await toDataUri(await fetchBlob(download));
  return edgePixels ? createThumbnail(uri, edgePixels) : uri;
}

export function createBrowserServices() {
  addPrintStylesheet();
  return {
    ...sharedServices,
    defaultServerUrl: window.location.origin,
    canChangeServer: false,
    // Random ids, Web Locks and service workers exist only in a secure context.
    unsupportedReason: window.isSecureContext
      ? null
      : "Townkeep needs a secure connection. Open it at an address that starts with https://.",
    withLock: (name, task) =>
      navigator.locks.request(`townkeep:${name}`, () => task()),
    // An <img> cannot send the token, and the token must not go in a URL.
    loadImageSource: async (download) => ({
      uri: await toDataUri(await fetchBlob(download)),
    }),
    loadTextFonts,
    downloadThumbnail,
    cacheStorage,
    appLifecycle,
    photoPicker,
    photoStore,
    documents,
    DateTimeInput: BrowserDateTimeInput,
    MapView: BrowserMapView,
    PhotoView: BrowserPhotoView,
    Picker: BrowserPicker,
  };
}

/**
 * The services that an entry point hands to registerApp. Only `platform/` imports device libraries.
 *
 * @typedef {object} Services
 * @property {Function} createApi See api/createApi.js.
 * @property {string | null} defaultServerUrl
 * @property {boolean} canChangeServer False in a browser, which uses its own origin.
 * @property {string | null} [unsupportedReason] Shown in place of the app when it cannot run.
 * @property {object} storage AsyncStorage's interface.
 * @property {object} cacheStorage Room for offline copies of any size: AsyncStorage's `getAllKeys`,
 *   `getItem`, `setItem` and `multiRemove`, for keys that are valid file names, and `getValues(keyPrefix)`.
 * @property {() => Promise} loadTextFonts Loads the families in constants/typography.js.
 * @property {() => string} createId A random UUID.
 * @property {(name: string, task: Function) => Promise} withLock Runs tasks of one name serially.
 * @property {object} network `subscribe(serverUrl, onChange)` reports the connectivity hint.
 * @property {object} appLifecycle `onForeground(listener)`; `preventExit()`; `onUpdateReady(listener)`,
 *   whose listener receives a function that loads the new release;
 *   `onStorageChange(key, listener)`, for writes by another browser tab. Each returns a cleanup function.
 *   Only a browser's has `requestPersistentStorage()`, `reloadIfReachable()`, `runAfterPaint(callback)`,
 *   `appDownloadStore` and `homeScreen`.
 * @property {(runTask: Function) => void} [registerBackgroundTask] Lets a phone's system call `runTask`.
 * @property {object} location `getFix()` resolves to `{ position, failure }`: `{ lat, lng }`, or null with
 *   "denied", "approximate" or "unavailable". `getPosition()` resolves to the position alone.
 * @property {object} photoPicker `takePhoto(limit, formPath)` and `choosePhotos(limit, formPath)`
 *   resolve to `{ uris, unreadableNames, excessNames }`, with the temporary URIs of resized JPEGs.
 *   On a phone, `takeInterruption()` resolves to the `{ formPath, uris }` of a picker that was open
 *   when the system closed the app, or null. `takeRecoveredUris(formPath)` then returns them once.
 * @property {object} photoStore Unsent photos and PDFs: `save(id, uri)`, `getUri(id)`, `getFilePart(id)`,
 *   `remove(id)` and `listIds()`. The getters resolve to null for a missing photo.
 * @property {(download: object) => Promise<object>} loadImageSource An Image source for `{ uri, headers }`.
 * @property {() => Promise} [clearPhotoCache] Deletes the photos that a phone's PhotoView has downloaded.
 * @property {(uri: string) => Promise<string>} createThumbnail A small copy of a local image, as a data URI.
 * @property {(download: object, edgePixels?: number) => Promise<string>} downloadThumbnail A small copy of the image at
 *   `{ uri, headers }`, as a data URI. Another host's image has no `headers`.
 * @property {object} documents `sharePdf({ html, fileName, isLandscape })`,
 *   `shareText({ text, fileName, mimeType })`, `shareDownload({ uri, headers, fileName, mimeType })`,
 *   and `pickFile(mimeType)`, which resolves to `{ uri, name, size, filePart }` or null.
 *   `addPrintHandler({ isActive, print })` takes over Ctrl-P, and returns a cleanup function.
 * @property {(text: string) => Promise} copyText
 * @property {Function} DateTimeInput Props: `mode` ("date" or "time"), `value` (YYYY-MM-DD, HH:mm
 *   or empty), `onChange(value)`, `label`. A half-typed date is reported as text that is not a date.
 * @property {Function} Picker Props: `label`, `options` (`{ value, label }`), `value`, `onChange(value)`, `isDisabled`.
 * @property {Function} PhotoView Props: `source`, `label`, `isThumbnail`, `isExternal` (from another host,
 *   so of any size), `onError()`. It fills its parent.
 * @property {Function} MapView Props: `bounds` (fitted whenever it changes), `markers`
 *   (`{ key, lat, lng, count, label, onPress }`), `settings` (GET /me/map), `isReadOnly`, `onPress(position)`,
 *   `onViewportChange({ bounds, zoom })`, `onLoad()`, and `onError(reason)`, where the reason
 *   "notConfigured" means that there is no key.
 */
import { createContext, useContext } from "react";

export const RuntimeContext = createContext(null);

/** The services together with the stores built on them (see store/createRuntime.js). */
export function useRuntime() {
  return useContext(RuntimeContext);
}

/** @returns {Services} */
export function useServices() {
  return useRuntime().services;
}

import AsyncStorage from "@react-native-async-storage/async-storage";
import { MAX_PHOTOS_PER_RECORD } from "@townkeep/domain/limits.js";
import { reloadAppAsync } from "expo";
import { File, Paths } from "expo-file-system";
import { getPendingResultAsync } from "expo-image-picker";
import attempt from "lodash/attempt";
import noop from "lodash/noop";

import { OPEN_PICKER_KEY } from "../../store/storageKeys";
import { photoPicker, resizePickedPhotos } from "../shared/photoPicker";

// The native module receives its result only after the new activity has resumed.
const PENDING_RESULT_DELAY_MS = 1000;

// The picker copies each photo into the cache directory. Any other URI is the user's own file.
function deleteOriginals({ originalUris }) {
  for (const uri of originalUris) {
    if (uri.startsWith(Paths.cache.uri)) attempt(() => new File(uri).delete());
  }
}

async function readPendingPhotoUris() {
  await new Promise((resolve) => setTimeout(resolve, PENDING_RESULT_DELAY_MS));
  const result = await getPendingResultAsync().catch(() => null);
  const selection = await resizePickedPhotos(result, MAX_PHOTOS_PER_RECORD);
  deleteOriginals(selection);
  return selection.uris;
}

// Full storage must not keep the camera from opening.
function storeOpenPicker(formPath, uris = []) {
  return AsyncStorage.setItem(
    OPEN_PICKER_KEY,
    JSON.stringify({ formPath, uris }),
  ).catch(noop);
}

/**
 * The photoPicker service, with recovery from two things that Android does behind the camera:
 * - It ends the process, and the photo is lost.
 * - It destroys only the activity. The photo is kept as a pending result, but the launch never
 *   settles, and the native module cancels every later launch until the app is reloaded.
 */
export function createPhonePhotoPicker() {
  let hasUnsettledLaunch = false;
  let interruption = null;

  async function launchPicker(pickPhotos, limit, formPath) {
    await storeOpenPicker(formPath);
    hasUnsettledLaunch = true;
    try {
      const selection = await pickPhotos(limit);
      deleteOriginals(selection);
      return selection;
    } finally {
      hasUnsettledLaunch = false;
      await AsyncStorage.removeItem(OPEN_PICKER_KEY).catch(noop);
    }
  }

  return {
    takePhoto: (limit, formPath) =>
      launchPicker(photoPicker.takePhoto, limit, formPath),
    choosePhotos: (limit, formPath) =>
      launchPicker(photoPicker.choosePhotos, limit, formPath),

    async takeInterruption() {
      const openPicker = JSON.parse(
        await AsyncStorage.getItem(OPEN_PICKER_KEY),
      );
      if (hasUnsettledLaunch) {
        const uris = await readPendingPhotoUris();
        await storeOpenPicker(openPicker?.formPath, uris);
        await reloadAppAsync("The image picker's activity was destroyed");
        return null;
      }
      if (openPicker) await AsyncStorage.removeItem(OPEN_PICKER_KEY);
      interruption = openPicker;
      return interruption;
    },

    takeRecoveredUris(formPath) {
      if (!interruption || interruption.formPath !== formPath) return [];
      const { uris } = interruption;
      interruption = null;
      return uris;
    },
  };
}

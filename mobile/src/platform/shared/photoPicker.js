import { MAX_PHOTO_EDGE_PIXELS } from "@townkeep/domain/limits.js";
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";

import { resizeImage } from "./resizeImage";

// Android's codes for a phone with no camera app, and for a denial of the storage permission that
// the camera also needs before Android 10.
const CAMERA_UNAVAILABLE_CODES = [
  "ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT",
  "ERR_USER_REJECTED_PERMISSIONS",
];

// One at a time, because ten decoded camera images would exhaust a phone's memory.
export async function resizePickedPhotos(result, limit) {
  const assets = result?.assets ?? [];
  const selection = {
    uris: [],
    originalUris: assets.map(({ uri }) => uri),
    unreadableNames: [],
    excessNames: [],
  };
  for (const [index, asset] of assets.entries()) {
    const name = asset.fileName ?? `photo ${index + 1}`;
    if (selection.uris.length >= limit) {
      selection.excessNames.push(name);
      continue;
    }
    try {
      const { uri } = await resizeImage(asset.uri, MAX_PHOTO_EDGE_PIXELS);
      selection.uris.push(uri);
    } catch {
      selection.unreadableNames.push(name);
    }
  }
  return selection;
}

async function choosePhotos(limit) {
  const result = await launchImageLibraryAsync({
    mediaTypes: ["images"],
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
  });
  return resizePickedPhotos(result, limit);
}

export const photoPicker = {
  choosePhotos,

  async takePhoto(limit) {
    if (!(await requestCameraPermissionsAsync()).granted)
      return choosePhotos(limit);
    try {
      const result = await launchCameraAsync({ mediaTypes: ["images"] });
      return await resizePickedPhotos(result, limit);
    } catch (error) {
      if (!CAMERA_UNAVAILABLE_CODES.includes(error.code)) throw error;
      return choosePhotos(limit);
    }
  },
};

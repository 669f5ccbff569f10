import { MAX_PHOTO_EDGE_PIXELS } from "@townkeep/domain/limits.js";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";

const JPEG_QUALITY = 0.8;

// Android's codes for a phone with no camera app, and for a denial of the storage permission that
// the camera also needs before Android 10.
const CAMERA_UNAVAILABLE_CODES = [
  "ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT",
  "ERR_USER_REJECTED_PERMISSIONS",
];

// The picker's own width and height can be zero or ignore EXIF rotation, so the decoded image is measured.
async function resizePhoto(uri) {
  const context = ImageManipulator.manipulate(uri);
  let image = await context.renderAsync();
  if (Math.max(image.width, image.height) > MAX_PHOTO_EDGE_PIXELS) {
    context.resize(
      image.width >= image.height
        ? { width: MAX_PHOTO_EDGE_PIXELS }
        : { height: MAX_PHOTO_EDGE_PIXELS },
    );
    const fullSizeImage = image;
    image = await context.renderAsync();
    fullSizeImage.release();
  }
  const result = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
  });
  image.release();
  context.release();
  return result.uri;
}

// One at a time, because ten decoded camera images would exhaust a phone's memory.
async function resizePickedPhotos(result, limit) {
  const uris = [];
  for (const asset of (result?.assets ?? []).slice(0, limit))
    uris.push(await resizePhoto(asset.uri));
  return uris;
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

  /** Android can end the app while the camera is open, and keeps the photo for its next start. */
  async recoverPhotos(limit) {
    return resizePickedPhotos(await getPendingResultAsync(), limit);
  },
};

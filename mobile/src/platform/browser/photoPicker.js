import { getDocumentAsync } from "expo-document-picker";

import {
  photoPicker as sharedPhotoPicker,
  resizePickedPhotos,
} from "../shared/photoPicker";

export const photoPicker = {
  ...sharedPhotoPicker,

  /** In a browser, expo-image-picker rejects a whole selection for one file that is not an image. */
  async choosePhotos(limit) {
    const { assets } = await getDocumentAsync({
      type: "image/*",
      multiple: limit > 1,
      base64: false,
    });
    return resizePickedPhotos(
      { assets: assets?.map(({ uri, name }) => ({ uri, fileName: name })) },
      limit,
    );
  },
};

import { randomUUID } from "expo-crypto";
import { File, Paths } from "expo-file-system";

import { createThumbnail } from "../shared/resizeImage";

/** The image manipulator reads only local files, so the image is downloaded first. */
export async function downloadThumbnail({ uri, headers }, edgePixels) {
  const file = new File(Paths.cache, `${randomUUID()}.jpg`);
  try {
    await File.downloadFileAsync(uri, file, { headers });
    return await createThumbnail(file.uri, edgePixels);
  } finally {
    if (file.exists) file.delete();
  }
}

import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

const JPEG_QUALITY = 0.8;
const THUMBNAIL_EDGE_PIXELS = 320;

/** Saves the image at `uri` as a JPEG within `maxEdgePixels`. Resolves to `{ uri, base64 }`. */
export async function resizeImage(uri, maxEdgePixels, { base64 = false } = {}) {
  const context = ImageManipulator.manipulate(uri);
  // A picker's own width and height can be zero or ignore EXIF rotation, so the decoded image is measured.
  let image = await context.renderAsync();
  if (Math.max(image.width, image.height) > maxEdgePixels) {
    context.resize(
      image.width >= image.height
        ? { width: maxEdgePixels }
        : { height: maxEdgePixels },
    );
    const fullSizeImage = image;
    image = await context.renderAsync();
    fullSizeImage.release();
  }
  const result = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
    base64,
  });
  image.release();
  context.release();
  return result;
}

/** A small copy of the image at `uri`, as a data URI. */
export async function createThumbnail(uri, edgePixels = THUMBNAIL_EDGE_PIXELS) {
  const { base64 } = await resizeImage(uri, edgePixels, {
    base64: true,
  });
  return `data:image/jpeg;base64,${base64}`;
}

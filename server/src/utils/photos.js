import { ApiError, createFieldError } from "@townkeep/domain/errors.js";
import {
  MAX_PHOTO_EDGE_PIXELS,
  MAX_PHOTO_PIXELS,
} from "@townkeep/domain/limits.js";
import PQueue from "p-queue";
import sharp from "sharp";

const THUMBNAIL_EDGE_PIXELS = 320;

// sharp shares libuv's four threads with file access and password hashing, and it holds a
// progressive JPEG or an interlaced PNG in memory whole.
const encodingQueue = new PQueue({ concurrency: 2 });

// Every upload is decoded once, so libvips's operation cache would only hold memory.
sharp.cache(false);
// Uploads are untrusted, so libvips may run no decoder but these two.
sharp.block({ operation: ["VipsForeignLoad"] });
sharp.unblock({
  operation: ["VipsForeignLoadJpegBuffer", "VipsForeignLoadPngBuffer"],
});

// sharp writes no metadata unless asked to, which removes EXIF and its GPS position.
function encodeJpeg(buffer, edgePixels) {
  // The default failOn, "warning", rejects intact photos from some phones' cameras.
  const image = sharp(buffer, { autoOrient: true, failOn: "error" })
    .resize(edgePixels, edgePixels, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" })
    .jpeg({ quality: 82 });
  return encodingQueue.add(() => image.toBuffer());
}

function rejectUnreadablePhoto() {
  throw createFieldError(
    "file",
    "That file is not a readable JPEG or PNG photo.",
  );
}

/** Returns `{ full, thumb }`: upright JPEG buffers without metadata. */
export async function processPhoto(buffer) {
  if (buffer.length === 0) rejectUnreadablePhoto();
  const { width, height } = await sharp(buffer, { limitInputPixels: false })
    .metadata()
    .catch(rejectUnreadablePhoto);
  if (width * height > MAX_PHOTO_PIXELS) {
    throw new ApiError("too_large", {
      message: `A photo can have at most ${MAX_PHOTO_PIXELS / 1e6} megapixels.`,
    });
  }
  const full = await encodeJpeg(buffer, MAX_PHOTO_EDGE_PIXELS).catch(
    rejectUnreadablePhoto,
  );
  return { full, thumb: await encodeJpeg(full, THUMBNAIL_EDGE_PIXELS) };
}

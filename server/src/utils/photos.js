import { ApiError, createFieldError } from "@townkeep/domain/errors.js";
import { formatNumber } from "@townkeep/domain/format.js";
import {
  MAX_PHOTO_EDGE_PIXELS,
  MAX_PHOTO_PIXELS,
} from "@townkeep/domain/limits.js";
import PQueue from "p-queue";
import sharp from "sharp";

const THUMBNAIL_EDGE_PIXELS = 320;

// The decoder holds a strip of whole rows, so its memory grows with the width.
const MAX_SOURCE_EDGE_PIXELS = 20_000;
// A JPEG is reduced while it is decoded, and a PNG is not.
const MAX_PNG_ROW_BYTES = 40_000;
const MAX_PROGRESSIVE_BYTES = 100 * 1024 * 1024;

// sharp shares libuv's four threads with file access and password hashing. The app resizes its
// photos before it sends them, so they never wait behind another program's large ones.
const smallPhotoQueue = new PQueue({ concurrency: 2 });
const largePhotoQueue = new PQueue({ concurrency: 1 });

// Every upload is decoded once, so libvips's operation cache would only hold memory.
sharp.cache(false);
// Uploads are untrusted, so libvips may run no decoder but these two.
sharp.block({ operation: ["VipsForeignLoad"] });
sharp.unblock({
  operation: ["VipsForeignLoadJpeg", "VipsForeignLoadPng"],
});

// sharp writes no metadata unless asked to, which removes EXIF and its GPS position.
function encodeJpeg(source, edgePixels) {
  // The default failOn, "warning", rejects intact photos from some phones' cameras.
  return sharp(source, { autoOrient: true, failOn: "error" })
    .resize(edgePixels, edgePixels, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" })
    .jpeg({ quality: 82 })
    .toBuffer();
}

function rejectUnreadablePhoto() {
  throw createFieldError(
    "file",
    "That file is not a readable JPEG or PNG photo.",
  );
}

function rejectLargePhoto(message) {
  throw new ApiError("too_large", { message });
}

/** A progressive JPEG or an interlaced PNG is held in memory whole. */
function estimateProgressiveBytes({
  format,
  width,
  height,
  channels,
  depth,
  chromaSubsampling,
}) {
  const samplesPerPixel = chromaSubsampling === "4:2:0" ? 2 : channels;
  const bytesPerSample = format === "png" && depth === "uchar" ? 1 : 2;
  return width * height * samplesPerPixel * bytesPerSample;
}

function getMaxWidth({ format, channels, depth }) {
  if (format !== "png") return MAX_SOURCE_EDGE_PIXELS;
  const bytesPerPixel = Math.max(channels, 3) * (depth === "uchar" ? 1 : 2);
  return Math.floor(MAX_PNG_ROW_BYTES / bytesPerPixel);
}

function assertDecodable(metadata) {
  const { width, height, isProgressive } = metadata;
  if (width * height > MAX_PHOTO_PIXELS)
    rejectLargePhoto(
      `A photo can have at most ${MAX_PHOTO_PIXELS / 1e6} megapixels.`,
    );
  const maxWidth = getMaxWidth(metadata);
  if (width > maxWidth || height > MAX_SOURCE_EDGE_PIXELS)
    rejectLargePhoto(
      `A photo of this kind can be at most ${formatNumber(maxWidth)} pixels wide and ${formatNumber(MAX_SOURCE_EDGE_PIXELS)} pixels high.`,
    );
  if (
    isProgressive &&
    estimateProgressiveBytes(metadata) > MAX_PROGRESSIVE_BYTES
  )
    rejectLargePhoto(
      "That photo is too large for a progressive JPEG or an interlaced PNG. Make it smaller, or save it without that option.",
    );
}

/** Returns `{ full, thumb }`: upright JPEG buffers without metadata. `source` is a path or a Buffer. */
export async function processPhoto(source) {
  const metadata = await smallPhotoQueue
    .add(() => sharp(source, { limitInputPixels: false }).metadata())
    .catch(rejectUnreadablePhoto);
  assertDecodable(metadata);

  const isLarge =
    Math.max(metadata.width, metadata.height) > MAX_PHOTO_EDGE_PIXELS;
  return (isLarge ? largePhotoQueue : smallPhotoQueue).add(async () => {
    const full = await encodeJpeg(source, MAX_PHOTO_EDGE_PIXELS).catch(
      rejectUnreadablePhoto,
    );
    return { full, thumb: await encodeJpeg(full, THUMBNAIL_EDGE_PIXELS) };
  });
}

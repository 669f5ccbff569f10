import { formatCount } from "@townkeep/domain/format.js";
import chunk from "lodash/chunk";
import partition from "lodash/partition";

import { listPhotos } from "../utils/photos";
import { markup } from "./markup";
import { renderParagraph } from "./parts";

const DOWNLOAD_CONCURRENCY = 4;
// About 270 dpi at half a page's width.
const LARGE_PHOTO_EDGE_PIXELS = 900;

// A document can send no token and, on iOS, read no local file, so uploads become data URIs.
async function loadPhotoUri({ api, services, photoCopies }, photo) {
  const uri = (await photoCopies.getUri(photo)) ?? photo.url;
  if (uri) return uri;
  const unsentUri = await services.photoStore.getUri(photo.key);
  const thumbnail = unsentUri
    ? services.createThumbnail(unsentUri)
    : services.downloadThumbnail(api.describePhotoDownload(photo.key, "thumb"));
  return thumbnail.catch(() => null);
}

/** For an uploaded photo that is printed as evidence. */
export function loadLargePhotoUri({ api, services }, { key }) {
  return services
    .downloadThumbnail(api.describePhotoDownload(key), LARGE_PHOTO_EDGE_PIXELS)
    .catch(() => null);
}

/** Resolves to the URIs of the photos of `records`, by `copyId`. One that failed to load is null. */
export async function loadPhotoUris(runtime, records, loadUri = loadPhotoUri) {
  const uris = new Map();
  for (const batch of chunk(
    records.flatMap(listPhotos),
    DOWNLOAD_CONCURRENCY,
  )) {
    await Promise.all(
      batch.map(async (photo) =>
        uris.set(photo.copyId, await loadUri(runtime, photo)),
      ),
    );
  }
  return uris;
}

export function renderPhotos(record, photoUris) {
  const [photos, missingPhotos] = partition(listPhotos(record), ({ copyId }) =>
    photoUris.get(copyId),
  );
  const images = photos.map(
    ({ copyId, url }) =>
      markup`<img src="${photoUris.get(copyId)}" alt="${url ?? "Photo"}">`,
  );
  return [
    images.length > 0 && markup`<div class="photos">${images}</div>`,
    missingPhotos.length > 0 &&
      renderParagraph(
        `${formatCount(missingPhotos.length, "photo")} could not be loaded.`,
        "muted",
      ),
  ];
}

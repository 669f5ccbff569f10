import { useQuery } from "@tanstack/react-query";

import { useRuntime } from "../services/RuntimeContext";

/**
 * A query for the Image source of `photo`: `{ key }` for one of ours, unsent or on the server,
 * or `{ url }` for a resident's link, which is loaded without the token.
 */
export function usePhotoSource(photo, size) {
  const { api, services } = useRuntime();

  async function loadSource() {
    if (photo.url) return { uri: photo.url };
    const localUri = await services.photoStore.getUri(photo.key);
    return localUri
      ? { uri: localUri, isLocal: true }
      : services.loadImageSource(api.describePhotoDownload(photo.key, size));
  }

  return useQuery({
    queryKey: ["photoSource", photo, size],
    queryFn: loadSource,
    // A stored photo never changes, but a local file is deleted once it is uploaded.
    staleTime: ({ state }) =>
      state.data && !state.data.isLocal ? "static" : 0,
  });
}

import { useQuery } from "@tanstack/react-query";

import { useRuntime } from "../services/RuntimeContext";

/**
 * A query for the Image source of `photo`: `{ key }` for one of ours, unsent or on the server,
 * or `{ url }` for a resident's link, which is loaded without the token. A thumbnail comes from
 * the photo's offline copy when it has one.
 */
export function usePhotoSource(photo, size) {
  const { api, services, photoCopies } = useRuntime();

  async function loadSource() {
    const copyUri = size === "thumb" && (await photoCopies.getUri(photo));
    if (copyUri) return { uri: copyUri };
    if (photo.url) return { uri: photo.url };
    const localUri = await services.photoStore.getUri(photo.key);
    return localUri
      ? { uri: localUri, isLocal: true }
      : services.loadImageSource(api.describePhotoDownload(photo.key, size));
  }

  return useQuery({
    queryKey: ["photoSource", photo, size],
    queryFn: loadSource,
    // Loaded bytes never change. A local file is deleted once uploaded, and a URL can gain a copy.
    staleTime: ({ state }) =>
      state.data?.uri?.startsWith("data:") && !state.data.isLocal
        ? "static"
        : 0,
  });
}

import { toRequestError } from "../../api/RequestError";

export async function fetchLocalBlob(uri) {
  return (await fetch(uri)).blob();
}

async function fetchResponse({ uri, headers }) {
  const response = await fetch(uri, { headers });
  return {
    status: response.status,
    headers: Object.fromEntries(response.headers),
    data: await (response.ok ? response.blob() : response.json()),
  };
}

/** Downloads a file from the server, or rejects with a RequestError. */
export async function fetchBlob(download) {
  const response = await fetchResponse(download).catch(() => null);
  const error = toRequestError(response);
  if (error) throw error;
  return response.data;
}

/** Unlike an object URL, a data URI is freed by garbage collection. */
export function toDataUri(blob) {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

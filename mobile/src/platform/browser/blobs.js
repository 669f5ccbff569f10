import { createNetworkError, RequestError } from "../../api/RequestError";

export async function fetchBlob({ uri, headers }) {
  try {
    const response = await fetch(uri, { headers });
    if (response.ok) return await response.blob();
    throw new RequestError({
      ...(await response.json()),
      status: response.status,
    });
  } catch (error) {
    throw error instanceof RequestError ? error : createNetworkError();
  }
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

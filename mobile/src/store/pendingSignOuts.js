import { readEntries, removeKeys, SIGN_OUT_PREFIX } from "./storageKeys";

/** Sessions that have ended on this device, kept until their server has revoked them. */
export function createPendingSignOuts({ api, storage }) {
  async function revokeSession([key, credentials]) {
    try {
      await api.signOut(credentials);
    } catch (error) {
      // 401 means that the session had already ended.
      if (error.status !== 401) return;
    }
    await removeKeys(storage, [key]);
  }

  return {
    add: ({ serverUrl, token }) =>
      storage.setItem(
        `${SIGN_OUT_PREFIX}${token}`,
        JSON.stringify({ serverUrl, token }),
      ),

    async send() {
      const entries = await readEntries(storage, SIGN_OUT_PREFIX);
      await Promise.all(entries.map(revokeSession));
    },
  };
}

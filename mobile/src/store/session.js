import isEqual from "lodash/isEqual";
import noop from "lodash/noop";
import pick from "lodash/pick";
import { createStore } from "zustand";

import { SESSION_KEY } from "./storageKeys";

const SIGNED_OUT = { token: null, member: null, organization: null };

export function getSessionKind({ token, member }) {
  if (member) return "member";
  return token ? "noMembership" : "signedOut";
}

export function createSessionStore(defaultServerUrl) {
  return createStore(() => ({
    ...SIGNED_OUT,
    serverUrl: defaultServerUrl,
    signOutMessage: null,
  }));
}

/**
 * The actions on the session `store`. `memberData.load(session)` runs before a member's
 * screens show, and `memberData.clear()` after their session ends.
 */
export function createSession({ store, api, storage, memberData }) {
  async function readStoredSession() {
    return JSON.parse(await storage.getItem(SESSION_KEY));
  }

  function writeStoredSession(changes) {
    const session = pick({ ...store.getState(), ...changes }, [
      "serverUrl",
      ...Object.keys(SIGNED_OUT),
    ]);
    return storage.setItem(SESSION_KEY, JSON.stringify(session));
  }

  async function activateSession(session) {
    const current = store.getState();
    if (session.member && session.member.id !== current.member?.id) {
      await memberData.load({ ...current, ...session });
    }
    store.setState({ ...session, signOutMessage: null });
  }

  async function fetchProfile(token) {
    try {
      return await api.getProfile(token);
    } catch (error) {
      if (error.code !== "no_membership") throw error;
      return { member: null, organization: null };
    }
  }

  async function endSession({ signOutMessage = null } = {}) {
    store.setState({ ...SIGNED_OUT, signOutMessage });
    await Promise.all([memberData.clear(), writeStoredSession(SIGNED_OUT)]);
  }

  return {
    store,

    async restore() {
      const session = await readStoredSession();
      if (session) await activateSession(session);
    },

    async start(token) {
      const session = { token, ...(await fetchProfile(token)) };
      if (store.getState().token) await endSession();
      await writeStoredSession(session);
      await activateSession(session);
    },

    async refreshProfile() {
      const { token } = store.getState();
      if (!token) return;
      const profile = await fetchProfile(token);
      const current = store.getState();
      if (
        current.token !== token ||
        isEqual(profile, pick(current, Object.keys(profile)))
      )
        return;
      await activateSession(profile);
      await writeStoredSession({});
    },

    async signOut() {
      // Offline, the token is forgotten here and expires on the server.
      api.signOut().catch(noop);
      await endSession();
    },

    /** Ends the session whose `token` the server refused with `error`. */
    async handleUnauthorized(token, error) {
      const storedSession = await readStoredSession();
      if (token !== store.getState().token) return;
      await endSession({ signOutMessage: error.message });
      // Another browser tab has signed in since this one read its token.
      if (storedSession?.token && storedSession.token !== token) {
        await writeStoredSession(storedSession);
        await activateSession(storedSession);
      }
    },

    async changeServer(serverUrl) {
      if (store.getState().token)
        throw new Error("Sign out before changing the server address.");
      await api.getConfig(serverUrl);
      await writeStoredSession({ serverUrl });
      store.setState({ serverUrl });
    },
  };
}

import { createKeyedLock } from "@townkeep/domain/keyedLock.js";
import isEqual from "lodash/isEqual";
import noop from "lodash/noop";
import pick from "lodash/pick";
import { createStore } from "zustand";

import { loadOrganizationTimeZone } from "./loadTimeZones";
import { createPendingSignOuts } from "./pendingSignOuts";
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
    isNewAccount: false,
  }));
}

/**
 * The actions on the session `store`. `memberData.load(session)` runs before a member's
 * screens show, and `memberData.clear()` after their session ends.
 */
export function createSession({ store, api, storage, memberData }) {
  const pendingSignOuts = createPendingSignOuts({ api, storage });
  const sendPendingSignOuts = () => pendingSignOuts.send().catch(noop);
  const withLock = createKeyedLock();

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
    if (session.member) {
      await loadOrganizationTimeZone(session.organization);
      if (session.member.id !== current.member?.id)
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

  function deactivateSession(signOutMessage = null) {
    store.setState({ ...SIGNED_OUT, signOutMessage, isNewAccount: false });
    return memberData.clear();
  }

  function endSession(signOutMessage) {
    return Promise.all([
      deactivateSession(signOutMessage),
      writeStoredSession(SIGNED_OUT),
    ]);
  }

  async function signOut() {
    try {
      await pendingSignOuts.add(store.getState());
      sendPendingSignOuts();
    } finally {
      await endSession();
    }
  }

  /** Follows another browser tab that has signed out, or in as someone else. */
  function adoptStoredSession() {
    return withLock(SESSION_KEY, async () => {
      const storedSession = (await readStoredSession()) ?? SIGNED_OUT;
      const { token } = store.getState();
      if (storedSession.token === token) return;
      if (token) await deactivateSession();
      if (storedSession.token) await activateSession(storedSession);
    });
  }

  return {
    store,
    signOut,
    sendPendingSignOuts,
    adoptStoredSession,

    async restore() {
      const session = await readStoredSession();
      if (session) await activateSession(session);
    },

    async start(token, { isNewAccount = false } = {}) {
      const session = { token, isNewAccount, ...(await fetchProfile(token)) };
      if (store.getState().token) await signOut();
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

    /** Ends the session whose `token` the server refused with `error`. */
    async handleUnauthorized(token, error) {
      const storedSession = await readStoredSession();
      if (token !== store.getState().token) return;
      const isReplaced = storedSession?.token && storedSession.token !== token;
      await (isReplaced ? adoptStoredSession() : endSession(error.message));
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

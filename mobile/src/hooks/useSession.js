import { hasPermission } from "@townkeep/domain/permissions.js";
import { useStore } from "zustand";

import { useRuntime } from "../services/RuntimeContext";

/** `{ serverUrl, token, member, organization, signOutMessage }`. */
export function useSession() {
  return useStore(useRuntime().session.store);
}

export function usePermission(permission) {
  return hasPermission(useSession().member, permission);
}

export function useIsOffline() {
  return useStore(useRuntime().connectionStore, (state) => state.isOffline);
}

/** A value from store/memberState.js, or null. */
export function useMemberValue(name) {
  return useStore(
    useRuntime().memberState.store,
    (state) => state[name] ?? null,
  );
}

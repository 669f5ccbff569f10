import { replaceEqualDeep } from "@tanstack/react-query";
import { createStore } from "zustand";

import { MEMBER_STATE_PREFIX, readEntries, removeKeys } from "./storageKeys";
import { decodeMemberValue, encodeMemberValue } from "./storedFormats";

/** Named values that outlive a restart and a sign-out, and belong to one member: drafts, the timer, today's crew. */
export function createMemberState(storage) {
  const store = createStore(() => ({}));
  let keyPrefix = null;

  /** Reads the values again, because another browser tab may have changed them. */
  async function refresh() {
    if (!keyPrefix) return;
    const prefixLength = keyPrefix.length;
    const stateBeforeRead = store.getState();
    const entries = await readEntries(storage, keyPrefix);
    if (store.getState() !== stateBeforeRead) return;
    const values = Object.fromEntries(
      entries.map(([key, storedValue]) => {
        const name = key.slice(prefixLength);
        return [name, decodeMemberValue(name, storedValue)];
      }),
    );
    store.setState(replaceEqualDeep(stateBeforeRead, values), true);
  }

  return {
    store,
    refresh,

    load(memberId) {
      keyPrefix = `${MEMBER_STATE_PREFIX}${memberId}:`;
      return refresh();
    },

    unload() {
      keyPrefix = null;
      store.setState({}, true);
    },

    getValue: (name) => store.getState()[name] ?? null,

    /** A null `value` removes it. */
    async setValue(name, value) {
      if (!keyPrefix) return;
      store.setState({ [name]: value });
      const key = `${keyPrefix}${name}`;
      await (value === null
        ? removeKeys(storage, [key])
        : storage.setItem(key, JSON.stringify(encodeMemberValue(name, value))));
    },
  };
}

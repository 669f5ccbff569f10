import { replaceEqualDeep } from "@tanstack/react-query";
import { createStore } from "zustand";

import {
  listKeys,
  MEMBER_STATE_PREFIX,
  readEntries,
  removeKeys,
} from "./storageKeys";

/** Named values that outlive a restart and belong to one member: drafts, the timer, today's crew. */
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
      entries.map(([key, value]) => [key.slice(prefixLength), value]),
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

    async unload({ keepStoredValues }) {
      const formerPrefix = keyPrefix;
      keyPrefix = null;
      store.setState({}, true);
      if (formerPrefix && !keepStoredValues)
        await removeKeys(storage, await listKeys(storage, formerPrefix));
    },

    getValue: (name) => store.getState()[name] ?? null,

    /** A null `value` removes it. */
    async setValue(name, value) {
      if (!keyPrefix) return;
      store.setState({ [name]: value });
      const key = `${keyPrefix}${name}`;
      await (value === null
        ? removeKeys(storage, [key])
        : storage.setItem(key, JSON.stringify(value)));
    },
  };
}

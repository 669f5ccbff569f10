import sumBy from "lodash/sumBy";

function createMethods(values, hasRoom) {
  async function setItem(key, value) {
    if (!hasRoom(value, values.get(key) ?? ""))
      throw new Error(`Storage quota exceeded by key ${key}`);
    values.set(key, value);
  }

  return {
    setItem,
    getItem: async (key) => values.get(key) ?? null,
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    getValues: async (keyPrefix) =>
      [...values]
        .filter(([key]) => key.startsWith(keyPrefix))
        .map(([, value]) => value),
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
    async multiSet(entries) {
      for (const [key, value] of entries) await setItem(key, value);
    },
  };
}

/**
 * AsyncStorage (`methods`) and the cacheStorage service (`cacheMethods`) over two Maps that share
 * `limits.maxTotalLength`, as they share a disk. Like a browser's, multiSet is not atomic.
 */
export function createMemoryStorage() {
  const values = new Map();
  const cacheValues = new Map();
  const limits = { maxTotalLength: Infinity, maxValueLength: Infinity };
  const getTotalLength = () =>
    sumBy([...values.values(), ...cacheValues.values()], "length");

  function hasRoom(value, formerValue) {
    const addedLength = value.length - formerValue.length;
    return getTotalLength() + addedLength <= limits.maxTotalLength;
  }

  return {
    methods: createMethods(
      values,
      (value, formerValue) =>
        value.length <= limits.maxValueLength && hasRoom(value, formerValue),
    ),
    cacheMethods: createMethods(cacheValues, hasRoom),
    values,
    cacheValues,
    limits,
    getTotalLength,
  };
}

import sumBy from "lodash/sumBy";

/** AsyncStorage's interface over a Map. Like a browser's, its multiSet is not atomic. */
export function createMemoryStorage() {
  const values = new Map();
  const limits = { maxTotalLength: Infinity, maxValueLength: Infinity };
  const getTotalLength = () => sumBy([...values.values()], "length");

  async function setItem(key, value) {
    const totalLength =
      getTotalLength() - (values.get(key)?.length ?? 0) + value.length;
    if (
      value.length > limits.maxValueLength ||
      totalLength > limits.maxTotalLength
    ) {
      throw new Error(`Storage quota exceeded by key ${key}`);
    }
    values.set(key, value);
  }

  const methods = {
    setItem,
    getItem: async (key) => values.get(key) ?? null,
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
    async multiSet(entries) {
      for (const [key, value] of entries) await setItem(key, value);
    },
  };
  return { methods, values, limits, getTotalLength };
}

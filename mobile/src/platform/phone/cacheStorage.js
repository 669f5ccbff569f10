import { Directory, File, Paths } from "expo-file-system";

// Not the cache directory, which the system may empty while the crew has no signal.
function getDirectory() {
  const directory = new Directory(Paths.document, "offline-copies");
  directory.create({ idempotent: true });
  return directory;
}

async function readValue(directory, key) {
  const file = new File(directory, key);
  return file.exists ? file.text() : null;
}

/** A file per key, because Android's AsyncStorage cannot read a value of more than 2 MB. */
export const cacheStorage = {
  getAllKeys: async () =>
    getDirectory()
      .list()
      .map((file) => file.name),
  getItem: async (key) => readValue(getDirectory(), key),
  setItem: async (key, value) => new File(getDirectory(), key).write(value),

  async multiGet(keys) {
    const directory = getDirectory();
    return Promise.all(
      keys.map(async (key) => [key, await readValue(directory, key)]),
    );
  },

  async multiRemove(keys) {
    const directory = getDirectory();
    for (const key of keys) {
      const file = new File(directory, key);
      if (file.exists) file.delete();
    }
  },
};

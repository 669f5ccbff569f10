import { Directory, File, Paths } from "expo-file-system";

// Not the cache directory, which the system may empty while the crew has no signal.
function getDirectory() {
  const directory = new Directory(Paths.document, "offline-copies");
  directory.create({ idempotent: true });
  return directory;
}

/** A file per key, because Android's AsyncStorage cannot read a value of more than 2 MB. */
export const cacheStorage = {
  getAllKeys: async () =>
    getDirectory()
      .list()
      .map((file) => file.name),
  setItem: async (key, value) => new File(getDirectory(), key).write(value),

  async getItem(key) {
    const file = new File(getDirectory(), key);
    return file.exists ? file.text() : null;
  },

  async getValues(keyPrefix) {
    const files = getDirectory()
      .list()
      .filter((file) => file.name.startsWith(keyPrefix));
    return Promise.all(files.map((file) => file.text()));
  },

  async multiRemove(keys) {
    const directory = getDirectory();
    for (const key of keys) {
      const file = new File(directory, key);
      if (file.exists) file.delete();
    }
  },
};

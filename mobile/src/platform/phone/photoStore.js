import { Directory, File, Paths } from "expo-file-system";

// The system may empty the cache directory, but not this one. iOS changes its absolute path on
// every app update, so only ids are stored.
function getDirectory() {
  const directory = new Directory(Paths.document, "unsent-photos");
  directory.create({ idempotent: true });
  return directory;
}

function getFile(id) {
  return new File(getDirectory(), `${id}.jpg`);
}

async function getUri(id) {
  const file = getFile(id);
  return file.exists ? file.uri : null;
}

export const photoStore = {
  getUri,

  save: (id, uri) => new File(uri).move(getFile(id)),

  async getFilePart(id) {
    const uri = await getUri(id);
    return uri && { uri, name: `${id}.jpg`, type: "image/jpeg" };
  },

  async remove(id) {
    const file = getFile(id);
    if (file.exists) file.delete();
  },

  listIds: async () =>
    getDirectory()
      .list()
      .map((file) => file.name.replace(/\.jpg$/, "")),
};

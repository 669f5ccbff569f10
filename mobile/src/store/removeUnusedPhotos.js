import difference from "lodash/difference";

import { readAllItems } from "./outbox/itemStore";
import { MEMBER_STATE_PREFIX, readEntries } from "./storageKeys";

/** Deletes the local photos that no member's outbox item or draft refers to. */
export async function removeUnusedPhotos({ storage, photoStore }) {
  const storedKeys = await photoStore.listIds();
  const draftKeys = (await readEntries(storage, MEMBER_STATE_PREFIX)).flatMap(
    ([, value]) => value.photoKeys ?? [],
  );
  const queuedKeys = (await readAllItems(storage)).map(
    (item) => item.payload.photoKey,
  );
  await Promise.all(
    difference(storedKeys, queuedKeys, draftKeys).map((key) =>
      photoStore.remove(key),
    ),
  );
}

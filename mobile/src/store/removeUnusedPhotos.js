import difference from "lodash/difference";

import { listMediaKeys } from "../utils/photos";
import { readAcceptedItems } from "./outbox/acceptedItems";
import { readAllItems } from "./outbox/itemStore";
import { MEMBER_STATE_PREFIX, readEntries } from "./storageKeys";

/** Deletes the local photos and PDFs that no member's outbox item, accepted item or draft refers to. */
export async function removeUnusedPhotos({ storage, photoStore }) {
  const storedKeys = await photoStore.listIds();
  const draftKeys = (await readEntries(storage, MEMBER_STATE_PREFIX)).flatMap(
    ([, value]) => listMediaKeys(value),
  );
  const itemKeys = [
    ...(await readAllItems(storage)),
    ...(await readAcceptedItems(storage)),
  ].map((item) => item.payload.photoKey);
  await Promise.all(
    difference(storedKeys, itemKeys, draftKeys).map((key) =>
      photoStore.remove(key),
    ),
  );
}

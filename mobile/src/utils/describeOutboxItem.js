import { formatCount, formatNumber } from "@townkeep/domain/format.js";

import { getRecordType } from "../store/outbox/recordTypes";
import { isCreateItem, isPhotoItem } from "../store/outbox/sendOrder";
import { getWorkOrderName } from "./text";

const TITLE_SUFFIXES = { create: "", patch: " corrected", delete: " deleted" };

/** ListRow props for an outbox item. `format` is from useFormat. */
export function describeOutboxItem(item, format) {
  const { pdf } = item.payload;
  if (pdf) return { icon: "document-text-outline", title: pdf.name };
  if (isPhotoItem(item)) return { icon: "image-outline", title: "Photo" };
  const { icon, label, describe } = getRecordType(item);
  return {
    icon,
    title: `${label}${TITLE_SUFFIXES[item.action]}`,
    ...describe(item, format),
  };
}

export function getItemOrderName({ preview }) {
  return getWorkOrderName({
    number: preview.workOrderNumber,
    title: preview.workOrderTitle,
  });
}

/** A sentence that names what is lost together with a record, or an empty string. */
export function describeLostContents({
  materials = [],
  photoKeys = [],
  files = [],
}) {
  const contents = [
    ...materials.map(({ desc, qty }) => `${formatNumber(qty)} × ${desc}`),
    ...(photoKeys.length > 0 ? [formatCount(photoKeys.length, "photo")] : []),
    ...files.map(({ name }) => name),
  ];
  return contents.length > 0 ? `This also removes ${contents.join(", ")}.` : "";
}

/** The question's text for discarding `chosenItems`, which removes all of `removedItems`. */
export function describeDiscard(chosenItems, removedItems, format) {
  const otherRecordCount = removedItems.filter(
    (item) =>
      isCreateItem(item) && !chosenItems.some(({ id }) => id === item.id),
  ).length;
  const uploads = removedItems
    .filter((item) => isPhotoItem(item) && removedItems.length > 1)
    .map((item) => item.payload);
  return [
    chosenItems.length === 1
      ? `“${describeOutboxItem(chosenItems[0], format).title}” exists only on this device, and cannot be brought back.`
      : `These ${chosenItems.length} items exist only on this device, and cannot be brought back.`,
    otherRecordCount > 0 &&
      `${formatCount(otherRecordCount, "other unsent record depends", "other unsent records depend")} on this work, and will be discarded too.`,
    describeLostContents({
      materials: removedItems.flatMap((item) => item.payload.materials ?? []),
      photoKeys: uploads
        .filter(({ pdf }) => !pdf)
        .map(({ photoKey }) => photoKey),
      files: uploads.flatMap(({ pdf }) => pdf ?? []),
    }),
  ]
    .filter(Boolean)
    .join(" ");
}

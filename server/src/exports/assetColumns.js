import {
  CONDITION_LABELS,
  listAllFields,
} from "@townkeep/domain/assetClasses.js";

import { listQueriedClasses } from "../queries/assets/assetFilter.js";

const REGISTER_COLUMNS = {
  Class: ({ className }) => className,
  Condition: ({ condition }) => CONDITION_LABELS[condition],
  "Install year": ({ installYear }) => installYear,
  "Replacement year": ({ replacementYear }) => replacementYear,
  "Replacement cost": ({ replacementCost }) => replacementCost,
};

/** Maps each heading to the key that each class has under it. Classes share a column by label. */
function groupFieldKeys(assetClasses, reservedHeadings) {
  const keysByHeading = new Map();
  for (const assetClass of assetClasses) {
    for (const { key, label } of listAllFields(assetClass)) {
      const isTaken =
        reservedHeadings.includes(label) ||
        keysByHeading.get(label)?.has(assetClass.id);
      const heading = isTaken ? `${label} (${key})` : label;
      if (!keysByHeading.has(heading)) keysByHeading.set(heading, new Map());
      keysByHeading.get(heading).set(assetClass.id, key);
    }
  }
  return keysByHeading;
}

/** Appends the register's columns, and one for each field of the exported classes. */
export function extendAssetColumns(baseColumns, db, { viewer, query }) {
  const columns = { ...baseColumns, ...REGISTER_COLUMNS };
  const keysByHeading = groupFieldKeys(
    listQueriedClasses(db, viewer.orgId, query),
    Object.keys(columns),
  );
  for (const [heading, keysByClassId] of keysByHeading)
    columns[heading] = ({ classId, attributes }) =>
      keysByClassId.has(classId)
        ? attributes[keysByClassId.get(classId)]
        : null;
  return columns;
}

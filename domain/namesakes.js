/** Labels that tell apart records of one name, such as "Sam Lee (sam@town.example)". */
import countBy from "lodash/countBy.js";
import groupBy from "lodash/groupBy.js";

import { formatPosition } from "./geo.js";

/**
 * Maps the id of each record that shares its name to a label. `listDetails(record)` returns texts,
 * best first, and the first that no namesake has is used. Failing that, the label has the record's
 * position among its namesakes in `records`.
 */
export function labelNamesakes(records, listDetails) {
  const labels = new Map();
  const groups = groupBy(records, ({ name }) => name.toLowerCase());
  for (const namesakes of Object.values(groups).filter(
    ({ length }) => length > 1,
  )) {
    const detailCounts = countBy(namesakes.flatMap(listDetails));
    for (const [index, record] of namesakes.entries()) {
      const detail = listDetails(record).find(
        (text) => text && detailCounts[text] === 1,
      );
      labels.set(record.id, `${record.name} (${detail ?? index + 1})`);
    }
  }
  return labels;
}

export function labelNamesakeAssets(assets) {
  return labelNamesakes(assets, (asset) => [
    asset.tag,
    asset.address,
    formatPosition(asset),
  ]);
}

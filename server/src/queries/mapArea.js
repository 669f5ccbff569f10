import range from "lodash/range.js";

import { allocateSeq } from "../db/searchIndex.js";
import { getStatement } from "../db/statements.js";

const SAMPLE_SIZE = 200;
// Trimmed from each side, so that one misplaced pin cannot zoom the map out to a continent.
const OUTLIER_FRACTION = 0.02;

function getTrimmedRange(values) {
  const sortedValues = values.toSorted((first, second) => first - second);
  const trimCount = Math.floor(values.length * OUTLIER_FRACTION);
  return [sortedValues.at(trimCount), sortedValues.at(-1 - trimCount)];
}

// Spread over all rows, because an imported file lists one neighborhood after another.
function samplePositions(db, tableName, orgId) {
  const { seq: nextSeq, ordinal } = allocateSeq(db, tableName, orgId);
  const seqs = range(
    nextSeq - 1,
    nextSeq - ordinal,
    -Math.ceil(ordinal / SAMPLE_SIZE),
  );
  const sql = `SELECT lat, lng FROM ${tableName} WHERE seq IN (SELECT value FROM json_each(?)) AND lat IS NOT NULL`;
  return getStatement(db, sql).all(JSON.stringify(seqs));
}

/** The bounds of a sample of the organization's records, or null when none has a position. */
export function findMapArea(db, orgId) {
  const ownPositions = ["work_orders", "assets"].flatMap((tableName) =>
    samplePositions(db, tableName, orgId),
  );
  // Residents' positions are unchecked, so they count only when there are no others.
  const positions =
    ownPositions.length > 0
      ? ownPositions
      : samplePositions(db, "issues", orgId);
  if (positions.length === 0) return null;
  const [south, north] = getTrimmedRange(positions.map(({ lat }) => lat));
  const [west, east] = getTrimmedRange(positions.map(({ lng }) => lng));
  return { west, south, east, north };
}

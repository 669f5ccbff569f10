import { getSeqRange } from "../db/searchIndex.js";
import { getStatement } from "../db/statements.js";

const SAMPLE_SIZE = 200;
// Trimmed from each side, so that one misplaced pin cannot zoom the map out to a continent.
const OUTLIER_FRACTION = 0.02;

function getTrimmedRange(values) {
  const sortedValues = values.toSorted((first, second) => first - second);
  const trimCount = Math.floor(values.length * OUTLIER_FRACTION);
  return [sortedValues.at(trimCount), sortedValues.at(-1 - trimCount)];
}

/** The bounds of the organization's recent records, or null when none has a position. */
export function findMapArea(db, orgId) {
  const seqRange = getSeqRange(db, orgId);
  const positions = ["work_orders", "assets", "issues"].flatMap((tableName) =>
    getStatement(
      db,
      `SELECT lat, lng FROM ${tableName} WHERE seq BETWEEN @minSeq AND @maxSeq AND lat IS NOT NULL
       ORDER BY seq DESC LIMIT ${SAMPLE_SIZE}`,
    ).all(seqRange),
  );
  if (positions.length === 0) return null;
  const [south, north] = getTrimmedRange(positions.map(({ lat }) => lat));
  const [west, east] = getTrimmedRange(positions.map(({ lng }) => lng));
  return { west, south, east, north };
}

import { rebuildTable } from "../rebuildTable.js";

export default function makeOrderPositionOptional(db) {
  rebuildTable(db, "work_orders", [
    ["lat REAL NOT NULL", "lat REAL"],
    ["lng REAL NOT NULL", "lng REAL CHECK ((lat IS NULL) = (lng IS NULL))"],
  ]);
}

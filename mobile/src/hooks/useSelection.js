import { useCallback, useMemo, useState } from "react";
import differenceBy from "lodash/differenceBy";
import keyBy from "lodash/keyBy";
import unionBy from "lodash/unionBy";
import xorBy from "lodash/xorBy";

/**
 * The selected `records` and their `ids`. A record stays selected when a search takes it out of
 * `items`, and counts in `hiddenCount` unless `items` `isPartial`.
 * On a phone the checkboxes show only while `isActive`.
 */
export function useSelection(items, { isPartial = false } = {}) {
  const [selectedRecords, setSelectedRecords] = useState([]);
  const [hasBegun, setHasBegun] = useState(false);
  const toggle = useCallback(
    (record) => setSelectedRecords((records) => xorBy(records, [record], "id")),
    [],
  );

  return useMemo(() => {
    const itemsById = keyBy(items, "id");
    const hiddenRecords = isPartial
      ? []
      : selectedRecords.filter(({ id }) => !itemsById[id]);
    const remove = (records) =>
      setSelectedRecords((selected) => differenceBy(selected, records, "id"));
    function clear() {
      setSelectedRecords([]);
      setHasBegun(false);
    }
    return {
      ids: selectedRecords.map(({ id }) => id),
      records: selectedRecords.map((record) => itemsById[record.id] ?? record),
      hiddenCount: hiddenRecords.length,
      isActive: hasBegun || selectedRecords.length > 0,
      toggle,
      add: (records) =>
        setSelectedRecords((selected) => unionBy(selected, records, "id")),
      remove,
      removeHidden: () => remove(hiddenRecords),
      begin: () => setHasBegun(true),
      clear,
    };
  }, [items, isPartial, selectedRecords, hasBegun, toggle]);
}

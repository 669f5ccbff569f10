import { useCallback, useMemo, useState } from "react";
import xor from "lodash/xor";

/**
 * The chosen ids among `items`. An id that leaves the list stops counting, so that no action
 * applies to a row out of sight. On a phone the checkboxes show only while `isActive`.
 */
export function useSelection(items) {
  const [toggledIds, setToggledIds] = useState([]);
  const [hasBegun, setHasBegun] = useState(false);
  const toggle = useCallback(
    (id) => setToggledIds((ids) => xor(ids, [id])),
    [],
  );

  return useMemo(() => {
    const ids = toggledIds.filter((id) => items.some((item) => item.id === id));
    function clear() {
      setToggledIds([]);
      setHasBegun(false);
    }
    return {
      ids,
      isActive: hasBegun || ids.length > 0,
      toggle,
      begin: () => setHasBegun(true),
      clear,
    };
  }, [items, toggledIds, hasBegun, toggle]);
}

import { MAX_BATCH_SIZE } from "@townkeep/domain/limits.js";

import { useLocalAction } from "../../hooks/useAction";
import { useRuntime } from "../../services/RuntimeContext";
import Button from "../ui/Button";

/** Adds the reports that match `filters` to `selection`, also those that the list has not loaded. */
export default function SelectAllButton({ filters, selection }) {
  const { api, feedback } = useRuntime();
  const selectAll = useLocalAction(async () => {
    const { items, nextCursor } = await api.listIssues({
      ...filters,
      limit: MAX_BATCH_SIZE,
    });
    selection.add(items);
    if (nextCursor)
      feedback.showToast(
        `The newest ${MAX_BATCH_SIZE} are selected, the most that one action takes.`,
      );
    if (items.length === 0)
      feedback.showToast("There are no new reports here.");
  });
  return (
    <Button
      label={filters.bbox ? "Select this area" : "Select all"}
      icon="checkbox-outline"
      variant="link"
      isBusy={selectAll.isRunning}
      onPress={selectAll.run}
    />
  );
}

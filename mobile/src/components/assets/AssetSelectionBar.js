import { useState } from "react";
import { formatCount, formatNumber } from "@townkeep/domain/format.js";
import { MAX_BATCH_SIZE } from "@townkeep/domain/limits.js";
import { patchAssetSchema } from "@townkeep/domain/schemas/assets.js";
import chunk from "lodash/chunk";

import { fetchAllPages } from "../../api/fetchAllPages";
import { useAction, useLocalAction } from "../../hooks/useAction";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { useRuntime } from "../../services/RuntimeContext";
import FormSheet from "../form/FormSheet";
import SelectionBar from "../layout/SelectionBar";
import Button from "../ui/Button";
import AssetClassSelect from "./AssetClassSelect";

function ChangeClassSheet({ countText, onSave, onClose }) {
  const form = useSchemaForm({
    schema: patchAssetSchema,
    defaultValues: { classId: null },
    save: onSave,
  });
  return (
    <FormSheet
      title={`Change the class of ${countText}`}
      icon="shapes-outline"
      form={form}
      submitLabel={form.watch("classId") ? "Save" : "Remove their class"}
      onClose={onClose}
    >
      <AssetClassSelect
        control={form.control}
        hint="They take the class's type. No recorded value is lost."
      />
    </FormSheet>
  );
}

/** Changes the class of the selected assets, or archives or restores them. */
export default function AssetSelectionBar({ selection, filters, hasClasses }) {
  const { api, feedback } = useRuntime();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const countText = formatCount(selection.ids.length, "asset");
  const areAllArchived = selection.records.every(({ archived }) => archived);

  // After a failure the selection remains, and sending a batch again changes nothing.
  async function editAssets(changes) {
    for (const assetIds of chunk(selection.ids, MAX_BATCH_SIZE))
      await api.bulkEditAssets({ assetIds, ...changes });
    feedback.showToast(`${countText} changed.`);
    selection.clear();
  }

  const selectAll = useLocalAction(async () => {
    const { items, nextCursor } = await fetchAllPages(api.listAssets, filters);
    selection.add(items);
    if (nextCursor)
      feedback.showToast(
        `The first ${formatNumber(items.length)} are selected. Narrow the list to reach the others.`,
      );
  });
  const toggleArchived = useAction(async () => {
    const isConfirmed =
      areAllArchived ||
      (await feedback.confirm({
        title: `Archive ${countText}?`,
        message:
          "Archived assets keep their work orders, but are hidden from pickers and passed over by schedules. You can restore them.",
        confirmLabel: "Archive",
      }));
    if (isConfirmed) await editAssets({ archived: !areAllArchived });
  });

  return (
    <SelectionBar selection={selection}>
      <Button
        label="Select all"
        variant="link"
        isBusy={selectAll.isRunning}
        onPress={selectAll.run}
      />
      <Button
        label={areAllArchived ? "Restore" : "Archive"}
        variant="tinted"
        isBusy={toggleArchived.isRunning}
        onPress={toggleArchived.run}
      />
      {hasClasses && (
        <Button label="Change class" onPress={() => setIsSheetOpen(true)} />
      )}
      {isSheetOpen && (
        <ChangeClassSheet
          countText={countText}
          onSave={editAssets}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </SelectionBar>
  );
}

import { useState } from "react";
import { createFieldError } from "@townkeep/domain/errors.js";
import { formatCount, formatNumber } from "@townkeep/domain/format.js";
import { MAX_BATCH_SIZE } from "@townkeep/domain/limits.js";
import { patchAssetSchema } from "@townkeep/domain/schemas/assets.js";
import chunk from "lodash/chunk";
import pick from "lodash/pick";

import { fetchAllPages } from "../../api/fetchAllPages";
import { useAction, useLocalAction } from "../../hooks/useAction";
import { useSchemaForm } from "../../hooks/forms/useSchemaForm";
import { useRuntime } from "../../services/RuntimeContext";
import { describeSkippedRecords } from "../../utils/edits/describeSkippedRecords";
import FormSheet from "../form/FormSheet";
import SelectionBar from "../layout/SelectionBar";
import Button from "../ui/Button";
import AssetClassSelect from "./AssetClassSelect";

function ChangeClassSheet({ assets, countText, onSave, onClose }) {
  // The list refreshes behind the sheet, where nobody sees what changed.
  const [loadedAssets] = useState(assets);
  const form = useSchemaForm({
    schema: patchAssetSchema,
    defaultValues: { classId: null },
    save({ classId }) {
      if (!classId) throw createFieldError("classId", "Choose a class.");
      return onSave(loadedAssets, { classId });
    },
  });
  const removeClass = useAction(() => onSave(loadedAssets, { classId: null }));
  return (
    <FormSheet
      title={`Change the class of ${countText}`}
      icon="shapes-outline"
      form={form}
      submitLabel="Save"
      onClose={onClose}
    >
      <AssetClassSelect
        control={form.control}
        placeholder="Choose one"
        hint="They take the class's type. No recorded value is lost."
      />
      {loadedAssets.some(({ classId }) => classId) && (
        <Button
          label="Remove their class"
          variant="dangerTinted"
          isBusy={removeClass.isRunning}
          onPress={removeClass.run}
        />
      )}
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
  async function editAssets(loadedAssets, changes) {
    const skipped = [];
    for (const assets of chunk(loadedAssets, MAX_BATCH_SIZE)) {
      const expected = Object.fromEntries(
        assets.map((asset) => [asset.id, pick(asset, Object.keys(changes))]),
      );
      const assetIds = assets.map(({ id }) => id);
      const result = await api.bulkEditAssets({
        assetIds,
        ...changes,
        expected,
      });
      skipped.push(...result.skipped);
    }
    const changedCount = loadedAssets.length - skipped.length;
    const message = `${formatCount(changedCount, "asset")} changed. ${describeSkippedRecords(skipped)}`;
    feedback.showToast(message.trim(), { isPersistent: skipped.length > 0 });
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
    if (isConfirmed)
      await editAssets(selection.records, { archived: !areAllArchived });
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
          assets={selection.records}
          countText={countText}
          onSave={editAssets}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </SelectionBar>
  );
}

import { useState } from "react";
import { formatCount } from "@townkeep/domain/format.js";
import { labelNamesakeAssets } from "@townkeep/domain/namesakes.js";
import unionBy from "lodash/unionBy";
import xor from "lodash/xor";
import { useController, useWatch } from "react-hook-form";

import Field from "../form/Field";
import LocationField from "../form/LocationField";
import TextField from "../form/TextField";
import AssetPickerSheet from "../records/AssetPickerSheet";
import Button from "../ui/Button";
import Chip from "../ui/Chip";
import ChipRow from "../ui/ChipRow";
import Panel from "../ui/Panel";
import ScheduleClassField from "./ScheduleClassField";

/** Edits `assetIds`, or a single pin while no asset is chosen. `savedAssets` supplies their names. */
function AssetsOrPinFields({ control, savedAssets = [], pinRule }) {
  const { field, fieldState } = useController({ control, name: "assetIds" });
  const [knownAssets, setKnownAssets] = useState(savedAssets);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const assetIds = field.value;
  const labels = labelNamesakeAssets(knownAssets);
  const getLabel = ({ id, name }) => labels.get(id) ?? name;

  function handleToggle(asset) {
    setKnownAssets(unionBy(knownAssets, [asset], "id"));
    field.onChange(xor(assetIds, [asset.id]));
  }

  return (
    <>
      <Field
        hint={
          assetIds.length > 0
            ? `Each due date creates ${formatCount(assetIds.length, "work order")}. Archived assets are passed over.`
            : "Choose assets to get a work order for each, or give one place below."
        }
        error={fieldState.error?.message}
      >
        <ChipRow>
          {knownAssets
            .filter(({ id }) => assetIds.includes(id))
            .map((asset) => (
              <Chip
                key={asset.id}
                label={getLabel(asset)}
                aria-label={`Remove ${getLabel(asset)}`}
                icon="close"
                isSelected
                onPress={() => handleToggle(asset)}
              />
            ))}
        </ChipRow>
        <Button
          label="Choose assets"
          icon="cube-outline"
          variant="tinted"
          onPress={() => setIsPickerOpen(true)}
        />
      </Field>
      {assetIds.length === 0 && (
        <>
          <LocationField control={control} pinRule={pinRule} />
          <TextField
            control={control}
            name="address"
            label="Address"
            icon="location-outline"
          />
        </>
      )}
      {isPickerOpen && (
        <AssetPickerSheet
          title="Assets"
          selectedIds={assetIds}
          onSelect={handleToggle}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

/** A schedule covers a class, single assets or one place. Choosing one hides the others. */
export default function ScheduleLocationFields({ form, ...fieldProps }) {
  const { control } = form;
  const [assetClassId, assetIds] = useWatch({
    control,
    name: ["assetClassId", "assetIds"],
  });
  return (
    <Panel title="Where">
      {assetIds.length === 0 && <ScheduleClassField form={form} />}
      {!assetClassId && <AssetsOrPinFields control={control} {...fieldProps} />}
    </Panel>
  );
}

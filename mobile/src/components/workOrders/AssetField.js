import { useRef } from "react";
import { formatAssetName, formatNumber } from "@townkeep/domain/format.js";
import { getDistanceMeters, hasPosition } from "@townkeep/domain/geo.js";
import { useController, useWatch } from "react-hook-form";

import { useApiQuery } from "../../hooks/useApiQuery";
import SelectControl from "../form/SelectControl";
import AssetPickerSheet from "../records/AssetPickerSheet";
import Banner from "../ui/Banner";
import Chip from "../ui/Chip";
import ChipRow from "../ui/ChipRow";
import Stack from "../ui/Stack";

const WARNING_DISTANCE_METERS = 200;

/**
 * Edits `assetId`. A pin that is empty, or still on the former asset, moves to the new one with its
 * address. A pin that was placed elsewhere stays, with a warning when the asset is far from it.
 */
export default function AssetField({ form, suggestedAsset }) {
  const { control } = form;
  const { field, fieldState } = useController({ control, name: "assetId" });
  const [lat, lng] = useWatch({ control, name: ["lat", "lng"] });
  const pin = { lat, lng };
  const { data: asset } = useApiQuery("getAsset", field.value, {
    enabled: Boolean(field.value),
    refetchInterval: false,
  });
  const assetName = asset ? formatAssetName(asset) : "Chosen asset";
  const formerAssetsRef = useRef([]);
  const isSuggestion =
    Boolean(suggestedAsset) && suggestedAsset.id === field.value;
  const distanceMeters =
    asset && hasPosition(pin) ? Math.round(getDistanceMeters(asset, pin)) : 0;

  function moveToAsset(newAsset) {
    const options = { shouldDirty: true, shouldValidate: true };
    form.setValue("lat", newAsset.lat, options);
    form.setValue("lng", newAsset.lng, options);
    const address = form.getValues("address");
    const wasTyped =
      address &&
      !formerAssetsRef.current.some((former) => former.address === address);
    if (!wasTyped) form.setValue("address", newAsset.address ?? "", options);
  }

  function handleChange(newAsset) {
    if (asset) formerAssetsRef.current.push(asset);
    field.onChange(newAsset?.id ?? null);
    const wasPlaced =
      hasPosition(pin) &&
      !formerAssetsRef.current.some(
        (former) => getDistanceMeters(former, pin) === 0,
      );
    if (newAsset && !wasPlaced) moveToAsset(newAsset);
  }

  return (
    <Stack gap="xs">
      <SelectControl
        label="Asset"
        icon="cube-outline"
        placeholder="No asset"
        selectedName={field.value ? assetName : undefined}
        hint={
          isSuggestion &&
          `Suggested: ${suggestedAsset.distanceMeters} m from the report.`
        }
        error={fieldState.error?.message}
        PickerSheet={AssetPickerSheet}
        onChange={handleChange}
      />
      {fieldState.isDirty && distanceMeters > WARNING_DISTANCE_METERS && (
        <Banner
          tone="amber"
          message={`The pin is ${formatNumber(distanceMeters)} m from this asset.`}
          action={{ label: "Move pin", onPress: () => moveToAsset(asset) }}
        />
      )}
      {suggestedAsset && !field.value && (
        <ChipRow>
          <Chip
            label={`${suggestedAsset.name}, ${suggestedAsset.distanceMeters} m away`}
            icon="add"
            onPress={() => handleChange(suggestedAsset)}
          />
        </ChipRow>
      )}
    </Stack>
  );
}

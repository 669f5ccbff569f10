import { labelNamesakeAssets } from "@townkeep/domain/namesakes.js";

import { describeAsset } from "./AssetCard";
import RecordPickerSheet from "./RecordPickerSheet";

/** The server leaves out archived assets. */
export default function AssetPickerSheet(sheetProps) {
  return (
    <RecordPickerSheet
      {...sheetProps}
      resource="assets"
      labelNamesakes={labelNamesakeAssets}
      describeItem={describeAsset}
    />
  );
}

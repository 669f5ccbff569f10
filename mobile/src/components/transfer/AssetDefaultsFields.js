import { ASSET_TYPE_LABELS } from "@townkeep/domain/enums.js";

import { toOptions } from "../../utils/text";
import Field from "../form/Field";
import SelectControl from "../form/SelectControl";
import ChipChoice from "../ui/ChipChoice";
import ValuePickerSheet from "./ValuePickerSheet";

/** The class and type of the assets whose rows have none. `onChange` receives the import options to change. */
export default function AssetDefaultsFields({ defaults = {}, onChange }) {
  return (
    <>
      <SelectControl
        label="Class for rows without one"
        icon="albums-outline"
        selectedName={defaults.class ?? undefined}
        placeholder="No class"
        hint="Such as Hydrant or Sign. A class can keep the file's other columns."
        PickerSheet={ValuePickerSheet}
        pickerProps={{ listName: "assetClasses" }}
        onChange={(choice) =>
          onChange({ defaults: { class: choice?.value ?? null } })
        }
      />
      <Field label="Type for rows without one">
        <ChipChoice
          label="Type for rows without one"
          options={toOptions(ASSET_TYPE_LABELS)}
          value={defaults.type ?? "other"}
          onChange={(type) => onChange({ defaults: { type } })}
        />
      </Field>
    </>
  );
}

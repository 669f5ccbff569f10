import { useWatch } from "react-hook-form";
import { ASSET_TYPE_LABELS } from "@townkeep/domain/enums.js";
import { formatCount } from "@townkeep/domain/format.js";
import { MAX_LONG_TEXT_LENGTH } from "@townkeep/domain/limits.js";

import { usePickList } from "../../hooks/usePickList";
import { toOptions } from "../../utils/text";
import FieldRow from "../form/FieldRow";
import LocationField from "../form/LocationField";
import PickerField from "../form/PickerField";
import TextField from "../form/TextField";
import AssetClassSelect from "./AssetClassSelect";
import AttributeField from "./AttributeField";

const TYPE_OPTIONS = toOptions(ASSET_TYPE_LABELS);

export const EMPTY_ASSET = {
  name: "",
  type: "road_segment",
  classId: null,
  attributes: {},
  installYear: "",
  tag: "",
  lat: null,
  lng: null,
  address: "",
  notes: "",
  archived: false,
};

/** The inputs of an asset's form. `asset` is the stored record, when one is edited. */
export default function AssetFields({ form, asset }) {
  const { control, setValue } = form;
  const classId = useWatch({ control, name: "classId" });
  const assetClasses = usePickList("assetClasses").items;
  const hasClasses = assetClasses.length > 0;
  const assetClass = assetClasses.find(({ id }) => id === classId);

  return (
    <>
      <TextField
        control={control}
        name="name"
        label="Name"
        icon="cube-outline"
      />
      <FieldRow>
        {hasClasses && (
          <AssetClassSelect
            control={control}
            onChange={(chosen) => chosen && setValue("type", chosen.type)}
          />
        )}
        {!classId && (
          <PickerField
            control={control}
            name="type"
            label="Type"
            options={TYPE_OPTIONS}
          />
        )}
      </FieldRow>
      <FieldRow>
        <TextField
          control={control}
          name="tag"
          label="Tag"
          kind="code"
          icon="pricetag-outline"
          hint="Optional and unique, such as a pole number."
        />
        {(hasClasses || Boolean(asset?.installYear)) && (
          <TextField
            control={control}
            name="installYear"
            label="Install year"
            kind="integer"
            hint={
              assetClass?.lifeYears
                ? `Due for replacement ${formatCount(assetClass.lifeYears, "year")} later.`
                : "Optional."
            }
          />
        )}
      </FieldRow>
      {assetClass?.fields.length > 0 && (
        <FieldRow>
          {assetClass.fields.map((field) => (
            <AttributeField
              key={field.key}
              control={control}
              name={`attributes.${field.key}`}
              field={field}
              storedValue={asset?.attributes[field.key]}
            />
          ))}
        </FieldRow>
      )}
      <LocationField control={control} />
      <TextField
        control={control}
        name="address"
        label="Address"
        icon="location-outline"
      />
      <TextField
        control={control}
        name="notes"
        label="Notes"
        kind="multiline"
        characterLimit={MAX_LONG_TEXT_LENGTH}
      />
    </>
  );
}

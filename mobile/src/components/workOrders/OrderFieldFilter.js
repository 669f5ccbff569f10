import { StyleSheet } from "react-native";
import xor from "lodash/xor";

import { useApiQuery } from "../../hooks/useApiQuery";
import { useRecordName } from "../../hooks/useRecordName";
import { toOptions } from "../../utils/text";
import Field from "../form/Field";
import SelectControl from "../form/SelectControl";
import AssetPickerSheet from "../records/AssetPickerSheet";
import MemberPickerSheet from "../records/MemberPickerSheet";
import RecordPickerSheet from "../records/RecordPickerSheet";
import Chip from "../ui/Chip";
import ChipChoice from "../ui/ChipChoice";
import ChipRow from "../ui/ChipRow";

// Optional: any other record is chosen by its name alone.
const SELECT_PROPS_BY_RESOURCE = {
  members: {
    icon: "person-outline",
    placeholder: "Anyone",
    PickerSheet: MemberPickerSheet,
    pickerProps: { isEligible: () => true },
  },
  assets: { icon: "cube-outline", PickerSheet: AssetPickerSheet },
  "asset-classes": { icon: "shapes-outline" },
  districts: { icon: "map-outline" },
  projects: { icon: "folder-outline" },
  "work-types": { icon: "pricetag-outline" },
};

// Hidden from an organization that has no such records.
function RecordFilter({ field, value, onChange }) {
  const { resource, label } = field;
  const selectedName = useRecordName(field, value);
  const { data: firstPage } = useApiQuery(
    "listRecords",
    { resource, limit: 1 },
    { refetchInterval: false },
  );
  if (!value && !firstPage?.items.length) return null;
  return (
    <SelectControl
      label={label}
      placeholder={`Any ${label.toLowerCase()}`}
      selectedName={selectedName}
      style={styles.select}
      PickerSheet={RecordPickerSheet}
      pickerProps={{ resource }}
      {...SELECT_PROPS_BY_RESOURCE[resource]}
      onChange={(record) => onChange(record?.id)}
    />
  );
}

function ChoiceFilter({ field, value, onChange }) {
  const options = toOptions(field.labels);
  const values = value?.split(",") ?? [];
  return (
    <Field label={field.label}>
      {field.acceptsList ? (
        <ChipRow>
          {options.map((option) => (
            <Chip
              key={option.value}
              role="checkbox"
              label={option.label}
              isSelected={values.includes(option.value)}
              onPress={() =>
                onChange(xor(values, [option.value]).join() || undefined)
              }
            />
          ))}
        </ChipRow>
      ) : (
        <ChipChoice
          label={field.label}
          options={[{ value: undefined, label: "Any" }, ...options]}
          value={value}
          onChange={onChange}
        />
      )}
    </Field>
  );
}

function FlagFilter({ field, value, onChange }) {
  return (
    <Chip
      role="checkbox"
      label={field.label}
      isSelected={Boolean(value)}
      onPress={() => onChange(value ? undefined : "true")}
    />
  );
}

const FILTERS_BY_KIND = {
  choice: ChoiceFilter,
  record: RecordFilter,
  flag: FlagFilter,
};

/**
 * The control for a `field` of domain/orderFields.js. `value` is its query parameter, or undefined.
 * Put those of records and flags in a wrapping row.
 */
export default function OrderFieldFilter({ field, value, onChange }) {
  const Filter = FILTERS_BY_KIND[field.kind];
  return <Filter field={field} value={value} onChange={onChange} />;
}

const styles = StyleSheet.create({
  select: { flexGrow: 1, flexShrink: 1, flexBasis: 200 },
});

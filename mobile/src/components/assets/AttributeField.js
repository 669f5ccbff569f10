import { Platform } from "react-native";
import compact from "lodash/compact";
import union from "lodash/union";

import DateField from "../form/DateField";
import PickerField from "../form/PickerField";
import TextField from "../form/TextField";

// The decimal keypads have no minus sign, which a depth or an elevation needs.
const SIGNED_NUMBER_PROPS = Platform.select({
  ios: { keyboardType: "numbers-and-punctuation" },
  android: { keyboardType: "numeric" },
});

/** The input for one `field` of a class. A `storedValue` that is no longer a choice is still offered. */
export default function AttributeField({
  field: { label, kind, choices },
  storedValue,
  blankLabel = "Not recorded",
  ...controlProps
}) {
  const inputProps = { label, ...controlProps };
  if (kind === "date") return <DateField {...inputProps} isClearable />;
  if (kind === "number")
    return <TextField {...inputProps} kind="code" {...SIGNED_NUMBER_PROPS} />;
  if (kind !== "choice") return <TextField {...inputProps} />;

  const options = union(choices, compact([storedValue])).map((choice) => ({
    value: choice,
    label: String(choice),
  }));
  return (
    <PickerField
      {...inputProps}
      options={[{ value: "", label: blankLabel }, ...options]}
    />
  );
}

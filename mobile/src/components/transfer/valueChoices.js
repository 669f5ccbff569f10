import { toOptions } from "../../utils/text";

const BOOLEAN_CHOICES = [
  { value: true, label: "Yes" },
  { value: false, label: "No" },
];
const OMISSION_CHOICES = [
  { value: "", label: "Treat as empty" },
  { value: null, label: "Skip these rows" },
];

/** What a file's value can become in `field`, one of IMPORT_FIELDS, apart from the names of records. */
export function listValueChoices({ type, labels = {} }) {
  return [
    ...(type === "boolean" ? BOOLEAN_CHOICES : toOptions(labels)),
    ...OMISSION_CHOICES,
  ];
}

import ChipChoice from "../ui/ChipChoice";
import ListToolbar from "./ListToolbar";

const SHOW_OPTIONS = [
  { value: undefined, label: "Current" },
  { value: "true", label: "Archived" },
];

/** A ListToolbar that also edits the param `archived`. */
export default function ArchivableListToolbar(toolbarProps) {
  const { params, onChange } = toolbarProps;
  return (
    <>
      <ListToolbar {...toolbarProps} />
      <ChipChoice
        label="Show"
        options={SHOW_OPTIONS}
        value={params.archived}
        onChange={(archived) => onChange({ archived })}
      />
    </>
  );
}

import { StyleSheet, View } from "react-native";
import { IMPORT_FIELDS } from "@townkeep/domain/importFields.js";
import castArray from "lodash/castArray";
import omit from "lodash/omit";
import pick from "lodash/pick";
import pickBy from "lodash/pickBy";

import { useIsWide } from "../../hooks/useIsWide";
import SelectControl from "../form/SelectControl";
import Panel from "../ui/Panel";
import Row from "../ui/Row";
import Typography from "../ui/Typography";
import ColumnPickerSheet from "./ColumnPickerSheet";

const POSITION_FIELD_NAMES = ["lat", "lng", "position"];

/** Choosing a column for a field clears the fields that give the same value in another way. */
const REPLACED_COLUMNS = {
  lat: { position: null },
  lng: { position: null },
  position: { lat: null, lng: null },
  name: { firstName: null, lastName: null },
  firstName: { name: null },
  lastName: { name: null },
};

function describeFirstValue(headings, fileColumns) {
  if (headings.length === 0) return undefined;
  if (headings.length > 1) return `${headings.length} columns, joined`;
  const { example } =
    fileColumns.find(({ heading }) => heading === headings[0]) ?? {};
  return example ? `First value: ${example}` : "This column is empty.";
}

/** Which column fills each field. `onChange` receives the import options to change. */
export default function ImportColumnsPanel({ options, preview, onChange }) {
  const isWide = useIsWide();
  const fields = IMPORT_FIELDS[options.kind];
  const headingsByField = { ...preview.columns, ...options.columns };

  function handleColumnChange(fieldName, selection) {
    const isPositionChange = POSITION_FIELD_NAMES.includes(fieldName);
    const columns = {
      // Naming the other guesses fixes them. The server checks positions only while they are guessed.
      ...pickBy(omit(headingsByField, POSITION_FIELD_NAMES)),
      ...(isPositionChange && pick(headingsByField, POSITION_FIELD_NAMES)),
      ...(selection && pick(REPLACED_COLUMNS[fieldName], Object.keys(fields))),
      [fieldName]: selection,
    };
    onChange({ columns });
  }

  function renderField([fieldName, { label, type }]) {
    const headings = castArray(headingsByField[fieldName] ?? []);
    return (
      <View
        key={fieldName}
        style={isWide ? styles.halfWidth : styles.fullWidth}
      >
        <SelectControl
          label={label}
          icon="chevron-expand-outline"
          selectedName={headings.join(" + ") || undefined}
          placeholder="No column"
          hint={describeFirstValue(headings, preview.fileColumns)}
          PickerSheet={ColumnPickerSheet}
          pickerProps={{
            fileColumns: preview.fileColumns,
            headings,
            canJoin: type !== "position",
          }}
          onChange={(selection) => handleColumnChange(fieldName, selection)}
        />
      </View>
    );
  }

  return (
    <Panel title="Columns" icon="grid-outline">
      <Typography variant="secondary">
        These were matched by their headings and values. Change any that is
        wrong.
      </Typography>
      <Row wrap spread gap="md" align="flex-start">
        {Object.entries(fields).map(renderField)}
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  halfWidth: { width: "47.5%" },
  fullWidth: { width: "100%" },
});

import { StyleSheet, View } from "react-native";
import { ASSET_TYPE_LABELS } from "@townkeep/domain/enums.js";
import {
  IMPORT_FIELDS,
  IMPORT_KEY_FIELDS,
} from "@townkeep/domain/importFields.js";
import omit from "lodash/omit";
import pick from "lodash/pick";

import { useIsWide } from "../../hooks/useIsWide";
import { toOptions } from "../../utils/text";
import Field from "../form/Field";
import SelectControl from "../form/SelectControl";
import ChipChoice from "../ui/ChipChoice";
import Panel from "../ui/Panel";
import Row from "../ui/Row";
import Typography from "../ui/Typography";
import ColumnPickerSheet, { FileColumnsContext } from "./ColumnPickerSheet";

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

/** Which column fills each field. `onChange` receives the import options to change. */
export default function ImportColumnsPanel({ options, preview, onChange }) {
  const isWide = useIsWide();
  const fields = IMPORT_FIELDS[options.kind];
  const headingsByField = { ...preview.columns, ...options.columns };

  function handleColumnChange(fieldName, column) {
    const keyField = IMPORT_KEY_FIELDS[options.kind];
    const sharesKeyColumn = column?.heading === preview.columns[keyField];
    const columns = {
      // Naming the other guesses fixes them. The server checks positions and keys only while they are guessed.
      ...omit(
        preview.columns,
        POSITION_FIELD_NAMES,
        sharesKeyColumn ? [] : keyField,
      ),
      ...options.columns,
      ...(POSITION_FIELD_NAMES.includes(fieldName) && headingsByField),
      ...(column && pick(REPLACED_COLUMNS[fieldName], Object.keys(fields))),
      [fieldName]: column?.heading ?? null,
    };
    onChange({ columns });
  }

  function renderField([fieldName, { label }]) {
    const column = preview.fileColumns.find(
      ({ heading }) => heading === headingsByField[fieldName],
    );
    return (
      <View
        key={fieldName}
        style={isWide ? styles.halfWidth : styles.fullWidth}
      >
        <SelectControl
          label={label}
          icon="chevron-expand-outline"
          selectedName={column?.heading}
          placeholder="No column"
          hint={
            column &&
            (column.example
              ? `First value: ${column.example}`
              : "This column is empty.")
          }
          PickerSheet={ColumnPickerSheet}
          onChange={(selected) => handleColumnChange(fieldName, selected)}
        />
      </View>
    );
  }

  return (
    <Panel title="Columns" icon="grid-outline">
      <Typography variant="secondary">
        These were matched by their headings. Change any that is wrong.
      </Typography>
      <FileColumnsContext value={preview.fileColumns}>
        <Row wrap spread gap="md" align="flex-start">
          {Object.entries(fields).map(renderField)}
        </Row>
      </FileColumnsContext>
      {options.kind === "assets" && (
        <Field label="Type for rows without one">
          <ChipChoice
            label="Type for rows without one"
            options={toOptions(ASSET_TYPE_LABELS)}
            value={options.defaults?.type ?? "other"}
            onChange={(type) => onChange({ defaults: { type } })}
          />
        </Field>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  halfWidth: { width: "47.5%" },
  fullWidth: { width: "100%" },
});

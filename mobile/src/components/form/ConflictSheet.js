import { useState } from "react";
import { ORDER_FIELDS } from "@townkeep/domain/orderFields.js";
import { StyleSheet } from "react-native";

import { palette } from "../../constants/colors";
import { corners } from "../../constants/corners";
import { space } from "../../constants/spacing";
import { useFormat } from "../../hooks/useFormat";
import { useRecordName } from "../../hooks/useRecordName";
import { listConflictChoices } from "../../utils/edits/conflictChoices";
import { formatFieldValue } from "../../utils/edits/formatFieldValue";
import Button from "../ui/Button";
import Icon from "../ui/Icon";
import Sheet from "../ui/Sheet";
import Stack from "../ui/Stack";
import Touchable from "../ui/Touchable";
import Typography from "../ui/Typography";

const REFERENCE_FIELDS = {
  ...ORDER_FIELDS,
  classId: ORDER_FIELDS.assetClassId,
  equipmentId: { kind: "record", resource: "equipment", label: "Machine" },
  memberId: { kind: "record", resource: "members", label: "Staff member" },
  operatorId: { kind: "record", resource: "members", label: "Operator" },
};

function ConflictOption({ option, isSelected, onSelect }) {
  const format = useFormat();
  const entries = Object.entries(option.shownValues ?? option.values);
  const [firstFieldName, firstValue] = entries[0];
  const recordName = useRecordName(
    REFERENCE_FIELDS[firstFieldName],
    firstValue,
  );
  const namesById = new Map([[firstValue, recordName]]);
  const text = entries
    .map(([name, value]) =>
      formatFieldValue(name, value, { format, namesById }),
    )
    .filter(Boolean)
    .join(", ");

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      style={[styles.option, isSelected && styles.selected]}
    >
      <Icon
        name={isSelected ? "radio-button-on" : "radio-button-off"}
        size={22}
        color={isSelected ? "royalNavy" : "textMuted"}
      />
      <Stack gap="xs" grow>
        <Typography variant="strong">{option.label}</Typography>
        <Typography>{text || "None"}</Typography>
      </Stack>
    </Touchable>
  );
}

/** Shows both values of each field that someone else changed while the form was open. */
export default function ConflictSheet({ conflict }) {
  const choices = listConflictChoices(conflict);
  const [optionsByLabel, setOptionsByLabel] = useState({});
  const chosenOptions = Object.values(optionsByLabel);
  const remainingCount = choices.length - chosenOptions.length;
  // The remaining fields may be scrolled out of view.
  const saveLabel =
    remainingCount > 0 && choices.length > 1
      ? `${remainingCount} left to choose`
      : "Save choice";

  function handleSave() {
    conflict.resolve(
      Object.assign({}, ...chosenOptions.map((option) => option.values)),
    );
  }

  const footer = (
    <>
      <Button label="Keep editing" variant="quiet" onPress={conflict.dismiss} />
      <Button
        label={saveLabel}
        grow
        disabled={remainingCount > 0}
        onPress={handleSave}
      />
    </>
  );
  return (
    <Sheet
      title="Someone else changed this"
      icon="git-compare-outline"
      footer={footer}
      onClose={conflict.dismiss}
    >
      <Typography color="textSecondary">
        They saved while you were editing. Choose what to keep. Your other
        changes are saved with it.
      </Typography>
      {choices.map(({ label, options }) => (
        <Stack key={label} gap="sm" role="radiogroup" aria-label={label}>
          <Typography variant="overline">{label}</Typography>
          {options.map((option) => (
            <ConflictOption
              key={option.label}
              option={option}
              isSelected={optionsByLabel[label]?.label === option.label}
              onSelect={() =>
                setOptionsByLabel({ ...optionsByLabel, [label]: option })
              }
            />
          ))}
        </Stack>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: "row",
    gap: space.md,
    padding: space.md,
    borderRadius: corners.control,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.inset,
  },
  selected: {
    borderColor: palette.royalNavy,
    backgroundColor: palette.brandTint,
  },
});

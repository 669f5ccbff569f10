import {
  MAX_CHECKLIST_ITEMS,
  MAX_SHORT_TEXT_LENGTH,
} from "@townkeep/domain/limits.js";
import { useController } from "react-hook-form";

import Button from "../ui/Button";
import IconButton from "../ui/IconButton";
import Input from "../ui/Input";
import Stack from "../ui/Stack";
import Field from "./Field";

/**
 * Edits `checklist`, an array of texts. A removed item becomes null, so that an index identifies
 * the same item throughout. The schema drops null and blank ones.
 */
export default function ChecklistField({ control }) {
  const { field, fieldState } = useController({ control, name: "checklist" });
  const texts = field.value;
  const canAdd =
    texts.filter((text) => text !== null).length < MAX_CHECKLIST_ITEMS;

  function handleAdd() {
    if (canAdd) field.onChange([...texts, ""]);
  }

  function setText(index, newText) {
    field.onChange(
      texts.map((text, otherIndex) => (otherIndex === index ? newText : text)),
    );
  }

  return (
    <Field label="Checklist" error={fieldState.error?.message}>
      <Stack gap="sm">
        {texts.map(
          (text, index) =>
            text !== null && (
              <Input
                key={index}
                icon="square-outline"
                aria-label={`Checklist item ${index + 1}`}
                value={text}
                maxLength={MAX_SHORT_TEXT_LENGTH}
                autoFocus={text === ""}
                onChangeText={(newText) => setText(index, newText)}
                onSubmitEditing={text ? handleAdd : undefined}
                trailing={
                  <IconButton
                    icon="trash-outline"
                    label={`Remove item ${index + 1}`}
                    onPress={() => setText(index, null)}
                  />
                }
              />
            ),
        )}
        <Button
          label="Add checklist item"
          icon="add"
          variant="tinted"
          disabled={!canAdd}
          onPress={handleAdd}
        />
      </Stack>
    </Field>
  );
}

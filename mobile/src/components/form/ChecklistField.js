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

/** Edits `checklist`, an array of texts. The schema drops blank ones. */
export default function ChecklistField({ control }) {
  const { field, fieldState } = useController({ control, name: "checklist" });
  const texts = field.value;
  const canAdd = texts.length < MAX_CHECKLIST_ITEMS;

  function handleAdd() {
    if (canAdd) field.onChange([...texts, ""]);
  }

  return (
    <Field label="Checklist" error={fieldState.error?.message}>
      <Stack gap="sm">
        {texts.map((text, index) => (
          <Input
            key={index}
            icon="square-outline"
            aria-label={`Checklist item ${index + 1}`}
            value={text}
            maxLength={MAX_SHORT_TEXT_LENGTH}
            autoFocus={text === ""}
            onChangeText={(newText) =>
              field.onChange(
                texts.map((other, otherIndex) =>
                  otherIndex === index ? newText : other,
                ),
              )
            }
            onSubmitEditing={text ? handleAdd : undefined}
            trailing={
              <IconButton
                icon="trash-outline"
                label={`Remove item ${index + 1}`}
                onPress={() =>
                  field.onChange(
                    texts.filter((other, otherIndex) => otherIndex !== index),
                  )
                }
              />
            }
          />
        ))}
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

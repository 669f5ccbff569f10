import { useState } from "react";
import { useFormState } from "react-hook-form";

import { useInterruptedForm } from "../../hooks/forms/useInterruptedForm";
import Banner from "../ui/Banner";
import Button from "../ui/Button";
import Row from "../ui/Row";
import Sheet from "../ui/Sheet";
import Stack from "../ui/Stack";
import FormError from "./FormError";
import RestoredFields from "./RestoredFields";
import SubmitButton from "./SubmitButton";

/**
 * A Sheet for a short `form` from useSchemaForm. Dismissing it with typed text asks first.
 * `subjectId` identifies its record, where one screen opens the same sheet for several.
 */
export default function FormSheet({
  form,
  subjectId,
  submitLabel,
  submitVariant,
  cancelLabel = "Cancel",
  onClose,
  children,
  ...sheetProps
}) {
  const { isDirty } = useFormState({ control: form.control });
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const isRestored = useInterruptedForm(form, {
    title: sheetProps.title,
    subjectId,
  });

  // As in FormScreen, the fields mount in useForm's second render.
  if (!form.formState.isReady) return null;

  function handleDismiss() {
    if (isDirty && !isConfirmingClose) {
      setIsConfirmingClose(true);
    } else {
      onClose();
    }
  }

  // The banners are in the footer, because a long sheet scrolls its content out of view.
  const footer = (
    <Stack gap="sm" grow>
      {isConfirmingClose && (
        <Banner
          tone="amber"
          message="Discard what you entered?"
          action={{ label: "Discard", onPress: onClose }}
        />
      )}
      <FormError control={form.control} isShortForm />
      <Row wrap>
        <Button label={cancelLabel} variant="quiet" onPress={onClose} />
        <SubmitButton
          form={form}
          label={submitLabel}
          variant={submitVariant}
          grow
        />
      </Row>
    </Stack>
  );
  return (
    <Sheet footer={footer} {...sheetProps} onClose={handleDismiss}>
      <RestoredFields isRestored={isRestored}>{children}</RestoredFields>
    </Sheet>
  );
}

import { useState } from "react";
import { useFormState } from "react-hook-form";

import Banner from "../ui/Banner";
import Button from "../ui/Button";
import Sheet from "../ui/Sheet";
import FormError from "./FormError";
import SubmitButton from "./SubmitButton";

/** A Sheet for a short `form` from useSchemaForm. Dismissing it with typed text asks first. */
export default function FormSheet({
  form,
  submitLabel,
  submitVariant,
  cancelLabel = "Cancel",
  onClose,
  children,
  ...sheetProps
}) {
  const { isDirty } = useFormState({ control: form.control });
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);

  function handleDismiss() {
    if (isDirty && !isConfirmingClose) {
      setIsConfirmingClose(true);
    } else {
      onClose();
    }
  }

  const footer = (
    <>
      <Button label={cancelLabel} variant="quiet" onPress={onClose} />
      <SubmitButton
        form={form}
        label={submitLabel}
        variant={submitVariant}
        grow
      />
    </>
  );
  return (
    <Sheet footer={footer} {...sheetProps} onClose={handleDismiss}>
      {isConfirmingClose && (
        <Banner
          tone="amber"
          message="Discard what you entered?"
          action={{ label: "Discard", onPress: onClose }}
        />
      )}
      {children}
      <FormError control={form.control} isShortForm />
    </Sheet>
  );
}

import { useFormState } from "react-hook-form";

import Button from "../ui/Button";
import ConflictSheet from "./ConflictSheet";

/** Submits `form`, and asks which value to keep when the save meets someone else's edit. */
export default function SubmitButton({ form, ...buttonProps }) {
  const { isSubmitting } = useFormState({ control: form.control });
  return (
    <>
      <Button isBusy={isSubmitting} onPress={form.submit} {...buttonProps} />
      {form.conflict && <ConflictSheet conflict={form.conflict} />}
    </>
  );
}

import { useFormState } from "react-hook-form";

import Button from "../ui/Button";

export default function SubmitButton({ form, ...buttonProps }) {
  const { isSubmitting } = useFormState({ control: form.control });
  return (
    <Button isBusy={isSubmitting} onPress={form.submit} {...buttonProps} />
  );
}

import FormError from "../form/FormError";
import SubmitButton from "../form/SubmitButton";

/** A signed-out form's fields, followed by its error and its button. */
export default function AuthForm({ form, submitLabel, children }) {
  return (
    <>
      {children}
      <FormError control={form.control} isShortForm />
      <SubmitButton form={form} label={submitLabel} />
    </>
  );
}

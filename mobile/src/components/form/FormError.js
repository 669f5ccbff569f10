import isEmpty from "lodash/isEmpty";
import { useFormState } from "react-hook-form";

import Banner from "../ui/Banner";

/** Why the form was not saved. In a short form the fields' own errors are in view and suffice. */
export default function FormError({ control, isShortForm = false }) {
  const { root, ...fieldErrors } = useFormState({ control }).errors;
  const hasFieldErrors = !isEmpty(fieldErrors);
  if (isShortForm && hasFieldErrors) return null;
  const message =
    root?.save?.message ??
    (hasFieldErrors && "Not saved yet. Correct the marked fields.");
  return message ? <Banner tone="red" message={message} /> : null;
}

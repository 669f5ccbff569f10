import { MAX_LONG_TEXT_LENGTH } from "@townkeep/domain/limits.js";

import CheckboxField from "../form/CheckboxField";
import ChoiceField from "../form/ChoiceField";
import LocationField from "../form/LocationField";
import TextField from "../form/TextField";
import PhotosField from "../photos/PhotosField";
import { CATEGORY_OPTIONS } from "../workOrders/WorkDescriptionFields";
import AddressSuggestions from "./AddressSuggestions";
import ReceiptFields from "./ReceiptFields";

export const EMPTY_ISSUE = {
  category: null,
  text: "",
  address: "",
  lat: null,
  lng: null,
  reporterContact: "",
  urgent: false,
  submittedAt: null,
  photoKeys: [],
};

/** A report that is not `isNew` takes further photos in its comments. */
export default function IssueFields({ form, isOffice = false, isNew = true }) {
  const { control } = form;
  return (
    <>
      <ChoiceField
        control={control}
        name="category"
        label="Category"
        options={CATEGORY_OPTIONS}
      />
      <TextField
        control={control}
        name="text"
        label="What is the problem?"
        kind="multiline"
        characterLimit={MAX_LONG_TEXT_LENGTH}
      />
      <CheckboxField
        control={control}
        name="urgent"
        label="Urgent"
        hint="It cannot wait. The office is alerted at once."
      />
      {isOffice && (
        <TextField
          control={control}
          name="reporterContact"
          label="Reporter's contact"
          icon="person-outline"
          placeholder="Name, phone or e-mail"
          hint="Only the office sees this."
        />
      )}
      <TextField
        control={control}
        name="address"
        label="Address"
        icon="location-outline"
        hint="Give an address, a pin, or both."
      />
      {isOffice && <AddressSuggestions control={control} />}
      <LocationField control={control} />
      {isOffice && <ReceiptFields control={control} isNew={isNew} />}
      {isNew && <PhotosField form={form} />}
    </>
  );
}

import { MAX_LONG_TEXT_LENGTH } from "@townkeep/domain/limits.js";

import ChoiceField from "../form/ChoiceField";
import LocationField from "../form/LocationField";
import TextField from "../form/TextField";
import PhotosField from "../photos/PhotosField";
import { CATEGORY_OPTIONS } from "../workOrders/WorkDescriptionFields";

export const EMPTY_ISSUE = {
  category: null,
  text: "",
  address: "",
  lat: null,
  lng: null,
  reporterContact: "",
  photoKeys: [],
};

export default function IssueFields({ form, asksForContact = false }) {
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
      {asksForContact && (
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
      <LocationField control={control} />
      <PhotosField form={form} />
    </>
  );
}

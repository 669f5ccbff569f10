import { hasPosition } from "@townkeep/domain/geo.js";
import { placeSearchSchema } from "@townkeep/domain/schemas/placeHistory.js";
import { useWatch } from "react-hook-form";

import { useSchemaForm } from "../../hooks/forms/useSchemaForm";
import { DEFAULT_RADIUS_METERS } from "../../hooks/usePlaceHistoryAction";
import DateField from "../form/DateField";
import FieldRow from "../form/FieldRow";
import LocationField from "../form/LocationField";
import TextField from "../form/TextField";
import FormScreen from "../layout/FormScreen";
import Button from "../ui/Button";
import Panel from "../ui/Panel";

const EMPTY_SEARCH = {
  address: "",
  lat: null,
  lng: null,
  radius: DEFAULT_RADIUS_METERS,
  from: "",
  to: "",
};

/** `onSearch` receives the values of placeSearchSchema. */
export default function PlaceSearchForm({ search, onSearch, ...screenProps }) {
  const form = useSchemaForm({
    schema: placeSearchSchema,
    defaultValues: { ...EMPTY_SEARCH, ...search },
    save: onSearch,
  });
  const { control } = form;
  const [lat, lng] = useWatch({ control, name: ["lat", "lng"] });

  function removePin() {
    for (const name of ["lat", "lng", "radius"])
      form.setValue(name, EMPTY_SEARCH[name]);
  }

  return (
    <FormScreen
      {...screenProps}
      form={form}
      submitLabel="Show history"
      keepsDraft
    >
      <Panel title="Where and when" icon="search-outline">
        <TextField
          control={control}
          name="address"
          label="Address"
          hint="A house, a corner such as Elm St & Oak Ave, or a whole street."
          onSubmitEditing={form.submit}
        />
        <LocationField control={control} label="Pin" />
        {hasPosition({ lat, lng }) && (
          <>
            <TextField
              control={control}
              name="radius"
              label="Meters around the pin"
              kind="integer"
            />
            <Button
              label="Remove the pin"
              icon="close"
              variant="quiet"
              onPress={removePin}
            />
          </>
        )}
        <FieldRow>
          <DateField
            control={control}
            name="from"
            label="First day"
            hint="Blank for all earlier records."
            isClearable
          />
          <DateField
            control={control}
            name="to"
            label="Last day"
            hint="Blank for all later records."
            isClearable
          />
        </FieldRow>
      </Panel>
    </FormScreen>
  );
}

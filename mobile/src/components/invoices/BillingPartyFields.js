import { useWatch } from "react-hook-form";
import { keepPreviousData } from "@tanstack/react-query";

import { useApiQuery } from "../../hooks/useApiQuery";
import { useDebouncedValue } from "../../hooks/useDebouncedValue";
import TextField from "../form/TextField";
import Chip from "../ui/Chip";
import ChipRow from "../ui/ChipRow";
import Stack from "../ui/Stack";

const MAX_SUGGESTIONS = 3;

/** `billTo` and `billToAddress`, which a press on an earlier party fills in together. */
export default function BillingPartyFields({ form: { control, setValue } }) {
  const billTo = useWatch({ control, name: "billTo" });
  const { data } = useApiQuery(
    "listBillingParties",
    { q: useDebouncedValue(billTo), limit: MAX_SUGGESTIONS },
    { placeholderData: keepPreviousData },
  );
  const suggestions =
    data?.items.filter((party) => party.billTo !== billTo) ?? [];

  function selectParty(party) {
    const options = { shouldDirty: true, shouldValidate: true };
    setValue("billTo", party.billTo, options);
    setValue("billToAddress", party.billToAddress, options);
  }

  return (
    <>
      <Stack gap="xs">
        <TextField
          control={control}
          name="billTo"
          label="Bill to"
          kind="name"
          icon="business-outline"
          placeholder="Company or person"
        />
        {suggestions.length > 0 && (
          <ChipRow role="group" aria-label="Billed before">
            {suggestions.map((party) => (
              <Chip
                key={party.billTo}
                label={party.billTo}
                icon="time-outline"
                onPress={() => selectParty(party)}
              />
            ))}
          </ChipRow>
        )}
      </Stack>
      <TextField
        control={control}
        name="billToAddress"
        label="Billing address"
        kind="multiline"
      />
    </>
  );
}

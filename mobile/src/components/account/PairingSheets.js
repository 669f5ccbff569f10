import { useState } from "react";
import { createPairingSchema } from "@townkeep/domain/schemas/pairings.js";

import { useLocalAction } from "../../hooks/useAction";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { useRuntime, useServices } from "../../services/RuntimeContext";
import FormSheet from "../form/FormSheet";
import TextField from "../form/TextField";
import Banner from "../ui/Banner";
import Button from "../ui/Button";
import IconButton from "../ui/IconButton";
import InsetPanel from "../ui/InsetPanel";
import Row from "../ui/Row";
import Stack from "../ui/Stack";
import Typography from "../ui/Typography";

export function CopyableValue({ label, value }) {
  const { copyText } = useServices();
  const [isCopied, setIsCopied] = useState(false);
  const copy = useLocalAction(async () => setIsCopied(await copyText(value)));
  return (
    <InsetPanel role="group" aria-label={label}>
      <Row>
        <Stack gap="xs" grow>
          <Typography variant="overline">{label}</Typography>
          <Typography selectable>{value}</Typography>
        </Stack>
        <IconButton
          icon={isCopied ? "checkmark" : "copy-outline"}
          label={`${isCopied ? "Copied" : "Copy"} ${label}`}
          variant="outlined"
          onPress={copy.run}
        />
      </Row>
    </InsetPanel>
  );
}

/** Asks for a name, then shows the new pairing's key for the only time. */
export function NewPairingSheet({ onClose }) {
  const { api } = useRuntime();
  const [pairing, setPairing] = useState(null);
  const form = useSchemaForm({
    schema: createPairingSchema,
    defaultValues: { name: "" },
    save: api.createPairing,
    onSaved(createdPairing) {
      form.reset();
      setPairing(createdPairing);
    },
  });

  if (!pairing) {
    return (
      <FormSheet
        form={form}
        title="Pair an app"
        icon="link"
        submitLabel="Create pairing"
        onClose={onClose}
      >
        <TextField
          control={form.control}
          name="name"
          label="App name"
          placeholder="Such as FixMyStreet"
          onSubmitEditing={form.submit}
        />
      </FormSheet>
    );
  }
  // The same component as above, because iOS cannot present one modal while another closes.
  return (
    <FormSheet
      form={form}
      title={pairing.name}
      icon="link"
      onClose={onClose}
      footer={<Button label="Done" grow onPress={onClose} />}
    >
      <Banner
        tone="amber"
        message="Give both to the app's provider now. The key is shown only this once."
      />
      <CopyableValue label="Open311 endpoint" value={pairing.endpoint} />
      <CopyableValue label="API key" value={pairing.apiKey} />
    </FormSheet>
  );
}

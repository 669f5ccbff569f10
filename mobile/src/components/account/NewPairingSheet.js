import { useState } from "react";
import { createPairingSchema } from "@townkeep/domain/schemas/pairings.js";

import { useSchemaForm } from "../../hooks/forms/useSchemaForm";
import { useRuntime } from "../../services/RuntimeContext";
import FormSheet from "../form/FormSheet";
import TextField from "../form/TextField";
import Banner from "../ui/Banner";
import Button from "../ui/Button";
import CopyableValue from "./CopyableValue";

/** Asks for a name, then shows the new pairing's key for the only time. */
export default function NewPairingSheet({ onClose }) {
  const { api, services } = useRuntime();
  const [pairing, setPairing] = useState(null);
  const [id] = useState(() => services.createId());

  async function createPairing({ name }) {
    const createdPairing = await api.createPairing({ id, name });
    // A repeated create answers without the key, which went out in the reply that was lost.
    return createdPairing.apiKey ? createdPairing : api.replacePairingKey(id);
  }

  const form = useSchemaForm({
    schema: createPairingSchema,
    defaultValues: { name: "" },
    save: createPairing,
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
      isDismissible={false}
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

import { useState } from "react";
import { createFieldError } from "@townkeep/domain/errors.js";
import { buildAssetFormSchema } from "@townkeep/domain/schemas/assets.js";

import AssetAccessGate from "../../components/assets/AssetAccessGate";
import AssetFields, { EMPTY_ASSET } from "../../components/assets/AssetFields";
import DraftBanner from "../../components/form/DraftBanner";
import FormScreen from "../../components/layout/FormScreen";
import { useAssetWithTag } from "../../hooks/useAssets";
import { useDraftWriter, useStoredDraft } from "../../hooks/forms/useDraft";
import { usePickList } from "../../hooks/usePickList";
import { useSchemaForm } from "../../hooks/forms/useSchemaForm";
import { useOutboxItems } from "../../hooks/workOrders/useWorkOrders";
import { useRuntime } from "../../services/RuntimeContext";

const TITLE = "Add a missing asset";
const DRAFT_NAME = "assetDraft";

function FieldAssetForm({ navigation, onDraftDiscarded }) {
  const { services, outbox, clock, memberState } = useRuntime();
  const assetClasses = usePickList("assetClasses").items;
  const outboxItems = useOutboxItems();
  const draft = useStoredDraft(DRAFT_NAME, ({ id }) =>
    outboxItems.some((item) => item.recordId === id),
  );
  const [defaultValues] = useState(
    () => draft ?? { ...EMPTY_ASSET, type: "other", id: services.createId() },
  );

  async function saveAsset({ id, ...fields }) {
    if (tagOwner)
      throw createFieldError("tag", `${tagOwner.name} already has this tag.`);
    const assetClass = assetClasses.find((item) => item.id === fields.classId);
    await outbox.createRecords([
      {
        recordType: "asset",
        recordId: id,
        payload: { ...fields, savedAt: clock.now() },
        preview: { className: assetClass?.name },
      },
    ]);
    return id;
  }

  const form = useSchemaForm({
    schema: buildAssetFormSchema(assetClasses),
    defaultValues,
    save: saveAsset,
    async onSaved(id) {
      navigation.replace("FieldAsset", { id });
      await memberState.setValue(DRAFT_NAME, null);
    },
  });
  const tagOwner = useAssetWithTag(form.watch("tag"));
  useDraftWriter(DRAFT_NAME, form);

  return (
    <FormScreen title={TITLE} form={form} submitLabel="Save asset" keepsDraft>
      {draft && (
        <DraftBanner draftName={DRAFT_NAME} onDiscarded={onDraftDiscarded} />
      )}
      <AssetFields form={form} />
    </FormScreen>
  );
}

/** Adds an asset through the outbox, so it needs no signal. */
export default function AddFieldAssetScreen({ navigation }) {
  const [formVersion, setFormVersion] = useState(0);
  return (
    <AssetAccessGate title={TITLE}>
      <FieldAssetForm
        key={formVersion}
        navigation={navigation}
        onDraftDiscarded={() => setFormVersion(formVersion + 1)}
      />
    </AssetAccessGate>
  );
}

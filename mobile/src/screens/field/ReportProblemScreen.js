import { useState } from "react";
import { CATEGORY_BY_ASSET_TYPE } from "@townkeep/domain/enums.js";
import { createIssueSchema } from "@townkeep/domain/schemas/issues.js";

import AssetCaption from "../../components/assets/AssetCaption";
import DraftBanner from "../../components/form/DraftBanner";
import IssueFields, { EMPTY_ISSUE } from "../../components/issues/IssueFields";
import FormScreen from "../../components/layout/FormScreen";
import LoadingScreen from "../../components/layout/LoadingScreen";
import { useAsset } from "../../hooks/useAssets";
import { useDraftWriter, useStoredDraft } from "../../hooks/forms/useDraft";
import { useSchemaForm } from "../../hooks/forms/useSchemaForm";
import { usePermission } from "../../hooks/useSession";
import { useOutboxItems } from "../../hooks/workOrders/useWorkOrders";
import { useRuntime } from "../../services/RuntimeContext";

const DRAFT_NAME = "reportDraft";

function getAssetValues({ id, type, lat, lng, address }) {
  return {
    assetId: id,
    category: CATEGORY_BY_ASSET_TYPE[type],
    lat,
    lng,
    address: address ?? "",
  };
}

function ReportForm({ navigation, asset, onDraftDiscarded }) {
  const draftName = asset ? `${DRAFT_NAME}:${asset.id}` : DRAFT_NAME;
  const { services, outbox, clock, memberState, feedback, connectionStore } =
    useRuntime();
  const isOffice = usePermission("triageIssues");
  const outboxItems = useOutboxItems();
  const draft = useStoredDraft(draftName, ({ id }) =>
    outboxItems.some((item) => item.recordId === id),
  );
  const [defaultValues] = useState(() => ({
    ...EMPTY_ISSUE,
    id: services.createId(),
    channel: isOffice ? "phone" : "crew",
    ...(asset && getAssetValues(asset)),
    ...draft,
  }));

  const form = useSchemaForm({
    schema: createIssueSchema,
    defaultValues,
    save: ({ id, photoKeys, ...fields }) =>
      outbox.createRecords([
        {
          recordType: "issue",
          recordId: id,
          payload: {
            ...fields,
            submittedAt: fields.submittedAt ?? clock.now(),
          },
          photoKeys,
        },
      ]),
    async onSaved() {
      if (form.getValues("urgent") && connectionStore.getState().isOffline) {
        feedback.showToast(
          "Report saved, but nobody is alerted until you have a signal. Call the office if you can.",
          { isPersistent: true },
        );
      } else {
        feedback.showToast("Report saved for the inbox.");
      }
      navigation.goBack();
      await memberState.setValue(draftName, null);
    },
  });
  useDraftWriter(draftName, form);

  return (
    <FormScreen
      title={isOffice ? "Take a report" : "Report a problem"}
      subtitle="It goes to the inbox, where the office decides what to do"
      form={form}
      submitLabel="Save report"
      keepsDraft
    >
      {draft && (
        <DraftBanner draftName={draftName} onDiscarded={onDraftDiscarded} />
      )}
      {asset && <AssetCaption asset={asset} />}
      <IssueFields form={form} isOffice={isOffice} />
    </FormScreen>
  );
}

/** The field's "Report a problem" and the office's "Take a report". Both go through the outbox. */
export default function ReportProblemScreen({ navigation, route }) {
  const [formVersion, setFormVersion] = useState(0);
  const assetId = route.params?.assetId;
  const { query, asset } = useAsset(assetId);
  if (assetId && !asset)
    return <LoadingScreen title="Report a problem" query={query} />;
  return (
    <ReportForm
      key={formVersion}
      navigation={navigation}
      asset={asset}
      onDraftDiscarded={() => setFormVersion(formVersion + 1)}
    />
  );
}

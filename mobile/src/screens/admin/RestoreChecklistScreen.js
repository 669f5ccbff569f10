import { useState } from "react";
import { confirmRestoreSchema } from "@townkeep/domain/schemas/restores.js";

import TextField from "../../components/form/TextField";
import FormScreen from "../../components/layout/FormScreen";
import LoadingScreen from "../../components/layout/LoadingScreen";
import ScrollScreen from "../../components/layout/ScrollScreen";
import Banner from "../../components/ui/Banner";
import EmptyCard from "../../components/ui/EmptyCard";
import ListRow from "../../components/ui/ListRow";
import Panel from "../../components/ui/Panel";
import { useApiQuery } from "../../hooks/useApiQuery";
import { useFormat } from "../../hooks/useFormat";
import { useSchemaForm } from "../../hooks/forms/useSchemaForm";
import { useRuntime } from "../../services/RuntimeContext";

const TITLE = "After the restore";

const STEPS = [
  {
    icon: "people-outline",
    title: "Check your staff",
    subtitle:
      "Deactivate anyone who has left, and correct roles and rates. Add and invite new hires again, and resend open invites.",
    screenName: "Staff",
  },
  {
    icon: "phone-portrait-outline",
    title: "Check residents' apps",
    subtitle: "A key that you revoked works again. Revoke it once more.",
    screenName: "Pairings",
  },
  {
    icon: "receipt-outline",
    title: "Check your invoices",
    subtitle:
      "Compare them with those that you sent, and mark them issued, paid or void again.",
    screenName: "Invoices",
  },
  {
    icon: "key-outline",
    title: "Tell everyone to sign in again",
    subtitle:
      "Anyone who changed their password has the old one back, and should change it again.",
  },
];

function ChecklistForm({ restore, navigation }) {
  const { api, feedback } = useRuntime();
  const { formatDateTime } = useFormat();
  const form = useSchemaForm({
    schema: confirmRestoreSchema,
    // The invoice number starts blank, so that it cannot be confirmed unread.
    defaultValues: {
      nextInvoiceNo: "",
      nextWorkOrderNo: restore.nextWorkOrderNo,
      nextIssueNo: restore.nextIssueNo,
    },
    save: api.confirmRestore,
    onSaved({ nextInvoiceNo }) {
      feedback.showToast(`Invoices continue at number ${nextInvoiceNo}.`);
      navigation.goBack();
    },
  });

  return (
    <FormScreen title={TITLE} form={form} submitLabel="Finish checklist">
      <Banner
        tone="amber"
        message={`Your records went back to ${formatDateTime(restore.backupAt)}. Repeat what the office changed after that.`}
      />
      <Panel title="What to do">
        {STEPS.map(({ screenName, ...rowProps }) => (
          <ListRow
            key={rowProps.title}
            {...rowProps}
            onPress={screenName && (() => navigation.navigate(screenName))}
          />
        ))}
      </Panel>
      <Panel title="Confirm the next numbers">
        <TextField
          control={form.control}
          name="nextInvoiceNo"
          label="Next invoice number"
          kind="integer"
          hint={`One more than the last invoice that you made. If you made none after the backup, it is ${restore.nextInvoiceNo}.`}
        />
        <TextField
          control={form.control}
          name="nextWorkOrderNo"
          label="Next work order number"
          kind="integer"
          hint="Raise it if work orders were created after the backup."
        />
        <TextField
          control={form.control}
          name="nextIssueNo"
          label="Next report number"
          kind="integer"
          hint="Raise it if callers were given numbers after the backup."
        />
      </Panel>
    </FormScreen>
  );
}

function Checklist({ status, navigation }) {
  // Kept, so that the form stays while it closes or another administrator confirms.
  const [restore] = useState(status.unconfirmedRestore);
  if (restore)
    return <ChecklistForm restore={restore} navigation={navigation} />;
  return (
    <ScrollScreen title={TITLE}>
      <EmptyCard
        icon="checkmark-done-outline"
        title="Nothing to confirm"
        message="This checklist is needed only after Townkeep is restored from a backup."
      />
    </ScrollScreen>
  );
}

export default function RestoreChecklistScreen({ navigation }) {
  const query = useApiQuery("getServerStatus");
  if (!query.data) return <LoadingScreen title={TITLE} query={query} />;
  return <Checklist status={query.data} navigation={navigation} />;
}

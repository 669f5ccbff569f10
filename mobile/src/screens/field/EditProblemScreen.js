import { useState } from "react";
import { createIssueSchema } from "@townkeep/domain/schemas/issues.js";

import IssueFields from "../../components/issues/IssueFields";
import FormScreen from "../../components/layout/FormScreen";
import ScrollScreen from "../../components/layout/ScrollScreen";
import EmptyCard from "../../components/ui/EmptyCard";
import { useSchemaForm } from "../../hooks/forms/useSchemaForm";
import { useOutboxItems } from "../../hooks/workOrders/useWorkOrders";
import { useRuntime } from "../../services/RuntimeContext";
import { isPhotoItem, needsAttention } from "../../store/outbox/sendOrder";
import { getRecordUpdate } from "../../utils/workLog/workRecords";

const TITLE = "Edit report";

function findRejectedReport(outboxItems, id) {
  const items = outboxItems.filter((item) => item.recordId === id);
  const createItem = items.find(
    (item) => item.action === "create" && needsAttention(item),
  );
  return (
    createItem && {
      ...createItem.payload,
      id,
      photoKeys: items.filter(isPhotoItem).map((item) => item.payload.photoKey),
    }
  );
}

function RejectedReportForm({ report, onSaved }) {
  const { outbox } = useRuntime();
  const target = {
    recordType: "issue",
    recordId: report.id,
    workOrderId: null,
  };
  const form = useSchemaForm({
    schema: createIssueSchema,
    defaultValues: report,
    save: (values) =>
      outbox.updateRecord(target, getRecordUpdate(report, values)),
    onSaved,
  });
  return (
    <FormScreen title={TITLE} form={form} submitLabel="Save report">
      <IssueFields form={form} />
    </FormScreen>
  );
}

/** Corrects a queued report that the server rejected. */
export default function EditProblemScreen({ navigation, route }) {
  const outboxItems = useOutboxItems();
  const [report] = useState(() =>
    findRejectedReport(outboxItems, route.params.id),
  );
  if (report)
    return (
      <RejectedReportForm report={report} onSaved={() => navigation.goBack()} />
    );
  return (
    <ScrollScreen title={TITLE}>
      <EmptyCard
        icon="cloud-done-outline"
        title="Nothing to edit"
        message="This report was sent or discarded."
      />
    </ScrollScreen>
  );
}

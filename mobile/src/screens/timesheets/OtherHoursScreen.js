import { useState } from "react";

import LoadingScreen from "../../components/layout/LoadingScreen";
import OtherHoursForm from "../../components/timesheets/OtherHoursForm";
import { useApiQuery } from "../../hooks/useApiQuery";
import { useStoredHours } from "../../hooks/timesheets/useOwnHours";
import { useOutboxItems } from "../../hooks/workOrders/useWorkOrders";
import { overlayRecords } from "../../store/outbox/overlay";

const EDIT_TITLE = "Edit hours";

/** A rejected record is given as it was entered, so that the form can correct it. */
function findOverlaidRecord(serverRecords, items, id) {
  const { records, rejectedRecords } = overlayRecords(serverRecords, items, {
    recordType: "otherHours",
  });
  return [...rejectedRecords, ...records].find((record) => record.id === id);
}

function RecordEditor({ id, onDone }) {
  const items = useOutboxItems();
  const storedRecords = useStoredHours().data?.otherHours ?? [];
  const [record, setRecord] = useState(() =>
    findOverlaidRecord(storedRecords, items, id),
  );
  const query = useApiQuery("getOtherHours", id, {
    enabled: !record,
    gcTime: 0,
  });
  if (!record && query.data)
    setRecord(findOverlaidRecord([query.data], items, id) ?? query.data);

  if (!record) return <LoadingScreen title={EDIT_TITLE} query={query} />;
  return <OtherHoursForm title={EDIT_TITLE} record={record} onDone={onDone} />;
}

/** Enters hours that belong to no work order or, with an `id`, corrects them. */
export default function OtherHoursScreen({ navigation, route }) {
  const { id, memberId, date } = route.params ?? {};
  const goBack = () => navigation.goBack();
  if (id) return <RecordEditor key={id} id={id} onDone={goBack} />;
  return (
    <OtherHoursForm
      title="Add hours"
      memberId={memberId}
      date={date}
      onDone={goBack}
    />
  );
}

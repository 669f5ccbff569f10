import { useNavigation } from "@react-navigation/native";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { useDiscardDraft } from "../../hooks/forms/useDraft";
import { useRuntime } from "../../services/RuntimeContext";
import { getLogDraftName, LOG_DRAFT_PREFIX } from "../../store/timer";
import { getShortOrderName } from "../../utils/text";
import Banner from "../ui/Banner";

function getOrderNamesById(memberValues) {
  const drafts = Object.entries(memberValues).filter(
    ([name, draft]) => name.startsWith(LOG_DRAFT_PREFIX) && draft,
  );
  return Object.fromEntries(
    drafts.map(([, draft]) => [draft.workOrderId, getShortOrderName(draft)]),
  );
}

/** A banner for each log entry that was begun and not saved, or only for that of `workOrderId`. */
export default function DraftReminders({ workOrderId }) {
  const navigation = useNavigation();
  const discardDraft = useDiscardDraft();
  const namesById = useStore(
    useRuntime().memberState.store,
    useShallow(getOrderNamesById),
  );
  return Object.entries(namesById)
    .filter(([id]) => !workOrderId || id === workOrderId)
    .map(([id, orderName]) => (
      <Banner
        key={id}
        tone="orange"
        icon="document-text"
        message={`Your log entry for ${orderName} is not saved yet.`}
        secondaryAction={{
          label: "Discard draft",
          onPress: () => discardDraft.run(getLogDraftName(id)),
        }}
        action={{
          label: "Finish it",
          onPress: () => navigation.navigate("LogWork", { workOrderId: id }),
        }}
      />
    ));
}

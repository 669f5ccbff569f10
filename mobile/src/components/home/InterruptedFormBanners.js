import { useNavigation } from "@react-navigation/native";
import pickBy from "lodash/pickBy";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { useDiscardDraft } from "../../hooks/forms/useDraft";
import { FORM_DRAFT_PREFIX } from "../../hooks/forms/useInterruptedForm";
import { useRuntime } from "../../services/RuntimeContext";
import Banner from "../ui/Banner";

function getFormDrafts(memberValues) {
  return pickBy(
    memberValues,
    (draft, name) => name.startsWith(FORM_DRAFT_PREFIX) && draft,
  );
}

/** A banner for each form that had unsaved changes when the member's session ended. */
export default function InterruptedFormBanners() {
  const navigation = useNavigation();
  const discardDraft = useDiscardDraft();
  const draftsByName = useStore(
    useRuntime().memberState.store,
    useShallow(getFormDrafts),
  );
  return Object.entries(draftsByName).map(([draftName, { origin }]) => (
    <Banner
      key={draftName}
      tone="orange"
      icon="document-text"
      message={`You were signed out before you saved “${origin.title}”. Open it again to get back what you entered.`}
      secondaryAction={{
        label: "Discard draft",
        onPress: () => discardDraft.run(draftName),
      }}
      action={{
        label: "Finish it",
        onPress: () => navigation.navigate(origin.routeName, origin.params),
      }}
    />
  ));
}

import { useLocalAction } from "../../hooks/useAction";
import { useRuntime } from "../../services/RuntimeContext";
import Banner from "../ui/Banner";

/** Says that the form was restored from the draft `draftName`, and offers to discard it. */
export default function DraftBanner({ draftName, onDiscarded }) {
  const { memberState, feedback } = useRuntime();
  const discardDraft = useLocalAction(async () => {
    const isConfirmed = await feedback.confirm({
      title: "Discard this draft?",
      message: "Everything in the form, including its photos, is cleared.",
      confirmLabel: "Discard",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await memberState.setValue(draftName, null);
    onDiscarded();
  });
  return (
    <Banner
      icon="document-text"
      message="Your unsaved draft is back."
      action={{ label: "Start over", onPress: discardDraft.run }}
    />
  );
}

import { useDiscardDraft } from "../../hooks/forms/useDraft";
import Banner from "../ui/Banner";

/** Says that the form was restored from the draft `draftName`, and offers to discard it. */
export default function DraftBanner({
  draftName,
  message = "Your unsaved draft is back.",
  onDiscarded,
}) {
  const discardDraft = useDiscardDraft(onDiscarded);
  return (
    <Banner
      icon="document-text"
      message={message}
      action={{
        label: "Start over",
        onPress: () => discardDraft.run(draftName),
      }}
    />
  );
}

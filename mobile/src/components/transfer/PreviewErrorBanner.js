import Banner from "../ui/Banner";

/** Why the file of `flow` (from useImportFlow) could not be previewed, with the next step. */
export default function PreviewErrorBanner({ flow }) {
  const { isRejection, message } = flow.previewError;
  const action = isRejection
    ? { label: "Choose another file", onPress: flow.pickFile.run }
    : { label: "Try again", onPress: flow.retryPreview };
  return <Banner tone="red" message={message} action={action} />;
}

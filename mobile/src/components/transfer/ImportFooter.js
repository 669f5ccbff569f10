import { StyleSheet } from "react-native";
import { formatCount } from "@townkeep/domain/format.js";

import { useIsWide } from "../../hooks/useIsWide";
import Banner from "../ui/Banner";
import Button from "../ui/Button";
import Stack from "../ui/Stack";
import { IMPORT_KINDS } from "./importKinds";
import PreviewErrorBanner from "./PreviewErrorBanner";

function describeImportError(error) {
  return error.isNetworkError
    ? "The connection was lost, so the import may not have finished. Importing again is safe: nothing is added twice."
    : `Nothing was imported. ${error.message}`;
}

function describeAction({ created, updated, removed }, nouns) {
  if (created + updated > 0)
    return `Import ${formatCount(created + updated, ...nouns)}`;
  return removed > 0 ? `Remove ${formatCount(removed, ...nouns)}` : null;
}

/** The Import button of `flow` (from useImportFlow), or the failure that blocks it. */
export default function ImportFooter({ flow }) {
  const { options, preview, previewError, importError, isPreviewing } = flow;
  const isWide = useIsWide();

  if (previewError) return <PreviewErrorBanner flow={flow} />;

  const actionLabel = describeAction(preview, IMPORT_KINDS[options.kind].nouns);
  const label = actionLabel ?? "Nothing to import";
  return (
    <Stack gap="sm">
      {importError && (
        <Banner tone="red" message={describeImportError(importError)} />
      )}
      <Button
        label={isPreviewing ? "Checking…" : label}
        icon="cloud-upload-outline"
        isTall
        isBusy={isPreviewing}
        disabled={isPreviewing || !actionLabel}
        onPress={flow.startImport}
        style={isWide && styles.wideButton}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  wideButton: { alignSelf: "flex-end", minWidth: 220 },
});

import { formatFileSize } from "@townkeep/domain/format.js";

import { useLocalAction } from "../../hooks/useAction";
import { useRuntime } from "../../services/RuntimeContext";
import { joinFacts } from "../../utils/text";
import IconButton from "../ui/IconButton";
import ListRow from "../ui/ListRow";

/**
 * A PDF, `{ key, name, size, isLocal }`, with a button that downloads it, or with `onRemove` one
 * that removes it. A file that `isLocal` has not been uploaded.
 */
export default function FileRow({ file, onRemove }) {
  const { api, services } = useRuntime();
  const { key, name, size, isLocal } = file;
  const download = useLocalAction(() =>
    services.documents.shareDownload({
      ...api.describePdfDownload(key),
      fileName: name,
      mimeType: "application/pdf",
    }),
  );

  const button = onRemove
    ? { icon: "close", label: `Remove ${name}`, onPress: () => onRemove(file) }
    : !isLocal && {
        icon: "download-outline",
        label: `Download ${name}`,
        onPress: download.run,
      };
  return (
    <ListRow
      icon="document-text-outline"
      tone="red"
      title={name}
      subtitle={joinFacts(
        "PDF",
        formatFileSize(size),
        download.isRunning && "Downloading…",
      )}
      trailing={button && <IconButton {...button} variant="outlined" />}
    />
  );
}

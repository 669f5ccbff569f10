import { useLocalAction } from "../../hooks/useAction";
import { useFormat } from "../../hooks/useFormat";
import { useRuntime } from "../../services/RuntimeContext";
import ListRow from "../ui/ListRow";

export default function FullExportRow() {
  const { api, services } = useRuntime();
  const { getToday } = useFormat();
  const download = useLocalAction(() =>
    services.documents.shareDownload({
      ...api.describeFullExportDownload(),
      fileName: `townkeep-export-${getToday()}.zip`,
      mimeType: "application/zip",
    }),
  );

  return (
    <ListRow
      icon={download.isRunning ? "hourglass-outline" : "download-outline"}
      title="Export everything"
      subtitle={
        download.isRunning
          ? "Downloading. With many photos this takes a few minutes."
          : "All records and photos, as one ZIP file"
      }
      aria-busy={download.isRunning}
      onPress={download.run}
    />
  );
}

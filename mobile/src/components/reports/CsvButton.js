import { useLocalAction } from "../../hooks/useAction";
import { useServices } from "../../services/RuntimeContext";
import Button from "../ui/Button";

/** Saves or shares the CSV at `download`, which is `{ uri, headers }`. */
export default function CsvButton({ label, download, fileName }) {
  const { documents } = useServices();
  const { run, isRunning } = useLocalAction(() =>
    documents.shareDownload({ ...download, fileName, mimeType: "text/csv" }),
  );
  return (
    <Button
      label={label}
      icon="download-outline"
      variant="tinted"
      isBusy={isRunning}
      onPress={run}
    />
  );
}

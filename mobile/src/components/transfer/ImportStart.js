import { formatNumber } from "@townkeep/domain/format.js";
import { MAX_IMPORT_BYTES, MAX_IMPORT_ROWS } from "@townkeep/domain/limits.js";
import kebabCase from "lodash/kebabCase";

import { useLocalAction } from "../../hooks/useAction";
import { useRuntime } from "../../services/RuntimeContext";
import Columns from "../layout/Columns";
import Button from "../ui/Button";
import EmptyCard from "../ui/EmptyCard";
import ListRow from "../ui/ListRow";
import Panel from "../ui/Panel";
import { IMPORT_KINDS } from "./importKinds";

const FORMATS_MESSAGE = `Excel (XLSX), CSV, TSV, GeoJSON, KML or a zipped shapefile, up to ${MAX_IMPORT_BYTES / 1024 / 1024} MB and ${formatNumber(MAX_IMPORT_ROWS)} rows. You check a preview before anything is saved.`;

export default function ImportStart({ kind, onPickFile }) {
  const { api, services } = useRuntime();
  const downloadTemplate = useLocalAction(() =>
    services.documents.shareDownload({
      ...api.describeTemplateDownload(kind),
      fileName: `${kebabCase(IMPORT_KINDS[kind].title)}-template.csv`,
      mimeType: "text/csv",
    }),
  );

  return (
    <Columns
      main={
        <EmptyCard
          icon="cloud-upload-outline"
          title="Start with the file you already have"
          message={FORMATS_MESSAGE}
        >
          <Button
            label="Choose a file"
            icon="folder-open-outline"
            onPress={onPickFile}
          />
          <Button
            label="Download template"
            icon="download-outline"
            variant="outlined"
            isBusy={downloadTemplate.isRunning}
            onPress={downloadTemplate.run}
          />
        </EmptyCard>
      }
      side={
        <Panel title="What the file should have">
          {IMPORT_KINDS[kind].tips.map((tip) => (
            <ListRow key={tip.title} {...tip} />
          ))}
        </Panel>
      }
    />
  );
}

import { formatCount, formatNumber } from "@townkeep/domain/format.js";
import { canUndoImport } from "@townkeep/domain/imports.js";

import { useAction } from "../../hooks/useAction";
import { useApiQuery } from "../../hooks/useApiQuery";
import { useFormat } from "../../hooks/useFormat";
import { useSession } from "../../hooks/useSession";
import { useRuntime } from "../../services/RuntimeContext";
import { joinFacts } from "../../utils/text";
import Button from "../ui/Button";
import Card from "../ui/Card";
import ListRow from "../ui/ListRow";
import { IMPORT_KINDS } from "./importKinds";

function describeUndo({ kind, created, updated }) {
  const { nouns } = IMPORT_KINDS[kind];
  const effects = [
    created > 0 &&
      `removes the ${formatCount(created, ...nouns)} that it added`,
    updated > 0 &&
      `restores the ${formatCount(updated, ...nouns)} that it changed`,
  ].filter(Boolean);
  return `This ${effects.join(" and ")}. Any that someone has used or edited since will stay.`;
}

function describeUndoResult({ removed, restored, kept }) {
  return joinFacts(
    "Import undone",
    removed > 0 && `${formatNumber(removed)} removed`,
    restored > 0 && `${formatNumber(restored)} restored`,
    kept > 0 && `${formatNumber(kept)} in use and kept`,
  );
}

/** The latest import of `kind` with its Undo button. With `importId`, only while that one is the latest. */
export default function LatestImportCard({ kind, importId, onUndone }) {
  const { api, feedback } = useRuntime();
  const { member } = useSession();
  const { formatDateTime } = useFormat();
  const { data } = useApiQuery("listLatestImports");
  const latest = data?.items.find((item) =>
    importId ? item.id === importId : item.kind === kind,
  );
  const undo = useAction(async () => {
    const isConfirmed = await feedback.confirm({
      title: "Undo this import?",
      message: describeUndo(latest),
      confirmLabel: "Undo import",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    feedback.showToast(describeUndoResult(await api.undoImport(latest.id)));
    onUndone?.();
  });
  if (!latest) return null;

  return (
    <Card>
      <ListRow
        icon="time-outline"
        overline="Latest import"
        title={latest.fileName}
        subtitle={joinFacts(
          `${formatNumber(latest.created)} new`,
          latest.updated > 0 && `${formatNumber(latest.updated)} updated`,
          formatDateTime(latest.createdAt),
          latest.createdByName,
        )}
        trailing={
          canUndoImport(member, latest) && (
            <Button
              label="Undo"
              variant="outlined"
              isBusy={undo.isRunning}
              onPress={undo.run}
            />
          )
        }
      />
    </Card>
  );
}

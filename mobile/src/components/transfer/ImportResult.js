import { formatCount } from "@townkeep/domain/format.js";

import Button from "../ui/Button";
import EmptyCard from "../ui/EmptyCard";
import Stack from "../ui/Stack";
import { IMPORT_KINDS } from "./importKinds";
import { OutcomeTiles } from "./ImportOutcomes";
import LatestImportCard from "./LatestImportCard";
import SkippedRowsPanel from "./SkippedRowsPanel";

/** What the finished import of `flow` (from useImportFlow) did. */
export default function ImportResult({ flow, onOpenList }) {
  const { file, options, result } = flow;
  const { nouns, listLabel } = IMPORT_KINDS[options.kind];

  return (
    <>
      <Stack role="alert">
        <EmptyCard
          icon="checkmark-circle-outline"
          tone="green"
          title={`${formatCount(result.created + result.updated, ...nouns)} imported`}
          message={
            result.removed > 0
              ? `From ${file.name}, which removed ${formatCount(result.removed, ...nouns)}`
              : `From ${file.name}`
          }
        >
          <Button label={listLabel} onPress={onOpenList} />
          <Button
            label="Import another file"
            variant="outlined"
            onPress={flow.pickFile.run}
          />
        </EmptyCard>
      </Stack>
      <OutcomeTiles counts={result} />
      {result.importId !== null && (
        <LatestImportCard
          kind={options.kind}
          importId={result.importId}
          onUndone={flow.reset}
        />
      )}
      {result.skipped > 0 && (
        <SkippedRowsPanel
          problems={result.problems}
          download={flow.downloadSkippedRows}
        />
      )}
    </>
  );
}

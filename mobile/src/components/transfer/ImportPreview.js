import { WORK_ORDER_STATUS_LABELS } from "@townkeep/domain/enums.js";
import { formatCount } from "@townkeep/domain/format.js";
import { IMPORT_FIELDS } from "@townkeep/domain/importFields.js";

import { useFormat } from "../../hooks/useFormat";
import Columns from "../layout/Columns";
import Banner from "../ui/Banner";
import ChipChoice from "../ui/ChipChoice";
import Panel from "../ui/Panel";
import Spinner from "../ui/Spinner";
import AssetDefaultsFields from "./AssetDefaultsFields";
import FirstRowsPanel from "./FirstRowsPanel";
import ImportColumnsPanel from "./ImportColumnsPanel";
import ImportFileCard from "./ImportFileCard";
import ImportMapPanel from "./ImportMapPanel";
import { OutcomeTiles } from "./ImportOutcomes";
import ImportQuestionPanel from "./ImportQuestionPanel";
import ImportValuesPanel from "./ImportValuesPanel";
import OtherColumnsPanel from "./OtherColumnsPanel";
import PreviewErrorBanner from "./PreviewErrorBanner";
import SkippedRowsPanel from "./SkippedRowsPanel";
import UpdateList from "./UpdateList";

const DEFAULT_STATUS_OPTIONS = ["open", "completed"].map((value) => ({
  value,
  label: WORK_ORDER_STATUS_LABELS[value],
}));

function PreviewOutcome({ flow, columnsPanel }) {
  const { formatMoney } = useFormat();
  const { preview, options, changeOptions } = flow;
  const { kind } = options;
  const { totals } = preview;
  return (
    <>
      <OutcomeTiles counts={preview} />
      {totals && (
        <Banner
          message={`These orders come to ${formatMoney(totals.totalCost)} and ${formatCount(totals.laborHours, "labor hour")}. Compare that with your old system.`}
        />
      )}
      {preview.warnings.map((message) => (
        <Banner key={message} tone="amber" message={message} />
      ))}
      <Columns
        main={
          <>
            {preview.updated > 0 && (
              <Panel title="What changes" icon="git-compare-outline">
                <UpdateList
                  kind={kind}
                  updates={preview.updates}
                  totalCount={preview.updated}
                />
              </Panel>
            )}
            {preview.skipped > 0 && (
              <SkippedRowsPanel
                problems={preview.problems}
                download={flow.downloadSkippedRows}
              />
            )}
            {kind === "assets" && (
              <Panel title="What they are" icon="albums-outline">
                <AssetDefaultsFields
                  defaults={options.defaults}
                  onChange={changeOptions}
                />
              </Panel>
            )}
            {kind === "workOrders" &&
              (!preview.columns.status || options.defaults?.status) && (
                <Panel
                  title="Without a status or finishing date"
                  icon="flag-outline"
                >
                  <ChipChoice
                    label="Orders without a status or finishing date"
                    options={DEFAULT_STATUS_OPTIONS}
                    value={options.defaults?.status ?? "open"}
                    onChange={(status) =>
                      changeOptions({ defaults: { status } })
                    }
                  />
                </Panel>
              )}
            <OtherColumnsPanel
              kind={kind}
              preview={preview}
              onChange={changeOptions}
            />
            {columnsPanel}
          </>
        }
        side={
          <>
            {preview.map && <ImportMapPanel map={preview.map} />}
            {preview.firstRows.length > 0 && (
              <FirstRowsPanel kind={kind} rows={preview.firstRows} />
            )}
            {Object.entries(preview.values).map(([fieldName, entries]) => (
              <ImportValuesPanel
                key={fieldName}
                fieldName={fieldName}
                field={IMPORT_FIELDS[kind][fieldName]}
                entries={entries}
                onChange={(value, result) =>
                  changeOptions({
                    values: { [fieldName]: { [value]: result } },
                  })
                }
              />
            ))}
          </>
        }
      />
    </>
  );
}

/** What importing the file of `flow` (from useImportFlow) would do, or what must be settled first. */
export default function ImportPreview({ flow }) {
  const { options, preview, isPreviewing, hasOutcome } = flow;
  const columnsPanel = preview?.columns && (
    <ImportColumnsPanel
      options={options}
      preview={preview}
      onChange={flow.changeOptions}
    />
  );

  return (
    <>
      <ImportFileCard flow={flow} />
      {flow.previewError && !hasOutcome && <PreviewErrorBanner flow={flow} />}
      {isPreviewing && !preview && <Spinner />}
      {preview?.question && <ImportQuestionPanel flow={flow} />}
      {hasOutcome ? (
        <PreviewOutcome flow={flow} columnsPanel={columnsPanel} />
      ) : (
        columnsPanel
      )}
    </>
  );
}

import Columns from "../layout/Columns";
import Banner from "../ui/Banner";
import Spinner from "../ui/Spinner";
import FirstRowsPanel from "./FirstRowsPanel";
import ImportColumnsPanel from "./ImportColumnsPanel";
import ImportFileCard from "./ImportFileCard";
import ImportMapPanel from "./ImportMapPanel";
import { OutcomeTiles } from "./ImportOutcomes";
import ImportQuestionPanel from "./ImportQuestionPanel";
import PreviewErrorBanner from "./PreviewErrorBanner";
import SkippedRowsPanel from "./SkippedRowsPanel";

function PreviewOutcome({ flow, columnsPanel }) {
  const { preview, options } = flow;
  return (
    <>
      <OutcomeTiles counts={preview} />
      {preview.warnings.map((message) => (
        <Banner key={message} tone="amber" message={message} />
      ))}
      <Columns
        main={
          <>
            {columnsPanel}
            {preview.skipped > 0 && (
              <SkippedRowsPanel
                problems={preview.problems}
                download={flow.downloadSkippedRows}
              />
            )}
          </>
        }
        side={
          <>
            {preview.map && <ImportMapPanel map={preview.map} />}
            {preview.firstRows.length > 0 && (
              <FirstRowsPanel kind={options.kind} rows={preview.firstRows} />
            )}
          </>
        }
      />
    </>
  );
}

/** What importing the file of `flow` (from useImportFlow) would do, or what must be settled first. */
export default function ImportPreview({ flow }) {
  const { options, preview, isPreviewing, hasOutcome } = flow;
  const question = preview?.question;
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
      {question && (
        <ImportQuestionPanel
          question={question}
          onAnswer={(choice) => flow.answerQuestion(question.option, choice)}
        />
      )}
      {hasOutcome ? (
        <PreviewOutcome flow={flow} columnsPanel={columnsPanel} />
      ) : (
        columnsPanel
      )}
    </>
  );
}

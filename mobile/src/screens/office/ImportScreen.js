import ScrollScreen from "../../components/layout/ScrollScreen";
import ImportFooter from "../../components/transfer/ImportFooter";
import { IMPORT_KINDS } from "../../components/transfer/importKinds";
import ImportPreview from "../../components/transfer/ImportPreview";
import ImportProgressCard from "../../components/transfer/ImportProgressCard";
import ImportResult from "../../components/transfer/ImportResult";
import ImportStart from "../../components/transfer/ImportStart";
import LatestImportCard from "../../components/transfer/LatestImportCard";
import EmptyCard from "../../components/ui/EmptyCard";
import { useImportFlow } from "../../hooks/useImportFlow";

function ImportSteps({ kind, navigation }) {
  const flow = useImportFlow(kind);
  const { title, listRoute } = IMPORT_KINDS[kind];
  const screenProps = { title, canRefresh: false };

  if (!flow.file) {
    return (
      <ScrollScreen {...screenProps}>
        <ImportStart kind={kind} onPickFile={flow.pickFile.run} />
        <LatestImportCard kind={kind} />
      </ScrollScreen>
    );
  }
  // Each step has its own key, so that it starts scrolled to the top.
  if (flow.isImporting || flow.result) {
    return (
      <ScrollScreen key="import" {...screenProps} isNarrow>
        {flow.result ? (
          <ImportResult
            flow={flow}
            onOpenList={() => navigation.popTo(...listRoute)}
          />
        ) : (
          <ImportProgressCard fileName={flow.file.name} />
        )}
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen
      key={flow.preview?.question?.message ?? "preview"}
      {...screenProps}
      isNarrow={!flow.hasOutcome}
      footer={flow.hasOutcome && <ImportFooter flow={flow} />}
    >
      <ImportPreview flow={flow} />
    </ScrollScreen>
  );
}

export default function ImportScreen({ navigation, route }) {
  const { kind } = route.params;
  if (Object.hasOwn(IMPORT_KINDS, kind))
    return <ImportSteps key={kind} kind={kind} navigation={navigation} />;

  return (
    <ScrollScreen title="Import" canRefresh={false} isNarrow>
      <EmptyCard
        icon="help-circle-outline"
        title="Choose what to import"
        message="Open a list, such as Assets or Work orders, and choose Import there."
      />
    </ScrollScreen>
  );
}

import { issueCorrectionFormSchema } from "@townkeep/domain/schemas/issues.js";

import IssueFields from "../../../components/issues/IssueFields";
import FormScreen from "../../../components/layout/FormScreen";
import RecordLoader from "../../../components/layout/RecordLoader";
import { useRecordForm } from "../../../hooks/forms/useRecordForm";
import { useRuntime } from "../../../services/RuntimeContext";

function CorrectionForm({ issue, navigation }) {
  const { api, feedback } = useRuntime();
  const form = useRecordForm({
    schema: issueCorrectionFormSchema,
    record: issue,
    defaultValues: issue,
    patch: api.patchIssue,
    onSaved() {
      feedback.showToast(`Report #${issue.number} is corrected.`);
      navigation.popTo("IssueDetail", { id: issue.id });
    },
  });
  return (
    <FormScreen title={`Correct report #${issue.number}`} form={form}>
      <IssueFields form={form} isOffice isNew={false} />
    </FormScreen>
  );
}

export default function CorrectIssueScreen({ navigation, route }) {
  return (
    <RecordLoader
      methodName="getIssue"
      id={route.params.id}
      title="Correct report"
    >
      {(issue) => <CorrectionForm issue={issue} navigation={navigation} />}
    </RecordLoader>
  );
}

import { getLabel, ISSUE_STATE_LABELS } from "@townkeep/domain/enums.js";

import { useApiQuery } from "../../hooks/useApiQuery";
import { joinFacts } from "../../utils/text";
import Button from "../ui/Button";
import Panel from "../ui/Panel";
import IssueRow from "./IssueRow";

const MAX_ROWS = 3;

/** The matches of the search `q` that the inbox hides because they are not in `state`. */
export default function OtherMatchesPanel({ q, state, onShowAll }) {
  const { data } = useApiQuery("listIssues", { q });
  const issues = data?.items.filter((issue) => issue.state !== state) ?? [];
  if (issues.length === 0) return null;
  return (
    <Panel
      title="Under another status"
      action={<Button label="Show all" variant="link" onPress={onShowAll} />}
    >
      {issues.slice(0, MAX_ROWS).map((issue) => (
        <IssueRow
          key={issue.id}
          issue={issue}
          note={joinFacts(
            getLabel(ISSUE_STATE_LABELS, issue.state),
            issue.reporterContact,
          )}
        />
      ))}
    </Panel>
  );
}

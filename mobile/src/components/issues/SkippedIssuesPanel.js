import { formatCount } from "@townkeep/domain/format.js";

import { useOpenRecord } from "../../hooks/useOpenRecord";
import Button from "../ui/Button";
import ListRow from "../ui/ListRow";
import Panel from "../ui/Panel";
import { getIssueExcerpt } from "./IssueCard";

/** The reports that a batch conversion left out, each with the `message` that says why. */
export default function SkippedIssuesPanel({ issues, onChange }) {
  const openIssue = useOpenRecord("IssueDetail");

  function handleOpen(issue) {
    onChange(issues.filter(({ id }) => id !== issue.id));
    openIssue(issue);
  }

  return (
    <Panel
      title={`${formatCount(issues.length, "report")} left out`}
      action={
        <Button label="Hide" variant="link" onPress={() => onChange([])} />
      }
    >
      {issues.map((issue) => (
        <ListRow
          key={issue.id}
          icon="warning"
          tone="amber"
          title={getIssueExcerpt(issue)}
          subtitle={issue.message}
          onPress={() => handleOpen(issue)}
        />
      ))}
    </Panel>
  );
}

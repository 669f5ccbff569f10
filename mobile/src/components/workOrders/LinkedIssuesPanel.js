import { useFormat } from "../../hooks/useFormat";
import { useOpenRecord } from "../../hooks/useOpenRecord";
import { usePermission } from "../../hooks/useSession";
import { listPhotos } from "../../utils/photos";
import { joinFacts } from "../../utils/text";
import { getIssueText } from "../issues/IssueCard";
import PhotoGrid from "../photos/PhotoGrid";
import Button from "../ui/Button";
import InsetPanel from "../ui/InsetPanel";
import Panel from "../ui/Panel";
import Typography from "../ui/Typography";

export default function LinkedIssuesPanel({ issues }) {
  const { formatDateTime } = useFormat();
  const canOpen = usePermission("triageIssues");
  const openIssue = useOpenRecord("IssueDetail");
  return (
    <Panel title="Resident reports">
      {issues.map((issue) => (
        <InsetPanel key={issue.id}>
          <Typography selectable>{getIssueText(issue)}</Typography>
          <PhotoGrid photos={listPhotos(issue)} size={80} />
          <Typography variant="caption" selectable>
            {joinFacts(
              issue.number && `Report #${issue.number}`,
              formatDateTime(issue.submittedAt),
              issue.reporterContact,
            )}
          </Typography>
          {canOpen && (
            <Button
              label="Open report"
              icon="open-outline"
              variant="tinted"
              onPress={() => openIssue(issue)}
            />
          )}
        </InsetPanel>
      ))}
    </Panel>
  );
}

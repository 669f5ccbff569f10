import { suggestCategory } from "@townkeep/domain/issueConversion.js";

import { CATEGORY_APPEARANCE } from "../../constants/appearance";
import { useFormat } from "../../hooks/useFormat";
import { useOpenRecord } from "../../hooks/useOpenRecord";
import { describeDistance, joinFacts } from "../../utils/text";
import ListRow from "../ui/ListRow";
import { getIssueExcerpt } from "./IssueCard";

/** A row that opens the report. `note` leads its second line. */
export default function IssueRow({ issue, note }) {
  const { formatAge } = useFormat();
  const openIssue = useOpenRecord("IssueDetail");
  return (
    <ListRow
      {...CATEGORY_APPEARANCE[suggestCategory(issue)]}
      title={`Report #${issue.number}: ${getIssueExcerpt(issue)}`}
      subtitle={joinFacts(
        note,
        describeDistance(issue),
        issue.address,
        formatAge(issue.submittedAt),
      )}
      onPress={() => openIssue(issue)}
    />
  );
}

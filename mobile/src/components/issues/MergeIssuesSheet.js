import { useState } from "react";
import { formatCount, formatNumber } from "@townkeep/domain/format.js";
import { getDistanceMeters, hasPosition } from "@townkeep/domain/geo.js";
import { NEARBY_RADIUS_METERS } from "@townkeep/domain/triage.js";
import sortBy from "lodash/sortBy";

import { joinFacts } from "../../utils/text";
import Banner from "../ui/Banner";
import Button from "../ui/Button";
import Icon from "../ui/Icon";
import ListRow from "../ui/ListRow";
import Sheet from "../ui/Sheet";
import Stack from "../ui/Stack";
import Typography from "../ui/Typography";
import { getIssueExcerpt, getIssueLocation } from "./IssueCard";

/** Null when either report has no position. */
function findDistanceMeters(first, second) {
  return hasPosition(first) && hasPosition(second)
    ? Math.round(getDistanceMeters(first, second))
    : null;
}

/** Shows how far apart `issues` are, then calls `onMerge(mainId, otherIds)`. */
export default function MergeIssuesSheet({ issues, onMerge, onClose }) {
  const sortedIssues = sortBy(issues, "submittedAt");
  const [mainIssue, setMainIssue] = useState(sortedIssues[0]);
  const otherIssues = issues.filter(({ id }) => id !== mainIssue.id);
  const distantCount = otherIssues.filter(
    (issue) => findDistanceMeters(mainIssue, issue) > NEARBY_RADIUS_METERS,
  ).length;

  function describeDistance(issue) {
    if (issue.id === mainIssue.id) return "The work order goes here";
    const meters = findDistanceMeters(mainIssue, issue);
    return meters === null
      ? "Distance unknown"
      : `${formatNumber(meters)} m away`;
  }

  function renderIssue(issue) {
    const isMain = issue.id === mainIssue.id;
    return (
      <ListRow
        key={issue.id}
        role="radio"
        aria-checked={isMain}
        leading={
          <Icon
            name={isMain ? "radio-button-on" : "radio-button-off"}
            size={22}
            color={isMain ? "royalNavy" : "textMuted"}
          />
        }
        title={getIssueExcerpt(issue)}
        subtitle={joinFacts(describeDistance(issue), getIssueLocation(issue))}
        onPress={() => setMainIssue(issue)}
      />
    );
  }

  function handleMerge() {
    onClose();
    onMerge(
      mainIssue.id,
      otherIssues.map(({ id }) => id),
    );
  }

  const footer = (
    <>
      <Button label="Cancel" variant="quiet" onPress={onClose} />
      <Button label="Merge into one order" grow onPress={handleMerge} />
    </>
  );
  return (
    <Sheet
      title={`Merge ${formatCount(issues.length, "report")}`}
      icon="git-merge-outline"
      footer={footer}
      onClose={onClose}
    >
      <Typography color="textSecondary">
        For reports of one problem. The chosen report becomes the work order,
        and the others its duplicates.
      </Typography>
      {distantCount > 0 && (
        <Banner
          tone="amber"
          message={`${formatCount(distantCount, "report is", "reports are")} more than ${NEARBY_RADIUS_METERS} m away, and nobody would be sent there. Convert makes one order each.`}
        />
      )}
      <Stack
        gap="sm"
        role="radiogroup"
        aria-label="Report that becomes the work order"
      >
        {sortedIssues.map(renderIssue)}
      </Stack>
    </Sheet>
  );
}

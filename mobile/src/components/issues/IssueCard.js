import { getLabel, ISSUE_STATE_LABELS } from "@townkeep/domain/enums.js";
import { formatPosition, hasPosition } from "@townkeep/domain/geo.js";
import {
  getIssueCategoryLabel,
  suggestCategory,
} from "@townkeep/domain/issueConversion.js";
import truncate from "lodash/truncate";

import {
  CATEGORY_APPEARANCE,
  ISSUE_STATE_APPEARANCE,
  PRIORITY_APPEARANCE,
} from "../../constants/appearance";
import { useFormat } from "../../hooks/useFormat";
import { listPhotos } from "../../utils/photos";
import NotFixedTag from "../comments/NotFixedTag";
import Photo from "../photos/Photo";
import Card from "../ui/Card";
import IconCaption from "../ui/IconCaption";
import IconTile from "../ui/IconTile";
import Row from "../ui/Row";
import Stack from "../ui/Stack";
import Tag from "../ui/Tag";
import Typography from "../ui/Typography";

/** A paired app may send a report with no description. */
export function getIssueText(issue) {
  return issue.text || "No description";
}

export function getIssueExcerpt(issue) {
  return truncate(getIssueText(issue), { length: 140 });
}

export function getIssueLocation(issue) {
  return (
    issue.address ??
    (hasPosition(issue) ? formatPosition(issue) : "No location")
  );
}

export function IssueStateTag({ state }) {
  return (
    <Tag
      label={getLabel(ISSUE_STATE_LABELS, state)}
      {...ISSUE_STATE_APPEARANCE[state]}
    />
  );
}

export function UrgentTag({ issue }) {
  return issue.urgent ? (
    <Tag label="Urgent" {...PRIORITY_APPEARANCE.urgent} />
  ) : null;
}

/** The report's first photo, or its category's icon. */
export function IssueThumbnail({ issue, size }) {
  const [photo] = listPhotos(issue);
  return photo ? (
    <Photo photo={photo} size={size} />
  ) : (
    <IconTile {...CATEGORY_APPEARANCE[suggestCategory(issue)]} size={size} />
  );
}

export function IssueAge({ issue }) {
  return (
    <Typography variant="caption">
      {useFormat().formatAge(issue.submittedAt)}
    </Typography>
  );
}

export default function IssueCard({ item: issue, onPress }) {
  return (
    <Card onPress={onPress}>
      <Row gap="md" align="flex-start">
        <IssueThumbnail issue={issue} size={64} />
        <Stack gap="xs" grow>
          <Typography variant="overline" color="link" numberOfLines={1}>
            {getIssueCategoryLabel(issue)}
          </Typography>
          <Typography variant="strong" numberOfLines={2}>
            {getIssueText(issue)}
          </Typography>
          <IconCaption icon="location-outline" text={getIssueLocation(issue)} />
        </Stack>
      </Row>
      {issue.notFixedAt ? (
        <Row>
          <NotFixedTag />
        </Row>
      ) : null}
      <Row spread wrap>
        <Row gap="xs" wrap>
          <Tag label={`#${issue.number}`} />
          <UrgentTag issue={issue} />
          <IssueAge issue={issue} />
        </Row>
        <IssueStateTag state={issue.state} />
      </Row>
    </Card>
  );
}

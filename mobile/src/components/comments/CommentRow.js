import { useFormat } from "../../hooks/useFormat";
import { listPhotos } from "../../utils/photos";
import { joinFacts } from "../../utils/text";
import FileRow from "../files/FileRow";
import SyncTag from "../outbox/SyncTag";
import PhotoGrid from "../photos/PhotoGrid";
import IconButton from "../ui/IconButton";
import InitialBadge from "../ui/InitialBadge";
import InsetPanel from "../ui/InsetPanel";
import Row from "../ui/Row";
import Stack from "../ui/Stack";
import Tag from "../ui/Tag";
import Typography from "../ui/Typography";
import NotFixedTag from "./NotFixedTag";

function ResidentTag({ saysNotFixed }) {
  return saysNotFixed ? (
    <NotFixedTag />
  ) : (
    <Tag label="Resident" tone="violet" icon="phone-portrait" />
  );
}

export default function CommentRow({ comment, onEdit }) {
  const { formatDateTime } = useFormat();
  const { text, files = [], syncState, syncError } = comment;
  const isFromResident = !comment.createdBy;
  const authorName =
    comment.createdByName ?? comment.residentName ?? "A resident";
  const time = formatDateTime(comment.savedAt);

  return (
    <InsetPanel role="listitem">
      <Row>
        <InitialBadge name={authorName} size={36} />
        <Stack gap="none" grow>
          <Typography variant="strong">{authorName}</Typography>
          <Typography variant="secondary" selectable>
            {joinFacts(
              time,
              comment.editedAt && "Edited",
              comment.residentContact,
            )}
          </Typography>
        </Stack>
        {onEdit && (
          <IconButton
            icon="pencil"
            label={`Edit your comment of ${time}`}
            variant="outlined"
            onPress={() => onEdit(comment)}
          />
        )}
      </Row>
      {isFromResident || syncState ? (
        <Row gap="xs" wrap>
          {isFromResident && (
            <ResidentTag saysNotFixed={comment.saysNotFixed} />
          )}
          <SyncTag syncState={syncState} />
        </Row>
      ) : null}
      {syncError ? (
        <Typography variant="label" tone="red">
          {syncError}
        </Typography>
      ) : null}
      {text ? <Typography selectable>{text}</Typography> : null}
      <PhotoGrid photos={listPhotos(comment)} size={72} />
      {files.map((file) => (
        <FileRow
          key={file.key}
          file={{ ...file, isLocal: Boolean(syncState) }}
        />
      ))}
    </InsetPanel>
  );
}

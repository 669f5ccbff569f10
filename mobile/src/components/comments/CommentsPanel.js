import { useState } from "react";
import { useNavigation } from "@react-navigation/native";
import { formatCount } from "@townkeep/domain/format.js";
import { commentFormSchema } from "@townkeep/domain/schemas/comments.js";
import { useStore } from "zustand";

import { useFeatureUsage } from "../../hooks/useFeatureUsage";
import { useSession } from "../../hooks/useSession";
import { useRuntime } from "../../services/RuntimeContext";
import { getCommentDraftName } from "../../utils/threads";
import Button from "../ui/Button";
import Panel from "../ui/Panel";
import Stack from "../ui/Stack";
import Typography from "../ui/Typography";
import CommentRow from "./CommentRow";

const INITIAL_ROW_COUNT = 5;
const ROWS_PER_STEP = 20;

/**
 * The newest comments of `thread`. A `status` element stands for those that have not loaded.
 * An empty thread is hidden from an organization that has no comments.
 */
export default function CommentsPanel({ thread, emptyMessage, status }) {
  const navigation = useNavigation();
  const { member } = useSession();
  const usage = useFeatureUsage();
  const hasDraft = useStore(
    useRuntime().memberState.store,
    (values) =>
      commentFormSchema.safeParse(values[getCommentDraftName(thread)]).success,
  );
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const { filter, comments } = thread;
  const nextRowCount = Math.min(comments.length - rowCount, ROWS_PER_STEP);
  if (!usage.comments && comments.length === 0 && !hasDraft) return null;

  function handleEdit({ id }) {
    navigation.navigate("EditComment", { ...filter, id });
  }

  return (
    <Panel title="Comments">
      {status}
      {nextRowCount > 0 && (
        <Button
          label={`Show ${formatCount(nextRowCount, "earlier comment")}`}
          variant="link"
          onPress={() => setRowCount(rowCount + ROWS_PER_STEP)}
        />
      )}
      {comments.length > 0 && (
        <Stack gap="sm" role="list" aria-label="Comments">
          {comments.slice(-rowCount).map((comment) => (
            <CommentRow
              key={comment.id}
              comment={comment}
              onEdit={comment.createdBy === member.id ? handleEdit : undefined}
            />
          ))}
        </Stack>
      )}
      {comments.length === 0 && !status && (
        <Typography variant="secondary">{emptyMessage}</Typography>
      )}
      <Button
        label={hasDraft ? "Finish your comment" : "Write a comment"}
        icon="chatbubble-outline"
        variant="tinted"
        onPress={() => navigation.navigate("NewComment", filter)}
      />
    </Panel>
  );
}

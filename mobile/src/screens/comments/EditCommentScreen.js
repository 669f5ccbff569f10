import { useState } from "react";
import { getThreadFilter } from "@townkeep/domain/comments.js";
import { commentFormSchema } from "@townkeep/domain/schemas/comments.js";

import CommentFields from "../../components/comments/CommentFields";
import ThreadLoader from "../../components/comments/ThreadLoader";
import FormScreen from "../../components/layout/FormScreen";
import ScrollScreen from "../../components/layout/ScrollScreen";
import Button from "../../components/ui/Button";
import EmptyCard from "../../components/ui/EmptyCard";
import { useLocalAction } from "../../hooks/useAction";
import { useSchemaForm } from "../../hooks/forms/useSchemaForm";
import { useSession } from "../../hooks/useSession";
import { useOutboxItems } from "../../hooks/workOrders/useWorkOrders";
import { useRuntime } from "../../services/RuntimeContext";
import { queueCommentDeletion, queueCommentEdit } from "../../utils/threads";

const TITLE = "Edit comment";

function EditCommentForm({ navigation, thread, comment }) {
  const runtime = useRuntime();
  const { text, photoKeys, files = [] } = comment;
  const form = useSchemaForm({
    schema: commentFormSchema,
    defaultValues: { text, photoKeys, files },
    save: (values) => queueCommentEdit(runtime, thread, comment, values),
    onSaved: () => navigation.goBack(),
  });

  const deleteComment = useLocalAction(async () => {
    const isConfirmed = await runtime.feedback.confirm({
      title: "Delete this comment?",
      message:
        "It leaves the thread, with its photos and PDFs. The office's edit history keeps what it said.",
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await queueCommentDeletion(runtime, thread, comment);
    form.markSaved();
    navigation.goBack();
  });

  return (
    <FormScreen title={TITLE} form={form} submitLabel="Save comment">
      <CommentFields form={form} thread={thread} />
      <Button
        label="Delete comment"
        icon="trash-outline"
        variant="dangerTinted"
        onPress={deleteComment.run}
      />
    </FormScreen>
  );
}

function OwnCommentEditor({ navigation, thread, id }) {
  const { member } = useSession();
  const [comment] = useState(() =>
    thread.comments.find((candidate) => candidate.id === id),
  );
  if (comment?.createdBy === member.id) {
    return (
      <EditCommentForm
        navigation={navigation}
        thread={thread}
        comment={comment}
      />
    );
  }
  return (
    <ScrollScreen title={TITLE}>
      <EmptyCard
        icon="chatbubble-outline"
        title="Nothing to edit"
        message="This comment was deleted, or someone else wrote it."
      />
    </ScrollScreen>
  );
}

export default function EditCommentScreen({ navigation, route }) {
  const { id } = route.params;
  const outboxItems = useOutboxItems();
  // Unsent work passes only a work order. Any other record is named by the comment's outbox item.
  const [filter] = useState(() =>
    getThreadFilter({
      ...outboxItems.find((item) => item.recordId === id)?.preview,
      ...route.params,
    }),
  );
  return (
    <ThreadLoader filter={filter} title={TITLE}>
      {(thread) => (
        <OwnCommentEditor navigation={navigation} thread={thread} id={id} />
      )}
    </ThreadLoader>
  );
}

import { useState } from "react";
import { getThreadFilter } from "@townkeep/domain/comments.js";
import { commentFormSchema } from "@townkeep/domain/schemas/comments.js";

import CommentFields from "../../components/comments/CommentFields";
import CommentRow from "../../components/comments/CommentRow";
import ThreadLoader from "../../components/comments/ThreadLoader";
import DraftBanner from "../../components/form/DraftBanner";
import FormScreen from "../../components/layout/FormScreen";
import ListRow from "../../components/ui/ListRow";
import Panel from "../../components/ui/Panel";
import Stack from "../../components/ui/Stack";
import { useDraftWriter, useStoredDraft } from "../../hooks/forms/useDraft";
import { useSchemaForm } from "../../hooks/forms/useSchemaForm";
import { useRuntime } from "../../services/RuntimeContext";
import { getItemOrderName } from "../../utils/describeOutboxItem";
import { getCommentDraftName, queueComment } from "../../utils/threads";

const TITLE = "Write a comment";
const EMPTY_COMMENT = { text: "", photoKeys: [], files: [] };

function NewCommentForm({ navigation, thread, onDraftDiscarded }) {
  const runtime = useRuntime();
  const draftName = getCommentDraftName(thread);
  const draft = useStoredDraft(draftName, ({ id }) =>
    thread.comments.some((comment) => comment.id === id),
  );
  const [defaultValues] = useState(
    () => draft ?? { ...EMPTY_COMMENT, id: runtime.services.createId() },
  );
  const latestComment = thread.comments.findLast(
    ({ id }) => id !== defaultValues.id,
  );

  const form = useSchemaForm({
    schema: commentFormSchema,
    defaultValues,
    save: (values) => queueComment(runtime, thread, values),
    async onSaved() {
      navigation.goBack();
      await runtime.memberState.setValue(draftName, null);
    },
  });
  useDraftWriter(draftName, form);

  return (
    <FormScreen title={TITLE} form={form} submitLabel="Post comment" keepsDraft>
      {thread.target.workOrderId ? (
        <ListRow
          icon="construct-outline"
          title={getItemOrderName(thread.target)}
          numberOfLines={2}
        />
      ) : null}
      {draft && (
        <DraftBanner draftName={draftName} onDiscarded={onDraftDiscarded} />
      )}
      <CommentFields form={form} thread={thread} />
      {latestComment && (
        <Panel title="Latest comment">
          <Stack role="list">
            <CommentRow comment={latestComment} />
          </Stack>
        </Panel>
      )}
    </FormScreen>
  );
}

export default function NewCommentScreen({ navigation, route }) {
  const [formVersion, setFormVersion] = useState(0);
  return (
    <ThreadLoader filter={getThreadFilter(route.params ?? {})} title={TITLE}>
      {(thread) => (
        <NewCommentForm
          key={formVersion}
          navigation={navigation}
          thread={thread}
          onDraftDiscarded={() => setFormVersion(formVersion + 1)}
        />
      )}
    </ThreadLoader>
  );
}

const MESSAGES_NAME = "backgroundMessages";

/** Sends the outbox with no screen showing. The process can end next, so its warnings are stored. */
export async function sendInBackground({ outbox, feedback, memberState }) {
  const earlierToasts = feedback.store.getState().toasts;
  await outbox.flush();
  const messages = feedback.store
    .getState()
    .toasts.filter(
      (toast) => toast.isPersistent && !earlierToasts.includes(toast),
    )
    .map(({ message }) => message);
  if (messages.length === 0) return;
  await memberState.setValue(MESSAGES_NAME, [
    ...(memberState.getValue(MESSAGES_NAME) ?? []),
    ...messages,
  ]);
}

/** Shows the warnings that sendInBackground stored, once. */
export async function showBackgroundMessages({ feedback, memberState }) {
  const messages = memberState.getValue(MESSAGES_NAME);
  if (!messages) return;
  for (const message of messages)
    feedback.showToast(message, { isPersistent: true });
  await memberState.setValue(MESSAGES_NAME, null);
}

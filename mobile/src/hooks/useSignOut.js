import { formatCount } from "@townkeep/domain/format.js";

import { useRuntime } from "../services/RuntimeContext";
import { useLocalAction } from "./useAction";

/** An action that signs out, after a warning if the device holds unsent or unsaved work. */
export function useSignOut() {
  const { session, outbox, memberState, feedback } = useRuntime();
  return useLocalAction(async () => {
    const unsentCount = outbox.store.getState().items.length;
    const hasDrafts = Object.entries(memberState.store.getState()).some(
      ([name, value]) => name.includes("Draft") && value,
    );
    const warnings = [
      unsentCount > 0 &&
        `${formatCount(unsentCount, "item has", "items have")} not been sent. Unsent work stays on this device, and is sent when you sign in here again.`,
      memberState.getValue("timer") &&
        "Your timer keeps running until you sign in here again and stop it.",
      hasDrafts && "Your unsaved drafts stay on this device, for you alone.",
    ].filter(Boolean);

    const isConfirmed =
      warnings.length === 0 ||
      (await feedback.confirm({
        title: "Sign out?",
        message: warnings.join(" "),
        confirmLabel: "Sign out",
        cancelLabel: "Stay signed in",
        isDestructive: true,
      }));
    if (isConfirmed) await session.signOut();
  });
}

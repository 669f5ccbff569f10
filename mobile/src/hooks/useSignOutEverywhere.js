import { useRuntime } from "../services/RuntimeContext";
import { useLocalAction } from "./useAction";
import { useSession } from "./useSession";

/** An action that ends every session of `member`, after a confirmation. */
export function useSignOutEverywhere(member) {
  const { api, session, feedback } = useRuntime();
  const isSelf = useSession().member.id === member.id;

  return useLocalAction(async () => {
    const isConfirmed = await feedback.confirm({
      title: isSelf ? "Sign out everywhere?" : `Sign out ${member.name}?`,
      message: isSelf
        ? "You are signed out on every device, this one too. Unsent work stays on its device until you sign in there again."
        : "They are signed out on every device, and can sign in again with their password. Unsent work stays on its device until then.",
      confirmLabel: "Sign out",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await api.signOutMember(member.id);
    if (isSelf) await session.signOut();
    else feedback.showToast(`${member.name} is signed out everywhere.`);
  });
}

import { useFormat } from "../../hooks/useFormat";
import Banner from "../ui/Banner";

export default function InviteStatusBanner({ member }) {
  const { formatDateTime } = useFormat();
  if (!member.inviteStatus) return null;
  if (member.inviteStatus === "failed") {
    return (
      <Banner
        tone="red"
        message={`The invite to ${member.email} could not be delivered. Check the address, or ask whoever runs the server to check its mail settings.`}
      />
    );
  }
  if (member.inviteStatus === "expired") {
    return (
      <Banner
        tone="amber"
        message={`The invite of ${formatDateTime(member.invitedAt)} has expired. An administrator can invite them again.`}
      />
    );
  }
  return (
    <Banner
      icon="mail"
      message={`Invited ${formatDateTime(member.invitedAt)}. The link works for 7 days.`}
    />
  );
}

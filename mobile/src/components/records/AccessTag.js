import Tag from "../ui/Tag";

const TAG_BY_INVITE_STATUS = {
  queued: { label: "Sending invite", tone: "blue", icon: "paper-plane" },
  sent: { label: "Invited", tone: "blue", icon: "mail" },
  expired: { label: "Invite expired", tone: "amber", icon: "time" },
  failed: { label: "Invite not delivered", tone: "red", icon: "alert-circle" },
};

export default function AccessTag({ member }) {
  if (!member.active) return <Tag label="Deactivated" icon="ban" />;
  if (member.hasLogin)
    return <Tag label="Can sign in" tone="green" icon="checkmark-circle" />;
  return (
    <Tag
      {...(TAG_BY_INVITE_STATUS[member.inviteStatus] ?? {
        label: "Not invited",
      })}
    />
  );
}

import Tag from "../ui/Tag";

/** Marks a record that has outbox items. Renders nothing without a `syncState`. */
export default function SyncTag({ syncState }) {
  if (syncState === "needs_attention")
    return <Tag label="Needs attention" tone="red" icon="alert-circle" />;
  return syncState ? (
    <Tag label="Pending sync" tone="amber" icon="cloud-upload" />
  ) : null;
}

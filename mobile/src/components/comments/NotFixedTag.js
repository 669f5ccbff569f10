import Tag from "../ui/Tag";

export default function NotFixedTag() {
  return <Tag label="Resident says it is not fixed" tone="red" icon="flag" />;
}

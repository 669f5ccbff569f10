import { useFormat } from "../../hooks/useFormat";
import Tag from "../ui/Tag";

export default function RateLabel({ hourlyRate }) {
  const { formatRate } = useFormat();
  return hourlyRate === 0 ? (
    <Tag label="No rate set" tone="amber" icon="warning" />
  ) : (
    <Tag label={formatRate(hourlyRate)} />
  );
}

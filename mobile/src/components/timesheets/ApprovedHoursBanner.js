import { useStoredHours } from "../../hooks/useOwnHours";
import Banner from "../ui/Banner";

/** Warns a field worker that the server will refuse a change to their record `id`. */
export default function ApprovedHoursBanner({ id }) {
  const { logEntries = [], otherHours = [] } = useStoredHours().data ?? {};
  const isApproved = [...logEntries, ...otherHours].some(
    (record) => record.id === id && record.isApproved,
  );
  if (!isApproved) return null;
  return (
    <Banner
      tone="amber"
      icon="lock-closed"
      message="These hours have been approved for payroll, so only the office can change or delete them."
    />
  );
}

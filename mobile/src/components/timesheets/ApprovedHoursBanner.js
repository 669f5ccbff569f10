import { useIsApproved } from "../../hooks/timesheets/useOwnHours";
import Banner from "../ui/Banner";

/** Warns a field worker that the server will refuse a change to their record `id`. */
export default function ApprovedHoursBanner({ id }) {
  const isApproved = useIsApproved(id);
  if (!isApproved) return null;
  return (
    <Banner
      tone="amber"
      icon="lock-closed"
      message="These hours have been approved for payroll, so only the office can change or delete them."
    />
  );
}

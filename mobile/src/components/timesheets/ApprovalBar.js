import { StyleSheet } from "react-native";
import { formatCount } from "@townkeep/domain/format.js";
import {
  formatPeriod,
  getTimesheetFileName,
} from "@townkeep/domain/timesheets/payPeriods.js";

import { useAction } from "../../hooks/useAction";
import { useFormat } from "../../hooks/useFormat";
import { useIsWide } from "../../hooks/useIsWide";
import { usePermission } from "../../hooks/useSession";
import { useRuntime } from "../../services/RuntimeContext";
import { describeFigures } from "../../utils/timesheets";
import CsvButton from "../reports/CsvButton";
import Button from "../ui/Button";
import Row from "../ui/Row";
import Typography from "../ui/Typography";

function describeApproval(timesheet, today) {
  const { to, payable, rows, flags, unsyncedMembers } = timesheet;
  const adjustmentCount = rows.flatMap(({ adjustments }) => adjustments).length;
  return [
    `${describeFigures(payable)}.`,
    adjustmentCount > 0 &&
      `That includes ${formatCount(adjustmentCount, "adjustment")} to earlier periods.`,
    to >= today && "This period has not ended.",
    flags.length > 0 && `It has ${formatCount(flags.length, "flag")}.`,
    unsyncedMembers.length > 0 &&
      `${formatCount(unsyncedMembers.length, "device")} may still hold hours.`,
    "Its figures will be frozen, and later hours and corrections go on the next period.",
  ]
    .filter(Boolean)
    .join(" ");
}

/** Says whether the period is approved, with the button that approves it or withdraws the approval. */
export default function ApprovalBar({ timesheet }) {
  const { api, feedback } = useRuntime();
  const { formatDateTime, getToday } = useFormat();
  const canWithdraw = usePermission("withdrawApprovals");
  const grow = !useIsWide();
  const { from, to, version, approval } = timesheet;

  const approve = useAction(async () => {
    const isConfirmed = await feedback.confirm({
      title: `Approve ${formatPeriod(timesheet)}?`,
      message: describeApproval(timesheet, getToday()),
      confirmLabel: "Approve",
    });
    if (!isConfirmed) return;
    await api.approvePeriod({ from, to, version });
    feedback.showToast("Period approved.");
  });
  const withdraw = useAction(async () => {
    const isConfirmed = await feedback.confirm({
      title: "Withdraw this approval?",
      message:
        "The period will show its hours as they are now, late ones included, and field workers can change them again. If payroll has already paid it, leave it approved and correct the entries instead.",
      confirmLabel: "Withdraw",
      isDestructive: true,
    });
    if (isConfirmed) await api.withdrawApproval(approval.id);
  });

  return (
    <Row wrap>
      <Typography variant="secondary" style={styles.status}>
        {approval
          ? `Approved by ${approval.approvedByName} on ${formatDateTime(approval.approvedAt)}.`
          : "These figures can still change. Approve them before they go to payroll."}
      </Typography>
      {!approval && (
        <Button
          label="Approve period"
          icon="checkmark-done"
          grow={grow}
          isBusy={approve.isRunning}
          onPress={approve.run}
        />
      )}
      {approval?.isLatest && canWithdraw && (
        <Button
          label="Withdraw approval"
          variant="dangerTinted"
          grow={grow}
          isBusy={withdraw.isRunning}
          onPress={withdraw.run}
        />
      )}
      <CsvButton
        label="Payroll CSV"
        download={api.describeTimesheetDownload({ from, to })}
        fileName={getTimesheetFileName(timesheet, "csv")}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  status: { flexGrow: 1, flexBasis: 300 },
});

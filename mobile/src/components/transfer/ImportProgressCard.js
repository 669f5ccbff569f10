import { formatNumber } from "@townkeep/domain/format.js";

import { useApiQuery } from "../../hooks/useApiQuery";
import EmptyCard from "../ui/EmptyCard";
import ProgressBar from "../ui/ProgressBar";

const POLL_INTERVAL_MS = 500;

/** Follows the signed-in member's running import. */
export default function ImportProgressCard({ fileName }) {
  const { data } = useApiQuery("getImportProgress", undefined, {
    refetchInterval: POLL_INTERVAL_MS,
    gcTime: 0,
  });
  const hasStarted = data?.totalCount > 0;

  return (
    <EmptyCard
      icon="cloud-upload-outline"
      title={`Importing ${fileName}`}
      message={
        hasStarted
          ? `${formatNumber(data.processedCount)} of ${formatNumber(data.totalCount)} rows`
          : "Sending and reading the file…"
      }
    >
      <ProgressBar
        label="Import progress"
        count={data?.processedCount}
        totalCount={data?.totalCount}
        width={240}
      />
    </EmptyCard>
  );
}

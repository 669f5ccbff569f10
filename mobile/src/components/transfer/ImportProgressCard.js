import { StyleSheet, View } from "react-native";
import { formatNumber } from "@townkeep/domain/format.js";

import { palette } from "../../constants/colors";
import { corners } from "../../constants/corners";
import { useApiQuery } from "../../hooks/useApiQuery";
import EmptyCard from "../ui/EmptyCard";

const POLL_INTERVAL_MS = 500;

/** Follows the signed-in member's running import. */
export default function ImportProgressCard({ fileName }) {
  const { data } = useApiQuery("getImportProgress", undefined, {
    refetchInterval: POLL_INTERVAL_MS,
    gcTime: 0,
  });
  const hasStarted = data?.totalCount > 0;
  const percent = hasStarted
    ? Math.floor((100 * data.processedCount) / data.totalCount)
    : 0;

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
      <View
        accessible
        role="progressbar"
        aria-label="Import progress"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
    </EmptyCard>
  );
}

const styles = StyleSheet.create({
  track: {
    width: 240,
    height: 10,
    overflow: "hidden",
    borderRadius: corners.round,
    backgroundColor: palette.hairline,
  },
  fill: {
    height: "100%",
    minWidth: 10,
    borderRadius: corners.round,
    backgroundColor: palette.chartHighlight,
  },
});

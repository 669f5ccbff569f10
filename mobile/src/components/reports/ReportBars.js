import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { BarChart } from "react-native-chart-kit/v2";

import { palette } from "../../constants/colors";
import { corners } from "../../constants/corners";
import { fontFamilies, textStyles } from "../../constants/typography";
import { useSession } from "../../hooks/useSession";
import {
  buildChart,
  formatAxisValue,
  shortenLabel,
} from "../../utils/finance/chartData";
import Row from "../ui/Row";
import Stack from "../ui/Stack";
import Typography from "../ui/Typography";

const RANKED_ROW_HEIGHT = 36;
const AXIS_HEIGHT = 56;
const MAX_COLUMN_WIDTH = 44;
const BAR_WIDTH_RATIO = 0.66;
const LABEL_WIDTH_RATIO = 0.36;
const LABEL_CHARACTER_WIDTH = 7;

const AXIS_UNITS = {
  hours: "labor hours",
  count: "work orders",
  quantity: "units of work",
  onTimePct: "percent",
  medianDays: "days",
};

const THEME = {
  background: palette.card,
  plotBackground: palette.card,
  grid: palette.hairline,
  axis: palette.handle,
  text: palette.text,
  mutedText: palette.textSecondary,
  series: [palette.chartHighlight],
  typography: {
    fontFamily: fontFamilies.medium,
    axisLabelSize: textStyles.caption.fontSize,
  },
};

/** Columns for months and horizontal bars for other groupings. */
export default function ReportBars({
  rows,
  groupBy,
  field,
  label,
  columnChartHeight = 260,
}) {
  const { currency } = useSession().organization;
  const [width, setWidth] = useState(0);
  const isByMonth = groupBy === "month";
  const { bars, series, isStacked, note } = buildChart(rows, groupBy, field);
  const height = isByMonth
    ? columnChartHeight
    : bars.length * RANKED_ROW_HEIGHT + AXIS_HEIGHT;
  const maxLabelLength = Math.floor(
    (width * LABEL_WIDTH_RATIO) / LABEL_CHARACTER_WIDTH,
  );
  const unit = AXIS_UNITS[field] ?? currency;

  function formatTick(value) {
    return field === "count" && !Number.isInteger(value)
      ? ""
      : formatAxisValue(value);
  }

  return (
    <Stack gap="xs">
      <View
        style={{ height }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {width > 0 && (
          <BarChart
            accessibilityLabel={label}
            data={bars}
            xKey="key"
            series={series}
            mode={isStacked ? "stacked" : "grouped"}
            orientation={isByMonth ? "vertical" : "horizontal"}
            width={width}
            height={height}
            theme={THEME}
            legend={false}
            barRadius={3}
            barWidthRatio={
              isByMonth
                ? Math.min(
                    BAR_WIDTH_RATIO,
                    (MAX_COLUMN_WIDTH * bars.length) / width,
                  )
                : BAR_WIDTH_RATIO
            }
            yTickCount={4}
            formatXLabel={(key, index) =>
              shortenLabel(bars[index].label, maxLabelLength)
            }
            formatYLabel={formatTick}
          />
        )}
      </View>
      <Row spread wrap>
        <Row gap="md" wrap>
          {series.length > 1 &&
            series.map(({ yKey, color, label: seriesLabel }) => (
              <Row key={yKey} gap="xs">
                <View style={[styles.swatch, { backgroundColor: color }]} />
                <Typography variant="caption">{seriesLabel}</Typography>
              </Row>
            ))}
        </Row>
        <Typography variant="caption">
          In {unit}. {note}
        </Typography>
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 10, height: 10, borderRadius: corners.round },
});

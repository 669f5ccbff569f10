import { StyleSheet, useWindowDimensions, View } from "react-native";
import {
  COST_PART_LABELS,
  GROUPING_LABELS,
  listCostParts,
  MEASURE_LABELS,
} from "@townkeep/domain/reporting.js";

import { palette } from "../../constants/colors";
import { sizes, space } from "../../constants/spacing";
import { useFormat } from "../../hooks/useFormat";
import { useIsWide } from "../../hooks/useIsWide";
import { useVisibleRows } from "../../hooks/useVisibleRows";
import { formatFigure } from "../../utils/reportFigures";
import Button from "../ui/Button";
import Touchable from "../ui/Touchable";
import Typography from "../ui/Typography";

const FIELD_LABELS = { ...MEASURE_LABELS, ...COST_PART_LABELS };
const HEADING_PROPS = {
  role: "columnheader",
  variant: "tag",
  color: "textSecondary",
};
const CHARACTER_WIDTH = 8.5;

/** Every row and the total. A row's name calls `onOpenRow(row)`. */
export default function ReportTable({ report, groupBy, measures, onOpenRow }) {
  const format = useFormat();
  const isWide = useIsWide();
  const { fontScale } = useWindowDimensions();
  const { visibleRows, showMoreAction } = useVisibleRows(report.rows);
  const fields = isWide
    ? [...listCostParts(measures, report.rows), ...measures]
    : measures;

  const columns = fields.map((field) => {
    const characterCount = Math.max(
      FIELD_LABELS[field].length,
      ...[report.total, ...visibleRows].map(
        (row) => formatFigure(row, field, format).length,
      ),
    );
    const gap = isWide ? space.xl : space.sm;
    return {
      field,
      width: characterCount * CHARACTER_WIDTH * fontScale + gap,
    };
  });

  const renderCells = (getText, textProps) => (
    <View style={styles.cells}>
      {columns.map(({ field, width }) => (
        <Typography
          key={field}
          role="cell"
          {...textProps}
          style={[styles.figure, { width }]}
        >
          {getText(field)}
        </Typography>
      ))}
    </View>
  );
  const renderFigures = (figures, variant) =>
    renderCells((field) => formatFigure(figures, field, format), { variant });

  return (
    <>
      <View role="table" aria-label="Report">
        <View role="row" style={styles.row}>
          <Typography {...HEADING_PROPS} style={styles.name}>
            {GROUPING_LABELS[groupBy]}
          </Typography>
          {renderCells((field) => FIELD_LABELS[field], HEADING_PROPS)}
        </View>
        {visibleRows.map((row) => (
          <View key={row.key} role="row" style={styles.row}>
            <View role="rowheader" style={styles.name}>
              <Touchable onPress={() => onOpenRow(row)} style={styles.link}>
                <Typography variant="label" color="link">
                  {row.label}
                </Typography>
              </Touchable>
            </View>
            {renderFigures(row, "secondary")}
          </View>
        ))}
        <View role="row" style={[styles.row, styles.totalRow]}>
          <Typography role="rowheader" variant="strong" style={styles.name}>
            Total
          </Typography>
          {renderFigures(report.total, "label")}
        </View>
      </View>
      {showMoreAction && <Button variant="quiet" {...showMoreAction} />}
    </>
  );
}

const styles = StyleSheet.create({
  // With large text or long figures, the figures wrap below the name.
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    borderBottomWidth: 1,
    borderColor: palette.hairline,
  },
  totalRow: {
    paddingTop: space.xs,
    borderTopWidth: 2,
    borderBottomWidth: 0,
    borderColor: palette.deepNavy,
  },
  cells: {
    flexDirection: "row",
    flexWrap: "wrap",
    flexShrink: 1,
    justifyContent: "flex-end",
  },
  name: { flexGrow: 1, flexBasis: 72 },
  link: {
    minHeight: sizes.touchTarget,
    justifyContent: "center",
    paddingVertical: space.xs,
  },
  figure: {
    paddingVertical: space.sm,
    textAlign: "right",
    fontVariant: ["tabular-nums"],
  },
});

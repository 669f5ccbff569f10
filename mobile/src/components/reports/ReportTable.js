import { StyleSheet, useWindowDimensions, View } from "react-native";
import { GROUPING_LABELS, REPORT_FIGURES } from "@townkeep/domain/reporting.js";

import { palette } from "../../constants/colors";
import { sizes, space } from "../../constants/spacing";
import { useFormat } from "../../hooks/useFormat";
import { useIsWide } from "../../hooks/useIsWide";
import { useVisibleRows } from "../../hooks/useVisibleRows";
import {
  formatFigure,
  listCellNotes,
  listTableFields,
} from "../../utils/finance/reportFigures";
import Button from "../ui/Button";
import Touchable from "../ui/Touchable";
import Typography from "../ui/Typography";

const HEADING_PROPS = { variant: "tag", color: "textSecondary" };
const CHARACTER_WIDTH = 8.5;
const NOTE_CHARACTER_WIDTH = 7;
// With more figures than this, they wrap below the row's name, each under its own label.
const MAX_COLUMN_COUNTS = { wide: 7, narrow: 3 };
const LABELLED_CELL_WIDTH = 104;

function getColumnWidth(rows, field, format) {
  const widths = rows.flatMap((row) => [
    formatFigure(row, field, format).length * CHARACTER_WIDTH,
    ...listCellNotes(row, field, format).map(
      (note) => note.length * NOTE_CHARACTER_WIDTH,
    ),
  ]);
  return Math.max(
    REPORT_FIGURES[field].label.length * CHARACTER_WIDTH,
    ...widths,
  );
}

function FigureCells({ figures, columns, isLabelled, variant }) {
  const format = useFormat();
  const textStyle = !isLabelled && styles.figure;
  return (
    <View style={[styles.cells, isLabelled && styles.labelledCells]}>
      {columns.map(({ field, style }) => (
        <View key={field} role="cell" style={[styles.cell, style]}>
          {isLabelled && (
            <Typography {...HEADING_PROPS}>
              {REPORT_FIGURES[field].label}
            </Typography>
          )}
          <Typography variant={variant} style={textStyle}>
            {formatFigure(figures, field, format)}
          </Typography>
          {listCellNotes(figures, field, format).map((note) => (
            <Typography key={note} variant="caption" style={textStyle}>
              {note}
            </Typography>
          ))}
        </View>
      ))}
    </View>
  );
}

function HeadingRow({ groupBy, columns }) {
  return (
    <View role="row" style={styles.row}>
      <Typography role="columnheader" {...HEADING_PROPS} style={styles.name}>
        {GROUPING_LABELS[groupBy]}
      </Typography>
      <View style={styles.cells}>
        {columns.map(({ field, style }) => (
          <Typography
            key={field}
            role="columnheader"
            {...HEADING_PROPS}
            style={[styles.cell, styles.figure, style]}
          >
            {REPORT_FIGURES[field].label}
          </Typography>
        ))}
      </View>
    </View>
  );
}

/** Every row and the total. A row's name calls `onOpenRow(row)`. */
export default function ReportTable({ report, groupBy, measures, onOpenRow }) {
  const format = useFormat();
  const isWide = useIsWide();
  const { fontScale } = useWindowDimensions();
  const { visibleRows, showMoreAction } = useVisibleRows(report.rows);
  const maxColumnCount = MAX_COLUMN_COUNTS[isWide ? "wide" : "narrow"];
  const fields = listTableFields(report, measures, maxColumnCount);
  const isLabelled = fields.length > maxColumnCount;

  function getCellStyle(field) {
    if (isLabelled) return { minWidth: LABELLED_CELL_WIDTH * fontScale };
    const width = getColumnWidth([report.total, ...visibleRows], field, format);
    return { width: width * fontScale + (isWide ? space.xl : space.sm) };
  }

  const columns = fields.map((field) => ({
    field,
    style: getCellStyle(field),
  }));
  const cellProps = { columns, isLabelled };
  return (
    <>
      <View role="table" aria-label="Report">
        {!isLabelled && <HeadingRow groupBy={groupBy} columns={columns} />}
        {visibleRows.map((row) => (
          <View key={row.key} role="row" style={styles.row}>
            <View role="rowheader" style={styles.name}>
              <Touchable onPress={() => onOpenRow(row)} style={styles.link}>
                <Typography variant="label" color="link">
                  {row.label}
                </Typography>
              </Touchable>
            </View>
            <FigureCells {...cellProps} figures={row} variant="secondary" />
          </View>
        ))}
        <View role="row" style={[styles.row, styles.totalRow]}>
          <Typography role="rowheader" variant="strong" style={styles.name}>
            Total
          </Typography>
          <FigureCells {...cellProps} figures={report.total} variant="label" />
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
  labelledCells: {
    width: "100%",
    justifyContent: "flex-start",
    columnGap: space.xs,
  },
  cell: { paddingVertical: space.sm },
  name: { flexGrow: 1, flexBasis: 72 },
  link: {
    minHeight: sizes.touchTarget,
    justifyContent: "center",
    paddingVertical: space.xs,
  },
  figure: { textAlign: "right", fontVariant: ["tabular-nums"] },
});

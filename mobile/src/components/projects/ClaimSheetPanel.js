import { ScrollView, StyleSheet, View } from "react-native";

import { palette } from "../../constants/colors";
import { space } from "../../constants/spacing";
import { useFormat } from "../../hooks/useFormat";
import { useIsWide } from "../../hooks/useIsWide";
import { useVisibleRows } from "../../hooks/useVisibleRows";
import {
  formatClaimCell,
  isNumericColumn,
} from "../../utils/finance/claimCells";
import { joinFacts } from "../../utils/text";
import Button from "../ui/Button";
import InsetPanel from "../ui/InsetPanel";
import Panel from "../ui/Panel";
import Row from "../ui/Row";
import Stack from "../ui/Stack";
import Typography from "../ui/Typography";

const INITIAL_LIST_ROW_COUNT = 10;
const COLUMN_WIDTHS = {
  text: 96,
  date: 112,
  number: 84,
  hours: 60,
  rate: 84,
  money: 108,
};

function getCellStyle(column) {
  return [
    styles.cell,
    isNumericColumn(column) ? styles.numericCell : styles.textCell,
    { width: COLUMN_WIDTHS[column.type] },
  ];
}

function SheetTable({ name, columns, rows }) {
  const format = useFormat();
  const renderCells = (getText, textProps) =>
    columns.map((column) => (
      <Typography
        key={column.heading}
        {...textProps}
        style={getCellStyle(column)}
      >
        {getText(column)}
      </Typography>
    ));
  return (
    <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.table}>
      <View role="table" aria-label={name} style={styles.table}>
        <View role="row" style={styles.row}>
          {renderCells(({ heading }) => heading, {
            role: "columnheader",
            variant: "tag",
            color: "textSecondary",
          })}
        </View>
        {rows.map((row, index) => (
          <View key={index} role="row" style={styles.row}>
            {renderCells((column) => formatClaimCell(column, row, format), {
              role: "cell",
              variant: "secondary",
              color: "text",
            })}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

function AmountRow({ label, value }) {
  return (
    <Row align="flex-start">
      <Stack grow>
        <Typography variant="strong">{label}</Typography>
      </Stack>
      <Typography variant="strong">{value}</Typography>
    </Row>
  );
}

function SheetList({ name, columns, rows }) {
  const format = useFormat();

  function describeCells(row, isNumeric) {
    const facts = columns
      .slice(1, -1)
      .filter(
        (column) =>
          isNumericColumn(column) === isNumeric && column.getValue(row),
      )
      .map((column) => {
        const text = formatClaimCell(column, row, format);
        if (!isNumeric) return text;
        return `${column.heading}: ${text}${column.date ? " h" : ""}`;
      });
    return (
      facts.length > 0 && (
        <Typography variant="secondary">{joinFacts(...facts)}</Typography>
      )
    );
  }

  return (
    <Stack gap="sm" role="list" aria-label={name}>
      {rows.map((row, index) => (
        <InsetPanel key={index} role="listitem">
          <AmountRow
            label={formatClaimCell(columns[0], row, format)}
            value={formatClaimCell(columns.at(-1), row, format)}
          />
          {describeCells(row, false)}
          {describeCells(row, true)}
        </InsetPanel>
      ))}
    </Stack>
  );
}

/** One of buildClaimSheets: a table on a desktop, and a list on a phone. */
export default function ClaimSheetPanel({ sheet }) {
  const { formatMoney } = useFormat();
  const isWide = useIsWide();
  const { visibleRows, showMoreAction } = useVisibleRows(
    sheet.rows,
    isWide ? undefined : INITIAL_LIST_ROW_COUNT,
  );
  const Rows = isWide ? SheetTable : SheetList;
  return (
    <Panel title={sheet.name}>
      <Rows {...sheet} rows={visibleRows} />
      {showMoreAction && <Button variant="quiet" {...showMoreAction} />}
      <Stack gap="xs" style={styles.totals}>
        {sheet.totals.map(({ label, amount }) => (
          <AmountRow key={label} label={label} value={formatMoney(amount)} />
        ))}
      </Stack>
    </Panel>
  );
}

const styles = StyleSheet.create({
  table: { flexGrow: 1 },
  row: {
    flexDirection: "row",
    borderBottomWidth: 1,
    borderColor: palette.hairline,
  },
  cell: { paddingVertical: space.sm },
  textCell: { flexGrow: 1, paddingRight: space.sm },
  numericCell: { textAlign: "right", fontVariant: ["tabular-nums"] },
  totals: { width: "100%", maxWidth: 380, alignSelf: "flex-end" },
});

import { Fragment, useState } from "react";
import { formatNumber } from "@townkeep/domain/format.js";
import { calculateLineCents, toAmount } from "@townkeep/domain/money.js";
import { isPercentageLine } from "@townkeep/domain/percentageLines.js";

import { useAction } from "../../hooks/useAction";
import { useDraftWrites } from "../../hooks/forms/useDraftWrites";
import { useFeatureUsage } from "../../hooks/useFeatureUsage";
import { useFormat } from "../../hooks/useFormat";
import { useVisibleRows } from "../../hooks/useVisibleRows";
import { useRuntime } from "../../services/RuntimeContext";
import Button from "../ui/Button";
import Incremental from "../ui/Incremental";
import ListRow from "../ui/ListRow";
import Panel from "../ui/Panel";
import Rule from "../ui/Rule";
import Stack from "../ui/Stack";
import Typography from "../ui/Typography";
import InvoiceLineSheet from "./InvoiceLineSheet";
import PercentageLineSheet from "./PercentageLineSheet";

function LineRow({ line, onPress }) {
  const { desc, qty, unitPrice, percent, baseAmount } = line;
  const { formatMoney, formatUnitPrice } = useFormat();
  return (
    <ListRow
      title={desc}
      subtitle={
        isPercentageLine(line)
          ? `${formatNumber(percent)}% of ${formatMoney(baseAmount)}`
          : `${formatNumber(qty)} × ${formatUnitPrice(unitPrice)}`
      }
      trailing={
        <Typography variant="strong">
          {formatMoney(toAmount(calculateLineCents(qty, unitPrice)))}
        </Typography>
      }
      onPress={onPress}
    />
  );
}

/** An invoice's lines. On a draft, each change to one is saved at once. */
export default function InvoiceLinesPanel({ invoice: { id, lines, status } }) {
  const { services, feedback } = useRuntime();
  const usage = useFeatureUsage();
  const writes = useDraftWrites(id);
  const isEditable = status === "draft";
  const { visibleRows, showMoreAction } = useVisibleRows(lines);
  // `{ line, isPercentage }` while the sheet is open, without `line` for a new one.
  const [edit, setEdit] = useState(null);
  const editedIndex = lines.findIndex((line) => line.id === edit?.line?.id);
  const LineSheet = edit?.isPercentage ? PercentageLineSheet : InvoiceLineSheet;

  const restoreLine = useAction(writes.createLine);
  const removeLine = useAction(async (index) => {
    setEdit(null);
    await writes.deleteLine(lines[index].id);
    const restoredLine = { ...lines[index], id: services.createId(), index };
    feedback.showToast("Line removed.", {
      action: { label: "Undo", onPress: () => restoreLine.run(restoredLine) },
    });
  });

  const addButton = isEditable && (
    <Button
      label="Add line"
      icon="add"
      variant="tinted"
      onPress={() => setEdit({})}
    />
  );
  return (
    <Panel title="Lines" action={addButton}>
      <Stack gap="sm">
        <Incremental>
          {visibleRows.map((line, index) => (
            <Fragment key={line.id}>
              {index > 0 && <Rule />}
              <LineRow
                line={line}
                onPress={
                  isEditable
                    ? () =>
                        setEdit({ line, isPercentage: isPercentageLine(line) })
                    : undefined
                }
              />
            </Fragment>
          ))}
        </Incremental>
      </Stack>
      {showMoreAction && <Button variant="quiet" {...showMoreAction} />}
      {isEditable && usage.percentageLines && (
        <Button
          label="Add a percentage"
          icon="add"
          variant="tinted"
          onPress={() => setEdit({ isPercentage: true })}
        />
      )}
      {edit && (
        <LineSheet
          line={edit.line}
          writes={writes}
          wasRemoved={Boolean(edit.line) && editedIndex === -1}
          onRemove={() => removeLine.run(editedIndex)}
          onClose={() => setEdit(null)}
        />
      )}
    </Panel>
  );
}

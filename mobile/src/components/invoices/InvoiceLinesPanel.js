import { Fragment, useState } from "react";
import { formatNumber } from "@townkeep/domain/format.js";
import { calculateLineCents, toAmount } from "@townkeep/domain/money.js";

import { useAction } from "../../hooks/useAction";
import { useFormat } from "../../hooks/useFormat";
import { useVisibleRows } from "../../hooks/useVisibleRows";
import { useRuntime } from "../../services/RuntimeContext";
import Button from "../ui/Button";
import ListRow from "../ui/ListRow";
import Panel from "../ui/Panel";
import Rule from "../ui/Rule";
import Stack from "../ui/Stack";
import Typography from "../ui/Typography";
import InvoiceLineSheet from "./InvoiceLineSheet";

function LineRow({ line: { desc, qty, unitPrice }, onPress }) {
  const { formatMoney, formatUnitPrice } = useFormat();
  return (
    <ListRow
      title={desc}
      subtitle={`${formatNumber(qty)} × ${formatUnitPrice(unitPrice)}`}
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
export default function InvoiceLinesPanel({
  invoice: { id, lines, status, updatedAt },
}) {
  const { api, queryClient, feedback } = useRuntime();
  const isEditable = status === "draft";
  const queryKey = ["getInvoice", id];
  const { visibleRows, showMoreAction } = useVisibleRows(lines);
  // The lines around the edited one are captured, so that a refetch cannot shift its index.
  const [edit, setEdit] = useState(null);

  // The next edit must start from the saved lines, even before the refetch arrives.
  async function saveLines(newLines, expectedUpdatedAt) {
    queryClient.setQueryData(
      queryKey,
      await api.patchInvoice(id, { lines: newLines, expectedUpdatedAt }),
    );
  }

  // Other lines may have been edited since the removal, so this reads the latest ones.
  const restoreLine = useAction((line, index) => {
    const latest = queryClient.getQueryData(queryKey);
    const newLines = [...latest.lines];
    newLines.splice(index, 0, line);
    return saveLines(newLines, latest.updatedAt);
  });
  const removeLine = useAction(
    async ({ before, line, after, updatedAt: editedVersion }) => {
      setEdit(null);
      await saveLines([...before, ...after], editedVersion);
      feedback.showToast("Line removed.", {
        action: {
          label: "Undo",
          onPress: () => restoreLine.run(line, before.length),
        },
      });
    },
  );

  function openLine(index) {
    setEdit({
      updatedAt,
      before: lines.slice(0, index),
      line: lines[index],
      after: lines.slice(index + 1),
    });
  }

  const addButton = isEditable && (
    <Button
      label="Add line"
      icon="add"
      variant="tinted"
      onPress={() => openLine(lines.length)}
    />
  );
  return (
    <Panel title="Lines" action={addButton}>
      <Stack gap="sm">
        {visibleRows.map((line, index) => (
          <Fragment key={index}>
            {index > 0 && <Rule />}
            <LineRow
              line={line}
              onPress={isEditable ? () => openLine(index) : undefined}
            />
          </Fragment>
        ))}
      </Stack>
      {showMoreAction && <Button variant="quiet" {...showMoreAction} />}
      {edit && (
        <InvoiceLineSheet
          line={edit.line}
          onSave={(line) =>
            saveLines([...edit.before, line, ...edit.after], edit.updatedAt)
          }
          onRemove={() => removeLine.run(edit)}
          onClose={() => setEdit(null)}
        />
      )}
    </Panel>
  );
}

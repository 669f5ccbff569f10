import { formatCount } from "@townkeep/domain/format.js";

/** Gives `row` its `warnings` only when it needs them, because every row stays in memory. */
export function addRowWarning(row, message) {
  const { warnings = [] } = row;
  if (!warnings.includes(message)) row.warnings = warnings.concat(message);
}

/** Collects what the user should know about an import but that skips no row. */
export function createWarnings() {
  const fileMessages = [];
  const rowsByMessage = new Map();

  return {
    add: (message) => fileMessages.push(message),

    /** Rows that share a `message` are reported together. */
    addForRow(rowNumber, message) {
      if (!rowsByMessage.has(message))
        rowsByMessage.set(message, {
          firstRowNumber: rowNumber,
          otherCount: 0,
        });
      else rowsByMessage.get(message).otherCount += 1;
    },

    listMessages: () => [
      ...fileMessages,
      ...[...rowsByMessage].map(([message, { firstRowNumber, otherCount }]) => {
        const otherRows =
          otherCount > 0 ? ` and ${formatCount(otherCount, "other")}` : "";
        return `Row ${firstRowNumber}${otherRows}: ${message}`;
      }),
    ],
  };
}

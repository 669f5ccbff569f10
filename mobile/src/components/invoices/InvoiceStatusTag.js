import { getLabel, INVOICE_STATUS_LABELS } from "@townkeep/domain/enums.js";

import Tag from "../ui/Tag";

const APPEARANCE_BY_STATUS = {
  draft: { tone: "amber", icon: "pencil" },
  issued: { tone: "blue", icon: "paper-plane" },
  paid: { tone: "green", icon: "checkmark-circle" },
  void: { tone: "grey", icon: "close-circle" },
};

export default function InvoiceStatusTag({ invoice: { status, overdue } }) {
  if (overdue) return <Tag label="Overdue" tone="red" icon="alarm" />;
  return (
    <Tag
      label={getLabel(INVOICE_STATUS_LABELS, status)}
      {...APPEARANCE_BY_STATUS[status]}
    />
  );
}

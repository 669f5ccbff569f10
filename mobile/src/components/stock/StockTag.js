import { isUnderReorderLevel } from "@townkeep/domain/stock.js";

import Tag from "../ui/Tag";

export default function StockTag({ item }) {
  if (item.archived) return <Tag label="Archived" tone="grey" />;
  if (isUnderReorderLevel(item))
    return <Tag label="Running low" tone="amber" icon="warning" />;
  if (!item.countedAt) return <Tag label="Not counted" tone="grey" />;
  if (item.onHand <= 0) return <Tag label="None left" tone="grey" />;
  return <Tag label="In stock" tone="green" icon="checkmark-circle" />;
}

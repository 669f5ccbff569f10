import { useNavigation } from "@react-navigation/native";
import { getLabel } from "@townkeep/domain/enums.js";
import { formatNumber } from "@townkeep/domain/format.js";

import { useFormat } from "../../hooks/useFormat";
import { useVisibleRows } from "../../hooks/useVisibleRows";
import Button from "../ui/Button";
import Incremental from "../ui/Incremental";
import ListRow from "../ui/ListRow";
import Panel from "../ui/Panel";
import Tag from "../ui/Tag";

const KIND_LABELS = {
  memberRate: "time without an hourly rate",
  jobTitle: "no job title",
  equipmentRate: "no rate",
  claimRate: "no claim rate, so your own is used",
  costCode: "no cost code",
  operator: "no operator",
};

const MEMBER_KINDS = ["memberRate", "jobTitle"];

function getEditorName({ kind }) {
  if (kind === "operator") return "EditEquipmentUse";
  return MEMBER_KINDS.includes(kind) ? "EditMember" : "EditEquipment";
}

/** A claim's `missing` items, each of which opens the form that supplies it. */
export default function MissingDetailsPanel({ items }) {
  const navigation = useNavigation();
  const { formatSpan } = useFormat();
  const { visibleRows, showMoreAction } = useVisibleRows(items);

  function openEditor(item) {
    const { id, workOrderId } = item;
    navigation.navigate(getEditorName(item), {
      id,
      workOrderId,
      origin: "claim",
    });
  }

  return (
    <Panel
      title="Missing before you export"
      action={
        <Tag label={formatNumber(items.length)} icon="warning" tone="amber" />
      }
    >
      <Incremental>
        {visibleRows.map((item) => (
          <ListRow
            key={`${item.kind} ${item.id}`}
            icon={
              MEMBER_KINDS.includes(item.kind)
                ? "person-outline"
                : "bus-outline"
            }
            tone="amber"
            title={`${item.name}: ${getLabel(KIND_LABELS, item.kind)}`}
            subtitle={
              item.workOrderId &&
              `#${item.workOrderNumber}, ${formatSpan(item)}`
            }
            onPress={() => openEditor(item)}
          />
        ))}
      </Incremental>
      {showMoreAction && <Button variant="quiet" {...showMoreAction} />}
    </Panel>
  );
}

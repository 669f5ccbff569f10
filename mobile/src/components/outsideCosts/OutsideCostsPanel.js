import { useNavigation } from "@react-navigation/native";
import { getLabel } from "@townkeep/domain/enums.js";
import { formatCalendarDate } from "@townkeep/domain/format.js";
import {
  formatBillName,
  OUTSIDE_COST_KIND_LABELS,
} from "@townkeep/domain/outsideCosts.js";
import { isBilled } from "@townkeep/domain/workWrites.js";

import { useFeatureUsage } from "../../hooks/useFeatureUsage";
import { useFormat } from "../../hooks/useFormat";
import { usePermission } from "../../hooks/useSession";
import { listPhotos } from "../../utils/photos";
import { joinFacts } from "../../utils/text";
import FileRow from "../files/FileRow";
import PhotoGrid from "../photos/PhotoGrid";
import Button from "../ui/Button";
import IconButton from "../ui/IconButton";
import InsetPanel from "../ui/InsetPanel";
import Panel from "../ui/Panel";
import Row from "../ui/Row";
import Stack from "../ui/Stack";
import Tag from "../ui/Tag";
import Typography from "../ui/Typography";

function OutsideCostRow({ cost, onEdit }) {
  const { formatMoney } = useFormat();
  const name = formatBillName(cost);
  return (
    <InsetPanel role="listitem">
      <Row>
        <Stack gap="none" grow>
          <Typography variant="strong">{name}</Typography>
          <Typography variant="secondary">
            {formatCalendarDate(cost.date)}
          </Typography>
        </Stack>
        {cost.unbilled && (
          <Tag label="Not billed" tone="amber" icon="receipt" />
        )}
        {onEdit && (
          <IconButton
            icon="pencil"
            label={`Edit ${name}`}
            variant="outlined"
            onPress={onEdit}
          />
        )}
      </Row>
      <Row align="flex-start">
        <Stack grow>
          <Typography color="textSecondary">
            {joinFacts(
              getLabel(OUTSIDE_COST_KIND_LABELS, cost.kind),
              cost.description,
            )}
          </Typography>
        </Stack>
        <Typography variant="strong">{formatMoney(cost.amount)}</Typography>
      </Row>
      <PhotoGrid photos={listPhotos(cost)} size={72} />
      {cost.files.map((file) => (
        <FileRow key={file.key} file={file} />
      ))}
    </InsetPanel>
  );
}

/** False for a member who may not add one. */
export function useAddOutsideCostAction(workOrderId) {
  const navigation = useNavigation();
  return (
    usePermission("manageOutsideCosts") && {
      label: "Add outside cost",
      icon: "receipt-outline",
      onPress: () => navigation.navigate("NewOutsideCost", { workOrderId }),
    }
  );
}

/** For the office: the order's bills, or only the add button if the organization has bills on other orders. */
export default function OutsideCostsPanel({ workOrder }) {
  const { id: workOrderId, outsideCosts } = workOrder;
  const navigation = useNavigation();
  const usage = useFeatureUsage();
  const addAction = useAddOutsideCostAction(workOrderId);
  if (!addAction) return null;

  if (outsideCosts.length === 0)
    return usage.outsideCosts && <Button {...addAction} variant="outlined" />;
  return (
    <Panel title="Outside costs">
      <Stack gap="sm" role="list" aria-label="Outside costs">
        {outsideCosts.map((cost) => (
          <OutsideCostRow
            key={cost.id}
            cost={cost}
            onEdit={
              !isBilled(cost, workOrder) &&
              (() =>
                navigation.navigate("EditOutsideCost", {
                  workOrderId,
                  id: cost.id,
                }))
            }
          />
        ))}
      </Stack>
      <Button {...addAction} variant="tinted" />
    </Panel>
  );
}

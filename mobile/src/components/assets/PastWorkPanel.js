import { CATEGORY_LABELS, getLabel } from "@townkeep/domain/enums.js";

import { CATEGORY_APPEARANCE } from "../../constants/appearance";
import { useFormat } from "../../hooks/useFormat";
import { describeOrderStatus } from "../../utils/workOrders/orderStatus";
import { joinFacts } from "../../utils/text";
import Panel from "../ui/Panel";
import Timeline from "../ui/Timeline";
import Typography from "../ui/Typography";

/** What a field worker sees of the work on an asset: dates and kinds, which open nothing. */
export default function PastWorkPanel({ pastWork }) {
  const { formatDate } = useFormat();
  const events = pastWork.map((work, index) => ({
    ...CATEGORY_APPEARANCE[work.category],
    key: index,
    title:
      work.workTypeName ?? `${getLabel(CATEGORY_LABELS, work.category)} work`,
    subtitle: joinFacts(formatDate(work.at), describeOrderStatus(work)),
  }));
  return (
    <Panel title="Past work" icon="construct-outline">
      {events.length > 0 ? (
        <Timeline events={events} />
      ) : (
        <Typography variant="secondary">
          No work is recorded on this asset.
        </Typography>
      )}
    </Panel>
  );
}

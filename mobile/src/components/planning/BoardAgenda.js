import groupBy from "lodash/groupBy";
import sortBy from "lodash/sortBy";

import { formatDay } from "../../utils/planning/board";
import Panel from "../ui/Panel";
import Stack from "../ui/Stack";
import Tag from "../ui/Tag";
import Typography from "../ui/Typography";
import BoardCard from "./BoardCard";

/** The week as a list of days, for narrow screens. Days that have passed come last. */
export default function BoardAgenda({ dates, today, workOrders, onSelect }) {
  const ordersByDate = groupBy(workOrders, "dueDate");
  return sortBy(dates, (date) => date < today).map((date) => (
    <Panel
      key={date}
      title={formatDay(date, "dddd, MMM D")}
      action={date === today && <Tag label="Today" tone="brand" />}
    >
      <Stack gap="sm">
        {ordersByDate[date]?.map((workOrder) => (
          <BoardCard
            key={workOrder.id}
            workOrder={workOrder}
            showsAssignees
            onPress={() => onSelect(workOrder)}
          />
        )) ?? <Typography variant="secondary">Nothing is due.</Typography>}
      </Stack>
    </Panel>
  ));
}

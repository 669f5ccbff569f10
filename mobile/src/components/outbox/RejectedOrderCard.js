import { getItemOrderName } from "../../utils/describeOutboxItem";
import Card from "../ui/Card";
import ListRow from "../ui/ListRow";
import RejectedItemActions from "./RejectedItemActions";

/** Leads the cards of a work order's rejected `items`, and acts on all of them. */
export default function RejectedOrderCard({ items }) {
  return (
    <Card>
      <ListRow
        icon="alert-circle-outline"
        tone="red"
        title={getItemOrderName(items[0])}
        subtitle={`The ${items.length} items below were not accepted. Handle them together, or one by one.`}
      />
      <RejectedItemActions items={items} />
    </Card>
  );
}

import { useFormat } from "../../hooks/useFormat";
import { describeRejection } from "../../store/outbox/rejections";
import { needsAttention } from "../../store/outbox/sendOrder";
import {
  describeOutboxItem,
  getItemOrderName,
} from "../../utils/describeOutboxItem";
import PhotoGrid from "../photos/PhotoGrid";
import Banner from "../ui/Banner";
import Card from "../ui/Card";
import IconCaption from "../ui/IconCaption";
import ListRow from "../ui/ListRow";
import Row from "../ui/Row";
import Typography from "../ui/Typography";
import RejectedItemActions from "./RejectedItemActions";
import SyncTag from "./SyncTag";

/** `hasOrderAccess` is whether the member can still open the item's work order. */
export default function OutboxItemCard({ item, hasOrderAccess }) {
  const format = useFormat();
  const rejection =
    needsAttention(item) && describeRejection(item, { hasOrderAccess });
  return (
    <Card>
      <Row spread wrap>
        <SyncTag syncState={item.state} />
        <Typography variant="caption">
          Saved {format.formatRecentTime(item.savedAt)}
        </Typography>
      </Row>
      <ListRow {...describeOutboxItem(item, format)} />
      {item.payload.photoKey && !item.payload.pdf ? (
        <PhotoGrid photos={[{ key: item.payload.photoKey }]} size={72} />
      ) : null}
      {item.workOrderId ? (
        <IconCaption icon="construct-outline" text={getItemOrderName(item)} />
      ) : null}
      {rejection && (
        <>
          <Banner tone="red" message={rejection.cause} />
          <Typography variant="secondary">{rejection.nextStep}</Typography>
          <RejectedItemActions items={[item]} />
        </>
      )}
    </Card>
  );
}

import { formatCount } from "@townkeep/domain/format.js";

import { useFormat } from "../../hooks/useFormat";
import {
  formatDueDate,
  formatLateness,
} from "../../utils/finance/invoiceFacts";
import { joinFacts } from "../../utils/text";
import Card from "../ui/Card";
import IconCaption from "../ui/IconCaption";
import Row from "../ui/Row";
import Stack from "../ui/Stack";
import Tag from "../ui/Tag";
import Typography from "../ui/Typography";
import InvoiceStatusTag from "./InvoiceStatusTag";

export default function InvoiceCard({ item: invoice, onPress }) {
  const { formatMoney } = useFormat();
  const { number, billTo, reference, workOrderIds, status, total, balance } =
    invoice;
  const dueText = formatDueDate(invoice);
  return (
    <Card onPress={onPress}>
      <Row spread wrap>
        <Tag label={`#${number}`} />
        <InvoiceStatusTag invoice={invoice} />
      </Row>
      <Stack gap="xs">
        <Typography variant="title" numberOfLines={2}>
          {billTo}
        </Typography>
        <IconCaption
          icon="construct-outline"
          text={joinFacts(
            formatCount(workOrderIds.length, "work order"),
            reference,
          )}
        />
      </Stack>
      <Row spread wrap>
        <Typography variant="caption">
          {joinFacts(
            dueText ? `Due ${dueText}` : "No due date",
            formatLateness(invoice),
          )}
        </Typography>
        <Typography variant="panelTitle" color="royalNavy">
          {formatMoney(total)}
        </Typography>
      </Row>
      {status === "issued" && balance < total && (
        <Row spread wrap>
          <Typography variant="caption">Still owed</Typography>
          <Typography variant="strong">{formatMoney(balance)}</Typography>
        </Row>
      )}
    </Card>
  );
}

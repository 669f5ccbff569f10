import { REPORT_FILTER_FIELDS } from "@townkeep/domain/reporting.js";

import Button from "../ui/Button";
import Row from "../ui/Row";
import Sheet from "../ui/Sheet";
import OrderFieldFilter from "../workOrders/OrderFieldFilter";

/** Each choice applies at once, through `onChange({ [name]: value })`. */
export default function ReportFilterSheet({ filters, onChange, onClose }) {
  const renderFilters = (kind) =>
    REPORT_FILTER_FIELDS.filter((field) => field.kind === kind).map((field) => (
      <OrderFieldFilter
        key={field.name}
        field={field}
        value={filters[field.name]}
        onChange={(value) => onChange({ [field.name]: value })}
      />
    ));
  return (
    <Sheet
      title="Filter the report"
      icon="funnel"
      footer={<Button label="Done" grow onPress={onClose} />}
      onClose={onClose}
    >
      {renderFilters("choice")}
      <Row gap="md" align="flex-start" wrap>
        {renderFilters("record")}
      </Row>
    </Sheet>
  );
}

import { memo } from "react";
import { formatDuration, formatNumber } from "@townkeep/domain/format.js";
import { formatPosition, hasPosition } from "@townkeep/domain/geo.js";
import { calculateLineCents, toAmount } from "@townkeep/domain/money.js";
import { getDurationMs } from "@townkeep/domain/timeSpans.js";

import { useFormat } from "../../hooks/useFormat";
import { listPhotos } from "../../utils/photos";
import SyncTag from "../outbox/SyncTag";
import PhotoGrid from "../photos/PhotoGrid";
import IconButton from "../ui/IconButton";
import InsetPanel from "../ui/InsetPanel";
import Row from "../ui/Row";
import Stack from "../ui/Stack";
import Tag from "../ui/Tag";
import Typography from "../ui/Typography";

function CostLine({ label, amount }) {
  const { formatMoney } = useFormat();
  return (
    <Row align="flex-start">
      <Stack grow>
        <Typography color="textSecondary">{label}</Typography>
      </Stack>
      {amount !== undefined && (
        <Typography variant="strong">{formatMoney(amount)}</Typography>
      )}
    </Row>
  );
}

/** A log entry or an equipment use. `cost` is undefined when the member may not see it. */
export default memo(function WorkRecordRow({
  record,
  name,
  cost,
  isCounted,
  onEdit,
}) {
  const { formatSpan, formatRate, formatUnitPrice } = useFormat();
  const {
    hourlyRate,
    overtime,
    notes,
    materials = [],
    syncState,
    syncError,
  } = record;
  const duration = formatDuration(getDurationMs(record));

  return (
    <InsetPanel role="listitem">
      <Row>
        <Stack gap="none" grow>
          <Typography variant="strong">{name}</Typography>
          <Typography variant="secondary">{formatSpan(record)}</Typography>
        </Stack>
        {onEdit && (
          <IconButton
            icon="pencil"
            label={`Edit ${name}, ${duration}`}
            variant="outlined"
            onPress={() => onEdit(record)}
          />
        )}
      </Row>
      {overtime || hourlyRate === 0 || record.unbilled || syncState ? (
        <Row gap="xs" wrap>
          {overtime && (
            <Tag
              label={`Overtime × ${formatNumber(record.overtimeMultiplier)}`}
              tone="violet"
            />
          )}
          {hourlyRate === 0 && (
            <Tag label="No rate set" tone="amber" icon="warning" />
          )}
          {record.unbilled && (
            <Tag label="Not billed" tone="amber" icon="receipt" />
          )}
          <SyncTag syncState={syncState} />
          {!isCounted && <Tag label="Not counted" tone="grey" />}
        </Row>
      ) : null}
      {syncError ? (
        <Typography variant="label" tone="red">
          {syncError}
        </Typography>
      ) : null}
      <CostLine
        label={
          hourlyRate ? `${duration} at ${formatRate(hourlyRate)}` : duration
        }
        amount={cost}
      />
      {materials.map(({ desc, qty, unitCost }, index) => (
        <CostLine
          key={index}
          label={`${desc}, ${formatNumber(qty)} × ${formatUnitPrice(unitCost)}`}
          amount={toAmount(calculateLineCents(qty, unitCost))}
        />
      ))}
      {typeof record.quantity === "number" && (
        <CostLine label={`Quantity: ${formatNumber(record.quantity)}`} />
      )}
      {notes ? <Typography selectable>{notes}</Typography> : null}
      <PhotoGrid photos={listPhotos(record)} size={72} />
      {hasPosition(record) && (
        <Typography variant="caption">
          Saved at {formatPosition(record)}
        </Typography>
      )}
    </InsetPanel>
  );
});

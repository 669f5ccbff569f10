import { useState } from "react";
import { STOCK_MOVEMENT_LABELS } from "@townkeep/domain/stock.js";

import { useFormat } from "../../hooks/useFormat";
import {
  formatItemPrice,
  formatOnHand,
  formatReorderLevel,
} from "../../utils/stockFacts";
import Columns from "../layout/Columns";
import RecordHeading from "../records/RecordHeading";
import Button from "../ui/Button";
import FigureHero from "../ui/FigureHero";
import Row from "../ui/Row";
import MatchesPanel from "./MatchesPanel";
import MovementSheet, { MOVEMENT_APPEARANCE } from "./MovementSheet";
import StockTag from "./StockTag";

export default function StockSummary({ item }) {
  const format = useFormat();
  const [movementKind, setMovementKind] = useState(null);

  const heading = (
    <RecordHeading
      icon="cube-outline"
      title={item.name}
      subtitle={formatItemPrice(item, format)}
      tags={<StockTag item={item} />}
    >
      <Row wrap>
        {Object.keys(STOCK_MOVEMENT_LABELS).map((kind) => (
          <Button
            key={kind}
            label={`Record ${kind}`}
            icon={MOVEMENT_APPEARANCE[kind].icon}
            variant="tinted"
            grow
            onPress={() => setMovementKind(kind)}
          />
        ))}
      </Row>
      {movementKind && (
        <MovementSheet
          item={item}
          kind={movementKind}
          onClose={() => setMovementKind(null)}
        />
      )}
    </RecordHeading>
  );
  const figures = (
    <FigureHero
      label="On hand"
      value={formatOnHand(item)}
      note={item.onHand < 0 && "Below zero. Record a count to correct it."}
      parts={[
        {
          label: "Last counted",
          value: item.countedAt ? format.formatDate(item.countedAt) : "Never",
        },
        { label: "Reorder level", value: formatReorderLevel(item) ?? "None" },
      ]}
    />
  );
  return (
    <>
      <Columns main={heading} side={figures} />
      <MatchesPanel item={item} />
    </>
  );
}

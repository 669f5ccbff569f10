import { useState } from "react";
import { formatCount } from "@townkeep/domain/format.js";
import difference from "lodash/difference";
import xor from "lodash/xor";

import Button from "../ui/Button";
import Row from "../ui/Row";
import { IMPORT_KINDS } from "./importKinds";
import UpdateList from "./UpdateList";

/** Offers each likely match of `question` as an update. An unticked row is added as new. */
export default function LikelyMatchesForm({ kind, question, onAnswer }) {
  const { updates, rows } = question;
  const [untickedRows, setUntickedRows] = useState([]);
  const tickedRows = difference(rows, untickedRows);
  const updateLabel = `Update ${formatCount(tickedRows.length, ...IMPORT_KINDS[kind].nouns)}`;
  const createHandler = (label, likelyMatches) => () =>
    onAnswer({ label, options: { likelyMatches } });

  return (
    <>
      <UpdateList
        kind={kind}
        updates={updates}
        totalCount={rows.length}
        untickedRows={untickedRows}
        onToggle={(row) => setUntickedRows(xor(untickedRows, [row]))}
      />
      <Row wrap>
        <Button
          label={updateLabel}
          disabled={tickedRows.length === 0}
          onPress={createHandler(
            updateLabel,
            untickedRows.length > 0 ? tickedRows : "update",
          )}
        />
        <Button
          label="Add all as new"
          variant="outlined"
          onPress={createHandler("Add all as new", "add")}
        />
      </Row>
    </>
  );
}

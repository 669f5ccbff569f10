import { useState } from "react";
import { CONDITION_LABELS } from "@townkeep/domain/assetClasses.js";
import { getLabel } from "@townkeep/domain/enums.js";
import unionBy from "lodash/unionBy";

import { usePagedQuery } from "../../hooks/useApiQuery";
import { useFormat } from "../../hooks/useFormat";
import { joinFacts } from "../../utils/text";
import SyncTag from "../outbox/SyncTag";
import Button from "../ui/Button";
import Panel from "../ui/Panel";
import Timeline from "../ui/Timeline";
import ConditionControl from "./ConditionControl";
import { CONDITION_APPEARANCE } from "./ConditionTag";

const FOLDED_RATING_COUNT = 3;

/** Rates an asset, and lists its ratings, latest first. */
export default function ConditionPanel({ asset }) {
  const { formatDateTime } = useFormat();
  const [isUnfolded, setIsUnfolded] = useState(false);
  const { query, items } = usePagedQuery(
    "listConditionRatings",
    { assetId: asset.id },
    { enabled: isUnfolded },
  );
  const ratings = isUnfolded
    ? unionBy(asset.conditionRatings, items, "id")
    : asset.conditionRatings.slice(0, FOLDED_RATING_COUNT);
  const hasMore = isUnfolded
    ? query.hasNextPage
    : asset.conditionRatings.length > FOLDED_RATING_COUNT;

  const events = ratings.map((rating) => ({
    ...CONDITION_APPEARANCE[rating.condition],
    key: rating.id,
    title: `Rated ${getLabel(CONDITION_LABELS, rating.condition).toLowerCase()}`,
    subtitle: joinFacts(formatDateTime(rating.at), rating.createdByName),
    tag: <SyncTag syncState={rating.syncState} />,
  }));
  return (
    <Panel title="Condition" icon="speedometer-outline">
      <ConditionControl asset={asset} />
      {events.length > 0 && <Timeline events={events} />}
      {hasMore && (
        <Button
          label="Show earlier ratings"
          variant="link"
          onPress={() =>
            isUnfolded ? query.fetchNextPage() : setIsUnfolded(true)
          }
        />
      )}
    </Panel>
  );
}

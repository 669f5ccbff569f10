import { useState } from "react";
import { useNavigation } from "@react-navigation/native";

import { useFormat } from "../../hooks/useFormat";
import { joinFacts } from "../../utils/text";
import Button from "../ui/Button";
import Incremental from "../ui/Incremental";
import ListRow from "../ui/ListRow";
import Panel from "../ui/Panel";

const PAGE_SIZE = 50;

/** `events` are from listPlaceEvents. Each row opens its record. */
export default function PlaceEventsPanel({ events }) {
  const navigation = useNavigation();
  const { formatDateTime } = useFormat();
  const [shownCount, setShownCount] = useState(PAGE_SIZE);

  return (
    <Panel title="In time order">
      <Incremental>
        {events
          .slice(0, shownCount)
          .map(({ key, icon, tone, at, title, byName, details, record }) => (
            <ListRow
              key={key}
              icon={icon}
              tone={tone}
              overline={formatDateTime(at)}
              title={title}
              subtitle={[joinFacts(record.label, byName), ...details].join(
                "\n",
              )}
              onPress={() =>
                navigation.navigate(record.screenName, { id: record.id })
              }
            />
          ))}
      </Incremental>
      {events.length > shownCount && (
        <Button
          label="Show later events"
          variant="tinted"
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
    </Panel>
  );
}

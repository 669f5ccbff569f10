import { useState } from "react";
import { placeSearchSchema } from "@townkeep/domain/schemas/placeHistory.js";
import mapValues from "lodash/mapValues";

import Columns from "../../components/layout/Columns";
import ScrollScreen from "../../components/layout/ScrollScreen";
import PlaceEventsPanel from "../../components/placeHistory/PlaceEventsPanel";
import PlaceSearchForm from "../../components/placeHistory/PlaceSearchForm";
import Banner from "../../components/ui/Banner";
import Button from "../../components/ui/Button";
import EmptyCard from "../../components/ui/EmptyCard";
import FactRow from "../../components/ui/FactRow";
import Panel from "../../components/ui/Panel";
import QueryStatus from "../../components/ui/QueryStatus";
import { createPlaceHistoryDocument } from "../../documents/placeHistory";
import { useApiQuery } from "../../hooks/useApiQuery";
import { useFormat } from "../../hooks/useFormat";
import { useIsWide } from "../../hooks/useIsWide";
import { usePrintAction } from "../../hooks/usePrintAction";
import { listPlaceEvents } from "../../utils/placeHistory/events";
import {
  listSearchFacts,
  listSearchLimits,
} from "../../utils/placeHistory/search";

const HEADER_PROPS = {
  title: "History of a place",
  subtitle: "When and how we learned of a problem, and what was done about it",
};

function HistoryPanels({ search, history, changeButton }) {
  const isWide = useIsWide();
  const events = listPlaceEvents(history, search, useFormat());
  const summary = (
    <Panel title="The search" action={changeButton}>
      {listSearchFacts(search, history).map((fact) => (
        <FactRow key={fact.label} {...fact} />
      ))}
      {listSearchLimits(search, history).map((message) => (
        <Banner key={message} tone="amber" message={message} />
      ))}
    </Panel>
  );
  const timeline =
    events.length > 0 ? (
      <PlaceEventsPanel events={events} />
    ) : (
      <EmptyCard
        icon="time-outline"
        title="Nothing is recorded here"
        message="Try a wider radius or more dates, or print this as proof of the search."
      />
    );
  return isWide ? (
    <Columns main={timeline} side={summary} />
  ) : (
    <Columns main={summary} side={timeline} />
  );
}

function HistoryResults({ search, onChangeSearch }) {
  const query = useApiQuery("getPlaceHistory", search, {
    refetchInterval: false,
  });
  const printAction = usePrintAction(async (context) => {
    // The document is dated when it is printed, so it must not show an older answer.
    const { data: history } = await query.refetch({ throwOnError: true });
    return createPlaceHistoryDocument({ search, history }, context);
  });
  const changeButton = (
    <Button
      label="Change search"
      icon="pencil"
      variant="tinted"
      onPress={onChangeSearch}
    />
  );

  return (
    <ScrollScreen {...HEADER_PROPS} actions={[printAction]}>
      {query.data ? (
        <HistoryPanels
          search={search}
          history={query.data}
          changeButton={changeButton}
        />
      ) : (
        <>
          <QueryStatus query={query} />
          {query.error && changeButton}
        </>
      )}
    </ScrollScreen>
  );
}

export default function PlaceHistoryScreen({ navigation, route }) {
  const search = placeSearchSchema.safeParse(route.params).data;
  const [isEditing, setIsEditing] = useState(false);

  function handleSearch(values) {
    navigation.setParams(mapValues(values, (value) => value ?? undefined));
    setIsEditing(false);
  }

  if (search && !isEditing)
    return (
      <HistoryResults
        search={search}
        onChangeSearch={() => setIsEditing(true)}
      />
    );
  return (
    <PlaceSearchForm
      {...HEADER_PROPS}
      search={search}
      onSearch={handleSearch}
    />
  );
}

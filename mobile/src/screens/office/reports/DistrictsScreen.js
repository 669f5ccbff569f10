import { formatCount } from "@townkeep/domain/format.js";
import sumBy from "lodash/sumBy";

import ScrollScreen from "../../../components/layout/ScrollScreen";
import Banner from "../../../components/ui/Banner";
import Button from "../../../components/ui/Button";
import EmptyCard from "../../../components/ui/EmptyCard";
import ListRow from "../../../components/ui/ListRow";
import Panel from "../../../components/ui/Panel";
import QueryStatus from "../../../components/ui/QueryStatus";
import Typography from "../../../components/ui/Typography";
import { useApiQuery } from "../../../hooks/useApiQuery";

function DistrictList({ summary, navigation }) {
  const { items, orderCount, reassigning } = summary;
  const importProps = {
    icon: "cloud-upload-outline",
    onPress: () => navigation.navigate("Import", { kind: "districts" }),
  };
  if (items.length === 0) {
    return (
      <EmptyCard
        icon="map-outline"
        title="No districts yet"
        message="Import the boundaries of your wards from your GIS, as one file. Every work order with a pin, past ones too, can then be reported by district."
      >
        <Button label="Import boundaries" {...importProps} />
      </EmptyCard>
    );
  }

  const outsideCount = orderCount - sumBy(items, "orderCount");
  return (
    <>
      {reassigning && (
        <Banner message="Older work orders are still being placed in their districts." />
      )}
      <Panel title={formatCount(items.length, "district")}>
        {items.map((district) => (
          <ListRow
            key={district.id}
            icon="map-outline"
            title={district.name}
            subtitle={formatCount(district.orderCount, "work order")}
            onPress={() =>
              navigation.navigate("Tabs", {
                screen: "WorkOrders",
                params: { districtId: district.id },
              })
            }
          />
        ))}
        {outsideCount > 0 && (
          <Typography variant="secondary">
            Outside these boundaries, or without a pin:{" "}
            {formatCount(outsideCount, "work order")}.
          </Typography>
        )}
      </Panel>
      <Panel title="New boundaries">
        <Typography variant="secondary">
          A new file replaces all districts, and past work orders follow it. A
          district that keeps its name stays in saved reports.
        </Typography>
        <Button label="Import a new file" variant="tinted" {...importProps} />
      </Panel>
    </>
  );
}

export default function DistrictsScreen({ navigation }) {
  const query = useApiQuery("getDistrictSummary");
  return (
    <ScrollScreen title="Districts" isNarrow>
      {query.data ? (
        <DistrictList summary={query.data} navigation={navigation} />
      ) : (
        <QueryStatus query={query} />
      )}
    </ScrollScreen>
  );
}

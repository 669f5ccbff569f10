import { formatCount } from "@townkeep/domain/format.js";

import { describeAssetClass } from "../../../components/assets/AssetClassPickerSheet";
import EmptyList from "../../../components/layout/EmptyList";
import RecordList from "../../../components/layout/RecordList";
import Screen from "../../../components/layout/Screen";
import { ArchivedTag } from "../../../components/records/AssetCard";
import RecordCard from "../../../components/records/RecordCard";
import IconTile from "../../../components/ui/IconTile";
import Typography from "../../../components/ui/Typography";
import { usePagedQuery } from "../../../hooks/useApiQuery";
import { useFormat } from "../../../hooks/useFormat";
import { useOpenRecord } from "../../../hooks/useOpenRecord";
import { joinFacts } from "../../../utils/text";

const describeFields = ({ fields }) => formatCount(fields.length, "field");
const describeLife = ({ lifeYears }) =>
  lifeYears && formatCount(lifeYears, "year");

function ReplacementCost({ assetClass: { replacementCost } }) {
  const { formatMoney } = useFormat();
  return replacementCost === null ? null : (
    <Typography variant="secondary">
      {formatMoney(replacementCost)} each
    </Typography>
  );
}

const COLUMNS = [
  { title: "Name", flex: 2, isPrimary: true, render: ({ name }) => name },
  {
    title: "Type",
    render: (item) =>
      item.archived ? <ArchivedTag /> : describeAssetClass(item).subtitle,
  },
  { title: "Fields", render: describeFields },
  { title: "Life", render: describeLife },
  {
    title: "Replacement cost",
    render: (item) => <ReplacementCost assetClass={item} />,
  },
];

function AssetClassCard({ item, onPress }) {
  const { icon, tone, title, subtitle } = describeAssetClass(item);
  return (
    <RecordCard
      leading={<IconTile icon={icon} tone={tone} size={48} />}
      title={title}
      facts={joinFacts(subtitle, describeFields(item), describeLife(item))}
      tags={item.archived && <ArchivedTag />}
      onPress={onPress}
    >
      <ReplacementCost assetClass={item} />
    </RecordCard>
  );
}

export default function AssetClassesScreen({ navigation }) {
  const list = usePagedQuery("listAssetClasses");
  const addAction = {
    label: "Add asset class",
    onPress: () => navigation.navigate("NewAssetClass"),
  };
  const empty = (
    <EmptyList
      icon="shapes-outline"
      title="No asset classes yet"
      message="Name your kinds of asset, such as Sign or Hydrant. A class has its own fields, a life in years and a replacement cost."
      addAction={addAction}
    />
  );
  return (
    <Screen title="Asset classes" primaryAction={addAction}>
      <RecordList
        list={list}
        empty={empty}
        columns={COLUMNS}
        CardComponent={AssetClassCard}
        onOpen={useOpenRecord("EditAssetClass")}
      />
    </Screen>
  );
}

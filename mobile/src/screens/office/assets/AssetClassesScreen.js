import { formatCount } from "@townkeep/domain/format.js";

import { describeAssetClass } from "../../../components/assets/AssetClassPickerSheet";
import ListScreen from "../../../components/layout/ListScreen";
import RecordCard from "../../../components/records/RecordCard";
import IconTile from "../../../components/ui/IconTile";
import Typography from "../../../components/ui/Typography";
import { useFormat } from "../../../hooks/useFormat";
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
    render: (item) => describeAssetClass(item).subtitle,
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
      onPress={onPress}
    >
      <ReplacementCost assetClass={item} />
    </RecordCard>
  );
}

export default function AssetClassesScreen() {
  return (
    <ListScreen
      title="Asset classes"
      methodName="listAssetClasses"
      addLabel="Add asset class"
      addScreenName="NewAssetClass"
      recordScreenName="EditAssetClass"
      columns={COLUMNS}
      CardComponent={AssetClassCard}
      emptyProps={{
        icon: "shapes-outline",
        title: "No asset classes yet",
        message:
          "Name your kinds of asset, such as Sign or Hydrant. A class has its own fields, a life in years and a replacement cost.",
      }}
    />
  );
}

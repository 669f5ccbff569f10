import { describeAsset } from "../records/AssetCard";
import Card from "../ui/Card";
import ListRow from "../ui/ListRow";

/** Names the asset that a form is about. */
export default function AssetCaption({ asset }) {
  return (
    <Card>
      <ListRow {...describeAsset(asset)} overline="Asset" />
    </Card>
  );
}

import { useAssetClass } from "../../hooks/useAssets";
import { AssetTags, describeAsset } from "../records/AssetCard";
import RecordHeading from "../records/RecordHeading";
import Typography from "../ui/Typography";

export default function AssetHeading({ asset, children }) {
  const className = useAssetClass(asset.classId)?.name ?? asset.className;
  return (
    <RecordHeading
      {...describeAsset({ ...asset, className })}
      tags={<AssetTags asset={asset} />}
    >
      {asset.notes ? (
        <Typography color="textSecondary" selectable>
          {asset.notes}
        </Typography>
      ) : null}
      {children}
    </RecordHeading>
  );
}

import {
  ASSET_TYPE_LABELS,
  CATEGORY_BY_ASSET_TYPE,
  getLabel,
} from "@townkeep/domain/enums.js";

import { CATEGORY_APPEARANCE } from "../../constants/appearance";
import { formatDistance } from "../../utils/workOrders/sortByDistance";
import { joinFacts } from "../../utils/text";
import ConditionTag from "../assets/ConditionTag";
import SyncTag from "../outbox/SyncTag";
import IconTile from "../ui/IconTile";
import Tag from "../ui/Tag";
import RecordCard from "./RecordCard";

/** ListRow props for an asset. */
export function describeAsset({ name, type, className, tag, address }) {
  return {
    ...CATEGORY_APPEARANCE[CATEGORY_BY_ASSET_TYPE[type]],
    title: name,
    subtitle: joinFacts(
      tag !== name && tag,
      className ?? getLabel(ASSET_TYPE_LABELS, type),
      address,
    ),
  };
}

export function ArchivedTag() {
  return <Tag label="Archived" icon="archive" />;
}

export function AssetTags({ asset }) {
  return (
    <>
      {asset.distanceMeters >= 0 && (
        <Tag
          label={formatDistance(asset.distanceMeters)}
          tone="blue"
          icon="navigate"
        />
      )}
      <ConditionTag condition={asset.condition} />
      {asset.archived && <ArchivedTag />}
      <SyncTag syncState={asset.syncState} />
    </>
  );
}

export default function AssetCard({ item: asset, onPress }) {
  const { icon, tone, title, subtitle } = describeAsset(asset);
  return (
    <RecordCard
      leading={<IconTile icon={icon} tone={tone} size={48} />}
      title={title}
      facts={subtitle}
      tags={
        <>
          <AssetTags asset={asset} />
          {asset.replacementYear ? (
            <Tag label={`Replace in ${asset.replacementYear}`} />
          ) : null}
        </>
      }
      onPress={onPress}
    />
  );
}

import AssetAccessGate from "../../components/assets/AssetAccessGate";
import AssetFactsPanel from "../../components/assets/AssetFactsPanel";
import AssetHeading from "../../components/assets/AssetHeading";
import ConditionPanel from "../../components/assets/ConditionPanel";
import PastWorkPanel from "../../components/assets/PastWorkPanel";
import Columns from "../../components/layout/Columns";
import LoadingScreen from "../../components/layout/LoadingScreen";
import ScrollScreen from "../../components/layout/ScrollScreen";
import LocationFacts from "../../components/map/LocationFacts";
import Button from "../../components/ui/Button";
import Card from "../../components/ui/Card";
import Row from "../../components/ui/Row";
import { useAsset } from "../../hooks/useAssets";

const TITLE = "Asset";

function FieldAssetPage({ navigation, assetId }) {
  const { query, asset } = useAsset(assetId);
  if (!asset) return <LoadingScreen title={TITLE} query={query} />;

  const main = (
    <>
      <AssetHeading asset={asset}>
        <Row wrap>
          <Button
            label="Report a problem"
            icon="megaphone-outline"
            variant="tinted"
            grow
            onPress={() => navigation.navigate("ReportProblem", { assetId })}
          />
          <Button
            label="Start a job"
            icon="construct-outline"
            grow
            onPress={() => navigation.navigate("StartJob", { assetId })}
          />
        </Row>
      </AssetHeading>
      <ConditionPanel asset={asset} />
      <AssetFactsPanel asset={asset} />
      <PastWorkPanel pastWork={asset.pastWork} />
    </>
  );
  const side = (
    <Card>
      <LocationFacts record={asset} />
    </Card>
  );
  return (
    <ScrollScreen title={TITLE}>
      <Columns main={main} side={side} />
    </ScrollScreen>
  );
}

export default function FieldAssetScreen({ navigation, route }) {
  return (
    <AssetAccessGate title={TITLE}>
      <FieldAssetPage navigation={navigation} assetId={route.params.id} />
    </AssetAccessGate>
  );
}

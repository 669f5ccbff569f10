import { useCanUseAssets } from "../../hooks/useAssets";
import ScrollScreen from "../layout/ScrollScreen";
import EmptyCard from "../ui/EmptyCard";

/** Renders `children`, or a screen that says why this field worker cannot use assets. */
export default function AssetAccessGate({ title, children }) {
  if (useCanUseAssets()) return children;
  return (
    <ScrollScreen title={title}>
      <EmptyCard
        icon="lock-closed-outline"
        title="Not available"
        message="An administrator can turn on assets for field workers, in the organization's settings."
      />
    </ScrollScreen>
  );
}

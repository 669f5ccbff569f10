import { useNavigation } from "@react-navigation/native";
import { MAX_PAGE_SIZE } from "@townkeep/domain/limits.js";

import { useApiQuery } from "../../hooks/useApiQuery";
import AttentionCard from "../home/AttentionCard";

export default function LowStockCard() {
  const navigation = useNavigation();
  const { data } = useApiQuery("listStockItems", {
    low: true,
    limit: MAX_PAGE_SIZE,
  });
  if (!data?.items.length) return null;

  const [{ name }, ...otherItems] = data.items;
  return (
    <AttentionCard
      icon="cube-outline"
      tone="amber"
      title="Materials running low"
      subtitle={
        otherItems.length > 0 ? `${name} and ${otherItems.length} more` : name
      }
      count={data.items.length}
      onPress={() => navigation.navigate("StockItems", { show: "low" })}
    />
  );
}

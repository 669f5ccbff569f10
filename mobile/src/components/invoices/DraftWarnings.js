import { useNavigation } from "@react-navigation/native";
import { formatCount } from "@townkeep/domain/format.js";

import { useFormat } from "../../hooks/useFormat";
import Banner from "../ui/Banner";

/** What to check on a draft before issuing freezes it. */
export default function DraftWarnings({ invoice: { issuer, lines, dueDate } }) {
  const navigation = useNavigation();
  const today = useFormat().getToday();
  const unpricedCount = lines.filter(({ unitPrice }) => unitPrice === 0).length;
  return (
    <>
      {!(issuer.address && issuer.paymentInstructions) && (
        <Banner
          message="Add your address and payment instructions before you issue this invoice."
          action={{
            label: "Open settings",
            onPress: () => navigation.navigate("OrganizationSettings"),
          }}
        />
      )}
      {unpricedCount > 0 && (
        <Banner
          tone="amber"
          message={`${formatCount(unpricedCount, "line has", "lines have")} no price. The work may have been logged without a rate.`}
        />
      )}
      {dueDate && dueDate < today ? (
        <Banner tone="amber" message="The due date has already passed." />
      ) : null}
    </>
  );
}

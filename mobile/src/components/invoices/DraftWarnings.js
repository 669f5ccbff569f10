import { useNavigation } from "@react-navigation/native";

import { useAction } from "../../hooks/useAction";
import { useDraftWrites } from "../../hooks/forms/useDraftWrites";
import { useFormat } from "../../hooks/useFormat";
import { listDraftWarnings } from "../../utils/finance/invoiceFacts";
import Banner from "../ui/Banner";
import UnpricedWorkBanner from "./UnpricedWorkBanner";

/** What to check on a draft before issuing freezes it. */
export default function DraftWarnings({ invoice }) {
  const navigation = useNavigation();
  const writes = useDraftWrites(invoice.id);
  const warnings = listDraftWarnings(invoice, useFormat());
  const { issuer, dueDate } = invoice;
  const remediesByKind = {
    lateWork: { label: "Add it", apply: writes.billLateWork },
    noLines: {
      label: "Take off draft",
      apply: ({ workOrder }) => writes.removeOrder(workOrder),
    },
    pastDue: {
      label: "Count from issue",
      apply: () => writes.patchDraft({ dueDate: null, expected: { dueDate } }),
    },
  };
  const applyRemedy = useAction((warning) =>
    remediesByKind[warning.kind].apply(warning),
  );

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
      <UnpricedWorkBanner unpricedWork={invoice.unpricedWork} />
      {warnings.map((warning) => (
        <Banner
          key={warning.kind}
          tone="amber"
          message={warning.message}
          action={
            remediesByKind[warning.kind] && {
              label: remediesByKind[warning.kind].label,
              onPress: () => applyRemedy.run(warning),
            }
          }
        />
      ))}
    </>
  );
}

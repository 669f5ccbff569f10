import { useState } from "react";
import { describeUnpricedWork } from "@townkeep/domain/unpricedWork.js";
import sortBy from "lodash/sortBy";

import { usePermission } from "../../hooks/useSession";
import Banner from "../ui/Banner";
import PriceWorkSheet from "./PriceWorkSheet";

/** Names the people and machines whose work has no rate, and offers to price them one by one. */
export default function UnpricedWorkBanner({ unpricedWork }) {
  const [pricedOwner, setPricedOwner] = useState(null);
  const canPriceLabor = usePermission("administerStaff");
  if (unpricedWork.length === 0) return null;

  // Work on an issued invoice stays unpriced, so those who have a rate by now come last.
  const owner = sortBy(unpricedWork, ({ hourlyRate }) => hourlyRate > 0).find(
    ({ recordType }) => canPriceLabor || recordType === "equipment",
  );
  const message = describeUnpricedWork(unpricedWork);
  return (
    <>
      <Banner
        tone="amber"
        message={owner ? message : `${message} An administrator sets rates.`}
        action={
          owner && {
            label: "Set rate",
            onPress: () => setPricedOwner(owner),
          }
        }
      />
      {pricedOwner && (
        <PriceWorkSheet
          owner={pricedOwner}
          onClose={() => setPricedOwner(null)}
        />
      )}
    </>
  );
}

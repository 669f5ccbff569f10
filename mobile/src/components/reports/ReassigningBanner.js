import { REASSIGNING_MESSAGE } from "../../utils/finance/reportFigures";
import Banner from "../ui/Banner";

/** Renders nothing while `report` is undefined, or once its figures are final. */
export default function ReassigningBanner({ report }) {
  if (!report?.reassigning) return null;
  return <Banner tone="amber" message={REASSIGNING_MESSAGE} />;
}

import { useIsOffline } from "../../hooks/useSession";
import Banner from "../ui/Banner";

/** Invoice writes never go through the outbox, so offline the screen says so beforehand. */
export default function ConnectionBanner() {
  if (!useIsOffline()) return null;
  return (
    <Banner
      tone="amber"
      icon="cloud-offline-outline"
      message="A connection is needed to create or change invoices."
    />
  );
}

import { useNavigation } from "@react-navigation/native";
import { formatCount } from "@townkeep/domain/format.js";

import { useApiQuery } from "../../hooks/useApiQuery";
import { usePermission } from "../../hooks/useSession";
import Banner from "../ui/Banner";
import ListRow from "../ui/ListRow";
import Panel from "../ui/Panel";

/** A new organization's first steps, and the administrator's reminders about missing rates. */
export default function SetupPrompts({ hasWorkOrders }) {
  const navigation = useNavigation();
  const canSetRates = usePermission("administerStaff");
  const setup = useApiQuery("getSetupStatus").data;
  if (!setup) return null;

  const steps = [
    !setup.hasStaff && {
      icon: "people-outline",
      title: "Add your first staff member",
      subtitle: "Then invite them by e-mail.",
      screenName: "NewMember",
    },
    !setup.hasAssets && {
      icon: "cube-outline",
      title: "Add an asset",
      subtitle: "Roads, lights and parks, one at a time or from a file.",
      screenName: "Assets",
    },
    !setup.hasEquipment &&
      !hasWorkOrders && {
        icon: "bus-outline",
        title: "Add equipment",
        subtitle: "Trucks and machines, with their hourly rates.",
        screenName: "NewEquipment",
      },
    !hasWorkOrders && {
      icon: "construct-outline",
      title: "No work orders yet",
      subtitle: "Create the first one.",
      screenName: "NewWorkOrder",
    },
  ].filter(Boolean);

  const missingRates = [
    {
      count: setup.staffWithoutRate,
      singular: "staff member has",
      plural: "staff members have",
      screenName: "Staff",
    },
    {
      count: setup.equipmentWithoutRate,
      singular: "equipment item has",
      plural: "equipment items have",
      screenName: "Equipment",
    },
  ].filter(({ count }) => canSetRates && count > 0);

  return (
    <>
      {steps.length > 0 && (
        <Panel title="Get started">
          {steps.map(({ screenName, ...rowProps }) => (
            <ListRow
              key={screenName}
              {...rowProps}
              onPress={() => navigation.navigate(screenName)}
            />
          ))}
        </Panel>
      )}
      {missingRates.map(({ count, singular, plural, screenName }) => (
        <Banner
          key={screenName}
          tone="amber"
          message={`${formatCount(count, singular, plural)} no hourly rate, so that time is logged at no cost.`}
          action={{
            label: "Set rates",
            onPress: () => navigation.navigate(screenName),
          }}
        />
      ))}
    </>
  );
}

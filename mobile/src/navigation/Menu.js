import { useContext } from "react";
import { getDrawerStatusFromState } from "@react-navigation/drawer";
import {
  NavigationContainerRefContext,
  StackActions,
} from "@react-navigation/native";
import { isOfficeMember } from "@townkeep/domain/permissions.js";

import Deferred from "../components/ui/Deferred";
import { useBadgeCounts } from "../hooks/useBadgeCounts";
import { useFeatureUsage } from "../hooks/useFeatureUsage";
import { useIsWide } from "../hooks/useIsWide";
import { useSession } from "../hooks/useSession";
import { listDestinations, MENU_GROUPS } from "./destinations";
import PhoneMenu from "./PhoneMenu";
import Sidebar from "./Sidebar";
import { useCurrentRouteName } from "./useCurrentRouteName";

/** For paths without a menu item, the section whose screen leads to them. */
const PARENT_SECTIONS = {
  "asset-classes": "settings",
  crews: "settings",
  "day-sheets": "board",
  districts: "settings",
  materials: "settings",
  "other-hours": "timesheets",
  "place-history": "reports",
  "work-types": "settings",
};

function getPathSection({ path }) {
  const [section] = path.split("/");
  return PARENT_SECTIONS[section] ?? section;
}

/** Chooses the member's menu items, and shows them as the drawer or the sidebar. */
export default function Menu({ state, navigation }) {
  const isWide = useIsWide();
  const { member } = useSession();
  const counts = useBadgeCounts();
  const usage = useFeatureUsage();
  // Unlike the drawer's own navigation, the container reaches the stack inside the drawer.
  const container = useContext(NavigationContainerRefContext);
  const currentName = useCurrentRouteName(container);
  const destinations = listDestinations(member);
  const current =
    destinations.find(({ name }) => name === currentName) ?? destinations[0];

  function openDestination({ name, tabLabel }) {
    navigation.closeDrawer();
    if (name === current.name) return;
    const target = tabLabel ? ["Tabs", { screen: name }] : [name];
    // On a phone, Back from any section leads to the tabs.
    if (!isWide && !current.tabLabel)
      container.dispatch(StackActions.popToTop());
    if (isWide && current.isForm) {
      container.dispatch(StackActions.replace(...target));
    } else {
      container.navigate(...target);
    }
  }

  const isCurrent = (destination) =>
    getPathSection(destination) === getPathSection(current);

  function isListed(destination) {
    const { name, feature } = destination;
    if (feature) return usage[feature] || isCurrent(destination);
    // The office rarely has unsent work, so that item shows for them only while there is some.
    return (
      name !== "UnsentWork" || !isOfficeMember(member) || counts.UnsentWork > 0
    );
  }

  const groups = MENU_GROUPS.map((title) => ({
    title,
    items: destinations
      .filter(
        (destination) =>
          destination.menuGroup === title && isListed(destination),
      )
      .map((destination) => ({
        ...destination,
        count: counts[destination.name],
        isCurrent: isCurrent(destination),
        onPress: () => openDestination(destination),
      })),
  })).filter(({ items }) => items.length > 0);

  if (isWide) return <Sidebar groups={groups} />;
  return (
    <Deferred>
      <PhoneMenu
        groups={groups}
        isOpen={getDrawerStatusFromState(state) === "open"}
      />
    </Deferred>
  );
}

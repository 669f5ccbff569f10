import { useNavigation } from "@react-navigation/native";

import { usePermission } from "../../hooks/useSession";
import ListRow from "../ui/ListRow";
import Panel from "../ui/Panel";

const OFFICE_ROWS = [
  {
    icon: "pricetags-outline",
    title: "Work types",
    subtitle: "Your kinds of work, with units and targets",
    screenName: "WorkTypes",
  },
  {
    icon: "people-outline",
    title: "Crews",
    subtitle: "People and machines that go out together",
    screenName: "Crews",
  },
  {
    icon: "map-outline",
    title: "Districts",
    subtitle: "Ward boundaries, for reports",
    screenName: "Districts",
  },
  {
    icon: "cube-outline",
    title: "Materials",
    subtitle: "Prices, and what is in the yard",
    screenName: "StockItems",
  },
  {
    icon: "shapes-outline",
    title: "Asset classes",
    subtitle: "Your kinds of asset, with their fields and life",
    screenName: "AssetClasses",
  },
  {
    icon: "folder-outline",
    title: "Projects",
    subtitle: "A storm or a program, with its cost and claim",
    screenName: "Projects",
  },
  {
    icon: "time-outline",
    title: "Timesheets",
    subtitle: "Hours and leave, approved for payroll",
    screenName: "Timesheets",
  },
];

const FIELD_ROWS = [
  {
    icon: "time-outline",
    title: "My hours",
    subtitle: "Your time by pay period, with yard time and leave",
    screenName: "MyHours",
  },
];

/** The lists that are set up once, and the sections that join the menu when they are used. */
export default function WorkSettingsPanel() {
  const navigation = useNavigation();
  const rows = usePermission("manageWorkOrders") ? OFFICE_ROWS : FIELD_ROWS;
  return (
    <Panel title="Work">
      {rows.map(({ screenName, ...rowProps }) => (
        <ListRow
          key={screenName}
          {...rowProps}
          onPress={() => navigation.navigate(screenName)}
        />
      ))}
    </Panel>
  );
}

import { usePermission } from "../../hooks/useSession";
import FieldHomeScreen from "../field/FieldHomeScreen";

export default function HomeScreen({ navigation }) {
  if (!usePermission("manageWorkOrders")) return <FieldHomeScreen />;
  // Required here, so that a crew's start does not evaluate the reports' modules.
  const OfficeHomeScreen = require("../office/OfficeHomeScreen").default;
  return <OfficeHomeScreen navigation={navigation} />;
}

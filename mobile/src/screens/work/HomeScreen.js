import { usePermission } from "../../hooks/useSession";
import FieldHomeScreen from "../field/FieldHomeScreen";
import OfficeHomeScreen from "../office/OfficeHomeScreen";

export default function HomeScreen({ navigation }) {
  return usePermission("manageWorkOrders") ? (
    <OfficeHomeScreen navigation={navigation} />
  ) : (
    <FieldHomeScreen />
  );
}

import { StackActions, useNavigation } from "@react-navigation/native";
import isNil from "lodash/isNil";
import omitBy from "lodash/omitBy";

import { usePermission } from "../../hooks/useSession";
import Button from "../ui/Button";

export const DEFAULT_RADIUS_METERS = 50;

/** Opens the history of the address and the pin of `record`, for the office. */
export default function PlaceHistoryButton({ record: { address, lat, lng } }) {
  const navigation = useNavigation();
  if (!usePermission("runReports")) return null;
  const search = omitBy(
    { address, lat, lng, radius: DEFAULT_RADIUS_METERS },
    isNil,
  );
  return (
    <Button
      label="History of this place"
      icon="time-outline"
      variant="link"
      onPress={() =>
        navigation.dispatch(StackActions.push("PlaceHistory", search))
      }
    />
  );
}

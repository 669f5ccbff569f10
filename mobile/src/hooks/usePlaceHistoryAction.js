import { StackActions, useNavigation } from "@react-navigation/native";
import isNil from "lodash/isNil";
import omitBy from "lodash/omitBy";

import { usePermission } from "./useSession";

export const DEFAULT_RADIUS_METERS = 50;

function getSearchParams({ address, lat, lng }) {
  return omitBy({ address, lat, lng, radius: DEFAULT_RADIUS_METERS }, isNil);
}

/** Opens the history of the address and the pin of `record`, or without one the search form. False for a field worker. */
export function usePlaceHistoryAction(record) {
  const navigation = useNavigation();
  return (
    usePermission("runReports") && {
      label: record ? "History of this place" : "History of a place",
      hint: "Every report and work order there, in time order",
      icon: "time-outline",
      onPress: () =>
        navigation.dispatch(
          StackActions.push("PlaceHistory", record && getSearchParams(record)),
        ),
    }
  );
}

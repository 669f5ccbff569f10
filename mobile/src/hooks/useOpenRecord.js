import { useCallback } from "react";
import { useNavigation } from "@react-navigation/native";

/** A stable function that opens the screen `screenName` for a record. */
export function useOpenRecord(screenName) {
  const navigation = useNavigation();
  return useCallback(
    ({ id }) => navigation.navigate(screenName, { id }),
    [navigation, screenName],
  );
}

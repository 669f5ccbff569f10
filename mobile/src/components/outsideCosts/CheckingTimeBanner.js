import { useNavigation } from "@react-navigation/native";
import { isUnfinished } from "@townkeep/domain/lifecycle.js";

import Banner from "../ui/Banner";

/** An order that a contractor did still needs a log entry before it can be completed. */
export default function CheckingTimeBanner({ workOrder }) {
  const { id, outsideCosts, logEntries } = workOrder;
  const navigation = useNavigation();
  if (
    !outsideCosts?.length ||
    logEntries.length > 0 ||
    !isUnfinished(workOrder)
  )
    return null;
  return (
    <Banner
      message="To complete this work order, log the time spent checking the work."
      action={{
        label: "Log checking time",
        onPress: () =>
          navigation.navigate("LogWork", {
            workOrderId: id,
            origin: "outsideCost",
          }),
      }}
    />
  );
}

import { useNavigation } from "@react-navigation/native";

import TimerCard from "./TimerCard";

/** A TimerCard that leads to the log entry form. */
export default function RunningTimer({ timer }) {
  const navigation = useNavigation();
  return (
    <TimerCard
      timer={timer}
      onStopped={() =>
        navigation.navigate("LogWork", { workOrderId: timer.workOrderId })
      }
    />
  );
}

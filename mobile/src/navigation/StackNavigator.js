import { createNativeStackNavigator } from "@react-navigation/native-stack";

import { useSession } from "../hooks/useSession";
import { useRuntime } from "../services/RuntimeContext";
import { listDestinations } from "./destinations";
import { renderScreenBoundary } from "./ScreenBoundary";
import TabNavigator from "./TabNavigator";

const Stack = createNativeStackNavigator();

// From iOS 26 a swipe anywhere goes back by default, which competes with moving a map.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export default function StackNavigator() {
  const { feedback } = useRuntime();
  const destinations = listDestinations(useSession().member).filter(
    ({ tabLabel }) => !tabLabel,
  );
  return (
    <Stack.Navigator
      screenOptions={SCREEN_OPTIONS}
      // A screen blurs when another covers it, whose Save can be where its own button was.
      screenListeners={{ blur: feedback.blockRepeatTap }}
      screenLayout={renderScreenBoundary}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {destinations.map(({ name, title, component, getComponent }) => (
        <Stack.Screen
          key={name}
          name={name}
          component={component}
          getComponent={getComponent}
          options={{ title }}
        />
      ))}
    </Stack.Navigator>
  );
}

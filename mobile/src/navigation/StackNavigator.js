import { createNativeStackNavigator } from "@react-navigation/native-stack";

import { useSession } from "../hooks/useSession";
import { listDestinations } from "./destinations";
import { renderScreenBoundary } from "./ScreenBoundary";
import TabNavigator from "./TabNavigator";

const Stack = createNativeStackNavigator();

export default function StackNavigator() {
  const destinations = listDestinations(useSession().member).filter(
    ({ tabLabel }) => !tabLabel,
  );
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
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

import { createStackNavigator } from "@react-navigation/stack";

import { useSession } from "../hooks/useSession";
import { listDestinations } from "./destinations";
import { renderScreenBoundary } from "./ScreenBoundary";
import { STACK_OPTIONS } from "./stackOptions";
import TabNavigator from "./TabNavigator";

const Stack = createStackNavigator();

export default function StackNavigator() {
  const destinations = listDestinations(useSession().member).filter(
    ({ tabLabel }) => !tabLabel,
  );
  return (
    <Stack.Navigator
      screenOptions={STACK_OPTIONS}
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

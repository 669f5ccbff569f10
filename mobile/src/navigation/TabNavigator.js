import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from "react-native-safe-area-context";

import { useIsWide } from "../hooks/useIsWide";
import { useSession } from "../hooks/useSession";
import { listDestinations } from "./destinations";
import { renderScreenBoundary } from "./ScreenBoundary";
import TabBar from "./TabBar";

const Tabs = createBottomTabNavigator();

export default function TabNavigator() {
  const isWide = useIsWide();
  const insets = useSafeAreaInsets();
  const destinations = listDestinations(useSession().member).filter(
    ({ tabLabel }) => tabLabel,
  );

  return (
    // The tab bar covers the bottom inset, so the screens above it must not pad for it again.
    <SafeAreaInsetsContext value={isWide ? insets : { ...insets, bottom: 0 }}>
      <Tabs.Navigator
        backBehavior="fullHistory"
        screenOptions={{ headerShown: false }}
        screenLayout={renderScreenBoundary}
        tabBar={({ state, navigation }) =>
          !isWide && (
            <TabBar
              state={state}
              navigation={navigation}
              destinations={destinations}
              bottomInset={insets.bottom}
            />
          )
        }
      >
        {destinations.map(({ name, title, component, getComponent }) => (
          <Tabs.Screen
            key={name}
            name={name}
            component={component}
            getComponent={getComponent}
            options={{ title }}
          />
        ))}
      </Tabs.Navigator>
    </SafeAreaInsetsContext>
  );
}

import { useMemo } from "react";
import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";

import { palette } from "../constants/colors";
import { useSession } from "../hooks/useSession";
import { useRuntime } from "../services/RuntimeContext";
import { getSessionKind } from "../store/session";
import { AUTH_DESTINATIONS } from "./destinations/auth";
import { createLinking } from "./linking";
import MenuNavigator from "./MenuNavigator";
import { renderScreenBoundary } from "./ScreenBoundary";

const Stack = createNativeStackNavigator();

const THEME = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: palette.royalNavy,
    background: palette.page,
  },
};
const DOCUMENT_TITLE = {
  formatter: (options) =>
    options?.title ? `${options.title} · Townkeep` : "Townkeep",
};

export default function SessionNavigator() {
  const session = useSession();
  const sessionKind = getSessionKind(session);
  const runtime = useRuntime();
  const linking = useMemo(
    () => createLinking(runtime, session.member),
    [runtime, session.member],
  );
  const authDestinations = AUTH_DESTINATIONS.filter((destination) =>
    [undefined, sessionKind].includes(destination.sessionKind),
  );

  return (
    <NavigationContainer
      linking={linking}
      theme={THEME}
      documentTitle={DOCUMENT_TITLE}
    >
      {/* "lastUnhandled" opens a link that needed a session once the member has signed in. */}
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
      >
        {sessionKind === "member" && (
          <Stack.Screen name="Main" component={MenuNavigator} />
        )}
        {authDestinations.map(({ name, title, component, getComponent }) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            getComponent={getComponent}
            layout={renderScreenBoundary}
            options={{ title }}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

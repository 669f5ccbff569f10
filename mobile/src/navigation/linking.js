import { createURL } from "expo-linking";
import partition from "lodash/partition";

import { DESTINATIONS, listDestinations } from "./destinations";
import { AUTH_DESTINATIONS } from "./destinations/auth";
import { getInitialUrl } from "./getInitialUrl";

function toPathConfig(destinations) {
  return Object.fromEntries(destinations.map(({ name, path }) => [name, path]));
}

/**
 * React Navigation's mapping between URLs and screens. It compiles every path at the start, so it
 * gets only those of `member`. While `member` is null, a link may be for any role.
 */
export function createLinking(runtime, member) {
  const [tabDestinations, stackDestinations] = partition(
    member ? listDestinations(member) : DESTINATIONS,
    "tabLabel",
  );
  const stackConfig = {
    // A link to an inner screen still has Home to go back to.
    initialRouteName: "Tabs",
    screens: {
      Tabs: { screens: toPathConfig(tabDestinations) },
      ...toPathConfig(stackDestinations),
    },
  };
  return {
    prefixes: ["townkeep://", createURL("/")],
    getInitialURL: () => getInitialUrl(runtime),
    config: {
      path: "app",
      screens: {
        Main: { screens: { Stack: stackConfig } },
        ...toPathConfig(AUTH_DESTINATIONS),
      },
    },
  };
}

// Loaded here, so that compiling these screens does not count against a test's timeout.
import "../../../../mobile/src/screens/lazyScreens";

import { screen } from "@testing-library/react-native";
import { DESTINATIONS } from "@townkeep/mobile/src/navigation/destinations";
import { AUTH_DESTINATIONS } from "@townkeep/mobile/src/navigation/destinations/auth";

import { launchApp } from "./app";

export const ALL_DESTINATIONS = [...AUTH_DESTINATIONS, ...DESTINATIONS];

/**
 * Defines a test of the destination `name`. `runTest` receives
 * `openScreen(client, pathParams, query)`, which starts the app from that destination's link.
 */
export function testScreen(name, description, runTest) {
  async function openScreen(client, pathParams, query) {
    const { path } = ALL_DESTINATIONS.find(
      (destination) => destination.name === name,
    );
    const resolvedPath = path.replace(
      /:(\w+)/g,
      (match, paramName) => pathParams[paramName],
    );
    const search = query ? `?${new URLSearchParams(query)}` : "";
    await launchApp({ client, path: `${resolvedPath}${search}` });
    await globalThis.serverSide.waitUntil(
      () =>
        screen.UNSAFE_root.findAll(({ props }) => props?.route?.name === name)
          .length,
      `the route ${name}`,
    );
  }

  test(`${name} ${description}`, () => runTest(openScreen));
}

/** The browser's map over its real libraries. jsdom fetches no script, so the tests settle each load. */
import { initialize, mockInstances } from "@googlemaps/jest-mocks";
import get from "lodash/get";

const BOUNDS = { west: -73, south: 42, east: -72, north: 43 };
const SETTINGS = { browserKey: "test-key", mapId: "test-map" };

let React;
let BrowserMapView;
let root;
let handlers;
let mapListeners;

beforeEach(async () => {
  // Both libraries keep their loading state in module variables, for the lifetime of a page.
  jest.resetModules();
  // In development the loader notes that APIProvider found the script already loaded.
  jest.spyOn(console, "info").mockImplementation();
  delete window.google;
  document.head.replaceChildren();
  globalThis.IS_REACT_ACT_ENVIRONMENT = true;
  React = await import("react");
  BrowserMapView = (
    await import("@townkeep/mobile/src/platform/browser/BrowserMapView")
  ).default;
  root = (await import("react-dom/client")).createRoot(
    document.createElement("div"),
  );
  handlers = {
    onPress: jest.fn(),
    onViewportChange: jest.fn(),
    onLoad: jest.fn(),
    onError: jest.fn(),
  };
  mapListeners = new Map();
});

afterEach(() => React.act(async () => root.unmount()));

function renderMap(props) {
  const element = React.createElement(BrowserMapView, {
    bounds: BOUNDS,
    markers: [],
    settings: SETTINGS,
    ...handlers,
    ...props,
  });
  return React.act(async () => root.render(element));
}

function listScripts() {
  return [...document.querySelectorAll("script")];
}

function failScript() {
  return React.act(async () =>
    listScripts().at(-1).dispatchEvent(new Event("error")),
  );
}

/** Installs the mocks and calls the script's callback, as Google's script does. */
function loadScript() {
  const callback = get(
    window,
    new URL(listScripts().at(-1).src).searchParams.get("callback"),
  );
  const namespace = window.google.maps;
  initialize();
  window.google.maps = Object.assign(namespace, window.google.maps);
  window.google.maps.version = "3.62.0";
  window.google.maps.Settings = { getInstance: () => ({}) };
  window.google.maps.event.addListener = (target, eventName, listener) => {
    mapListeners.set(eventName, listener);
    return { remove() {} };
  };
  return React.act(async () => callback());
}

async function renderLoadedMap(props) {
  await renderMap(props);
  await loadScript();
}

function getMap() {
  return mockInstances.get(window.google.maps.Map).at(-1);
}

function emitMapEvent(eventName, event) {
  return React.act(async () => mapListeners.get(eventName)(event));
}

test("requests Google's script with the key and only the origin as its referrer", async () => {
  await renderMap();
  const { searchParams } = new URL(listScripts()[0].src);
  expect(Object.fromEntries(searchParams)).toMatchObject({
    key: "test-key",
    auth_referrer_policy: "origin",
  });
});

test.each(["browserKey", "mapId"])(
  "fails without contacting Google when %s is missing",
  async (name) => {
    await renderMap({ settings: { ...SETTINGS, [name]: null } });
    expect(handlers.onError).toHaveBeenCalledWith("notConfigured");
    expect(listScripts()).toEqual([]);
  },
);

test("reports a failure that can be retried when the settings are unknown", async () => {
  await renderMap({ settings: {} });
  expect(handlers.onError).toHaveBeenCalledWith("failed");
});

test("reports a script that fails to load", async () => {
  await renderMap();
  await failScript();
  expect(handlers.onError).toHaveBeenCalledWith();
});

test("loads on a second attempt after a failed script", async () => {
  await renderMap({ key: "first" });
  await failScript();
  handlers.onError.mockClear();
  await renderLoadedMap({ key: "second" });
  await emitMapEvent("tilesloaded");
  expect(handlers.onLoad).toHaveBeenCalled();
  expect(handlers.onError).not.toHaveBeenCalled();
});

test("reports a key that Google rejects", async () => {
  await renderLoadedMap();
  window.gm_authFailure();
  expect(handlers.onError).toHaveBeenCalledTimes(1);
});

test("fits new bounds", async () => {
  await renderLoadedMap();
  const bounds = { west: 1, south: 2, east: 3, north: 4 };
  await renderMap({ bounds });
  expect(getMap().fitBounds).toHaveBeenLastCalledWith(bounds, 0);
});

test("reports the viewport when the map is idle", async () => {
  await renderLoadedMap();
  getMap().getBounds.mockReturnValue({ toJSON: () => BOUNDS });
  getMap().getZoom.mockReturnValue(14);
  await emitMapEvent("idle");
  expect(handlers.onViewportChange).toHaveBeenLastCalledWith({
    bounds: BOUNDS,
    zoom: 14,
  });
});

test("reports the position of a click", async () => {
  const position = { lat: 42.5, lng: -72.5 };
  await renderLoadedMap();
  await emitMapEvent("click", { latLng: { toJSON: () => position } });
  expect(handlers.onPress).toHaveBeenCalledWith(position);
});

test("shows a labeled marker that can be clicked", async () => {
  const onPress = jest.fn();
  await renderLoadedMap({
    markers: [
      {
        key: "a",
        lat: 42.5,
        lng: -72.5,
        count: 12,
        label: "12 assets",
        onPress,
      },
    ],
  });
  const [marker] = mockInstances.get(
    window.google.maps.marker.AdvancedMarkerElement,
  );
  expect([marker.title, marker.position]).toEqual([
    "12 assets",
    { lat: 42.5, lng: -72.5 },
  ]);
  marker.dispatchEvent(new Event("gmp-click"));
  expect(onPress).toHaveBeenCalled();
});

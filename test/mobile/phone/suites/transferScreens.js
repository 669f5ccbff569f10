import { findText, press, waitFor } from "../support/actions";
import { admin } from "../support/app";
import { getSharedFile, setPickedDocument } from "../support/nativeModules";
import { testScreen } from "../support/testScreen";

const { createAsset } = globalThis.serverSide;

describe("import and export", () => {
  testScreen("Import", "imports a picked file", async (openScreen) => {
    setPickedDocument({
      name: "street lights.csv",
      mimeType: "text/csv",
      text: "Name,Latitude,Longitude\nElm Street light,42.61,-72.93\n",
    });
    await openScreen(admin, { kind: "assets" });
    await press("Choose a file");
    await press("Import 1 asset");
    await press("View assets");
    await findText("Elm Street light");
  });

  testScreen("Assets", "shares its list as CSV", async (openScreen) => {
    const asset = await createAsset(admin);
    await openScreen(admin);
    await press("More actions");
    await press("Export CSV");
    expect((await waitFor(getSharedFile)).text).toContain(asset.name);
  });

  testScreen("Assets", "shares its list as GeoJSON", async (openScreen) => {
    const { lat, lng } = await createAsset(admin);
    await openScreen(admin);
    await press("More actions");
    await press("Export GeoJSON");
    const { features } = JSON.parse((await waitFor(getSharedFile)).text);
    expect(features[0].geometry.coordinates).toEqual([lng, lat]);
  });
});

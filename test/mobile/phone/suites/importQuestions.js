import { findText, press } from "../support/actions";
import { admin } from "../support/app";
import { setPickedDocument } from "../support/nativeModules";
import { testScreen } from "../support/testScreen";

const { createAsset, importFile } = globalThis.serverSide;

describe("import questions", () => {
  testScreen(
    "Import",
    "asks what an unknown status means",
    async (openScreen) => {
      setPickedDocument({
        name: "orders.csv",
        mimeType: "text/csv",
        text: "Number,Title,Status,Cost\nX-1,Old patch,999,12.50\n",
      });
      await openScreen(admin, { kind: "workOrders" });
      await press("Choose a file");
      await press("Completed");
      await press("Use these meanings");
      await findText("1 row → Completed");
    },
  );

  testScreen(
    "Import",
    "updates a likely match, and undoes that",
    async (openScreen) => {
      const { id } = await createAsset(admin, {
        name: "Quarry bench",
        lat: 42.655,
        lng: -72.955,
        notes: "Loose",
      });
      setPickedDocument({
        name: "benches.csv",
        mimeType: "text/csv",
        text: "Name,Lat,Lng,Notes\nQuarry bench,42.655,-72.955,Mended\n",
      });
      await openScreen(admin, { kind: "assets" });
      await press("Choose a file");
      await findText("Notes: Loose → Mended");
      await press("Update 1 asset");
      await press("Import 1 asset");
      await press("Undo");
      await press("Undo import");
      await findText("Import undone · 1 restored");
      expect((await admin.get(`/assets/${id}`)).notes).toBe("Loose");
    },
  );
});

testScreen(
  "WorkOrderDetail",
  "shows when an imported order was finished",
  async (openScreen) => {
    await importFile(admin, "workOrders", [
      "Number,Title,Created,Finished",
      "X-8,Old patch,2019-03-14,2019-03-20",
    ]);
    const { items } = await admin.get("/work-orders", { q: "X-8" });
    await openScreen(admin, items[0]);

    await findText("Mar 20, 2019");
  },
);

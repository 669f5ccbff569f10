import { fireEvent, screen } from "@testing-library/react-native";
import ReportBars from "@townkeep/mobile/src/components/reports/ReportBars";

import {
  fillFields,
  findText,
  listNativeViews,
  press,
  waitFor,
} from "../support/actions";
import { admin } from "../support/app";
import { getSharedFile } from "../support/nativeModules";
import { testScreen } from "../support/testScreen";

const { createCompletedOrder, createInvoice } = globalThis.serverSide;

const JANUARY_REPORT = {
  groupBy: "category",
  from: "2026-01-01",
  to: "2026-01-31",
};

async function createDraft() {
  return createInvoice(admin, [await createCompletedOrder(admin)]);
}

describe("invoice screens", () => {
  testScreen("Invoices", "opens an invoice", async (openScreen) => {
    const { billTo } = await createDraft();
    await openScreen(admin);
    await press(billTo);
    await findText("Invoice #1");
  });

  testScreen("NewInvoice", "builds a draft with tax", async (openScreen) => {
    await createCompletedOrder(admin);
    await openScreen(admin);
    await press(/Patch pothole/);
    await press("Bill $100.00");
    await fillFields({ "Bill to": "Granite Mutual" });
    await press("Create draft");
    await findText("$110.00");
  });

  testScreen("InvoiceDetail", "issues a draft", async (openScreen) => {
    await openScreen(admin, await createDraft());
    await press("Issue");
    await press("Issue invoice");
    await findText("Mark paid");
  });

  testScreen("InvoiceDetail", "shares a PDF", async (openScreen) => {
    await openScreen(admin, await createDraft());
    await press("Share PDF");
    expect(await waitFor(getSharedFile)).toEqual({
      name: "invoice-1.pdf",
      mimeType: "application/pdf",
      text: expect.stringContaining("$110.00"),
    });
  });

  testScreen("EditInvoice", "overrides the tax rate", async (openScreen) => {
    await openScreen(admin, await createDraft());
    await fillFields({ "Tax rate (%)": "5" });
    await press("Save");
    await findText("$105.00");
  });
});

describe("report screens", () => {
  beforeEach(() => createCompletedOrder(admin));

  testScreen(
    "Reports",
    "draws its chart with native SVG views",
    async (openScreen) => {
      await openScreen(admin, {}, JANUARY_REPORT);
      const chart = await waitFor(() => screen.UNSAFE_getByType(ReportBars));
      const frame = chart.find(
        ({ type, props }) => type === "View" && props.onLayout,
      );
      fireEvent(frame, "layout", { nativeEvent: { layout: { width: 320 } } });
      expect(
        listNativeViews("RNSVGTSpan").map(({ props }) => props.content),
      ).toContain("Road");
    },
  );

  testScreen("Reports", "shares its CSV", async (openScreen) => {
    await openScreen(admin, {}, JANUARY_REPORT);
    await press("Export CSV");
    expect((await waitFor(getSharedFile)).text).toMatch(/^Road,.*100/m);
  });

  testScreen(
    "Reports",
    "saves a report in a sheet that follows its menu",
    async (openScreen) => {
      await openScreen(admin);
      await press("More actions");
      await press("Save this report");
      await fillFields({ Name: "Recent costs" });
      await press("Save");
      await findText("Saved as “Recent costs”.");
    },
  );

  testScreen(
    "ReportOrders",
    "opens an order behind a row",
    async (openScreen) => {
      await openScreen(admin, {}, { ...JANUARY_REPORT, rowKey: "road" });
      await press(/Patch pothole/);
      await findText("Work order #1");
    },
  );

  testScreen(
    "ReportOrders",
    "heads a month with its own dates",
    async (openScreen) => {
      await openScreen(
        admin,
        {},
        {
          groupBy: "month",
          from: "2026-01-01",
          to: "2026-12-31",
          rowKey: "2026-01",
        },
      );
      await findText("Jan 1, 2026 – Jan 31, 2026");
    },
  );

  testScreen("SavedReports", "runs a saved report", async (openScreen) => {
    await admin.post("/saved-reports", {
      ...JANUARY_REPORT,
      name: "January costs",
      measures: ["cost"],
    });
    await openScreen(admin);
    await press("January costs");
    await findText("$100.00");
  });
});

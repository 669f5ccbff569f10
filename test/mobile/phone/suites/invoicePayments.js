import {
  fillFields,
  findLabeled,
  findText,
  pickDateTime,
  press,
  waitFor,
} from "../support/actions";
import { admin, api } from "../support/app";
import { getSharedFile } from "../support/nativeModules";
import { testScreen } from "../support/testScreen";

const { createCompletedOrder, createInvoice, sharp, uploadPhoto } =
  globalThis.serverSide;

/** Labor of 100, and tax of 10. */
async function createDraft(entryFields) {
  return createInvoice(admin, [await createCompletedOrder(admin, entryFields)]);
}

async function issueInvoice() {
  return admin.post(`/invoices/${(await createDraft()).id}/issue`);
}

function payForty({ id }) {
  return admin.post(`/invoices/${id}/payments`, {
    amount: 40,
    reference: "Check 881",
  });
}

async function savePayment(amount) {
  await fillFields({ "Amount (USD)": amount });
  await press("Save payment");
}

async function getSharedHtml() {
  await press("Share PDF");
  return (await waitFor(getSharedFile)).text;
}

describe("payments", () => {
  testScreen(
    "InvoiceDetail",
    "shares the balance that a colleague's payment has just left",
    async (openScreen) => {
      const invoice = await issueInvoice();
      await openScreen(admin, invoice);
      await findText("$110.00 still owed");
      await payForty(invoice);
      expect(await getSharedHtml()).toContain("$70.00");
    },
  );

  testScreen("InvoiceDetail", "records a part payment", async (openScreen) => {
    await openScreen(admin, await issueInvoice());
    await press("More actions");
    await press("Add payment");
    await savePayment("$40");
    await findText("$70.00 still owed");
  });

  testScreen(
    "InvoiceDetail",
    "names a payment that someone recorded meanwhile",
    async (openScreen) => {
      const invoice = await issueInvoice();
      await openScreen(admin, invoice);
      await press("More actions");
      await press("Add payment");
      await payForty(invoice);
      await savePayment("40");
      await findText(/Not saved yet.*Check 881/);

      await press("Save payment");
      await findText("$30.00 still owed");
    },
  );

  testScreen(
    "InvoiceDetail",
    "says when an attempt whose reply was lost had another amount",
    async (openScreen) => {
      const invoice = await issueInvoice();
      await openScreen(admin, invoice);
      await press("More actions");
      await press("Add payment");
      api.switches.dropsReplies = true;
      await savePayment("40");
      await findText(/connection|reach/i);
      api.switches.dropsReplies = false;
      await savePayment("45");
      await findText(/first try was saved/);

      expect((await admin.get(`/invoices/${invoice.id}`)).balance).toBe(70);
    },
  );

  testScreen("InvoiceDetail", "refuses a future date", async (openScreen) => {
    await openScreen(admin, await issueInvoice());
    await press("More actions");
    await press("Add payment");
    await pickDateTime(/^Received on/, "2072-01-05");
    await savePayment("40");
    await findText("Choose today or an earlier day.");
  });

  testScreen("InvoiceDetail", "removes a payment", async (openScreen) => {
    await openScreen(admin, await payForty(await issueInvoice()));
    await press(/^Remove the \$40/);
    await press("Remove payment");
    await findText("$110.00 still owed");
  });

  testScreen(
    "InvoiceDetail",
    "names them before voiding",
    async (openScreen) => {
      await openScreen(admin, await payForty(await issueInvoice()));
      await press("Void");
      await findText(/It has 1 payment: \$40\.00 paid on .* \(Check 881\)/);
    },
  );

  testScreen(
    "InvoiceDetail",
    "prints what is still owed",
    async (openScreen) => {
      await openScreen(admin, await payForty(await issueInvoice()));
      expect(await getSharedHtml()).toMatch(/Check 881.*Still owed.*\$70\.00/s);
    },
  );

  testScreen("Invoices", "shows the balance", async (openScreen) => {
    await payForty(await issueInvoice());
    await openScreen(admin);
    await findText("Still owed");
  });
});

testScreen(
  "InvoiceDetail",
  "works out a percentage line",
  async (openScreen) => {
    await openScreen(admin, await createDraft());
    await press("More actions");
    await press("Add a percentage");
    await fillFields({ Description: "Benefits", Percent: "35%" });
    await press("Labor");
    await press("Save line");
    await findText("35% of $100.00");
    await findText("$148.50");
  },
);

testScreen(
  "InvoiceDetail",
  "prints a backing sheet with the chosen photo",
  async (openScreen) => {
    const photoKeys = [await uploadPhoto(admin), await uploadPhoto(admin)];
    await openScreen(admin, await createDraft({ photoKeys }));
    await press("More actions");
    await press("Add a backing sheet to the PDF");
    await press("Choose photos");
    await press("Photo 2");
    await press("Save photos");
    await findLabeled("View photo 1");

    const html = await getSharedHtml();
    expect(html).toMatch(/Backing sheet.*Staff.*2 h.*\$50\.00\/h/s);
    expect(html.match(/<img/g)).toHaveLength(1);
    const [, base64] = html.match(/<img src="[^,]*,([^"]*)/);
    const { width } = await sharp(Buffer.from(base64, "base64")).metadata();
    expect(width).toBe(400);
  },
);

testScreen(
  "InvoiceDetail",
  "reconciles the backing sheet with an edited draft",
  async (openScreen) => {
    const { id, lines } = await createDraft();
    const draft = await admin.patch(`/invoices/${id}`, {
      hasBackingSheet: true,
      lines: [
        { ...lines[0], unitPrice: 80 },
        { desc: "Overhead", percent: 10 },
      ],
    });
    await openScreen(admin, draft);

    expect(await getSharedHtml()).toMatch(
      /Backing sheet.*\$100\.00.*Overhead.*\$8\.00.*Reductions.*\$20\.00.*\$88\.00/s,
    );
  },
);

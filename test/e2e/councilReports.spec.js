import moment from "moment-timezone";

import { createWorkType } from "../support/dispatchFactories.js";
import { createWards } from "../support/districtFactories.js";
import {
  changeStatus,
  createAdmin,
  createWorkOrder,
  logWork,
  TEST_PASSWORD,
} from "../support/factories.js";
import { getButton, getRadio, openApp } from "./support/actions.js";
import { expect, test } from "./support/fixtures.js";

/** Last year, Ward 1 had four potholes patched on time for $100, and one order that is still open. */
async function createTownWithHistory(server) {
  const start = moment.utc().subtract(1, "year").month(5).toISOString();
  server.clock.set(start);
  const admin = await createAdmin(server);
  await createWards(server.context, admin);
  const { id: workTypeId } = await createWorkType(admin, {
    name: "Pothole patching",
    unit: "each",
    targetDays: 3,
  });
  await createWorkOrder(admin, { workTypeId });
  const patchedOrder = await createWorkOrder(admin, { workTypeId });
  server.clock.set(moment.utc(start).add(1, "day").toISOString());
  await logWork(admin, patchedOrder, { start, hours: 2, quantity: 4 });
  await changeStatus(admin, patchedOrder, "completed");

  server.clock.set(new Date().toISOString());
  const { token } = await server
    .createClient()
    .post("/auth/login", { email: admin.email, password: TEST_PASSWORD });
  await createWorkOrder(server.createClient(token), { workTypeId });
  return { ...admin, ...server.createClient(token) };
}

test("last fiscal year's potholes by ward are at most six clicks from Home", async ({
  page,
  server,
}) => {
  await openApp(page, await createTownWithHistory(server));
  await page.evaluate(() => {
    globalThis.clickCount = 0;
    globalThis.addEventListener(
      "pointerdown",
      () => (globalThis.clickCount += 1),
      true,
    );
  });

  await page.getByRole("button", { name: /^Pothole patching/ }).click();
  await getButton(page, "Dates: This fiscal year").click();
  await getRadio(page, "Last fiscal year").click();

  await expect(
    page.getByRole("row", { name: "Ward 1" }).getByRole("cell"),
  ).toHaveText([
    "$100.00",
    "4 each",
    /^\$25\.00\s*1 order left out$/,
    "50%",
    "1",
  ]);
  expect(await page.evaluate(() => globalThis.clickCount)).toBe(3);
});

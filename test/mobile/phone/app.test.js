// The suites share one file, because Jest loads the whole app again for each test file.
import "./suites/accountScreens";
import "./suites/fieldScreens";
import "./suites/officeScreens";
import "./suites/recordScreens";
import "./suites/financeScreens";
import "./suites/transferScreens";
import "./suites/serverAddress";
import "./suites/navigation";
import "./suites/dateTimeInput";
import "./suites/maps";
import "./suites/restarts";

import { listUntestedDestinations } from "./support/testScreen";

test("every destination has a screen test", () => {
  expect(listUntestedDestinations()).toEqual([]);
});

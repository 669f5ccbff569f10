import { getPickListQuery } from "@townkeep/mobile/src/store/offlineQueries";

import { setUpCrewFixture } from "../support/crewFixture";

const fixture = setUpCrewFixture();

test("the sync that learns of fieldCanCreateOrders also stores the coworkers", async () => {
  const { admin, colleague, device, organization } = fixture;
  await admin.patch(`/organizations/${organization.id}`, {
    fieldCanCreateOrders: true,
  });
  device.switches.isOffline = false;

  await device.refresh();

  const { api, queryClient } = device.runtime;
  const { items } = queryClient.getQueryData(
    getPickListQuery(api, "coworkers").queryKey,
  );
  expect(items.map(({ id }) => id)).toContain(colleague.member.id);
});

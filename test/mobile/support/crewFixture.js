import { createTestDevice } from "./testDevice";

const { startInMemoryTestServer, createTown, createWorkOrder } =
  globalThis.serverSide;

/**
 * Gives each test a new town, an order assigned to its worker and colleague, a second order, and
 * the worker's signed-in device, which starts offline. The returned object is filled before each test.
 */
export function setUpCrewFixture() {
  const fixture = {};

  beforeEach(async () => {
    const server = startInMemoryTestServer();
    const town = await createTown(server);
    const assignees = [town.worker, town.colleague];
    const order = await createWorkOrder(town.admin, { assignees });
    const otherOrder = await createWorkOrder(town.admin, { assignees });
    const device = createTestDevice(server);
    await device.signIn(town.worker);
    device.switches.isOffline = true;

    async function reconnect() {
      device.switches.isOffline = false;
      await device.flush();
    }
    const fetchOrder = ({ id } = order) => town.admin.get(`/work-orders/${id}`);
    Object.assign(fixture, town, {
      server,
      order,
      otherOrder,
      device,
      reconnect,
      fetchOrder,
    });
  });

  afterEach(() => fixture.device.stop());

  return fixture;
}

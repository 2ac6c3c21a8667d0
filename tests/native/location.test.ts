import { routes } from "@shared/contract";
import { iso, SECOND } from "@shared/rules/time";
import type { User } from "../support/world";
import { deliverFixes, device, fixAt, handlers, resetDevice } from "./support/device";
import { server } from "./support/outside";

const northOfLeeds = (kilometres: number) => ({ lat: 53.8 + kilometres / 100, lng: -1.55 });

/** Loads the bundle afresh, as the system does to run a task. No screen is mounted. */
function coldStart() {
  jest.resetModules();
  handlers.tasks.clear();
  jest.requireActual("@/index");
  return {
    ...jest.requireActual<typeof import("@/stores/session")>("@/stores/session"),
    ...jest.requireActual<typeof import("@/stores/queues")>("@/stores/queues"),
    ...jest.requireActual<typeof import("@/lib/location-sharing")>("@/lib/location-sharing"),
    ...jest.requireActual<typeof import("@/lib/query-client")>("@/lib/query-client"),
  };
}

let app: ReturnType<typeof coldStart>;

async function startSharing({ token, profile }: User) {
  device.asked.add("location");
  app = coldStart();
  await app.beginSession({ token, profile });
  await app.shareLocation(true);
  expect(device.runningTasks.size).toBe(1);
}

const location = (vendor: User, { id }: { id: string }) => vendor.ok(routes.getLocation, { params: { id } });

// Retries would otherwise go on from copies of the app that a later start has replaced.
beforeEach(
  () => void jest.useFakeTimers({ doNotFake: ["Date", "nextTick", "setImmediate", "queueMicrotask"] }),
);
afterEach(async () => {
  await app.endSession();
  app.queryClient.clear();
  jest.clearAllTimers();
  resetDevice();
});

test("woken with no screen, the task sends a waiting pickup and then its positions", async () => {
  const { vendor, operator, request } = await server.job("awarded");
  await startSharing(operator);
  const pickup = {
    key: "pickup",
    request_id: request.id,
    step: "picked_up",
    code: request.pickup_code,
    occurred_at: iso(Date.now()),
    state: "waiting",
  } as const;
  await app.moveQueue.change((queue) => ({ ...queue, moves: [pickup] }));

  app = coldStart();
  const now = Date.now() + 5 * SECOND;
  await deliverFixes(
    fixAt(northOfLeeds(0), now),
    fixAt(northOfLeeds(0), now + SECOND),
    fixAt(northOfLeeds(1), now + 2 * SECOND),
  );
  expect((await server.detail(vendor, request)).status).toBe("picked_up");
  expect(await location(vendor, request)).toMatchObject({ ping_count: 2, ping: northOfLeeds(1) });
});

test("when the token cannot be read, the ping is queued and nobody is signed out", async () => {
  const { vendor, operator, request } = await server.job("in_transit");
  await startSharing(operator);
  device.keychainLocked = true;
  app = coldStart();
  await deliverFixes(fixAt(northOfLeeds(1)));
  expect((await location(vendor, request)).ping).toBeNull();

  device.keychainLocked = false;
  app = coldStart();
  await deliverFixes(fixAt(northOfLeeds(2)));
  expect(await location(vendor, request)).toMatchObject({ ping_count: 2, ping: northOfLeeds(2) });
  expect((await app.loadSession()).token).toBe(operator.token);
});

test("sharing stops at sign-out, and when the server has ended the session", async () => {
  const { operator } = await server.job("in_transit");
  await startSharing(operator);
  await app.endSession();
  expect(device.runningTasks.size).toBe(0);

  await startSharing(operator);
  await operator.ok(routes.signOut);
  await deliverFixes(fixAt(northOfLeeds(1)));
  await deliverFixes(fixAt(northOfLeeds(2)));
  expect(device.runningTasks.size).toBe(0);
  expect((await app.pingQueue.read()).unsent).toMatchObject([northOfLeeds(1)]);
});

test("with no screen, sharing stops once the last job has been ended on another device", async () => {
  const { operator, request: first } = await server.job("in_transit");
  const { request: second } = await server.job("picked_up", { operator });
  await startSharing(operator);
  app = coldStart();
  await server.move(operator, first, { step: "failed", reason: "Nobody in" });
  await deliverFixes(fixAt(northOfLeeds(1)));
  expect(device.runningTasks.size).toBe(1);

  await server.move(operator, second, { step: "failed", reason: "Nobody in" });
  await deliverFixes(fixAt(northOfLeeds(2), Date.now() + SECOND));
  expect(device.runningTasks.size).toBe(0);
});

import type { Page } from "@playwright/test";
import { routes } from "@shared/contract";
import { SECOND } from "@shared/rules/time";
import type { TestServer } from "../support/server";
import { LEEDS, type User } from "../support/world";
import { expect, screenshot, test } from "./support";
import { enterCode, expectStep, offlineBanner, savedForOffline, takeProofPhoto } from "./support/job-run";
import { button } from "./support/onboarding";

const location = (vendor: User, { id }: { id: string }) => vendor.ok(routes.getLocation, { params: { id } });
const moveTo = (page: Page, lng: number) =>
  page.context().setGeolocation({ latitude: LEEDS.lat, longitude: lng });

async function halfAMinute(server: TestServer, page: Page) {
  server.clock.advance(30 * SECOND);
  await page.clock.fastForward(30 * SECOND);
}

test.use({ serviceWorkers: "allow" });

test("Acceptance check 8: Offline pings", async ({ server, open }) => {
  const { vendor, operator, request } = await server.job("in_transit");
  const page = await open(operator, `/operator/jobs/${request.id}`, {
    at: LEEDS,
    before: (fresh) => fresh.clock.install(),
  });
  await expect.poll(() => location(vendor, request)).toMatchObject({ ping_count: 1 });
  await savedForOffline(page, request.reference);
  await page.goOffline();

  // Five minutes: a minute's drive of 2 km, then parked, with a restart on the way.
  const waiting = (count: number) => expect(offlineBanner(page)).toContainText(`· ${count} position`);
  const parked = LEEDS.lng - 0.03;
  await moveTo(page, LEEDS.lng - 0.015);
  await waiting(1);
  await moveTo(page, parked);
  await waiting(2);
  for (let count = 3; count <= 12; count++) {
    await halfAMinute(server, page);
    await waiting(count);
    if (count === 6) await page.reload().then(() => waiting(count));
  }
  expect(await location(vendor, request)).toMatchObject({ ping_count: 1 });

  await page.goOnline();
  await expect.poll(() => location(vendor, request)).toMatchObject({ ping_count: 13, ping: { lng: parked } });
  const stored = await server.sql("select lng, recorded_at from location_pings order by id");
  expect(stored.map(({ lng }) => lng)).toEqual([LEEDS.lng, LEEDS.lng - 0.015, ...Array(11).fill(parked)]);
  const times = stored.map(({ recorded_at }) => new Date(recorded_at).getTime());
  expect(times).toEqual(times.toSorted((a, b) => a - b));

  await takeProofPhoto(page);
  await enterCode(page, "Delivery", request.delivery_code);
  await expectStep(page, "Delivered");
  const tracking = await open(vendor, `/vendor/requests/${request.id}`);
  await expect(tracking.getByRole("list", { name: "Status log" })).toContainText(
    /Awarded.*Picked up.*In transit.*Delivered/,
  );
  // With the last job ended, sharing has stopped.
  await expect.poll(() => page.evaluate(() => localStorage.getItem("ping-queue"))).toBeNull();
});

test("ten pings that meet a 503 all arrive later", async ({ server, open }) => {
  const { vendor, operator, request } = await server.job("in_transit");
  let refused = 0;
  const page = await open(operator, "/operator/jobs", {
    at: LEEDS,
    serviceWorkers: "block",
    tolerate: /status of 503/,
    before: (fresh) =>
      fresh.route(
        "**/pings",
        (route) => ((refused = route.request().postDataJSON().pings.length), route.fulfill({ status: 503 })),
      ),
  });
  await expect.poll(() => refused).toBe(1);
  for (let count = 2; count <= 10; count++) {
    await moveTo(page, LEEDS.lng - count * 0.002);
    await expect.poll(() => refused).toBe(count);
  }
  await page.unrouteAll();
  await page.reload();
  await expect.poll(() => location(vendor, request)).toMatchObject({ ping_count: 10 });
});

test("location is explained before it is asked for, and without it the trip cannot start", async ({
  server,
  open,
}) => {
  const { vendor, operator, request } = await server.job("awarded");
  const page = await open(operator, `/operator/jobs/${request.id}`);
  await button(page, "Arrived at pickup").click();
  await expect(page.getByRole("dialog")).toContainText(
    "The sender sees where you are from pickup until delivery",
  );
  await screenshot(page, "ask-location");
  await page.context().grantPermissions([]);
  await button(page, "Continue").click();
  await enterCode(page, "Pickup", request.pickup_code);
  await expect(
    page.getByText("The trip cannot start without it. Allow location for this site"),
  ).toBeVisible();
  await expect(button(page, "Start trip")).toBeDisabled();
  await screenshot(page, "denied");

  await page.context().grantPermissions(["geolocation"]);
  await moveTo(page, LEEDS.lng);
  await button(page, "Check again").click();
  await button(page, "Start trip").click();
  await expect.poll(() => location(vendor, request)).toMatchObject({ ping: LEEDS });
});

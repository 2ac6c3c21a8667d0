import type { Route } from "@playwright/test";
import { routes } from "@shared/contract";
import { HOUR, MINUTE, SECOND } from "@shared/rules/time";
import { BRADFORD, LEEDS, otherCode } from "../support/world";
import { expect, expectAccessible, screenshot, test } from "./support";
import { enterCode, expectStep, offlineBanner, savedForOffline, takeProofPhoto } from "./support/job-run";
import { button, signIn } from "./support/onboarding";

test.use({ viewport: { width: 360, height: 720 } });

test.use({ serviceWorkers: "allow" });

test("a job run wholly offline across restarts is on time, though it is sent late", async ({
  server,
  open,
}) => {
  const { vendor, operator, request } = await server.job("awarded");
  const page = await open(operator, "/operator/marketplace", {
    at: LEEDS,
    before: (fresh) => fresh.clock.install(),
  });
  const pass = async (time: number) => {
    server.clock.advance(time);
    await page.clock.fastForward(time);
  };
  await savedForOffline(page, request.reference);
  await page.goOffline();
  await page.reload();
  await page.getByRole("tab", { name: "Jobs" }).click();
  await button(page, /Two boxes of books/).click();

  await pass(HOUR);
  await button(page, "Arrived at pickup").click();
  await enterCode(page, "Pickup", request.pickup_code);
  await expect(page.getByText("Saved, not verified.")).toBeVisible();
  await screenshot(page, "saved-pickup");
  await button(page, "Start trip").click();
  await expectStep(page, "At the drop-off?");
  await pass(115 * MINUTE);
  await takeProofPhoto(page);
  await expectStep(page, "Enter delivery code");
  await page.reload();
  await enterCode(page, "Delivery", otherCode(request.delivery_code));
  await button(page, "Change the delivery code").click();
  await enterCode(page, "New delivery", request.delivery_code);
  await expect(
    page.getByText(`You entered ${[...request.delivery_code!].join(" ")}. Read it back to the recipient.`),
  ).toBeVisible();
  await page.reload();
  await expectStep(page, "Saved, not verified");
  await expect(offlineBanner(page)).toContainText(/4 steps and \d+ positions? waiting$/);
  await expect(page.getByText("Waiting to send, with photo")).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, "saved-delivery");

  await pass(25 * MINUTE);
  await page.goOnline();
  await expectStep(page, "Delivered");
  await expect(page.getByText(/^[34] min early/)).toBeVisible();
  await expect(page.getByText(/^Recorded offline, received/)).toHaveCount(4);
  const delivered = await server.detail(vendor, request);
  expect(delivered.ended_at! < request.deliver_by && request.deliver_by < delivered.updated_at).toBe(true);
  expect((await vendor.call(routes.getPhoto, { params: { path: delivered.proof_photo_path! } })).status).toBe(
    200,
  );
  await expect.poll(() => page.evaluate(() => localStorage.getItem("move-queue"))).toBeNull();
});

test("a wrong code typed offline is reverted and corrected, while other jobs go on", async ({
  server,
  open,
}) => {
  const { vendor, operator, request } = await server.job("awarded");
  const second = await server.job("picked_up", {
    vendor,
    operator,
    request: { description: "Proof copies" },
  });
  const page = await open(operator, `/operator/jobs/${request.id}`, { at: LEEDS });
  await savedForOffline(page, second.request.reference);
  await page.goOffline();
  await button(page, "Arrived at pickup").click();
  await enterCode(page, "Pickup", otherCode(request.pickup_code));
  await button(page, "Start trip").click();
  await page.context().setGeolocation({ latitude: BRADFORD.lat, longitude: BRADFORD.lng });
  await expect(offlineBanner(page)).toContainText("position");
  await takeProofPhoto(page);
  await enterCode(page, "Delivery", request.delivery_code);
  await button(page, "Back to jobs").click();
  await button(page, /Proof copies/).click();
  await button(page, "Start trip").click();
  await button(page, "Back").click();
  await screenshot(page, "jobs-offline");

  const reconnected = server.fromNow(0);
  await page.goOnline();
  await expect(page.getByText(`Job ${request.reference} needs you`)).toBeVisible();
  await expect.poll(() => server.detail(vendor, second.request)).toMatchObject({ status: "in_transit" });
  await button(page, /Needs you/).click();
  await page.reload();
  await expect(page.getByRole("alert")).toContainText(/was refused.*4 tries left.*2 later steps will follow/);
  await expect(page.getByText("On hold")).toHaveCount(2);
  await expectAccessible(page);
  await screenshot(page, "refused");
  expect(await server.detail(vendor, request)).toMatchObject({
    status: "awarded",
    handover: { pickup: { attempts_left: 4 } },
  });

  await enterCode(page, "Pickup", request.pickup_code);
  await expectStep(page, "Delivered");
  expect((await server.detail(vendor, request)).ended_at! < reconnected).toBe(true);
  // That position first went up while the server knew of no pickup.
  await expect
    .poll(() => vendor.ok(routes.getLocation, { params: { id: request.id } }))
    .toMatchObject({ ping: BRADFORD });
});

test("a cancel beats an offline pickup, and both hear that the parcel may have gone", async ({
  server,
  open,
}) => {
  const { vendor, operator, request } = await server.job("awarded");
  const page = await open(operator, `/operator/jobs/${request.id}`, { at: LEEDS });
  await expectStep(page, "Head to the pickup");
  await page.goOffline();
  await button(page, "Arrived at pickup").click();
  await enterCode(page, "Pickup", request.pickup_code);
  await button(page, "Start trip").click();
  await vendor.ok(routes.cancelRequest, { params: { id: request.id }, body: { reason: "Order withdrawn" } });

  await page.goOnline();
  await expectStep(page, "The sender cancelled");
  await expect(page.getByRole("alert").filter({ hasText: "was not recorded" })).toContainText(
    "If you have the parcel",
  );
  await expect(button(page, "Call the sender")).toBeVisible();
  await screenshot(page, "cancelled");
  for (const party of [vendor, operator]) {
    expect((await party.ok(routes.listAlerts)).items.map(({ kind }) => kind)).toContain(
      "pickup_after_cancel",
    );
  }
  await button(page, "Discard 2 steps").click();
  await button(page, "Back to jobs").click();
  await expect(page.getByText("No jobs under way")).toBeVisible();
});

test("waiting moves outlast lost answers, a lock, a cleared photo and an ended session", async ({
  server,
  open,
}) => {
  const { vendor, operator, request } = await server.job("in_transit");
  const page = await open(operator, `/operator/jobs/${request.id}`, {
    at: LEEDS,
    serviceWorkers: "block",
    tolerate: /net::ERR_FAILED/,
    before: (fresh) => fresh.clock.install(),
  });
  await takeProofPhoto(page);
  await expect.poll(() => server.sql("select from photos")).toHaveLength(1);

  await page.route("**/moves", async (route) => void (await route.fetch(), await route.abort()), {
    times: 2,
  });
  await enterCode(page, "Delivery", otherCode(request.delivery_code));
  await expect(page.getByText("That code was wrong. 4 tries left.")).toBeVisible();

  await page.goOffline();
  await enterCode(page, "Delivery", request.delivery_code);
  await expectStep(page, "Saved, not verified");
  const proof_photo_path = await server.upload(operator);
  for (let tries = 0; tries < 4; tries++)
    await server.move(operator, request, {
      step: "delivered",
      code: otherCode(request.delivery_code),
      proof_photo_path,
    });
  await server.sql("delete from photos");
  await operator.ok(routes.signOut);

  await page.goOnline();
  await signIn(page, operator.email);
  await page.getByRole("tab", { name: "Jobs" }).click();
  await button(page, /Waiting/).click();
  await expect(page.getByText("The delivery code is locked.")).toBeVisible();
  await screenshot(page, "waiting-lock");
  server.clock.advance(11 * MINUTE);
  await page.clock.fastForward(11 * MINUTE);
  await expectStep(page, "Delivered");
  expect((await server.detail(vendor, request)).proof_photo_path).not.toBeNull();
});

test("signing out with work waiting warns first, and leaves none of it", async ({ server, open }) => {
  const { operator, request } = await server.job("in_transit");
  const page = await open(operator, `/operator/jobs/${request.id}`);
  await expectStep(page, "At the drop-off?");
  await page.goOffline();
  await takeProofPhoto(page);
  await enterCode(page, "Delivery", request.delivery_code);
  await button(page, "Back to jobs").click();
  await page.getByRole("tab", { name: "Account" }).click();
  await button(page, /Sign out/).click();
  await expect(page.getByText("Still waiting to be sent: 1 step.")).toBeVisible();
  await page.getByRole("dialog").getByRole("button", { name: "Sign out" }).click();
  await expect(button(page, "Sign in")).toBeVisible();
  const left = async () => JSON.stringify(await page.context().storageState({ indexedDB: true }));
  await expect.poll(left).not.toMatch(new RegExp(`${request.id}|\\.jpg`));
});

test("on a stalled connection the Operator is not kept at the door", async ({ server, open }) => {
  const { vendor, operator, request } = await server.job("awarded");
  const page = await open(operator, `/operator/jobs/${request.id}`, {
    at: LEEDS,
    before: (fresh) => fresh.clock.install(),
  });
  await button(page, "Skip to the pickup code").click();
  const held = new Promise<Route>((resolve) => void page.context().route("**/moves", resolve, { times: 1 }));
  await enterCode(page, "Pickup", request.pickup_code);
  const call = await held;
  await expect(page.getByText("Checking the code…")).toBeVisible();
  await page.clock.fastForward(6 * SECOND);
  await expect(page.getByText("Saved, not verified.")).toBeVisible();
  await button(page, "Start trip").click();

  await call.continue();
  await expect(page.getByText("Saved, not verified.")).toBeHidden();
  await expect.poll(() => server.detail(vendor, request)).toMatchObject({ status: "in_transit" });
});

import { HOUR, MINUTE } from "@shared/rules/time";
import { LEEDS, otherCode } from "../support/world";
import { expect, expectAccessible, screenshot, test } from "./support";
import { enterCode, expectStep, nextStep, savedForOffline, takeProofPhoto } from "./support/job-run";
import { button, field } from "./support/onboarding";

test.use({ viewport: { width: 360, height: 720 } });

test.use({ serviceWorkers: "allow" });

test("five jobs are listed by what is due next, and one is run step by step", async ({ server, open }) => {
  const [vendor, operator] = await Promise.all([server.vendor(), server.operator()]);
  const job = (status: "awarded" | "in_transit", description: string, request = {}, bid = {}) =>
    server.job(status, { vendor, operator, request: { description, ...request }, bid });
  await job("in_transit", "Display stand", { deliver_by: server.fromNow(5 * HOUR) });
  const { request } = await job("awarded", "Signed contract", { dropoff_precision: "city" });
  await job("awarded", "Pallet of tiles", {}, { pickup_eta: server.fromNow(100 * MINUTE) });
  await job("in_transit", "Proof copies", { deliver_by: server.fromNow(80 * MINUTE) });
  await job("awarded", "Wedding cake", { pickup_from: server.fromNow(2 * HOUR) });

  const page = await open(operator, "/operator/jobs", { at: LEEDS });
  await expect(page.getByTestId("request-card")).toHaveText([
    /Signed contract/,
    /Proof copies/,
    /Pallet of tiles/,
    /Wedding cake/,
    /Display stand/,
  ]);
  await expectAccessible(page);
  await screenshot(page, "jobs");

  await button(page, /Signed contract/).click();
  await expectStep(page, "Head to the pickup");
  await screenshot(page, "arrive");
  // A pin on the middle of the town is handed over as its address.
  await page.evaluate(() => (window.open = (url) => ((document.body.dataset.opened = String(url)), null)));
  await button(page, "Navigate to the drop-off").click();
  await expect(page.locator("body")).toHaveAttribute(
    "data-opened",
    /destination=12%20Dock%20Rd%2C%20Bradford$/,
  );
  await button(page, "Navigate to the pickup").click();
  await expect(page.locator("body")).toHaveAttribute("data-opened", /destination=53.7966%2C-1.5403$/);

  await button(page, "Arrived at pickup").dblclick();
  await field(page, "Pickup code").fill(
    `Kirkgate Books: the pickup code for parcel ${request.reference} is ${request.pickup_code}.\n${request.pickup_pass_url}`,
  );
  await expectStep(page, "Parcel on board");
  await screenshot(page, "start");
  await button(page, "Start trip").click();
  await expect(page.getByText("Sharing your location")).toBeVisible();
  await screenshot(page, "photo");
  await takeProofPhoto(page);
  await expectStep(page, "Enter delivery code");
  await expectAccessible(page);
  await enterCode(page, "Delivery", request.delivery_code);
  await expectStep(page, "Delivered");
  await expect(nextStep(page)).toContainText("You earned £18.50");
  await screenshot(page, "delivered");

  const kinds = (await server.events(vendor, request)).map(({ kind }) => kind);
  expect(kinds).toEqual(["created", "awarded", "arrived", "picked_up", "in_transit", "delivered"]);
  await button(page, "Back to jobs").click();
  await expect(page.getByTestId("request-card")).toHaveCount(4);
});

test("Acceptance check 6: Wrong pickup code", async ({ server, open }) => {
  const { vendor, operator, request } = await server.job("awarded");
  const path = `/operator/jobs/${request.id}`;
  const page = await open(operator, path, { at: LEEDS });
  await button(page, "Arrived at pickup").click();
  for (const left of ["4 tries", "3 tries", "2 tries", "1 try"]) {
    await enterCode(page, "Pickup", otherCode(request.pickup_code));
    await expect(page.getByText(`That code was wrong. ${left} left.`)).toBeVisible();
  }
  await screenshot(page, "wrong");
  await enterCode(page, "Pickup", otherCode(request.pickup_code));
  await expect(page.getByRole("timer")).toHaveText(/^(10:00|9:\d\d)$/);
  await expect(field(page, "Pickup code")).not.toBeEditable();
  await expect(button(page, "Scan QR instead")).toBeDisabled();
  await expectAccessible(page);
  await screenshot(page, "locked");
  expect((await server.detail(vendor, request)).status).toBe("awarded");

  const sender = await open(vendor, `/vendor/requests/${request.id}`);
  await expect(sender.getByRole("group", { name: "Pickup code" })).toContainText(
    "Locked after 5 wrong tries.",
  );

  // Another device, whose own clock is an hour fast, counts by the server's.
  server.clock.advance(6 * MINUTE);
  const other = await open(operator, path, {
    at: LEEDS,
    before: (fresh) => fresh.clock.install({ time: Date.now() + HOUR }),
  });
  await expect(other.getByRole("timer")).toHaveText(/^[23]:\d\d$/);
  await page.reload();
  await expect(page.getByRole("timer")).toHaveText(/^[23]:\d\d$/);

  server.clock.advance(4 * MINUTE);
  await other.clock.fastForward(4 * MINUTE);
  await expect(other.getByText("5 tries left.")).toBeVisible();
  await enterCode(other, "Pickup", request.pickup_code);
  await expectStep(other, "Parcel on board");
  await expectStep(page, "Parcel on board");
  await button(page, "Back").click();
  await expect(page).toHaveURL(/\/operator\/jobs$/);
});

test("a problem needs a reason, warns that it is final, and ends the job", async ({ server, open }) => {
  const { vendor, operator, request } = await server.job("in_transit");
  const page = await open(operator, `/operator/jobs/${request.id}`, { at: LEEDS });
  await button(page, "Report problem").click();
  await expect(page.getByText("This is final.")).toBeVisible();
  await button(page, "End the job").click();
  await expect(page.getByText("Choose a reason, or say what happened.")).toBeVisible();
  await page.getByRole("radio", { name: "Nobody in" }).click();
  await field(page, "In your own words").fill("Shutters down");
  await expectAccessible(page);
  await screenshot(page, "problem");
  await button(page, "End the job").click();
  await expectStep(page, "Problem reported");
  await screenshot(page, "failed");
  await expect
    .poll(() => server.detail(vendor, request))
    .toMatchObject({ status: "failed", failure_reason: "Nobody was at the drop-off: Shutters down" });
});

test("the Vendor shows, sends and replaces a code, and still has both from a cold start offline", async ({
  server,
  open,
}) => {
  const { vendor, request } = await server.job("picked_up");
  const page = await open(vendor, "/vendor/requests", { permissions: ["clipboard-read", "clipboard-write"] });
  await savedForOffline(page, request.reference);
  await page.goOffline();
  await page.goto(`/vendor/requests/${request.id}`);
  const card = page.getByRole("group", { name: "Delivery code" });
  await expect(card).toContainText(request.delivery_code!);
  await expect(page.getByRole("group", { name: "Pickup code" })).toContainText(/Used \d\d:\d\d/);
  await button(page, "Show the delivery QR").click();
  await expect(page.getByRole("img", { name: "QR of the delivery code" })).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, "qr");
  await button(page, "Close").click();

  await page.goOnline();
  await screenshot(page, "codes");
  await button(page, "More for the delivery code").click();
  await screenshot(page, "codes-more");
  await button(page, /^Replace code/).click();
  await button(page, "Replace").click();
  await expect(card).not.toContainText(request.delivery_code!);
  const { delivery_code, delivery_pass_url } = await server.detail(vendor, request);
  await button(page, "Send the delivery code").click();
  await expect(page.getByText("Code and link copied")).toBeVisible();
  const message = await page.evaluate(() => navigator.clipboard.readText());
  expect(message).toContain(`is ${delivery_code}.`);
  expect(message).toContain(delivery_pass_url);

  const recipient = await open(null, delivery_pass_url, { javaScriptEnabled: false });
  await expect(recipient.getByText(delivery_code!, { exact: true })).toBeVisible();
  await screenshot(recipient, "pass");

  await recipient.goto(request.delivery_pass_url!);
  await expect(recipient.getByRole("heading", { name: "This pass does not work" })).toBeVisible();
});

import { routes } from "@shared/contract";
import { expect, expectAccessible, screenshot, test } from "./support";
import { button } from "./support/onboarding";

test("with notifications denied, an alert is a banner that opens its request", async ({ server, open }) => {
  const [vendor, operator] = [await server.vendor(), await server.operator()];
  const request = await server.post(vendor);
  const page = await open(vendor, "/vendor/alerts", { viewport: { width: 700, height: 800 } });
  await expect(page.getByText("No alerts yet")).toBeVisible();
  await button(page, "Back").click();

  await server.bid(operator, request);
  const banner = page.getByRole("status").filter({ hasText: /bid/i });
  await expect(banner).toBeVisible();
  const bell = button(page, "Alerts, 1 unread");
  await expect(bell).toBeVisible();
  const { y, height } = (await bell.boundingBox())!;
  await expect.poll(async () => (await banner.boundingBox())!.y).toBeGreaterThan(y + height);
  const besideIt = { x: 20, y: (await banner.boundingBox())!.y };
  expect(besideIt.y).toBeLessThan(2 * (y + height));
  expect(
    await page.evaluate(({ x, y }) => !!document.elementFromPoint(x, y)?.closest("main"), besideIt),
  ).toBe(true);
  await banner.click();
  await expect(page).toHaveURL(`/vendor/requests/${request.id}`);
});

test("alerts from while the app was closed wait under the bell, and are read by opening it", async ({
  server,
  open,
}) => {
  const { operator, request } = await server.job("cancelled");
  const page = await open(operator);
  await button(page, "Alerts, 2 unread").click();
  await expect(page.getByText("New", { exact: true })).toHaveCount(2);
  await expect.poll(async () => (await operator.ok(routes.listAlerts)).unread).toBe(0);
  await expectAccessible(page);
  await screenshot(page, "alerts");

  await button(page, /cancelled/i).click();
  await expect(page).toHaveURL(`/operator/jobs/${request.id}`);
  await button(page, "Back").click();
  await button(page, "Back").click();
  await expect(button(page, "Alerts")).toBeVisible();
});

test("with notifications allowed, the device registers and raises those that are not silenced", async ({
  server,
  open,
}) => {
  const [vendor, operator] = [await server.vendor(), await server.operator()];
  const request = await server.post(vendor);
  const raised: string[] = [];
  const page = await open(vendor, "/vendor/account", {
    permissions: ["notifications"],
    async before(blank) {
      await blank.exposeFunction("raised", (title: string) => raised.push(title));
      await blank.addInitScript(
        "Notification = new Proxy(Notification, { construct: (Real, given) => (raised(given[0]), new Real(...given)) })",
      );
    },
  });
  await expect.poll(async () => (await vendor.ok(routes.getProfile)).push_id).toBe("local:web");
  await page.getByRole("switch", { name: "Bids and awards" }).click();
  await expect.poll(async () => (await vendor.ok(routes.getProfile)).notify_bids).toBe(false);

  const awarded = await server.accept(vendor, await server.bid(operator, request));
  await server.drive(operator, awarded, "picked_up");
  const { items } = await vendor.ok(routes.listAlerts);
  expect(items.map(({ kind }) => kind)).toEqual(["picked_up", "bid_received"]);
  await expect.poll(() => raised).toEqual([items[0]!.title]);
});

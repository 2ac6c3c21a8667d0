import type { Page } from "@playwright/test";
import { expect, expectAccessible, screenshot, test } from "./support";
import { button } from "./support/onboarding";

const banner = (page: Page) => page.getByRole("status").filter({ hasText: /^.?Offline/ });

/** Until the app's files and this answer are both on the device. */
async function saved(page: Page, text: string) {
  await page.evaluate(() => navigator.serviceWorker.ready);
  await expect.poll(() => page.evaluate(() => localStorage.getItem("query-cache"))).toContain(text);
}

test.use({ serviceWorkers: "allow" });

test("after a cold start with no network, a Vendor still has the list and an active job's codes", async ({
  server,
  open,
}) => {
  const { vendor, request } = await server.job("awarded");
  const page = await open(vendor);
  await saved(page, request.pickup_pass_url!);
  await page.goOffline();
  await page.reload();

  await expect(banner(page)).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, "offline-list");
  await page.getByTestId("request-card").click();
  await expect(page.getByText(request.pickup_code!, { exact: true })).toBeVisible();
  await button(page, "Back").click();
  await page.getByRole("tab", { name: "Metrics" }).click();
  await expect(page.getByText("Not saved on this device").first()).toBeVisible();

  await page.goOnline();
  await expect(banner(page)).toBeHidden();
  await expect(page.getByText("Total requests")).toBeVisible();
});

test("an unreachable server shows the same banner, and what was missed arrives on its return", async ({
  server,
  open,
}) => {
  const [vendor, operator] = [await server.vendor(), await server.operator()];
  const request = await server.post(vendor);
  const page = await open(vendor, `/vendor/requests/${request.id}`);
  await expect(page.getByText(request.reference).last()).toBeVisible();

  page.loseServer();
  await expect(banner(page)).toBeVisible();
  await server.bid(operator, request, { amount: 21 });
  await page.goOnline();
  await expect(page.getByText("£21.00").last()).toBeVisible();
  await expect(banner(page)).toBeHidden();
});

test("a setting that cannot be saved says so and moves back", async ({ server, open }) => {
  const page = await open(await server.vendor(), "/vendor/account");
  const updates = page.getByRole("switch", { name: "Delivery updates" });
  await expect(updates).toBeChecked();
  await page.goOffline();
  await updates.click();
  await expect(page.getByRole("alert")).toHaveText(/cannot be reached/);
  await expect(updates).toBeChecked();
});

test("a failing read shows a spinner, is retried twice, and then offers Retry", async ({ server, open }) => {
  const { vendor } = await server.job("picked_up");
  let tries = 0;
  const page = await open(vendor, "/vendor/account", { tolerate: /status of 503/ });
  await page.route("**/history?*", (route) =>
    ++tries <= 3 ? route.fulfill({ status: 503 }) : route.continue(),
  );
  await page.getByRole("tab", { name: "Metrics" }).click();
  await expect(page.getByRole("progressbar", { name: "Loading" }).last()).toBeVisible();
  await expect(page.getByText("This could not be loaded")).toBeVisible();
  expect(tries).toBe(3);
  await screenshot(page, "failed-read");
  await button(page, "Retry").click();
  await expect(page.getByText("This could not be loaded")).toBeHidden();
  await expect.poll(() => tries).toBe(4);
});

import type { Page } from "@playwright/test";
import { routes } from "@shared/contract";
import { PASSWORD } from "../support/world";
import { expect, expectAccessible, screenshot, test } from "./support";
import { button, field, signIn } from "./support/onboarding";

const signOut = async (page: Page) => {
  await button(page, "Sign out").click();
  await page.getByRole("dialog").getByRole("button", { name: "Sign out" }).click();
  await expect(page).toHaveURL("/welcome");
};

test("the profile can be edited, but never its role, and leaving asks before losing changes", async ({
  server,
  open,
}) => {
  const operator = await server.operator();
  const page = await open(operator, "/operator/account");
  await expect(page.getByText(operator.email)).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, "account");

  await button(page, "Edit profile").click();
  await expect(page.getByRole("radio")).toHaveText(["Bike", "Car", "Van", "Truck"]);
  await field(page, "Business or fleet name").fill("Pedal Post");
  await page.getByRole("radio", { name: "Bike" }).click();
  await button(page, "Back").click();
  await button(page, "Keep editing").click();
  await field(page, "Time zone").fill("Leeds");
  await button(page, "Save").click();
  await expect(page.getByRole("alert")).toHaveText(/like Europe\/London/);
  await expectAccessible(page);
  await screenshot(page, "edit-profile");
  await field(page, "Time zone").fill("dublin");
  await button(page, "Save").click();

  await expect(page).toHaveURL("/operator/account");
  await expect(page.getByText("Pedal Post")).toBeVisible();
  expect(await operator.ok(routes.getProfile)).toMatchObject({
    role: "operator",
    business_name: "Pedal Post",
    vehicle_type: "bike",
    time_zone: "Europe/Dublin",
  });

  await button(page, "Edit profile").click();
  await field(page, "Your name").fill("Someone else");
  await button(page, "Back").click();
  await button(page, "Discard").click();
  await expect(page.getByText("Sam Okafor")).toBeVisible();
});

test("the theme follows the system until one is chosen, and the choice is kept", async ({ server, open }) => {
  const page = await open(await server.vendor(), "/vendor/account", { colorScheme: "dark" });
  await expect(page.locator("html")).toHaveCSS("color-scheme", "dark");
  await expectAccessible(page);
  await page.getByRole("radio", { name: "Light" }).click();
  await page.reload();
  await expect(page.getByRole("radio", { name: "Light" })).toBeChecked();
  await expect(page.locator("html")).toHaveCSS("color-scheme", "light");
});

test("a new password works, and ends the other sessions but not this one", async ({ server, open }) => {
  const vendor = await server.vendor();
  const page = await open(null, "/vendor/account/password");
  await signIn(page, vendor.email);
  await field(page, "Current password").fill("a wrong guess");
  await field(page, "New password").fill("a brand new phrase");
  await button(page, "Change password").click();
  await expect(page.getByRole("alert")).toHaveText(/password/);
  await expectAccessible(page);
  await field(page, "Current password").fill(PASSWORD);
  await button(page, "Change password").click();
  await expect(page.getByText("Password changed")).toBeVisible();
  expect((await vendor.call(routes.getProfile)).status).toBe(401);

  await signOut(page);
  await signIn(page, vendor.email, "a brand new phrase");
  await expect(page).toHaveURL("/vendor/requests");
});

test("signing out ends the session and leaves nothing for the next account", async ({ server, open }) => {
  const { vendor, request } = await server.job("awarded");
  const next = await server.vendor({ business_name: "Otley Flowers" });
  const page = await open(vendor, "/vendor/post");
  const stored = () => page.evaluate(() => JSON.stringify({ ...localStorage }));
  await page.getByLabel("Recipient's name").fill("Private Person");
  await expect.poll(stored).toContain("Private Person");
  await expect.poll(stored).toContain(request.pickup_pass_url);

  await page.getByRole("tab", { name: "Account" }).click();
  await signOut(page);
  await expect(page.getByText("You were signed out")).toBeHidden();
  await expect
    .poll(stored)
    .not.toMatch(new RegExp([vendor.token, vendor.id, request.reference, "Private Person"].join("|")));
  expect((await vendor.call(routes.getProfile)).status).toBe(401);

  await signIn(page, next.email);
  await expect(page.getByText("No requests yet")).toBeVisible();
  await page.getByRole("tab", { name: "Post" }).click();
  await expect(page.getByLabel("Recipient's name")).toHaveValue("");
});

test("an account cannot be deleted during a job; afterwards the other party keeps the record", async ({
  server,
  open,
}) => {
  const { vendor, operator, request } = await server.job("in_transit");
  const page = await open(operator, "/operator/account");
  await button(page, "Delete account").click();
  const dialog = page.getByRole("dialog");
  await field(page, "Password").fill(PASSWORD);
  await button(page, "Delete").click();
  await expect(dialog.getByRole("alert")).toHaveText(/job/);
  await expectAccessible(page);
  await screenshot(page, "delete-account");

  await server.drive(operator, request, "delivered");
  await button(page, "Delete").click();
  await expect(page.getByText("Your account was deleted")).toBeVisible();
  await signIn(page, operator.email);
  await expect(page.getByRole("alert")).toHaveText(/password/);

  const record = await open(vendor, `/vendor/history/${request.id}`);
  await expect(
    record
      .getByText(/Deleted/)
      .filter({ visible: true })
      .first(),
  ).toBeVisible();
  await expect(record.getByText("Aire Valley Vans")).toHaveCount(0);
});

test("a session that ended while the app was closed leaves nothing for the next account either", async ({
  server,
  open,
}) => {
  const { vendor, request } = await server.job("awarded");
  const next = await server.vendor();
  const page = await open(vendor);
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem("query-cache")))
    .toContain(request.reference);
  await page.evaluate(() => localStorage.removeItem("session-token"));
  await page.reload();

  // With no answer to replace it, a cached list would stay on screen.
  await page.route("**/requests?*", () => undefined);
  await signIn(page, next.email);
  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  await expect(page.getByText(request.reference)).toHaveCount(0);
});

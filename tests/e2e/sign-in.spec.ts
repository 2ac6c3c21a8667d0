import { routes } from "@shared/contract";
import { PASSWORD } from "../support/world";
import { expect, expectAccessible, screenshot, test } from "./support";
import { button, field, signIn } from "./support/onboarding";

test("a new Operator hears of each mistake at its field, and ends up with a profile", async ({
  server,
  open,
}) => {
  const taken = await server.vendor();
  const page = await open(null);
  await expect(page).toHaveURL("/welcome");
  await button(page, "New here? Create an account").click();
  await expect(page).toHaveURL("/welcome/create-account");

  await field(page, "E-mail").fill("sam@example");
  await field(page, "Password").fill("short");
  await button(page, "Create account").click();
  await expect(page.getByRole("alert")).toHaveText([/like name@example.com/, /at least 8 characters/]);
  await field(page, "E-mail").fill(taken.email);
  await field(page, "Password").fill(PASSWORD);
  await page.keyboard.press("Enter");
  await expect(page.getByRole("alert")).toHaveText(/already/);
  await expectAccessible(page);
  await screenshot(page, "sign-up");
  await field(page, "E-mail").fill(" Sam@Example.com ");
  await button(page, "Create account").click();

  await expect(page).toHaveURL("/welcome/setup");
  await page.reload();
  await expect(page.getByRole("heading", { name: "How will you use Courier?" })).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, "role-choice");
  await button(page, /^Operator/).click();
  await button(page, "Finish").click();
  await expect(page.getByRole("alert")).toHaveCount(5);

  await field(page, "Your name").fill("Sam Okafor");
  await field(page, "Business or fleet name").fill("Aire Valley Vans");
  await field(page, "Base city").fill("Qzxwv");
  await field(page, "Phone").fill("12");
  await page.getByRole("radio", { name: "Van" }).click();
  await button(page, "Finish").click();
  await expect(page.getByRole("alert")).toHaveText(/do not know that town/);
  await field(page, "Base city").fill("Leeds");
  await button(page, "Finish").click();
  await expect(page.getByRole("alert")).toHaveText(/not a whole phone number/);
  await expectAccessible(page);
  await screenshot(page, "role-form");
  await field(page, "Phone").fill("01632 960123");
  await button(page, "Finish").click();

  await expect(page).toHaveURL("/operator/marketplace");
  await expect(page.getByRole("tab")).toHaveText([/Marketplace/, /My Bids/, /Jobs/, /Metrics/, /Account/]);
  const { profile } = await server.anonymous.ok(routes.signIn, {
    body: { email: "sam@example.com", password: PASSWORD },
  });
  expect(profile).toMatchObject({
    role: "operator",
    phone: "+441632960123",
    vehicle_type: "van",
    currency: "GBP",
  });
});

test("a link followed while signed out opens after sign-in, and survives reload and Back", async ({
  server,
  open,
}) => {
  const vendor = await server.vendor();
  const request = await server.post(vendor);
  const page = await open(null, `/vendor/requests/${request.id}`);
  await signIn(page, vendor.email, "not the password");
  await expect(page.getByRole("alert")).toHaveText(/password/);
  await expectAccessible(page);
  await screenshot(page, "sign-in");
  await signIn(page, vendor.email);

  await expect(page).toHaveURL(`/vendor/requests/${request.id}`);
  await page.reload();
  await expect(page.getByText(request.reference).last()).toBeVisible();
  await button(page, "Back").click();
  await expect(page).toHaveURL("/vendor/requests");
  await page.getByRole("tab", { name: "Account" }).click();
  await expect(page).toHaveURL("/vendor/account");
  await page.goBack();
  await expect(page.getByRole("tab", { name: "Requests" })).toHaveAttribute("aria-selected", "true");
});

test("an address of the other role, or of no screen, leads home", async ({ server, open }) => {
  const page = await open(await server.vendor(), "/operator/jobs");
  await expect(page).toHaveURL("/vendor/requests");
  expect((await page.request.get("/vendor/no/such/screen", { maxRedirects: 0 })).status()).toBe(200);
  await page.goto("/vendor/no/such/screen");
  await expect(page).toHaveURL("/vendor/requests");
});

test("a session that the server ends goes back to sign-in, and says so", async ({ server, open }) => {
  const vendor = await server.vendor();
  const page = await open(vendor);
  await expect(page.getByRole("heading", { name: "Kirkgate Books" })).toBeVisible();
  await vendor.ok(routes.signOut);
  await expect(page.getByText("You were signed out")).toBeVisible();
});

test("from 768 px the tabs are a sidebar, which stays beside deeper screens", async ({ server, open }) => {
  const page = await open(await server.vendor(), "/vendor/account/profile", {
    viewport: { width: 768, height: 800 },
  });
  const sidebar = page.getByRole("navigation");
  await expect(sidebar.getByRole("tab", { selected: true })).toBeVisible();
  await expectAccessible(page);
  await sidebar.getByRole("tab", { name: "Metrics" }).click();
  await expect(page).toHaveURL("/vendor/metrics");
  await page.setViewportSize({ width: 767, height: 800 });
  await expect(sidebar).toBeHidden();
  await expect(page.getByRole("tab", { name: "Metrics", selected: true })).toBeVisible();
});

test("the keyboard cannot reach a tab that was left behind", async ({ server, open }) => {
  const page = await open(await server.vendor());
  const bell = await button(page, "Alerts").elementHandle();
  const post = await button(page, "Post a request").elementHandle();
  await page.getByRole("tab", { name: "Account" }).press("Space");
  await expect(button(page, "Edit profile")).toBeVisible();
  for (const control of [bell!, post!]) {
    expect(await control.evaluate((node) => (node.focus(), document.activeElement === node))).toBe(false);
  }
});

import type { Page } from "@playwright/test";
import { HOUR } from "@shared/rules/time";
import { LEEDS } from "../support/world";
import { expect, test } from "./support";
import { button, field } from "./support/onboarding";
import {
  alerts,
  combobox,
  expectStep,
  fillParcel,
  fillRoute,
  fillWizard,
  look,
  next,
  PARCEL,
  POST,
  posted,
  postRequest,
} from "./support/posting";

test("Acceptance check 1: Post a request", async ({ server, open }) => {
  const vendor = await server.vendor();
  const page = await open(vendor);
  await expect(page.getByText("No requests yet – post your first")).toBeVisible();
  await look(page, "requests-empty");

  const card = await postRequest(page);
  await expect(page.getByRole("heading", { name: "Open 1" })).toBeVisible();
  await expect(card.getByText("Open", { exact: true })).toBeVisible();
  expect(await posted(vendor)).toMatchObject([
    {
      status: "open",
      dropoff_address: PARCEL.dropoff,
      recipient_phone: "+441632960001",
      size: "M",
      budget: 25,
    },
  ]);

  await page.getByRole("tab", { name: "Post" }).click();
  await expect(combobox(page, "Pickup address")).toHaveValue(PARCEL.pickup);
  await expect(combobox(page, "Drop-off address")).toHaveValue("");
});

test("each fault is named at its field, and every way to set a pin works", async ({ server, open }) => {
  const vendor = await server.vendor();
  const page = await open(vendor, POST, { at: LEEDS });
  await look(page, "post-blank");
  await next(page);
  await expect(alerts(page)).toHaveText([
    /pickup address/,
    /drop-off address/,
    /recipient's name/,
    /phone number/,
  ]);
  await expect(combobox(page, "Pickup address")).toBeFocused();

  await fillRoute(page, { ...PARCEL, pickup: "Qqzzx Wxyqq", dropoff: "Leeds", phone: "12" });
  await next(page);
  await expect(alerts(page)).toHaveText([
    /^Address not found/,
    /Add the street, or an exact pin/,
    /not a whole phone/,
  ]);
  await look(page, "post-route-faults");

  await fillRoute(page, { ...PARCEL, dropoff: "9 Park Row, Leeds", phone: "+33 6 12 34 56 78" });
  await next(page);
  await expect(alerts(page)).toHaveText([/centre of the same town/]);

  await page.getByRole("group", { name: "Map" }).click({ position: { x: 40, y: 40 } });
  await expect(page.getByText("This pin is approximate")).toBeVisible();
  await expect(alerts(page)).toHaveCount(0);
  await button(page, "Paste a pin").click();
  await field(page, "Coordinates, map link or plus code").fill(
    "https://www.google.com/maps/@53.7985,-1.5468,17z",
  );
  await button(page, "Set pin").click();
  await page.getByRole("radio", { name: /Pickup pin/ }).click();
  await button(page, "My position").click();
  await expect(page.getByText("This pin is exact")).toBeVisible();
  await page.getByRole("group", { name: "Map" }).click({ position: { x: 40, y: 40 } });
  await look(page, "post-route");
  await button(page, "Put it back").click();

  await next(page);
  await field(page, "Weight in kilograms").fill("heavy");
  await next(page);
  await expect(alerts(page)).toHaveText([/Choose a size/, /Say what is being sent/, /Enter a number/]);
  await fillParcel(page);
  await field(page, "Weight in kilograms").fill("2,5");
  await look(page, "post-parcel");
  await next(page);

  await page.getByLabel("Deliver by").fill("2020-01-01T10:00");
  await field(page, "Budget").fill("0");
  await next(page);
  await expect(alerts(page)).toHaveText([/later than the pickup/, /more than 0/]);
  await page.getByRole("radio", { name: "Tomorrow" }).click();
  await field(page, "Budget").fill("12,50");
  await next(page);
  await expect(page.getByText("Bidders will see")).toBeVisible();
  await look(page, "post-review");
  await button(page, "Post request").click();
  await expect(page.getByTestId("request-card")).toBeVisible();
  expect(await posted(vendor)).toMatchObject([
    {
      pickup_lat: LEEDS.lat,
      pickup_precision: "exact",
      dropoff_lat: 53.7985,
      dropoff_precision: "exact",
      recipient_phone: "+33612345678",
      weight_kg: 2.5,
      budget: 12.5,
    },
  ]);
});

test("a server's refusal opens the step that holds the field", async ({ server, open }) => {
  const page = await open(await server.vendor(), POST);
  await fillWizard(page);
  await page.route("**/requests", (route) => {
    server.clock.advance(HOUR);
    return route.continue();
  });
  await button(page, "Post request").click();
  await expectStep(page, "Time and budget");
  await expect(alerts(page).first()).toHaveText("Choose a pickup at least 15 minutes from now.");
  await expect(field(page, "Budget")).toHaveValue("25");
});

test("on a desktop the keyboard alone posts to an earlier recipient", async ({ server, open }) => {
  const [vendor, operator] = await Promise.all([server.vendor(), server.operator()]);
  for (const amount of [17, 19.5, 24]) await server.job("awarded", { vendor, operator, bid: { amount } });
  const page = await open(vendor, POST, { viewport: { width: 1280, height: 844 } });
  const { keyboard } = page;
  const tabTo = async (target: ReturnType<Page["locator"]>) => {
    await expect(target).toBeEnabled();
    for (
      let presses = 0;
      presses < 20 && !(await target.evaluate((node) => node === document.activeElement));
      presses++
    ) {
      await keyboard.press("Tab");
    }
    await expect(target).toBeFocused();
  };

  await expect(combobox(page, "Pickup address")).toHaveValue(PARCEL.pickup);
  await tabTo(combobox(page, "Drop-off address"));
  await keyboard.type("noor");
  await expect(page.getByRole("option").first()).toContainText(PARCEL.dropoff);
  await keyboard.press("ArrowDown");
  await look(page, "post-suggestions");
  await keyboard.press("Enter");
  await expect(field(page, "Recipient's phone")).toHaveValue("+44 1632 960001");
  for (const reached of [combobox(page, "Recipient's name"), field(page, "Recipient's phone")]) {
    await keyboard.press("Enter");
    await expect(reached).toBeFocused();
  }
  await keyboard.press("Enter");

  await tabTo(page.getByRole("radio", { name: /^Medium/ }));
  await keyboard.press("Space");
  await tabTo(field(page, "Description"));
  await keyboard.type("Proof copies\n");
  await expect(field(page, "Weight in kilograms")).toBeFocused();
  await keyboard.type("3\n");

  await expect(page.getByText("Your 3 similar jobs cost £17.00 to £24.00.")).toBeVisible();
  await look(page, "post-time");
  await tabTo(page.getByLabel("Deliver by"));
  // The same in every order of day and month, and with or without AM.
  await keyboard.type("03032150\t1100A");
  await tabTo(button(page, "Use the usual £19.50"));
  await keyboard.press("Enter");
  await expect(field(page, "Budget")).toBeFocused();
  await keyboard.press("Enter");
  await tabTo(button(page, "Post request"));
  await keyboard.press("Enter");

  await expect(page.getByRole("heading", { name: "Open 1" })).toBeVisible();
  expect((await posted(vendor))[0]).toMatchObject({
    description: "Proof copies",
    weight_kg: 3,
    budget: 19.5,
    deliver_by: "2150-03-03T11:00:00.000Z",
    dropoff_precision: "exact",
  });
});

test("times are in the profile's zone, and right where the clocks change", async ({ server, open }) => {
  const vendor = await server.vendor();
  const page = await open(vendor, POST, { timezoneId: "America/New_York" });
  await fillWizard(page);
  await button(page, "Change: Time and budget").click();
  await page.getByLabel("Pickup from").fill("2150-03-29T01:30");
  await expect(page.getByText("The clocks go forward that night, so this is 02:30.")).toBeVisible();
  await page.getByLabel("Deliver by").fill("2150-10-25T01:30");
  await page.getByRole("radio", { name: "After clocks go back" }).click();
  await expect(page.getByText("London time").first()).toBeVisible();
  await look(page, "post-clock-change");
  await next(page);
  await expect(page.getByText("Times are in London time")).toBeVisible();
  await button(page, "Post request").click();
  await expect(page.getByTestId("request-card")).toBeVisible();
  expect(await posted(vendor)).toMatchObject([
    { pickup_from: "2150-03-29T01:30:00.000Z", deliver_by: "2150-10-25T01:30:00.000Z" },
  ]);
});

import type { Page } from "@playwright/test";
import { routes } from "@shared/contract";
import { SECOND } from "@shared/rules/time";
import { LEEDS } from "../support/world";
import { expect, expectAccessible, screenshot, test } from "./support";
import { bidRow, requestCard, threeBids } from "./support/bidding";
import { button, field } from "./support/onboarding";

const choose = (page: Page, name: string) => page.getByRole("radio", { name, exact: true }).click();
const ownBid = (page: Page) => page.getByRole("group", { name: "Your bid", exact: true });
const northOfLeeds = (km: number) => ({ lat: LEEDS.lat + km / 111.2, lng: LEEDS.lng });

test.use({ serviceWorkers: "allow" });

test("Acceptance check 2: Marketplace radius", async ({ server, open }) => {
  const vendor = await server.vendor();
  await server.post(vendor);
  await server.post(vendor, {
    description: "Pallet of tiles",
    size: "XL",
    budget: null,
    pickup_lat: northOfLeeds(10).lat,
  });
  const page = await open(await server.operator(), "/operator/marketplace", { at: northOfLeeds(3) });

  await expect(requestCard(page)).toHaveText([
    /M.*Two boxes of books.*3\.0 km away.*By .*Budget £25\.00.*Leeds → Bradford/,
    /XL.*Pallet of tiles.*7\.0 km away.*Budget None/,
  ]);
  await expectAccessible(page);
  await screenshot(page, "marketplace");
  await choose(page, "XL");
  await expect(requestCard(page)).toHaveText([/Pallet of tiles/]);
  await choose(page, "All");

  await choose(page, "5 km");
  await expect(requestCard(page)).toHaveText([/Two boxes of books.*3\.0 km away/]);
  await choose(page, "1 km");
  await expect(page.getByText("No open requests in range")).toBeVisible();
  await expect(requestCard(page)).toHaveCount(0);

  await choose(page, "XL");
  await page.reload();
  await expect(page.getByRole("radio", { checked: true })).toHaveText(["1 km", "XL"]);
});

test("offline, the Marketplace shows its saved list, though the Operator has moved since", async ({
  server,
  open,
}) => {
  const { reference } = await server.post(await server.vendor());
  const page = await open(await server.operator(), "/operator/marketplace", { at: northOfLeeds(3) });
  await expect(requestCard(page)).toContainText("3.0 km away");
  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.waitForFunction((listed) => {
    const saved = localStorage.getItem("query-cache") ?? "";
    return saved.includes(listed) && saved.includes('"origin"');
  }, reference);
  await page.goOffline();
  await page.context().setGeolocation({ latitude: northOfLeeds(4).lat, longitude: LEEDS.lng });
  await page.reload();
  await expect(requestCard(page)).toContainText("Two boxes of books");
});

test("without location the Marketplace works from the base city, says so, and pages", async ({
  server,
  open,
}) => {
  const vendor = await server.vendor();
  const requests = Array.from({ length: 25 }, (_, index) =>
    server.requestBody({ description: `Parcel ${index + 1}`, pickup_lat: northOfLeeds(1 + index / 4).lat }),
  );
  await vendor.ok(routes.postBatch, { body: { requests } });
  const page = await open(await server.operator(), "/operator/marketplace", { permissions: [] });

  await expect(page.getByText(/Distances are from Leeds/)).toBeVisible();
  await expect(requestCard(page).first()).toContainText("Parcel 1");
  await screenshot(page, "marketplace-base-city");
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(page.getByText("Parcel 25")).toBeVisible({ timeout: 300 });
  }).toPass();
});

test("Acceptance check 3: Bid arrives", async ({ server, open }) => {
  const [vendor, operator] = await Promise.all([server.vendor(), server.operator()]);
  const request = await server.post(vendor);
  const watching = await open(vendor, `/vendor/requests/${request.id}`);
  await expect(watching.getByText("No bids yet")).toBeVisible();
  await expect(button(watching, "Edit")).toBeVisible();
  await screenshot(watching, "no-bids");

  const page = await open(operator, "/operator/marketplace", { at: LEEDS });
  await requestCard(page).click();
  await field(page, "Amount").fill("2500");
  await expect(page.getByText(/^Over budget\. /)).toBeVisible();
  await expect(page.getByText(request.recipient_phone!)).toHaveCount(0);
  await expectAccessible(page);
  await screenshot(page, "bid-form");
  await button(page, "Place bid").dblclick();

  await expect(bidRow(watching, "Aire Valley Vans")).toContainText("£2,500.00", { timeout: 5 * SECOND });
  await expect(button(watching, "Edit")).toHaveCount(0);
  await expect(ownBid(page)).toContainText(/£2,500\.00.*Pending.*Over budget/);
  await screenshot(page, "bid-pending");
});

test("Acceptance check 4: Second bid blocked", async ({ server, open }) => {
  const { request, lowest } = await threeBids(server);
  const page = await open(lowest.operator, "/operator/marketplace");
  await expect(requestCard(page)).toContainText("You bid £18.50");
  await requestCard(page).click();

  await expect(button(page, "Edit bid")).toBeVisible();
  await expect(button(page, "Place bid")).toHaveCount(0);
  await button(page, "Edit bid").click();
  await expect(field(page, "Amount")).toHaveValue("18.50");
  await field(page, "Amount").fill("12,50");
  await button(page, "Save bid").click();

  await expect(ownBid(page)).toContainText(/£12\.50.*I pass your door at two/);
  const { items } = await lowest.operator.ok(routes.listOwnBids);
  expect(items).toMatchObject([{ id: lowest.bid.id, request_id: request.id, amount: 12.5 }]);
});

test("an Operator withdraws, bids again, and finds every bid in My Bids", async ({ server, open }) => {
  const { vendor, request, lowest } = await threeBids(server);
  await server.job("cancelled", {
    vendor,
    operator: lowest.operator,
    request: { description: "Display stand" },
  });
  const page = await open(lowest.operator, `/operator/requests/${request.id}`);

  await button(page, "Withdraw").click();
  await button(page, "Withdraw bid").click();
  await field(page, "Amount").fill("$30");
  await button(page, "Place bid").click();
  await expect(page.getByText("Enter the amount in GBP, in figures only.")).toBeVisible();
  await field(page, "Amount").fill("£1,250");
  await button(page, "Place bid").click();
  await expect(ownBid(page)).toContainText("£1,250.00");

  await button(page, "Back").click();
  await page.getByRole("tab", { name: "My Bids" }).click();
  await expect(requestCard(page)).toHaveText([
    /Pending.*You bid £1,250\.00/,
    /Display stand.*Accepted.*· Cancelled/,
    /Withdrawn.*You bid £18\.50/,
  ]);
  await expect(page.getByRole("group", { name: "Your bids in all" })).toHaveText("1Pending1Won0Lost");
  await expectAccessible(page);
  await screenshot(page, "my-bids");
});

test("each refusal of a bid has its own message, and what was typed stays", async ({ server, open }) => {
  const [vendor, operator] = await Promise.all([server.vendor(), server.operator()]);
  const request = await server.post(vendor);
  const params = { id: request.id };
  const page = await open(operator, `/operator/requests/${request.id}`, {
    before: (blank) => blank.routeWebSocket("**/socket", () => {}),
  });
  const refusal = page.getByRole("alert");
  await field(page, "Amount").fill("20");

  const edited = await vendor.ok(routes.editRequest, {
    params,
    body: { version: 1, description: "Ten boxes of books" },
  });
  await button(page, "Place bid").click();
  await expect(refusal).toContainText("The Vendor has edited this request");
  await expect(requestCard(page)).toContainText("Ten boxes of books");

  const jobs = [];
  while (jobs.length < 5) jobs.push(await server.job("awarded", { vendor, operator }));
  await button(page, "Place bid").click();
  await expect(refusal).toContainText("You have 5 active jobs");
  await expect(field(page, "Amount")).toHaveValue("20");
  await expect(page.getByText("You are at capacity.")).toBeVisible();
  await screenshot(page, "bid-refused");

  await server.drive(operator, jobs[0]!.request, "delivered");
  await server.bid(operator, edited, { amount: 15 });
  await button(page, "Place bid").click();
  await expect(refusal).toContainText("You already have a bid on this request");
  await expect(ownBid(page)).toContainText("£15.00");

  await page.goOffline();
  await expect(button(page, "Edit bid")).toBeDisabled();
});

test("an Operator with no bid sees the request close while they look at it", async ({ server, open }) => {
  const { vendor, request, lowest } = await threeBids(server);
  const page = await open(await server.operator(), `/operator/requests/${request.id}`);
  await expect(button(page, "Place bid")).toBeVisible();
  await server.accept(vendor, lowest.bid);
  await expect(page.getByText("This request is no longer open")).toBeVisible();
  await button(page, "Back to the Marketplace").click();
  await expect(page.getByText("No open requests in range")).toBeVisible();
});

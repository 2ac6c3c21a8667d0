import type { Page } from "@playwright/test";
import { routes } from "@shared/contract";
import { HOUR, SECOND } from "@shared/rules/time";
import { expect, expectAccessible, screenshot, test } from "./support";
import { bidRow, requestCard, threeBids } from "./support/bidding";
import { button, field } from "./support/onboarding";

const statusLog = (page: Page) => page.getByRole("list", { name: "Status log" });

/** The screen hears nothing, so that it is the server that turns a stale tap away. */
const deaf = { before: (page: Page) => page.routeWebSocket("**/socket", () => {}) };

test("Acceptance check 5: Accept a bid", async ({ server, open }) => {
  const { vendor, request, lowest, fastest, path } = await threeBids(server);
  const earlier = await server.job("delivered", { vendor, operator: lowest.operator });
  await vendor.ok(routes.rate, {
    params: { id: earlier.request.id },
    body: { stars: 4, comment: "Careful with the boxes." },
  });
  const page = await open(vendor, path);
  const winner = await open(lowest.operator, `/operator/requests/${request.id}`);
  const loser = await open(fastest.operator, `/operator/requests/${request.id}`);

  await expect(page.getByRole("group", { name: /^Bid by/ })).toHaveText([
    /Aire Valley Vans.*4\.0 · 1 job · Van.*£18\.50.*I pass your door at two.*Pickup .*Delivery .*Lowest/,
    /Pedal Post.*New · Bike.*£21\.00.*Fastest/,
    /Northline.*£27\.00.*Over budget.*After your deadline/,
  ]);
  await expect(page.getByRole("timer")).toHaveText(/^Accept by .* · 5\d min left$/);
  await expect(button(page, "Edit")).toHaveCount(0);
  await expectAccessible(page);
  await screenshot(page, "bids");

  await page.getByRole("button", { name: /^Aire Valley Vans/ }).click();
  const dialog = page.getByRole("dialog");
  await expect(dialog).toContainText("Careful with the boxes.");
  await screenshot(page, "bidder");
  await dialog.getByRole("button", { name: /^Accept/ }).click();
  await expect(dialog).toContainText("declines the other 2 bids");
  await expectAccessible(page);
  await screenshot(page, "confirm");
  await button(page, "Accept £18.50").dblclick();

  await expect(requestCard(page)).toContainText(/Awarded.*Agreed £18\.50/);
  const { pickup_code, delivery_code } = await server.detail(vendor, request);
  await expect(page.getByRole("group", { name: "Pickup code" })).toContainText(pickup_code!);
  await expect(page.getByRole("group", { name: "Delivery code" })).toContainText(delivery_code!);
  await expect(bidRow(page, "Aire Valley Vans")).toContainText("Accepted");
  await expect(bidRow(page, "Pedal Post")).toContainText("Rejected");
  await expect(bidRow(page, "Northline")).toContainText("Rejected");
  await expect(statusLog(page).getByRole("listitem")).toHaveText([
    /Posted/,
    /Awarded at £18\.50/,
    /Picked up/,
    /In transit/,
    /Delivered/,
  ]);
  await expect(dialog).toHaveCount(0);
  await expectAccessible(page);
  await screenshot(page, "awarded");

  await expect(winner.getByText("You won this job.")).toBeVisible();
  await expect(loser.getByText("The Vendor chose another bid")).toBeVisible();
  await expect(loser.getByRole("group", { name: "Your bid" })).toContainText(/£21\.00.*Rejected/);
  await expect(loser.getByText(/Dock Rd|£18\.50/).filter({ visible: true })).toHaveCount(0);
  await screenshot(winner, "won");
  await screenshot(loser, "lost");
});

test("each refusal of an accept has its own message, and the list refreshes under it", async ({
  server,
  open,
}) => {
  const { vendor, request, lowest, fastest, dearest, path } = await threeBids(server);
  const page = await open(vendor, path, deaf);
  const dialog = page.getByRole("dialog");
  const accept = async (price: string, meanwhile: () => Promise<unknown>) => {
    await page.route("**/accept", (call) => meanwhile().then(() => call.continue()), { times: 1 });
    await button(page, new RegExp(`^Accept ${price} from`)).click();
    await button(page, `Accept ${price}`).click();
  };

  await accept("£18.50", () => lowest.operator.ok(routes.withdrawBid, { params: { id: lowest.bid.id } }));
  await expect(dialog.getByText("This bid is no longer available", { exact: true })).toBeVisible();
  await expect(page.getByText("Aire Valley Vans")).toHaveCount(0);
  await screenshot(page, "accept-refused");
  await button(page, "Back to the bids").click();

  await accept("£27.00", async () => {
    for (let jobs = 0; jobs < 5; jobs++) await server.job("awarded", { vendor, operator: dearest.operator });
  });
  await expect(dialog).toContainText("has 5 active jobs");
  await button(page, "Back to the bids").click();
  await expect(bidRow(page, "Northline")).toContainText("At capacity");
  await expect(button(page, /^Accept £27.00 from/)).toBeDisabled();

  await accept("£21.00", () =>
    fastest.operator.ok(routes.editBid, { params: { id: fastest.bid.id }, body: { amount: 24 } }),
  );
  await expect(dialog).toContainText(/Accept the new terms\?.*It was £21\.00.*£24\.00/);
  expect((await server.detail(vendor, request)).status).toBe("open");
  await screenshot(page, "new-terms");

  await vendor.ok(routes.cancelRequest, { params: { id: request.id }, body: {} });
  await button(page, "Accept £24.00").click();
  await expect(dialog).toContainText("This request was cancelled.");
  await button(page, "Close").click();
  await expect(requestCard(page)).toContainText("Cancelled");
});

test("an open confirm card follows its bid, and awards the terms that it shows", async ({ server, open }) => {
  const { vendor, request, lowest, fastest, path } = await threeBids(server);
  const page = await open(vendor, path, { before: (blank) => blank.clock.install() });

  await button(page, /^Accept £21.00 from/).click();
  await fastest.operator.ok(routes.withdrawBid, { params: { id: fastest.bid.id } });
  await expect(page.getByRole("dialog")).toContainText("This bid is no longer available");
  await button(page, "Back to the bids").click();

  await button(page, /^Accept £18.50 from/).click();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5 * SECOND);
  await lowest.operator.ok(routes.editBid, { params: { id: lowest.bid.id }, body: { amount: 19 } });
  await expect(async () => {
    await page.clock.runFor(100);
    expect(await button(page, "Accept £19.00").count()).toBe(1);
  }).toPass({ intervals: [50] });
  await expect(button(page, "Accept £19.00")).toBeDisabled();
  await page.clock.resume();
  await button(page, "Accept £19.00").click();
  await expect(requestCard(page)).toContainText("Agreed £19.00");
  expect((await server.detail(vendor, request)).agreed_amount).toBe(19);
});

test("Acceptance check 9: Expiry", async ({ server, open }) => {
  const { vendor, request, lowest, path } = await threeBids(server);
  const latecomer = await server.operator();
  server.clock.advance(HOUR);

  const page = await open(vendor, path);
  await expect(requestCard(page)).toContainText("Expired");
  await expect(statusLog(page)).toContainText("Bidding closed with no bid accepted");
  await expect(button(page, /^(Accept|Cancel|Edit)/)).toHaveCount(0);
  await screenshot(page, "expired");
  await button(page, "Post again").click();
  await expect(page).toHaveURL(/\/vendor\/post/);

  for (const operator of [lowest.operator, latecomer]) {
    const theirs = await open(operator, `/operator/requests/${request.id}`);
    await expect(theirs.getByText("This request has expired")).toBeVisible();
    await expect(button(theirs, /bid$/)).toHaveCount(0);
  }
});

test("an open screen flips at the closing second, with no word from the server", async ({ server, open }) => {
  const { vendor, request, path } = await threeBids(server);
  const page = await open(vendor, path, { before: (blank) => blank.clock.install() });
  await expect(bidRow(page, "Northline")).toBeVisible();
  await page.goOffline();
  await expect(button(page, /^Accept £18.50/)).toBeDisabled();

  await page.clock.pauseAt(Date.parse(request.bidding_closes_at) - 10 * SECOND);
  await page.clock.runFor(SECOND);
  await expect(page.getByRole("timer")).toHaveText(/ \d+ s left$/);
  await page.clock.runFor(12 * SECOND);
  await expect(requestCard(page)).toContainText("Expired");
  await expect(button(page, /^Accept/)).toHaveCount(0);
  await expect(bidRow(page, "Northline")).toContainText("Rejected");
});

test("cancelling after the award takes a reason, and the Operator reads it at once", async ({
  server,
  open,
}) => {
  const { vendor, operator, request } = await server.job("awarded");
  const page = await open(vendor, `/vendor/requests/${request.id}`);
  const theirs = await open(operator, `/operator/requests/${request.id}`);

  await button(page, "Cancel request").click();
  await button(page, "Yes, cancel it").click();
  await expect(page.getByRole("dialog")).toContainText("Tell the courier why");
  await screenshot(page, "cancel");
  await field(page, "Reason").fill("The customer will collect it");
  await button(page, "Yes, cancel it").click();

  await expect(statusLog(page)).toContainText(/Cancelled.*The customer will collect it.*Kirkgate Books/);
  await expect(page.getByRole("group", { name: "Pickup code" })).toHaveCount(0);
  await expect(theirs.getByText("This request was cancelled. “The customer will collect it”")).toBeVisible();
});

test("Acceptance check 11: Cancel locked", async ({ server, open }) => {
  const { vendor, request } = await server.job("picked_up");
  const page = await open(vendor, `/vendor/requests/${request.id}`);
  await expect(requestCard(page)).toContainText("Picked up");
  await expect(button(page, "Track")).toBeVisible();
  await expect(button(page, /cancel/i)).toHaveCount(0);
});

test("an overdue job is flagged, and either party can add a note to the log", async ({ server, open }) => {
  const { vendor, operator, request } = await server.job("awarded");
  const occurred_at = server.fromNow(HOUR);
  server.clock.advance(4 * HOUR);
  await server.move(operator, request, { step: "picked_up", code: request.pickup_code, occurred_at });

  const page = await open(vendor, "/vendor/requests");
  await expect(requestCard(page)).toContainText("Overdue since");
  await requestCard(page).click();
  await expect(statusLog(page)).toContainText(/Picked up.*Code confirmed.*Recorded offline, received/);
  const theirs = await open(operator, `/operator/requests/${request.id}`);
  for (const [writer, reader, note] of [
    [page, theirs, "<b>Where</b> is it?"],
    [theirs, page, "Flat tyre. There by five."],
  ] as const) {
    await button(writer, "Add note").click();
    await field(writer, "Note").fill(note);
    await button(writer, "Add to the log").click();
    await expect(statusLog(reader)).toContainText(note);
  }
  await statusLog(page).scrollIntoViewIfNeeded();
  await screenshot(page, "log");
});

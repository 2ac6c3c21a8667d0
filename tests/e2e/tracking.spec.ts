import { routes } from "@shared/contract";
import { MINUTE } from "@shared/rules/time";
import { BRADFORD, LEEDS } from "../support/world";
import { expect, expectAccessible, screenshot, test } from "./support";
import { button } from "./support/onboarding";

test("Acceptance check 7: Live tracking", async ({ server, open }) => {
  const { vendor, operator, request } = await server.job("in_transit");
  const courier = await open(operator, `/operator/jobs/${request.id}`, { at: LEEDS });
  const page = await open(vendor, `/vendor/requests/${request.id}`);
  await button(page, "Track").click();

  const remaining = page.getByRole("group", { name: "Distance remaining" });
  const x = async (name: string) => (await page.getByRole("img", { name, exact: true }).boundingBox())!.x;
  await expect(remaining).toContainText("14.2 km");
  await expect(page.getByRole("group", { name: "Last update" })).toContainText(/\d\d:\d\d/);

  for (const [share, distance] of [
    [0.25, "10.6 km"],
    [0.5, "7.1 km"],
    [0.75, "3.5 km"],
  ] as const) {
    const before = await x("Courier");
    await courier.context().setGeolocation({
      latitude: LEEDS.lat + share * (BRADFORD.lat - LEEDS.lat),
      longitude: LEEDS.lng + share * (BRADFORD.lng - LEEDS.lng),
    });
    await expect(remaining).toContainText(distance, { timeout: 35_000 });
    await expect.poll(() => x("Courier")).toBeLessThan(before);
  }
  expect(await x("Courier")).toBeGreaterThan(await x("Drop-off pin"));
  expect(await x("Courier")).toBeLessThan(await x("Pickup pin"));
  await expectAccessible(page);
  await screenshot(page, "tracking");
});

test("an older fix never moves the marker, and three silent minutes make the location stale", async ({
  server,
  open,
}) => {
  const { vendor, operator, request } = await server.job("in_transit");
  server.clock.advance(10 * MINUTE);
  const report = (at: typeof LEEDS, minutesAgo: number) =>
    operator.ok(routes.postPings, {
      body: { pings: [{ ...at, recorded_at: server.fromNow(-minutesAgo * MINUTE) }] },
    });
  const page = await open(vendor, `/vendor/requests/${request.id}/tracking`, {
    before: (blank) => blank.clock.install(),
  });
  const remaining = page.getByRole("group", { name: "Distance remaining" });
  const stale = page.getByText(/^Location stale\. ./).first();
  await expect(stale).toContainText("No position since the pickup");

  await report({ ...BRADFORD, lng: BRADFORD.lng + 0.03 }, 0);
  await report(LEEDS, 4);
  await expect(remaining).toContainText("2.0 km");
  await expect(stale).toHaveCount(0);

  server.clock.advance(3 * MINUTE);
  await page.clock.fastForward(3 * MINUTE);
  await expect(stale).toContainText("Last update 3 min ago");
  await expect(remaining).toContainText("2.0 km");
  await screenshot(page, "tracking-stale");

  await server.drive(operator, request, "delivered");
  await expect(button(page, "Rate")).toBeVisible();
  await expect(stale).toHaveCount(0);
  await expect(page.getByRole("img", { name: "Courier", exact: true })).toHaveCount(0);
});

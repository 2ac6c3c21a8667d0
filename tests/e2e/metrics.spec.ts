import type { Page } from "@playwright/test";
import { parse } from "csv-parse/sync";
import { readFile } from "node:fs/promises";
import { routes } from "@shared/contract";
import { HOUR, MINUTE } from "@shared/rules/time";
import type { TestServer } from "../support/server";
import { expect, expectAccessible, screenshot, test } from "./support";
import { button, field } from "./support/onboarding";

const rows = (page: Page) => page.getByTestId("history-row").filter({ visible: true });

test("Acceptance check 10: Operator metrics", async ({ server, open }) => {
  const { vendor, operator } = await server.job("delivered", { bid: { amount: 18.5 } });
  await server.job("delivered", { vendor, operator, bid: { amount: 2500 } });
  await server.bid(operator, await server.post(vendor));
  const lost = await server.post(vendor);
  await server.bid(operator, lost);
  await server.accept(vendor, await server.bid(await server.operator(), lost));
  const { id } = await server.bid(operator, await server.post(vendor));
  await operator.ok(routes.withdrawBid, { params: { id } });

  const page = await open(operator);
  await page.getByRole("tab", { name: "Metrics" }).click();
  await expect(button(page, /^Win rate/)).toHaveText("Win rate50%2 of 4");
  await expect(button(page, /^On-time rate/)).toHaveText("On-time rate100%2 of 2");
  await expect(button(page, /^Earnings/)).toContainText("£2,518.50");
  await expectAccessible(page);

  await button(page, /^Win rate/).click();
  await page.reload();
  await expect(page.getByText(/did not withdraw/)).toBeVisible();
  await expect(rows(page)).toHaveText([/Rejected/, /Pending/, /£2,500.00.*Accepted/, /£18.50.*Accepted/]);
  await expectAccessible(page);
});

test("a new account's figures start empty, follow a job's end, and show their age offline", async ({
  server,
  open,
}) => {
  const vendor = await server.vendor();
  const page = await open(vendor, "/vendor/metrics");
  await expect(page.getByText("No figures yet")).toBeVisible();
  await screenshot(page, "metrics-empty");

  const { operator, request } = await server.job("in_transit", { vendor });
  await expect(button(page, /^On-time rate/)).toHaveText("On-time rate—");
  await server.drive(operator, request, "delivered");
  await expect(button(page, /^Total spend/)).toContainText("£18.50");
  await expect(rows(page)).toHaveCount(1);

  await page.goOffline();
  await expect(page.getByText("These figures are from a moment ago.")).toBeVisible();
  await expect(button(page, /^Total spend/)).toContainText("£18.50");
  await screenshot(page, "metrics-offline");
  await page.getByRole("radio", { name: "7 days" }).click();
  await expect(page.getByText("Not saved on this device")).toHaveCount(1);
  await expect(button(page, /^Total spend/)).toBeHidden();
});

/** One delivery in February; in March one on time, one late and one failed; and one in April. */
async function threeMonths(server: TestServer) {
  const jobOn = async (
    day: string,
    status: "delivered" | "failed",
    given: Parameters<TestServer["job"]>[1],
  ) => {
    server.clock.set(`${day}T10:00:00Z`);
    return server.job(status, given);
  };
  const { vendor, operator } = await jobOn("2031-02-20", "delivered", { bid: { amount: 10 } });
  await jobOn("2031-03-04", "delivered", { vendor, operator, request: { description: "Gift order" } });
  const pedal = await server.operator({ business_name: "Pedal Post" });
  await jobOn("2031-03-12", "failed", { vendor, operator: pedal, request: { description: "Proofs" } });
  const late = await server.job("in_transit", {
    vendor,
    operator: pedal,
    request: { description: "Display stand" },
    bid: { amount: 42 },
  });
  server.clock.advance(3 * HOUR + 11 * MINUTE);
  await server.drive(pedal, late.request, "delivered");
  await jobOn("2031-04-02", "delivered", { vendor, operator });
  return vendor;
}

test("a bookkeeper closes last month against the history and the export", async ({ server, open }) => {
  const page = await open(await threeMonths(server), "/vendor/metrics");
  await page.getByRole("radio", { name: "Month" }).click();
  await expectAccessible(page);
  await screenshot(page, "metrics-period");
  await button(page, "March 2031").click();
  await page.reload();
  await expect(button(page, "Total spend: £60.50, 2 jobs, up £50.50")).toBeVisible();
  await expect(rows(page)).toHaveText([
    /Display stand£42.00.*12 min late/,
    /Proofs—.*Failed/,
    /Gift order£18.50.*On time/,
  ]);

  const exported = async (name: string) => {
    const [download] = await Promise.all([page.waitForEvent("download"), button(page, name).click()]);
    const lines: Record<string, string>[] = parse(await readFile(await download.path()), {
      bom: true,
      columns: true,
    });
    return [download.suggestedFilename(), ...lines.map((line) => line.Spend)];
  };
  const month = ["history-2031-03-01-to-2031-03-31.csv", "42.00", "", "18.50"];
  expect(await exported("Export CSV")).toEqual(month);

  await button(page, "10–16 Mar 2031: 1 job delivered, 1 late").click();
  await expect(rows(page)).toHaveText([/Display stand/]);
  await screenshot(page, "metrics-week");
  // The export above the figures stays the whole month's.
  expect(await exported("Export CSV")).toEqual(month);
  expect(await exported("Export these rows")).toEqual([
    "history-2031-03-10-to-2031-03-16-filtered.csv",
    "42.00",
  ]);
  await button(page, /^Aire Valley Vans: 1 job, 100% on time/).click();
  await expect(rows(page)).toHaveText([/Gift order/]);
  await page.getByRole("searchbox").fill("pedal");
  await button(page, "Clear the filters").click();
  await page.getByRole("radio", { name: "Failed" }).click();
  await expect(rows(page)).toHaveText([/Proofs/]);

  await page.getByRole("radio", { name: "Mar 2031" }).click();
  await page.getByLabel("Last day").fill("2031-02-27");
  await button(page, "Show these dates").click();
  await expect(page.getByText("The last day cannot be before the first.")).toBeVisible();
  await page.getByLabel("First day").fill("2031-02-20");
  await button(page, "Show these dates").click();
  await expect(button(page, /^Total spend: £10.00/)).toBeVisible();
});

test("a record leads to a rating, once, and to a receipt", async ({ server, open }) => {
  const { vendor, operator, request } = await server.job("delivered");
  await operator.ok(routes.rate, { params: { id: request.id }, body: { stars: 5, comment: "Well packed" } });
  const page = await open(vendor, "/vendor/metrics");
  await rows(page).click();
  await expect(page.getByText(/2 h 59 min early/)).toBeVisible();
  await expect(page.getByText("Well packed")).toBeVisible();
  await expect(page.getByRole("heading", { name: "1 bid" })).toBeVisible();
  await expectAccessible(page);

  await button(page, "Rate").click();
  await button(page, "Send rating").click();
  await expect(page.getByText("Choose 1 to 5 stars.")).toBeVisible();
  await page.getByRole("radio", { name: "4 stars" }).click();
  await field(page, "Comment").fill("Rang ahead");
  await expectAccessible(page);
  await screenshot(page, "rate");
  await button(page, "Send rating").click();
  await expect(page.getByRole("img", { name: "4 of 5 stars" })).toBeVisible();
  await expect(button(page, "Rate")).toBeHidden();

  await page.context().addInitScript(() => {
    window.print = () => void (top!.document.body.dataset.printed = document.body.textContent);
  });
  await button(page, "Receipt").click();
  await expect(page.locator("body")).toHaveAttribute(
    "data-printed",
    new RegExp(`Proof of delivery\\s+${request.reference}`),
  );
});

test("the longest receipt, in any script, prints on one page", async ({ server, page }) => {
  const fill = (words: string, length: number) => words.repeat(length).slice(0, length);
  const korean = { business_name: fill("한빛 서점 주식회사 ", 100), display_name: fill("김민준", 100) };
  const arabic = { business_name: fill("شركة النقل السريع ", 100), display_name: fill("نور حداد ", 100) };
  const address = fill("서울특별시 종로구 세종대로 ", 300);
  const { vendor, request } = await server.job("delivered", {
    vendor: await server.vendor(korean),
    operator: await server.operator(arabic),
    request: {
      pickup_address: address,
      dropoff_address: address,
      description: fill("책\n", 300),
      recipient_name: korean.display_name,
    },
  });
  await page.setContent((await vendor.call(routes.receipt, { params: { id: request.id } })).text);
  for (const format of ["A4", "Letter"]) {
    const pdf = await page.pdf({
      format,
      path: process.env.SCREENSHOTS && `${process.env.SCREENSHOTS}/receipt-${format}.pdf`,
    });
    expect(pdf.toString("latin1").match(/\/Type \/Page\b/g)).toHaveLength(1);
  }
});

test("a deep history is not read again at each event, and is fresh on coming back up", async ({
  server,
  open,
}) => {
  const vendor = await server.vendor();
  await vendor.ok(routes.postBatch, { body: { requests: Array(220).fill(server.requestBody()) } });
  await server.sql("update requests set status = 'cancelled', ended_at = created_at");
  const page = await open(vendor, "/vendor/metrics");
  const pagesRead = new Set<string>();
  let reads = 0;
  page.on("response", (answer) => answer.url().includes("cursor=") && pagesRead.add(answer.url()) && reads++);
  await rows(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    expect(pagesRead.size).toBe(4);
  }).toPass({ intervals: [100] });
  expect(await rows(page).count()).toBeLessThan(60);

  const readsBefore = reads;
  await server.job("delivered", { vendor, request: { description: "The newest" } });
  await expect(button(page, /^Total spend: £18.50/)).toBeAttached();
  expect(reads).toBe(readsBefore);
  await page.mouse.wheel(0, -100_000);
  await expect(rows(page).filter({ hasText: "The newest" })).toBeVisible();
});

import { readFile } from "node:fs/promises";
import type { Page } from "@playwright/test";
import iconv from "iconv-lite";
import { routes } from "@shared/contract";
import { csvOf, LINE } from "../support/spreadsheets";
import { expect, expectAccessible, screenshot, test } from "./support";
import { button, field } from "./support/onboarding";

async function chooseFile(page: Page, content: string | Uint8Array) {
  const chooser = page.waitForEvent("filechooser");
  await button(page, "Choose a file").click();
  await (await chooser).setFiles({ name: "july.csv", mimeType: "text/csv", buffer: Buffer.from(content) });
}

const line = (page: Page, number: number) => page.getByRole("group", { name: `Line ${number}`, exact: true });

async function post(page: Page, title: string) {
  await button(page, title).click();
  await button(page, "Post").click();
}

test("a Vendor previews a file, fixes one row, leaves one out, and is warned the second time", async ({
  server,
  open,
}) => {
  const vendor = await server.vendor();
  const page = await open(vendor, "/vendor/import");
  const times = { pickup_from: "04/07/2031 09:00", deliver_by: "04/07/2031 14:30" };
  const file = csvOf([
    { ...LINE, ...times, dropoff_address: "5 Stonegate, York", dropoff_lat: "", dropoff_lng: "" },
    { ...LINE, ...times, description: "Two chairs", recipient_phone: "12" },
    { ...LINE, ...times, description: "A lamp" },
  ]);
  await expectAccessible(page);
  await screenshot(page, "import-start");
  await chooseFile(page, file);

  await expect(line(page, 2)).toContainText("Fri 4 Jul 2031, 09:00 to 14:30");
  await expect(line(page, 2)).toContainText("centre of York");
  await expect(line(page, 3)).toContainText("Recipient phone: That is not a whole phone number.");
  await expectAccessible(page);
  await screenshot(page, "import-preview");

  await page.getByRole("radio", { name: "Month first" }).click();
  await expect(line(page, 2)).toContainText("Mon 7 Apr 2031");
  await page.getByRole("radio", { name: "Day first" }).click();

  await button(page, "Fix line 3").click();
  await expectAccessible(page);
  await screenshot(page, "import-fix");
  await field(page, "Recipient phone").fill("01632 960002");
  await button(page, "Save row").click();
  await expect(line(page, 3)).toContainText("+44 1632 960002");
  await button(page, "Leave out line 4").click();
  await post(page, "Post 2 requests");

  await expect(page.getByTestId("request-card")).toHaveCount(2);
  const { items } = await vendor.ok(routes.listRequests);
  expect(items.map(({ pickup_from }) => pickup_from)).toEqual(Array(2).fill("2031-07-04T08:00:00.000Z"));

  await page.goto("/vendor/import");
  await chooseFile(page, file);
  await expect(line(page, 2)).toContainText(/Already posted as \w{3}-\w{3}/);
  await post(page, "Post 1 request");
  // The row with the bad phone is still there to fix, and what was just posted cannot go twice.
  await expect(button(page, "Nothing ready to post")).toBeDisabled();
  await expect(line(page, 3)).toContainText("Needs fixing");
  await screenshot(page, "import-again");
});

test("pasted rows take the last pickup, a chosen size and time, and a column matched by hand", async ({
  server,
  open,
}) => {
  const vendor = await server.vendor();
  await server.post(vendor);
  const page = await open(vendor, "/vendor/import");
  await field(page, "Or paste rows").fill(
    "Address\tWho\tPhone\tItems\n5 Stonegate, York\tMo Khan\t01632 960003\tKeys",
  );
  await button(page, "Preview pasted rows").click();

  await expect(page.getByLabel("Default pickup address")).toHaveValue("4 Kirkgate, Leeds");
  await page.getByRole("button", { name: "Match columns" }).click();
  await page.getByRole("button", { name: "Who → Not used" }).click();
  await expectAccessible(page);
  await screenshot(page, "import-columns");
  await page.getByRole("radio", { name: "Recipient name" }).click();
  await button(page, "Use these columns").click();
  await expect(line(page, 2)).toContainText("Needs a default");
  await page.getByRole("radio", { name: "Small" }).click();
  await expect(line(page, 2)).toContainText("Ready");
  await page.getByLabel("Default pickup from").fill("2031-07-04T10:00");
  await expect(line(page, 2)).toContainText("10:00 to 12:00");
  await screenshot(page, "import-defaults");

  const asked = page.waitForEvent("dialog");
  await page.evaluate(() => void setTimeout(() => location.reload()));
  await (await asked).dismiss();
  await post(page, "Post 1 request");

  await expect(page.getByTestId("request-card")).toHaveCount(2);
  expect((await vendor.ok(routes.listRequests)).items[0]).toMatchObject({
    pickup_address: "4 Kirkgate, Leeds",
    pickup_precision: "exact",
    dropoff_precision: "city",
    recipient_name: "Mo Khan",
    pickup_from: "2031-07-04T09:00:00.000Z",
  });
});

test("a row that goes stale before it is posted stops them all, and is shown", async ({ server, open }) => {
  const vendor = await server.vendor();
  const page = await open(vendor, "/vendor/import");
  await chooseFile(
    page,
    csvOf([LINE, { ...LINE, description: "Soon", pickup_from: server.fromNow(20 * 60_000) }]),
  );
  await expect(button(page, "Post 2 requests")).toBeEnabled();
  server.clock.advance(10 * 60_000);
  await post(page, "Post 2 requests");

  await expect(line(page, 3)).toContainText("Choose a pickup at least 15 minutes from now.");
  expect((await vendor.ok(routes.listRequests)).items).toEqual([]);
});

test("a file in a chosen alphabet posts once, though the first answer is lost", async ({ server, open }) => {
  const vendor = await server.vendor();
  const page = await open(vendor, "/vendor/import", {
    tolerate: /ERR_FAILED/,
  });
  const polish = { ...LINE, description: "Książki", recipient_name: "Paweł Woźniak" };
  await chooseFile(page, iconv.encode(csvOf([polish]), "windows-1250"));
  await expect(page.getByText("The file is not saved as UTF-8")).toBeVisible();
  await page.getByRole("button", { name: /^Alphabet/ }).click();
  await screenshot(page, "import-alphabet");
  await page.getByRole("radio", { name: "Central European" }).click();
  await expect(line(page, 2)).toContainText("Paweł Woźniak");

  await page.route("**/requests/batch", async (route) => {
    await route.fetch();
    await route.abort();
  });
  await post(page, "Post 1 request");
  await expect(page.getByRole("dialog").getByRole("alert")).toBeVisible();
  await page.unroute("**/requests/batch");
  await button(page, "Post").click();
  await expect(page.getByText("1 request posted")).toBeVisible();
  expect((await vendor.ok(routes.listRequests)).items).toHaveLength(1);
});

test("the template downloads, and a file that cannot be read says why", async ({ server, open }) => {
  const page = await open(await server.vendor(), "/vendor/import");
  const download = page.waitForEvent("download");
  await page.getByRole("button", { name: "Download the template" }).click();
  const [headings = ""] = (await readFile(await (await download).path(), "utf8")).split("\n");
  expect(headings).toContain("Drop-off address");

  await chooseFile(page, headings);
  await expect(page.getByText("The file has headings but no rows under them.")).toBeVisible();
  await screenshot(page, "import-refused");
  await button(page, "Start again").click();
  await expect(button(page, "Choose a file")).toBeVisible();
});

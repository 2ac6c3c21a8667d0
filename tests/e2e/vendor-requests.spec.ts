import { routes } from "@shared/contract";
import { HOUR, MINUTE, SECOND } from "@shared/rules/time";
import { expect, expectAccessible, screenshot, test } from "./support";
import { button, field } from "./support/onboarding";
import { combobox, expectStep, postRequest } from "./support/posting";

test("Post again takes two taps, and a third only to replace a draft", async ({ server, open }) => {
  const vendor = await server.vendor();
  const photo_path = await server.upload(vendor);
  const { id } = await server.post(vendor, { photo_path, weight_kg: 1.25 });
  server.clock.advance(2 * HOUR);
  const page = await open(vendor, `/vendor/requests/${id}`);
  await button(page, "Post again").click();
  await expect(button(page, "Enlarge: Photo of the parcel")).toBeVisible();
  await button(page, "Post request").click();
  await expect(page.getByRole("heading", { name: "Open 1" })).toBeVisible();

  const [again, first] = (await vendor.ok(routes.listRequests)).items;
  const same =
    /^(pickup_(address|lat|lng|precision)|dropoff_|recipient_|size|weight|description|photo|budget)/;
  expect(again).toMatchObject(Object.fromEntries(Object.entries(first!).filter(([name]) => same.test(name))));
  expect(Date.parse(again!.deliver_by) - Date.parse(again!.pickup_from)).toBe(2 * HOUR);

  await page.getByRole("tab", { name: "Post" }).click();
  await combobox(page, "Drop-off address").fill("1 Half Typed St");
  await button(page, "Start from an earlier request").click();
  await expect(page.getByRole("dialog").getByTestId("request-card")).toHaveCount(2);
  await screenshot(page, "post-earlier");
  await page.getByRole("dialog").getByTestId("request-card").first().click();
  await button(page, "Replace").click();
  await expectStep(page, "Review");

  await button(page, "Discard the draft").click();
  await button(page, "Discard").click();
  await expect(combobox(page, "Drop-off address")).toHaveValue("");
});

test("an edit outlives a reload, and a bid that lands meanwhile stops the save", async ({ server, open }) => {
  const [vendor, operator] = await Promise.all([server.vendor(), server.operator()]);
  const request = await server.post(vendor);
  const page = await open(vendor, `/vendor/requests/${request.id}/edit`);
  await expect(button(page, "Save changes")).toBeDisabled();
  await button(page, "Change: Parcel").click();
  await field(page, "Description").fill("Three boxes of maps");
  await expect.poll(() => page.evaluate(() => localStorage.getItem("edit"))).toContain("maps");
  await page.reload();

  const bid = await server.bid(operator, request);
  await expect(page.getByText("A bid has come in.")).toBeVisible();
  await expect(field(page, "Description")).toHaveValue("Three boxes of maps");
  await button(page, "Back").click();
  await button(page, "Keep editing").click();
  await button(page, "Next").click();
  await expectStep(page, "Time and budget");
  await button(page, "Next").click();
  await expectStep(page, "Review");
  await expectAccessible(page);
  await screenshot(page, "edit-blocked");
  await expect(button(page, "Save changes")).toBeDisabled();

  await operator.ok(routes.withdrawBid, { params: { id: bid.id } });
  await vendor.ok(routes.editRequest, { params: { id: request.id }, body: { version: 1, budget: 30 } });
  await button(page, "Carry on").click();
  await button(page, "Save changes").click();
  await expect(page.getByText("Changes saved")).toBeVisible();
  await expect(page).toHaveURL(new RegExp(`${request.id}$`));
  expect(await server.detail(vendor, request)).toMatchObject({
    description: "Three boxes of maps",
    budget: 30,
    version: 3,
  });
  expect((await server.events(vendor, request)).at(-1)?.note).toBe("description");

  await button(page, "Edit").click();
  await button(page, "Change: Parcel").click();
  await field(page, "Description").fill("Second thoughts");
  await button(page, "Back").click();
  await button(page, "Discard").click();
  await button(page, "Edit").click();
  await expectStep(page, "Review");
  await expect(page.getByText("Second thoughts")).toHaveCount(0);
});

test("the Requests list groups, updates live, pages and searches", async ({ server, open }) => {
  const [vendor, operator] = await Promise.all([server.vendor(), server.operator()]);
  const expiring = (index: number) =>
    server.requestBody({
      description: `Old parcel ${index}`,
      bidding_closes_at: server.fromNow(11 * MINUTE),
    });
  await vendor.ok(routes.postBatch, {
    body: { requests: Array.from({ length: 25 }, (_, index) => expiring(index)) },
  });
  server.clock.advance(11 * MINUTE + SECOND);
  await server.job("in_transit", {
    vendor,
    operator,
    request: { description: "Display stand", recipient_name: "Zoë Müller" },
  });
  const page = await open(vendor);
  const cards = page.getByTestId("request-card");
  await expect(page.getByRole("heading", { name: "Under way 1" })).toBeVisible();

  const request = await server.post(vendor, { description: "Signed contract" });
  await expect(page.getByRole("heading", { name: "Open 1" })).toBeVisible();
  await server.bid(operator, request);
  await expect(cards.filter({ hasText: "Signed contract" })).toContainText(/1 bid.*Accept by/);
  await expect(page.getByRole("heading", { name: "Ended" })).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, "requests");

  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByText("Old parcel 0", { exact: true })).toBeInViewport({ timeout: 500 });
  }).toPass();

  await page.getByRole("radio", { name: "Under way" }).click();
  await expect(cards).toHaveText([/Display stand/]);
  await page.getByRole("radio", { name: "All" }).click();
  await page.getByRole("searchbox").fill("zoe mull");
  await expect(cards).toHaveText([/Display stand/]);
  await page.getByRole("searchbox").fill("nothing like it");
  await expect(page.getByText("No request matches")).toBeVisible();
  // What was just posted is not hidden by the old search.
  await postRequest(page, { description: "Fresh parcel" });
});

import type { Page } from "@playwright/test";
import sharp from "sharp";
import { routes } from "@shared/contract";
import { MINUTE } from "@shared/rules/time";
import { expect, test } from "./support";
import { button, field, signIn } from "./support/onboarding";
import * as posting from "./support/posting";

/** Stored on its side, as a phone held upright stores it: red is the top once it is turned. */
async function addSidewaysPhoto(page: Page) {
  const red = { create: { width: 1200, height: 1800, channels: 3, background: "red" } } as const;
  const buffer = await sharp(red)
    .extend({ right: 1200, background: "blue" })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  const chooser = page.waitForEvent("filechooser");
  await button(page, "Choose a photo from the library").click();
  await (await chooser).setFiles({ name: "parcel.jpg", mimeType: "image/jpeg", buffer });
}

test("a draft and its photo survive a restart, and the photo arrives small and upright", async ({
  server,
  open,
}) => {
  const vendor = await server.vendor();
  const page = await open(vendor, posting.POST, {
    tolerate: /ERR_FAILED/,
  });
  await posting.fillRoute(page);
  await posting.next(page);
  await posting.fillParcel(page);
  await page.route("**/photos", (route) => route.abort());
  await addSidewaysPhoto(page);
  await expect(posting.alerts(page)).toContainText("The photo did not upload");

  await page.reload();
  await expect(field(page, "Description")).toHaveValue(posting.PARCEL.description);
  await expect(button(page, "Enlarge: Photo")).toBeVisible();
  await expect(posting.alerts(page)).toContainText("The photo did not upload");
  await page.unroute("**/photos");
  await button(page, "Retry the upload").click();
  await expect(page.getByText("Photo uploaded.")).toBeVisible();
  await posting.look(page, "post-photo");
  await posting.next(page);
  await posting.expectStep(page, "Time and budget");
  await posting.next(page);
  await button(page, "Post request").click();
  await expect(page.getByTestId("request-card")).toBeVisible();

  const [request] = await posting.posted(vendor);
  expect(request).toMatchObject({
    recipient_name: posting.PARCEL.recipient,
    dropoff_address: posting.PARCEL.dropoff,
  });
  const { bytes } = await vendor.call(routes.getPhoto, { params: { path: request!.photo_path! } });
  const { data, info } = await sharp(bytes).raw().toBuffer({ resolveWithObject: true });
  expect([info.width, info.height, data[0]! > 200, data.at(-1)! > 200]).toEqual([1200, 1600, true, true]);
});

test("a double tap, and a retry after a lost answer and a restart, post once", async ({ server, open }) => {
  const vendor = await server.vendor();
  const page = await open(vendor, posting.POST, {
    tolerate: /ERR_FAILED/,
  });
  await posting.fillWizard(page);
  await page.route("**/requests", async (route) => {
    await route.fetch();
    await route.abort();
  });
  await button(page, "Post request").dblclick();
  await expect(posting.alerts(page)).toContainText("Not confirmed");
  await expect(button(page, "Change: Parcel")).toBeDisabled();

  await page.unroute("**/requests");
  // By now the times are stale, so only the stored call itself can still succeed.
  server.clock.advance(20 * MINUTE);
  await page.reload();
  await button(page, "Try again").dblclick();
  await expect(page.getByText(/^Posted /)).toBeVisible();
  expect(await posting.posted(vendor)).toHaveLength(1);
});

test("offline, the form can be filled in but not posted", async ({ server, open }) => {
  const vendor = await server.vendor();
  const page = await open(vendor, posting.POST);
  await posting.expectStep(page, "Route");
  await page.goOffline();
  await posting.fillWizard(page);
  await expect(page.getByText("This can be sent once you are back online")).toBeVisible();
  await expect(page.getByText("Not looked up yet")).toHaveCount(2);
  await posting.look(page, "post-offline");
  await expect(button(page, "Post request")).toBeDisabled();

  await page.goOnline();
  await expect(page.getByText("the centre of Bradford")).toBeVisible();
  expect(await posting.posted(vendor)).toEqual([]);
  await button(page, "Post request").click();
  await expect(page.getByTestId("request-card")).toBeVisible();
});

test("a draft and its photo leave the device with the account", async ({ server, open }) => {
  const [vendor, other] = await Promise.all([server.vendor(), server.vendor()]);
  const page = await open(vendor, posting.POST);
  await posting.fillRoute(page);
  await posting.next(page);
  await addSidewaysPhoto(page);
  await expect(page.getByText("Photo uploaded.")).toBeVisible();
  const keptPhotos = async () => {
    const saved = JSON.stringify(await page.context().storageState({ indexedDB: true }));
    return new Set(saved.match(/[\da-f-]{36}\.jpg/g)).size;
  };
  expect(await keptPhotos()).toBe(1);

  await page.getByRole("tab", { name: "Account" }).click();
  await button(page, "Sign out").click();
  await page.getByRole("dialog").getByRole("button", { name: "Sign out" }).click();
  await signIn(page, other.email);
  await page.getByRole("tab", { name: "Post" }).click();
  await expect(posting.combobox(page, "Drop-off address")).toHaveValue("");
  await expect(posting.combobox(page, "Pickup address")).toHaveValue("");
  expect(await keptPhotos()).toBe(0);
});

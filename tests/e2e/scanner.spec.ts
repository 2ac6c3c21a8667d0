import type { Locator } from "@playwright/test";
import { rename, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import sharp from "sharp";
import { routes } from "@shared/contract";
import { LEEDS } from "../support/world";
import { expect, expectAccessible, screenshot, test } from "./support";
import { findChromium } from "./support/chromium";
import { enterCode, expectStep, savedForOffline, takeProofPhoto } from "./support/job-run";
import { button } from "./support/onboarding";

const VIEW = join(tmpdir(), `courier-camera-${process.pid}.mjpeg`);

test.use({
  serviceWorkers: "allow",
  launchOptions: {
    executablePath: findChromium(),
    args: ["--use-fake-device-for-media-stream", `--use-file-for-fake-video-capture=${VIEW}`],
  },
});
test.afterAll(() => rm(VIEW, { force: true }));

/** Chromium's fake camera reads its file each time it is opened, and crashes if that file changes under it. */
async function holdUp(picture: Buffer) {
  await sharp(picture)
    .resize(400)
    .rotate(8, { background: "white" })
    .resize(640, 480, { fit: "contain", background: "gray" })
    .jpeg()
    .toFile(`${VIEW}.next`);
  await rename(`${VIEW}.next`, VIEW);
}

test("QR codes are scanned and proved with no signal, and the wrong one spends no try", async ({
  server,
  open,
}) => {
  const { vendor, operator, request } = await server.job("awarded");
  const other = await server.job("awarded", { vendor, operator });
  const picture = (qr: Locator) => qr.screenshot({ animations: "disabled" });
  const door = await open(null, request.delivery_pass_url);
  const onPass = async (url?: string) => (
    await door.goto(url!),
    picture(door.getByRole("img", { name: /for the courier to scan/ }))
  );
  const shop = await open(vendor, `/vendor/requests/${request.id}`);
  await button(shop, "Show the pickup QR").click();
  await expectAccessible(shop);
  const pickupQr = await picture(shop.getByRole("img", { name: "QR of the pickup code" }));

  const page = await open(operator, `/operator/jobs/${request.id}`, {
    at: LEEDS,
    permissions: ["camera", "geolocation"],
  });
  await savedForOffline(page, request.reference);
  await savedForOffline(page, other.request.reference);
  await page.goOffline();
  await page.reload();
  await button(page, "Arrived at pickup").click();

  for (const [url, verdict] of [
    [other.request.pickup_pass_url, `That QR is for another job: ${other.request.reference}.`],
    [request.delivery_pass_url, "That is this job's delivery QR, not its pickup QR."],
  ] as const) {
    await holdUp(await onPass(url));
    await button(page, "Scan QR instead").click();
    await expect(page.getByText(verdict)).toBeVisible();
    await screenshot(page, "scanner");
    await button(page, "Type the code").click();
  }
  await holdUp(pickupQr);
  await button(page, "Scan QR instead").click();
  await expect(page.getByText("Pickup code verified.")).toBeVisible();
  await button(page, "Start trip").click();
  await takeProofPhoto(page);

  // The phone has only the old code's hash, so the new QR is as good as a typed code.
  const replaced = await vendor.ok(routes.replaceCode, {
    params: { id: request.id },
    body: { handover: "delivery" },
  });
  await holdUp(await onPass(replaced.delivery_pass_url));
  await button(page, "Scan QR instead").click();
  await expectStep(page, "Saved, not verified");

  await page.goOnline();
  await expectStep(page, "Delivered");
  const { handover } = await server.detail(vendor, request);
  expect([handover?.pickup.attempts_left, handover?.delivery.attempts_left]).toEqual([5, 5]);
});

test("with the camera denied, the scanner says so and typing still works", async ({ server, open }) => {
  const { operator, request } = await server.job("awarded");
  const page = await open(operator, `/operator/jobs/${request.id}`, { at: LEEDS });
  await button(page, "Skip to the pickup code").click();
  await button(page, "Scan QR instead").click();
  await expect(page.getByText(/^The camera (is not allowed|would not start)/)).toBeVisible();
  await button(page, "Type the code").click();
  await enterCode(page, "Pickup", request.pickup_code);
  await expectStep(page, "Parcel on board");
});

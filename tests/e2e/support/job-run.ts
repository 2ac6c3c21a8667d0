import { expect, type Page } from "@playwright/test";
import { photoBytes } from "../../support/world";
import { button, field } from "./onboarding";

/** The card that holds Job run's one next action. */
export const nextStep = (page: Page) => page.getByTestId("next-step");

export const offlineBanner = (page: Page) => page.getByRole("status").filter({ hasText: "Offline ·" });

export async function enterCode(
  page: Page,
  handover: "Pickup" | "Delivery" | "New pickup" | "New delivery",
  code: string | undefined,
) {
  await field(page, `${handover} code`).pressSequentially(code!);
}

export async function takeProofPhoto(page: Page) {
  const [chooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    button(page, "Take proof photo").click(),
  ]);
  await chooser.setFiles({ name: "proof.jpg", mimeType: "image/jpeg", buffer: await photoBytes(640, 480) });
}

/** From an awarded job's Job run screen, with location allowed, up to and including the delivery code. */
export async function runJob(page: Page, codes: { pickup_code?: string; delivery_code?: string }) {
  await button(page, "Arrived at pickup").click();
  await enterCode(page, "Pickup", codes.pickup_code);
  await button(page, "Start trip").click();
  await takeProofPhoto(page);
  await enterCode(page, "Delivery", codes.delivery_code);
}

export async function expectStep(page: Page, title: string) {
  await expect(nextStep(page).getByRole("heading", { name: title, exact: true })).toBeVisible({
    timeout: 20_000,
  });
}

/** Waits until the app's files and the job are on the device, so that a cold start needs no connection. */
export async function savedForOffline(page: Page, reference: string) {
  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.waitForFunction((wanted) => {
    const { queries } = JSON.parse(localStorage.getItem("query-cache") ?? "null")?.clientState ?? {
      queries: [],
    };
    return queries.some(
      ({ state: { data } }: { state: { data: { reference?: string; handover?: unknown } } }) =>
        data.reference === wanted && data.handover,
    );
  }, reference);
}

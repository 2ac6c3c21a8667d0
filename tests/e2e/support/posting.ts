import { expect, type Page } from "@playwright/test";
import { routes } from "@shared/contract";
import type { User } from "../../support/world";
import { expectAccessible, screenshot } from "./checks";
import { button, field } from "./onboarding";

export const PARCEL = {
  pickup: "4 Kirkgate, Leeds",
  dropoff: "12 Dock Rd, Bradford",
  recipient: "Noor Haddad",
  phone: "01632 960001",
  description: "Two boxes of books",
  budget: "25",
};

export const POST = "/vendor/post";

export const posted = async (vendor: User) => (await vendor.ok(routes.listRequests)).items;
export const next = (page: Page) => button(page, "Next").click();
export const alerts = (page: Page) => page.getByRole("alert");

export async function look(page: Page, name: string) {
  await expectAccessible(page);
  await screenshot(page, name);
}

export const combobox = (page: Page, name: string) => page.getByRole("combobox", { name, exact: true });

export const expectStep = (page: Page, name: "Route" | "Parcel" | "Time and budget" | "Review") =>
  expect(page.getByRole("heading", { name: `${name}, step` })).toBeVisible();

export async function fillRoute(page: Page, { pickup, dropoff, recipient, phone } = PARCEL) {
  await combobox(page, "Pickup address").fill(pickup);
  await combobox(page, "Drop-off address").fill(dropoff);
  await combobox(page, "Recipient's name").fill(recipient);
  await field(page, "Recipient's phone").fill(phone);
}

export async function fillParcel(page: Page, { description } = PARCEL) {
  await page.getByRole("radio", { name: /^Medium/ }).click();
  await field(page, "Description").fill(description);
}

/** From the wizard's first step to Review, with the times that it proposes. */
export async function fillWizard(page: Page, changes: Partial<typeof PARCEL> = {}) {
  const parcel = { ...PARCEL, ...changes };
  await fillRoute(page, parcel);
  await next(page);
  await fillParcel(page, parcel);
  await next(page);
  await field(page, "Budget").fill(parcel.budget);
  await next(page);
  await expectStep(page, "Review");
}

/** From any of a Vendor's tabs. Ends on the Requests list, and gives the new request's card. */
export async function postRequest(page: Page, changes: Partial<typeof PARCEL> = {}) {
  await page.getByRole("tab", { name: "Post" }).click();
  await fillWizard(page, changes);
  await button(page, "Post request").click();
  const card = page
    .getByTestId("request-card")
    .filter({ hasText: changes.description ?? PARCEL.description });
  await expect(card).toBeVisible();
  return card;
}

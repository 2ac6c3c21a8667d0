import { expect, type Page } from "@playwright/test";
import { randomUUID } from "node:crypto";
import { PASSWORD } from "../../support/world";

export const button = (page: Page, name: string | RegExp) => page.getByRole("button", { name, exact: true });
export const field = (page: Page, name: string) => page.getByRole("textbox", { name, exact: true });

export async function signIn(page: Page, email: string, password = PASSWORD) {
  await field(page, "E-mail").fill(email);
  await field(page, "Password").fill(password);
  await button(page, "Sign in").click();
}

/** From the sign-in screen to a role's first tab, through the screens alone. */
export async function signUp(page: Page, role: "Vendor" | "Operator", business: string) {
  await button(page, "New here? Create an account").click();
  await expect(button(page, "Create account")).toBeVisible();
  await field(page, "E-mail").fill(`${randomUUID()}@example.com`);
  await field(page, "Password").fill(PASSWORD);
  await button(page, "Create account").click();
  await button(page, new RegExp(`^${role}`)).click();
  await field(page, "Your name").fill("Sam Okafor");
  await page.getByRole("textbox", { name: /^Business/ }).fill(business);
  await field(page, "Base city").fill("Leeds");
  await field(page, "Phone").fill("01632 960123");
  if (role === "Operator") await page.getByRole("radio", { name: "Van" }).click();
  await button(page, "Finish").click();
  await expect(page.getByRole("tab", { name: "Account" })).toBeVisible();
}

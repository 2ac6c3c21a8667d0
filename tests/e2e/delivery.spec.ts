import type { Page } from "@playwright/test";
import { expect, test } from "./support";
import { expectStep, runJob } from "./support/job-run";
import { button, field, signUp } from "./support/onboarding";
import { PARCEL, postRequest } from "./support/posting";

async function bid(operator: Page, amount: string) {
  await operator.reload();
  await operator.getByTestId("request-card").filter({ hasText: PARCEL.description }).click();
  await field(operator, "Amount").fill(amount);
  await button(operator, "Place bid").click();
}

async function readCode(vendor: Page, name: string) {
  return (await vendor
    .getByRole("group", { name })
    .getByText(/^\d{4}$/)
    .textContent())!;
}

test("a Vendor and two Operators go from sign-up to a delivery through the screens alone", async ({
  open,
}) => {
  test.slow();
  const at = { lat: 53.8, lng: -1.55 };
  const [vendor, winner, loser] = [
    await open(null),
    await open(null, "/", { at }),
    await open(null, "/", { at }),
  ];
  await signUp(vendor, "Vendor", "Kirkgate Books");
  await signUp(winner, "Operator", "Aire Valley Vans");
  await signUp(loser, "Operator", "Pedal Post");

  await (await postRequest(vendor)).click();
  await expect(vendor.getByText("No bids yet")).toBeVisible();
  await bid(loser, "21");
  await bid(winner, "18.50");
  await expect(vendor.getByRole("group", { name: /^Bid by/ })).toHaveText([/Aire Valley Vans/, /Pedal Post/]);

  await button(vendor, /^Accept £18.50 from/).click();
  await button(vendor, "Accept £18.50").click();
  const codes = {
    pickup_code: await readCode(vendor, "Pickup code"),
    delivery_code: await readCode(vendor, "Delivery code"),
  };
  await expect(button(loser, "Back to the Marketplace")).toBeVisible();

  await button(winner, "Open job").click();
  await runJob(winner, codes);
  await expectStep(winner, "Delivered");
  await expect(vendor.getByTestId("request-card").last()).toContainText("Delivered");
  await button(vendor, "View record").click();
  await expect(button(vendor, /Enlarge: Proof photo/)).toBeVisible();
});

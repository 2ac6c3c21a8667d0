import type { Page } from "@playwright/test";
import type { TestServer } from "../../support/server";

export const requestCard = (page: Page) => page.getByTestId("request-card").filter({ visible: true });
export const bidRow = (page: Page, business: string) =>
  page.getByRole("group", { name: `Bid by ${business}` });

/** An open request with bids of £18.50, £21.00 and £27.00. */
export async function threeBids(server: TestServer) {
  const vendor = await server.vendor();
  const request = await server.post(vendor);
  const bidder = async (
    business_name: string,
    vehicle_type: string,
    amount: number,
    minutes: number,
    note?: string,
  ) => {
    const operator = await server.operator({ business_name, vehicle_type });
    const delivery_eta = server.fromNow(minutes * 60_000);
    return { operator, bid: await server.bid(operator, request, { amount, delivery_eta, note }) };
  };
  const dearest = await bidder("Northline", "car", 27, 200);
  const lowest = await bidder("Aire Valley Vans", "van", 18.5, 125, "I pass your door at two.");
  const fastest = await bidder("Pedal Post", "bike", 21, 110);
  return { vendor, request, lowest, fastest, dearest, path: `/vendor/requests/${request.id}` };
}

import { screen } from "@testing-library/react-native";
import { routes } from "@shared/contract";
import { eventually, launch, see, tap, type } from "./support/app";
import { deliverFixes, device, fixAt } from "./support/device";
import { server } from "./support/outside";

const PASSWORD = "correct horse battery";

async function signUp(role: "Vendor" | "Operator") {
  await launch(null);
  await tap("New here? Create an account");
  await see("Join Courier");
  await type("E-mail", `${role}@example.com`);
  await type("Password", PASSWORD);
  await tap("Create account");
  await tap(new RegExp(`^${role}`));
  await type("Your name", "Sam Okafor");
  await type(/^Business/, "Okafor and Daughters");
  await type("Base city", "Leeds");
  await type("Phone", "01632 960123");
  if (role === "Operator") await tap("Van", "radio");
  await tap("Finish");
}

test("a Vendor signs up, posts, accepts a bid, follows the parcel and rates the courier", async () => {
  await signUp("Vendor");
  await tap("Post a request");
  await type("Pickup address", "4 Kirkgate, Leeds");
  await type("Drop-off address", "12 Dock Rd, Bradford");
  await type("Recipient's name", "Noor Haddad");
  await type("Recipient's phone", "01632 960001");
  await tap("Next");
  await tap(/^Medium/, "radio");
  await type("Description", "A box of maps");
  await tap("Take a photo with the camera");
  await screen.findByLabelText("Remove the photo");
  await tap("Next");
  await type("Budget", "25");
  await tap("Next");
  await tap("Post request");
  await tap(/A box of maps/);
  await see("No bids yet");

  const operator = await server.operator();
  const [listing] = (await operator.ok(routes.marketplace)).items;
  expect(await server.detail(operator, listing!)).toMatchObject({
    description: "A box of maps",
    budget: 25,
    photo_path: expect.any(String),
  });
  await server.bid(operator, listing!, { amount: 18.5 });
  await tap(/^Accept £18.50 from Aire Valley Vans/);
  await tap("Accept £18.50");
  await see("Pickup code");

  // The courier knows only what the Vendor's screen shows.
  const [pickup_code, delivery_code] = screen
    .getAllByLabelText(/^\d \d \d \d$/)
    .map(({ props }) => props.children);
  await server.drive(operator, { ...(await server.detail(operator, listing!)), pickup_code }, "in_transit");
  await tap("Track");
  await see(/without a Google Maps key/);
  await operator.ok(routes.postPings, {
    body: {
      pings: [
        { lat: listing!.dropoff_lat + 0.018, lng: listing!.dropoff_lng, recorded_at: server.fromNow(0) },
      ],
    },
  });
  await see("About 2.0 km");

  await server.drive(operator, { ...(await server.detail(operator, listing!)), delivery_code }, "delivered");
  await tap("Back");
  await tap(/^Rate/);
  await tap("5 stars", "radio");
  await tap("Send rating");
  await eventually(async () => expect((await operator.ok(routes.getProfile)).rating_avg).toBe(5));
});

test("an Operator signs up, bids, wins, and delivers against both codes while sharing location", async () => {
  const vendor = await server.vendor();
  const request = await server.post(vendor, { description: "A signed contract" });
  const params = { id: request.id };
  await signUp("Operator");
  await tap(/A signed contract/);
  await type("Amount", "12,50");
  await tap("Place bid");
  await see("Bid placed");

  const [bid] = (await vendor.ok(routes.listRequestBids, { params })).items;
  expect(bid!.amount).toBe(12.5);
  const { pickup_code, delivery_code } = await server.accept(vendor, bid!);
  await tap("Open job");
  await tap("Arrived at pickup");
  await tap("Continue");
  await type("Pickup code", pickup_code!);
  await tap("Start trip");

  await eventually(async () => expect((await server.detail(vendor, request)).status).toBe("in_transit"));
  await eventually(() => expect(device.runningTasks.size).toBe(1));
  await deliverFixes(fixAt({ lat: 53.795, lng: -1.65 }));
  await eventually(async () =>
    expect((await vendor.ok(routes.getLocation, { params })).ping).toMatchObject({ lat: 53.795, lng: -1.65 }),
  );

  await tap("Take proof photo");
  await type("Delivery code", delivery_code!);
  await screen.findByRole("button", { name: "Back to jobs" });
  await eventually(async () =>
    expect(await server.detail(vendor, request)).toMatchObject({
      status: "delivered",
      proof_photo_path: expect.any(String),
    }),
  );
  await eventually(() => expect(device.runningTasks.size).toBe(0));
  expect(device.pickers).toEqual(["camera"]);
  await eventually(() => expect([...device.files].filter((uri) => uri.includes("documents"))).toEqual([]));

  await tap("Back to jobs");
  await tap("Metrics", "tab");
  await see("£12.50");
});

import { fireEvent, screen } from "@testing-library/react-native";
import Constants from "expo-constants";
import { routes } from "@shared/contract";
import { launch, see, tap, type } from "./support/app";
import { server } from "./support/outside";

test("a tap on Google's map makes a pin exact only once it shows streets", async () => {
  jest.replaceProperty(Constants.expoConfig!.extra!, "hasMapsKey", true);
  await launch(await server.vendor(), "courier://vendor/post");
  await type("Pickup address", "4 Kirkgate, Leeds");
  fireEvent(screen.getByLabelText("Pickup address"), "blur");
  await see(/on the centre of Leeds/);
  const map = () => screen.getByLabelText("Map");
  const press = (action?: string) =>
    fireEvent(map(), "press", {
      nativeEvent: { action, coordinate: { latitude: 53.7966, longitude: -1.5403 } },
    });

  press();
  await see(/This pin is approximate/);
  fireEvent(map(), "mapLoaded");
  press("marker-press");
  await see(/This pin is approximate/);
  press();
  await see(/This pin is exact/);
  expect(screen.getByLabelText("Pickup pin")).toHaveProp("coordinate", {
    latitude: 53.7966,
    longitude: -1.5403,
  });
});

test("pasted rows are previewed and posted", async () => {
  const vendor = await server.vendor();
  await launch(vendor, "courier://vendor/import");
  const rows = [
    ["From", "To", "Name", "Phone", "Size", "Items", "Pickup from", "Deliver by"],
    ["4 Kirkgate, Leeds", "5 Stonegate, York", "Zoë", "01632 960003", "S", "Keys", "tomorrow 14:00", "16:00"],
  ];
  await type("Or paste rows", rows.map((cells) => cells.join("\t")).join("\n"));
  await tap("Preview pasted rows");
  await tap("Post 1 request");
  await tap("Post");
  await see("1 request posted");
  expect((await vendor.ok(routes.listRequests)).items).toMatchObject([{ recipient_name: "Zoë" }]);
});

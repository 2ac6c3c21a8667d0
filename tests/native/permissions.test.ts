import { act, screen } from "@testing-library/react-native";
import { Linking, Platform } from "react-native";
import { routes } from "@shared/contract";
import { askLocationAccess, readLocationAccess } from "@/platform/location";
import { eventually, launch, see, tap, type } from "./support/app";
import { device, handlers } from "./support/device";
import { server } from "./support/outside";

test("location that was allowed only once is asked for again, where the system allows that", async () => {
  device.asked.add("location");
  device.denies.add("location");
  expect(await readLocationAccess()).toBe(Platform.OS === "android" ? "undetermined" : "denied");
  await askLocationAccess();
  expect(await readLocationAccess()).toBe("denied");
});

test("with location denied, the Marketplace works from the base city and the trip cannot start", async () => {
  device.denies.add("location");
  const { vendor, operator } = await server.job("picked_up");
  await server.post(vendor, { description: "A pallet of tiles" });
  await launch(operator);
  await tap("Use my location");
  await see(/Location is off/);
  await see(/^Distances are from Leeds/);
  await see("A pallet of tiles");

  await tap(/^Jobs/, "tab");
  await tap(/Two boxes of books/);
  expect(await screen.findByRole("button", { name: "Start trip" })).toBeDisabled();
  await tap("Open settings");
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(device.runningTasks.size).toBe(0);
});

test("with the camera denied, the proof is an existing photo and the code is typed", async () => {
  device.denies.add("camera");
  const { vendor, operator, request } = await server.job("in_transit");
  await launch(operator, `courier://operator/jobs/${request.id}`);
  await tap("Take proof photo");
  await tap("Scan QR instead");
  await see(/The camera is not allowed/);
  await tap("Type the code");
  await type("Delivery code", request.delivery_code!);
  await eventually(async () => expect((await server.detail(vendor, request)).status).toBe("delivered"));
  expect(device.pickers).toEqual(["library"]);
});

test("with notifications denied, an alert is a banner in the app", async () => {
  device.denies.add("notifications");
  const [vendor, operator] = [await server.vendor(), await server.operator()];
  const request = await server.post(vendor);
  await launch(vendor, "courier://vendor/alerts");
  await see("No alerts yet");
  await tap("Back");

  await server.bid(operator, request);
  const [alert] = (await vendor.ok(routes.listAlerts)).items;
  await tap(alert!.title);
  await see("Aire Valley Vans");
  expect(device.notifications).toEqual([]);
  expect((await vendor.ok(routes.getProfile)).push_id).toBeNull();
});

test("with notifications allowed, an alert is a notification, and a tap on it opens the request", async () => {
  const { vendor, operator, request } = await server.job("awarded");
  await launch(operator);
  await screen.findByRole("button", { name: "Alerts, 1 unread" });
  await eventually(async () =>
    expect((await operator.ok(routes.getProfile)).push_id).toBe(`local:${Platform.OS}`),
  );

  await vendor.ok(routes.cancelRequest, { params: { id: request.id }, body: { reason: "<b>Sold</b> out" } });
  await eventually(() => expect(device.notifications).toHaveLength(1));
  const [notification] = device.notifications;
  expect(notification!.body).toContain(Platform.OS === "android" ? "&lt;b>Sold" : "<b>Sold");
  expect(notification!.android?.smallIcon).toBe("location_foreground_service_icon");
  await act(async () => handlers.notification!({ type: 1, detail: { notification } }));
  await see("The sender cancelled");

  device.channelBlocked = true;
  await server.job("awarded", { operator });
  await see((await operator.ok(routes.listAlerts)).items[0]!.title);
  expect(device.notifications).toHaveLength(1);
});

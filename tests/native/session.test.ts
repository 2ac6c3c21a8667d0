import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen } from "@testing-library/react-native";
import axios from "axios";
import { useMarketplaceFilters } from "@/stores/marketplace-filters";
import { usePreferences } from "@/stores/preferences";
import { eventually, launch, see, tap, type } from "./support/app";
import { device, handlers } from "./support/device";
import { server } from "./support/outside";

const stored = async () => JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

test("the server's address can be changed at sign-in, and a link then opens its screen", async () => {
  const { vendor, request } = await server.job("awarded");
  const elsewhere = server.url.replace("127.0.0.1", "localhost");
  await launch(null, `courier://vendor/requests/${request.id}`);
  await tap(`Server: ${server.url}`);
  await type("Server address", "not an address");
  await tap("Use this server");
  await see(/Enter an address like/);
  await type("Server address", `${elsewhere}/welcome`);
  await tap("Use this server");
  await see(`Server: ${elsewhere}`);

  await type("E-mail", vendor.email);
  await type("Password", "correct horse battery");
  await tap("Sign in");
  await see("Pickup code");
  expect(await stored()).toContain(elsewhere);
  act(() => void usePreferences.setState({ serverUrl: null }));
});

test("the token is only in the keychain, and signing out clears the phone", async () => {
  const { operator, request } = await server.job("in_transit");
  device.asked.add("location");
  await launch(operator, `courier://operator/jobs/${request.id}`);
  await tap("Take proof photo");
  await see("Enter delivery code");
  await eventually(async () => expect(await stored()).toContain(request.reference));
  expect(await stored()).not.toContain(operator.token);
  expect([...device.keychain.values()]).toEqual([operator.token]);
  expect(device.runningTasks.size).toBe(1);

  await tap("Back");
  await tap("Marketplace", "tab");
  await tap("25 km", "radio");
  await eventually(async () => expect(await AsyncStorage.getItem("marketplace-filters")).toContain(":25"));
  await tap("Account", "tab");
  await tap("Sign out");
  await see("Sign out?");
  fireEvent.press(screen.getAllByRole("button", { name: /^Sign out/ }).at(-1)!);
  await see("New here? Create an account");
  await eventually(async () =>
    expect(await stored()).not.toMatch(new RegExp(`${operator.id}|${request.id}`)),
  );
  expect(useMarketplaceFilters.getState().radius_km).toBe(10);
  expect(device.keychain.size).toBe(0);
  expect(device.runningTasks.size).toBe(0);
  expect([...device.files]).toEqual([]);
});

test("without a network the banner shows and bidding is off, until the server answers again", async () => {
  // An outage also takes the answers that are on their way.
  let outage = false;
  axios.interceptors.response.use((answer) => (outage ? Promise.reject(new Error("Network Error")) : answer));
  const request = await server.post(await server.vendor());
  await launch(await server.operator(), `courier://operator/requests/${request.id}`);
  await screen.findByRole("button", { name: "Place bid", disabled: false });

  outage = true;
  act(() => handlers.network.forEach((tell) => tell({ isConnected: false })));
  await see(/^Offline/);
  expect(screen.getByRole("button", { name: "Place bid" })).toBeDisabled();

  // Android does not always tell of the network's return.
  outage = false;
  await screen.findByRole("button", { name: "Place bid", disabled: false });
  expect(screen.queryByText(/^Offline/)).toBeNull();
});

import {
  act,
  cleanupAsync,
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
} from "@testing-library/react-native";
import { Linking } from "react-native";
import "@/index";
import { App } from "@/App";
import { queryClient } from "@/lib/query-client";
import { checkLocation } from "@/stores/location-access";
import { beginSession, endSession } from "@/stores/session";
import type { User } from "../../support/world";
import { resetDevice } from "./device";

configure({ asyncUtilTimeout: 20_000 });

/** Starts the app, signed in as `user` or signed out, and from `link` if one is given. */
export async function launch(user: User | null, link: string | null = null) {
  if (user) await beginSession({ token: user.token, profile: user.profile });
  // A real start reads this afresh.
  await checkLocation();
  jest.mocked(Linking.getInitialURL).mockResolvedValue(link);
  render(<App />);
}

/** Waits for a control to be there and enabled, then presses it. */
export async function tap(name: string | RegExp, role = "button") {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function type(label: string | RegExp, text: string) {
  const input = await screen.findByLabelText(label);
  fireEvent(input, "focus");
  fireEvent.changeText(input, text);
}

export const see = async (text: string | RegExp) => (await screen.findAllByText(text))[0]!;

/** Retries until `check` stops throwing. */
export const eventually = (check: () => unknown) => waitFor(check, { interval: 100 });

let complaints: jest.SpyInstance;

beforeEach(() => {
  complaints = jest.spyOn(console, "error").mockImplementation(() => undefined);
});

afterEach(async () => {
  await cleanupAsync();
  await act(endSession);
  queryClient.clear();
  resetDevice();
  // A real server answers when it likes, and not only inside `act`.
  const faults = complaints.mock.calls.filter(([message]) => !/\bact\(/.test(String(message)));
  complaints.mockRestore();
  expect(faults).toEqual([]);
});

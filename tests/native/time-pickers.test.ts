import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { launch, see, tap } from "./support/app";
import { server } from "./support/outside";

/** Turns the phone's own picker to a wall-clock time, and gives the one that it opened on. */
async function pick(wall: string) {
  const chosen = new Date(`${wall}Z`);
  if (Platform.OS === "ios") {
    const wheel = screen.UNSAFE_getByProps({ mode: "datetime", timeZoneName: "UTC" });
    const opening: Date = wheel.props.value;
    fireEvent(wheel, "valueChange", {}, chosen);
    await tap("Done");
    return opening;
  }
  const dialogs = jest.mocked(DateTimePickerAndroid.open).mock.calls;
  for (const [index, mode] of ["date", "time"].entries()) {
    const [dialog] = dialogs[index]!;
    expect(dialog).toMatchObject({ mode, timeZoneName: "UTC" });
    act(() => dialog.onValueChange?.({ nativeEvent: { timestamp: chosen.getTime(), utcOffset: 0 } }, chosen));
  }
  return dialogs[0]![0].value;
}

test("the phone's picker shows and sets times in the profile's zone", async () => {
  const vendor = await server.vendor({ time_zone: "Asia/Kathmandu" });
  const request = await server.post(vendor, { deliver_by: "2150-03-17T08:15:00Z" });
  await launch(vendor, `courier://vendor/requests/${request.id}/edit`);
  await tap("Change: Time and budget");
  await see("Kathmandu time");
  await tap("Deliver by");
  expect(await pick("2150-03-18T00:30")).toEqual(new Date("2150-03-17T14:00Z"));
  await tap("Next");
  await tap("Save changes");
  await see("Changes saved");
  expect(await server.detail(vendor, request)).toMatchObject({ deliver_by: "2150-03-17T18:45:00.000Z" });
});

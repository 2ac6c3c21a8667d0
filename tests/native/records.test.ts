import { act, screen } from "@testing-library/react-native";
import { endSession } from "@/stores/session";
import { launch, eventually, tap } from "./support/app";
import { device } from "./support/device";
import { server } from "./support/outside";

test("the export, a proof photo and a receipt come as files, which signing out removes", async () => {
  const { operator, request } = await server.job("delivered");
  await launch(operator, "courier://operator/metrics");
  await tap("Export CSV");
  await eventually(() => expect(device.shared).toEqual([expect.stringMatching(/history-.*\.csv$/)]));
  expect(Buffer.from(device.texts.get(device.shared[0]!)!).toString()).toContain(request.reference);

  await tap(/^Two boxes of books/);
  // Android's Image drops a source's headers, so it could not have fetched the photo itself.
  const { uri: photo } = (await screen.findByLabelText(/^Proof/)).props.source;
  expect(Buffer.from(device.texts.get(photo)!).subarray(0, 2).toString("hex")).toBe("ffd8");
  await tap("Receipt");
  await eventually(() => expect(device.shared[1]).toContain(`receipt-${request.reference}.pdf`));
  expect(device.printed).toEqual([expect.stringContaining("Proof of delivery")]);
  expect(device.files).toEqual(new Set([...device.shared, photo]));

  await act(endSession);
  expect([...device.files]).toEqual([]);
});

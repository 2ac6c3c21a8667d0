import sharp from "sharp";
import { expect, test } from "vitest";
import { routes } from "@shared/contract";
import { DAY } from "@shared/rules/time";
import { purgeOldData } from "../../server/services/schedule";
import { serverForFile } from "../support/file-server";
import { photoBytes, type User } from "../support/world";

const server = await serverForFile();
const vendor = await server.vendor();
const upload = (file: Uint8Array | string) => vendor.call(routes.uploadPhoto, { file });
const statusFor = async (viewer: User, path: string | null) =>
  (await viewer.call(routes.getPhoto, { params: { path: path! } })).status;

test("a photo is turned upright, shrunk and stripped of its metadata", async () => {
  const sideways = await sharp(await photoBytes(4000, 2000))
    .withExif({ IFD0: { Make: "A phone" } })
    .withMetadata({ orientation: 6 })
    .toBuffer();
  const { bytes } = await vendor.call(routes.getPhoto, { params: (await upload(sideways)).body });
  const stored = await sharp(bytes).metadata();
  expect(stored).toMatchObject({ format: "jpeg", width: 800, height: 1600 });
  expect(stored.exif).toBeUndefined();
});

test("only a whole JPEG, PNG or WebP of sane size is taken", async () => {
  const jpeg = await photoBytes(600, 400);
  for (const format of ["png", "webp"] as const)
    expect((await upload(await sharp(jpeg).toFormat(format).toBuffer())).status).toBe(201);
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  for (const file of [svg, "", jpeg.subarray(0, 300), await sharp(jpeg).tiff().toBuffer()])
    expect((await upload(file)).error?.fields).toHaveProperty("file");
  expect((await upload(Buffer.alloc(10 * 1024 * 1024 + 1))).error).toMatchObject({
    code: "too_large",
    message: expect.stringContaining("10 MB"),
  });
  expect((await upload(await photoBytes(8100, 8100))).error?.code).toBe("too_large");
});

test("the parcel photo is seen by whoever sees the request, and the proof by the two parties", async () => {
  const [operator, loser, otherVendor] = await Promise.all([
    server.operator(),
    server.operator(),
    server.vendor(),
  ]);
  const photo_path = await server.upload(vendor);
  expect(await statusFor(loser, photo_path)).toBe(404);
  await expect(server.post(otherVendor, { photo_path })).rejects.toThrow(/photo_path/);
  const request = await server.post(vendor, { photo_path });
  expect([await statusFor(loser, photo_path), await statusFor(otherVendor, photo_path)]).toEqual([200, 404]);

  await server.bid(loser, request);
  await server.drive(operator, await server.accept(vendor, await server.bid(operator, request)), "delivered");
  for (const path of [photo_path, (await server.detail(vendor, request)).proof_photo_path]) {
    expect(await Promise.all([vendor, operator, loser].map((viewer) => statusFor(viewer, path)))).toEqual([
      200, 200, 404,
    ]);
  }
});

test("uploads that no request shows are purged", async () => {
  const [unused, used, removed] = [
    await server.upload(vendor),
    await server.upload(vendor),
    await server.upload(vendor),
  ];
  const times = { pickup_from: server.fromNow(9 * DAY), deliver_by: server.fromNow(10 * DAY) };
  await server.post(vendor, { photo_path: used });
  const { id } = await server.post(vendor, { photo_path: removed, ...times });
  const purge = async () => {
    server.clock.advance(3 * DAY);
    await purgeOldData(server.context);
    return Promise.all([unused, used, removed].map((path) => statusFor(vendor, path)));
  };
  expect(await purge()).toEqual([404, 200, 200]);
  await vendor.ok(routes.editRequest, { params: { id }, body: { version: 1, photo_path: null } });
  expect(await purge()).toEqual([404, 200, 404]);
});

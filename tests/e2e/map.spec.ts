import type { Page } from "@playwright/test";
import sharp from "sharp";
import { routes } from "@shared/contract";
import { expect, expectAccessible, screenshot, test } from "./support";

const mapOn = (page: Page) => page.getByRole("group", { name: "Map", exact: true });
const marker = (page: Page, name: string) => mapOn(page).getByRole("img", { name, exact: true });

async function dragDropoffPin(page: Page, advice: string) {
  await page.getByLabel("Drop-off address").fill("12 Dock Rd, Bradford");
  await page.getByRole("option").first().click();
  await expect(page.getByText("This pin is on the centre of Bradford")).toContainText(advice);
  await marker(page, "Drop-off pin").hover();
  const before = (await marker(page, "Drop-off pin").boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(before.x + 60, before.y + 40, { steps: 4 });
  await page.mouse.up();
}

test("with no tiles the map names the towns around, and a dragged pin stays a guess", async ({
  server,
  open,
}) => {
  const page = await open(await server.vendor(), "/vendor/post");
  await dragDropoffPin(page, "address. Paste a pin");
  await expect(page.getByText("This pin is approximate")).toBeVisible();
  await expect(mapOn(page)).toContainText("Bradford");
  await expectAccessible(page);
  await screenshot(page, "map-pin");

  const address = page.getByLabel("Drop-off address");
  await address.fill("https://www.google.com/maps/@53.7985,-1.7468,17z");
  await expect(address).toHaveValue("");
  await address.pressSequentially("Unit 4");
  await expect(page.getByText("This pin is exact")).toBeVisible();
});

test.describe("with the host's tiles", () => {
  test.use({ serverOptions: { mapTileUrl: "/tiles/{z}/{x}/{y}.png", mapTileCredit: "© <b>Mapmakers</b>" } });

  test("the map credits them, and a dragged pin is exact", async ({ server, open }) => {
    const body = await sharp({ create: { width: 256, height: 256, channels: 3, background: "beige" } })
      .png()
      .toBuffer();
    const page = await open(await server.vendor(), "/vendor/post", {
      before: (blank) =>
        blank.context().route("**/tiles/**", (route) => route.fulfill({ body, contentType: "image/png" })),
    });
    await dragDropoffPin(page, "drag it to the door");
    await expect(page.getByText("© <b>Mapmakers</b>")).toBeVisible();
    await screenshot(page, "map-tiles");
    await expect(page.getByText("This pin is exact")).toBeVisible();
  });
});

test("a new position moves the courier's marker and leaves the pins where they are", async ({
  server,
  open,
}) => {
  const { vendor, operator, request } = await server.job("in_transit");
  const ping = (lng: number) => {
    server.clock.advance(30_000);
    return operator.ok(routes.postPings, {
      body: { pings: [{ lat: 53.8, lng, accuracy_m: 5, recorded_at: server.fromNow(0) }] },
    });
  };
  await ping(-1.58);
  const page = await open(vendor, `/vendor/requests/${request.id}/tracking`);
  await expect(mapOn(page)).toContainText("Leeds");
  const [pin, courier] = [
    await marker(page, "Pickup pin").boundingBox(),
    (await marker(page, "Courier").boundingBox())!,
  ];

  await ping(-1.68);
  await expect
    .poll(async () => (await marker(page, "Courier").boundingBox())!.x)
    .toBeLessThan(courier.x - 20);
  expect(await marker(page, "Pickup pin").boundingBox()).toEqual(pin);
  await screenshot(page, "map-live");
  for (let step = 0; step < 4; step++) await page.getByRole("button", { name: "Zoom out" }).click();
  await expect(mapOn(page)).toContainText("Liverpool");
  await screenshot(page, "map-far");
});

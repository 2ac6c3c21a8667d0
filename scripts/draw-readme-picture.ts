// Makes docs/screens.png from the built web app and the demo's data: `npm run picture`.
import { chromium, type Browser, type Page } from "@playwright/test";
import sharp from "sharp";
import { routes } from "@shared/contract";
import { MINUTE } from "@shared/rules/time";
import { startDemo } from "../server/demo";
import { EMAILS, PASSWORD } from "../server/demo/cast";
import { packagePath } from "../server/paths";
import { findChromium } from "../tests/e2e/support/chromium";
import { signedIn } from "../tests/e2e/support/signed-in";
import { apiAt } from "../tests/support/api";
import { startServer, type TestServer } from "../tests/support/server";
import type { User } from "../tests/support/world";

const PHONE = { width: 390, height: 780 };
const GAP = 12;

interface Scene {
  user: User;
  path: string;
  ready(page: Page): Promise<unknown>;
  dark?: true;
}

async function signIn(server: TestServer, email: string): Promise<User> {
  const { token, profile } = await server.anonymous.ok(routes.signIn, {
    body: { email, password: PASSWORD },
  });
  if (!profile) throw new Error("The demo's account has no profile.");
  return { ...apiAt(server.url, token), id: profile.id, email, token, profile };
}

async function arrange(server: TestServer): Promise<Scene[]> {
  const [vendor, operator] = await Promise.all([
    signIn(server, EMAILS.vendor),
    signIn(server, EMAILS.operator),
  ]);
  const open = await server.post(vendor);
  await server.bid(operator, open);
  for (const [business_name, vehicle_type, amount, minutes] of [
    ["Calder Cycles", "bike", 21, 95],
    ["Wharfe Cars", "car", 27, 200],
  ] as const) {
    await server.bid(await server.operator({ business_name, vehicle_type }), open, {
      amount,
      delivery_eta: server.fromNow(minutes * MINUTE),
    });
  }
  const { request: job } = await server.job("awarded", {
    vendor,
    operator,
    request: { description: "Proof copies", size: "S" },
  });
  await server.move(operator, job, { step: "arrived" });
  const seeing = (text: string | RegExp) => (page: Page) => page.getByText(text).first().waitFor();
  return [
    { user: vendor, path: `/vendor/requests/${open.id}`, ready: seeing("Calder Cycles") },
    { user: vendor, path: `/vendor/requests/${job.id}`, ready: seeing("Delivery code") },
    { user: operator, path: `/operator/jobs/${job.id}`, ready: seeing("Arrived at pickup") },
    { user: operator, path: "/operator/metrics", ready: seeing("Jobs per week"), dark: true },
  ];
}

async function shoot(browser: Browser, url: string, { user, path, ready, dark }: Scene): Promise<Buffer> {
  const page = await browser.newPage({
    viewport: PHONE,
    colorScheme: dark ? "dark" : "light",
    locale: "en-GB",
    timezoneId: user.profile.time_zone,
    permissions: ["geolocation"],
    storageState: signedIn(url, user),
  });
  await page.goto(url + path, { waitUntil: "networkidle" });
  await ready(page);
  return page.screenshot({ animations: "disabled" });
}

async function main(): Promise<void> {
  const server = await startServer();
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    await (await startDemo(server.context, console.error)).stop();
    const shots = [];
    for (const scene of await arrange(server)) shots.push(await shoot(browser, server.url, scene));
    await sharp(shots, { join: { across: shots.length, shim: GAP, background: "darkgray" } })
      .png({ palette: true })
      .toFile(packagePath("docs/screens.png"));
  } finally {
    await browser.close();
    await server.close();
  }
}

void main();

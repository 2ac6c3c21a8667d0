import {
  test as base,
  expect,
  type BrowserContextOptions,
  type ConsoleMessage,
  type Page,
} from "@playwright/test";
import { require as requireTypeScript } from "tsx/cjs/api";
import type * as Support from "../../support/server";
import type { User } from "../../support/world";
import { startRelay } from "./relay";
import { signedIn } from "./signed-in";

export { expect };
export { expectAccessible, screenshot } from "./checks";

// Playwright's own loader cannot run the server's `import.meta`.
const { startServer }: typeof Support = requireTypeScript("../../support/server.ts", __filename);

interface OpenOptions extends BrowserContextOptions {
  /** Where the device is, with location allowed. */
  at?: { lat: number; lng: number };
  /** Runs before the first load, as `page.clock.install` must. */
  before?: (page: Page) => Promise<unknown>;
  /** Console errors that this test causes on purpose. */
  tolerate?: RegExp;
}

/** One person's browser. */
export type Device = Page & {
  /** No network: the browser knows it, and every connection is cut. */
  goOffline(): Promise<void>;
  /** The network is up, but the server is out of reach. */
  loseServer(): void;
  goOnline(): Promise<void>;
};

interface Fixtures {
  serverOptions: Support.ServerOptions;
  /** The real server with an empty database, and its clock. */
  server: Support.TestServer;
  /** Opens the app at `path` in a new context, signed in as `user` or signed out. */
  open: (
    user: Pick<User, "token" | "profile"> | null,
    path?: string,
    options?: OpenOptions,
  ) => Promise<Device>;
}

/** Chromium logs every answer that is not a success, though a refusal is the app working. */
const REFUSAL = /^Failed to load resource: the server responded with a status of 4/;
const NO_WORKER = "Service Worker registration blocked by Playwright";
const LOST_CONNECTION = /^Failed to load resource: net::|^WebSocket connection to/;

/** A test fails if a page throws, logs an error, or asks anything of another host. */
export const test = base.extend<Fixtures>({
  serverOptions: [{}, { option: true }],

  async server({ serverOptions }, provide) {
    const server = await startServer({ source: "borrowed", ...serverOptions });
    await provide(server);
    await server.close();
  },

  async open({ browser, server }, provide) {
    const faults: string[] = [];
    const closers: (() => unknown)[] = [];

    await provide(async (user, path = "/", { at, before, tolerate, ...options } = {}) => {
      const relay = await startRelay(server.url);
      const context = await browser.newContext({
        baseURL: relay.url,
        ...(user && { storageState: signedIn(relay.url, user) }),
        ...(at && { permissions: ["geolocation"], geolocation: { latitude: at.lat, longitude: at.lng } }),
        ...options,
      });
      closers.push(() => context.close(), relay.close);

      let wasCut = false;
      const expected = (text: string) =>
        REFUSAL.test(text) ||
        text === NO_WORKER ||
        (wasCut && LOST_CONNECTION.test(text)) ||
        tolerate?.test(text);
      context.on("console", (message: ConsoleMessage) => {
        const loud = message.type() === "error" || message.type() === "warning";
        if (loud && !expected(message.text()))
          faults.push(`Console: ${message.text()} (${message.location().url})`);
      });
      context.on("weberror", (thrown) => faults.push(`Thrown: ${thrown.error().stack}`));
      context.on("request", (request) => {
        const { protocol, origin } = new URL(request.url());
        if (protocol.startsWith("http") && ![relay.url, server.url].includes(origin))
          faults.push(`Another host: ${request.url()}`);
      });

      const page = await context.newPage();
      await before?.(page);
      await page.goto(path);

      const loseServer = () => {
        wasCut = true;
        relay.setCut(true);
      };
      return Object.assign(page, {
        loseServer,
        async goOffline() {
          wasCut = true;
          await context.setOffline(true);
          loseServer();
        },
        async goOnline() {
          relay.setCut(false);
          await context.setOffline(false);
        },
      });
    });

    const found = [...faults];
    for (const close of closers) await close();
    expect(found).toEqual([]);
  },
});

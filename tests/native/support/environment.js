const { TestEnvironment } = require("jest-environment-node");
const { require: requireTypeScript } = require("tsx/cjs/api");
const ws = require("ws");

const { startServer } = requireTypeScript("../../support/server.ts", module.filename);
const { photoBytes } = requireTypeScript("../../support/world.ts", module.filename);

/** Node throws an error that nobody listens for, where a phone only closes the socket. */
class WebSocket extends ws.WebSocket {
  constructor(url) {
    super(url);
    this.on("error", () => undefined);
  }
}

/** Runs the real server beside each test file, outside Jest's sandbox, whose modules are React Native's. */
module.exports = class extends TestEnvironment {
  customExportConditions = ["require", "react-native"];

  async setup() {
    await super.setup();
    // The app's timers, such as the cache's week-long ones, end with the app.
    this.timers = [];
    this.global.setTimeout = (...given) => {
      this.timers.push(setTimeout(...given));
      return this.timers.at(-1);
    };
    this.server = await startServer({ source: "borrowed" });
    this.global.outside = { server: this.server, photo: await photoBytes(), WebSocket, FormData, Blob };
  }

  async teardown() {
    await this.server?.close();
    this.timers.forEach(clearTimeout);
    await super.teardown();
  }
};

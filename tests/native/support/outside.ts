import type { TestServer } from "../../support/server";

declare global {
  var outside: {
    server: TestServer;
    photo: Uint8Array<ArrayBuffer>;
    WebSocket: typeof WebSocket;
    FormData: typeof FormData;
    Blob: typeof Blob;
  };
}

/** The real server, shared by the tests of one file. */
export const { server } = outside;

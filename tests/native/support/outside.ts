import type { World } from "../../support/world";

declare global {
  var outside: {
    server: World;
    photo: Uint8Array<ArrayBuffer>;
    WebSocket: typeof WebSocket;
    FormData: typeof FormData;
    Blob: typeof Blob;
  };
}

/** The real server, shared by the tests of one file. */
export const { server } = outside;

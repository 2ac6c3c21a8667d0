import type { Build } from "./build";

export const build: Build = { serverUrl: window.location.origin, canChangeServer: false };

import { fileURLToPath } from "node:url";

/** A file of the package. This module runs from `server/` or bundled in `dist/`, both one folder down. */
export function packagePath(relative: string): string {
  return fileURLToPath(new URL(`../${relative}`, import.meta.url));
}

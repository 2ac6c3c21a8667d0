import { build } from "esbuild";
import { basename } from "node:path";
import manifest from "../../package.json";
import { packagePath } from "../../server/paths";
import { filesIn } from "../run";

export async function buildServer(): Promise<void> {
  const workers = filesIn(packagePath("server")).filter((file) => file.endsWith("-worker.ts"));
  await build({
    entryPoints: [
      { in: packagePath("server/index.ts"), out: "courier" },
      ...workers.map((file) => ({ in: file, out: basename(file, ".ts") })),
    ],
    outdir: packagePath("dist"),
    outExtension: { ".js": ".mjs" },
    tsconfig: packagePath("server/tsconfig.json"),
    bundle: true,
    // What is not installed with the server is bundled, such as CommonJS whose exports Node cannot name.
    external: Object.keys(manifest.dependencies),
    platform: "node",
    format: "esm",
    target: "node20",
  });
}

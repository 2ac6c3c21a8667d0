import { parseArgs } from "node:util";
import { findChromium } from "../tests/e2e/support/chromium";
import { findPostgres } from "../tests/support/postgres";
import { runTool } from "./run";

const { values: flags, positionals: only } = parseArgs({
  allowPositionals: true,
  options: { complete: { type: "boolean" } },
});

/** Whether it passed, or why it was skipped. */
type Outcome = boolean | string;

const vitest = (project: string): boolean => runTool("vitest", ["run", "--project", project]);
const playwright = (...args: string[]): boolean => runTool("@playwright/test", args, { bin: "playwright" });

const STEPS: Record<string, () => Outcome> = {
  format: () => runTool("prettier", ["--check", ".", "--log-level", "warn"]),
  lint: () => runTool("eslint", [".", "--max-warnings", "0"]),
  types: () =>
    [".", "server", "tests", "tests/native"]
      .map((project) => runTool("typescript", ["-p", project], { bin: "tsc" }))
      .every(Boolean),
  unused: () => runTool("knip", []),
  unit: () => vitest("unit"),
  embedded: () => vitest("embedded"),
  postgres: () => (findPostgres() ? vitest("postgres") : "PostgreSQL is not installed"),
  phones: () => runTool("jest", []),
  browser: () => (findChromium() !== undefined || playwright("install", "chromium")) && playwright("test"),
};

const unknown = only.filter((name) => !(name in STEPS));
if (unknown.length > 0) {
  console.error(`There is no step "${unknown.join(", ")}". Choose from ${Object.keys(STEPS).join(", ")}.`);
  process.exit(2);
}

const results = Object.entries(STEPS)
  .filter(([name]) => only.length === 0 || only.includes(name))
  .map(([name, run]) => {
    console.log(`\n== ${name}`);
    const started = Date.now();
    return { name, outcome: run(), seconds: Math.round((Date.now() - started) / 1000) };
  });

console.log("");
for (const { name, outcome, seconds } of results) {
  const verdict =
    typeof outcome === "string" ? `SKIPPED: ${outcome}` : `${outcome ? "passed" : "FAILED"} in ${seconds} s`;
  console.log(`${name.padEnd(10)}${verdict}`);
}
if (results.some(({ outcome }) => (flags.complete ? outcome !== true : outcome === false)))
  process.exitCode = 1;

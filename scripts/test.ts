import { parseArgs } from "node:util";
import { findChromium } from "../tests/e2e/support/chromium";
import { findPostgres } from "../tests/support/postgres";
import { runTool } from "./run";

/** Whether it passed, or why it was skipped. */
type Outcome = boolean | string;
type Step = () => Promise<Outcome>;

const check = (name: string, args: string[], bin = name): Promise<boolean> =>
  runTool(name, args, { bin, quiet: true });
const vitest = (project: string): Promise<boolean> => runTool("vitest", ["run", "--project", project]);
const playwright = (...args: string[]): Promise<boolean> =>
  runTool("@playwright/test", args, { bin: "playwright" });

async function checkTypes(): Promise<boolean> {
  const passes: boolean[] = [];
  for (const project of [".", "server"]) passes.push(await check("typescript", ["-p", project], "tsc"));
  return passes.every(Boolean);
}

/** The steps of a stage run together. A check keeps to one core, and a test runner uses them all. */
const STAGES: Record<string, Step>[] = [
  {
    format: () => check("prettier", ["--check", ".", "--log-level", "warn"]),
    lint: () => check("eslint", [".", "--max-warnings", "0"]),
    types: checkTypes,
    unused: () => check("knip", []),
  },
  { unit: () => vitest("unit") },
  { embedded: () => vitest("embedded") },
  { postgres: async () => (findPostgres() ? vitest("postgres") : "PostgreSQL is not installed") },
  { phones: () => runTool("jest", []) },
  {
    browser: async () =>
      (findChromium() !== undefined || (await playwright("install", "chromium"))) && playwright("test"),
  },
];

async function run([name, step]: [string, Step]): Promise<{ outcome: Outcome; summary: string }> {
  console.log(`== ${name}`);
  const started = Date.now();
  const outcome = await step();
  const seconds = Math.round((Date.now() - started) / 1000);
  const verdict =
    typeof outcome === "string" ? `SKIPPED: ${outcome}` : `${outcome ? "passed" : "FAILED"} in ${seconds} s`;
  return { outcome, summary: `${name.padEnd(10)}${verdict}` };
}

async function main(only: string[], complete = false): Promise<number> {
  const names = STAGES.flatMap(Object.keys);
  const unknown = only.filter((name) => !names.includes(name));
  if (unknown.length > 0) {
    console.error(`There is no step "${unknown.join(", ")}". Choose from ${names.join(", ")}.`);
    return 2;
  }
  const results = [];
  for (const stage of STAGES) {
    const chosen = Object.entries(stage).filter(([name]) => only.length === 0 || only.includes(name));
    results.push(...(await Promise.all(chosen.map(run))));
  }
  console.log(`\n${results.map(({ summary }) => summary).join("\n")}`);
  return results.some(({ outcome }) => (complete ? outcome !== true : outcome === false)) ? 1 : 0;
}

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { complete: { type: "boolean" } },
});
void main(positionals, values.complete).then((status) => (process.exitCode = status));

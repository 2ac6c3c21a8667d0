#!/usr/bin/env node
import { resolve } from "node:path";
import { parseArgs } from "node:util";
import { HELP } from "./commands/help";
import { restore } from "./commands/restore";
import { serve } from "./commands/serve";
import { runAnywhere, type Outcome } from "./commands/tasks";
import { showProgress } from "./commands/terminal";
import { HostError, reasonOf } from "./host-error";
import { databaseSource, readSettings } from "./settings";

const USAGE: Record<string, string> = {
  serve: "serve [--memory] [--demo]",
  backup: "backup FILE",
  restore: "restore FILE",
  verify: "verify",
  "reset-password": "reset-password EMAIL",
};

async function run(args: string[]): Promise<Outcome> {
  const { values: flags, positionals } = parseArgs({ args, strict: false });
  const [command, ...operands] = positionals;
  if (flags.help || flags.h || !command || command === "help") return { ok: true, lines: [HELP] };

  const usage = Object.hasOwn(USAGE, command) ? USAGE[command] : undefined;
  if (!usage) throw new HostError(`There is no command "${command}". See courier --help.`);
  const knownFlags = Object.entries(flags).every(
    ([flag, value]) => value === true && usage.includes(`[--${flag}]`),
  );
  if (!knownFlags || operands.length !== (/[A-Z]$/.test(usage) ? 1 : 0))
    throw new HostError(`Usage: courier ${usage}`);

  const settings = readSettings(process.env);
  const source = databaseSource(settings);
  const [operand = ""] = operands;
  const progress = showProgress();
  switch (command) {
    case "backup":
      return runAnywhere(source, { name: command, file: resolve(operand) }, progress);
    case "restore":
      return restore(source, resolve(operand), progress);
    case "verify":
      return runAnywhere(source, { name: command }, progress);
    case "reset-password":
      return runAnywhere(source, { name: command, email: operand }, progress);
    default:
      await serve(settings, flags.memory || flags.demo ? { memory: true } : source, Boolean(flags.demo));
      return { ok: true, lines: ["Stopped."] };
  }
}

run(process.argv.slice(2)).then(
  ({ ok, lines }) => {
    console.log(lines.join("\n"));
    process.exitCode = ok ? 0 : 1;
  },
  (error) => {
    console.error(`courier: ${reasonOf(error)}`);
    process.exit(1);
  },
);

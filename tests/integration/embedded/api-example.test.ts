import { execFile } from "node:child_process";
import { readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { promisify } from "node:util";
import { expect, test } from "vitest";
import { ERROR_STATUS } from "@shared/contract/errors";
import { packagePath } from "../../../server/paths";
import { serverForFile } from "../../support/file-server";
import { scratchFolder } from "../../support/scratch";
import { photoBytes } from "../../support/world";

const server = await serverForFile();
const page = await readFile(packagePath("docs/api.md"), "utf8");
const block = (language: string) => page.split("```" + language + "\n")[1]!.split("```")[0]!;

test("the API page's example prints what the page says", async () => {
  const cwd = scratchFolder();
  await writeFile(join(cwd, "delivery.mjs"), block("js"));
  await writeFile(join(cwd, "proof.jpg"), await photoBytes());
  const { stdout } = await promisify(execFile)(process.execPath, ["delivery.mjs"], {
    cwd,
    env: { COURIER_URL: server.url },
  });
  expect(stdout).toBe(block("text"));
});

test("the API page lists every error code", () => {
  expect(Object.keys(ERROR_STATUS).filter((code) => !page.includes(`\`${code}\``))).toEqual([]);
});

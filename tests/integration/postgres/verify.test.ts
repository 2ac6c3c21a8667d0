import { expect, inject, test } from "vitest";
import { serverForFile } from "../../support/file-server";
import { createDatabase } from "../../support/postgres";
import { runCourier } from "../../support/server-process";

const DATABASE_URL = await createDatabase(inject("postgresUrl")!);
const server = await serverForFile({ source: { url: DATABASE_URL } });

test("courier verify fails on an entry that was changed with the triggers off, and names it alone", async () => {
  const [{ request }] = await Promise.all([server.job("delivered"), server.job("delivered")]);
  await server.sql(`
    alter table status_events disable trigger all;
    update status_events set occurred_at = occurred_at - interval '1 hour'
    where request_id = '${request.id}' and kind = 'picked_up';
    alter table status_events enable trigger all`);

  const { code, stdout, stderr } = await runCourier(["verify"], { DATABASE_URL });
  expect(code).toBe(1);
  expect(stderr).toContain("Verifying: 2 of 2");
  expect(stdout.trim().split("\n")).toEqual([
    `Request ${request.reference} (${request.id}), entry 3 (picked_up): it does not match its hash.`,
    "Checked 10 entries of 2 requests: 1 log failed.",
  ]);
});

import { expect, inject, test } from "vitest";
import { disturbCluster, underLoad } from "../../support/faults/trials";
import { createDatabase, runSql } from "../../support/postgres";

test("two servers finish every delivery while each is killed and the database crashes", async () => {
  const outcome = await disturbCluster(24, 3, 1);
  expect(outcome).toMatchObject({ kills: 2, crashes: 1 });
  expect(outcome.deliveries).toBeGreaterThanOrEqual(24);
});

// Every write stores its outcome last, so all its other rows are there to be undone.
const FILL_DISK = `
  create function no_space() returns trigger language plpgsql as $$ begin raise disk_full; end $$;
  create trigger no_space before insert on write_outcomes execute function no_space()`;

test("a full disk gives 503 and leaves nothing half-written, and the server goes on once there is room", async () => {
  const url = await createDatabase(inject("postgresUrl"));
  const outcome = await underLoad({ source: { url } }, async (traffic) => {
    for (let round = 0; round < 3; round++) {
      await runSql(url, FILL_DISK);
      await traffic.see(8, "unavailable");
      await runSql(url, "drop function no_space cascade");
      await traffic.see(17, "acknowledged");
    }
  });
  expect(outcome.unanswered).toBe(0);
});

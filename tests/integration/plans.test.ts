import type { PoolClient } from "pg";
import { expect, test } from "vitest";
import { routes } from "@shared/contract";
import { checkLogs } from "../../server/storage/log-check";
import { serverForFile } from "../support/file-server";
import { LEEDS } from "../support/world";

const server = await serverForFile();

/** A busy minute can multiply these, before the database has looked at their size again. */
const FAST_GROWING = /^(write_outcomes|location_pings|one_ping_per_fix|notifications|rate_limits)/;

type Plan = Record<string, unknown> & { Plans?: Plan[] };

/** The tables and indexes that a plan reads with nothing to narrow them. */
function readWhole(plan: Plan): unknown[] {
  const scanned = plan["Node Type"] === "Seq Scan" ? plan["Relation Name"] : plan["Index Name"];
  return [...(scanned && !plan["Index Cond"] ? [scanned] : []), ...(plan.Plans ?? []).flatMap(readWhole)];
}

/** Each statement that the connection has prepared, with its plan. */
async function plansOn(connection: PoolClient) {
  const planOf = async ({ name, statement, count }: { name: string; statement: string; count: number }) => {
    const { rows } = await connection.query(
      `explain (format json) execute ${name}(${Array(count).fill("null")})`,
    );
    return [statement, rows[0]["QUERY PLAN"][0].Plan as Plan] as const;
  };
  return connection
    .query(
      "select quote_ident(name) as name, statement, cardinality(parameter_types) as count from pg_prepared_statements",
    )
    .then(({ rows }) => Promise.all(rows.map(planOf)))
    .finally(() => connection.release());
}

test("a statement planned while the tables are small reads no fast-growing one whole", async () => {
  const { vendor, operator, request } = await server.job("in_transit");
  await operator.ok(routes.postPings, { body: { pings: [{ ...LEEDS, recorded_at: server.fromNow(0) }] } });
  await server.job("delivered", { vendor, operator });
  for (const route of Object.values(routes).filter(({ method }) => method === "get")) {
    for (const user of [vendor, operator]) await user.call(route, { params: { id: request.id } });
  }
  await fetch(request.delivery_pass_url!);
  await server.sql("vacuum analyze");

  const { pool } = server.context.database.engine;
  const connections = await Promise.all(Array.from({ length: pool.idleCount || 1 }, () => pool.connect()));
  const plans = new Map((await Promise.all(connections.map(plansOn))).flat());

  expect(plans.size).toBeGreaterThan(30);
  const faults = [...plans].flatMap(([statement, plan]) =>
    readWhole(plan).map((name) => `${name}: ${statement}`),
  );
  expect(faults.filter((fault) => FAST_GROWING.test(fault))).toEqual([]);
});

test("checking the logs reads each request a few times, however many batches it takes", async () => {
  const requests = Array(1500).fill(server.requestBody());
  await (await server.vendor()).ok(routes.postBatch, { body: { requests } });
  await server.sql("analyze");
  const read = await server.context.database.transaction(async (tx) => {
    const soFar = async () => {
      const { rows } = await tx.$client.query(
        "select seq_tup_read + idx_tup_fetch as read from pg_stat_xact_user_tables where relname = 'requests'",
      );
      return Number(rows[0].read);
    };
    const before = await soFar();
    await checkLogs(tx, () => {});
    return (await soFar()) - before;
  });
  expect(read).toBeGreaterThan(requests.length);
  expect(read).toBeLessThan(4 * requests.length);
});

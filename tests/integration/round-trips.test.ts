import { expect, test } from "vitest";
import { serverForFile } from "../support/file-server";

const server = await serverForFile();

const divide = (by: number) =>
  server.context.database.db.$client.query({ name: "divide", text: "select 120 / $1::int as share" }, [by]);

test("statements that share a trip each get their own answer, and one that fails takes no other with it", async () => {
  const divisors = Array.from({ length: 30 }, (_, at) => at % 7);
  const results = await Promise.allSettled(divisors.map(divide));
  expect(
    results.map((result) =>
      result.status === "fulfilled" ? result.value.rows[0].share : result.reason.code,
    ),
  ).toEqual(divisors.map((by) => (by === 0 ? "22012" : 120 / by)));
  expect((await divide(4)).rows).toEqual([{ share: 30 }]);
});

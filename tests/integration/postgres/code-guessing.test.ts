import { expect, inject, onTestFinished, test } from "vitest";
import { apiAt } from "../../support/api";
import { createDatabase } from "../../support/postgres";
import { startServerProcess } from "../../support/server-process";
import { worldAt } from "../../support/world";

test("200 wrong codes sent at once through two servers get exactly five tries", async () => {
  const DATABASE_URL = await createDatabase(inject("postgresUrl")!);
  const servers = await Promise.all([
    startServerProcess({ DATABASE_URL }),
    startServerProcess({ DATABASE_URL }),
  ]);
  onTestFinished(async () => void (await Promise.all(servers.map((server) => server.stop()))));
  const world = worldAt(servers[0].url);
  const { vendor, operator, request } = await world.job("awarded");

  const guesses = Array.from({ length: 201 }, (_, index) => String(index).padStart(4, "0"))
    .filter((code) => code !== request.pickup_code)
    .slice(0, 200);
  const answers = await Promise.all(
    guesses.map((code, index) =>
      world.move(apiAt(servers[index % 2]!.url, operator.token), request, { step: "picked_up", code }),
    ),
  );

  const tried = answers.flatMap(({ error }) => error?.attempts_left ?? []);
  expect(tried.sort()).toEqual([0, 1, 2, 3, 4]);
  const locked = answers.filter(({ error }) => error?.code === "code_locked");
  expect(locked).toHaveLength(196);
  expect(new Set(locked.map(({ error }) => error?.locked_until)).size).toBe(1);

  const right = await world.move(operator, request, { step: "picked_up", code: request.pickup_code });
  expect(right.error?.code).toBe("code_locked");
  expect((await world.events(vendor, request)).map(({ kind }) => kind)).toEqual([
    "created",
    "awarded",
    "code_locked",
  ]);
});

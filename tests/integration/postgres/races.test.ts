import { afterAll, expect, inject, test } from "vitest";
import { createDatabase } from "../../support/postgres";
import { RACES } from "../../support/races/races";
import { openTrack } from "../../support/races/track";

const ROUNDS = 10;

const track = await openTrack(await createDatabase(inject("postgresUrl")!));
const lane = await track.lane(1);

afterAll(async () => {
  expect(await track.close()).toMatchObject({ illegal: [], deadlocks: 0, faults: [], verify: { code: 0 } });
});

test.each(Object.entries(RACES))("through two servers, %s always ends in a legal state", async (_, race) => {
  for (let round = 0; round < ROUNDS; round += race.every ?? 1) {
    expect(race.legal).toContain(await race.run(lane));
  }
});

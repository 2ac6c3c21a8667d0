import { expect, inject, test } from "vitest";
import { routes } from "@shared/contract";
import { serverForFile } from "../support/file-server";
import { fuzz } from "../support/fuzz/fuzz";
import { createDatabase } from "../support/postgres";
import { scratchFolder } from "../support/scratch";

const server = await serverForFile();

test("odd and malformed calls give no 500, crash or hang, within the memory cap", async () => {
  const cluster = inject("postgresUrl");
  const { statuses, breaches, faults } = await (cluster
    ? fuzz({ DATABASE_URL: await createDatabase(cluster) }, 1000, 1)
    : fuzz({ DATA_DIR: scratchFolder() }, 600, 2));

  expect({ breaches, faults }).toEqual({ breaches: {}, faults: [] });
  // Calls that were all turned away at the door would prove nothing.
  for (const status of [200, 201, 400, 404, 409, 422]) expect(statuses[status]).toBeGreaterThan(5);
});

test("a coordinate too close to zero for the database to compute with is zero", async () => {
  const [vendor, operator] = await Promise.all([server.vendor(), server.operator()]);
  const posted = await server.post(vendor, { pickup_lat: 5e-324, pickup_lng: -5e-324 });
  expect(posted).toMatchObject({ pickup_lat: 0, pickup_lng: 0 });

  const { items } = await operator.ok(routes.marketplace, { query: { lat: -5e-324, lng: 5e-324 } });
  expect(items).toMatchObject([{ id: posted.id }]);
});

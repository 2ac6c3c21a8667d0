import { expect, it } from "vitest";
import { routes } from "@shared/contract";
import { serverForFile } from "../support/file-server";

const server = await serverForFile();
const [inLeeds, inBoston] = [await server.vendor(), await server.vendor({ base_city: "Boston, MA" })];

it("resolves an address by the caller's base city, and keeps its text", async () => {
  const query = { q: "12 Mill Rd, Cambridge" };
  expect(await inLeeds.ok(routes.resolveAddress, { query })).toMatchObject({
    address: query.q,
    country: "GB",
    precision: "city",
  });
  expect(await inBoston.ok(routes.resolveAddress, { query })).toMatchObject({
    address: query.q,
    country: "US",
  });
  expect((await inBoston.ok(routes.searchAddresses, { query: { q: "Cambr" } })).items[0]?.region).toMatch(
    /Massachusetts/,
  );
});

it("answers “Address not found” rather than guess", async () => {
  const { status, error } = await inLeeds.call(routes.resolveAddress, {
    query: { q: "12 Dock Rd, Nowhereville" },
  });
  expect([status, error]).toEqual([404, { code: "address_not_found", message: "Address not found" }]);
});

it("gives a map the towns in its view", async () => {
  const { items } = await inLeeds.ok(routes.mapTowns, {
    query: { south: 53.9, west: -1.2, north: 54, east: -1 },
  });
  expect(items[0]?.name).toBe("York");
});

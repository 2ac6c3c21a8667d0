import { expect, test } from "vitest";
import { routes } from "@shared/contract";
import { checkLogs } from "../../server/storage/log-check";
import { serverForFile } from "../support/file-server";
import { PASSWORD } from "../support/world";

const server = await serverForFile();
const parties = { vendor: await server.vendor(), operator: await server.operator() };

async function faultsOf({ id }: { id: string }) {
  const { faults } = await checkLogs(server.context.database.db, () => {});
  return faults.filter((fault) => fault.includes(id));
}

/** As someone with the database's own password would. */
const withTriggersOff = (statement: string, { id }: { id: string }) =>
  server.sql(`set local session_replication_role = replica; ${statement.replaceAll("$id", `'${id}'`)}`);

const setEntry = (position: number, changes: string) =>
  `update status_events set ${changes} where request_id = $id and position = ${position}`;
const setRequest = (changes: string) => `update requests set ${changes} where id = $id`;

test.each([
  ["an entry's time", setEntry(3, "occurred_at = occurred_at - interval '1 hour'"), "entry 3 (picked_up)"],
  ["an entry's actor", setEntry(2, "actor_id = null"), "entry 2 (awarded)"],
  [
    "an entry together with its own hash",
    `${setEntry(1, "note = 'Added later'")}; ${setEntry(1, "hash = event_hash(null, status_events)")}`,
    "entry 2 (awarded)",
  ],
  [
    "an entry taken out",
    "delete from status_events where request_id = $id and position = 3",
    "entry 4 (in_transit)",
  ],
  [
    "the last entry taken off",
    "delete from status_events where request_id = $id and position = 5",
    "entry 4 (in_transit)",
  ],
  ["the whole log taken away", "delete from status_events where request_id = $id", "its log is missing"],
  ["the address", setRequest("dropoff_address = 'Elsewhere'"), "entry 1 (created)"],
  ["the deadline", setRequest("deliver_by = deliver_by + interval '1 hour'"), "entry 1 (created)"],
  ["the agreed price", setRequest("agreed_amount = 99"), "entry 2 (awarded)"],
  ["the time of delivery", setRequest("ended_at = ended_at - interval '1 hour'"), "entry 5 (delivered)"],
  [
    "the proof photo",
    "update photos set content = 'other' where path = (select proof_photo_path from requests where id = $id)",
    "entry 5 (delivered)",
  ],
])("a change to %s is caught, and the first bad entry named", async (_, statement, named) => {
  const { request } = await server.job("delivered", parties);
  expect(await faultsOf(request)).toEqual([]);
  await withTriggersOff(statement, request);
  expect(await faultsOf(request)).toEqual([expect.stringContaining(named)]);
});

test("later entries do not seal a change that was made before them", async () => {
  const { request } = await server.job("awarded", parties);
  await withTriggersOff(setRequest("agreed_amount = 99"), request);
  await server.drive(parties.operator, request, "delivered");
  expect(await faultsOf(request)).toEqual([expect.stringContaining("entry 2 (awarded)")]);
});

test("an edit, a note and both parties' deletion leave the chain sound", async () => {
  const [vendor, operator] = await Promise.all([server.vendor(), server.operator()]);
  const params = { id: (await server.post(vendor)).id };
  const edited = await vendor.ok(routes.editRequest, {
    params,
    body: { version: 1, description: "Three boxes" },
  });
  await server.drive(operator, await server.accept(vendor, await server.bid(operator, edited)), "delivered");
  await vendor.ok(routes.addNote, { params, body: { note: 'Grüße, 谢谢 "and" \\ thanks' } });
  for (const party of [vendor, operator])
    await party.ok(routes.deleteAccount, { body: { password: PASSWORD } });
  expect(await faultsOf(params)).toEqual([]);
});

import { describe, expect, test } from "vitest";
import { serverForFile } from "../support/file-server";

const server = await serverForFile();
const [vendor, winner, rival] = await Promise.all([server.vendor(), server.operator(), server.operator()]);

const open = await server.post(vendor);
const pending = await server.bid(winner, open);

const awarded = await server.post(vendor);
const [accepted, rejected] = [
  await server.bid(winner, awarded),
  await server.bid(rival, awarded, { amount: 20 }),
];
await server.accept(vendor, accepted);

const delivered = (await server.job("delivered", { vendor, operator: winner })).request;

const copyOf = (bid: { id: string }, status: string) => `
  insert into bids (id, request_id, operator_id, amount, pickup_eta, delivery_eta, status, request_version, created_at, updated_at)
  select gen_random_uuid(), request_id, operator_id, amount, pickup_eta, delivery_eta, '${status}', 1, now(), now()
  from bids where id = '${bid.id}'`;
const setBid = (bid: { id: string }, changes: string) => `update bids set ${changes} where id = '${bid.id}'`;
const setRequest = ({ id }: { id: string }, changes: string) =>
  `update requests set ${changes} where id = '${id}'`;
const awardAt = (price: number) =>
  `${setBid(pending, "status = 'accepted'")}; ${setRequest(
    open,
    `status = 'awarded', awarded_bid_id = '${pending.id}', operator_id = '${winner.id}', agreed_amount = ${price}, awarded_at = now()`,
  )}`;

describe("the database itself refuses", () => {
  test.each([
    ["a second pending bid by one Operator", copyOf(pending, "pending"), "one_pending_bid_each"],
    ["a second accepted bid", copyOf(rejected, "accepted"), "one_accepted_bid"],
    [
      "a bid accepted with no award",
      setBid(pending, "status = 'accepted'"),
      "An accepted bid must have its award",
    ],
    ["a rejected bid brought back", setBid(rejected, "status = 'pending'"), "Only a pending bid"],
    ["a change to the accepted bid", setBid(accepted, "amount = 99, version = 2"), "Only a pending bid"],
    ["the removal of the accepted bid", `delete from bids where id = '${accepted.id}'`, "Only a pending bid"],
    [
      "a new price under the version that the Vendor saw",
      setBid(pending, "amount = 99"),
      "needs a new version",
    ],
    ["an award at another price than the bid's", awardAt(99), "must match its accepted bid"],
    ["an awarded status with no winner", setRequest(open, "status = 'awarded'"), "award_matches_status"],
    ["a price changed after the award", setRequest(awarded, "agreed_amount = 99"), "agreed price cannot"],
    ["a currency changed after the award", setRequest(awarded, "currency = 'EUR'"), "agreed price cannot"],
    ["another winner", setRequest(awarded, `operator_id = '${rival.id}'`), "winner and the agreed price"],
    ["an award undone", setRequest(awarded, "status = 'open'"), "award_matches_status"],
    [
      "an address changed after the award",
      setRequest(awarded, "dropoff_address = 'Elsewhere'"),
      "Only an open request",
    ],
    ["a deadline changed after the award", setRequest(awarded, "deliver_by = now()"), "Only an open request"],
    [
      "a delivery with no proof",
      setRequest(awarded, "status = 'delivered', ended_at = now()"),
      "delivery_has_proof",
    ],
    [
      "an ended request reopened",
      setRequest(delivered, "status = 'in_transit', ended_at = null, proof_photo_path = null"),
      "ended request",
    ],
    [
      "a delivery's time moved",
      setRequest(delivered, "ended_at = ended_at - interval '1 hour'"),
      "ended request",
    ],
    ["one code for both handovers", `update handover_codes set code = '0000'`, "codes_differ"],
    ["a changed role", `update profiles set role = 'operator' where id = '${vendor.id}'`, "role cannot"],
    ["UPDATE on the log", "update status_events set note = 'changed'", "status log cannot be changed"],
    ["DELETE on the log", "delete from status_events", "status log cannot be changed"],
    ["TRUNCATE on the log", "truncate status_events", "status log cannot be changed"],
    ["TRUNCATE that reaches the log", "truncate requests cascade", "status log cannot be changed"],
  ])("%s", async (_, statement, reason) => {
    await expect(server.sql(statement)).rejects.toThrow(reason);
  });
});

test("a writer cannot choose an entry's place or hash", async () => {
  const [entry] = await server.sql(
    `insert into status_events (request_id, position, kind, from_status, to_status, at, occurred_at, hash)
     values ($1, 1, 'note', 'awarded', 'awarded', now(), now(), 'chosen') returning position, hash`,
    [awarded.id],
  );
  expect(entry).toEqual({ position: 3, hash: expect.stringMatching(/^[0-9a-f]{64}$/) });
});

test("an award whose log entry cannot be written leaves nothing behind", async () => {
  await server.sql("alter table status_events add constraint no_awards check (kind <> 'awarded') not valid");
  const award = server.sql("select award_bid($1, 1, $2, now(), 5)", [pending.id, vendor.id]);
  await expect(award).rejects.toThrow("no_awards");
  await server.sql("alter table status_events drop constraint no_awards");

  expect(await server.detail(vendor, open)).toMatchObject({ status: "open", handover: null });
  expect(await server.detail(winner, open)).toMatchObject({ my_bid: { status: "pending" } });
});

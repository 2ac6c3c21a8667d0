import fc from "fast-check";
import { expect, test } from "vitest";
import { routes } from "@shared/contract";
import type { StatusEvent } from "@shared/contract/jobs";
import type { Route } from "@shared/contract/route";
import { LIFECYCLE, STATUSES, type Action, type Status } from "@shared/rules/lifecycle";
import { HOUR } from "@shared/rules/time";
import { checkLogs } from "../../server/storage/log-check";
import type { Answer } from "../support/api";
import { serverForFile } from "../support/file-server";
import { ILLEGAL_STATES } from "../support/legal-state";
import { otherCode, type User } from "../support/world";

const server = await serverForFile({ frozenAt: "2031-03-17T09:00:00Z" });
const vendors = await Promise.all([server.vendor(), server.vendor()]);
const operators = await Promise.all([server.operator(), server.operator(), server.operator()]);

/** What a request should be. It is written from the specification, and never reads the lifecycle table. */
interface Model {
  id: string;
  vendor: User;
  status: Status;
  closes: number;
  version: number;
  bids: { id: string; by: User; amount: number; version: number; status: string }[];
  winner?: User;
  price?: number;
  arrived?: boolean;
  wrongCodes: number;
}

interface Turn {
  model: Model;
  /** Usually the request's own Vendor, and sometimes the other. */
  vendor: User;
  operator: User;
  pick: number;
  /** Names an old version, or gives a wrong code. */
  stale: boolean;
}

/** Makes the call, and holds the server to the model's word on whether it succeeds. */
async function attempt<R extends Route>(allowed: boolean, call: Promise<Answer<R>>) {
  const { status, text, body } = await call;
  expect(status, text).toBeLessThan(500);
  expect(status < 300, text).toBe(allowed);
  return allowed ? body : undefined;
}

function close(model: Model, status: Status) {
  model.status = status;
  for (const bid of model.bids) if (bid.status === "pending") bid.status = "rejected";
}

const pendingOf = (model: Model) => model.bids.filter(({ status }) => status === "pending");
const pickBid = ({ model, pick }: Turn) => model.bids[pick % model.bids.length];

/** The Operator's step from `from` to `to`. Wrong codes stay short of the lock, which has tests of its own. */
const step = (from: Status[], to: Status, code?: "pickup_code" | "delivery_code") => async (turn: Turn) => {
  const { model, pick } = turn;
  const by = pick % 8 === 0 ? turn.operator : (model.winner ?? turn.operator);
  const right = code && (await server.detail(model.vendor, model))[code];
  const wrong = Boolean(code) && turn.stale && model.wrongCodes++ < 4;
  const body = {
    step: to,
    code: code && (wrong || !right ? otherCode(right) : right),
    proof_photo_path: to === "delivered" ? await server.upload(by) : undefined,
    reason: "Nobody in",
  };
  const allowed = by === model.winner && from.includes(model.status) && !wrong;
  if (await attempt(allowed, server.move(by, model, body))) model.status = to;
};

const ACTIONS = {
  async bid({ model, operator, pick, stale }: Turn) {
    const allowed = model.status === "open" && !stale && !pendingOf(model).some(({ by }) => by === operator);
    const body = server.bidBody({ amount: 10 + pick, request_version: model.version + Number(stale) });
    const bid = await attempt(allowed, operator.call(routes.placeBid, { params: { id: model.id }, body }));
    if (bid) model.bids.push({ id: bid.id, by: operator, amount: 10 + pick, version: 1, status: "pending" });
  },
  async editBid(turn: Turn) {
    const bid = pickBid(turn);
    if (!bid) return;
    const by = turn.stale ? turn.operator : bid.by;
    const { request_version: _, ...body } = server.bidBody({ amount: bid.amount + 1 });
    const call = by.call(routes.editBid, { params: { id: bid.id }, body });
    if (await attempt(by === bid.by && bid.status === "pending", call))
      Object.assign(bid, { amount: bid.amount + 1, version: bid.version + 1 });
  },
  async withdraw(turn: Turn) {
    const bid = pickBid(turn);
    if (!bid) return;
    const by = turn.stale ? turn.operator : bid.by;
    const call = by.call(routes.withdrawBid, { params: { id: bid.id } });
    if (await attempt(by === bid.by && bid.status === "pending", call)) bid.status = "withdrawn";
  },
  async accept(turn: Turn) {
    const { model, vendor, stale } = turn;
    const bid = pickBid(turn);
    if (!bid) return;
    const version = stale ? bid.version - 1 || 2 : bid.version;
    const call = vendor.call(routes.acceptBid, { params: { id: bid.id }, body: { version } });
    if (!(await attempt(vendor === model.vendor && bid.status === "pending" && !stale, call))) return;
    bid.status = "accepted";
    close(Object.assign(model, { winner: bid.by, price: bid.amount }), "awarded");
  },
  async editRequest({ model, vendor }: Turn) {
    const allowed = vendor === model.vendor && model.status === "open" && pendingOf(model).length === 0;
    const body = { version: model.version, description: `Version ${model.version + 1}` };
    if (await attempt(allowed, vendor.call(routes.editRequest, { params: { id: model.id }, body })))
      model.version++;
  },
  async cancel({ model, vendor, stale }: Turn) {
    const allowed =
      vendor === model.vendor && (model.status === "open" || (model.status === "awarded" && !stale));
    const body = { reason: stale ? "" : "No longer needed" };
    if (await attempt(allowed, vendor.call(routes.cancelRequest, { params: { id: model.id }, body })))
      close(model, "cancelled");
  },
  async note({ model, vendor, operator, stale }: Turn) {
    const by = stale ? operator : vendor;
    const call = by.call(routes.addNote, { params: { id: model.id }, body: { note: "Ring the bell" } });
    await attempt(by === model.vendor || by === model.winner, call);
  },
  async arrive({ model, operator }: Turn) {
    const allowed = model.status === "awarded" && !model.arrived;
    if (await attempt(allowed, server.move(model.winner ?? operator, model, { step: "arrived" })))
      model.arrived = true;
  },
  pickUp: step(["awarded"], "picked_up", "pickup_code"),
  startTrip: step(["picked_up"], "in_transit"),
  deliver: step(["in_transit"], "delivered", "delivery_code"),
  fail: step(["awarded", "picked_up", "in_transit"], "failed"),
  wait: async () => server.clock.advance(HOUR),
};

/** Half of the turns try the main path's next action, so that requests get far enough to reach every ending. */
function onward(model: Model): keyof typeof ACTIONS {
  if (model.status === "open") return pendingOf(model).length < 2 ? "bid" : "accept";
  if (model.status === "awarded") return "pickUp";
  return model.status === "picked_up" ? "startTrip" : "deliver";
}

const rarely = fc.nat(5).map((roll) => roll === 5);
const turns = fc.array(
  fc.noBias(
    fc.record({
      action: fc.option(fc.constantFrom(...(Object.keys(ACTIONS) as (keyof typeof ACTIONS)[])), { freq: 2 }),
      request: fc.nat(1),
      operator: fc.nat(2),
      pick: fc.nat(40),
      stale: rarely,
      stranger: rarely,
    }),
  ),
  { minLength: 30, maxLength: 40 },
);

/** The status that a log leads to, taking only moves that the lifecycle allows. */
function replay([first, ...rest]: StatusEvent[]) {
  expect(first).toMatchObject({ kind: "created", from_status: null, to_status: "open" });
  return rest.reduce<Status>((status, entry) => {
    const move = entry.kind in LIFECYCLE ? LIFECYCLE[entry.kind as Action] : { from: [status], to: status };
    expect(move.from).toContain(status);
    expect(entry).toMatchObject({ from_status: status, to_status: move.to });
    return move.to;
  }, "open");
}

async function expectAgreement(model: Model) {
  const params = { id: model.id };
  const [log, request, offers] = await Promise.all([
    server.events(model.vendor, model),
    server.detail(model.vendor, model),
    model.vendor.ok(routes.listRequestBids, { params }),
  ]);
  expect(replay(log)).toBe(request.status);
  expect(request).toMatchObject({
    status: model.status,
    version: model.version,
    operator_id: model.winner?.id ?? null,
    agreed_amount: model.price ?? null,
  });
  const lines = (bids: { id: string; amount: number; status: string }[]) =>
    bids.map(({ id, amount, status }) => `${id} ${amount} ${status}`).sort();
  expect(lines(offers.items)).toEqual(lines(model.bids.filter(({ status }) => status !== "withdrawn")));
}

test("after each random action by several users, replaying the log gives the request's status", async () => {
  const reached = new Set<Status>();
  const play = fc.asyncProperty(turns, async (script) => {
    const closes = server.now() + HOUR;
    const models = await Promise.all(
      vendors.map(async (vendor): Promise<Model> => {
        const { id } = await server.post(vendor);
        return { id, vendor, status: "open", closes, version: 1, bids: [], wrongCodes: 0 };
      }),
    );
    try {
      for (const { action, request, operator, stranger, ...turn } of script) {
        const model = models[request]!;
        const vendor = vendors[stranger ? 1 - request : request]!;
        await ACTIONS[action ?? onward(model)]({ ...turn, model, vendor, operator: operators[operator]! });
        for (const each of models)
          if (each.status === "open" && server.now() >= each.closes) close(each, "expired");
        await expectAgreement(model);
        reached.add(model.status);
      }
    } finally {
      // The next script starts with every Operator free.
      for (const model of models)
        if (model.winner) await server.move(model.winner, model, { step: "failed", reason: "Over" });
    }
  });
  await fc.assert(play, { seed: 3, numRuns: 12 });

  expect([...reached].sort()).toEqual([...STATUSES].sort());
  expect(await server.sql(ILLEGAL_STATES)).toEqual([]);
  expect((await checkLogs(server.context.database.db, () => {})).faults).toEqual([]);
});

import { deepStrictEqual, ok, strictEqual } from "node:assert";
import { hash } from "node:crypto";
import { routes } from "@shared/contract";
import { apiAt, type Api } from "./api";
import { LEEDS, otherCode, PASSWORD, type World } from "./world";

/** Whatever a text encoding could get wrong. */
const ODD_TEXT = 'Zoë\'s "箱" \\N \\x00 {a,b} 📦 مرحبا';

const photoHash = async (viewer: Api, path: string) =>
  hash("sha256", (await viewer.call(routes.getPhoto, { params: { path } })).bytes);

/** What people still hold when their server moves: sessions, codes, a pass and a call to retry. */
export type Keepsakes = Awaited<ReturnType<typeof fillMarketplace>>;

/** Puts rows in every table. */
export async function fillMarketplace(world: World) {
  const [vendor, operator, loser] = await Promise.all([world.vendor(), world.operator(), world.operator()]);
  const parties = { vendor, operator };
  const delivered = (await world.job("delivered", { ...parties, request: { description: ODD_TEXT } }))
    .request;
  await vendor.ok(routes.rate, { params: { id: delivered.id }, body: { stars: 4, comment: ODD_TEXT } });
  await world.job("failed", parties);
  await world.job("cancelled", parties);

  const retry = { key: "posted-before-the-backup", body: world.requestBody() };
  const open = await vendor.ok(routes.postRequest, retry);
  const [bid] = await Promise.all([world.bid(operator, open), world.bid(loser, open)]);

  const params = { id: (await world.job("in_transit", parties)).request.id };
  await operator.ok(routes.postPings, { body: { pings: [{ ...LEEDS, recorded_at: world.fromNow(0) }] } });
  const carried = await vendor.ok(routes.replaceCode, { params, body: { handover: "delivery" } });
  const proof_photo_path = await world.upload(operator);
  await world.move(operator, carried, {
    step: "delivered",
    code: otherCode(carried.delivery_code),
    proof_photo_path,
  });

  return {
    made_at: world.fromNow(0),
    email: vendor.email,
    tokens: { vendor: vendor.token, operator: operator.token },
    delivered: { id: delivered.id, photo: await photoHash(vendor, delivered.proof_photo_path!) },
    open: { id: open.id, retry, bid: { id: bid.id, version: bid.version } },
    carried: {
      id: carried.id,
      code: carried.delivery_code!,
      pass: new URL(carried.delivery_pass_url!).pathname,
      proof_photo_path,
    },
  };
}

/** Carries on where `fillMarketplace` stopped, and throws at anything that was lost. */
export async function carryOn(world: World, { email, tokens, delivered, open, carried }: Keepsakes) {
  const [vendor, operator] = [apiAt(world.url, tokens.vendor), apiAt(world.url, tokens.operator)];
  await world.anonymous.ok(routes.signIn, { body: { email, password: PASSWORD } });

  const old = await world.detail(vendor, delivered);
  deepStrictEqual([old.description, old.ratings[0]?.comment, old.agreed_amount], [ODD_TEXT, ODD_TEXT, 18.5]);
  strictEqual(await photoHash(vendor, old.proof_photo_path!), delivered.photo);

  const { id, code, pass, proof_photo_path } = carried;
  ok((await (await fetch(world.url + pass)).text()).includes(`>${code}<`), "The pass shows its code");
  strictEqual((await vendor.ok(routes.getLocation, { params: { id } })).ping?.lat, LEEDS.lat);
  const wrong = await world.move(operator, carried, {
    step: "delivered",
    code: otherCode(code),
    proof_photo_path,
  });
  strictEqual(wrong.error?.attempts_left, 3);
  await operator.ok(routes.move, { params: { id }, body: { step: "delivered", code, proof_photo_path } });

  strictEqual((await vendor.ok(routes.postRequest, open.retry)).id, open.id);
  const { id: bidId, version } = open.bid;
  await world.drive(
    operator,
    await vendor.ok(routes.acceptBid, { params: { id: bidId }, body: { version } }),
    "delivered",
  );
  strictEqual((await world.detail(vendor, open)).operator?.completed_jobs, 3);
  strictEqual((await world.job("delivered")).request.status, "delivered");
}

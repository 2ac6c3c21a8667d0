import { routes } from "@shared/contract";
import type { Route } from "@shared/contract/route";
import { isActive, type Status } from "@shared/rules/lifecycle";
import { HOUR } from "@shared/rules/time";
import type { CallOptions } from "./api";
import type { TestServer } from "./server";
import { PASSWORD, photoBytes, type User, type World } from "./world";

export const ALL_ROUTES = Object.entries<Route>(routes);

/** Set in place of random ones, so that a search for them cannot hit a year or a count. */
export const CODES = { pickup: "7391", delivery: "8264" };
export const POSITION = { lat: 53.79512345, lng: -1.60123456 };

/** Writes that act on the sign-in itself, and so on no request. */
export const actsOnAccount = ({ method, access }: Route) =>
  method !== "get" && (access === "public" || access === "account");

interface Cast {
  vendor: User;
  operator: User;
  loser: User;
}

let scenes = 0;

export type Scene = Awaited<ReturnType<typeof stage>>;

/** A request in `status`, with bids, photos, a replaced code, a note and a position wherever it can have them. */
export async function stage(server: TestServer, { vendor, operator, loser }: Cast, status: Status) {
  // The cap on active jobs would refuse the next award.
  const { items: active } = await operator.ok(routes.listRequests, {
    query: { status: "awarded,picked_up,in_transit" },
  });
  for (const job of active) await server.move(operator, job, { step: "failed", reason: "Cleared away" });

  const recipient_phone = `+44163297${String(scenes++).padStart(4, "0")}`;
  const fields = { recipient_phone, photo_path: await server.upload(vendor) };
  const [posted, unbid] = await Promise.all([server.post(vendor, fields), server.post(vendor, fields)]);
  const params = { id: posted.id };
  const [bid] = await Promise.all([server.bid(operator, posted), server.bid(loser, posted)]);

  if (status === "expired") server.clock.advance(HOUR);
  else if (status !== "open") {
    await server.accept(vendor, bid);
    await vendor.ok(routes.replaceCode, { params, body: { handover: "delivery" } });
    for (const [handover, code] of Object.entries(CODES)) {
      await server.sql("update handover_codes set code = $1 where request_id = $2 and handover = $3", [
        code,
        posted.id,
        handover,
      ]);
    }
    await operator.ok(routes.addNote, { params, body: { note: "On my way" } });
    if (status === "cancelled")
      await vendor.ok(routes.cancelRequest, { params, body: { reason: "Order withdrawn" } });
    else if (status !== "awarded") {
      await server.drive(operator, await server.detail(vendor, posted), "picked_up");
      await operator.ok(routes.postPings, {
        body: { pings: [{ ...POSITION, recorded_at: server.fromNow(0) }] },
      });
      if (status === "failed") await server.move(operator, posted, { step: "failed", reason: "Nobody in" });
      else if (status !== "picked_up")
        await server.drive(operator, await server.detail(vendor, posted), status);
    }
  }
  const request = await server.detail(vendor, posted);
  return { request, unbid, bid, proof: isActive(status) ? await server.upload(operator) : undefined };
}

const NEXT_STEP: Partial<Record<Status, string>> = { picked_up: "in_transit", in_transit: "delivered" };
const SPREADSHEET = "Pickup,Drop-off\n4 Kirkgate Leeds,12 Dock Rd Bradford\n";

/**
 * A well-formed call to any route of the contract, aimed at the scene. Its fields are filled in by name,
 * so a new route needs nothing here unless it requires a new field, and then this throws and names it.
 */
export async function callFor(
  server: World,
  route: Route,
  { request, unbid, bid, proof }: Scene,
  user?: User,
): Promise<CallOptions<Route>> {
  const posting = server.requestBody({ recipient_phone: request.recipient_phone });
  const required: Record<string, unknown> = {
    ...user?.profile,
    ...(!user?.profile && {
      role: "vendor",
      display_name: "Jo Park",
      business_name: "Park Prints",
      phone: "+441632960300",
      base_city: "Leeds",
    }),
    ...posting,
    ...server.bidBody(),
    ...{ email: user?.email ?? "nobody@example.com", password: PASSWORD, new_password: PASSWORD },
    ...{ q: "Leeds", south: 53, west: -2, north: 54, east: -1, metres: 14_000, figure: "on_time_rate" },
    ...{ version: 1, requests: [posting], handover: "delivery", stars: 5, up_to: 1_000_000 },
    step: NEXT_STEP[request.status] ?? "picked_up",
    pings: [{ ...POSITION, recorded_at: server.fromNow(0) }],
    note: "Side door",
  };
  const optional: Record<string, unknown> = {
    code: request.status === "awarded" ? CODES.pickup : CODES.delivery,
    proof_photo_path: proof,
    reason: "Plans changed",
    amount: 17,
    description: "Three boxes of books",
    display_name: "Alex Reed",
    limit: 100,
  };
  const fill = (schema: Route["body"]) => {
    if (!schema) return undefined;
    const values = Object.entries(schema.shape).map(([name, field]) => [
      name,
      field.safeParse(undefined).success ? optional[name] : required[name],
    ]);
    const filled = Object.fromEntries(values.filter(([, value]) => value !== undefined));
    const { error } = schema.safeParse(filled);
    if (error)
      throw new Error(
        `Give callFor a value for ${route.path}: ${error.issues.map(({ path }) => path).join(", ")}`,
      );
    return filled;
  };

  const needsNoBids = route === routes.editRequest && request.status === "open";
  return {
    params: {
      id: route.path.startsWith("/bids/") ? bid.id : needsNoBids ? unbid.id : request.id,
      path: request.proof_photo_path ?? request.photo_path!,
      token: request.delivery_pass_url?.split("/").at(-1) ?? "none",
    },
    query: fill(route.query),
    body: fill(route.body),
    file: route.upload ? (route === routes.uploadPhoto ? await photoBytes() : SPREADSHEET) : undefined,
  };
}

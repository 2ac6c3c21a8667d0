import { execFile } from "node:child_process";
import { once } from "node:events";
import { request, type IncomingMessage } from "node:http";
import { text } from "node:stream/consumers";
import { promisify } from "node:util";
import { z } from "zod";
import { routes } from "@shared/contract";
import { ErrorBody } from "@shared/contract/errors";
import type { Route } from "@shared/contract/route";
import { createDice, type Dice } from "../../../server/demo/dice";
import { PATIENCE_MS } from "../faults/until";
import { ALL_ROUTES, callFor } from "../scene";
import { spawnCourier } from "../server-process";
import { openSocket } from "../socket";
import { worldAt, type World } from "../world";
import { oddCall, type RawCall } from "./odd-calls";
import { oddFiles, type OddFiles } from "./odd-files";
import { toJson, withOddMember } from "./odd-values";

const LANES = 4;
const CALLS_A_SCENE = 60;
const MESSAGES_A_SCENE = 3;
const HEAP_MB = 256;
/** The whole process: also the embedded database, the list of towns, the image decoder and the threads. */
const MEMORY_CAP_MB = 1024;

const STAGES = ["open", "open", "awarded", "picked_up", "in_transit", "delivered"] as const;
const Refused = z.object({ error: ErrorBody });

const takesPassword = (route: Route) => Boolean(route.body?.shape.password);
const endsSession = (route: Route) => takesPassword(route) || route === routes.signOut;

/** A route is drawn the more often the more it takes, but seldom if it may cost a password hash. */
const URN = ALL_ROUTES.flatMap(([, route]) => {
  const fields = Object.keys({ ...route.query?.shape, ...route.body?.shape }).length;
  const weight = route.upload || route === routes.postBatch || route === routes.postPings ? 12 : 1 + fields;
  return Array<Route>(endsSession(route) ? 1 : 4 * weight).fill(route);
});

async function send(url: string, { payload, ...head }: RawCall) {
  const call = request(url, { ...head, signal: AbortSignal.timeout(PATIENCE_MS) });
  // A refusal can come, and the line close, before the whole body has gone.
  call.on("error", () => {}).end(payload);
  const [answer] = (await once(call, "response")) as [IncomingMessage];
  return { status: answer.statusCode!, type: answer.headers["content-type"], body: await text(answer) };
}

/** What is wrong with an answer, if anything. Even the answer to an odd call must fit the contract. */
function breachIn(route: Route, call: RawCall, { status, type, body }: Awaited<ReturnType<typeof send>>) {
  if (status >= 500) return `status ${status}`;
  // An empty parameter makes it another route's path.
  if (/\/(\/|\?)/.test(call.path) || !type?.includes("json")) return undefined;
  const issue = (status < 300 ? route.output : Refused)?.safeParse(JSON.parse(body)).error?.issues[0];
  return issue && `its answer's ${issue.path.join(".")}: ${issue.message}`;
}

interface Run {
  world: World;
  files: OddFiles;
  left: number;
  statuses: Record<string, number>;
  /** One example of each kind. */
  breaches: Record<string, string>;
}

async function runLane(run: Run, dice: Dice) {
  const { world, files } = run;
  const [vendor, operator] = await Promise.all([world.vendor(), world.operator()]);
  let spare = await world.vendor();
  const tally = (status: number | string) => (run.statuses[status] = (run.statuses[status] ?? 0) + 1);

  async function stage() {
    // Odd edits stay for a scene, so that the other routes meet them, and are then undone.
    for (const { ok, profile } of [vendor, operator]) await ok(routes.editProfile, { body: profile });
    const query = { status: "awarded,picked_up,in_transit" };
    for (const job of (await operator.ok(routes.listRequests, { query })).items)
      await world.move(operator, job, { step: "failed", reason: "Cleared away" });
    const status = dice.pick(STAGES);
    const unbid = await world.post(vendor, { photo_path: await world.upload(vendor) });
    const proof = await world.upload(operator);
    if (status !== "open") return { ...(await world.job(status, { vendor, operator })), unbid, proof };
    const posted = await world.post(vendor);
    return { request: posted, bid: await world.bid(operator, posted), unbid, proof };
  }

  async function tryCall(route: Route, scene: Awaited<ReturnType<typeof stage>>) {
    const own = route.access === "vendor" || (route.access !== "operator" && dice.chance(0.5));
    const user = endsSession(route) ? spare : own ? vendor : operator;
    const { request: job, unbid } = scene;
    const sound = await callFor(
      world,
      route,
      route === routes.placeBid ? { ...scene, request: unbid } : scene,
      user,
    );
    if (route === routes.move)
      sound.body = { ...sound.body, code: job.status === "awarded" ? job.pickup_code : job.delivery_code };
    const call = oddCall(dice, files, route, sound, user.token);
    const answer = await send(world.url, call).catch((error: Error) => error);
    const breach = answer instanceof Error ? `no answer: ${answer.message}` : breachIn(route, call, answer);
    if (breach) {
      const example = { ...call, payload: call.payload?.toString("latin1", 0, 1500) };
      run.breaches[`${route.method} ${route.path}: ${breach}`] ??= JSON.stringify(example);
    }
    if (answer instanceof Error) return;
    tally(answer.status);
    if (user === spare && answer.status === 204) spare = await world.vendor();
  }

  async function tryMessages(request_id: string) {
    const socket = await openSocket(world.url, dice.chance(0.7) ? vendor.token : undefined);
    for (let count = 0; count < MESSAGES_A_SCENE; count++) {
      const sound = dice.pick([
        { type: "auth", token: vendor.token },
        { type: "subscribe", request_id },
      ]);
      socket.send(toJson(withOddMember(dice, sound)));
      tally("socket");
    }
    await Promise.race([socket.drain(), socket.closed]);
    socket.close();
  }

  while (run.left > 0) {
    const scene = await stage();
    for (let count = 0; count < CALLS_A_SCENE && run.left-- > 0; count++)
      await tryCall(dice.pick(URN), scene);
    await tryMessages(scene.request.id);
  }
}

/** Sends `total` odd calls to a server of its own, whose heap is capped. `place` is its DATABASE_URL or DATA_DIR. */
export async function fuzz(
  place: Record<string, string>,
  total: number,
  seed: number,
  watch?: (left: number, breaches: object) => void,
) {
  const environment = { ...place, LOG_LEVEL: "error", NODE_OPTIONS: `--max-old-space-size=${HEAP_MB}` };
  const server = spawnCourier(["serve"], environment);
  const run: Run = {
    world: worldAt(await server.listening()),
    files: await oddFiles(),
    left: total,
    statuses: {},
    breaches: {},
  };
  let peakMb = 0;
  const weigh = async () => {
    watch?.(run.left, run.breaches);
    const { stdout } = await promisify(execFile)("ps", ["-o", "rss=", "-p", String(server.child.pid)]);
    peakMb = Math.max(peakMb, Math.round(Number(stdout) / 1024));
  };
  const weighing = setInterval(() => weigh().catch(() => {}), 500);
  try {
    await Promise.all(
      Array.from({ length: LANES }, (_, lane) => runLane(run, createDice((seed * LANES + lane) * 7919))),
    );
    const verify = await spawnCourier(["verify"], place).ended;
    if (verify.code !== 0) run.breaches.verify = verify.stdout + verify.stderr;
  } catch (error) {
    run.breaches["a sound call failed"] = String(error);
  }
  clearInterval(weighing);
  const { code, stdout, stderr } = await server.stop();
  if (code !== 0) run.breaches.crash = stderr;
  if (peakMb > MEMORY_CAP_MB) run.breaches.memory = `${peakMb} MB`;
  const faults = new Set(stdout.match(/"fault":.*/g));
  return { statuses: run.statuses, peakMb, breaches: run.breaches, faults: [...faults] };
}

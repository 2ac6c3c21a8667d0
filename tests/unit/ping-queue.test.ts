import { expect, test } from "vitest";
import type { Ping } from "@shared/contract/jobs";
import { iso, SECOND } from "@shared/rules/time";
import { afterUpload, nextBatch, withFixes, type PingQueue } from "@/domain/ping-queue";

const NOON = Date.UTC(2031, 2, 17, 12);
const SHARING: PingQueue = { sharing: true, last: null, unsent: [], early: [] };

const fix = (seconds: number, metresNorth = 0): Ping => ({
  lat: 53 + metresNorth / 111_195,
  lng: -1,
  recorded_at: iso(NOON + seconds * SECOND),
});
const every = (gap: number, count: number) => Array.from({ length: count }, (_, index) => fix(index * gap));

test("standing still for four minutes, a ping is due every 30 s", () => {
  expect(withFixes(SHARING, every(5, 49)).unsent).toEqual(every(30, 9));
});

test("moving, one is due every 100 m", () => {
  const drive = [fix(0), fix(5, 99), fix(10, 101), fix(15, 190), fix(20, 202)];
  expect(withFixes(SHARING, drive).unsent).toEqual([drive[0], drive[2], drive[4]]);
});

test("setting the clock back does not silence the phone, and a senseless fix is not queued", () => {
  expect(withFixes(SHARING, [fix(0), fix(-3600), { ...fix(60), lat: NaN }]).unsent).toEqual([
    fix(0),
    fix(-3600),
  ]);
});

test("nothing is taken once sharing has stopped", () => {
  expect(withFixes({ ...SHARING, sharing: false }, every(30, 3)).unsent).toEqual([]);
});

test("a full queue drops its oldest", () => {
  expect(withFixes(SHARING, every(30, 503)).unsent).toEqual(every(30, 503).slice(3));
});

test.each([60, 500])("a fix added while %i upload is the next to go", (count) => {
  const queue = withFixes(SHARING, every(30, count));
  const batch = nextBatch(queue, undefined);
  const after = afterUpload(withFixes(queue, [fix(30 * count)]), batch, undefined);
  expect(nextBatch(after, undefined)).toEqual([fix(30 * count)]);
});

test("fixes sent ahead of a parked pickup go again once it is accepted", () => {
  const pickupAt = fix(45).recorded_at;
  const queue = withFixes(SHARING, every(30, 4));
  const sent = afterUpload(queue, nextBatch(queue, pickupAt), pickupAt);
  expect(nextBatch(sent, pickupAt)).toEqual([]);
  const again = nextBatch(sent, undefined);
  expect(again).toEqual([fix(60), fix(90)]);
  expect(nextBatch(afterUpload(sent, again, undefined), undefined)).toEqual([]);
});

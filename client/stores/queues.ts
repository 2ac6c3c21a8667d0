import type { MoveQueue } from "@/domain/move-queue";
import type { PingQueue } from "@/domain/ping-queue";
import { forgetPhoto } from "@/platform/photos";
import { durable } from "./durable";

const photosIn = ({ proofs }: MoveQueue): string[] =>
  Object.values(proofs).flatMap((proof) => proof?.photo ?? []);

/** A proof photo stays on the device for as long as the queue names it. */
function forgetDroppedPhotos(before: MoveQueue, after: MoveQueue): Promise<unknown> {
  const kept = photosIn(after);
  const dropped = photosIn(before).filter((photo) => !kept.includes(photo));
  return Promise.allSettled(dropped.map(forgetPhoto));
}

export const moveQueue = durable<MoveQueue>("move-queue", 1, { moves: [], proofs: {} }, forgetDroppedPhotos);
export const useMoveQueue = moveQueue.useStore;

export const pingQueue = durable<PingQueue>("ping-queue", 1, {
  sharing: false,
  last: null,
  unsent: [],
  early: [],
});
export const usePingQueue = pingQueue.useStore;

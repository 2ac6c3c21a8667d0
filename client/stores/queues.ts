import type { MoveQueue } from "@/domain/move-queue";
import type { PingQueue } from "@/domain/ping-queue";
import { forgetPhoto } from "@/platform/photos";
import { durable } from "./durable";

export const moveQueue = durable<MoveQueue>("move-queue", 1, { moves: [], proofs: {} }, ({ proofs }) =>
  Promise.all(Object.values(proofs).map((proof) => proof && forgetPhoto(proof.photo))),
);
export const useMoveQueue = moveQueue.useStore;

export const pingQueue = durable<PingQueue>("ping-queue", 1, {
  sharing: false,
  last: null,
  unsent: [],
  early: [],
});
export const usePingQueue = pingQueue.useStore;

import { z } from "zod";
import { HANDOVERS, type Handover } from "./lifecycle";

export const handoverCode = z
  .string({ error: "Enter the four digits, as text." })
  .trim()
  .regex(/^\d{4}$/, "A code is four digits.");

export interface CodeProof {
  request_id: string;
  handover: Handover;
  salt: string;
  code: string;
}

/**
 * What a QR holds. The Operator's app has only the SHA-256 of this text, so a scan can be checked with
 * no signal, while the 128-bit salt keeps the hash from giving the code away.
 */
export function qrText({ request_id, handover, salt, code }: CodeProof): string {
  return `courier:1:${request_id}:${handover}:${salt}:${code}`;
}

export function readQr(scanned: string): CodeProof | null {
  const [, request_id, step, salt, code] =
    /^courier:1:([0-9a-f-]{36}):([a-z]+):([0-9a-f]{32}):(\d{4})$/.exec(scanned) ?? [];
  const handover = HANDOVERS.find((known) => known === step);
  return request_id && handover && salt && code ? { request_id, handover, salt, code } : null;
}

/** When the lock ends, or null if none is running. */
export function runningLock({ locked_until }: { locked_until: string | null }, now: number): string | null {
  return locked_until && Date.parse(locked_until) > now ? locked_until : null;
}
